import {deriveSecrets} from '@/domain/encryption/secrets';
import {COLLECTIONS} from '@/domain/records/schemas';
import {traceShot} from '@/services/photos/traceShot';

import {OTHER_WORDS, WORDS} from '../../support/encryption';
import {UID} from '../../support/entries';
import {anAttachment, jpegOf} from '../../support/fakeMedia';
import {importIn, previewIn} from '../../support/importing';
import {anAccount, connectTo} from '../../support/nodeAccount';
import {createMemoryServer} from '../../support/sync/memoryServer';
import {aDayOneEntry, journalOf, zipOf} from '../../support/transferFiles';

const exportOf = (...uuids) =>
  zipOf({
    'Therapy.json': journalOf(
      uuids.map(uuid =>
        aDayOneEntry({uuid, photos: [{md5: 'p', type: 'jpeg'}]}),
      ),
    ),
    'Work.json': journalOf([aDayOneEntry({uuid: 'W'})]),
    'photos/p.jpeg': jpegOf(),
  });

const idsIn = ({diary}) =>
  COLLECTIONS.flatMap(name => diary.store.records(name))
    .map(({id}) => id)
    .sort();

async function aSyncedAccount(server = createMemoryServer(UID)) {
  const account = await anAccount(connectTo(server));
  await account.sync.syncNow();
  return Object.assign(account, {server});
}

test('an encrypted diary imports under ids that cannot be worked out from the file', async () => {
  const [plain, sealed] = [await aSyncedAccount(), await aSyncedAccount()];
  await sealed.keyring.turnOn(WORDS);
  for (const account of [plain, sealed])
    await importIn(account, exportOf('A'), 'a.zip');

  expect(idsIn(sealed)).toHaveLength(5);
  expect(idsIn(sealed).filter(id => idsIn(plain).includes(id))).toEqual([]);
  const {store} = sealed.diary;
  for (const {groupId} of store.records('entries'))
    expect(store.record('groups', groupId)).toBeDefined();
  expect(traceShot(sealed, 'shot').freeId).not.toBe(
    traceShot(plain, 'shot').freeId,
  );
});

test('importing again across turning on, and on another device, makes no duplicates', async () => {
  const a = await aSyncedAccount();
  await importIn(a, exportOf('A'), 'a.zip');
  await a.keyring.turnOn(WORDS);
  const {receipt} = await importIn(a, exportOf('A', 'B'), 'a.zip');
  expect(receipt).toMatchObject({imported: 1, photos: 1, alreadyHere: 2});
  await a.sync.syncNow();

  const b = await aSyncedAccount(a.server);
  expect((await previewIn(b, exportOf('A', 'B'), 'a.zip')).failure).toMatch(
    /twelve words/,
  );
  await b.keyring.unlock(WORDS);
  await b.sync.syncNow();
  await importIn(b, exportOf('A', 'B'), 'a.zip');
  expect(idsIn(b)).toEqual(idsIn(a));
});

test('a photo that was added before turning on is still known after', async () => {
  const account = await aSyncedAccount();
  await importIn(account, journalOf([aDayOneEntry()]));
  const [{id: entryId}] = account.diary.store.records('entries');
  const id = traceShot(account, 'shot').freeId;
  await account.diary.addImported('attachments', [anAttachment({id, entryId})]);
  await account.keyring.turnOn(WORDS);
  expect(traceShot(account, 'shot').added).toBe('here');
});

describe('a file that was imported under other words adds nothing', () => {
  async function expectKnownEverywhere(a, words) {
    await a.sync.backUpAgain();
    const c = await aSyncedAccount(a.server);
    await c.keyring.unlock(words);
    await c.sync.syncNow();
    for (const account of [a, c])
      expect(
        (await importIn(account, exportOf('A'), 'a.zip')).receipt,
      ).toMatchObject({imported: 0, photos: 0, alreadyHere: 2});
    expect(JSON.stringify(a.server.peekHead())).not.toContain(
      deriveSecrets(WORDS, UID).importSalt,
    );
  }

  async function importedUnderWords() {
    const a = await aSyncedAccount();
    await a.keyring.turnOn(WORDS);
    await importIn(a, exportOf('A'), 'a.zip');
    await a.sync.syncNow();
    return a;
  }

  test('after Start over on the device that lost them', async () => {
    const {server, services, close} = await importedUnderWords();
    await close();
    await services.keyStore.remove(UID);
    const {storage} = services;
    const a = await anAccount({...connectTo(server), storage});
    await a.keyring.startOver(OTHER_WORDS);
    await expectKnownEverywhere({...a, server}, OTHER_WORDS);
  });

  test('after Start over on a device that never had them', async () => {
    const a = await importedUnderWords();
    const b = await aSyncedAccount(a.server);
    await b.keyring.startOver(OTHER_WORDS);
    await a.sync.syncNow();
    await a.keyring.unlock(OTHER_WORDS);
    await expectKnownEverywhere(a, OTHER_WORDS);
  });
});
