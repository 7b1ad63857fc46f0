import Badge from '@/components/common/Badge';
import {MOOD_LOOKS} from '@/constants/looks';
import type {Mood} from '@/domain/records/schemas';

export default function MoodBadge({
  mood,
  size,
}: {
  mood: Mood | null;
  size?: number;
}) {
  return (
    <Badge icon="map-marker" {...(mood && MOOD_LOOKS[mood])} size={size} />
  );
}
