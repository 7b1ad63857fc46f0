import {liveRecord} from '@/domain/records/rows';
import {interceptRequests} from '@/services/sync/server';

import {aDiary, anEntry, UID} from '../entries';
import {createMemoryStorage} from '../memoryStorage';
import {aKeyring, anEngine} from './engine';
import {createMemoryServer} from './memoryServer';

export const at = (time: string) => Date.parse(`2026-03-01T${time}:00Z`);

/**
 * A diary and its engine. Set `clock` to change its time, and `relay` to stand
 * between it and the server.
 */
export async function aDevice(
  server,
  {storage = createMemoryStorage(), uid = UID} = {},
) {
  const device = {
    clock: at('09:00'),
    relay: send => send(),
    requests: [],
    pullProgress: [],
  };
  const diary = await aDiary({storage, uid, now: () => device.clock});
  const {store} = diary;
  const link = interceptRequests(server, async (send, name) => {
    device.requests.push(name);
    return device.relay(send, name);
  });
  const keyring = aKeyring(diary, (name, request) => server[name](request));
  const engine = anEngine(diary, link, {
    keyring,
    openAccount: server.openAccount,
    onFirstPullProgress: progress => device.pullProgress.push(progress),
  });
  const entry = id => liveRecord(store.row('entries', id));

  return Object.assign(device, {
    diary,
    store,
    storage,
    keyring,
    engine,
    entry,
    sync: () => engine.sync(),
    relaunch: () => aDevice(server, {storage, uid}),
    edit: (id, fields) => diary.saveEntry({...entry(id), ...fields}, entry(id)),
    versions: () => store.records('versions').map(({entry}) => entry.body),
    unsynced: () =>
      Object.values(store.unsynced.counts()).reduce((a, b) => a + b),
  });
}

export async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}

/** Two devices that hold the same entry. */
export async function twoDevices(fields = {}, attachments = []) {
  const server = createMemoryServer(UID);
  const [a, b] = [await aDevice(server), await aDevice(server)];
  await a.diary.saveEntry(
    anEntry({id: 'entry', body: 'Start', ...fields}),
    null,
  );
  await a.diary.put('attachments', attachments);
  await syncInTurn(a, b);
  return {server, a, b};
}

export const BOTH_ORDERS = [
  ['A syncs first', (a, b) => syncInTurn(a, b, a)],
  ['B syncs first', (a, b) => syncInTurn(b, a, b)],
];

export const storedText = ({storage}) => [...storage.values.values()].join();
