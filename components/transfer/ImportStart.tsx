import {router} from 'expo-router';

import Banner from '@/components/common/Banner';
import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';
import Panel from '@/components/common/Panel';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {inZone} from '@/domain/dates';
import {joinWithDots} from '@/domain/text';
import {deviceZone} from '@/services/device';
import {formats} from '@/services/formats';
import type {PastImport} from '@/services/import/history';
import {chooseFile} from '@/services/import/importFlow';
import {currentAccount} from '@/store/accountStore';

import {EXPORT_LOOKS} from './exportLooks';

type Props = {
  failure?: string;
  /** The picker is open, or is still copying a large file. */
  choosing: boolean;
  history: PastImport[];
  onUndo(past: PastImport): void;
};

const describePast = ({importedAt, imported}: PastImport) =>
  joinWithDots(
    formats.shortDate(inZone(importedAt, deviceZone()).localDate),
    imported === null
      ? 'Interrupted. Choose the file again to finish.'
      : imported
        ? formats.entries(imported)
        : 'Added to existing entries',
  );

export default function ImportStart({
  failure,
  choosing,
  history,
  onUndo,
}: Props) {
  return (
    <>
      {failure && <Banner alert message={failure} />}
      <Panel
        icon="tray-arrow-down"
        title="Bring your years"
        detail="From Google Timeline, another diary, notes, a GPX track or an Inkmile archive. You see a preview first."
      >
        <Button
          label="Choose a file"
          busy={choosing}
          onPress={() => chooseFile(currentAccount())}
        />
      </Panel>

      <Section label="Take them away">
        {Object.entries(EXPORT_LOOKS).map(([as, {icon, offer, contents}]) => (
          <Row
            key={as}
            icon={icon}
            label={offer}
            detail={contents}
            onPress={() =>
              router.navigate({pathname: '/settings/export', params: {as}})
            }
          />
        ))}
      </Section>

      {history.length > 0 && (
        <Section label="Earlier imports">
          {history.map(past => (
            <Row
              key={past.importedAt}
              label={past.fileName}
              detail={describePast(past)}
            >
              <IconButton
                icon="undo"
                tone="accent"
                label={`Undo the import of ${past.fileName}`}
                onPress={() => onUndo(past)}
              />
            </Row>
          ))}
        </Section>
      )}

      <Section
        label="Which file to choose"
        note="Choose the ZIP as it came, so that its photos and videos come too. Importing a file twice makes no duplicates."
      >
        <Row
          label="Google Timeline"
          detail="Android: Settings → Location → Location services → Timeline → Export. iPhone: Google Maps → Settings → Export Timeline data. An older Takeout works too."
        />
        <Row
          label="Day One"
          detail="Export your journals as JSON, with media."
        />
        <Row
          label="Daylio"
          detail="A backup file, which has your photos, or the CSV export."
        />
        <Row label="Journey" detail="Export your entries as a ZIP." />
        <Row
          label="Polarsteps"
          detail="Download a copy of your data from your account settings."
        />
        <Row
          label="Strava, and other GPX"
          detail="Your account’s download, or GPX files, alone or in a ZIP."
        />
        <Row
          label="Obsidian, and other notes"
          detail="A ZIP of Markdown or text files with dates in their names or front matter."
        />
      </Section>
    </>
  );
}
