import {FlashList} from '@shopify/flash-list';
import {useLocalSearchParams} from 'expo-router';
import {useState} from 'react';
import {Text} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import ListEnd from '@/components/common/ListEnd';
import ScrollBody from '@/components/common/ScrollBody';
import ListCell from '@/components/timeline/ListCell';
import {LIMITS} from '@/domain/limits';
import {lastWritten, type DeletedItem} from '@/domain/sync/recentlyDeleted';

import DeletedCard from './DeletedCard';
import {askToDeleteForGood, restoreDeleted} from './versionActions';
import VersionSheet from './VersionSheet';

const PROMISE = `Entries, photos and videos that you delete wait here for ${LIMITS.recentlyDeletedDays} days, and are then gone for good.`;

export default function DeletedList({items}: {items: DeletedItem[]}) {
  // A conflict's Review names the entry to show.
  const {entry} = useLocalSearchParams<{entry?: string}>();
  const [openId, setOpenId] = useState(entry);
  const open = items.find(({id}) => id === openId);
  if (!items.length)
    return (
      <ScrollBody>
        <EmptyState
          icon="trash-can-outline"
          title="Nothing recently deleted"
          hint={PROMISE}
        />
      </ScrollBody>
    );

  return (
    <>
      <FlashList
        data={items}
        CellRendererComponent={ListCell}
        keyExtractor={item => item.id}
        renderItem={({item}) => <DeletedCard item={item} onOpen={setOpenId} />}
        ListHeaderComponent={
          <Text className="px-4 pb-4 text-label text-soft">{PROMISE}</Text>
        }
        ListFooterComponent={<ListEnd />}
      />
      {open && !open.attachment && (
        <VersionSheet
          title="Deleted entry"
          entry={lastWritten(open.versions).entry}
          onRestore={() => restoreDeleted(open)}
          onDelete={() => askToDeleteForGood([open])}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
