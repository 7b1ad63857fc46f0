import {memo, useState} from 'react';
import {Keyboard, ScrollView, View} from 'react-native';

import Button from '@/components/common/Button';
import Chip from '@/components/common/Chip';
import Sheet from '@/components/common/Sheet';
import {dotted} from '@/components/entry/describeEntry';
import type {SearchFilter} from '@/domain/search/filter';
import {formats} from '@/services/formats';
import {changeFilter} from '@/store/searchStore';

import ChoiceFilter, {CHOICE_LABELS} from './ChoiceFilter';
import DatesFilter from './DatesFilter';

const FACETS = ['moods', 'weathers', 'dates', 'groupIds', 'kinds'] as const;
const LABELS = {...CHOICE_LABELS, dates: 'Dates'};

type Facet = (typeof FACETS)[number];
type Facets = Omit<SearchFilter, 'text'>;

function describeDates({from, to}: Facets) {
  if (from && to)
    return `${formats.shortDate(from)} – ${formats.shortDate(to)}`;
  if (from) return `from ${formats.shortDate(from)}`;
  return to && `until ${formats.shortDate(to)}`;
}

/** A chip for each filter but the text, which opens its choices. */
export default memo(function FilterBar(facets: Facets) {
  const [open, setOpen] = useState<Facet>();
  const close = () => setOpen(undefined);
  const summaryOf = (facet: Facet) =>
    facet === 'dates'
      ? describeDates(facets)
      : String(facets[facet].length || '');

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-1.5 px-4">
          {FACETS.map(facet => (
            <Chip
              key={facet}
              opens
              label={dotted(LABELS[facet], summaryOf(facet))}
              selected={!!summaryOf(facet)}
              onPress={() => {
                Keyboard.dismiss();
                setOpen(facet);
              }}
            />
          ))}
        </View>
      </ScrollView>
      {open && (
        <Sheet title={LABELS[open]} onClose={close}>
          {open === 'dates' ? (
            <DatesFilter />
          ) : (
            <ChoiceFilter facet={open} chosen={facets[open]} />
          )}
          <View className="flex-row gap-3">
            <Button
              look="plain"
              label="Clear"
              disabled={!summaryOf(open)}
              onPress={() =>
                changeFilter(
                  open === 'dates' ? {from: null, to: null} : {[open]: []},
                )
              }
            />
            <Button label="Done" className="grow" onPress={close} />
          </View>
        </Sheet>
      )}
    </>
  );
});
