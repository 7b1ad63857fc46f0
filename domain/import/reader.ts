import type {Bundle} from './bundle';
import type {Document} from './document';
import type {FoundEntry, FoundGroup, Omission} from './found';
import type {Pin} from './plan';
import type {Place} from '../places/place';
import type {Entry, Point} from '../records/schemas';
import type {Job} from '../transfer/job';

/** What a reader may know of the device and the diary. */
export type ImportContext = {
  /** For an entry with neither a zone nor a place. */
  deviceZone: string;
  today: string;
  job: Job;
  /** The diary's entries that have no pin. */
  placeless: readonly Entry[];
  /** Null at sea, and undefined where the names cannot be fetched. */
  lookUp(points: readonly Point[]): Promise<(Place | null | undefined)[]>;
};

/** Takes what a reader finds. */
export type Intake = ImportContext & {
  bundle: Bundle;
  /** If `read` throws, only that entry is skipped, by its number in the document. */
  entry(path: string, read: () => FoundEntry, number?: number): void;
  group(group: FoundGroup): void;
  pin(pin: Pin): void;
  /** Names what will not come. */
  omit(omission: Omission): void;
};

export type Reader = {
  source: string;
  /** Of the files in a ZIP that may be in its format. */
  extensions: string[];
  /** A text that each entry has once, where a document can hold very many. */
  entryMark?: string;
  recognises(document: Document, bundle: Bundle): boolean;
  /** Called once for an import, before its first document in this format. */
  open(intake: Intake): {
    read(document: Document): Promise<unknown>;
    /** For what depends on all the documents. */
    finish?(): unknown;
  };
};
