import {useEffect} from 'react';

import {TEMPORARY_FOLDER} from '@/services/files/files';
import {services} from '@/services/services';
import {useDiaryStore} from '@/store/diaryStore';
import {currentMedia} from '@/store/media/mediaSession';
import {recoverPicks} from '@/store/media/picking';
import {reportFailure} from '@/store/noticeStore';

/** Takes up the picks, uploads and removals that the last launch left. */
export function useMedia() {
  const diary = useDiaryStore(state => state.diary);

  useEffect(() => {
    services()
      .files.remove(TEMPORARY_FOLDER)
      .catch(reportFailure('Temporary files could not be removed.'));
    recoverPicks().catch(
      reportFailure('Your last photo or video could not be brought back.'),
    );
  }, []);

  useEffect(() => {
    if (diary) currentMedia().catch(reportFailure('Uploads could not start.'));
  }, [diary]);
}
