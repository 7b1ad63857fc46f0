import {useState} from 'react';

import {useBusy} from '@/hooks/common/useBusy';
import {currentSession} from '@/store/sessionStore';

export function useSignIn() {
  const [failure, setFailure] = useState<string>();
  const [busy, start] = useBusy(async () => {
    setFailure(undefined);
    await currentSession()
      .signIn()
      .catch(() => setFailure('Sign-in failed, try again'));
  });
  return {busy, failure, start};
}
