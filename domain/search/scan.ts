import {dequal} from 'dequal';

import type {Corpus} from './corpus';
import {facetTests, type SearchFilter, type SearchSource} from './filter';
import type {Finder, Matcher, Names} from './matcher';
import {isSameTerm} from './terms';
import type {Entry} from '../records/schemas';

/** A diary at one moment, as its searches share it. */
export type Searchable = SearchSource & Names & {corpus: Corpus};

/** Few enough that a slice of work ends on time on a slow phone. */
export const ENTRIES_PER_STEP = 100;

/** One filter's pass over a timeline. It can be taken a few entries at a time. */
export class Scan {
  /** Those found so far, newest first. */
  readonly matches: Entry[] = [];
  /** Where each match stands in the timeline. */
  readonly positions: Int32Array;

  /** In each match's body, the last term stands no earlier than this. */
  private offsets: Int32Array;
  /** A finished scan whose matches are read in the timeline's place. */
  private wider?: Scan;
  private read = 0;
  private total: number;
  private tests: ReturnType<typeof facetTests>;
  private find?: Finder;
  private others: Finder[];
  private resumes: boolean;

  constructor(
    private filter: SearchFilter,
    private matchers: readonly Matcher[],
    private diary: Searchable,
    finished: readonly Scan[],
  ) {
    const {corpus} = diary;
    this.wider = finished.find(scan => scan.covers(this));
    this.total = (this.wider?.matches ?? corpus.timeline).length;
    this.positions = new Int32Array(this.total);
    this.offsets = new Int32Array(this.total);
    this.tests = facetTests(filter, diary);

    const last = this.matchers.at(-1);
    const known = this.wider?.matchers ?? [];
    this.find = last?.finderIn(corpus);
    this.others = this.matchers
      .slice(0, -1)
      .filter(({term}) => !known.some(other => isSameTerm(other.term, term)))
      .map(matcher => matcher.finderIn(corpus));
    // A word that has grown by a letter cannot stand before its beginning did.
    this.resumes = known.length > 0 && !!last?.narrows(known[known.length - 1]);
  }

  get isDone() {
    return this.read === this.total;
  }

  advance(count: number) {
    const end = Math.min(this.read + count, this.total);
    if (this.wider) this.narrow(this.wider, end);
    else this.readTimeline(end);
    this.read = end;
    // Kept, it would chain every scan ever made into memory.
    if (this.isDone) this.wider = undefined;
    return this;
  }

  *steps() {
    do yield this.advance(ENTRIES_PER_STEP);
    while (!this.isDone);
  }

  private readTimeline(end: number) {
    const {tests} = this;
    const {entries} = this.diary;
    for (let position = this.read; position < end; position++)
      if (!tests.length || tests.every(test => test(entries[position])))
        this.consider(position, 0);
  }

  private narrow({positions, offsets}: Scan, end: number) {
    for (let index = this.read; index < end; index++)
      this.consider(positions[index], this.resumes ? offsets[index] : 0);
  }

  private consider(position: number, from: number) {
    const {find, others, matches, diary} = this;
    if (find) {
      const text = diary.corpus.textAt(position);
      for (let index = 0; index < others.length; index++)
        if (others[index](text, 0) < 0) return;
      const offset = find(text, from);
      if (offset < 0) return;
      this.offsets[matches.length] = offset;
    }
    this.positions[matches.length] = position;
    matches.push(diary.entries[position]);
  }

  /** Whether all that the other scan can match is among this one's matches. */
  private covers(other: Scan) {
    return (
      this.matchers.every(wider =>
        other.matchers.some(matcher => matcher.narrows(wider)),
      ) && dequal(this.filter, {...other.filter, text: this.filter.text})
    );
  }
}
