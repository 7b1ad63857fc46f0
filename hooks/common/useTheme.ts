import {PALETTES, type Scheme} from '@/constants/theme';
import {useAppearanceStore} from '@/store/appearanceStore';
import {usePreferencesStore} from '@/store/preferencesStore';

export function useScheme(): Scheme {
  const preference = usePreferencesStore(state => state.themePref);
  const deviceIsDark = useAppearanceStore(state => state.dark);
  if (preference !== 'system') return preference;
  return deviceIsDark ? 'dark' : 'light';
}

/** For what takes no class, such as an icon's colour. */
export const usePalette = () => PALETTES[useScheme()];
