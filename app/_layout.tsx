import '../global.css';

import {Stack} from 'expo-router';

import AppFrame from '@/components/launch/AppFrame';
import {useAccountWatch} from '@/hooks/useAccountWatch';
import {useLaunch} from '@/hooks/useLaunch';
import {useSessionStore} from '@/store/sessionStore';

export default function RootLayout() {
  const ready = useLaunch();
  const signedIn = useSessionStore(state => state.account !== null);
  useAccountWatch();
  if (!ready) return null;

  return (
    <AppFrame>
      <Stack screenOptions={{headerShown: false, animation: 'fade'}}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
