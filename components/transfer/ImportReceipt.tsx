import Banner from '@/components/common/Banner';
import Button from '@/components/common/Button';
import PageActions from '@/components/common/PageActions';
import Panel from '@/components/common/Panel';
import NeedsPlaceLink from '@/components/search/NeedsPlaceLink';
import {joinWithDots} from '@/domain/text';
import {formats} from '@/services/formats';
import {restoresAnything} from '@/services/import/restoration';
import {addedAnything, type Receipt} from '@/services/import/runImport';
import {closeImport} from '@/store/importStore';

import Amendments from './Amendments';
import ArchiveRestore from './ArchiveRestore';
import Omissions from './Omissions';
import Tally from './Tally';

type Props = {
  fileName: string;
  receipt: Receipt;
  onUndo(): void;
  onDone?(): void;
  /** A sentence, for an import that was cut short. */
  howToResume?: string;
};

export default function ImportReceipt({
  fileName,
  receipt,
  onUndo,
  onDone = closeImport,
  howToResume = 'Choose the same file again to bring in the rest.',
}: Props) {
  const {imported, photos, videos, continued, restored, stopped} = receipt;
  return (
    <>
      {stopped && (
        <Banner
          alert={!stopped.cancelled}
          message={`${stopped.cancelled ? 'You cancelled the import.' : stopped.cause} ${howToResume}`}
        />
      )}
      <Panel
        icon={stopped ? 'pause' : 'check'}
        title={
          !imported && (addedAnything(receipt) || restoresAnything(restored))
            ? 'Added to your entries'
            : `${formats.entries(imported)} imported`
        }
        detail={joinWithDots(
          fileName,
          photos > 0 && formats.count(photos, 'photo'),
          videos > 0 && formats.count(videos, 'video'),
        )}
      >
        <Tally
          {...receipt}
          deleted={restored.deleted - restored.returning}
          added={{amount: imported + restored.returning, unit: 'imported'}}
        />
      </Panel>
      <NeedsPlaceLink />
      {continued > 0 && (
        <Banner
          message={`${formats.count(continued, 'long entry continues', 'long entries continue')} in further entries, titled “part 2” and so on.`}
        />
      )}
      <ArchiveRestore counts={restored} />
      <Amendments
        label="Added to entries already here"
        amendments={receipt.amendments}
      />
      <Omissions label="Skipped" omissions={receipt.skipped} />
      <Omissions label="Left out" omissions={receipt.leftOut} />

      <PageActions>
        {addedAnything(receipt) && (
          <Button look="plain" icon="undo" label="Undo" onPress={onUndo} />
        )}
        <Button label="Done" onPress={onDone} />
      </PageActions>
    </>
  );
}
