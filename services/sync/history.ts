import type {Head} from '@/domain/records/userRecord';

import type {Round} from './round';

/** Whether every batch that this device has seen lies behind the head. */
export async function sharesHistory({store, server}: Round, head: Head) {
  const {cursor, mark} = store.checkpoint;
  if (head.seq < cursor) return false;
  if (!mark || mark === head.mark || mark === head.previousMark) return true;
  return server.hasMark(mark);
}

/** Notes the latest batch, so that a restore which takes it back is noticed. */
export async function followMark(round: Round) {
  const {store, server} = round;
  const head = await server.readHead();
  const {diaryId, mark} = store.checkpoint;
  if (head?.diaryId !== diaryId || !(await sharesHistory(round, head)))
    throw new Error('The backup changed while it was being fetched.');
  if (head.mark && head.mark !== mark)
    await store.saveCheckpoint({mark: head.mark});
}
