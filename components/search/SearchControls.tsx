import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Segmented from '@/components/common/Segmented';
import TextField from '@/components/common/TextField';
import {
  isFiltering,
  QUERY_LIMIT,
  type SearchFilter,
} from '@/domain/search/filter';
import {formats} from '@/services/formats';
import {
  changeFilter,
  clearFilter,
  showResultsAs,
  useSearchStore,
} from '@/store/searchStore';

import FilterBar from './FilterBar';

const VIEWS = {list: {label: 'List'}, map: {label: 'Map'}};

type Props = {
  filter: SearchFilter;
  /** Null while it is being counted. */
  count: number | null;
};

export default function SearchControls({filter, count}: Props) {
  const view = useSearchStore(state => state.view);
  const {text, ...facets} = filter;
  return (
    <View className="gap-1 pb-2.5">
      <View className="px-4">
        <TextField
          clearable
          icon="magnify"
          label="Search your diary"
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={QUERY_LIMIT}
          value={text}
          onChangeText={typed => changeFilter({text: typed})}
        />
      </View>
      <FilterBar {...facets} />
      <View className="flex-row items-center gap-2 px-4">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <Text
            role="status"
            accessibilityLiveRegion="polite"
            className="text-label text-soft"
          >
            {count === null ? 'Searching…' : formats.entries(count)}
          </Text>
          {isFiltering(filter) && (
            <Button look="link" label="Clear filters" onPress={clearFilter} />
          )}
        </View>
        <Segmented
          compact
          label="Show results as"
          looks={VIEWS}
          value={view}
          onChange={showResultsAs}
        />
      </View>
    </View>
  );
}
