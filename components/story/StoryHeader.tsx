import {memo} from 'react';
import {Text, View} from 'react-native';

import Figure from '@/components/atlas/Figure';
import Button from '@/components/common/Button';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import type {EntrySet} from '@/domain/entrySet';
import {listFigures} from '@/domain/story/figures';
import {isJourney, type Story} from '@/domain/story/story';
import {formats} from '@/services/formats';
import {playStory} from '@/services/navigation';

type Props = {story: Story; set: EntrySet};

export default memo(function StoryHeader({story, set}: Props) {
  const {title, first, last, entries} = story;
  const figures = listFigures(story, isJourney(story, set), formats);

  return (
    <View className="px-4 pt-4">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 pb-3">
        <View className="min-w-[55%] flex-1">
          <Text
            role="heading"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            className="text-title font-bold tracking-tight text-ink"
          >
            {title}
          </Text>
          <Text className="text-sm text-soft">
            {formats.dateRange(first, last)}
          </Text>
        </View>
        {entries.some(entry => entry.resurface) && (
          <Button icon="play" label="Play" onPress={() => playStory(set)} />
        )}
      </View>
      <View className="flex-row flex-wrap gap-y-2 border-t border-divider py-2.5">
        {figures.slice(0, 4).map(figure => (
          <Figure key={figure.unit} {...figure} />
        ))}
      </View>
    </View>
  );
});
