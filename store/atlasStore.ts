import type {Timeline} from '@/domain/timeline';
import {initialAtlasState} from '@/services/atlas/openAtlas';

import {createAccountStore} from './accountStore';

export const useAtlasStore = createAccountStore(
  initialAtlasState,
  ({atlas}) => atlas.state,
);

export const listTrips = (timeline: Timeline) =>
  useAtlasStore.getState().tripsOf(timeline);
