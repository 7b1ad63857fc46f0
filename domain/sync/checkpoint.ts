import * as v from 'valibot';

import {COLLECTIONS} from '../records';

const PositionSchema = v.object({seq: v.number(), id: v.string()});

/** How far this device has followed the server. */
const CheckpointSchema = v.object({
  /** The diary that the cursor counts in. Null before the first sync. */
  diaryId: v.nullable(v.string()),
  /** Every batch up to this seq has been merged. */
  cursor: v.number(),
  /** Where an unfinished pull had come to in each collection. */
  reached: v.record(v.picklist(COLLECTIONS), PositionSchema),
  /** Entries fetched so far, while the whole diary is being fetched. */
  filled: v.nullable(v.number()),
  syncedAt: v.nullable(v.number()),
  /** The local pages that could not be read while the cursor came this far. */
  damaged: v.array(v.string()),
  damageDismissed: v.boolean(),
});

export type Position = v.InferOutput<typeof PositionSchema>;
export type Checkpoint = v.InferOutput<typeof CheckpointSchema>;

export const REWOUND = {cursor: 0, reached: {}, filled: null};

const FIRST: Checkpoint = {
  ...REWOUND,
  diaryId: null,
  syncedAt: null,
  damaged: [],
  damageDismissed: false,
};

/**
 * A page that stops reading takes its rows with it, and one that reads again
 * brings back stale ones. Either way, the whole diary is pulled anew.
 */
export function resumeCheckpoint(
  json: string | null,
  damaged: string[],
): Checkpoint {
  const stored = v.parse(
    v.fallback(v.pipe(v.string(), v.parseJson(), CheckpointSchema), FIRST),
    json,
  );
  if (stored.damaged.join() === damaged.join()) return stored;
  const filled = stored.diaryId === null ? null : 0;
  return {...stored, ...REWOUND, filled, damaged, damageDismissed: false};
}
