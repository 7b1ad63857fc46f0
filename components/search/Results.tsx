import {memo, useMemo} from 'react';
import {View} from 'react-native';

import EntriesMap from '@/components/map/EntriesMap';
import {hasPlace} from '@/domain/entry';
import type {Attachment} from '@/domain/records/schemas';
import type {SearchResults} from '@/hooks/search/useSearchResults';
import {showMedia} from '@/services/navigation';
import {useIsChoosing} from '@/store/choiceStore';
import {useSearchStore} from '@/store/searchStore';

import NoResults from './NoResults';
import PhotoGrid from './PhotoGrid';
import ResultList from './ResultList';
import UnpinnedNote from './UnpinnedNote';

const showAmongResults = (attachment: Attachment) =>
  showMedia(attachment, 'search', 'newest');

export default memo(function Results(results: SearchResults) {
  const {entries} = results;
  const chosenView = useSearchStore(state => state.view);
  const view = useIsChoosing() ? 'list' : chosenView;
  const unpinned = useMemo(
    () => (view === 'map' ? entries.filter(entry => !hasPlace(entry)) : []),
    [view, entries],
  );
  const hasMap = view === 'map' && unpinned.length < entries.length;
  const empty = <NoResults {...results} />;
  return (
    <>
      {unpinned.length > 0 && (
        <UnpinnedNote unpinned={unpinned} isAll={!hasMap} />
      )}
      {hasMap ? (
        <EntriesMap fit entries={entries} />
      ) : (
        <View className="flex-1">
          {view === 'photos' ? (
            <PhotoGrid
              aboveBar
              entries={entries}
              albums={results.source.albums}
              subject={results.filter}
              empty={empty}
              onPress={showAmongResults}
            />
          ) : (
            <ResultList {...results} empty={empty} />
          )}
        </View>
      )}
    </>
  );
});
