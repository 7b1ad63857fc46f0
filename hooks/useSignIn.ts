import {useState} from 'react';

import {signIn} from '@/store/session';

export function useSignIn() {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function start() {
    if (busy) return;
    setBusy(true);
    setFailure(undefined);
    await signIn().catch(() => setFailure('Sign-in failed, try again'));
    setBusy(false);
  }

  return {busy, failure, start};
}
