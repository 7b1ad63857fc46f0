import type {Bytes} from '../transfer/member';

/** MP4 and QuickTime files are nested boxes. `body` is where the header ends. */
export type Box = {type: string; start: number; body: number; end: number};

/** So that a crafted file cannot keep the app reading. */
const MAX_BOXES = 4096;
const MAX_NOTE_BYTES = 2 ** 20;

const CONTAINERS = ['moov', 'trak', 'udta'];

export const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const uint64At = (view: DataView, offset: number) =>
  view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);

/** Null where no box starts: some cameras append data of their own. */
async function readBox(file: Bytes, start: number, limit: number) {
  const head = await file.read(start, Math.min(16, limit - start));
  if (head.length < 8) return null;
  const stated = viewOf(head).getUint32(0);
  // A size of 1 means that a longer one follows, and 0 "up to the end".
  const isLong = stated === 1 && head.length === 16;
  const body = start + (isLong ? 16 : 8);
  const end =
    start + (isLong ? uint64At(viewOf(head), 8) : stated || limit - start);
  const type = String.fromCharCode(...head.subarray(4, 8));
  return body <= end && end <= limit ? {type, start, body, end} : null;
}

/** Reads only forwards, and no further than it must. */
export async function findBox(
  file: Bytes,
  type: string,
  {body, end}: Pick<Box, 'body' | 'end'>,
) {
  for (let start = body, count = 0; count < MAX_BOXES; count++) {
    const box = await readBox(file, start, end);
    if (!box || box.type === type) return box;
    start = box.end;
  }
}

/** The boxes in a range, and those in the movie, its tracks and their notes. */
export async function listBoxes(file: Bytes, from = 0, to = file.size) {
  const boxes: Box[] = [];
  const ranges = [{body: from, end: to}];
  for (const {body, end} of ranges)
    for (let start = body; start < end && boxes.length < MAX_BOXES;) {
      const box = await readBox(file, start, end);
      if (!box) break;
      boxes.push(box);
      if (CONTAINERS.includes(box.type)) ranges.push(box);
      start = box.end;
    }
  return boxes;
}

export const readBody = (file: Bytes, {body, end}: Box) =>
  file.read(body, Math.min(end - body, MAX_NOTE_BYTES));

export const readText = async (file: Bytes, box: Box) =>
  new TextDecoder().decode(await readBody(file, box));
