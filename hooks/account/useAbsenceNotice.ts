import {useEffect} from 'react';

import {DORMANCY, type Absence} from '@/domain/account/dormancy';
import {inZone} from '@/domain/dates';
import {deviceZone} from '@/services/device';
import {formats} from '@/services/formats';
import {dismissAbsence, useCheckInStore} from '@/store/checkInStore';
import {ask} from '@/store/dialogStore';
import {useLockStore} from '@/store/lockStore';

async function announceAbsence(absence: Absence) {
  const day = formats.longDate(
    inZone(absence.lastActiveAt, deviceZone()).localDate,
  );
  const outcome = absence.removed
    ? `After ${DORMANCY.removal} months, your diary was removed from the server. A device that still holds it can back it up again.`
    : `It is active again, and nothing was removed. A diary is removed from the server after ${DORMANCY.removal} months without a visit.`;
  await ask({
    title: 'Your account was dormant',
    message: `You last opened Inkmile on ${day}. ${outcome}`,
    choices: [{answer: 'read', label: 'Continue', look: 'main'}],
  });
  // The question also ends, unread, if the account closes.
  if (
    useCheckInStore.getState().absence === absence &&
    !useLockStore.getState().locked
  )
    await dismissAbsence();
}

export function useAbsenceNotice() {
  const absence = useCheckInStore(state => state.absence);
  useEffect(() => {
    if (absence) void announceAbsence(absence);
  }, [absence]);
}
