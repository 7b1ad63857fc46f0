import ChoiceBar from '@/components/choosing/ChoiceBar';
import ChoiceHeader from '@/components/choosing/ChoiceHeader';
import Loading from '@/components/common/Loading';
import TabScreen from '@/components/common/TabScreen';
import Results from '@/components/search/Results';
import SearchControls from '@/components/search/SearchControls';
import {useSearchResults} from '@/hooks/search/useSearchResults';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';
import {useIsChoosing} from '@/store/choiceStore';

export default function SearchRoute() {
  const loading = useDiaryIsLoading();
  const choosing = useIsChoosing();
  const results = useSearchResults();
  const counted = results.complete && !loading;

  const controls = choosing ? (
    <ChoiceHeader results={counted ? results.entries : null} />
  ) : (
    <SearchControls
      count={counted ? results.count : null}
      canRead={results.matched > 0}
    />
  );
  return (
    <TabScreen controls={controls}>
      {loading ? <Loading /> : <Results {...results} />}
      {choosing && <ChoiceBar />}
    </TabScreen>
  );
}
