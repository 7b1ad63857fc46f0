import type {Timeline} from './timeline';

/** The stays that began before the one date, and were still going on at the other. */
export const staysDuring = (timeline: Timeline, from: string, to = from) =>
  timeline.filter(
    ({localDate, lastDate}) => lastDate && lastDate >= from && localDate < to,
  );
