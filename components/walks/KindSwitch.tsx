import {memo} from 'react';

import Segmented from '@/components/common/Segmented';
import {KIND_LOOKS} from '@/constants/looks';
import type {Entry} from '@/domain/records/schemas';
import {changeEntry} from '@/store/draftStore';

export default memo(function KindSwitch({
  id,
  kind,
}: Pick<Entry, 'id' | 'kind'>) {
  return (
    <Segmented
      label="Kind of entry"
      looks={KIND_LOOKS}
      value={kind}
      onChange={chosen => changeEntry(id, {kind: chosen})}
    />
  );
});
