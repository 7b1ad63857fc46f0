import {View} from 'react-native';

import Banner from '@/components/common/Banner';
import Button from '@/components/common/Button';
import Panel from '@/components/common/Panel';
import {dotted} from '@/components/entry/describeEntry';
import {formats} from '@/services/formats';
import {addedAnything, type Receipt} from '@/services/import/runImport';
import {closeImport} from '@/store/importStore';

import Amendments from './Amendments';
import Omissions from './Omissions';
import Tally from './Tally';

type Props = {fileName: string; receipt: Receipt; onUndo(): void};

export default function ImportReceipt({fileName, receipt, onUndo}: Props) {
  const {imported, photos, videos, continued, stopped} = receipt;
  return (
    <>
      {stopped && (
        <Banner
          alert={!stopped.cancelled}
          message={`${stopped.cancelled ? 'You cancelled the import.' : stopped.cause} Choose the same file again to bring in the rest.`}
        />
      )}
      <Panel
        icon={stopped ? 'pause' : 'check'}
        title={
          !imported && addedAnything(receipt)
            ? 'Added to your entries'
            : `${formats.entries(imported)} imported`
        }
        detail={dotted(
          fileName,
          photos > 0 && formats.count(photos, 'photo'),
          videos > 0 && formats.count(videos, 'video'),
        )}
      >
        <Tally {...receipt} added={{amount: imported, unit: 'imported'}} />
      </Panel>
      {continued > 0 && (
        <Banner
          message={`${formats.count(continued, 'long entry continues', 'long entries continue')} in further entries, titled “part 2” and so on.`}
        />
      )}
      <Amendments
        label="Added to entries already here"
        amendments={receipt.amendments}
      />
      <Omissions label="Skipped" omissions={receipt.skipped} />
      <Omissions label="Left out" omissions={receipt.leftOut} />

      <View className="grow justify-end gap-3">
        {addedAnything(receipt) && (
          <Button look="plain" icon="undo" label="Undo" onPress={onUndo} />
        )}
        <Button label="Done" onPress={closeImport} />
      </View>
    </>
  );
}
