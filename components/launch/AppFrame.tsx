import {DarkTheme, DefaultTheme, ThemeProvider} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import {useLayoutEffect, useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';

import DialogHost from '@/components/common/DialogHost';
import NoticeHost from '@/components/common/NoticeHost';
import ThemeScope from '@/components/common/ThemeScope';
import LockGate from '@/components/lock/LockGate';
import {usePalette, useScheme} from '@/hooks/common/useTheme';
import {services} from '@/services/services';
import {usePreferencesStore} from '@/store/preferencesStore';

/** What every screen stands in: the theme, gestures, lock, dialogs and notices. */
export default function AppFrame({children}: {children: ReactNode}) {
  const themePref = usePreferencesStore(state => state.themePref);
  const isDark = useScheme() === 'dark';
  const {paper} = usePalette();

  useLayoutEffect(() => services().applyTheme(themePref), [themePref]);
  useLayoutEffect(() => void SystemUI.setBackgroundColorAsync(paper), [paper]);

  // The navigator paints its own ground behind each screen as it slides in.
  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: paper}};
  }, [isDark, paper]);

  return (
    <GestureHandlerRootView style={{flex: 1, backgroundColor: paper}}>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <ThemeScope>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <LockGate>
              <View role="main" className="flex-1">
                {children}
                <NoticeHost />
              </View>
            </LockGate>
            <DialogHost />
          </ThemeScope>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
