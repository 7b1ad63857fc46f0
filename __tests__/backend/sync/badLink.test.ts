import {getAuth} from 'firebase/auth';

import {anEntry} from '@/__tests__/support/entries';
import {aDevice} from '@/__tests__/support/sync/devices';
import {createEmulatorServer} from '@/__tests__/support/sync/emulatorServer';
import {TimeoutError} from '@/services/backend/timeout';

const realFetch = globalThis.fetch;
let link;
let server;

beforeEach(async () => {
  link = realFetch;
  globalThis.fetch = (url, options) => link(String(url), options);
  server = await createEmulatorServer();
  await server.openAccount();
});
afterEach(async () => {
  jest.useRealTimers();
  globalThis.fetch = realFetch;
  await server.close();
});

test('a reply that ends early in an error is not taken for the end of the diary', async () => {
  const [a, b] = [await aDevice(server, server), await aDevice(server, server)];
  await a.diary.put(
    'entries',
    Array.from({length: 40}, () => anEntry({userId: server.uid})),
  );
  await a.sync();

  const cuts = [3, 0];
  link = async (url, options) => {
    const reply = await realFetch(url, options);
    if (!url.includes(':runQuery') || !cuts.length) return reply;
    const first = (await reply.json()).slice(0, cuts.shift());
    return Response.json([...first, {error: {code: 503}}]);
  };
  await expect(b.sync()).rejects.toThrow('cut short');
  expect(b.store.records('entries')).toHaveLength(3);
  await b.sync();
  expect(b.store.records('entries')).toHaveLength(40);
});

test.each(['readHead', 'openAccount'])(
  'after a 401, %s refreshes the token once before the session counts as ended',
  async request => {
    const {currentUser} = getAuth(server.firestore.app);
    const {mock} = jest.spyOn(currentUser, 'getIdToken');
    const refreshes = () => mock.calls.filter(([forced]) => forced).length;
    let needed = 1;
    link = async (url, options) => {
      if (refreshes() < needed)
        return Response.json(
          {error: {status: 'UNAUTHENTICATED'}},
          {status: 401},
        );
      return realFetch(url, options);
    };
    expect(await server[request]()).toBeDefined();
    needed = Infinity;
    await expect(server[request]()).rejects.toMatchObject({
      code: expect.stringContaining('unauthenticated'),
    });
    expect(refreshes()).toBe(2);
  },
);

test('a request that is given up on is aborted', async () => {
  let signal;
  link = (_url, options) => new Promise(() => ({signal} = options));
  jest.useFakeTimers();
  const outcome = server.readHead().catch(error => error);
  await jest.advanceTimersByTimeAsync(19_000);
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await outcome).toBeInstanceOf(TimeoutError);
  expect(signal.aborted).toBe(true);
});
