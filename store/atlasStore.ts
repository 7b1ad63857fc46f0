import {initialAtlasState} from '@/services/atlas/openAtlas';

import {createAccountStore} from './accountStore';

export const useAtlasStore = createAccountStore(
  initialAtlasState,
  ({atlas}) => atlas.state,
);
