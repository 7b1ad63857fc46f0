import {View} from 'react-native';

import Button from '@/components/common/Button';
import DateTimeField from '@/components/common/DateTimeField';
import Panel from '@/components/common/Panel';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {dotted} from '@/components/entry/describeEntry';
import {dateOf, startOf} from '@/domain/dates';
import {countEntries} from '@/domain/import/plan';
import {LIMITS} from '@/domain/limits';
import {formats} from '@/services/formats';
import {changeChoices, confirmImport} from '@/services/import/importFlow';
import type {PreviewStage} from '@/services/import/importStage';
import {currentAccount} from '@/store/accountStore';
import {closeImport} from '@/store/importStore';

import Omissions from './Omissions';
import Tally from './Tally';

export default function ImportPreview({
  fileName,
  preview,
  choices,
}: PreviewStage) {
  const {photos, videos, placeless, continued, undated, firstYear, lastYear} =
    preview;
  const count = countEntries(preview.entries);
  const hasNews = count + photos + videos > 0;
  const notes = (
    [
      [
        photos,
        'image-outline',
        formats.count(photos, 'photo'),
        `Resized to at most ${LIMITS.photoEdge} px, so keep your originals.`,
      ],
      [videos, 'video-outline', formats.count(videos, 'video'), 'Not changed.'],
      [
        placeless,
        'map-marker-off-outline',
        `${formats.entries(placeless)} with no place`,
        'Shown everywhere but on the map, until you add a pin.',
      ],
      [
        continued,
        'text-box-plus-outline',
        formats.count(continued, 'long entry', 'long entries'),
        'Continued in further entries, so that nothing is cut.',
      ],
    ] as const
  ).filter(([amount]) => amount);

  return (
    <>
      <Panel
        icon="file-search-outline"
        title={
          count
            ? dotted(
                formats.entries(count),
                [...new Set([firstYear, lastYear])].join('–'),
              )
            : hasNews
              ? 'Media that your entries lack'
              : 'Nothing new to import'
        }
        detail={dotted(...preview.sources, fileName)}
      >
        <Tally {...preview} added={{amount: count, unit: 'new'}} />
      </Panel>

      {undated > 0 && (
        <Section label="When was it?">
          <View className="items-start pb-3">
            <View className="self-stretch">
              <Row
                icon="calendar-question"
                label={`${formats.entries(undated)} with no date`}
                detail="Choose the day. You can change it later."
              />
            </View>
            <DateTimeField
              label="Date"
              mode="date"
              value={startOf(choices.date)}
              onChange={wall =>
                changeChoices(currentAccount(), {date: dateOf(wall)})
              }
            />
          </View>
        </Section>
      )}
      {notes.length > 0 && (
        <Section label="What comes across">
          {notes.map(([, icon, label, detail]) => (
            <Row key={icon} icon={icon} label={label} detail={detail} />
          ))}
        </Section>
      )}
      <Omissions label="Will be skipped" omissions={preview.skipped} />
      <Omissions label="Will be left out" omissions={preview.leftOut} />

      <View className="grow justify-end gap-3">
        <Button
          look={hasNews ? 'plain' : 'main'}
          label={hasNews ? 'Cancel' : 'Done'}
          onPress={closeImport}
        />
        {hasNews && (
          <Button
            label={`Import ${count ? formats.entries(count) : 'the media'}`}
            onPress={() => confirmImport(currentAccount())}
          />
        )}
      </View>
    </>
  );
}
