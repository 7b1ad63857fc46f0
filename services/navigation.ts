import {router} from 'expo-router';

import type {EntrySet} from '@/domain/entrySet';
import type {Attachment} from '@/domain/records/schemas';

/** A screen opened by a link has nothing behind it, so it leaves for the Map. */
export const goBack = () =>
  router.canGoBack() ? router.back() : router.replace('/');

/** Its Previous and Next, and its viewer, keep to the set that it is opened from. */
export const showEntry = (id: string, of?: EntrySet) =>
  router.push({pathname: '/entry/[id]', params: {id, ...(of && {of})}});

/** With a set, the viewer swipes on through its other entries. */
export const showMedia = (
  {id: at, entryId: id}: Pick<Attachment, 'id' | 'entryId'>,
  of?: EntrySet,
  first: 'oldest' | 'newest' = 'oldest',
) =>
  router.push({
    pathname: '/media/[id]',
    params: {id, at, ...(of && {of, first})},
  });

export const showEditor = (id: string) =>
  router.navigate({pathname: '/editor/[id]', params: {id}});

export const showStory = (of: EntrySet) =>
  router.push({pathname: '/story', params: {of}});

export const playStory = (of: EntrySet) =>
  router.push({pathname: '/story/play', params: {of}});

export const showExport = (of: EntrySet) =>
  router.push({pathname: '/settings/export', params: {of}});

export const showBook = (of: EntrySet) =>
  router.push({pathname: '/settings/export', params: {as: 'pdf', of}});

export const showPostcard = (params: {entry: string} | {of: EntrySet}) =>
  router.push({pathname: '/postcard', params});
