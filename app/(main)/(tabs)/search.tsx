import {router} from 'expo-router';

import IconButton from '@/components/common/IconButton';
import Loading from '@/components/common/Loading';
import TabScreen from '@/components/common/TabScreen';
import Results from '@/components/search/Results';
import SearchControls from '@/components/search/SearchControls';
import ExportResultsButton from '@/components/transfer/ExportResultsButton';
import {isFiltering} from '@/domain/search/filter';
import {useSearchResults} from '@/hooks/search/useSearchResults';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';
import {useSearchStore} from '@/store/searchStore';

export default function SearchRoute() {
  const filter = useSearchStore(state => state.filter);
  const loading = useDiaryIsLoading();
  const {complete, ...results} = useSearchResults(filter);
  const count = complete && !loading ? results.entries.length : null;

  return (
    <TabScreen
      title="Search"
      actions={
        <>
          {isFiltering(filter) && results.entries.length > 0 && (
            <ExportResultsButton />
          )}
          <IconButton
            icon="calendar-month-outline"
            label="Calendar"
            onPress={() => router.push('/calendar')}
          />
        </>
      }
      controls={<SearchControls filter={filter} count={count} />}
    >
      {loading ? <Loading /> : <Results {...results} />}
    </TabScreen>
  );
}
