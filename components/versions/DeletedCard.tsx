import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import Row from '@/components/common/Row';
import EntryCard from '@/components/entry/EntryCard';
import Thumbnail from '@/components/media/Thumbnail';
import {titleOrPlace} from '@/domain/entry';
import type {Attachment} from '@/domain/records/schemas';
import {
  daysLeft,
  lastWritten,
  type DeletedItem,
} from '@/domain/sync/recentlyDeleted';
import {joinWithDots} from '@/domain/text';
import {useBusy} from '@/hooks/common/useBusy';
import {useIsCramped} from '@/hooks/common/useIsCramped';
import {formats} from '@/services/formats';
import {selectEntry, useDiaryStore} from '@/store/diaryStore';

import {askToDeleteForGood, restoreDeleted} from './versionActions';

function RemovedMedia({attachment}: {attachment: Attachment}) {
  const entry = useDiaryStore(selectEntry(attachment.entryId));
  return (
    <Card className="p-3.5">
      <Row
        label={attachment.kind === 'photo' ? 'Photo' : 'Video'}
        detail={entry ? `From ${titleOrPlace(entry)}` : 'From a deleted entry'}
      >
        <Thumbnail attachment={attachment} />
      </Row>
    </Card>
  );
}

function RestoreButton({item}: {item: DeletedItem}) {
  const [, restore] = useBusy(() => restoreDeleted(item));
  return <Button look="link" label="Restore" onPress={restore} />;
}

type Props = {item: DeletedItem; onOpen(id: string): void};

export default function DeletedCard({item, onOpen}: Props) {
  const isCramped = useIsCramped();
  const days = daysLeft(item.deletedAt, Date.now());
  const earlier = item.attachment ? 0 : item.versions.length - 1;
  return (
    <View className="px-4 pb-2">
      {item.attachment ? (
        <RemovedMedia attachment={item.attachment} />
      ) : (
        <EntryCard entry={lastWritten(item.versions).entry} onPress={onOpen} />
      )}
      <View className="flex-row flex-wrap items-center justify-end gap-x-2 pl-3.5">
        <Text
          className={`text-caption text-soft ${isCramped ? 'w-full pt-1' : 'flex-1'}`}
        >
          {joinWithDots(
            days ? `${formats.count(days, 'day')} left` : 'Goes today',
            earlier > 0 && `with ${formats.count(earlier, 'earlier version')}`,
          )}
        </Text>
        {/* The list recycles cards, and the next item's button must be another. */}
        <RestoreButton key={item.id} item={item} />
        <IconButton
          icon="trash-can-outline"
          label="Delete for good"
          tone="soft"
          onPress={() => askToDeleteForGood([item])}
        />
      </View>
    </View>
  );
}
