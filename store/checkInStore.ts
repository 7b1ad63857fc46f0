import {initialCheckInState} from '@/services/account/checkIn';

import {createAccountStore, currentAccount} from './accountStore';
import {reportFailure} from './noticeStore';

export const useCheckInStore = createAccountStore(
  initialCheckInState,
  ({checkIn}) => checkIn.state,
);

export const dismissAbsence = () =>
  currentAccount()
    .checkIn.dismissAbsence()
    .catch(reportFailure('That was not saved.'));
