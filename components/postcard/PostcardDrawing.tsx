import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import RouteCover from '@/components/trips/RouteCover';
import {MOOD_LOOKS} from '@/constants/looks';
import {INK_ON_COLOR, PALETTES} from '@/constants/theme';
import {hasPlace} from '@/domain/entry';
import type {Mood} from '@/domain/records/schemas';
import type {Timeline} from '@/domain/timeline';

const NO_MOOD = {icon: 'feather', color: PALETTES.light.rail} as const;

type Props = {entries: Timeline; mood: Mood | null};

/** In a photo's place: a map of the entries, or else the mood. */
export default function PostcardDrawing({entries, mood}: Props) {
  if (entries.some(hasPlace))
    return <RouteCover onPaper entries={entries} width={334} height={230} />;
  const {icon, color} = mood ? MOOD_LOOKS[mood] : NO_MOOD;
  return (
    <View
      className="items-center justify-center"
      style={{aspectRatio: 2, backgroundColor: color}}
    >
      <Icon name={icon} size={72} color={INK_ON_COLOR} />
    </View>
  );
}
