import Banner from '@/components/common/Banner';
import {
  describeConflict,
  dismissConflicts,
  useDiaryStore,
} from '@/store/diaryStore';
import {useNoticeStore} from '@/store/noticeStore';

/** Takes over from the passing notice, which is easy to miss. */
export default function ConflictBanner() {
  const version = useDiaryStore(state => state.unreadConflict);
  const passing = useNoticeStore(state => state.notice?.message);
  const news = version && describeConflict(version);
  if (!news || news.message === passing) return null;

  return (
    <Banner
      {...news}
      icon="history"
      onDismiss={() => dismissConflicts(version.entry.id)}
    />
  );
}
