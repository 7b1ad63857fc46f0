import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';

export const PAGE_SIZE = 20;

/** Few, so that a run which the clock cuts short has finished some of its work. */
export const AT_ONCE = 5;

async function* documentsOf(query: Query) {
  let {docs} = await query.limit(PAGE_SIZE).get();
  while (docs.length) {
    yield* docs;
    ({docs} = await query.startAfter(docs.at(-1)).limit(PAGE_SIZE).get());
  }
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
  async function takeTurns() {
    for await (const document of documents)
      await work(document).catch(error => failures.push(error));
  }
  await Promise.all(Array.from({length: AT_ONCE}, takeTurns));
  if (failures.length)
    throw new AggregateError(failures, 'Some work waits for the next run.');
}
