import type {Entry} from '../records/schemas';
import {newestFirst, type Timeline} from '../timeline';
import {fold} from './fold';
import {foldCountry} from './names';
import {Vocabulary} from './vocabulary';

/** Parts two names. No term holds it, so none runs across. */
export const FIELD_BREAK = '\x1f';

/** Folded, and shared by all the entries that have it. */
type FoldedName = {
  text: string;
  /** Counts up from 0, so that an answer for it can be kept in a list. */
  number: number;
};

/** An entry's words, folded. Joining them would mean copying the body. */
export type Folded = {
  entry: Entry;
  title: string;
  body: string;
  place: FoldedName;
  /** The city and the country. */
  area: FoldedName;
  /** In the vocabulary, or 0 until that has read it. */
  number: number;
};

function foldOnce(
  known: Map<string, FoldedName>,
  key: string,
  foldKey: (key: string) => string,
) {
  let name = known.get(key);
  if (!name) known.set(key, (name = {text: foldKey(key), number: known.size}));
  return name;
}

/** From a country's code, or two spaces, followed by a city. */
const foldArea = (key: string) =>
  fold(key.slice(2)) + FIELD_BREAK + foldCountry(key.slice(0, 2));

/**
 * A timeline's words, each entry and each place folded only once. They stand
 * by position: a WeakMap this large slows every garbage collection.
 */
export class Corpus {
  readonly vocabulary: Vocabulary;
  private texts: (Folded | undefined)[];
  private names: Record<'places' | 'areas', Map<string, FoldedName>>;

  constructor(
    readonly timeline: Timeline,
    earlier?: Corpus,
  ) {
    this.vocabulary = earlier?.vocabulary ?? new Vocabulary();
    this.names = earlier?.names ?? {places: new Map(), areas: new Map()};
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

  /** The cities and countries of the entries folded so far. */
  get areas() {
    return Array.from(this.names.areas.values(), ({text}) => text);
  }

  textAt(position: number) {
    return (this.texts[position] ??= this.foldEntry(this.timeline[position]));
  }

  /** Tests each place, or each area, only once: thousands of entries may share one. */
  oncePer(kind: keyof Corpus['names'], test: (name: string) => boolean) {
    const answers = new Int8Array(this.names[kind].size + this.timeline.length);
    return ({text, number}: FoldedName) =>
      (answers[number] ||= test(text) ? 1 : -1) > 0;
  }

  private foldEntry(entry: Entry): Folded {
    const {title, body, placeName, city, countryCode} = entry;
    const {places, areas} = this.names;
    return {
      entry,
      title: title ? fold(title) : '',
      body: fold(body),
      place: foldOnce(places, placeName ?? '', fold),
      area: foldOnce(areas, `${countryCode ?? '  '}${city ?? ''}`, foldArea),
      number: 0,
    };
  }
}
