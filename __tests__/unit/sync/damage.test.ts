import {anEntry, UID} from '@/__tests__/support/entries';
import {syncInTurn, twoDevices} from '@/__tests__/support/sync/devices';
import {accountKey} from '@/services/storage/keys';

const PAGE = accountKey(UID, 'entries/0');

async function damage(device) {
  const {values} = device.storage;
  const whole = values.get(PAGE);
  values.set(PAGE, 'garbled');
  return {
    damaged: await device.relaunch(),
    heal() {
      expect(values.get(PAGE)).toBe('garbled');
      values.set(PAGE, whole);
      return device.relaunch();
    },
  };
}

test('a damaged page is fetched again once, and never written over', async () => {
  const {a} = await twoDevices();
  const {damaged} = await damage(a);
  expect(damaged.store.damagedPages).toEqual([PAGE]);
  await damaged.sync();

  const relaunched = await damaged.relaunch();
  await relaunched.sync();
  expect(relaunched.entry('entry').body).toBe('Start');
  expect(relaunched.requests).toEqual(['readHead']);
  expect(a.storage.values.get(PAGE)).toBe('garbled');
});

test('a page that reads again revives nothing deleted, and its new entry goes up', async () => {
  const {a, b} = await twoDevices();
  await a.diary.saveEntry(anEntry({id: 'unsent'}), null);
  const {damaged, heal} = await damage(a);
  await b.diary.deleteEntries(['entry']);
  await syncInTurn(b, damaged);

  const healed = await heal();
  await syncInTurn(healed, b);
  for (const {store} of [healed, b])
    expect(store.records('entries').map(({id}) => id)).toEqual(['unsent']);
});

test('unsynced words that a fetched copy hides are kept as a version, once', async () => {
  const {a, b} = await twoDevices();
  await a.edit('entry', {body: 'Never sent'});
  const {damaged, heal} = await damage(a);
  await damaged.sync();

  const healed = await heal();
  await syncInTurn(healed, b);
  expect(b.versions()).toEqual(['Never sent']);

  await healed.diary.remove('versions', [b.store.records('versions')[0].id]);
  expect((await healed.relaunch()).versions()).toEqual([]);
});

test('a damaged diary opens on a full disk, and takes no write until there is room', async () => {
  const {a} = await twoDevices();
  const full = jest
    .spyOn(a.storage, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));
  const {damaged} = await damage(a);
  await expect(damaged.sync()).rejects.toThrow('ENOSPC');
  full.mockRestore();
  await damaged.sync();
  expect(damaged.entry('entry').body).toBe('Start');
});
