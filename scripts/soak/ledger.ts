import {dequal} from 'dequal';

import {COLLECTIONS, type Entry} from '@/domain/records/schemas';
import type {LocalStore} from '@/services/diary/localStore';

type Text = {id: string; text: string};

const wordsIn = (entries: Entry[]) =>
  entries.flatMap(({body}) => body.split(' '));

const contents = (store: LocalStore) =>
  COLLECTIONS.map(collection =>
    Object.fromEntries(
      store
        .rows(collection)
        .map(({record, syncState}) => [record.id, {record, syncState}]),
    ),
  );

export const disagree = ([first, ...others]: LocalStore[]) =>
  others.some(other => !dequal(contents(other), contents(first)));

/**
 * What the diarist did to entries and groups. Each edit adds one new word to the
 * end of a body or name, which so spells out all that it was made on top of.
 * What excuses a loss is noted when it is tried, and what forbids one when it
 * has succeeded.
 */
export class Ledger {
  readonly saves: Entry[] = [];
  /** Texts that an edit has replaced, and that must not come back. */
  readonly replaced: Text[] = [];
  readonly starred = new Set<string>();
  readonly deleted = new Set<string>();

  readonly triedToEdit = new Set<string>();
  readonly triedToDelete = new Set<string>();
  /** By a restore, or by a conflict with a clock that was years ahead. */
  readonly mayGoBack = new Set<string>();
  /** Deleted for good, or expired. */
  readonly givenUp: Entry[] = [];
  rolledBack = false;

  private words = 0;

  newWord = () => `${++this.words}.`;

  lostWords(store: LocalStore) {
    const versions = store.records('versions').map(({entry}) => entry);
    const accounted = new Set(
      wordsIn([...store.records('entries'), ...versions, ...this.givenUp]),
    );
    return wordsIn(this.saves).some(word => !accounted.has(word));
  }

  undidAnEdit(store: LocalStore) {
    const entries = store.records('entries');
    const living: Text[] = [
      ...entries.map(({id, body}) => ({id, text: body})),
      ...store.records('groups').map(({id, name}) => ({id, text: name})),
    ].filter(({id}) => !this.mayGoBack.has(id));

    // A roll-back may take the only trace of a delete.
    const isRevived = ({id}: Text) =>
      this.deleted.has(id) && !this.triedToEdit.has(id) && !this.rolledBack;
    const isOutdated = ({id, text}: Text) =>
      this.replaced.some(old => old.id === id && old.text.startsWith(text)) ||
      (this.starred.has(id) && !store.record('entries', id)?.starred);
    // An edit that beats a delete brings back the record as its device had it.
    return living.some(each =>
      this.triedToDelete.has(each.id) ? isRevived(each) : isOutdated(each),
    );
  }
}
