import {memo} from 'react';
import {View} from 'react-native';

import {selectAttachments, useDiaryStore} from '@/store/diaryStore';

import MediaCarousel from './MediaCarousel';
import UploadNote from './UploadNote';

/** Entry Detail's photos and videos. */
export default memo(function EntryMedia({entryId}: {entryId: string}) {
  const attachments = useDiaryStore(selectAttachments(entryId));
  if (!attachments.length) return null;
  return (
    <View className="gap-2">
      <MediaCarousel
        // After an edit it starts again from the first.
        key={attachments.map(({id}) => id).join()}
        attachments={attachments}
      />
      <UploadNote entryId={entryId} />
    </View>
  );
});
