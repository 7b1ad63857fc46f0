import {MB} from '../limits';

/** Each lies well above what decades of daily writing come to, and fits a heap of 500 MB. */
export const TRANSFER_LIMITS = {
  fileBytes: 256 * 1024 * MB,
  zipMembers: 250_000,
  /** Diaries pack about 10 to 1. A small file may do better by chance. */
  expansion: 500,
  expansionFreeBytes: 16 * MB,
  /** All the documents in one import, which stream. */
  textBytes: 2048 * MB,
  /** What is in memory at once: one entry, or a document that is not a list of them. */
  pieceBytes: 64 * MB,
  nesting: 100,
  entries: 120_000,
  /** Of the words and routes that a plan holds until it has run. */
  characters: 100_000_000,
  trackPoints: 500_000,
  /** Of a Google Timeline. */
  visits: 500_000,
  bookEntries: 3000,
  /** Of the HTML in one print. Android's WebView takes about twice as much. */
  printBytes: 8 * MB,
  /** Of the entries' pages in one PDF, which is joined in memory. */
  volumeBytes: 60 * MB,
} as const;
