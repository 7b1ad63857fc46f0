import {dequal} from 'dequal';
import {memo, useState, type ReactElement} from 'react';
import {Keyboard, useWindowDimensions, View} from 'react-native';

import Button from '@/components/common/Button';
import Sheet from '@/components/common/Sheet';
import Tag from '@/components/common/Tag';
import Tap from '@/components/common/Tap';
import type {Facets} from '@/domain/search/filter';
import {joinWithDots} from '@/domain/text';
import {haptics} from '@/services/haptics';
import {useDiaryStore} from '@/store/diaryStore';
import {changeFilter} from '@/store/searchStore';

import DatesFilter from './DatesFilter';
import {describeFacets} from './describeFacets';
import {
  FixedChips,
  FlagChips,
  GroupChips,
  TagChips,
  YearChips,
} from './FacetChips';

type Name = keyof ReturnType<typeof describeFacets>;
type Choices = {chips: ReactElement; unset: Partial<Facets>};

const SHEETS: Record<Name, Choices> = {
  Mood: {chips: <FixedChips facet="moods" />, unset: {moods: []}},
  Weather: {
    chips: <FixedChips facet="weathers" />,
    unset: {weathers: []},
  },
  Dates: {
    chips: (
      <>
        <DatesFilter />
        <YearChips />
      </>
    ),
    unset: {from: null, to: null, years: []},
  },
  Group: {chips: <GroupChips />, unset: {groupIds: []}},
  More: {
    chips: (
      <>
        <FlagChips />
        <FixedChips facet="kinds" label="Kind" />
        <TagChips />
      </>
    ),
    unset: {
      starred: false,
      withPhotos: false,
      noPlace: false,
      kinds: [],
      tags: [],
    },
  },
};

/** On a narrower screen, the five chips share a line only without More's icon. */
const ROOM_FOR_ICON = 360;

/** A chip for each filter but the text. It shows what is set, and opens the choices. */
export default memo(function FilterBar(facets: Facets) {
  const {width} = useWindowDimensions();
  const groups = useDiaryStore(state => state.groups);
  const [open, setOpen] = useState<Name>();
  const close = () => setOpen(undefined);
  const cleared = {...facets, ...(open && SHEETS[open].unset)};

  return (
    <View className="max-w-md flex-row flex-wrap gap-x-1 px-4">
      {Object.entries(describeFacets(facets, groups)).map(([name, values]) => (
        <Tap
          key={name}
          aria-label={joinWithDots(name, values.join(', '))}
          // More is the first to wrap, and would then fill a line alone.
          className={`max-w-full justify-center py-1 ${name === 'More' ? '' : 'grow'}`}
          onPress={() => {
            Keyboard.dismiss();
            haptics.select();
            setOpen(name as Name);
          }}
        >
          <Tag
            snug={name !== 'More' || width < ROOM_FOR_ICON}
            label={values[0] ?? name}
            note={values.length > 1 ? `+${values.length - 1}` : undefined}
            icon={
              name === 'More' && (values.length > 0 || width >= ROOM_FOR_ICON)
                ? 'tune-variant'
                : undefined
            }
            selected={values.length > 0}
          />
        </Tap>
      ))}
      {open && (
        <Sheet
          title={open === 'More' ? 'More filters' : open}
          onClose={close}
          footer={
            <>
              <Button
                look="plain"
                label="Clear"
                disabled={dequal(cleared, facets)}
                onPress={() => changeFilter(cleared)}
              />
              <Button label="Done" className="grow" onPress={close} />
            </>
          }
        >
          {SHEETS[open].chips}
        </Sheet>
      )}
    </View>
  );
});
