import type {KeyValueStore} from './keys';
import {encodePage, readPages, type Packing} from './pages';

// In UTF-16 units, each at most 3 bytes, so a page stays far below the 2 MB
// that Android can read back. The gap between the two lets rows grow in place.
const FILL_TO = 100_000;
const SPILL_AT = 200_000;

type Page<T> = {number: number; rows: T[]; size: number};
type Line<T> = {row: T; json: string};
type Sheet<T> = {page: Page<T>; lines: Line<T>[]; size: number};

export type Stored<T> = {id: string; before?: T; after?: T};

/**
 * Rows by id, kept in numbered pages of bounded size, so that a write costs
 * one page however many there are. Memory changes only after the disk has.
 * A row only ever moves to a higher page, which is written first; so if a crash
 * leaves it in two, the higher is right. Run one write at a time.
 */
export class PagedTable<T> {
  /** Keys of the pages that could not be read. They are never written. */
  readonly damaged: string[] = [];
  /** Keys of all the pages. One that is emptied stays, so that none is ever missing by design. */
  readonly pageKeys = new Set<string>();
  /** Rows that a copy in a higher page hid when the table was loaded. */
  readonly shadowed: T[] = [];

  private slots = new Map<string, {row: T; page: Page<T>}>();
  /** Pages that still hold, on disk, a row that has moved on. */
  private untidy = new Set<Page<T>>();
  private last?: Page<T>;
  private nextNumber = 0;

  constructor(
    private storage: KeyValueStore,
    private prefix: string,
    private idOf: (row: T) => string,
    private packing: Packing<T> = {pack: row => row, unpack: row => row as T},
  ) {}

  async load(allKeys: readonly string[]) {
    await readPages(
      this.storage,
      this.prefix,
      allKeys,
      stored => this.readRow(stored),
      (number, content) => {
        this.nextNumber = number + 1;
        this.pageKeys.add(this.prefix + number);
        this.last = content && {number, ...content};
        if (!this.last) this.damaged.push(this.prefix + number);
        else
          for (const row of this.last.rows) {
            const hidden = this.indexRow(row, this.last);
            if (hidden) this.shadowed.push(hidden);
          }
      },
    );
    return this;
  }

  get(id: string) {
    return this.slots.get(id)?.row;
  }

  all() {
    const rows: T[] = [];
    this.slots.forEach(slot => rows.push(slot.row));
    return rows;
  }

  /**
   * Stores each row, or drops it if null. A write that fails may have stored
   * some pages: `onStored` has heard of exactly those rows.
   */
  async write(
    changes: ReadonlyMap<string, T | null>,
    onStored: (stored: Stored<T>) => void = () => {},
  ) {
    // Left in place, an old copy would come back once its row was dropped.
    for (const sheet of this.layOut(new Map(), [...this.untidy]))
      await this.store(sheet, onStored);

    const touched = [...changes.keys()].flatMap(
      id => this.slots.get(id)?.page ?? [],
    );
    for (const sheet of this.layOut(changes, touched))
      await this.store(sheet, onStored);
  }

  private readRow(stored: unknown) {
    const row = this.packing.unpack(stored);
    if (typeof this.idOf(row) !== 'string') throw new Error('It has no id.');
    return row;
  }

  private toLine(row: T): Line<T> {
    return {row, json: JSON.stringify(this.packing.pack(row))};
  }

  /** The pages to write, highest first. */
  private layOut(changes: ReadonlyMap<string, T | null>, touched: Page<T>[]) {
    const unplaced: Line<T>[] = [];
    for (const [id, row] of changes)
      if (row && !this.slots.has(id)) unplaced.push(this.toLine(row));

    const pages = new Set(touched);
    if (unplaced.length && this.last && this.last.size < FILL_TO)
      pages.add(this.last);

    const sheets = [...pages].map(page => {
      const sheet: Sheet<T> = {page, lines: [], size: 0};
      for (const old of page.rows) {
        const id = this.idOf(old);
        const row = changes.has(id) ? changes.get(id) : old;
        if (!row || this.slots.get(id)?.page !== page) continue;
        const line = this.toLine(row);
        if (!addLine(sheet, line, SPILL_AT)) unplaced.push(line);
      }
      return sheet;
    });

    let open = sheets.find(sheet => sheet.page === this.last);
    for (const line of unplaced) {
      if (open && addLine(open, line, FILL_TO)) continue;
      this.last = {number: this.nextNumber++, rows: [], size: 0};
      open = {page: this.last, lines: [line], size: line.json.length};
      sheets.push(open);
    }
    return sheets.sort((a, b) => b.page.number - a.page.number);
  }

  private async store(
    {page, lines, size}: Sheet<T>,
    onStored: (stored: Stored<T>) => void,
  ) {
    const key = this.prefix + page.number;
    await this.storage.setItem(key, encodePage(lines.map(line => line.json)));
    this.pageKeys.add(key);

    const dropped = new Set(page.rows.map(this.idOf));
    page.rows = lines.map(line => line.row);
    page.size = size;
    for (const after of page.rows) {
      const id = this.idOf(after);
      dropped.delete(id);
      const before = this.indexRow(after, page);
      if (before !== after) onStored({id, before, after});
    }
    for (const id of dropped) {
      const slot = this.slots.get(id);
      if (slot?.page !== page) continue;
      this.slots.delete(id);
      onStored({id, before: slot.row});
    }
    this.untidy.delete(page);
  }

  /** Returns the row that this one replaces. */
  private indexRow(row: T, page: Page<T>) {
    const id = this.idOf(row);
    const previous = this.slots.get(id);
    if (previous && previous.page !== page) this.untidy.add(previous.page);
    this.slots.set(id, {row, page});
    return previous?.row;
  }
}

/** An empty page takes any row, so that none is too long to store. */
function addLine<T>(sheet: Sheet<T>, line: Line<T>, limit: number) {
  if (sheet.lines.length && sheet.size + line.json.length > limit) return false;
  sheet.lines.push(line);
  sheet.size += line.json.length;
  return true;
}
