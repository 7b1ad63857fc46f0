import {dequal} from 'dequal';

import {COLLECTIONS, type Entry} from '@/domain/records/schemas';
import type {LocalStore} from '@/services/diary/localStore';

export const FAULTS = [
  'devices disagree',
  'words lost',
  'edit undone',
] as const;
export type Fault = (typeof FAULTS)[number];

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

/**
 * What the diarist did and saw succeed. Each edit adds one new word to the end
 * of the body, so a body spells out all the edits that it was made on top of.
 */
export class Ledger {
  private words = 0;
  private saves: Entry[] = [];
  private replaced: Entry[] = [];
  private givenUp: Entry[] = [];
  private turnedBack = new Set<string>();

  newWord = () => `w${++this.words}.`;

  saved(entry: Entry, opened: Entry | null) {
    this.saves.push(entry);
    if (opened) this.replaced.push(opened);
  }

  deleted(entry: Entry) {
    this.replaced.push(entry);
  }

  restoring(id: string) {
    this.turnedBack.add(id);
  }

  deletingForGood(entries: Entry[]) {
    this.givenUp.push(...entries);
    entries.forEach(({id}) => this.turnedBack.add(id));
  }

  faults([first, ...others]: LocalStore[]): Fault[] {
    const entries = first.records('entries');
    const versions = first.records('versions').map(({entry}) => entry);
    const accounted = new Set(
      wordsIn([...entries, ...versions, ...this.givenUp]),
    );
    const isOutdated = ({id, body}: Entry) =>
      !this.turnedBack.has(id) &&
      this.replaced.some(old => old.id === id && old.body.startsWith(body));

    const found: Record<Fault, boolean> = {
      'devices disagree': others.some(
        other => !dequal(contents(other), contents(first)),
      ),
      'words lost': wordsIn(this.saves).some(word => !accounted.has(word)),
      'edit undone': entries.some(isOutdated),
    };
    return FAULTS.filter(fault => found[fault]);
  }
}
