import {causeOf} from '../failure';
import {Bundle} from './bundle';
import type {FoundGroup, Intake, Omission} from './found';
import {labelOf, planEntry, type Planned} from './parts';
import type {Job} from '../transfer/job';
import {
  extensionOf,
  folderOf,
  nameOf,
  type Bytes,
  type Member,
} from '../transfer/member';
import {readDocument, type Source} from './readers/document';
import {checkLimit, OverLimit, Unreadable} from '../transfer/unreadable';

/** All that a file would add. Making it changes nothing. */
export type Plan = {
  sources: Source[];
  entries: Planned[];
  groups: FoundGroup[];
  skipped: Omission[];
};

type Options = {userId: string; deviceZone: string; job: Job};

const emptyPlan = (): Plan => ({
  sources: [],
  entries: [],
  groups: [],
  skipped: [],
});

export const foundIn = ({entries, skipped}: Plan) =>
  entries.length + skipped.length;

const skip = (plan: Plan, name: string, cause: string) =>
  plan.skipped.push({kind: 'entry', name, cause});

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
      try {
        plan.entries.push(planEntry(read(), userId));
      } catch (error) {
        const name = `Entry ${number} of ${nameOf(where.document.path)}`;
        skip(plan, name, causeOf(error));
      }
    },
  };
  const source = await readDocument(intake, job);
  return source ? {...plan, sources: [source]} : emptyPlan();
}

function append(plan: Plan, next: Plan, ids: Set<string>) {
  plan.sources = [...new Set([...plan.sources, ...next.sources])];
  for (const group of next.groups) plan.groups.push(group);
  for (const omission of next.skipped) plan.skipped.push(omission);
  for (const planned of next.entries) {
    const [{entry}] = planned.parts;
    if (ids.has(entry.id))
      skip(plan, labelOf(entry), 'The file holds it more than once.');
    else plan.entries.push(planned);
    ids.add(entry.id);
  }
}

/** Rejects with Unreadable if nothing in the file can be imported. */
export async function planImport(name: string, bytes: Bytes, options: Options) {
  const bundle = await Bundle.open(name, bytes, options.job);
  const textBytes = bundle.documents.reduce((sum, {size}) => sum + size, 0);
  checkLimit('textBytes', textBytes);
  options.job.begin(textBytes);

  const plan = emptyPlan();
  const ids = new Set<string>();
  const groupByFolder = new Map<string, FoundGroup>();
  let fault: Unreadable | undefined;
  for (const document of [...bundle.documents].sort(tracksLast)) {
    const folder = folderOf(document.path);
    const where = {document, bundle, groupBeside: groupByFolder.get(folder)};
    try {
      // Nothing of a document is kept until all of it has been read.
      const next = await planDocument(where, options, foundIn(plan));
      if (next.groups.length) groupByFolder.set(folder, next.groups[0]);
      append(plan, next, ids);
    } catch (error) {
      if (!(error instanceof Unreadable) || error instanceof OverLimit)
        throw error;
      fault ??= error;
      skip(plan, `All of ${nameOf(document.path)}`, error.message);
    }
  }
  if (!plan.sources.length) throw fault ?? new Unreadable(unrecognised(bundle));
  return plan;
}
