import Row from '@/components/common/Row';
import Toggle from '@/components/common/Toggle';
import type {Entry} from '@/domain/records';
import {useBusy} from '@/hooks/useBusy';
import {currentDiary} from '@/store/diaryStore';
import {reportFailure} from '@/store/noticeStore';

const LABEL = "Don't resurface";

export default function ResurfaceRow({entry}: {entry: Entry}) {
  const [, flip] = useBusy(() =>
    currentDiary()
      .then(diary =>
        diary.saveEntry({...entry, resurface: !entry.resurface}, entry),
      )
      .catch(reportFailure('The entry was not changed.')),
  );
  return (
    <Row
      icon="eye-off-outline"
      label={LABEL}
      detail="Keeps this entry out of On This Day"
    >
      <Toggle label={LABEL} value={!entry.resurface} onChange={flip} />
    </Row>
  );
}
