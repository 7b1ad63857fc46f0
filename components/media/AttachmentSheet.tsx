import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Sheet from '@/components/common/Sheet';
import {LIMITS} from '@/domain/limits';
import type {Attachment} from '@/domain/records/schemas';
import {getDraft, moveInDraft, takeOffDraft} from '@/store/draftStore';
import {
  retryUploads,
  selectHasFailed,
  useUploadStore,
} from '@/store/uploadStore';

import {describeAttachment} from './looks';
import Thumbnail from './Thumbnail';

const MOVES = [
  {step: -1, label: 'Move earlier'},
  {step: 1, label: 'Move later'},
];

type Props = {
  attachments: readonly Attachment[];
  index: number;
  onClose(): void;
};

/** Moves or removes one of a draft's attachments, by taps alone. */
export default function AttachmentSheet({attachments, index, onClose}: Props) {
  const attachment = attachments[index];
  const {id, entryId} = attachment;
  const failed = useUploadStore(selectHasFailed(id));
  const isSaved = getDraft(entryId)?.opened.attachments.some(
    each => each.id === id,
  );

  return (
    <Sheet title={describeAttachment(attachments, index)} onClose={onClose}>
      <View className="items-center pb-1">
        <Thumbnail attachment={attachment} size={160} />
      </View>
      {attachments.length > 1 && (
        <View className="flex-row flex-wrap gap-3">
          {MOVES.map(({step, ...button}) => (
            <Button
              key={step}
              {...button}
              look="plain"
              className="grow"
              disabled={!attachments[index + step]}
              onPress={() => moveInDraft(entryId, index, index + step)}
            />
          ))}
        </View>
      )}
      {failed && (
        <Button
          look="plain"
          icon="refresh"
          label="Retry the upload"
          onPress={() => retryUploads([id])}
        />
      )}
      <Button
        look="danger"
        icon="trash-can-outline"
        label="Remove"
        onPress={() => takeOffDraft(attachment)}
      />
      <Text className="text-center text-caption text-soft">
        {isSaved
          ? `When you save, it moves to Recently deleted for ${LIMITS.recentlyDeletedDays} days.`
          : 'It has not been saved yet. A camera shot has no other copy.'}
      </Text>
    </Sheet>
  );
}
