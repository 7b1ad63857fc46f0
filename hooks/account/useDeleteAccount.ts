import {useState} from 'react';

import {confirmsDeletion} from '@/domain/account/deletion';
import {useBusy} from '@/hooks/common/useBusy';
import type {DeletionRefusal} from '@/services/account/deletion';
import {haptics} from '@/services/haptics';
import {currentAccount} from '@/store/accountStore';
import {reportFailure} from '@/store/noticeStore';
import {currentSession} from '@/store/sessionStore';

const REFUSALS: Record<DeletionRefusal, string> = {
  offline:
    'Deleting your account needs a connection. Nothing has been changed.',
  signedOut: 'Sign in again to delete your account. Nothing has been changed.',
  unconfirmed:
    'The server did not confirm the deletion. Try again. If it did get your request, this device will clear itself.',
};

export function useDeleteAccount() {
  const [typed, setTyped] = useState('');
  const [failure, setFailure] = useState<string>();

  const [busy, start] = useBusy(async () => {
    setFailure(undefined);
    const refusal = await currentSession()
      .deleteAccount(currentAccount().uid)
      .catch(
        reportFailure(
          'Your account is closed, but this device was not cleared.',
        ),
      );
    if (!refusal) return;
    haptics.refuse();
    setFailure(REFUSALS[refusal]);
  });

  const confirmed = confirmsDeletion(typed);
  return {typed, setTyped, confirmed, busy, failure, start};
}
