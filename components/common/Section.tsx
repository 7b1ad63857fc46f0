import {Children, Fragment, type ReactNode} from 'react';
import {Text, View} from 'react-native';

import Card from './Card';
import SectionLabel from './SectionLabel';

type Props = {label?: string; note?: string; children: ReactNode};

/** A card of rows with dividers between them. */
export default function Section({label, note, children}: Props) {
  return (
    <View className="gap-2">
      {label && <SectionLabel>{label}</SectionLabel>}
      <Card className="px-4">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as {key: string}).key}>
            {index > 0 && <View className="h-px bg-divider" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {note && <Text className="text-caption text-soft">{note}</Text>}
    </View>
  );
}
