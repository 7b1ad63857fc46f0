import {dequal} from 'dequal';
import * as v from 'valibot';
import {create} from 'zustand';

import {
  DEFAULT_PREFERENCES,
  PreferencesSchema,
  type Preferences,
} from '@/domain/preferences';
import {readValue, writeValue} from '@/services/storage/storedValue';
import {createTurns} from '@/services/turns';

// Not under an account's prefix: launch needs the theme before anything else.
const KEY = 'preferences';

const StateSchema = v.object({
  ...PreferencesSchema.entries,
  /** Chosen on this device, and not yet in the user record. */
  unsent: v.optional(v.partial(PreferencesSchema), {}),
});

type State = v.InferOutput<typeof StateSchema>;

const INITIAL: State = {...DEFAULT_PREFERENCES, unsent: {}};

export const usePreferencesStore = create<State>(() => INITIAL);

const inTurn = createTurns();

const revise = (change: (state: State) => State) =>
  inTurn(async () => {
    const state = usePreferencesStore.getState();
    const next = v.parse(StateSchema, change(state));
    if (dequal(next, state)) return;
    await writeValue(KEY, next);
    usePreferencesStore.setState(next);
  });

export async function restorePreferences() {
  usePreferencesStore.setState((await readValue(KEY, StateSchema)) ?? INITIAL);
}

export const setPreferences = (patch: Partial<Preferences>) =>
  revise(state => ({...state, ...patch, unsent: {...state.unsent, ...patch}}));

/** Takes the account's preferences, but for those still to be sent to it. */
export const followPreferences = (account: Preferences) =>
  revise(state => {
    // A later app's values are no reason to stop the diary from syncing.
    if (!v.is(PreferencesSchema, account)) return state;
    const unsent = Object.fromEntries(
      Object.entries(state.unsent).filter(
        ([name, value]) => account[name as keyof Preferences] !== value,
      ),
    );
    return {...account, ...unsent, unsent};
  });

/** The theme stays, so that Sign-in does not change colour on arrival. */
export const resetPreferences = () =>
  revise(({themePref}) => ({...INITIAL, themePref}));
