import {Bundle} from './bundle';
import {countAhead} from './countAhead';
import {openDocument} from './document';
import {mediaNamed} from './found';
import {createIntake} from './intake';
import {readJson} from './json';
import {emptyPlan, withoutRepeats} from './plan';
import type {Reader, ImportContext} from './reader';
import {READERS} from './readers';
import {MB} from '../limits';
import {sumBy} from '../lists';
import {type Bytes, type Member} from '../transfer/member';
import {extensionOf, nameOf} from '../transfer/paths';
import {checkLimit, OverLimit, Unreadable} from '../transfer/unreadable';

type Options = ImportContext & {userId: string};

const EXTENSIONS = READERS.flatMap(({extensions}) => extensions);

/** Larger JSON that no reader knows is not worth parsing to see if it is damaged. */
const WORTH_CHECKING = 4 * MB;

/** Also with a line of something else, such as a comment, put before it. */
const NEARLY_JSON = /^\s*((\/\/|\/\*|```).*[\r\n]\s*)?(\[\s*)?\{\s*"/;

/** The files of Excel and Numbers are ZIPs. */
const SPREADSHEET_PART = /^(xl\/workbook\.xml|Index\/Tables\/)/;

function unrecognised({members}: Bundle) {
  const hasFiles = (...extensions: string[]) =>
    members.some(({path}) => extensions.includes(extensionOf(path)));
  if (members.some(({path}) => SPREADSHEET_PART.test(path)))
    return 'It is a spreadsheet. Save it as CSV in UTF-8, and choose that.';
  if (hasFiles('zip'))
    return 'The ZIP holds another ZIP. Unpack it, and choose the one inside.';
  if (hasFiles('txt', 'md', 'csv', 'pdf', 'doentry'))
    return 'The ZIP holds no diary that Inkmile reads. A note needs a date in its name or front matter. If it comes from a diary app, export it again as JSON.';
  return 'It is not an export from Day One, Daylio, Google Timeline, Journey, Polarsteps, Strava or Inkmile, a GPX file or a dated note.';
}

/** Rejects with Unreadable if nothing in the file can be imported. */
export async function planImport(name: string, bytes: Bytes, options: Options) {
  const {job} = options;
  const bundle = await Bundle.open(name, bytes, job);
  const members = bundle.documents(EXTENSIONS);
  const textBytes = sumBy(members, member => member.size);
  checkLimit('textBytes', textBytes);
  job.begin(textBytes);

  const plan = emptyPlan();
  const {intake, allOrNothing} = createIntake(plan, bundle, options);
  const opened = new Map<Reader, ReturnType<Reader['open']>>();
  const sources = new Set<string>();

  async function read(member: Member) {
    const {size} = member;
    const document = await openDocument(member, job);
    const reader = READERS.find(
      each =>
        bundle.mayBe(member, each.extensions) &&
        each.recognises(document, bundle),
    );
    if (!reader) {
      // Damage may have hidden its format.
      if (NEARLY_JSON.test(document.head) && size <= WORTH_CHECKING)
        await readJson(document.texts);
      return job.advance(Math.max(0, size - document.head.length));
    }
    if (reader.entryMark)
      await countAhead(member, document, reader.entryMark, job);
    if (!opened.has(reader)) opened.set(reader, reader.open(intake));
    bundle.use(document);
    await allOrNothing(() => opened.get(reader)!.read(document));
    sources.add(reader.source);
  }

  let fault: Unreadable | undefined;
  for (const member of members) {
    if (bundle.isUsed(member)) continue;
    try {
      await read(member);
    } catch (error) {
      if (!(error instanceof Unreadable) || error instanceof OverLimit)
        throw error;
      fault ??= error;
      bundle.use(member);
      const name = `All of ${nameOf(member.path)}`;
      intake.omit({kind: 'entry', name, cause: error.message});
    }
  }
  if (!sources.size) throw fault ?? new Unreadable(unrecognised(bundle));
  for (const reading of opened.values())
    await allOrNothing(() => reading.finish?.());

  for (const {path} of bundle.unused())
    intake.omit({
      kind: mediaNamed(path).kind,
      name: path,
      cause: 'In the ZIP, but not part of any entry.',
    });
  return withoutRepeats({...plan, sources: [...sources]});
}
