import {View} from 'react-native';

import Tap from '@/components/common/Tap';
import {describeAttachment} from '@/components/media/looks';
import Thumbnail from '@/components/media/Thumbnail';
import type {PostcardChoice} from '@/hooks/postcard/usePostcard';

export default function PhotoChoices({
  photos,
  photo,
  choosePhoto,
}: PostcardChoice) {
  if (photos.length < 2) return null;
  return (
    <View
      role="radiogroup"
      aria-label="Photo"
      className="flex-row flex-wrap gap-1"
    >
      {photos.map((one, at) => (
        <Tap
          key={one.id}
          role="radio"
          aria-checked={one === photo}
          aria-label={describeAttachment(photos, at)}
          className={`rounded-card border-2 p-0.5 ${one === photo ? 'border-accent' : 'border-transparent'}`}
          onPress={() => choosePhoto(one.id)}
        >
          <Thumbnail attachment={one} size={48} />
        </Tap>
      ))}
    </View>
  );
}
