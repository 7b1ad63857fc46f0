import * as v from 'valibot';

import {AttachmentSchema, EntrySchema, GroupSchema} from '../records/schemas';

export const ARCHIVE = {format: 'inkmile', version: 1} as const;

// These belong to an account and its sync, and not to the diary.
const BOOKKEEPING = ['userId', 'updatedAt', 'deleted'] as const;

export const ArchivedEntrySchema = v.omit(
  v.object(EntrySchema.entries),
  BOOKKEEPING,
);

export const ArchivedGroupSchema = v.omit(
  v.object(GroupSchema.entries),
  BOOKKEEPING,
);

export const ArchivedAttachmentSchema = v.object({
  ...v.pick(AttachmentSchema, ['id', 'kind', 'width', 'height', 'durationSec'])
    .entries,
  /** Null if it could not be fetched for the export. */
  file: v.nullable(v.string()),
});
