import {useMemo, useState, type ReactNode} from 'react';
import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Chip from '@/components/common/Chip';
import SectionLabel from '@/components/common/SectionLabel';
import type {TagProps} from '@/components/common/Tag';
import {groupLook} from '@/components/groups/groupLook';
import {KIND_LOOKS, MOOD_LOOKS, WEATHER_LOOKS} from '@/constants/looks';
import {yearsOf} from '@/domain/entrySet';
import {NO_GROUP} from '@/domain/search/filter';
import {useTags} from '@/hooks/search/useTags';
import {formats} from '@/services/formats';
import {useDiaryStore} from '@/store/diaryStore';
import {changeFilter, useSearchStore} from '@/store/searchStore';

import {FLAG_LOOKS, FLAGS, NO_GROUP_LOOK} from './describeFacets';

const FIXED_LOOKS = {
  moods: MOOD_LOOKS,
  weathers: WEATHER_LOOKS,
  kinds: KIND_LOOKS,
};
const TAGS_AT_A_TIME = 30;

type ValueProps = TagProps & {
  facet: keyof typeof FIXED_LOOKS | 'groupIds' | 'years' | 'tags';
  value: string;
};

/** One of a facet's values, of which any number can be chosen. */
function ValueChip({facet, value, ...look}: ValueProps) {
  const chosen: readonly string[] = useSearchStore(({filter}) => filter[facet]);
  const others = chosen.filter(other => other !== value);
  const selected = others.length < chosen.length;
  return (
    <Chip
      {...look}
      selected={selected}
      onPress={() =>
        changeFilter({[facet]: selected ? others : [...others, value]})
      }
    />
  );
}

function Chips({label, children}: {label?: string; children: ReactNode}) {
  return (
    <View role="group" aria-label={label} className="gap-1">
      {label && <SectionLabel>{label}</SectionLabel>}
      <View className="flex-row flex-wrap gap-x-1.5">{children}</View>
    </View>
  );
}

const Hint = ({children}: {children: string}) => (
  <Text className="text-label text-soft">{children}</Text>
);

type FixedProps = {facet: keyof typeof FIXED_LOOKS; label?: string};

export const FixedChips = ({facet, label}: FixedProps) => (
  <Chips label={label}>
    {Object.entries(FIXED_LOOKS[facet]).map(([value, look]) => (
      <ValueChip key={value} {...look} facet={facet} value={value} />
    ))}
  </Chips>
);

export function GroupChips() {
  const groups = useDiaryStore(state => state.groups);
  if (!groups.length)
    return (
      <Hint>
        You have no groups yet. Make one while writing an entry, or in Settings.
      </Hint>
    );
  return (
    <Chips>
      {groups.map(group => (
        <ValueChip
          key={group.id}
          {...groupLook(group)}
          facet="groupIds"
          value={group.id}
        />
      ))}
      <ValueChip {...NO_GROUP_LOOK} facet="groupIds" value={NO_GROUP} />
    </Chips>
  );
}

export function FlagChips() {
  const filter = useSearchStore(state => state.filter);
  return (
    <Chips label="Show only">
      {FLAGS.map(flag => (
        <Chip
          key={flag}
          {...FLAG_LOOKS[flag]}
          selected={filter[flag]}
          onPress={() => changeFilter({[flag]: !filter[flag]})}
        />
      ))}
    </Chips>
  );
}

export function YearChips() {
  const entries = useDiaryStore(state => state.entries);
  const years = useMemo(() => yearsOf(entries), [entries]);
  if (!years.length) return null;
  return (
    <Chips label="Year">
      {years.map(year => (
        <ValueChip key={year} label={year} facet="years" value={year} />
      ))}
    </Chips>
  );
}

export function TagChips() {
  const tags = useTags();
  const [shown, setShown] = useState(TAGS_AT_A_TIME);
  return (
    <Chips label="Tags">
      {tags?.slice(0, shown).map(({key, tag, count}) => (
        <ValueChip
          key={key}
          label={tag}
          note={formats.number(count)}
          facet="tags"
          value={tag}
        />
      ))}
      {tags && tags.length > shown && (
        <Button
          look="link"
          label="More tags"
          className="px-2"
          onPress={() => setShown(shown + TAGS_AT_A_TIME)}
        />
      )}
      {tags?.length === 0 && (
        <Hint>Write a #word in an entry, and it is listed here.</Hint>
      )}
    </Chips>
  );
}
