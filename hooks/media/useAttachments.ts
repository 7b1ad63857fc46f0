import {useIsFocused} from 'expo-router';

import type {AttachmentsByEntry} from '@/domain/story/covers';
import {useLastDefined} from '@/hooks/common/useLastDefined';
import {useDiaryStore} from '@/store/diaryStore';

const NONE: AttachmentsByEntry = new Map();

/** Every entry's attachments. A screen that is out of sight hears of no change. */
export function useAttachments() {
  const isFocused = useIsFocused();
  const albums = useDiaryStore(state => (isFocused ? state.albums : undefined));
  return useLastDefined(albums) ?? NONE;
}
