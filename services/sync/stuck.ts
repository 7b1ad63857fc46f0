import {isSealed} from '@/domain/encryption/envelope';
import {COLLECTIONS} from '@/domain/records/schemas';
import {faultyField, type ServerDocument} from '@/domain/sync/documents';
import type {LocalStore} from '@/services/diary/localStore';

export type StuckRecord = ServerDocument & {
  /** `held` is a change here to a record that is unreadable on the server. */
  cause: 'refused' | 'unreadable' | 'held';
  /** The server's copy was not sealed with the diary's key, or is damaged. */
  unopened?: true;
};

const noteUnopened = (document?: ServerDocument) =>
  document && isSealed(document) && {unopened: true as const};

export function stuckRecords(store: LocalStore) {
  const {error} = store.unsynced;
  const stuck: StuckRecord[] = [];
  for (const collection of COLLECTIONS)
    error[collection].forEach(({record}, id) => {
      const held = store.findUnreadable({collection, id});
      stuck.push({
        collection,
        id,
        data: record,
        cause: held ? 'held' : 'refused',
        ...noteUnopened(held),
      });
    });
  for (const document of store.unreadable())
    if (!error[document.collection].has(document.id))
      stuck.push({...document, cause: 'unreadable', ...noteUnopened(document)});
  return stuck;
}

/** What went wrong and what to do, for the diarist. */
export function explainStuck(stuck: StuckRecord) {
  if (stuck.unopened)
    return stuck.cause === 'held'
      ? 'The backed-up copy does not open with your words, so your change stays on this device. To back it up, copy it into a new entry.'
      : 'The backed-up copy does not open with your words: it is damaged, or did not come from you. It is kept aside, and Sync now tries it again.';
  if (stuck.cause === 'unreadable')
    return 'This version of Inkmile cannot read it. It is safe in your backup. Update the app to see it.';
  if (stuck.cause === 'held')
    return 'This version of Inkmile cannot read the backed-up copy, so your change stays on this device. Update the app to sync it.';
  const field = faultyField(stuck);
  return field
    ? `The server refused it, because “${field}” is not valid. It is safe on this device. Correct it and save again.`
    : 'The server refused it. It is safe on this device. Try Sync now, or update the app.';
}
