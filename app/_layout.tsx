import '../global.css';

import {Stack} from 'expo-router';

import AppFrame from '@/components/launch/AppFrame';
import {useAbsenceNotice} from '@/hooks/account/useAbsenceNotice';
import {useLaunch} from '@/hooks/launch/useLaunch';
import {useAccountStore} from '@/store/accountStore';

export {default as ErrorBoundary} from '@/components/launch/AppError';

export default function RootLayout() {
  const ready = useLaunch();
  const signedIn = useAccountStore(state => state.account !== null);
  useAbsenceNotice();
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
