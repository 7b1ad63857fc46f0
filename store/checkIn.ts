import type {Absence} from '@/domain/account/dormancy';
import {services} from '@/services/services';

import {createAccountStore} from './createAccountStore';

const EVERY_MS = 60 * 60 * 1000;

type Answer = {absence: Absence | null};

export const useCheckInStore = createAccountStore<
  Answer & {answeredAt: number; call: Promise<Answer> | null}
>(() => ({absence: null, answeredAt: 0, call: null}));

/** Has the server create the user record, or stamp its lastActiveAt. */
export async function checkIn() {
  const {getState, setState} = useCheckInStore;
  const call = getState().call ?? services().call<Answer>('openAccount');
  setState({call});
  try {
    const answer = await call;
    if (getState().call === call) setState({...answer, answeredAt: Date.now()});
  } finally {
    if (getState().call === call) setState({call: null});
  }
}

export async function checkInIfDue() {
  const since = Date.now() - useCheckInStore.getState().answeredAt;
  if (Math.abs(since) > EVERY_MS) await checkIn();
}
