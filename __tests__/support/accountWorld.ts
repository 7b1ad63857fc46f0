import {HaltError} from '@/services/sync/failure';
import {interceptRequests} from '@/services/sync/server';

import {anEntry, UID} from './entries';
import {createFakeMedia, jpegOf} from './fakeMedia';
import {ACCOUNT} from './fakeServices';
import {createMemoryStorage} from './memoryStorage';
import {createMemoryServer} from './sync/memoryServer';

export const STRANGER = {uid: 'stranger', email: 'stranger@example.com'};

export const WORDS = 'Only I know this';

export const secrets = (length = 1) =>
  Array.from({length}, () => anEntry({body: WORDS, lookedUp: true}));

export async function addPhoto({services, media, diary}, entry) {
  const file = 'cache/full.jpg';
  services.files.contents.set(file, jpegOf());
  const attachment = await media.createAttachment({
    id: 'photo',
    entryId: entry.id,
    order: 0,
    kind: 'photo',
    file,
  });
  await diary.put('attachments', [attachment]);
}

/** One phone, and a back end whose state the test sets. */
export function createWorld(state = {}) {
  const world = {
    online: true,
    /** Whom Auth knows, and whom Google would sign in next. */
    user: UID,
    chosen: ACCOUNT,
    deletion: 'none',
    absence: null,
    server: createMemoryServer(UID),
    strangersServer: createMemoryServer(STRANGER.uid),
    storage: createMemoryStorage(),
    ...createFakeMedia(),
    ...state,
  };
  const serverOf = uid => (uid === UID ? world.server : world.strangersServer);
  const reach = async send => {
    if (!world.online) throw new Error('Network request failed');
    return send();
  };
  world.functions = {
    async openAccount() {
      await serverOf(world.user).openAccount();
      return {absence: world.absence};
    },
    deletionStatus: () => world.deletion,
    deleteAccount: () => (world.deletion = 'finished'),
    resumeDeletion: () => (world.deletion = 'finished'),
  };
  world.services = {
    storage: world.storage,
    files: world.files,
    mediaStore: world.mediaStore,
    call: name => reach(world.functions[name]),
    syncServer: uid =>
      interceptRequests(serverOf(uid), async send => {
        if (world.user !== uid) throw new HaltError('session-invalid');
        return reach(send);
      }),
    auth: {
      async signIn(admit) {
        await admit(world.chosen);
        world.user = world.chosen.uid;
        return world.chosen;
      },
      signOut: async () => void (world.user = null),
    },
  };
  world.stored = () => [...world.storage.values].join();
  return world;
}
