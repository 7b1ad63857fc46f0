import {createContext, use} from 'react';

import {PALETTES, type Scheme} from '@/constants/theme';
import {useAppearanceStore} from '@/store/appearanceStore';
import {usePreferencesStore} from '@/store/preferencesStore';

/** For a part that has another scheme than the app's. */
export const SchemeOverride = createContext<Scheme | null>(null);

export function useScheme(): Scheme {
  const preference = usePreferencesStore(state => state.themePref);
  const deviceIsDark = useAppearanceStore(state => state.dark);
  const override = use(SchemeOverride);
  if (override) return override;
  if (preference !== 'system') return preference;
  return deviceIsDark ? 'dark' : 'light';
}

/** For what takes no class, such as an icon's colour. */
export const usePalette = () => PALETTES[useScheme()];
