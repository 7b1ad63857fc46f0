import {useColorScheme} from 'react-native';

import {PALETTES, type Scheme} from '@/constants/theme';
import {usePreferencesStore} from '@/store/preferencesStore';

export function useScheme(): Scheme {
  const preference = usePreferencesStore(state => state.themePref);
  const device = useColorScheme();
  if (preference !== 'system') return preference;
  return device === 'dark' ? 'dark' : 'light';
}

/** For what takes no class, such as an icon's colour. */
export const usePalette = () => PALETTES[useScheme()];
