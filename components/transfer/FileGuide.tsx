import {useState} from 'react';
import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Row from '@/components/common/Row';
import Sheet from '@/components/common/Sheet';

const TITLE = 'Which file to choose';

const STEPS = {
  'Google Timeline':
    'Android: Settings → Location → Location services → Timeline → Export. iPhone: Google Maps → Settings → Export Timeline data. An older Takeout works too.',
  'Day One': 'Export your journals as JSON, with media.',
  Daylio: 'A backup file, which has your photos, or the CSV export.',
  Journey: 'Export your entries as a ZIP.',
  Polarsteps: 'Download a copy of your data from your account settings.',
  'Strava, and other GPX':
    'Your account’s download, or GPX files, alone or in a ZIP.',
  'Obsidian, and other notes':
    'A ZIP of Markdown or text files with dates in their names or front matter.',
};

/** How to get a diary out of each app that can be imported. */
export default function FileGuide() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        look="link"
        label={TITLE}
        className="-my-2"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={TITLE} onClose={() => setOpen(false)}>
          <Text className="text-label text-soft">
            Choose the ZIP as it came, so that its photos and videos come too.
            Importing a file twice makes no duplicates.
          </Text>
          <View>
            {Object.entries(STEPS).map(([source, steps]) => (
              <Row key={source} label={source} detail={steps} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
