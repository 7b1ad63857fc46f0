import type {Query} from 'firebase-admin/firestore';

export const PAGE_SIZE = 20;

/**
 * Works through a query whose documents are named by uid, a page at a time. An
 * account that fails holds up no other, and fails the run at its end.
 */
export async function forEachAccount(
  query: Query,
  work: (uid: string) => Promise<unknown>,
) {
  const failures: unknown[] = [];
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    await Promise.all(
      page.docs.map(({id}) => work(id).catch(error => failures.push(error))),
    );
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
  if (failures.length)
    throw new AggregateError(failures, 'Some accounts wait for the next run.');
}
