import {useMemo} from 'react';

import EmptyState from '@/components/common/EmptyState';
import PhotoGrid from '@/components/search/PhotoGrid';
import type {EntrySet} from '@/domain/entrySet';
import type {Attachment} from '@/domain/records/schemas';
import {useBookOrder} from '@/hooks/book/useBook';
import {useAttachments} from '@/hooks/media/useAttachments';
import {goBack} from '@/services/navigation';
import {setBookCover} from '@/store/bookStore';

function choose(photo: Attachment) {
  setBookCover(photo);
  goBack();
}

export default function CoverPhotos({set}: {set: EntrySet}) {
  const {entries} = useBookOrder(set);
  const attachments = useAttachments();
  const photos = useMemo(() => {
    const get = (id: string) =>
      attachments.get(id)?.filter(({kind}) => kind === 'photo');
    return {get, entries: entries.filter(({id}) => get(id)?.length)};
  }, [entries, attachments]);

  return (
    <PhotoGrid
      entries={photos.entries}
      albums={photos}
      onPress={choose}
      empty={
        <EmptyState
          icon="image-outline"
          title="These entries have no photos"
          hint="The cover shows their places on a map."
        />
      }
    />
  );
}
