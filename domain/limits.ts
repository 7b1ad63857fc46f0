export const MB = 1024 * 1024;

/** Lengths count UTF-16 units, as JavaScript and the Firestore rules do. */
export const LIMITS = {
  id: 128,
  title: 100,
  body: 10_000,
  placeName: 200,
  /** An encoded route; a longer one is simplified until it fits. */
  route: 100_000,
  groupName: 30,
  attachments: 10,
  videoSeconds: 60,
  videoBytes: 100 * MB,
  photoEdge: 2048,
  photoQuality: 0.8,
  photoBytes: 16 * MB,
  thumbnailEdge: 480,
  thumbnailBytes: 512 * 1024,
  /** Of files that the media server also holds. */
  mediaCacheBytes: 500 * MB,
  remotePath: 400,
  tzOffsetMin: 18 * 60,
  /** Years 1000 to 9999, so that a date is always YYYY-MM-DD. */
  earliest: Date.UTC(1000, 0, 2),
  latest: Date.UTC(9999, 11, 30),
  recentlyDeletedDays: 30,
} as const;

/** What a form says of a text that is too long. Undefined if it fits. */
export const describeExcess = (length: number, limit: number) =>
  length > limit
    ? `The limit is ${limit.toLocaleString('en')} characters. Remove ${(length - limit).toLocaleString('en')} to save.`
    : undefined;
