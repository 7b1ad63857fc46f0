import {randomUUID} from 'node:crypto';

import {createFormats} from '@/domain/formats';
import {openAccount} from '@/services/account/openAccount';
import {createDevicePreferences} from '@/services/account/preferences';

import {jpegOf} from './fakeMedia';
import {ACCOUNT, createFakeServices} from './fakeServices';

/** A whole phone in plain Node. `changePresence` plays the system's part. */
export function createNodeServices(overrides = {}) {
  const watchers = new Set();
  const services = createFakeServices({
    now: () => Date.now(),
    deviceZone: () => 'Europe/Lisbon',
    newId: randomUUID,
    formats: createFormats({locale: 'en-GB'}),
    haptics: {select() {}, drop() {}, succeed() {}, refuse() {}},
    picker: {takePending: async () => []},
    async encodeJpeg() {
      const uri = `cache/ImageManipulator/${randomUUID()}.jpg`;
      services.files.contents.set(uri, jpegOf());
      const size = {width: 400, height: 300};
      return {uri, ...size, original: size};
    },
    watchPresence(report) {
      watchers.add(report);
      return () => watchers.delete(report);
    },
    changePresence: change => watchers.forEach(report => report(change)),
    ...overrides,
  });
  return services;
}

/** The services that reach a server from createMemoryServer. */
export const connectTo = server => ({
  syncServer: () => server,
  call: (name, request) =>
    server[name]?.(request) ?? Promise.reject(new Error(`No ${name} here.`)),
});

const opened = [];
afterEach(() => Promise.all(opened.splice(0).map(account => account.close())));

/**
 * Opens an account with no screen, and waits for its diary. Options replace
 * services: to relaunch, close it and pass the same `storage` and `files`.
 */
export async function anAccount({uid = ACCOUNT.uid, ...overrides} = {}) {
  const services = createNodeServices(overrides);
  const preferences = createDevicePreferences(services.storage);
  await preferences.load();
  const news = {failures: [], conflicts: []};
  const account = await openAccount(
    {uid, email: `${uid}@example.com`},
    {
      services,
      preferences,
      onFailure: (what, error) => news.failures.push(`${what} ${error}`),
      onConflict: version => news.conflicts.push(version),
      onAccessDenied() {},
    },
  );
  opened.push(account);
  await account.view.ready;
  return Object.assign(account, news);
}
