import path from 'node:path';
import {parseArgs} from 'node:util';

import {dateOf, inZone, startOf} from '@/domain/dates';
import {partsOn} from '@/domain/import/parts';
import {planImport} from '@/domain/import/planFile';
import {createJob} from '@/services/slices';

import {openBytes} from './lib/fileBytes';

const USAGE = `Usage: npm run -s inspect -- FILE [--date YYYY-MM-DD]

Prints what importing FILE would add, as {entries, skipped}. The date is for
entries that have none, which the app asks about; it defaults to today.`;

const isDate = (text: string) =>
  !Number.isNaN(startOf(text)) && dateOf(startOf(text)) === text;

async function inspect() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {date: {type: 'string'}, help: {type: 'boolean'}},
  });
  if (values.help) return console.log(USAGE);
  const deviceZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const date = values.date ?? inZone(Date.now(), deviceZone).localDate;
  if (positionals.length !== 1 || !isDate(date)) throw new Error(USAGE);

  // npm runs a script in the project's root, wherever it was called.
  const file = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const bytes = await openBytes(file);
  const plan = await planImport(path.basename(file), bytes, {
    userId: 'inspect',
    deviceZone,
    job: createJob(),
  }).finally(bytes.close);

  const groups = new Map(plan.groups.map(({id, name}) => [id, name]));
  const entries = plan.entries.flatMap(planned =>
    partsOn(planned, date).map(({entry, media}, index) => {
      const {userId, updatedAt, deleted, ...fields} = entry;
      return {
        ...fields,
        group: groups.get(entry.groupId ?? '') ?? null,
        dateMissing: Boolean(planned.undatedIn),
        attachments: media.map(({id, kind, file}, order) => ({
          id,
          kind,
          order,
          bytes: file.size,
          file: file.path,
        })),
        leftOut: index ? [] : planned.leftOut,
      };
    }),
  );
  console.log(JSON.stringify({entries, skipped: plan.skipped}, null, 2));
}

inspect().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
