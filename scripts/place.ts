import * as v from 'valibot';

import {SearchRequestSchema} from '@/domain/places/requests';
import {ensurePlaceIndex} from '@/functions/placeIndex/ensure';
import {openGazetteer} from '@/functions/src/places/gazetteer';

import {supervise} from './lib/processes';

supervise(async () => {
  const queries = process.argv.slice(2);
  if (!queries.length || queries.some(query => query.startsWith('--')))
    throw new Error('Usage: npm run -s place -- "48.8584,2.2945" "sao paulo"');

  const {search} = openGazetteer(await ensurePlaceIndex());
  for (const [index, query] of queries.entries()) {
    const request = v.safeParse(SearchRequestSchema, {query});
    if (!request.success)
      console.error(`Argument ${index + 1}: ${request.issues[0].message}`);
    const best = request.success ? search(request.output.query).at(0) : null;
    console.log(JSON.stringify(best ?? null, ['name', 'city', 'countryCode']));
  }
  return 0;
});
