import {findHeader, readTable, type TableRow} from './csv';
import {createIdMaker, describeLogged} from './daylio';
import {createDayReader, readClock, type Days} from './days';
import {createDetailNamer} from './details';
import {NOON_MS, startOf, wallInZone} from '../../dates';
import {Unreadable} from '../../transfer/unreadable';
import {readWholeText} from '../document';
import type {FoundEntry} from '../found';
import type {Reader} from '../reader';

const COLUMNS = ['mood'];

const detailsOf = createDetailNamer([
  ...COLUMNS,
  ...['full_date', 'year', 'date', 'weekday', 'time'],
  ...['activities', 'scales', 'note_title', 'note'],
]);

/** Before 2019 there was only a year, and a day with its month spelled out. */
const dateTextOf = ({full_date, year = '', date = ''}: TableRow) =>
  full_date ?? `${year} ${date}`.trim();

/** A spreadsheet rewrites the full date, but "April 12" beside it still shows the day. */
function narrow(days: Days, {full_date, date = ''}: TableRow) {
  const numbers = date.match(/\d+/g) ?? [];
  const shown = days.filter(day => Number(day.slice(8)) === Number(numbers[0]));
  return full_date && numbers.length === 1 && shown.length ? shown : days;
}

const listOf = (cell = '') =>
  cell
    .split('|')
    .map(item => item.trim())
    .filter(Boolean);

function createRowReader(rows: TableRow[], today: string, zone: string) {
  const readDays = createDayReader(rows.map(dateTextOf), today);
  // Each reading of the dates counts its own turns within a minute.
  const idMakers = [createIdMaker(), createIdMaker()];

  return (row: TableRow): FoundEntry => {
    const days = narrow(readDays(dateTextOf(row)), row);
    const clock = row.time ? readClock(row.time) : NOON_MS;
    if (!days.length)
      throw new Unreadable('Its date cannot be read. Write it as 2024-12-31.');
    if (Number.isNaN(clock))
      throw new Unreadable('Its time cannot be read. Write it as 20:39.');

    const [dayFirst, monthFirst] = idMakers.map((makeId, reading) => {
      const wall = startOf(days[reading] ?? days[0]) + clock;
      return {id: makeId(wall), when: wallInZone(wall, zone)};
    });
    return {
      ...dayFirst,
      ...describeLogged({
        mood: row.mood,
        activities: listOf(row.activities),
        scales: listOf(row.scales),
        title: row.note_title,
        note: row.note,
      }),
      ifMonthFirst: days.length > 1 ? monthFirst : undefined,
      details: detailsOf(row),
    };
  };
}

export const daylioCsv: Reader = {
  source: 'Daylio',
  extensions: ['csv', 'tsv'],
  recognises: ({head}) =>
    findHeader(head, COLUMNS)?.keys.some(key =>
      /^(full_date|year)$/.test(key),
    ) ?? false,

  open: intake => ({
    async read(document) {
      const rows = [...readTable(await readWholeText(document), COLUMNS)];
      const readRow = createRowReader(rows, intake.today, intake.deviceZone);
      // Daylio writes the newest first.
      for (let number = rows.length; number > 0; number--) {
        intake.entry(document.path, () => readRow(rows[number - 1]), number);
        await intake.job.advance(0);
      }
    },
  }),
};
