import {
  HttpsError,
  onCall,
  type CallableRequest,
} from 'firebase-functions/https';
import path from 'node:path';
import * as v from 'valibot';

import {
  LookupRequestSchema,
  SearchRequestSchema,
} from '@/domain/places/requests';

import type {Gazetteer} from './gazetteer';

// Nothing in this folder may log: a point or a query says where someone is.

let opened: Gazetteer | undefined;

async function gazetteer() {
  // Imported late, so that the other functions start without the borders.
  const {openGazetteer} = await import('./gazetteer');
  return (opened ??= openGazetteer(path.join(__dirname, 'places')));
}

function accept<Schema extends v.GenericSchema>(
  {auth, data}: CallableRequest,
  schema: Schema,
) {
  if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
  const result = v.safeParse(schema, data, {abortEarly: true});
  if (result.success) return result.output;
  throw new HttpsError('invalid-argument', result.issues[0].message);
}

export const lookUpPlaces = onCall(async request => {
  const {points} = accept(request, LookupRequestSchema);
  return points.map((await gazetteer()).lookUp);
});

export const searchPlaces = onCall(async request => {
  const {query, near} = accept(request, SearchRequestSchema);
  return (await gazetteer()).search(query, near);
});
