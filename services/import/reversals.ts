import * as v from 'valibot';

import {isUntouched, type Amendment} from '@/domain/import/amendments';
import type {Entry} from '@/domain/records/schemas';
import {takeParts} from '@/domain/sync/parts';
import type {AccountContext} from '@/services/account/context';
import {accountKey} from '@/services/storage/keys';
import {parseStored} from '@/services/storage/storedValue';

const ReversalsSchema = v.array(
  v.object({id: v.string(), part: v.string(), before: v.looseObject({})}),
);

/** Android cannot read back a very large value. */
const PAGE_CHARACTERS = 100_000;

type Context = Pick<AccountContext, 'uid' | 'diary' | 'services'>;

const prefixOf = (uid: string, importedAt: number) =>
  accountKey(uid, `reversals/${importedAt}/`);

/** An amended entry bears no mark of the import, so what it held is kept for Undo. */
export async function keepReversals(
  {uid, diary, services}: Context,
  amendments: Amendment[],
  importedAt: number,
) {
  let page = '';
  for (const [index, {id, part}] of amendments.entries()) {
    const entry = diary.store.record('entries', id);
    const before = entry ? takeParts<Partial<Entry>>({}, entry, [part]) : {};
    page += (page && ',') + JSON.stringify({id, part, before});
    if (page.length < PAGE_CHARACTERS && index < amendments.length - 1)
      continue;
    const key = prefixOf(uid, importedAt) + services.newId();
    await services.storage.setItem(key, `[${page}]`);
    page = '';
  }
}

/** Takes an import's amendments back, but for those that have been edited since. */
export async function undoAmendments(
  {uid, diary, services: {storage}}: Context,
  importedAt: number,
) {
  for (const key of await storage.getAllKeys()) {
    if (!key.startsWith(prefixOf(uid, importedAt))) continue;
    const page = parseStored(await storage.getItem(key), ReversalsSchema) ?? [];
    const before = new Map<string, object>();
    for (const one of page)
      if (isUntouched(diary.store.row('entries', one.id), one.part, importedAt))
        before.set(one.id, {...before.get(one.id), ...one.before});
    await diary.amend('entries', [...before.keys()], ({id}) => before.get(id)!);
    await storage.multiRemove([key]);
  }
}
