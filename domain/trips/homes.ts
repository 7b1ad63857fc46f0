import {countLeading} from '../binarySearch';
import {DAY_MS, startOf} from '../dates';
import {metresBetween} from '../geo';
import {createAreaFinder} from './areas';
import {countBy, groupBy} from '../lists';
import type {Point} from '../records/schemas';

/** Where somebody was on a date: an entry, or a night of a location history. */
export type Whereabouts = Point & {
  localDate: string;
  kind?: string;
  placeName?: string | null;
};

const HOME_RADIUS_M = 50_000;
/** A move must explain this many weeks, so moving away and back takes twice as many. */
const MOVE_WEEKS = 6;
/** More calendar weeks in half a year than a three-week holiday touches. */
const SETTLED = {weeks: 5, withinWeeks: 26, spanDays: 90};
/** Nobody is longer on the way to a new home, and few holidays stay so long in one town. */
const RECENT_MOVE = {daysOnTheWay: 7, daysThere: 30};
/** With no home to return to, a longer silence ends a journey. */
export const LONGEST_SILENCE_DAYS = 21;

type Day<W> = {number: number; week: number; area: W; seen: W};
type Era<W> = {area: W; from: number; before?: Era<W>};

const dayNumber = (date: string) => startOf(date) / DAY_MS;

function listDays<W extends Whereabouts>(history: readonly W[]) {
  const areaOf = createAreaFinder<W>();
  return history.map((seen): Day<W> => {
    const number = dayNumber(seen.localDate);
    return {number, week: Math.floor(number / 7), area: areaOf(seen), seen};
  });
}

/**
 * The Viterbi path through the areas: the homes that explain the most weeks with
 * the fewest moves. Each week weighs the same, however much was written in it.
 */
function splitIntoEras<W>(days: Day<W>[]) {
  const perWeek = countBy(days, day => day.week);

  const paths = new Map<W, {weeks: number; era: Era<W>}>();
  let best: {weeks: number; era?: Era<W>} = {weeks: 0};
  days.forEach(({area, week}, from) => {
    const stayed = paths.get(area) ?? {weeks: 0, era: {area, from: 0}};
    const moved = best.weeks - MOVE_WEEKS;
    const path = {
      weeks: Math.max(stayed.weeks, moved) + 1 / perWeek.get(week)!,
      era: moved > stayed.weeks ? {area, from, before: best.era} : stayed.era,
    };
    paths.set(area, path);
    if (path.weeks > best.weeks) best = path;
  });

  const eras: {area: W; days: Day<W>[]}[] = [];
  for (let {era} = best, end = days.length; era; era = era.before) {
    eras.unshift({area: era.area, days: days.slice(era.from, end)});
    end = era.from;
  }
  return eras;
}

/** Tells a home from the favourite place of a diary that is kept only on holiday. */
function isSettled<W>(there: Day<W>[], all: Day<W>[]) {
  const weeks = [...new Set(there.map(({week}) => week))];
  const span = there[there.length - 1].number - there[0].number;
  return (
    weeks.some(
      (week, at) => weeks[at + SETTLED.weeks - 1] - week < SETTLED.withinWeeks,
    ) &&
    (span >= SETTLED.spanDays || there.length * 2 > all.length)
  );
}

/** A diary too young to show a home has it where most of its present run of days is. */
function guessHome<W extends Whereabouts>(days: Day<W>[], today: string) {
  let start = days.length - 1;
  while (days[start].number - days[start - 1]?.number <= LONGEST_SILENCE_DAYS)
    start--;
  const silence = dayNumber(today) - days[days.length - 1].number;
  if (start > 0 && silence > LONGEST_SILENCE_DAYS) return undefined;

  const run = days.slice(start);
  const counts = new Map<W, number>();
  for (const {area, seen} of run)
    counts.set(
      area,
      seen.kind === 'stay' ? -Infinity : (counts.get(area) ?? 0) + 1,
    );
  return run.find(({area}) => counts.get(area)! * 2 > run.length)?.seen;
}

/** The first day in a new home, among the days since one was last in the old. */
function findRecentMove<W extends Whereabouts>(away: Day<W>[], today: string) {
  for (const there of groupBy(away, day => day.area).values()) {
    const [first, last] = [there[0].number, there[there.length - 1].number];
    const gaps = there.map(
      ({number}, at) => (there[at + 1]?.number ?? dayNumber(today)) - number,
    );
    const hasStayed =
      first - away[0].number <= RECENT_MOVE.daysOnTheWay &&
      last - first >= RECENT_MOVE.daysThere &&
      gaps.every(days => days <= LONGEST_SILENCE_DAYS);
    const isCalledHome = there.some(({seen}) =>
      /^(new )?home$/i.test(seen.placeName ?? ''),
    );
    if (hasStayed || isCalledHome) return there[0].seen;
  }
  return undefined;
}

/** Works out the home of each time from a history, which is oldest first. */
export function findHomes<W extends Whereabouts>(
  history: readonly W[],
  today: string,
) {
  const all = listDays(history);
  let eras = splitIntoEras(all).map(({area, days}) => {
    const there = days.filter(day => day.area === area);
    const commonest = there[there.length >> 1].seen;
    const home = isSettled(there, all) ? commonest : guessHome(all, today);
    return {from: days[0].seen.localDate, home, base: home ?? commonest};
  });
  const eraOn = (date: string) =>
    eras.at(
      Math.max(0, countLeading(eras.length, at => eras[at].from <= date) - 1),
    );
  function isAway(seen: Whereabouts) {
    const home = eraOn(seen.localDate)?.home;
    return !home || metresBetween(home, seen) > HOME_RADIUS_M;
  }

  const left = all.findLastIndex(({seen}) => !isAway(seen)) + 1;
  const home = left && findRecentMove(all.slice(left), today);
  if (home)
    eras = [
      ...eras.filter(({from}) => from < home.localDate),
      {from: home.localDate, home, base: home},
    ];

  return {
    /** Undefined where the history shows none, as when it holds only holidays. */
    homeOn: (date: string) => eraOn(date)?.home,
    /** The home, or else the place where most of that time was spent. */
    baseOn: (date: string) => eraOn(date)?.base,
    isAway,
  };
}

export type Homes<W extends Whereabouts> = ReturnType<typeof findHomes<W>>;
