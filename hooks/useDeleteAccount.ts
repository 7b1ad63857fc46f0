import {useState} from 'react';

import {confirmsDeletion} from '@/domain/account/deletion';
import {haptics} from '@/services/haptics';
import {deleteAccount, type DeletionRefusal} from '@/store/account/deletion';
import {reportFailure} from '@/store/noticeStore';
import {currentUid} from '@/store/sessionStore';

const REFUSALS: Record<DeletionRefusal, string> = {
  offline:
    'Deleting your account needs a connection. Nothing has been changed.',
  signedOut: 'Sign in again to delete your account. Nothing has been changed.',
  unconfirmed:
    'The server did not confirm the deletion. Try again. If it did get your request, this device will clear itself.',
};

export function useDeleteAccount() {
  const [typed, setTyped] = useState('');
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function start() {
    setBusy(true);
    setFailure(undefined);
    const refusal = await deleteAccount(currentUid()).catch(
      reportFailure('Your account is closed, but this device was not cleared.'),
    );
    setBusy(false);
    if (!refusal) return;
    haptics.refuse();
    setFailure(REFUSALS[refusal]);
  }

  const confirmed = confirmsDeletion(typed);
  return {typed, setTyped, confirmed, busy, failure, start};
}
