import {MOODS, type Mood} from '../records/schemas';

/** 1 counts an entry in, and -1 counts it out again. */
export type Sign = 1 | -1;

/** How many entries there are, and of which moods. */
export class Tally {
  entries = 0;
  private byMood: Partial<Record<Mood, number>> = {};

  count(mood: Mood | null, sign: Sign) {
    this.entries += sign;
    if (mood) this.byMood[mood] = (this.byMood[mood] ?? 0) + sign;
  }

  /** Those that occur, in the editor's order. */
  moods() {
    return MOODS.map(mood => ({mood, entries: this.countOf(mood)})).filter(
      ({entries}) => entries > 0,
    );
  }

  countOf(mood: Mood) {
    return this.byMood[mood] ?? 0;
  }

  hasMoods() {
    return MOODS.some(mood => this.countOf(mood));
  }

  /** Null if there is none, or no one mood came more often than every other. */
  commonestMood() {
    const [top, second] = this.moods().sort((a, b) => b.entries - a.entries);
    return top && top.entries !== second?.entries ? top.mood : null;
  }
}

export function tallyOf(entries: readonly {mood: Mood | null}[]) {
  const tally = new Tally();
  for (const {mood} of entries) tally.count(mood, 1);
  return tally;
}

type Span = {first: string; last: string};

function widen(span: Span | null, day: string) {
  if (!span) return {first: day, last: day};
  if (day < span.first) return {first: day, last: span.last};
  return day > span.last ? {first: span.first, last: day} : span;
}

/** The same for a place, with the days on which visits to it began or ended. */
export class PlaceTally extends Tally {
  private days = new Map<string, number>();
  private span: Span | null = null;

  countDay(day: string, sign: Sign) {
    const count = (this.days.get(day) ?? 0) + sign;
    if (count) this.days.set(day, count);
    else this.days.delete(day);
    this.span = widen(this.span, day);
  }

  /** Looks through the days again only if the first or last has been counted out. */
  visits() {
    const {span, days} = this;
    if (span && !(days.has(span.first) && days.has(span.last)))
      this.span = [...days.keys()].reduce<Span | null>(widen, null);
    return this.span;
  }
}
