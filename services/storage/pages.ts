import type {KeyValueStore} from './keys';

const FORMAT = 1;

// Enough reads in flight to keep the disk busy while a page is parsed, and few
// enough that a large diary's text is never in memory twice.
const READ_AHEAD = 32;

/** Between a row and the JSON value that stands for it in a page. */
export type Packing<T> = {pack(row: T): unknown; unpack(stored: unknown): T};

type Content<T> = {rows: T[]; size: number};

const NOT_ASCII = /[\u0080-\uffff]+/g;
const WORTH_ESCAPING = 0.1;
const SAMPLE_EVERY = 31;

function isNearlyAscii(texts: string[]) {
  let samples = 0;
  let others = 0;
  for (const text of texts)
    for (let at = 0; at < text.length; at += SAMPLE_EVERY, samples++)
      if (text.charCodeAt(at) > 0x7f) others++;
  return others < samples * WORTH_ESCAPING;
}

function escapeUnits(units: string) {
  let escaped = '';
  for (let at = 0; at < units.length; at++)
    escaped += `\\u${units.charCodeAt(at).toString(16).padStart(4, '0')}`;
  return escaped;
}

/**
 * One curly quote sends a whole page through the slow UTF-8 decoder, which is
 * half the cost of loading it. So a page that is nearly ASCII is made wholly so.
 */
export function encodePage(rows: string[]) {
  const lines = isNearlyAscii(rows)
    ? rows.map(row => row.replace(NOT_ASCII, escapeUnits))
    : rows;
  return `{"format":${FORMAT},"rows":[${lines.join(',')}]}`;
}

async function readPage<T>(
  storage: KeyValueStore,
  key: string,
  readRow: (stored: unknown) => T,
): Promise<Content<T> | undefined> {
  try {
    const json = (await storage.getItem(key)) ?? '';
    const {format, rows} = JSON.parse(json);
    return format === FORMAT
      ? {rows: rows.map(readRow), size: json.length}
      : undefined;
  } catch {
    return undefined;
  }
}

/** Hands over each page in order, without content if it or a row cannot be read. */
export async function readPages<T>(
  storage: KeyValueStore,
  prefix: string,
  allKeys: readonly string[],
  readRow: (stored: unknown) => T,
  onPage: (number: number, content?: Content<T>) => void,
) {
  const numbers = allKeys
    .filter(key => key.startsWith(prefix))
    .map(key => Number(key.slice(prefix.length)))
    .sort((a, b) => a - b);
  const read = (number: number) => readPage(storage, prefix + number, readRow);

  const reads = numbers.slice(0, READ_AHEAD).map(read);
  for (const [index, number] of numbers.entries()) {
    onPage(number, await reads.shift());
    if (index + READ_AHEAD < numbers.length)
      reads.push(read(numbers[index + READ_AHEAD]));
  }
}
