import Section from '@/components/common/Section';
import ToggleRow from '@/components/common/ToggleRow';
import {KIND_LOOKS} from '@/constants/looks';
import type {Choices, Questions} from '@/domain/import/choices';
import {SHORTEST_WALK_M} from '@/domain/import/timeline/segments';
import {formats} from '@/services/formats';

const LOOKS = {
  stays: {
    icon: KIND_LOOKS.stay.icon,
    label: (count: number) => formats.count(count, 'stay'),
    detail: () => 'Nights away from the home you had then.',
  },
  cities: {
    icon: KIND_LOOKS.city.icon,
    label: (count: number) => formats.count(count, 'city', 'cities'),
    detail: () => 'The first day that you spent in each.',
  },
  walks: {
    icon: KIND_LOOKS.walk.icon,
    label: (count: number) => formats.count(count, 'walk'),
    detail: () =>
      `Of ${formats.distance(SHORTEST_WALK_M)} or more, with their routes.`,
  },
  wordless: {
    icon: 'emoticon-outline',
    label: (count: number) => `${formats.entries(count)} with no words`,
    detail: () => 'Only a mood and activities. They colour your calendar.',
  },
  pins: {
    icon: 'map-marker-plus-outline',
    label: (count: number) => `Pin ${formats.entries(count)} of your diary`,
    detail: () => 'Those with no place go where you were at their time.',
  },
} as const;

type Props = {
  counts: Questions['optional'];
  declined: Choices['declined'];
  onChange(change: Partial<Choices>): void;
};

export default function ImportSwitches({counts, declined, onChange}: Props) {
  if (!counts.size) return null;
  return (
    <Section label="Choose what comes">
      {[...counts].map(([kind, count]) => (
        <ToggleRow
          key={kind}
          icon={LOOKS[kind].icon}
          label={LOOKS[kind].label(count)}
          detail={LOOKS[kind].detail()}
          value={!declined.includes(kind)}
          onChange={on =>
            onChange({
              declined: on
                ? declined.filter(other => other !== kind)
                : [...declined, kind],
            })
          }
        />
      ))}
    </Section>
  );
}
