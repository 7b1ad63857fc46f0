import ToggleRow from '@/components/common/ToggleRow';
import type {Entry} from '@/domain/records/schemas';
import {toggleEntryFlag} from '@/store/diaryStore';

export default function ResurfaceRow({entry}: {entry: Entry}) {
  return (
    <ToggleRow
      icon="eye-off-outline"
      label="Don't resurface"
      detail="Keeps this entry out of On This Day"
      value={!entry.resurface}
      onChange={() => toggleEntryFlag(entry.id, 'resurface')}
    />
  );
}
