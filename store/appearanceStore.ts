import {Appearance} from 'react-native';
import {create} from 'zustand';

/** The device's appearance, heard once and not by every icon on the screen. */
export const useAppearanceStore = create<{dark: boolean}>(set => {
  Appearance.addChangeListener(({colorScheme}) =>
    set({dark: colorScheme === 'dark'}),
  );
  return {dark: Appearance.getColorScheme() === 'dark'};
});
