import {cornerOf} from '@/domain/places/cell';
import {openLookup} from '@/domain/places/lookup';
import type {Point} from '@/domain/records/schemas';
import type {Gazetteer} from '@/functions/src/places/gazetteer';

/** The server's part and the phone's, with no network between them. */
export const lookUpIn = (gazetteer: Gazetteer, point: Point) =>
  openLookup(gazetteer.cutCell(cornerOf(point))).lookUp(point);
