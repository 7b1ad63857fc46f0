import * as v from 'valibot';

import {SCHEMAS, TombstoneSchema, type Collection} from '../records';
import {located, type Located, type Row} from '../rows';

/** A record as the server holds it, less its seq. */
export type ServerDocument = {
  collection: Collection;
  id: string;
  data: Record<string, unknown>;
};

/** JSON holds neither undefined nor -0, both of which Firestore would refuse. */
export const documentText = ({record, imported}: Row) =>
  JSON.stringify({...record, imported});

/** The first field that does not fit its schema, if any. */
export function faultyField({collection, data}: Omit<ServerDocument, 'id'>) {
  const schema = data.deleted === true ? TombstoneSchema : SCHEMAS[collection];
  const {issues} = v.safeParse(schema, data, {abortEarly: true});
  return issues && v.getDotPath(issues[0]);
}

/** Undefined if this version of the app cannot read it. */
export function readDocument(document: ServerDocument): Located | undefined {
  const {imported, ...record} = document.data;
  if (record.id !== document.id || faultyField(document)) return undefined;
  return located(document.collection, {
    record: record as Row['record'],
    syncState: 'synced',
    ...(imported === true && {imported}),
  });
}
