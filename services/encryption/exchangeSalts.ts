import type {UserRecord} from '@/domain/records/userRecord';
import type {Round} from '@/services/sync/round';

import type {Keys} from './keys';

/**
 * Imported records outlive the words that salted their ids. So once a diary has had
 * more than one salt, its user record holds them all, sealed, for any device to find.
 */
export async function exchangeSalts(
  {store, server}: Round,
  {uid, records, importSalt}: Keys,
  head: UserRecord,
) {
  const address = `${uid}/importSalts`;
  const open = (sealed: string) =>
    records.openBase64(sealed, address).then(
      bytes => new TextDecoder().decode(bytes).split(','),
      () => [importSalt],
    );
  const there = head.importSalts ? await open(head.importSalts) : [importSalt];
  const here = store.checkpoint.importSalts;
  const all = [...new Set([...here, ...there])];
  if (all.length > here.length) await store.saveCheckpoint({importSalts: all});
  if (all.length === there.length) return;
  const plain = new TextEncoder().encode(all.join());
  await server.updateUser({
    importSalts: await records.sealToBase64(plain, address),
  });
}
