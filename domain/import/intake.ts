import {causeOf} from '../failure';
import type {Bundle} from './bundle';
import type {FoundEntry} from './found';
import {planEntry} from './parts';
import {skipEntry, type Plan} from './plan';
import type {Intake, ImportContext} from './reader';
import {measureVideos, needsMeasuring} from './videoLength';
import {charactersOf} from '../transfer/importable';
import {nameOf} from '../transfer/paths';
import {checkLimit} from '../transfer/unreadable';

type Source = {path: string; number: number};

/** Fills a plan with what the readers find in one file. */
export function createIntake(
  plan: Plan,
  bundle: Bundle,
  {userId, ...context}: ImportContext & {userId: string},
) {
  const numbers = new Map<string, number>();
  const held = {entries: 0, characters: 0};
  /** Entries that wait for their videos to be measured. */
  const waiting: {found: FoundEntry; source: Source}[] = [];

  function add(found: FoundEntry) {
    const planned = planEntry(found, userId);
    plan.entries.push(planned);
    for (const {entry} of planned.parts) held.characters += charactersOf(entry);
  }

  function skipOnFault({path, number}: Source, work: () => void) {
    try {
      work();
    } catch (error) {
      skipEntry(plan, `Entry ${number} of ${nameOf(path)}`, causeOf(error));
    }
    checkLimit('characters', held.characters);
  }

  const intake: Intake = {
    ...context,
    bundle,
    group: group => void plan.groups.push(group),
    pin: pin => void plan.pins.push(pin),
    omit: omission =>
      void (omission.kind === 'entry' ? plan.skipped : plan.unread).push(
        omission,
      ),
    entry(path, read, number = (numbers.get(path) ?? 0) + 1) {
      checkLimit('entries', ++held.entries);
      numbers.set(path, number);
      const source = {path, number};
      skipOnFault(source, () => {
        const found = read();
        for (const {file} of found.media ?? []) if (file) bundle.use(file);
        if (needsMeasuring(found)) waiting.push({found, source});
        else add(found);
      });
    },
  };

  /** Nothing of the work is kept unless all of it succeeds. */
  async function allOrNothing(work: () => unknown) {
    const lists = [plan.entries, plan.groups, plan.skipped, plan.unread];
    const lengths = lists.map(({length}) => length);
    try {
      await work();
      for (const {found, source} of waiting) {
        const measured = await measureVideos(found, context.job);
        skipOnFault(source, () => add(measured));
      }
    } catch (error) {
      lists.forEach((list, index) => (list.length = lengths[index]));
      throw error;
    } finally {
      waiting.length = 0;
    }
  }
  return {intake, allOrNothing};
}
