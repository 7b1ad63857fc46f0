import {useState} from 'react';
import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Row from '@/components/common/Row';
import Sheet from '@/components/common/Sheet';
import MoodBadge from '@/components/entry/MoodBadge';
import type {Obstacle} from '@/domain/bulkEdits';
import {titleOrPlace} from '@/domain/entry';
import {LIMITS} from '@/domain/limits';
import {formats} from '@/services/formats';
import {showReport, useChoiceStore} from '@/store/choiceStore';
import {useDiaryStore} from '@/store/diaryStore';

const REASONS: Record<Obstacle, string> = {
  deleted: 'It has been deleted meanwhile.',
  edited: 'It has been changed again since.',
  full: `The tag would take it past ${formats.number(LIMITS.body)} characters.`,
  route: 'Its pin belongs to its route.',
};

const LISTED_AT_A_TIME = 20;

function SkippedRow({id, obstacle}: {id: string; obstacle: Obstacle}) {
  const entry = useDiaryStore(
    ({findEntry, versions}) =>
      findEntry(id) ?? versions.find(version => version.entry.id === id)?.entry,
  );
  return (
    <Row
      leading={<MoodBadge mood={entry?.mood ?? null} />}
      label={entry ? titleOrPlace(entry) : 'An entry'}
      value={entry && formats.shortDate(entry.localDate)}
      detail={REASONS[obstacle]}
    />
  );
}

/** Names each entry that a change left out, with the reason. */
export default function SkippedReport() {
  const report = useChoiceStore(state => state.report);
  const [listed, setListed] = useState(LISTED_AT_A_TIME);
  if (!report) return null;

  const {message, skipped, undo} = report;
  function close() {
    showReport(null);
    setListed(LISTED_AT_A_TIME);
  }
  return (
    <Sheet
      topmost
      title={`${formats.entries(skipped.length)} not changed`}
      onClose={close}
      footer={
        <>
          {undo && (
            <Button
              look="plain"
              label="Undo"
              onPress={() => {
                close();
                undo();
              }}
            />
          )}
          <Button label="Done" className="grow" onPress={close} />
        </>
      }
    >
      {message && <Text className="text-label text-soft">{message}</Text>}
      <View>
        {skipped.slice(0, listed).map(item => (
          <SkippedRow key={item.id} {...item} />
        ))}
      </View>
      {skipped.length > listed && (
        <Button
          look="link"
          label="Show more"
          onPress={() => setListed(listed * 2)}
        />
      )}
    </Sheet>
  );
}
