import {DAY_MS} from '@/domain/dates';
import {interceptRequests} from '@/services/sync/server';

import {UID} from '../entries';
import {createMemoryFiles} from '../memoryFiles';
import {anAccount, connectTo} from '../nodeAccount';
import {aPick, draftWith, saveDraft, settle} from '../nodeEditing';
import {createMemoryBucket} from './memoryBucket';
import {createMemoryServer} from './memoryServer';

/** Long enough, under fake timers, for every phone to hear of everything. */
export const calm = () => settle(120_000);

/** Whole accounts on one server and one bucket. Set a phone's `link.offline` to cut it off. */
export function aBackend() {
  const server = createMemoryServer(UID);
  const {objects, storeFor} = createMemoryBucket(server);

  async function aPhone({
    files = createMemoryFiles(),
    link = {offline: false, relay: send => send()},
    ...overrides
  } = {}) {
    const account = await anAccount({
      ...connectTo(server),
      syncServer: () =>
        interceptRequests(server, async (send, name) => {
          if (link.offline) throw new Error('Network request failed');
          return link.relay(send, name);
        }),
      files,
      mediaStore: storeFor(files.contents),
      ...overrides,
    });
    await settle();
    return Object.assign(account, {
      link,
      async relaunch() {
        await account.close();
        return aPhone({files, link, storage: account.services.storage});
      },
    });
  }

  /** The days pass at once, and the server's daily run follows. */
  async function passDays(days) {
    jest.setSystemTime(Date.now() + days * DAY_MS);
    await server.endDeleted();
  }

  return {server, objects, aPhone, passDays};
}

/** Returns the entry's id. */
export async function saveWithPhotos(phone, count = 1) {
  const picks = Array.from({length: count}, (_, at) =>
    aPick(phone, `${at}.jpg`),
  );
  const id = await draftWith(phone, ...picks);
  await saveDraft(phone, id);
  await calm();
  return id;
}

export const originalsOn = ({services}) =>
  [...services.files.contents.keys()].filter(
    path => path.startsWith('documents/media/') && !path.includes('.thumb.'),
  );
