import type {Timeline} from '../timeline';
import {Corpus} from './corpus';
import type {SearchFilter} from './filter';
import {Scan} from './scan';

/** Enough to backspace over a long word without reading the diary again. */
const REMEMBERED_SCANS = 16;

/**
 * There is no index to build or keep true. Each entry is folded once, and a
 * keystroke reads only the matches of an earlier one.
 */
export class Searcher {
  private corpus = new Corpus([]);
  /** Latest first. */
  private scans: Scan[] = [];

  corpusOf(timeline: Timeline) {
    if (timeline !== this.corpus.timeline) {
      this.corpus = new Corpus(timeline, this.corpus);
      this.scans = [];
    }
    return this.corpus;
  }

  begin(timeline: Timeline, filter: SearchFilter) {
    const corpus = this.corpusOf(timeline);
    const finished = this.scans.filter(scan => scan.isDone);
    const scan = new Scan(filter, corpus, finished);
    this.scans = [scan, ...finished].slice(0, REMEMBERED_SCANS);
    return scan;
  }
}
