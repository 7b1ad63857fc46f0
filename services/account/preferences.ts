import {dequal} from 'dequal';
import pLimit from 'p-limit';
import * as v from 'valibot';
import {createStore} from 'zustand/vanilla';

import {
  DEFAULT_PREFERENCES,
  PreferencesSchema,
  type Preferences,
} from '@/domain/preferences';
import type {KeyValueStore} from '@/services/storage/keys';
import {createStoredValue} from '@/services/storage/storedValue';

const StateSchema = v.object({
  ...PreferencesSchema.entries,
  /** Chosen on this device, and not yet in the user record. */
  unsent: v.optional(v.partial(PreferencesSchema), {}),
});

type State = v.InferOutput<typeof StateSchema>;

const INITIAL: State = {...DEFAULT_PREFERENCES, unsent: {}};

/** They are the device's and no account's: launch needs the theme before anything else. */
export function createDevicePreferences(storage: KeyValueStore) {
  const stored = createStoredValue(storage, 'preferences', StateSchema);
  const state = createStore(() => INITIAL);
  const queue = pLimit(1);

  const revise = (change: (current: State) => State) =>
    queue(async () => {
      const next = v.parse(StateSchema, change(state.getState()));
      if (dequal(next, state.getState())) return;
      await stored.write(next);
      state.setState(next);
    });

  return {
    state,

    load: () =>
      queue(async () => state.setState((await stored.read()) ?? INITIAL)),

    change: (patch: Partial<Preferences>) =>
      revise(current => ({
        ...current,
        ...patch,
        unsent: {...current.unsent, ...patch},
      })),

    sendAgain: () => revise(({unsent, ...all}) => ({...all, unsent: all})),

    unsent: () => state.getState().unsent,

    /** Takes the account's preferences, but for those still to be sent to it. */
    follow: (account: Preferences) =>
      revise(current => {
        // A later app's values are no reason to stop the diary from syncing.
        if (!v.is(PreferencesSchema, account)) return current;
        const unsent = Object.fromEntries(
          Object.entries(current.unsent).filter(
            ([name, value]) => account[name as keyof Preferences] !== value,
          ),
        );
        return {...account, ...unsent, unsent};
      }),

    /** The theme stays, so that Sign-in does not change colour on arrival. */
    reset: () => revise(({themePref}) => ({...INITIAL, themePref})),
  };
}

export type DevicePreferences = ReturnType<typeof createDevicePreferences>;
