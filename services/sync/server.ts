import type {Preferences} from '@/domain/preferences';
import type {Collection} from '@/domain/records/schemas';
import type {UserRecord} from '@/domain/records/userRecord';
import type {Position} from '@/domain/sync/checkpoint';
import type {ServerDocument} from '@/domain/sync/documents';

type PageRequest = {
  collection: Collection;
  /** Documents with `cursor < seq <= head`, by seq and then by id. */
  cursor: number;
  head: number;
  /** One batch shares one seq, so a page goes on from a document. */
  after?: Position;
  size: number;
};

/** One account's diary on the server. */
export type SyncServer = {
  readHead(): Promise<UserRecord | undefined>;
  readPage(request: PageRequest): Promise<(ServerDocument & Position)[]>;
  /** Those of the documents that exist. */
  readDocuments(
    collection: Collection,
    ids: string[],
  ): Promise<ServerDocument[]>;
  countEntries(): Promise<number>;
  /**
   * Moves the head to `head.seq` and writes the documents, or does neither.
   * False if refused, which is so of a lost race and of a bad record alike.
   */
  push(
    head: Pick<UserRecord, 'diaryId' | 'seq'>,
    documents: ServerDocument[],
  ): Promise<boolean>;
  savePreferences(preferences: Partial<Preferences>): Promise<void>;
};

/** The same server, with each request passing through `relay`. */
export const interceptRequests = (
  server: SyncServer,
  relay: <T>(send: () => Promise<T>, name: keyof SyncServer) => Promise<T>,
): SyncServer => ({
  readHead: () => relay(server.readHead, 'readHead'),
  readPage: request => relay(() => server.readPage(request), 'readPage'),
  readDocuments: (...ids) =>
    relay(() => server.readDocuments(...ids), 'readDocuments'),
  countEntries: () => relay(server.countEntries, 'countEntries'),
  push: (...batch) => relay(() => server.push(...batch), 'push'),
  savePreferences: preferences =>
    relay(() => server.savePreferences(preferences), 'savePreferences'),
});
