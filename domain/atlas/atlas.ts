import {dateOf} from '../dates';
import {metresWalked} from '../entry';
import {LIMITS} from '../limits';
import {createCityRegister} from './cities';
import {ALL_TIME, monthOf, periodsOf, visitIn, type Period} from './period';
import {PlaceTally, Tally, type Sign} from './tally';
import {awaitsLookup} from '../places/naming';
import type {Entry} from '../records/schemas';

export const emptyPage = () => ({
  all: new Tally(),
  nights: 0,
  distanceM: 0,
  /** Entries whose city and country are not known yet. */
  unnamed: 0,
  country: new Map<string, PlaceTally>(),
  city: new Map<string, PlaceTally>(),
  month: new Map<string, Tally>(),
  weather: new Map<string, Tally>(),
});

/** What the diary holds for one period. */
export type AtlasPage = ReturnType<typeof emptyPage>;

function countUnder<T extends Tally>(
  tallies: Map<string, T>,
  Kind: new () => T,
  key: string | null | undefined,
  {mood}: Entry,
  sign: Sign,
) {
  if (!key) return undefined;
  const tally = tallies.get(key) ?? new Kind();
  tally.count(mood, sign);
  if (tally.entries) tallies.set(key, tally);
  else tallies.delete(key);
  return tally;
}

/** Running totals, kept an entry at a time so that reading them is never a scan. */
export class Atlas {
  readonly cities = createCityRegister();
  private pages = new Map<Period, AtlasPage>();

  /** A stay runs past `today`, so another day needs another count. */
  hasNightsAhead = false;

  constructor(readonly today = dateOf(LIMITS.latest)) {}

  /** A walk counts where its pin is, and a stay's nights as they pass. */
  count(whole: Entry, sign: Sign) {
    const isAhead = whole.lastDate !== null && whole.lastDate > this.today;
    const entry = isAhead ? {...whole, lastDate: this.today} : whole;
    this.hasNightsAhead ||= isAhead;
    const city = this.cities.of(entry)?.key;
    for (const period of periodsOf(entry)) {
      const page = this.page(period);
      const {first, last, nights} = visitIn(period, entry);
      page.all.count(entry.mood, sign);
      if (awaitsLookup(entry) && !entry.countryCode) page.unnamed += sign;
      page.nights += sign * nights;
      // Whole metres, since fractions would not cancel when counted out.
      page.distanceM += sign * metresWalked(entry);
      countUnder(page.month, Tally, monthOf(first), entry, sign);
      countUnder(page.weather, Tally, entry.weather, entry, sign);
      for (const place of [
        countUnder(page.country, PlaceTally, entry.countryCode, entry, sign),
        countUnder(page.city, PlaceTally, city, entry, sign),
      ]) {
        place?.countDay(first, sign);
        if (last !== first) place?.countDay(last, sign);
      }
      if (page.all.entries) this.pages.set(period, page);
      else this.pages.delete(period);
    }
  }

  page(period: Period) {
    return this.pages.get(period) ?? emptyPage();
  }

  /** Those that hold an entry, newest first. */
  years() {
    return [...this.pages.keys()]
      .filter(period => period !== ALL_TIME)
      .sort()
      .reverse();
  }
}
