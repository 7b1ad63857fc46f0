import {Text} from 'react-native';

import Button from '@/components/common/Button';
import PageActions from '@/components/common/PageActions';
import Panel from '@/components/common/Panel';
import Omissions from '@/components/transfer/Omissions';
import type {MissingStage} from '@/services/export/exportStage';
import {formats} from '@/services/formats';
import {closeExport} from '@/store/exportStore';

export default function MissingPictures({
  omissions,
  tryAgain,
  goWithout,
}: MissingStage) {
  const {length} = omissions;
  return (
    <>
      <Panel
        icon="image-off-outline"
        tone="alert"
        title={`${formats.count(length, 'picture')} could not be fetched`}
        detail="Nothing has been printed yet"
      >
        <Text className="text-label text-ink">
          Check your connection. A picture from another device comes once that
          device has backed it up.
        </Text>
      </Panel>
      <Omissions label="Missing" omissions={omissions} />
      <PageActions>
        <Button label="Try again" onPress={tryAgain} />
        <Button
          look="plain"
          label={`Make the book without ${length === 1 ? 'it' : 'them'}`}
          onPress={goWithout}
        />
        <Button look="quiet" label="Cancel" onPress={closeExport} />
      </PageActions>
    </>
  );
}
