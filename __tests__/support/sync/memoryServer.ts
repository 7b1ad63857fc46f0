import {DEFAULT_PREFERENCES} from '@/domain/preferences';
import type {Collection} from '@/domain/records/schemas';
import type {UserRecord} from '@/domain/records/userRecord';
import type {Position} from '@/domain/sync/checkpoint';
import {readDocument, type ServerDocument} from '@/domain/sync/documents';
import {byCollection} from '@/services/diary/unsyncedIndex';
import {interceptRequests, type SyncServer} from '@/services/sync/server';

type Stored = Position & {json: string};
type Contents = {user?: UserRecord; documents?: (ServerDocument & Position)[]};

const opened = (collection: Collection, {json, ...position}: Stored) => ({
  collection,
  ...position,
  data: JSON.parse(json),
});

const inOrder = (a: Position, b: Position) =>
  a.seq - b.seq || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);

/** One account's server. The contract tests hold it to what Firestore does. */
export function createMemoryServer(
  uid: string,
  {user, documents: initial = []}: Contents = {},
) {
  const tables = byCollection(() => new Map<string, Stored>());
  let head = user;
  let diaries = 0;
  for (const {collection, id, seq, data} of initial)
    tables[collection].set(id, {id, seq, json: JSON.stringify(data)});

  /** Writes past the rules and moves the head, as a Cloud Function can. */
  function write(documents: ServerDocument[], seq = head!.seq + 1) {
    head!.seq = seq;
    for (const {collection, id, data} of documents)
      tables[collection].set(id, {id, seq, json: JSON.stringify(data)});
  }

  const server: SyncServer = {
    readHead: async () => head && {...head},
    readPage: async ({collection, cursor, head, after, size}) =>
      [...tables[collection].values()]
        .filter(({seq}) => seq > cursor && seq <= head)
        .filter(position => !after || inOrder(position, after) > 0)
        .sort(inOrder)
        .slice(0, size)
        .map(stored => opened(collection, stored)),
    readDocuments: async (collection, ids) =>
      ids
        .flatMap(id => tables[collection].get(id) ?? [])
        .map(stored => opened(collection, stored)),
    countEntries: async () =>
      [...tables.entries.values()].filter(({json}) => !JSON.parse(json).deleted)
        .length,
    async push({diaryId, seq}, documents) {
      const accepted =
        head?.diaryId === diaryId &&
        !head.pendingDelete &&
        seq === head.seq + 1 &&
        documents.every(each => each.data.userId === uid && readDocument(each));
      if (accepted) write(documents, seq);
      return accepted;
    },
    savePreferences: async preferences =>
      void Object.assign(head!, preferences),
  };

  return {
    ...server,
    write,
    async openAccount() {
      head ??= {
        ...DEFAULT_PREFERENCES,
        uid,
        email: `${uid}@example.com`,
        createdAt: 0,
        lastActiveAt: 0,
        pendingDelete: false,
        diaryId: `diary-${++diaries}`,
        seq: 0,
      };
      return {absence: null};
    },
    markForDeletion: () => void (head!.pendingDelete = true),
    removeDiary() {
      head = undefined;
      Object.values(tables).forEach(table => table.clear());
    },
    /** All that it stores, to look for words in. */
    text: () =>
      Object.values(tables)
        .flatMap(table => [...table.values()].map(({json}) => json))
        .join(),
  };
}

export const createOfflineServer = (uid: string) =>
  interceptRequests(createMemoryServer(uid), () =>
    Promise.reject(new Error('Network request failed')),
  );
