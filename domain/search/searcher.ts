import type {Timeline} from '../timeline';
import {createCorpus} from './corpus';
import type {SearchFilter} from './filter';
import {Scan} from './scan';

/** Enough to backspace over a long word without reading the diary again. */
const REMEMBERED_SCANS = 16;

/**
 * There is no index to build or keep true. Each entry is folded once, and a
 * keystroke reads only the matches of an earlier one.
 */
export class Searcher {
  /** A scan does this for itself. Done beforehand, it spares the first keystroke. */
  readonly prepare = createCorpus();

  private timeline: Timeline = [];
  /** Latest first. */
  private scans: Scan[] = [];

  begin(timeline: Timeline, filter: SearchFilter) {
    const finished =
      timeline === this.timeline ? this.scans.filter(scan => scan.isDone) : [];
    const scan = new Scan(filter, timeline, this.prepare, finished);
    this.timeline = timeline;
    this.scans = [scan, ...finished].slice(0, REMEMBERED_SCANS);
    return scan;
  }
}
