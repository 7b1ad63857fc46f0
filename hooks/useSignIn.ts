import {useState} from 'react';

import {signIn} from '@/store/session';

export function useSignIn() {
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  return {
    status,
    start() {
      setStatus('busy');
      signIn().catch(() => setStatus('failed'));
    },
  };
}
