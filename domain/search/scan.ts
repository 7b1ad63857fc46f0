import {dequal} from 'dequal';

import type {Corpus, Folded} from './corpus';
import {isFiltering, passesFacets, type SearchFilter} from './filter';
import {finderOf, termsOf, type Finder} from './terms';
import type {Entry} from '../records/schemas';

/** One filter's pass over a timeline. It can be taken a few entries at a time. */
export class Scan {
  /** Those found so far, newest first. */
  readonly matches: Entry[] = [];
  readonly terms: string[];

  /** Each match's folded text, and where the last term first stands in it. */
  private texts: Folded[] = [];
  private offsets: Int32Array;
  /** A finished scan whose matches are read in the timeline's place. */
  private wider?: Scan;
  private read = 0;
  private total: number;
  private find: Finder;
  private others: Finder[];
  private resumes: boolean;

  constructor(
    private filter: SearchFilter,
    private corpus: Corpus,
    finished: readonly Scan[],
  ) {
    this.terms = termsOf(filter.text);
    this.wider = finished.find(scan => scan.covers(this));
    this.total = (this.wider?.matches ?? corpus.timeline).length;
    this.offsets = new Int32Array(this.total);

    const last = this.terms.at(-1) ?? '';
    const known = this.wider?.terms ?? [];
    this.find = finderOf(last);
    this.others = this.terms
      .slice(0, -1)
      .filter(term => !known.includes(term))
      .map(finderOf);
    // A word that has grown by a letter cannot stand before its beginning did.
    this.resumes = known.length > 0 && last.startsWith(known[known.length - 1]);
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

  private readTimeline(end: number) {
    const {filter, corpus, terms} = this;
    const hasFacets = isFiltering({...filter, text: ''});
    for (let index = this.read; index < end; index++) {
      const entry = corpus.timeline[index];
      if (hasFacets && !passesFacets(filter, entry)) continue;
      if (terms.length) this.consider(corpus.textAt(index), 0);
      else this.matches.push(entry);
    }
  }

  private narrow({texts, offsets}: Scan, end: number) {
    for (let index = this.read; index < end; index++)
      this.consider(texts[index], this.resumes ? offsets[index] : 0);
  }

  private consider(text: Folded, from: number) {
    const {others, matches} = this;
    for (let index = 0; index < others.length; index++)
      if (others[index](text, 0) < 0) return;
    const offset = this.find(text, from);
    if (offset < 0) return;
    this.offsets[matches.length] = offset;
    this.texts.push(text);
    matches.push(text.entry);
  }

  /** Whether all that the other scan can match is among this one's texts. */
  private covers(other: Scan) {
    return (
      this.terms.length > 0 &&
      this.terms.every(term =>
        other.terms.some(longer => longer.includes(term)),
      ) &&
      dequal(this.filter, {...other.filter, text: this.filter.text})
    );
  }
}
