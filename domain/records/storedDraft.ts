import * as v from 'valibot';

import type {Draft} from '../draft';
import {isReadableRecord} from './damage';
import {
  EntrySchema,
  PointSchema,
  type Collection,
  type Records,
} from './schemas';
import {upgradeRecord} from './upgrade';

const storedRecord = <C extends Collection>(collection: C) =>
  v.pipe(
    v.unknown(),
    v.transform(stored => upgradeRecord(collection, stored)),
    v.custom<Records[C]>(record => isReadableRecord(collection, record)),
  );

export const DraftEntrySchema = storedRecord('entries');

const content = {
  entry: DraftEntrySchema,
  attachments: v.array(storedRecord('attachments')),
};

export const CaptureSchema = v.object({
  when: v.optional(
    v.pick(EntrySchema, ['occurredAt', 'tzOffsetMin', 'localDate']),
  ),
  point: v.optional(PointSchema),
});

export const StoredDraftSchema: v.GenericSchema<unknown, Draft> = v.object({
  ...content,
  isNew: v.boolean(),
  opened: v.object(content),
  captures: v.fallback(
    v.optional(v.record(v.string(), CaptureSchema)),
    undefined,
  ),
  pinZoom: v.optional(v.number()),
  usualName: v.nullish(v.string()),
});
