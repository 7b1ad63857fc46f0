import type {Timeline} from '@/domain/timeline';
import type {BulkOutcome} from '@/services/diary/bulkCommands';

import {createAccountStore} from './accountStore';
import {useDiaryStore} from './diaryStore';

/** A change to several entries that left some out. */
type Report = {message: string | null; undo?(): void} & Pick<
  BulkOutcome,
  'skipped'
>;

/** The entries that are ticked in Search. */
export const useChoiceStore = createAccountStore(() => ({
  /** Null unless the diarist is choosing. */
  chosen: null as ReadonlySet<string> | null,
  saving: false,
  report: null as Report | null,
}));

const {getState, setState} = useChoiceStore;

export const useIsChoosing = () => useChoiceStore(({chosen}) => !!chosen);

export const useChosenCount = () =>
  useChoiceStore(({chosen}) => chosen?.size ?? 0);

/** These and no others, which may be none. */
export const chooseEntries = (entries: Timeline) =>
  setState({chosen: new Set(entries.map(({id}) => id))});

export function toggleChosen(id: string) {
  const chosen = new Set(getState().chosen);
  if (!chosen.delete(id)) chosen.add(id);
  setState({chosen});
}

export const stopChoosing = () => setState({chosen: null});

export function chosenEntries(): Timeline {
  const {chosen} = getState();
  return useDiaryStore.getState().entries.filter(({id}) => chosen?.has(id));
}

/** Hands the ids to a command. If that fails they stay chosen, for another try. */
export async function takeChosen<T>(command: (ids: string[]) => Promise<T>) {
  setState({saving: true});
  try {
    const outcome = await command([...(getState().chosen ?? [])]);
    stopChoosing();
    return outcome;
  } finally {
    setState({saving: false});
  }
}

export const showReport = (report: Report | null) => setState({report});
