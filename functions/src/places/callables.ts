import path from 'node:path';

import {defineCall, requireSignIn} from '../defineCall';
import {openGazetteer, type Gazetteer} from './gazetteer';

// Nothing in this folder may log: a cell or a query says where someone is.

let opened: Gazetteer | undefined;

const gazetteer = () =>
  (opened ??= openGazetteer(path.join(__dirname, 'places')));

export const fetchPlaceCells = defineCall(
  'fetchPlaceCells',
  {},
  async ({corners}, caller) => {
    requireSignIn(caller);
    return corners.map(gazetteer().cutCell);
  },
);

export const searchPlaces = defineCall(
  'searchPlaces',
  {},
  async ({query, near}, caller) => {
    requireSignIn(caller);
    return gazetteer().search(query, near);
  },
);
