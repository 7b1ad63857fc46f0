import {create} from 'zustand';

/** A screen has one bar at its foot, and the others are measured from its top. */
export type Layer = 'bar' | 'controls' | 'notice';

type Clearance = {layer: Layer; height: number};

/** What takes room at the foot of the open screen. */
const useClearanceStore = create<{clearances: Clearance[]}>(() => ({
  clearances: [],
}));

/** Returns how to give the room back. */
export function reserveClearance(clearance: Clearance) {
  useClearanceStore.setState(({clearances}) => ({
    clearances: [...clearances, clearance],
  }));
  return () =>
    useClearanceStore.setState(({clearances}) => ({
      clearances: clearances.filter(other => other !== clearance),
    }));
}

export const useClearance = (of: Layer) =>
  useClearanceStore(({clearances}) =>
    Math.max(
      0,
      ...clearances.map(({layer, height}) => (layer === of ? height : 0)),
    ),
  );
