import * as v from 'valibot';

import type {Draft} from '../draft';
import {isReadableRecord} from './damage';
import type {Collection, Records} from './schemas';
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

export const StoredDraftSchema: v.GenericSchema<unknown, Draft> = v.object({
  ...content,
  isNew: v.boolean(),
  opened: v.object(content),
  usualName: v.nullish(v.string()),
});
