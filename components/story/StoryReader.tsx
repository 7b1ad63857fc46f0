import {FlashList} from '@shopify/flash-list';
import {Text, View} from 'react-native';

import SafeArea from '@/components/common/SafeArea';
import ListCell from '@/components/timeline/ListCell';
import type {EntrySet} from '@/domain/entrySet';
import type {Story} from '@/domain/story/story';
import {useReading} from '@/hooks/story/useReading';
import {formats} from '@/services/formats';

import {describeDay} from './describeStory';
import StoryEntry from './StoryEntry';
import StoryFrame from './StoryFrame';
import StoryHeader from './StoryHeader';
import StoryMap from './StoryMap';
import StoryMenu from './StoryMenu';

function TheEnd({count}: {count: number}) {
  return (
    <SafeArea bottom>
      <View className="flex-row items-center gap-3 px-4 pb-12 pt-3">
        <View className="h-px flex-1 bg-divider" />
        <Text className="shrink text-caption text-soft">
          The end · {formats.entries(count)}
        </Text>
        <View className="h-px flex-1 bg-divider" />
      </View>
    </SafeArea>
  );
}

type Props = {story: Story; set: EntrySet};

/** A story's entries in full, under a map that follows the reading. */
export default function StoryReader({story, set}: Props) {
  const {entries, stops} = story;
  const {entry, goTo, listProps} = useReading(entries);
  return (
    <StoryFrame
      actions={<StoryMenu set={set} story={story} />}
      map={
        stops.length > 0 && (
          <StoryMap
            stops={stops}
            entry={entry}
            onStop={stop => goTo(stop.entries[0])}
          />
        )
      }
    >
      <FlashList
        {...listProps}
        keyExtractor={({id}) => id}
        CellRendererComponent={ListCell}
        ListHeaderComponent={<StoryHeader story={story} set={set} />}
        ListFooterComponent={
          listProps.data.length === entries.length ? (
            <TheEnd count={entries.length} />
          ) : null
        }
        renderItem={({item, index}) => (
          <StoryEntry
            entry={item}
            set={set}
            heading={
              item.localDate === entries[index - 1]?.localDate
                ? undefined
                : describeDay(story, set, item)
            }
          />
        )}
      />
    </StoryFrame>
  );
}
