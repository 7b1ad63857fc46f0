import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import FirstSteps from '@/components/photos/FirstSteps';
import NothingInDiary from '@/components/sync/NothingInDiary';
import {isFiltering, rangeError} from '@/domain/search/filter';
import {useWriteAboutToday} from '@/hooks/onThisDay/useWriteAboutToday';
import type {SearchResults} from '@/hooks/search/useSearchResults';
import {formats} from '@/services/formats';
import {changeFilter, showResultsAs} from '@/store/searchStore';

import NoMatches from './NoMatches';

/** Why the list or the grid is empty, and what to do next. */
export default function NoResults({
  source,
  filter,
  matched,
  complete,
}: SearchResults) {
  const write = useWriteAboutToday();
  const reversed = rangeError(filter);
  if (!complete && !isFiltering(filter)) return <Loading />;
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
  return (
    <NothingInDiary>
      {matched ? (
        <EmptyState
          icon="image-multiple-outline"
          title="No photos here"
          hint="The photos and videos that you add to entries gather in this view."
          action={{
            label: `List ${formats.entries(matched)}`,
            onPress: () => showResultsAs('list'),
          }}
        />
      ) : isFiltering(filter) ? (
        <NoMatches source={source} filter={filter} />
      ) : (
        <EmptyState
          icon="book-open-blank-variant"
          title="Nothing to search yet"
          hint="Every entry you write is listed here."
          action={write}
        >
          <FirstSteps />
        </EmptyState>
      )}
    </NothingInDiary>
  );
}
