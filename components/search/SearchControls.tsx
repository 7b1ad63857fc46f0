import {router} from 'expo-router';
import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';
import Segmented from '@/components/common/Segmented';
import StatusText from '@/components/common/StatusText';
import Tap from '@/components/common/Tap';
import TextField from '@/components/common/TextField';
import TagCompletions from '@/components/tags/TagCompletions';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {isFiltering, QUERY_LIMIT} from '@/domain/search/filter';
import {completeTag, tagBefore} from '@/domain/tags';
import {useIsCramped} from '@/hooks/common/useIsCramped';
import {useDiaryIsEmpty} from '@/hooks/timeline/useTimeline';
import {formats} from '@/services/formats';
import {showStory} from '@/services/navigation';
import {
  changeFilter,
  clearFilter,
  prepareForTyping,
  showResultsAs,
  useSearchStore,
} from '@/store/searchStore';

import FilterBar from './FilterBar';

const VIEWS = {
  list: {label: 'List'},
  photos: {label: 'Photos'},
  map: {label: 'Map'},
};

function ClearButton() {
  const props = {label: 'Clear filters', onPress: clearFilter};
  return useIsCramped() ? (
    <IconButton icon="filter-remove-outline" tone="accent" {...props} />
  ) : (
    <Button look="link" className="shrink px-2" {...props} />
  );
}

type Props = {
  /** Of entries, or in the grid of photos. Null while they are being counted. */
  count: number | null;
  canRead: boolean;
};

function ViewBar({count, canRead}: Props) {
  const view = useSearchStore(state => state.view);
  const isCramped = useIsCramped();
  const describe = (amount: number) =>
    view === 'photos'
      ? formats.count(amount, 'photo')
      : formats.entries(amount);

  return (
    <View
      className={`px-4 ${isCramped ? 'flex-col-reverse gap-2' : 'flex-row items-center justify-between gap-1'}`}
    >
      <View className="shrink flex-row flex-wrap items-center gap-x-3">
        <StatusText className="text-sm text-soft">
          {count === null ? 'Searching…' : describe(count)}
        </StatusText>
        {canRead && (
          <Tap
            className="-my-3 justify-center"
            onPress={() => showStory('search')}
          >
            <Text
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              className="text-label font-semibold text-accent"
            >
              Read
            </Text>
          </Tap>
        )}
      </View>
      <Segmented
        compact={!isCramped}
        label="Show results as"
        looks={VIEWS}
        value={view}
        onChange={showResultsAs}
      />
    </View>
  );
}

export default function SearchControls(props: Props) {
  const filter = useSearchStore(state => state.filter);
  const {text, ...facets} = filter;
  const typedTag = tagBefore(text, text.length);
  const isEmpty = useDiaryIsEmpty();

  return (
    <View className="gap-1 pb-2.5 pt-3">
      <View className="flex-row items-center gap-1 pl-4 pr-2">
        <View className="min-w-[50%] flex-1">
          <TextField
            clearable
            icon="magnify"
            label="Search your diary"
            returnKeyType="search"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={QUERY_LIMIT}
            value={text}
            onFocus={prepareForTyping}
            onChangeText={typed => changeFilter({text: typed})}
          />
        </View>
        {isFiltering(filter) ? (
          <ClearButton />
        ) : (
          <IconButton
            icon="calendar-month-outline"
            label="Calendar"
            onPress={() => router.push('/calendar')}
          />
        )}
      </View>
      {typedTag && (
        <TagCompletions
          typed={typedTag}
          className="px-4"
          onChoose={tag =>
            changeFilter({text: completeTag(text, text.length, tag).text})
          }
        />
      )}
      {!isEmpty && <FilterBar {...facets} />}
      {!isEmpty && <ViewBar {...props} />}
    </View>
  );
}
