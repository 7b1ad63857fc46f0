import ToggleRow from '@/components/common/ToggleRow';
import type {Entry} from '@/domain/records';
import {useBusy} from '@/hooks/useBusy';
import {currentDiary} from '@/store/diaryStore';
import {reportFailure} from '@/store/noticeStore';

export default function ResurfaceRow({entry}: {entry: Entry}) {
  const [, flip] = useBusy(() =>
    currentDiary()
      .then(diary =>
        diary.saveEntry({...entry, resurface: !entry.resurface}, entry),
      )
      .catch(reportFailure('The entry was not changed.')),
  );
  return (
    <ToggleRow
      icon="eye-off-outline"
      label="Don't resurface"
      detail="Keeps this entry out of On This Day"
      value={!entry.resurface}
      onChange={flip}
    />
  );
}
