import type {Query} from 'firebase-admin/firestore';

export async function* pagesOf(query: Query, size = 300) {
  let {docs} = await query.limit(size).get();
  while (docs.length) {
    yield docs;
    if (docs.length < size) return;
    ({docs} = await query.startAfter(docs.at(-1)).limit(size).get());
  }
}
