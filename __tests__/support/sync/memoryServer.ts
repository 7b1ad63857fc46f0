import {isReadable, isSealed} from '@/domain/encryption/envelope';
import {DEFAULT_PREFERENCES} from '@/domain/preferences';
import {isReservedId} from '@/domain/records/schemas';
import type {Head, UserRecord} from '@/domain/records/userRecord';
import type {Position} from '@/domain/sync/checkpoint';
import {readDocument, type ServerDocument} from '@/domain/sync/documents';
import {planEndings, type StoredDocument} from '@/domain/sync/endings';
import {
  interceptRequests,
  type Range,
  type SyncServer,
} from '@/services/sync/server';

type Stored = ServerDocument & StoredDocument;

type Options = {
  user?: UserRecord;
  documents?: (ServerDocument & Position)[];
  now?(): number;
};

const copyOf = <T>(value: T): T => JSON.parse(JSON.stringify(value));

const served = ({collection, id, seq, data}: Stored) => ({
  collection,
  id,
  seq,
  data: copyOf(data),
});

const inOrder = (a: Position, b: Position) =>
  a.seq - b.seq || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);

/** One account's server. The contract tests hold it to what Firestore does. */
export function createMemoryServer(
  uid: string,
  {user, documents: initial = [], now = () => Date.now()}: Options = {},
) {
  let stored = new Map<string, Stored>();
  let marks = new Set<string | undefined>();
  let head = user;
  let names = 0;
  let carriedOver: Pick<UserRecord, 'keyId' | 'converting'> = {};
  const triggers: ((document: ServerDocument) => void)[] = [];
  /** What the functions ask of the media server. A memory bucket takes these over. */
  const bucket = {
    waitMs: () => 0,
    hasPlain: () => false as boolean,
    empty() {},
  };

  function store({collection, id, data}: ServerDocument, seq: number) {
    const document = {
      collection,
      id,
      seq,
      writtenAt: now(),
      data: copyOf(data),
    };
    stored.set(`${collection}/${id}`, document as Stored);
    triggers.forEach(trigger => trigger(document));
  }
  initial.forEach(document => store(document, document.seq));

  /** Writes past the rules and moves the head, as a Cloud Function can. */
  function write(documents: ServerDocument[], moved?: Head) {
    const {seq, mark: previousMark = null} = head!;
    const mark = `mark-${++names}`;
    head = {...head!, ...(moved ?? {mark, previousMark}), seq: seq + 1};
    marks.add(head.mark);
    documents.forEach(document => store(document, seq + 1));
  }

  const within = ({collection, cursor, head: last, after}: Range) =>
    [...stored.values()].filter(
      each =>
        each.collection === collection &&
        each.seq > cursor &&
        each.seq <= last &&
        (!after || inOrder(each, after) > 0),
    );

  const isOnTop = ({seq, mark, previousMark}: Head, top: UserRecord) =>
    seq === top.seq + 1 && (!mark || previousMark === (top.mark ?? null));

  const peek = (collection: string, id: string) =>
    stored.get(`${collection}/${id}`)?.data;

  const isValid = (document: ServerDocument) =>
    document.data.userId === uid &&
    !isReservedId(document.id) &&
    [undefined, peek(document.collection, document.id)?.expiresAt].includes(
      document.data.expiresAt as number,
    ) &&
    isSealed(document) === Boolean(head?.keyId) &&
    (isSealed(document) || readDocument(document));

  function removeDiary() {
    const {keyId, converting} = head ?? carriedOver;
    carriedOver = keyId ? {keyId, converting: converting && {upTo: 0}} : {};
    head = undefined;
    stored.clear();
    marks.clear();
  }

  const server: SyncServer = {
    readHead: async () => head && {...head},
    hasMark: async mark => marks.has(mark),
    readPage: async page =>
      within(page).sort(inOrder).slice(0, page.size).map(served),
    countRange: async range => within(range).length,
    readDocuments: async (collection, ids) =>
      ids.flatMap(id => stored.get(`${collection}/${id}`) ?? []).map(served),
    countEntries: async () =>
      [...stored.values()].filter(
        ({collection, data}) => collection === 'entries' && !data.deleted,
      ).length,
    async push(moved, documents) {
      const accepted =
        head?.diaryId === moved.diaryId &&
        !head.pendingDelete &&
        [undefined, head.keyId].includes(moved.keyId) &&
        isOnTop(moved, head) &&
        documents.every(isValid);
      if (accepted) write(documents, moved);
      return accepted;
    },
    async updateUser(fields) {
      if (!head) throw new Error('No document to update.');
      head = {...head, ...fields};
    },
  };

  return {
    ...server,
    write,
    /** As a Firestore trigger would, `trigger` hears of each document written. */
    onWrite: (trigger: (typeof triggers)[number]) =>
      void triggers.push(trigger),
    peek,
    peekHead: () => head,
    bucket,
    listReadable: () => [...stored.values()].filter(isReadable),

    async openAccount() {
      head ??= {
        ...DEFAULT_PREFERENCES,
        uid,
        email: `${uid}@example.com`,
        createdAt: 0,
        lastActiveAt: 0,
        pendingDelete: false,
        diaryId: `diary-${++names}`,
        seq: 0,
        ...carriedOver,
      };
      head = {...head, lastActiveAt: now()};
      return {absence: null};
    },

    /** What the function of this name does, and the daily run. */
    async endDeleted() {
      const endings = planEndings([...stored.values()], now());
      if (endings.length)
        write(
          endings.map(({document, tombstone, expiresAt}) => ({
            ...document,
            data: tombstone ?? {...document.data, expiresAt},
          })),
        );
      if (head?.converting && endings.some(({tombstone}) => !tombstone))
        head = {...head, converting: {upTo: head.seq}};
    },

    async startEncryption({keyId}: {keyId: string}) {
      if (!head || head.pendingDelete || head.keyId) return;
      write([]);
      head = {...head, keyId, converting: {upTo: head.seq}};
    },

    async finishEncryption() {
      const upTo = head?.converting?.upTo;
      if (upTo === undefined) return {hasPlainRecords: false, waitMs: 0};
      if (
        [...stored.values()].some(each => each.seq <= upTo && isReadable(each))
      )
        return {hasPlainRecords: true, waitMs: 0};
      const waitMs = bucket.waitMs();
      if (!waitMs && !bucket.hasPlain())
        head = {...head!, converting: undefined};
      return {hasPlainRecords: false, waitMs};
    },

    async startOver({lostKeyId, keyId}: {lostKeyId: string; keyId: string}) {
      if (head?.keyId === lostKeyId) {
        head = {...head, keyId};
        removeDiary();
        bucket.empty();
      } else if (head?.keyId && head.keyId !== keyId)
        throw new Error('The backup is already being replaced.');
    },

    /** Returns what rolls the server back to this moment. */
    takeBackup() {
      const backup = {head, stored: [...stored], marks: [...marks]};
      return () => {
        head = backup.head;
        stored = new Map(backup.stored);
        marks = new Set(backup.marks);
      };
    },

    markForDeletion: () => void (head = {...head!, pendingDelete: true}),
    removeDiary,
    /** All that it stores, to look for words in. */
    text: () =>
      [...stored.values()].map(({data}) => JSON.stringify(data)).join(),
  };
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;

export const createOfflineServer = (uid: string) =>
  interceptRequests(createMemoryServer(uid), () =>
    Promise.reject(new Error('Network request failed')),
  );
