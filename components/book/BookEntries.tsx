import {useMemo} from 'react';
import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import StatusText from '@/components/common/StatusText';
import EntryCard from '@/components/entry/EntryCard';
import LongList from '@/components/timeline/LongList';
import type {EntrySet} from '@/domain/entrySet';
import type {Timeline} from '@/domain/timeline';
import {useBookOrder} from '@/hooks/book/useBook';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';
import {includeInBook, isInBook, useBookStore} from '@/store/bookStore';

const asRows = (entries: Timeline) => entries;

/** The entries on offer, in the book's order, with a tick on each that will be printed. */
export default function BookEntries({set}: {set: EntrySet}) {
  const {offered, entries} = useBookOrder(set);
  const decided = useBookStore(state => state.decided);
  const all = useMemo(() => [...offered.entries].reverse(), [offered.entries]);
  const hasAll = entries.length === all.length;

  const header = (
    <View className="px-4 pb-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <StatusText className="text-label font-semibold text-ink">
          {`${formats.number(entries.length)} of ${formats.entries(all.length)}`}
        </StatusText>
        <Button
          look="link"
          label={hasAll ? 'Leave all out' : 'Put all in'}
          onPress={() => includeInBook(all, !hasAll)}
        />
      </View>
      <Text className="pb-1 text-caption text-soft">
        Tap an entry to leave it out of the book, or to put it back.
        {all.some(entry => !entry.resurface) &&
          ' Those marked “Don’t resurface” begin left out.'}
      </Text>
    </View>
  );
  return (
    <LongList
      entries={all}
      header={header}
      layOut={asRows}
      keyOf={entry => entry.id}
      entryOf={entry => entry}
      renderRow={entry => (
        <View className="px-4 pb-2.5">
          <EntryCard
            entry={entry}
            chosen={isInBook(decided, entry)}
            onPress={() => {
              haptics.select();
              includeInBook([entry], !isInBook(decided, entry));
            }}
          />
        </View>
      )}
    />
  );
}
