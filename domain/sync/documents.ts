import * as v from 'valibot';

import {toChange, type RowChange, type Row} from '../records/rows';
import {schemaOf, type Collection} from '../records/schemas';
import {upgradeRecord} from '../records/upgrade';

/** A record as the server holds it, less its seq. */
export type ServerDocument = {
  collection: Collection;
  id: string;
  data: Record<string, unknown>;
};

/** JSON holds neither undefined nor -0, both of which Firestore would refuse. */
export const documentText = ({record, imported, editTimes}: Row) =>
  JSON.stringify({...record, imported, editTimes});

/** The first field that does not fit its schema, if any. */
export function faultyField({collection, data}: Omit<ServerDocument, 'id'>) {
  const schema = schemaOf(collection, data);
  const {issues} = v.safeParse(schema, data, {abortEarly: true});
  return issues && v.getDotPath(issues[0]);
}

/** Undefined if this version of the app cannot read it. */
export function readDocument(document: ServerDocument): RowChange | undefined {
  const {imported, editTimes, expiresAt, ...record} = document.data;
  if (record.id !== document.id || faultyField(document)) return undefined;
  return toChange(document.collection, {
    record: upgradeRecord(document.collection, record) as Row['record'],
    syncState: 'synced',
    ...(imported === true && {imported}),
    ...(typeof editTimes === 'string' && {editTimes}),
    ...(typeof expiresAt === 'number' && {expiresAt}),
  });
}
