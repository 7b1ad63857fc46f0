import {createDiary} from '@/services/diary/diary';
import type {StoreOptions} from '@/services/diary/localStore';

export async function loadDiary(uid: string, options: StoreOptions) {
  const diary = createDiary(uid, options);
  await diary.store.loaded;
  return diary;
}
