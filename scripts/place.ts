import * as v from 'valibot';

import {parseCoordinates} from '@/domain/places/coordinates';
import {SearchRequestSchema} from '@/domain/places/requests';
import {ensurePlaceIndex} from '@/functions/placeIndex/ensure';
import {openGazetteer} from '@/functions/src/places/gazetteer';

import {lookUpIn} from './lib/lookUp';
import {supervise} from './lib/processes';

supervise(async () => {
  const queries = process.argv.slice(2);
  if (!queries.length || queries.some(query => query.startsWith('--')))
    throw new Error('Usage: npm run -s place -- "48.8584,2.2945" "sao paulo"');

  const gazetteer = openGazetteer(await ensurePlaceIndex());
  function findBest(query: string) {
    const point = parseCoordinates(query);
    return point && point !== 'out-of-range'
      ? lookUpIn(gazetteer, point)
      : gazetteer.search(query).at(0);
  }

  for (const [index, query] of queries.entries()) {
    const request = v.safeParse(SearchRequestSchema, {query});
    if (!request.success)
      console.error(`Argument ${index + 1}: ${request.issues[0].message}`);
    const best = request.success ? findBest(request.output.query) : null;
    console.log(JSON.stringify(best ?? null, ['name', 'city', 'countryCode']));
  }
  return 0;
});
