import path from 'node:path';

import {defineCall, requireSignIn} from '../defineCall';
import type {Gazetteer} from './gazetteer';

// Nothing in this folder may log: a point or a query says where someone is.

let opened: Gazetteer | undefined;

async function gazetteer() {
  // Imported late, so that the other functions start without the borders.
  const {openGazetteer} = await import('./gazetteer');
  return (opened ??= openGazetteer(path.join(__dirname, 'places')));
}

export const lookUpPlaces = defineCall(
  'lookUpPlaces',
  {},
  async ({points}, caller) => {
    requireSignIn(caller);
    return points.map((await gazetteer()).lookUp);
  },
);

export const searchPlaces = defineCall(
  'searchPlaces',
  {},
  async ({query, near}, caller) => {
    requireSignIn(caller);
    return (await gazetteer()).search(query, near);
  },
);
