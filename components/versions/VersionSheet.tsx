import {View} from 'react-native';

import Button from '@/components/common/Button';
import SectionLabel from '@/components/common/SectionLabel';
import Sheet from '@/components/common/Sheet';
import Thumbnail from '@/components/media/Thumbnail';
import type {Entry} from '@/domain/records/schemas';
import {formats} from '@/services/formats';
import {
  selectAttachments,
  selectEntry,
  useDiaryStore,
} from '@/store/diaryStore';

import VersionText from './VersionText';

type Props = {
  title: string;
  entry: Entry;
  onRestore(): void;
  onDelete(): void;
  onClose(): void;
};

/** An entry as it once was, to read in full before deciding. */
export default function VersionSheet({
  title,
  entry,
  onRestore,
  onDelete,
  onClose,
}: Props) {
  const current = useDiaryStore(selectEntry(entry.id));
  const attachments = useDiaryStore(selectAttachments(entry.id));
  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <VersionText entry={entry} />
      {!current && attachments.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={formats.count(
            attachments.length,
            'photo or video',
            'photos or videos',
          )}
          className="flex-row flex-wrap gap-2"
        >
          {attachments.map(attachment => (
            <Thumbnail key={attachment.id} attachment={attachment} size={88} />
          ))}
        </View>
      )}
      <Button label="Restore" icon="restore" onPress={closeAnd(onRestore)} />
      <Button
        look="danger"
        label="Delete for good"
        onPress={closeAnd(onDelete)}
      />
      {current && (
        <View>
          <SectionLabel>The entry as it is now</SectionLabel>
          <VersionText entry={current} />
        </View>
      )}
    </Sheet>
  );
}
