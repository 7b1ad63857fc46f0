import type {Entry} from '../records/schemas';
import {newestFirst, type Timeline} from '../timeline';
import {fold} from './fold';
import {foldCountry} from './names';
import {Vocabulary} from './vocabulary';

/** Parts two names. No term holds it, so none runs across. */
export const FIELD_BREAK = '\x1f';

/** Folded, and shared by all the entries that have these three names. */
export type FoldedPlace = {
  /** Counts up from 0, so that an answer for it can be kept in a list. */
  number: number;
  name: string;
  /** The city and the country. */
  area: string;
} & Pick<Entry, 'city' | 'countryCode'>;

/** An entry's words, folded. Joining them would mean copying the body. */
export type Folded = {
  entry: Entry;
  title: string;
  body: string;
  place: FoldedPlace;
  /** In the vocabulary, or 0 until that has read it. */
  number: number;
};

/**
 * A timeline's words, each entry and each place folded only once. They stand
 * by position: a WeakMap this large slows every garbage collection.
 */
export class Corpus {
  readonly vocabulary: Vocabulary;
  private texts: (Folded | undefined)[];
  private places: {
    byName: Map<string | null, FoldedPlace[]>;
    areas: Map<string, string>;
    count: number;
  };

  constructor(
    readonly timeline: Timeline,
    earlier?: Corpus,
  ) {
    this.vocabulary = earlier?.vocabulary ?? new Vocabulary();
    this.places = earlier?.places ?? {
      byName: new Map(),
      areas: new Map(),
      count: 0,
    };
    this.texts = new Array(timeline.length);
    let at = 0;
    earlier?.texts.forEach(text => {
      if (!text) return;
      while (
        at < timeline.length &&
        timeline[at] !== text.entry &&
        newestFirst(timeline[at], text.entry) < 0
      )
        at++;
      // An edit makes a new object, so a stale text is never carried over.
      if (timeline[at] === text.entry) this.texts[at++] = text;
    });
  }

  /** No place's number reaches this, even once every entry is folded. */
  get placeLimit() {
    return this.places.count + this.timeline.length;
  }

  /** Those of the entries folded so far. */
  get areas() {
    return this.places.areas.values();
  }

  textAt(position: number) {
    return (this.texts[position] ??= this.foldEntry(this.timeline[position]));
  }

  private foldEntry(entry: Entry): Folded {
    return {
      entry,
      title: entry.title ? fold(entry.title) : '',
      body: fold(entry.body),
      place: this.foldPlace(entry),
      number: 0,
    };
  }

  private foldPlace({placeName, city, countryCode}: Entry) {
    const {byName, areas} = this.places;
    let namesakes = byName.get(placeName);
    if (!namesakes) byName.set(placeName, (namesakes = []));
    for (const place of namesakes)
      if (place.city === city && place.countryCode === countryCode)
        return place;

    const key = [countryCode, city].join();
    const area =
      areas.get(key) ??
      [fold(city ?? ''), countryCode && foldCountry(countryCode)].join(
        FIELD_BREAK,
      );
    areas.set(key, area);
    const place = {
      number: this.places.count++,
      name: fold(placeName ?? ''),
      area,
      city,
      countryCode,
    };
    namesakes.push(place);
    return place;
  }
}

/** Asks each place only once, since thousands of entries may share one. */
export function oncePerPlace(
  corpus: Corpus,
  test: (place: FoldedPlace) => boolean,
) {
  const answers = new Int8Array(corpus.placeLimit);
  return (place: FoldedPlace) =>
    (answers[place.number] ||= test(place) ? 1 : -1) > 0;
}
