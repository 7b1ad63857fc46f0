import type {Optional} from './found';
import type {PlannedEntry} from './parts';
import type {Plan} from './plan';
import type {Mood} from '../records/schemas';

/** What the diarist decides in the preview. */
export type Choices = {
  /** For the entries that have none. */
  date: string;
  declined: readonly Optional[];
  /** By the source's own name for a mood, where the reader's guess will not do. */
  moods: ReadonlyMap<string, Mood | null>;
  /** Whether 01/02 is in January. Null until the diarist has said. */
  monthFirst: boolean | null;
  /** Whether our own archive brings back the entries deleted since it was made. */
  bringBack: boolean;
};

export const defaultChoices = (today: string): Choices => ({
  date: today,
  declined: [],
  moods: new Map(),
  monthFirst: null,
  bringBack: false,
});

export const FUTURE_DATE = 'The date cannot be in the future.';

/** What there is to decide about a plan. */
export function listQuestions({entries, pins}: Plan) {
  const optional = new Map<Optional, number>();
  const moods = new Map<string, {count: number; guess: Mood | null}>();
  let dateOrder: {dayFirst: string; monthFirst: string} | undefined;

  for (const {parts, ifMonthFirst, moodName, optional: kind} of entries) {
    const [{entry}] = parts;
    if (kind) optional.set(kind, (optional.get(kind) ?? 0) + parts.length);
    if (moodName)
      moods.set(moodName, {
        count: (moods.get(moodName)?.count ?? 0) + parts.length,
        guess: entry.mood,
      });
    if (ifMonthFirst)
      dateOrder ??= {
        dayFirst: entry.localDate,
        monthFirst: ifMonthFirst.parts[0].entry.localDate,
      };
  }
  if (pins.length) optional.set('pins', pins.length);
  return {optional, moods, dateOrder};
}

export type Questions = ReturnType<typeof listQuestions>;

/** False while a question about the dates has no acceptable answer. */
export const isSettled = (
  {dateOrder}: Questions,
  {date, monthFirst}: Choices,
  today: string,
) => date <= today && !(dateOrder && monthFirst === null);

const withMood = (planned: PlannedEntry, mood?: Mood | null): PlannedEntry =>
  mood === undefined
    ? planned
    : {
        ...planned,
        parts: planned.parts.map(({entry, media}) => ({
          entry: {...entry, mood},
          media,
        })),
      };

export const applyChoices = (
  plan: Plan,
  {declined, moods, monthFirst}: Choices,
): Plan => ({
  ...plan,
  entries: plan.entries
    .filter(({optional}) => !optional || !declined.includes(optional))
    .map(planned => (monthFirst && planned.ifMonthFirst) || planned)
    .map(planned => withMood(planned, moods.get(planned.moodName ?? ''))),
  pins: declined.includes('pins') ? [] : plan.pins,
});
