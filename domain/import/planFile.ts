import {Bundle} from './bundle';
import type {FoundGroup, Intake} from './found';
import {addEntry, emptyPlan, withoutRepeats, type Plan} from './plan';
import type {Job} from '../transfer/job';
import {
  extensionOf,
  folderOf,
  nameOf,
  type Bytes,
  type Member,
} from '../transfer/member';
import {readDocument} from './readers/document';
import {checkLimit, OverLimit, Unreadable} from '../transfer/unreadable';

type Options = {userId: string; deviceZone: string; job: Job};

const foundIn = ({entries, skipped}: Plan) => entries.length + skipped.length;

const isTrack = ({path}: Member) => Number(/locations\.json$/i.test(path));

/** A Polarsteps track joins its trip's group, so it is read after the trip. */
const tracksLast = (a: Member, b: Member) => isTrack(a) - isTrack(b);

function unrecognised({members}: Bundle) {
  const hasFiles = (...extensions: string[]) =>
    members.some(({path}) => extensions.includes(extensionOf(path)));
  if (hasFiles('zip'))
    return 'The ZIP holds another ZIP. Unpack it, and choose the one inside.';
  if (hasFiles('txt', 'md', 'csv', 'pdf', 'doentry'))
    return 'The ZIP holds no diary in JSON or GPX. Export it again as JSON.';
  return 'It is not an export from Day One, Journey, Polarsteps or Inkmile, or a GPX file.';
}

/** A document's own plan. `before` entries have been found in earlier ones. */
async function planDocument(
  where: Pick<Intake, 'document' | 'bundle' | 'groupBeside'>,
  {userId, deviceZone, job}: Options,
  before: number,
) {
  const plan = emptyPlan();
  const intake: Intake = {
    ...where,
    deviceZone,
    group: group => void plan.groups.push(group),
    entry(read) {
      const number = foundIn(plan) + 1;
      checkLimit('entries', before + number);
      addEntry(
        plan,
        userId,
        read,
        () => `Entry ${number} of ${nameOf(where.document.path)}`,
      );
    },
  };
  const source = await readDocument(intake, job);
  return source ? {...plan, sources: [source]} : emptyPlan();
}

/** Rejects with Unreadable if nothing in the file can be imported. */
export async function planImport(name: string, bytes: Bytes, options: Options) {
  const bundle = await Bundle.open(name, bytes, options.job);
  const textBytes = bundle.documents.reduce((sum, {size}) => sum + size, 0);
  checkLimit('textBytes', textBytes);
  options.job.begin(textBytes);

  const plan = emptyPlan();
  const groupByFolder = new Map<string, FoundGroup>();
  let fault: Unreadable | undefined;
  for (const document of [...bundle.documents].sort(tracksLast)) {
    const folder = folderOf(document.path);
    const where = {document, bundle, groupBeside: groupByFolder.get(folder)};
    try {
      // Nothing of a document is kept until all of it has been read.
      const next = await planDocument(where, options, foundIn(plan));
      if (next.groups.length) groupByFolder.set(folder, next.groups[0]);
      plan.sources = [...new Set([...plan.sources, ...next.sources])];
      for (const group of next.groups) plan.groups.push(group);
      for (const omission of next.skipped) plan.skipped.push(omission);
      for (const planned of next.entries) plan.entries.push(planned);
    } catch (error) {
      if (!(error instanceof Unreadable) || error instanceof OverLimit)
        throw error;
      fault ??= error;
      plan.skipped.push({
        kind: 'entry',
        name: `All of ${nameOf(document.path)}`,
        cause: error.message,
      });
    }
  }
  if (!plan.sources.length) throw fault ?? new Unreadable(unrecognised(bundle));
  return withoutRepeats(plan);
}
