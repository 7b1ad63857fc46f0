import {HaltError} from '@/services/sync/failure';
import {interceptRequests} from '@/services/sync/server';

import {UID} from './entries';
import {createFakeMedia} from './fakeMedia';
import {ACCOUNT} from './fakeServices';
import {createMemoryStorage} from './memoryStorage';
import {renderApp} from './renderApp';
import {createMemoryServer} from './sync/memoryServer';

export const STRANGER = {uid: 'stranger', email: 'stranger@example.com'};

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
  world.launch = (options = {}) =>
    renderApp({
      url: '/settings',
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
      ...options,
    });
  world.stored = () => [...world.storage.values].join();
  return world;
}
