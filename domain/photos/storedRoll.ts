import * as v from 'valibot';

import {PointSchema} from '../records/schemas';
import {CaptureSchema} from '../records/storedDraft';

const ShotSchema = v.object({
  ...CaptureSchema.entries,
  key: v.string(),
  kind: v.picklist(['photo', 'video']),
  name: v.string(),
  size: v.number(),
  uri: v.string(),
  pictureUri: v.string(),
  isZoneGuessed: v.boolean(),
  nearPoint: v.optional(PointSchema),
});

const ProposalSchema = v.object({
  key: v.string(),
  shots: v.pipe(v.array(ShotSchema), v.nonEmpty(), v.readonly()),
  ticked: v.boolean(),
  words: v.string(),
  edited: v.optional(v.boolean()),
});

/** What the diarist has chosen and typed in From photos. Place names are looked up again. */
export const StoredRollSchema = v.object({
  proposals: v.pipe(v.array(ProposalSchema), v.readonly()),
  groupId: v.nullish(v.string()),
  /** Some of it may be in the diary already. */
  isAdding: v.boolean(),
});

export type StoredRoll = v.InferOutput<typeof StoredRollSchema>;
