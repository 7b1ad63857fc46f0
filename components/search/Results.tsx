import {memo, useMemo} from 'react';
import {Text} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import EntriesMap from '@/components/map/EntriesMap';
import EntryList from '@/components/timeline/EntryList';
import {hasPlace} from '@/domain/entry';
import {
  isFiltering,
  rangeError,
  type SearchFilter,
} from '@/domain/search/filter';
import type {Timeline} from '@/domain/timeline';
import {useWriteAboutToday} from '@/hooks/onThisDay/useWriteAboutToday';
import {changeFilter, useSearchStore} from '@/store/searchStore';

import {markTerms} from './markTerms';

function NoResults({filter}: {filter: SearchFilter}) {
  const write = useWriteAboutToday();
  const reversed = rangeError(filter);
  if (reversed)
    return (
      <EmptyState
        icon="calendar-alert"
        title={reversed}
        action={{
          label: 'Swap the dates',
          onPress: () => changeFilter({from: filter.to, to: filter.from}),
        }}
      />
    );
  return isFiltering(filter) ? (
    <EmptyState
      icon="text-search"
      title="No entries match."
      hint="Try fewer words, or take a filter off."
    />
  ) : (
    <EmptyState
      icon="book-open-blank-variant"
      title="Nothing to search yet"
      hint="Every entry you write is listed here."
      action={write}
    />
  );
}

const UNMAPPABLE = (
  <Text className="px-4 pb-1 pt-4 text-label text-soft">
    None of these has a pin, so there is no map to show.
  </Text>
);

type Props = {filter: SearchFilter; entries: Timeline};

export default memo(function Results({filter, entries}: Props) {
  const view = useSearchStore(state => state.view);
  const present = useMemo(() => markTerms(filter.text), [filter.text]);
  if (view === 'map' && entries.some(hasPlace))
    return <EntriesMap fit entries={entries} />;
  return (
    <EntryList
      aboveBar
      entries={entries}
      subject={filter}
      present={present}
      header={view === 'map' && entries.length ? UNMAPPABLE : undefined}
      empty={<NoResults filter={filter} />}
    />
  );
});
