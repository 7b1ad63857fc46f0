import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {LIMITS} from '@/domain/limits';
import {formats} from '@/services/formats';
import type {Preview} from '@/services/import/preview';

type Props = Pick<Preview, 'photos' | 'videos' | 'placeless' | 'continued'>;

/** What will be different in the diary from how the source had it. */
export default function ImportNotes({
  photos,
  videos,
  placeless,
  continued,
}: Props) {
  const notes = (
    [
      [
        photos,
        'image-outline',
        formats.count(photos, 'photo'),
        `Resized to at most ${LIMITS.photoEdge} px, so keep your originals.`,
      ],
      [videos, 'video-outline', formats.count(videos, 'video'), 'Not resized.'],
      [
        placeless,
        'map-marker-off-outline',
        `${formats.entries(placeless)} with no place`,
        'Shown everywhere but on the map, until you add a pin.',
      ],
      [
        continued,
        'text-box-plus-outline',
        formats.count(continued, 'long entry', 'long entries'),
        'Continued in further entries, which are counted above, so that nothing is cut.',
      ],
    ] as const
  ).filter(([amount]) => amount);

  if (!notes.length) return null;
  return (
    <Section label="What comes across">
      {notes.map(([, icon, label, detail]) => (
        <Row key={icon} icon={icon} label={label} detail={detail} />
      ))}
    </Section>
  );
}
