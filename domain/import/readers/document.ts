import {isArchive, readArchive, readArchivedEntry} from './archive';
import {openJournal} from './dayOne';
import {readGpx} from './gpx';
import {isJourney, readJourney} from './journey';
import {isTrip, isTripTrack, readTrip, readTripTrack} from './polarsteps';
import type {Job} from '../../transfer/job';
import type {Member} from '../../transfer/member';
import {Unreadable} from '../../transfer/unreadable';
import type {Intake} from '../found';
import {isObject, readJson} from '../json';

export type Source = 'Day One' | 'Journey' | 'Polarsteps' | 'GPX' | 'Inkmile';

// Byte-order marks, white space, and the zeros of UTF-16.
const LEAD_IN = [0xef, 0xbb, 0xbf, 0xfe, 0xff, 0x20, 0x09, 0x0a, 0x0d, 0];

/** The document's first character, and all of its text in pieces. */
async function open(document: Member, job: Job) {
  const chunks = document.chunks();
  const first = await chunks.next();
  const decoder = new TextDecoder('utf-8', {fatal: true});
  const decode = (bytes: Uint8Array) => {
    try {
      return decoder.decode(bytes, {stream: true});
    } catch {
      throw new Unreadable('The text is not in UTF-8. Save it as UTF-8.');
    }
  };
  async function* texts() {
    for (let next = first; !next.done; next = await chunks.next()) {
      yield decode(next.value);
      await job.advance(next.value.length);
    }
  }
  const opening = first.done
    ? 0
    : first.value.find(byte => !LEAD_IN.includes(byte));
  return {
    opening: String.fromCharCode(opening ?? 0),
    texts: texts(),
    close: () => chunks.return(undefined),
  };
}

async function readJsonDocument(
  texts: AsyncIterable<string>,
  intake: Intake,
): Promise<Source | undefined> {
  let readDayOne: ReturnType<typeof openJournal> | undefined;
  let dated = false;
  // An entry speaks for itself, since the keys around the list come in any order.
  const root = await readJson(texts, item => {
    const keys = Object(item);
    if ('occurredAt' in keys) return readArchivedEntry(item, intake);
    dated ||= 'creationDate' in keys;
    (readDayOne ??= openJournal(intake))(item);
  });
  if (!isObject(root)) return;

  if (dated || ('metadata' in root && Array.isArray(root.entries)))
    return 'Day One';
  const reader = READERS.find(({recognises}) => recognises(root));
  reader?.read(root, intake);
  return reader?.source;
}

const READERS = [
  {source: 'Inkmile', recognises: isArchive, read: readArchive},
  {source: 'Journey', recognises: isJourney, read: readJourney},
  {source: 'Polarsteps', recognises: isTrip, read: readTrip},
  {source: 'Polarsteps', recognises: isTripTrack, read: readTripTrack},
] as const;

/** Goes by content alone. Undefined if no reader knows the document. */
export async function readDocument(
  intake: Intake,
  job: Job,
): Promise<Source | undefined> {
  const {opening, texts, close} = await open(intake.document, job);
  try {
    if (opening === '{') return await readJsonDocument(texts, intake);
    if (opening === '<' && (await readGpx(texts, intake))) return 'GPX';
  } finally {
    await close();
  }
}
