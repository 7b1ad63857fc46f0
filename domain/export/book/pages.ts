import {escapeUTF8 as escaped} from 'entities/escape';

import {MOOD_LOOKS} from '@/constants/looks';

import type {Entry} from '../../records/schemas';
import {dateLine, factsOf, type Selection} from '../selection';
import {colorOf, drawing} from './drawing';
import {PAPER, STYLES} from './styles';

/** A JPEG, inlined because iOS prints no other kind. */
export type Picture = {
  base64: string;
  aspect: number;
  durationSec: number | null;
};

const COLUMN = PAPER.width - 2 * PAPER.margin;
const TALLEST_ROW = 230;
/** A row is full once its pictures are so many times as wide as they are tall. */
const FULL_ROW = 2;

function rowsOf(pictures: Picture[]) {
  const rows: {pictures: Picture[]; aspect: number}[] = [];
  for (const picture of pictures) {
    if (!rows.length || rows[rows.length - 1].aspect >= FULL_ROW)
      rows.push({pictures: [], aspect: 0});
    const row = rows[rows.length - 1];
    row.pictures.push(picture);
    row.aspect += picture.aspect;
  }
  return rows;
}

const figure = ({base64, aspect, durationSec}: Picture) =>
  `<figure style="flex: ${Math.round(aspect * 1000)}"><img alt="" src="data:image/jpeg;base64,${base64}">${
    durationSec === null
      ? ''
      : `<figcaption>Video · ${Math.ceil(durationSec)} s</figcaption>`
  }</figure>`;

const photos = (all: Picture[]) =>
  rowsOf(all).map(
    ({pictures, aspect}) =>
      `<div class="photos" style="max-width: ${Math.round(aspect * TALLEST_ROW)}pt">${pictures.map(figure).join('')}</div>`,
  );

export function article(
  selection: Selection,
  entry: Entry,
  pictures: Picture[],
  opensMonth: boolean,
) {
  const {title, body, mood, route, localDate} = entry;
  const facts = [
    mood &&
      `<span class="mood" style="background: ${colorOf(entry)}"></span>${MOOD_LOOKS[mood].label}`,
    ...factsOf(selection, entry).map(fact => `<bdi>${escaped(fact)}</bdi>`),
  ].filter(Boolean);
  return [
    '<article><header>',
    opensMonth && `<h2>${selection.formats.monthAndYear(localDate)}</h2>`,
    `<p class="date">${dateLine(selection, entry)}</p>`,
    title && `<h3 dir="auto">${escaped(title)}</h3>`,
    `<p class="facts">${facts.join(' · ')}</p></header>`,
    body.trim() && `<p class="words" dir="auto">${escaped(body.trim())}</p>`,
    route && `<div class="route">${drawing([entry], [COLUMN, 150])}</div>`,
    ...photos(pictures),
    '</article>',
  ]
    .filter(Boolean)
    .join('');
}

function cover({title, entries, formats}: Selection) {
  const days = [entries[0], entries[entries.length - 1]].map(({localDate}) =>
    formats.longDate(localDate),
  );
  // A year of routes would take long to draw, and be too small to see.
  const pins = entries.map(entry => ({...entry, route: null}));
  return `<section class="cover"><p class="wordmark">Inkmile<span>.</span></p>${drawing(pins, [284, 240])}<div><h1 dir="auto">${escaped(title)}</h1><p>${[...new Set(days)].join(' – ')}</p><p>${formats.entries(entries.length)}</p></div></section>`;
}

/** The policy lets the page run nothing and fetch nothing. */
export const bookPage = (selection: Selection, articles: string[]) =>
  `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escaped(selection.title)}</title><style>${STYLES}</style></head>
<body>${cover(selection)}${articles.join('\n')}</body></html>`;
