import Banner from '@/components/common/Banner';
import {reportFailure} from '@/store/noticeStore';
import {dismissDamage, useSyncStore} from '@/store/syncStore';

export default function DamageBanner() {
  const damaged = useSyncStore(state => state.damaged);
  const whole = useSyncStore(state => state.firstPull === 'done');
  if (!damaged) return null;

  const remedy = whole
    ? 'All that was backed up has been fetched again.'
    : 'All that was backed up returns with the next sync.';
  return (
    <Banner
      alert
      message={`Part of the diary on this device could not be read. ${remedy}`}
      onDismiss={() =>
        dismissDamage().catch(reportFailure('That was not saved.'))
      }
    />
  );
}
