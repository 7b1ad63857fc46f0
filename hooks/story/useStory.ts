import {useMemo} from 'react';

import type {EntrySet} from '@/domain/entrySet';
import {composeStory} from '@/domain/story/story';
import {useAttachments} from '@/hooks/media/useAttachments';
import {useEntrySet} from '@/hooks/timeline/useEntrySet';

export function useStory(set: EntrySet) {
  const titled = useEntrySet(set);
  const attachments = useAttachments();
  return {
    title: titled.title,
    story: useMemo(
      () => composeStory(titled, attachments),
      [titled, attachments],
    ),
  };
}
