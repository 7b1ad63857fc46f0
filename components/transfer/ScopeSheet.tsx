import ChipSet from '@/components/common/ChipSet';
import Sheet from '@/components/common/Sheet';
import {groupLook} from '@/components/groups/groupLook';
import type {EntrySet} from '@/domain/entrySet';
import type {ExportChoice} from '@/hooks/transfer/useExport';

type Props = Pick<ExportChoice, 'offered' | 'scope' | 'setScope'> & {
  onClose(): void;
};

export default function ScopeSheet({offered, scope, setScope, onClose}: Props) {
  const sets = {
    Diary: [
      ['diary', {label: 'Whole diary'}],
      ...(offered.search ? [['search', {label: 'Current search'}]] : []),
    ],
    Year: offered.years.map(year => [`year:${year}`, {label: year}]),
    Group: offered.groups.map(group => [`group:${group.id}`, groupLook(group)]),
  };
  return (
    <Sheet title="Which entries?" onClose={onClose}>
      {Object.entries(sets)
        .filter(([, choices]) => choices.length)
        .map(([label, choices]) => (
          <ChipSet<EntrySet>
            key={label}
            headed
            label={label}
            looks={Object.fromEntries(choices)}
            selected={[scope]}
            onToggle={chosen => {
              setScope(chosen);
              onClose();
            }}
          />
        ))}
    </Sheet>
  );
}
