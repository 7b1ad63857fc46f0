import {createStore} from 'zustand/vanilla';

export type Problem = {
  message: string;
  action?: {label: string; onPress(): void};
};

type DraftPicks = {
  /** The picker is open, or is still handing over its files. */
  picking: boolean;
  /** How many picked files are yet to become attachments. */
  preparing: number;
  problems: Problem[];
};

/** By draft. */
export type PicksState = Partial<Record<string, DraftPicks>>;

const IDLE: DraftPicks = {picking: false, preparing: 0, problems: []};

export const initialPicksState = (): PicksState => ({});

export const picksOf = (state: PicksState, id: string) => state[id] ?? IDLE;

export function createPickStatus() {
  const state = createStore(initialPicksState);
  const get = (id: string) => picksOf(state.getState(), id);
  const set = (id: string, change: Partial<DraftPicks>) =>
    state.setState({[id]: {...get(id), ...change}});

  return {
    state,
    get,
    set,
    addProblem: (id: string, problem: Problem) =>
      set(id, {problems: [...get(id).problems, problem]}),
  };
}

export type PickStatus = ReturnType<typeof createPickStatus>;
