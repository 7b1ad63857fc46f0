import {MINUTE_MS} from '@/domain/dates';

import {UID} from '../../support/entries';
import {anAccount} from '../../support/nodeAccount';
import {createMemoryServer} from '../../support/sync/memoryServer';

afterEach(() => jest.useRealTimers());

/** The minutes at which the app calls openAccount, which fails until `mendedAt`. */
async function checkInsWithin(minutes, server, mendedAt = Infinity) {
  jest.useFakeTimers({advanceTimers: true});
  const start = Date.now();
  const calls = [];
  const account = await anAccount({
    syncServer: () => server,
    async call(name) {
      if (name !== 'openAccount') throw new Error(`No ${name} here.`);
      calls.push((Date.now() - start) / MINUTE_MS);
      if (calls.at(-1) < mendedAt) throw new Error('Too many requests');
      return server.openAccount();
    },
  });
  await jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
  await account.close();
  return calls;
}

test('a failing check-in waits twice as long each time, and an hour after a success', async () => {
  const server = createMemoryServer(UID);
  await server.openAccount();
  const calls = await checkInsWithin(90, server, 10);
  const waits = calls.slice(1).map((at, index) => at - calls[index]);
  expect(waits.map(Math.round)).toEqual([1, 2, 4, 8, 60]);
});

test('a new account, which cannot back up without its record, slows to a try a minute', async () => {
  const calls = await checkInsWithin(10, createMemoryServer(UID));
  expect(Math.round(calls.at(-1) - calls.at(-2))).toBe(1);
});
