import {useMemo, useState} from 'react';

import type {EntrySet} from '@/domain/entrySet';
import {postcardOfEntry, postcardOfStory} from '@/domain/export/postcard';
import {chooseCoverPhotos} from '@/domain/story/covers';
import {composeStory, isJourney} from '@/domain/story/story';
import {useAttachments} from '@/hooks/media/useAttachments';
import {useEntrySet} from '@/hooks/timeline/useEntrySet';
import {formats} from '@/services/formats';
import {useDiaryStore} from '@/store/diaryStore';

const PHOTOS_OFFERED = 12;
/** No list is held under this name, so it has no entries. */
const NO_SET = 'list:none' as EntrySet;

/** A postcard of one entry or of a set. Undefined if there is no such thing. */
export function usePostcard(entryId = '', set = NO_SET) {
  const entry = useDiaryStore(state => state.findEntry(entryId));
  const titled = useEntrySet(set);
  const attachments = useAttachments();
  const [photoId, choosePhoto] = useState<string>();

  return useMemo(() => {
    const story = composeStory(titled, attachments);
    const entries = entry ? [entry] : titled.entries;
    const photos = entry
      ? (attachments.get(entry.id) ?? []).filter(({kind}) => kind === 'photo')
      : chooseCoverPhotos(entries, attachments, PHOTOS_OFFERED);
    const photo = photos.find(({id}) => id === photoId) ?? photos.at(0);
    const quoted = story?.entries.find(({id, resurface}) =>
      photo ? id === photo.entryId : resurface,
    );
    const card = entry
      ? postcardOfEntry(entry, formats)
      : story && postcardOfStory(story, isJourney(story, set), quoted, formats);
    return card && {card, entries, photos, photo, choosePhoto};
  }, [entry, titled, attachments, set, photoId]);
}

export type PostcardChoice = NonNullable<ReturnType<typeof usePostcard>>;
