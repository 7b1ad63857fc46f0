import {View} from 'react-native';

import Figure, {describeFigure} from '@/components/atlas/Figure';
import {formats} from '@/services/formats';
import type {Receipt} from '@/services/import/runImport';

type Props = Pick<Receipt, 'found' | 'alreadyHere' | 'skipped'> & {
  /** Of our own archive's entries, those deleted since it was made. */
  deleted: number;
  added: {amount: number; unit: string};
};

/** The entries found in a file, and the numbers that add up to them. Nothing if all are new. */
export default function Tally({
  found,
  added,
  alreadyHere,
  deleted,
  skipped,
}: Props) {
  if (added.amount === found) return null;
  const figures = [
    {amount: found, unit: 'found'},
    added,
    ...[
      {amount: alreadyHere, unit: 'already here'},
      {amount: deleted, unit: 'deleted'},
      {amount: skipped.length, unit: 'skipped'},
    ].filter(({amount}) => amount > 0),
  ].map(({amount, unit}) => ({value: formats.number(amount), unit}));
  return (
    <View
      accessible
      role="group"
      aria-label={figures.map(describeFigure).join(', ')}
      className="flex-row flex-wrap gap-y-2 border-t border-divider pt-3"
    >
      {figures.map(figure => (
        <Figure key={figure.unit} {...figure} />
      ))}
    </View>
  );
}
