import type {Preferences} from '../preferences';

/**
 * The document users/{uid}. It is also the diary's head, so that one read
 * tells a device whether anything at all has changed.
 */
export type UserRecord = Preferences & {
  uid: string;
  email: string;
  createdAt: number;
  lastActiveAt: number;
  pendingDelete: boolean;
  /** New each time the record is made. Null while the diary is being removed. */
  diaryId: string | null;
  /** Rises by one with each batch of records, and each of them carries it. */
  seq: number;
  /**
   * The random name of the last batch. A server that is restored from a backup
   * uses its numbers again, but never a mark.
   */
  mark?: string;
  previousMark?: string | null;
  /** The server has dated or ended all that was deleted up to this batch. */
  reviewedSeq?: number;
  /** Names the key of an encrypted diary, which takes only sealed records and files. */
  keyId?: string;
  /** Sealed by the owner, once the diary has had more than one. */
  importSalts?: string;
  /** Set until the server has found nothing readable left. */
  converting?: {
    /** No readable record has a higher seq. */
    upTo: number;
    /** For a diary that took the place of one whose plain uploads may yet land. */
    plainSignedAt?: number;
  };
};

/** What the owner sets outside a batch. */
export type OwnFields = Partial<Preferences & Pick<UserRecord, 'importSalts'>>;

export type Head = Pick<
  UserRecord,
  'diaryId' | 'seq' | 'mark' | 'previousMark' | 'keyId'
>;
