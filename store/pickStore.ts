import {LIBRARY_MESSAGES} from '@/domain/media/refusal';
import type {PickSource} from '@/services/picks/openPicks';
import {
  initialPicksState,
  picksOf,
  type PicksState,
} from '@/services/picks/pickState';
import {services} from '@/services/services';

import {createAccountStore, currentAccount} from './accountStore';
import {ask} from './dialogStore';

export const usePickStore = createAccountStore(
  initialPicksState,
  ({picks}) => picks.state,
);

export const selectPicks = (id: string) => (state: PicksState) =>
  picksOf(state, id);

async function openCamera() {
  const {picker} = services();
  if (picker.cameraTakesBoth()) return picker.pickFromCamera();
  const kind = await ask({
    title: 'Camera',
    choices: [
      {answer: 'photo', label: 'Take a photo', look: 'main'},
      {answer: 'video', label: 'Film a video', look: 'plain'},
    ],
  });
  return kind ? picker.pickFromCamera(kind) : [];
}

const SOURCES = {
  camera: {
    open: openCamera,
    denied: 'Inkmile may not use the camera. You can allow it in Settings.',
    failed:
      'The camera could not be used. Try again, or choose from the library.',
  },
  library: {
    open: room => services().picker.pickFromLibrary(room),
    ...LIBRARY_MESSAGES,
  },
} satisfies Record<string, PickSource>;

export const attachFrom = (source: keyof typeof SOURCES, id: string) =>
  currentAccount().picks.attach(id, SOURCES[source]);
