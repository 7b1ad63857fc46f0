import {initialPresence} from '@/services/presence/presence';

import {createAccountStore} from './accountStore';

export const usePresenceStore = createAccountStore(
  initialPresence,
  ({presence}) => presence.state,
);
