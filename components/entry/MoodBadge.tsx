import Badge from '@/components/common/Badge';
import {MOOD_LOOKS} from '@/constants/looks';
import type {Mood} from '@/domain/records/schemas';

type Props = {mood?: Mood | null; size?: number};

/** Nothing without a mood, since moods are a diary's only strong colours. */
export default function MoodBadge({mood, size}: Props) {
  return mood ? <Badge {...MOOD_LOOKS[mood]} size={size} /> : null;
}
