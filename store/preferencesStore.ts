import {create} from 'zustand';

import {DEFAULT_PREFERENCES, type Preferences} from '@/domain/preferences';
import type {DevicePreferences} from '@/services/account/preferences';

import {currentAccount} from './accountStore';

export const usePreferencesStore = create(() => DEFAULT_PREFERENCES);

export function showPreferences({state}: DevicePreferences) {
  const show = () => usePreferencesStore.setState(state.getState());
  show();
  state.subscribe(show);
}

export const setPreferences = (patch: Partial<Preferences>) =>
  currentAccount().preferences.change(patch);
