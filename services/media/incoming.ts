import * as v from 'valibot';

import type {Draft} from '@/domain/draft';
import type {FilePath} from '@/services/files/files';
import {services} from '@/services/services';
import {accountKey} from '@/services/storage/keys';
import {readValue, writeValue} from '@/services/storage/storedValue';

import {OWN_FOLDER} from './ownFiles';

/**
 * Picked files wait here, a folder for each draft, until they are attachments.
 * A camera shot has no other copy, and the system may empty the cache.
 */
export const incomingPath = (uid: string, ...names: string[]) =>
  [OWN_FOLDER, uid, 'incoming', ...names].join('/') as FilePath;

const PickNoteSchema = v.object({entry: v.any(), isNew: v.boolean()});

/** The draft that a picker was opened for. An untouched one is not stored. */
export type PickNote = Pick<Draft, 'entry' | 'isNew'>;

const noteKey = (uid: string) => accountKey(uid, 'media/picking');

export const notePick = (uid: string, {entry, isNew}: PickNote) =>
  writeValue(noteKey(uid), {entry, isNew});

export const readPickNote = (uid: string) =>
  readValue<PickNote>(noteKey(uid), PickNoteSchema);

export const clearPickNote = (uid: string) =>
  services().storage.multiRemove([noteKey(uid)]);
