import {initialKeyringState} from '@/services/encryption/keyring';
import {initialConversionState} from '@/services/encryption/openConversion';
import {initialOffersState, type Offer} from '@/services/encryption/openOffers';

import {createAccountStore, currentAccount} from './accountStore';
import {reportFailure} from './noticeStore';

export const useKeyringStore = createAccountStore(
  initialKeyringState,
  ({keyring}) => keyring.state,
);

export const useEncryptionStatus = () => useKeyringStore(state => state.status);

export const useConversionStore = createAccountStore(
  initialConversionState,
  ({conversion}) => conversion.state,
);

export const useOffersStore = createAccountStore(
  initialOffersState,
  ({encryptionOffers}) => encryptionOffers.state,
);

export const answerOffer = (offer: Offer) =>
  currentAccount().encryptionOffers.answer(offer);

export const retryConversion = () => currentAccount().conversion.retry();

export const encryptAgain = () =>
  currentAccount()
    .keyring.encryptAgain()
    .catch(reportFailure('Encryption did not start.'));
