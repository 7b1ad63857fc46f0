import {Text, useWindowDimensions, View} from 'react-native';

import Tap from '@/components/common/Tap';
import MoodBadge from '@/components/entry/MoodBadge';
import Photo from '@/components/media/Photo';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {titleOrPlace} from '@/domain/entry';
import type {Attachment} from '@/domain/records/schemas';
import {openingWords} from '@/domain/story/openingWords';
import type {Scene} from '@/domain/story/scenes';
import {joinWithDots} from '@/domain/text';
import {formats} from '@/services/formats';

import Dissolve from './Dissolve';

/** How much of the screen's height it takes to have room for a line of the words. */
const HEIGHT_PER_LINE = 150;

type Props = Scene & {
  /** The photos around this one, which are kept ready to fade from and to. */
  photos: Attachment[];
  onPress(): void;
};

/** A photo over its entry's opening words, or those words alone and large. */
export default function SceneView({entry, photo, photos, onPress}: Props) {
  const when = joinWithDots(formats.longDate(entry.localDate), entry.city);
  const name = titleOrPlace(entry);
  const words = openingWords(entry.body);
  const {height, fontScale} = useWindowDimensions();
  const linesThatFit =
    height / HEIGHT_PER_LINE / Math.min(fontScale, BAR_TEXT_SCALE);
  return (
    <Tap
      testID="scene"
      aria-label={joinWithDots(when, name, words)}
      className="flex-1 justify-center overflow-hidden"
      onPress={onPress}
    >
      <View className={`overflow-hidden ${photo ? 'flex-1' : 'h-0'}`}>
        {photos.map(each => (
          <Dissolve key={each.id} shown={each === photo}>
            <Photo large attachment={each} />
          </Dissolve>
        ))}
      </View>
      <View className={photo ? 'gap-1 px-4 pt-3' : 'gap-3 px-6'}>
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-sm font-bold text-accent"
        >
          {when}
        </Text>
        <View className="flex-row items-center gap-2">
          <MoodBadge mood={entry.mood} size={photo ? 24 : 32} />
          <Text
            numberOfLines={photo ? 1 : 2}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            className={`flex-1 font-bold tracking-tight text-ink ${photo ? 'text-xl' : 'text-title'}`}
          >
            {name}
          </Text>
        </View>
        <Text
          numberOfLines={Math.min(photo ? 2 : 6, Math.ceil(linesThatFit))}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className={`text-ink ${photo ? 'min-h-[42px] text-label' : 'text-lg'}`}
        >
          {words}
        </Text>
      </View>
    </Tap>
  );
}
