import * as v from 'valibot';

import type {Entry} from '../records/schemas';
import type {Timeline} from '../timeline';
import type {Atlas} from './atlas';
import {ALL_TIME, isIn, monthOf, MONTHS, visitIn} from './period';

/** A row or a bar of the Atlas: one key of one way to divide a period's entries. */
const SelectionSchema = v.pipe(
  v.object({
    period: v.fallback(v.pipe(v.string(), v.regex(/^\d{4}$/)), ALL_TIME),
    facet: v.picklist([
      'country',
      'city',
      'month',
      'weather',
      'mood',
      'kind',
      'all',
    ]),
    key: v.optional(v.string(), ''),
  }),
  v.check(({facet, key}) => facet !== 'month' || MONTHS.includes(key)),
);

export type Selection = v.InferOutput<typeof SelectionSchema>;

const EVERYTHING: Selection = {period: ALL_TIME, facet: 'all', key: ''};

/** A link that names no selection leads to every entry. */
export const parseSelection = (link: Record<keyof Selection, unknown>) =>
  v.parse(v.fallback(SelectionSchema, EVERYTHING), link);

export function selectedEntries(
  atlas: Atlas,
  timeline: Timeline,
  {period, facet, key}: Selection,
) {
  const city = atlas.cities.get(key);
  const tests: Record<typeof facet, (entry: Entry) => boolean> = {
    country: entry => entry.countryCode === key,
    city: entry => entry.city === city?.name && atlas.cities.of(entry) === city,
    month: entry => monthOf(visitIn(period, entry).first) === key,
    weather: entry => entry.weather === key,
    mood: entry => entry.mood === key,
    kind: entry => entry.kind === key,
    all: () => true,
  };
  return timeline.filter(entry => tests[facet](entry) && isIn(period, entry));
}
