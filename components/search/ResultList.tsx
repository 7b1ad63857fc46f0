import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import EntryList from '@/components/timeline/EntryList';
import {isWorthScrubbing} from '@/components/timeline/LongList';
import {SCRUBBER_SIZE} from '@/components/timeline/YearScrubber';
import ExportResultsButton from '@/components/transfer/ExportResultsButton';
import {isFiltering} from '@/domain/search/filter';
import type {SearchResults} from '@/hooks/search/useSearchResults';
import {chooseEntries, useIsChoosing} from '@/store/choiceStore';
import {useSearchStore} from '@/store/searchStore';

import ResultCard from './ResultCard';

type Props = Pick<SearchResults, 'source' | 'filter' | 'entries'> & {
  empty: ReactElement;
};

export default function ResultList({source, filter, entries, empty}: Props) {
  const choosing = useIsChoosing();
  const searcher = useSearchStore(state => state.searcher);
  const matchers = useMemo(
    () => searcher.matchersOf(filter.text, source.groups),
    [searcher, filter.text, source.groups],
  );
  const scrubbed = isWorthScrubbing(entries);

  const actions = (
    <>
      {isFiltering(filter) && <ExportResultsButton />}
      <Button look="link" label="Select" onPress={() => chooseEntries([])} />
      {scrubbed && <View style={{width: SCRUBBER_SIZE.width}} />}
    </>
  );
  return (
    <EntryList
      aboveBar
      scrubbed={scrubbed}
      entries={entries}
      subject={filter}
      actions={!choosing && actions}
      renderCard={card => <ResultCard {...card} matchers={matchers} />}
      empty={empty}
    />
  );
}
