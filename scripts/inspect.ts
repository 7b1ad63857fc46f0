import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {parseArgs} from 'node:util';

import {dateOf, inZone, startOf} from '@/domain/dates';
import {
  applyChoices,
  defaultChoices,
  FUTURE_DATE,
} from '@/domain/import/choices';
import {partsOn} from '@/domain/import/parts';
import type {Plan} from '@/domain/import/plan';
import {planImport} from '@/domain/import/planFile';
import type {Point} from '@/domain/records/schemas';
import {createJob} from '@/services/slices';

import {openBytes} from './lib/fileBytes';

const USAGE = `Usage: npm run -s inspect -- FILE [--date YYYY-MM-DD] [--month-first]

Prints what importing FILE would add, as {entries, skipped, leftOut}. The options
answer what the app would ask: the date of entries that have none, which defaults
to today, and whether 01/02 is in January.`;

const isDate = (text: string) =>
  !Number.isNaN(startOf(text)) && dateOf(startOf(text)) === text;

/** Only a Timeline needs the place data, which is slow to load. */
async function lookUp(points: readonly Point[]) {
  const {lookUpAll} = await import('./lib/lookUpAll');
  return lookUpAll(points);
}

function* listEntries(plan: Plan, date: string) {
  const groups = new Map(plan.groups.map(({id, name}) => [id, name]));
  for (const planned of plan.entries)
    for (const [index, {entry, media}] of partsOn(planned, date).entries()) {
      const {userId, updatedAt, deleted, ...fields} = entry;
      yield {
        ...fields,
        group: groups.get(entry.groupId ?? '') ?? null,
        dateMissing: Boolean(planned.undatedIn),
        dateIfMonthFirst: planned.ifMonthFirst?.parts[0].entry.localDate,
        attachments: media.map(({id, kind, file}, order) => ({
          id,
          kind,
          order,
          bytes: file.size,
          file: file.path,
        })),
        leftOut: index ? [] : planned.leftOut,
      };
    }
}

/** An item at a time: all of a large plan would not fit in one string. */
function* asJson(lists: Record<string, Iterable<unknown>>) {
  let opening = '{';
  for (const [key, items] of Object.entries(lists)) {
    yield `${opening}\n  "${key}": [`;
    let comma = '';
    for (const item of items) {
      yield (
        comma + `\n${JSON.stringify(item, null, 2)}`.replaceAll('\n', '\n    ')
      );
      comma = ',';
    }
    yield comma ? '\n  ]' : ']';
    opening = ',';
  }
  yield '\n}\n';
}

async function inspect() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      date: {type: 'string'},
      'month-first': {type: 'boolean', default: false},
      help: {type: 'boolean'},
    },
  });
  if (values.help) return console.log(USAGE);
  const deviceZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const today = inZone(Date.now(), deviceZone).localDate;
  const {date = today, 'month-first': monthFirst} = values;
  if (positionals.length !== 1 || !isDate(date)) throw new Error(USAGE);
  if (date > today) throw new Error(FUTURE_DATE);

  // npm runs a script in the project's root, wherever it was called.
  const file = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const bytes = await openBytes(file);
  const whole = await planImport(path.basename(file), bytes, {
    userId: 'inspect',
    deviceZone,
    today,
    job: createJob(),
    placeless: [],
    lookUp,
  }).finally(bytes.close);

  const plan = applyChoices(whole, {...defaultChoices(date), monthFirst});
  const {skipped, unread: leftOut} = plan;
  await pipeline(
    asJson({entries: listEntries(plan, date), skipped, leftOut}),
    process.stdout,
  );
}

inspect().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
