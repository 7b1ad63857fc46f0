import {Corpus} from './corpus';
import type {SearchFilter, SearchSource} from './filter';
import {Matcher} from './matcher';
import {listMonths, type Months} from './names';
import {Scan, type Searchable} from './scan';
import {termsOf} from './terms';

/** Enough to backspace over a long word without reading the diary again. */
const REMEMBERED_SCANS = 16;

/**
 * There is no index to store or keep true. Each entry is folded once, and a
 * keystroke reads only the matches of an earlier one.
 */
export class Searcher {
  private current?: {source: SearchSource; diary: Searchable};
  private knownMonths?: Months;
  /** Latest first. */
  private scans: Scan[] = [];

  /** `nameMonth` gives a date's month in the device's language. */
  constructor(private nameMonth?: (date: string) => string) {}

  private get months() {
    return (this.knownMonths ??= listMonths(this.nameMonth));
  }

  /** Another source object stands for a changed diary. */
  open(source: SearchSource) {
    if (source !== this.current?.source) {
      const {entries, groups, albums} = source;
      const earlier = this.current?.diary.corpus;
      const corpus =
        earlier?.timeline === entries ? earlier : new Corpus(entries, earlier);
      const diary = {entries, groups, albums, corpus, months: this.months};
      this.current = {source, diary};
      this.scans = [];
    }
    return this.current.diary;
  }

  matchersOf(query: string, groups: SearchSource['groups']) {
    return termsOf(query).map(
      term => new Matcher(term, {groups, months: this.months}),
    );
  }

  begin(source: SearchSource, filter: SearchFilter) {
    const diary = this.open(source);
    const finished = this.scans.filter(scan => scan.isDone);
    const scan = new Scan(
      filter,
      this.matchersOf(filter.text, diary.groups),
      diary,
      finished,
    );
    this.scans = [scan, ...finished].slice(0, REMEMBERED_SCANS);
    return scan;
  }
}
