import * as v from 'valibot';

import {
  AttachmentSchema,
  EntrySchema,
  GroupSchema,
  isReservedId,
} from '../records/schemas';

export const ARCHIVE = {format: 'inkmile', version: 1} as const;

const id = v.pipe(
  EntrySchema.entries.id,
  v.check(name => !isReservedId(name)),
);

/** It keeps `updatedAt`, which tells an import whether its words are the later. */
export const ArchivedEntrySchema = v.omit(
  v.object({...EntrySchema.entries, id}),
  ['userId', 'deleted'],
);

export const ArchivedGroupSchema = v.omit(
  v.object({...GroupSchema.entries, id}),
  ['userId', 'updatedAt', 'deleted'],
);

export const ArchivedAttachmentSchema = v.object({
  id,
  ...v.pick(AttachmentSchema, ['kind', 'width', 'height', 'durationSec'])
    .entries,
  /** Null if it could not be fetched for the export. */
  file: v.nullable(v.string()),
});
