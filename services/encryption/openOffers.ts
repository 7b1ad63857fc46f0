import * as v from 'valibot';
import {createStore} from 'zustand/vanilla';

import type {AccountContext} from '@/services/account/context';

const OFFERS = ['diary', 'import'] as const;

export type Offer = (typeof OFFERS)[number];

/** Until the disk has answered, none is shown. */
export const initialOffersState = () => ({answered: [...OFFERS] as Offer[]});

/** Remembers the occasions on which this device has offered to encrypt the backup. */
export function openOffers({storedValue, report}: AccountContext) {
  const state = createStore(initialOffersState);
  const stored = storedValue('encryptionOffers', v.array(v.picklist(OFFERS)));

  stored
    .read()
    .then(
      (answered = []) => state.setState({answered}),
      report('A setting could not be read.'),
    );

  return {
    state,
    answer(offer: Offer) {
      const answered = [...state.getState().answered, offer];
      state.setState({answered});
      return stored.write(answered).catch(report('That was not saved.'));
    },
  };
}
