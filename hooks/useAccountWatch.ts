import {useEffect} from 'react';

import {DORMANCY, type Absence} from '@/domain/account/dormancy';
import {inZone} from '@/domain/dates';
import {deviceZone} from '@/services/device';
import {formats} from '@/services/formats';
import {clearIfDeleted} from '@/store/account/deletion';
import {useCheckInStore} from '@/store/checkIn';
import {ask} from '@/store/dialogStore';
import {reportFailure} from '@/store/noticeStore';
import {useSessionStore} from '@/store/sessionStore';
import {useSyncStore} from '@/store/syncStore';

function tellOfAbsence({lastActiveAt, removed}: Absence) {
  const day = formats.longDate(inZone(lastActiveAt, deviceZone()).localDate);
  const outcome = removed
    ? `After ${DORMANCY.removal} months, your diary was removed from the server. A device that still holds it can back it up again.`
    : `It is active again, and nothing was removed. A diary is removed from the server after ${DORMANCY.removal} months without a visit.`;
  return ask({
    title: 'Your account was dormant',
    message: `You last opened Inkmile on ${day}. ${outcome}`,
    choices: [{answer: 'read', label: 'Continue', look: 'main'}],
  });
}

/** Acts on what has become of the account on the server. */
export function useAccountWatch() {
  const uid = useSessionStore(state => state.account?.uid);
  // False during each sync, so the question is put again after every one.
  const turnedAway = useSyncStore(
    ({halt, running}) =>
      !running && (halt === 'session-invalid' || halt === 'being-deleted'),
  );
  useEffect(() => {
    if (uid && turnedAway)
      clearIfDeleted(uid).catch(reportFailure('This device was not cleared.'));
  }, [uid, turnedAway]);

  const absence = useCheckInStore(state => state.absence);
  useEffect(() => {
    if (!absence) return;
    useCheckInStore.setState({absence: null});
    void tellOfAbsence(absence);
  }, [absence]);
}
