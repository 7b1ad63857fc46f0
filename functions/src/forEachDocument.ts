import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {pagesOf} from './pagesOf';

export const PAGE_SIZE = 20;

/** Few, so that a run which the clock cuts short has finished some of its work. */
export const AT_ONCE = 5;

async function* documentsOf(query: Query) {
  for await (const page of pagesOf(query, PAGE_SIZE)) yield* page;
}

/**
 * Works through an ordered query. A document that is slow holds up no other,
 * nor does one that fails, which fails the run at its end.
 */
export async function forEachDocument(
  query: Query,
  work: (document: QueryDocumentSnapshot) => Promise<unknown>,
) {
  const failures: unknown[] = [];
  const documents = documentsOf(query);
  async function runWorker() {
    for await (const document of documents)
      await work(document).catch(error => failures.push(error));
  }
  await Promise.all(Array.from({length: AT_ONCE}, runWorker));
  if (failures.length)
    throw new AggregateError(failures, 'Some work waits for the next run.');
}
