import {MOOD_LOOKS} from '@/constants/looks';
import {PALETTES} from '@/constants/theme';

import {numberDay, type Chapter} from './headings';
import {colorOf, dottedList, markup, moodDot} from './markup';
import type {Book} from './planBook';
import type {Volume} from './volumes';
import {dayOfMonth, daysFrom, daysOfMonth, firstOfMonth} from '../../calendar';
import {metresWalked} from '../../entry';
import {countBy, sumBy} from '../../lists';
import type {Entry} from '../../records/schemas';
import {listFigures} from '../../story/figures';

const MAX_MONTHS = 13;
const MAX_DISCS = 39;
const NAMED_IN_CONTENTS = 3;
const {paper: UNWRITTEN, rail: NO_MOOD} = PALETTES.light;

/** What the entries have in a field, with how often, the commonest first. */
function tally<T>(entries: readonly Entry[], read: (entry: Entry) => T | null) {
  const counts = countBy<Entry, T>(entries, entry => read(entry) || null);
  return [...counts].sort((a, b) => b[1] - a[1]);
}

type ColorOfDay = (date: string) => string;

/** A row for each month, and a square for each day. */
function drawMonths({entries, story, formats}: Book, colorOfDay: ColorOfDay) {
  const months = Array.from({length: MAX_MONTHS + 1}, (_, later) =>
    firstOfMonth(story.first, later),
  ).filter(month => month <= entries[entries.length - 1].localDate);
  if (months.length > MAX_MONTHS) return undefined;

  return markup`<div class="days">${months.map(month => [
    markup`<span>${formats.month(month)}</span>`,
    daysOfMonth(month).map(
      date => markup`<i style="background: ${colorOfDay(date)}"></i>`,
    ),
  ])}</div>`;
}

/** Each day in the colour of its last mood: as a disc with its date, if they are few. */
function drawDays(book: Book) {
  const {first, days} = book.story;
  const colors = new Map<string, string>();
  for (const {localDate, mood} of book.entries)
    colors.set(
      localDate,
      mood ? colorOf(mood) : (colors.get(localDate) ?? NO_MOOD),
    );
  const colorOfDay: ColorOfDay = date => colors.get(date) ?? UNWRITTEN;
  if (days > MAX_DISCS) return drawMonths(book, colorOfDay);

  const discs = daysFrom(first, days).map(
    date =>
      markup`<b style="background: ${colorOfDay(date)}">${dayOfMonth(date)}</b>`,
  );
  return markup`<div class="dates" style="grid-template-columns: repeat(${Math.max(7, Math.ceil(days / 3))}, 1fr)">${discs}</div>`;
}

function drawTotals(book: Book) {
  const {story, journey, entries, formats} = book;
  const walked = sumBy(entries, metresWalked);
  const figures = [
    ...listFigures(story, journey, formats),
    ...(walked ? [{value: formats.distance(walked), unit: 'walked'}] : []),
  ];
  const moods = tally(entries, entry => entry.mood).map(
    ([mood, count]) =>
      markup`<li>${moodDot(mood)}${MOOD_LOOKS[mood].label} <b>${formats.number(count)}</b></li>`,
  );
  return markup`<section class="totals"><h2>In numbers<span>.</span></h2>
<ul class="figures">${figures.map(({value, unit}) => markup`<li><b>${value}</b>${unit}</li>`)}</ul>
<div class="moods"><p class="date">${moods.length ? 'How it felt' : 'Days written'}</p>${drawDays(book)}<ul>${moods}</ul></div></section>`;
}

/** A month is told by its towns, and a day by its titles if it has any. */
function describeChapter({entries, headed}: Chapter) {
  const titles = headed ? [] : tally(entries, entry => entry.title);
  return [...tally(entries, entry => entry.city), ...titles]
    .slice(0, NAMED_IN_CONTENTS)
    .map(([name]) => name);
}

function drawContents(book: Book, {pages}: Volume) {
  const firstPages = new Map<Entry, number>();
  for (const {pieces, number} of [...pages].reverse())
    for (const {entry} of pieces) firstPages.set(entry, number);

  const lines = book.chapters.map(chapter => {
    const entry = chapter.entries.find(one => firstPages.has(one));
    if (!entry) return undefined;
    const day = !chapter.headed && numberDay(book, entry);
    return markup`<li>${day && markup`<span class="date">${day}</span>`}<div><b>${chapter.name}</b>${dottedList(describeChapter(chapter))}</div><b>${firstPages.get(entry)}</b></li>`;
  });
  return markup`<section class="contents"><h2>Contents<span>.</span></h2><ul>${lines}</ul></section>`;
}

/** The whole book's totals, and the volume's own contents. */
export const drawSummaryPages = (book: Book, volume: Volume) =>
  markup`${drawTotals(book)}${drawContents(book, volume)}`;
