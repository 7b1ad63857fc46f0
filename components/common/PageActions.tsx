import type {ReactNode} from 'react';
import {View} from 'react-native';

import KeepClear from './KeepClear';

/** The buttons that end a ScrollBody. On a short page they stand at its foot. */
export default function PageActions({children}: {children: ReactNode}) {
  return (
    <View testID="page-actions" className="-mb-4 grow justify-end">
      <KeepClear className="gap-3 pb-4">{children}</KeepClear>
    </View>
  );
}
