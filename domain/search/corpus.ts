import type {Entry} from '../records/schemas';
import {newestFirst, type Timeline} from '../timeline';
import {fold} from './fold';

/** Parts the title from the place. No term holds it, so none runs across. */
export const FIELD_BREAK = '\x1f';

/** An entry's words, folded. Joining the body on would mean copying it. */
export type Folded = {entry: Entry; labels: string; body: string};

/**
 * A timeline's words, each entry and each place's name folded only once. They
 * stand by position: a WeakMap this large slows every garbage collection.
 */
export class Corpus {
  private texts: (Folded | undefined)[];
  private places = new Map<string, string>();

  constructor(
    readonly timeline: Timeline,
    earlier?: Corpus,
  ) {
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

  textAt(position: number) {
    return (this.texts[position] ??= this.foldEntry(this.timeline[position]));
  }

  private foldEntry(entry: Entry): Folded {
    const name = entry.placeName ?? '';
    let place = this.places.get(name);
    if (place === undefined) this.places.set(name, (place = fold(name)));
    return {
      entry,
      labels: entry.title
        ? [fold(entry.title), place].join(FIELD_BREAK)
        : place,
      body: fold(entry.body),
    };
  }
}
