import {memo} from 'react';

import EntryCard, {type EntryCardProps} from '@/components/entry/EntryCard';
import type {Matcher} from '@/domain/search/matcher';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';
import {toggleChosen, useChoiceStore} from '@/store/choiceStore';

type Props = EntryCardProps & {matchers: readonly Matcher[]};

function toggle(id: string) {
  haptics.select();
  toggleChosen(id);
}

/** A card that shows why it matched, and can be chosen with others. */
export default memo(function ResultCard({matchers, onPress, ...card}: Props) {
  const chosen = useChoiceStore(state => state.chosen?.has(card.entry.id));
  const reasons = matchers.flatMap(matcher =>
    matcher.explain(card.entry, formats.monthAndYear),
  );
  return (
    <EntryCard
      {...card}
      terms={matchers.map(({term}) => term)}
      reasons={[...new Set(reasons)]}
      chosen={chosen}
      onPress={chosen === undefined ? onPress : toggle}
      onLongPress={toggle}
    />
  );
});
