import type {Collection} from '@/domain/records/schemas';
import type {Head, OwnFields, UserRecord} from '@/domain/records/userRecord';
import type {Position} from '@/domain/sync/checkpoint';
import type {ServerDocument} from '@/domain/sync/documents';

/** Documents with `cursor < seq <= head`, by seq and then by id. */
export type Range = {
  collection: Collection;
  cursor: number;
  head: number;
  /** One batch shares one seq, so a page goes on from a document. */
  after?: Position;
};

/** One account's diary on the server. */
export type SyncServer = {
  readHead(): Promise<UserRecord | undefined>;
  /** Whether the batch with this mark is in the diary's history. */
  hasMark(mark: string): Promise<boolean>;
  /** It may end early with no error: only `countRange` tells what is left. */
  readPage(
    request: Range & {size: number},
  ): Promise<(ServerDocument & Position)[]>;
  countRange(range: Range): Promise<number>;
  /** Those of the documents that exist. */
  readDocuments(
    collection: Collection,
    ids: string[],
  ): Promise<(ServerDocument & Position)[]>;
  countEntries(): Promise<number>;
  /**
   * Moves the head and writes the documents, or does neither. False if refused,
   * which is so of a lost race and of a bad record alike.
   */
  push(head: Head, documents: ServerDocument[]): Promise<boolean>;
  updateUser(fields: OwnFields): Promise<void>;
};

/** The same server, with each request passing through `relay`. */
export const interceptRequests = (
  server: SyncServer,
  relay: <T>(send: () => Promise<T>, name: keyof SyncServer) => Promise<T>,
): SyncServer => ({
  readHead: () => relay(server.readHead, 'readHead'),
  hasMark: mark => relay(() => server.hasMark(mark), 'hasMark'),
  readPage: request => relay(() => server.readPage(request), 'readPage'),
  countRange: range => relay(() => server.countRange(range), 'countRange'),
  readDocuments: (...ids) =>
    relay(() => server.readDocuments(...ids), 'readDocuments'),
  countEntries: () => relay(server.countEntries, 'countEntries'),
  push: (...batch) => relay(() => server.push(...batch), 'push'),
  updateUser: fields => relay(() => server.updateUser(fields), 'updateUser'),
});
