import {useNavigation} from 'expo-router';
import {useState} from 'react';

import {confirmsDeletion, DELETE_WORD} from '@/domain/account/deletion';
import {useBusy} from '@/hooks/common/useBusy';
import type {DeletionRefusal} from '@/services/account/deletion';
import {haptics} from '@/services/haptics';
import {currentAccount} from '@/store/accountStore';
import {notify, reportFailure} from '@/store/noticeStore';
import {currentSession} from '@/store/sessionStore';

const REFUSALS: Record<DeletionRefusal, string> = {
  offline:
    'Deleting your account needs a connection. Nothing has been changed.',
  signedOut: 'Sign in again to delete your account. Nothing has been changed.',
  unconfirmed:
    'The server did not confirm the deletion. Try again. If it did get your request, this device will clear itself.',
};

export function useDeleteAccount() {
  const navigation = useNavigation();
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
    if (navigation.isFocused()) setFailure(REFUSALS[refusal]);
    else notify({message: REFUSALS[refusal], alert: true});
  });

  const confirmed = confirmsDeletion(typed);
  const inWrongCase = !confirmed && confirmsDeletion(typed.toUpperCase());
  const error = inWrongCase ? `Type it in capitals: ${DELETE_WORD}.` : failure;
  return {typed, setTyped, confirmed, busy, error, start};
}
