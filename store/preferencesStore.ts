import {create} from 'zustand';

import {
  DEFAULT_PREFERENCES,
  PreferencesSchema,
  type Preferences,
} from '@/domain/preferences';
import {readValue, writeValue} from '@/services/storage/storedValue';

// Not under an account's prefix: launch needs the theme before anything else.
const KEY = 'preferences';

export const usePreferencesStore = create<Preferences>(
  () => DEFAULT_PREFERENCES,
);

export async function restorePreferences() {
  usePreferencesStore.setState(
    (await readValue(KEY, PreferencesSchema)) ?? DEFAULT_PREFERENCES,
  );
}

export async function setPreferences(patch: Partial<Preferences>) {
  await writeValue(KEY, {...usePreferencesStore.getState(), ...patch});
  usePreferencesStore.setState(patch);
}
