import * as v from 'valibot';

import {
  askLocationAccess,
  readLocationAccess,
  type LocationAccess,
} from '@/services/map/position';

import {createAccountStore, currentAccount} from './accountStore';
import {reportFailure} from './noticeStore';

/** The permission to use the device's location. */
export const useLocationStore = createAccountStore(() => ({
  access: 'undetermined' as LocationAccess,
  /** The diarist has put away the banner about denied location. */
  denialDismissed: false,
}));

async function learnAccess(learn: () => Promise<LocationAccess>) {
  const access = await learn().catch(() => 'undetermined' as const);
  useLocationStore.setState({access});
  return access === 'granted';
}

const storedRefusal = () =>
  currentAccount().storedValue('locationRefused', v.boolean());

/** Whether location is permitted, without asking for it. */
export const checkLocationAccess = () =>
  learnAccess(async () =>
    readLocationAccess(Boolean(await storedRefusal().read())),
  );

async function askAndRemember() {
  const access = await askLocationAccess();
  storedRefusal()
    .write(access === 'denied')
    .catch(reportFailure('Your answer was not kept.'));
  return access;
}

/** Asks for permission if need be. */
export const permitLocation = async () =>
  (await checkLocationAccess()) || learnAccess(askAndRemember);

export const dismissDenial = () =>
  useLocationStore.setState({denialDismissed: true});

export const showDenialAgain = () =>
  useLocationStore.setState({denialDismissed: false});
