import {EntrySchema} from '@/domain/records/schemas';
import {StoredDraftSchema} from '@/domain/records/storedDraft';
import {readDocument} from '@/domain/sync/documents';
import {packingOf} from '@/services/diary/rowPacking';
import {parseStored} from '@/services/storage/storedValue';

import {anEntry, UID} from '../../support/entries';

const ENTRY = anEntry({id: 'entry'});
const {starred, ...BEFORE_STARS} = ENTRY;

test('an entry from before a field was added reads as one with its default', () => {
  const data = {...BEFORE_STARS};
  expect(starred).toBe(false);
  expect(
    readDocument({collection: 'entries', id: 'entry', data}).row.record,
  ).toEqual(ENTRY);
});

test('so does the entry inside a version', () => {
  const data = {
    id: 'v',
    userId: UID,
    updatedAt: 1,
    deleted: false,
    reason: 'conflict',
    keptAt: 1,
    entry: {...BEFORE_STARS},
  };
  expect(
    readDocument({collection: 'versions', id: 'v', data}).row.record.entry,
  ).toEqual(ENTRY);
});

test('so do both entries of a draft', () => {
  const content = {entry: BEFORE_STARS, attachments: []};
  const draft = parseStored(
    JSON.stringify({...content, isNew: false, opened: content}),
    StoredDraftSchema,
  );
  expect([draft.entry, draft.opened.entry]).toEqual([ENTRY, ENTRY]);
});

test("every field of an entry has its place in a page's list", () => {
  const {record} = packingOf('entries').pack({
    record: ENTRY,
    syncState: 'synced',
  });
  expect(record).toHaveLength(Object.keys(EntrySchema.entries).length);
});
