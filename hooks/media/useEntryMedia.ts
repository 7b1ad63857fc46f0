import {useShallow} from 'zustand/react/shallow';

import {hasFailed} from '@/domain/media/uploads';
import {selectAttachments, useDiaryStore} from '@/store/diaryStore';
import {useUploadStore} from '@/store/uploadStore';

/** A saved entry's attachments, and how many of them are yet to go up. */
export function useEntryMedia(entryId: string) {
  const attachments = useDiaryStore(selectAttachments(entryId));
  const uploads = useUploadStore(
    useShallow(state => {
      const unsent = attachments.flatMap(({id}) => state.unsent.get(id) ?? []);
      const failures = unsent.filter(hasFailed);
      return {
        waiting: unsent.length - failures.length,
        failed: failures.length,
        cause: (failures[0] ?? unsent[0])?.lastFailure?.cause,
        fraction: attachments
          .map(({id}) => state.progress[id])
          .find(each => each !== undefined),
      };
    }),
  );
  return {attachments, ...uploads};
}
