import {MAP_COLORS, PALETTES} from '@/constants/theme';

import {markup, type Markup} from './markup';
import {COVER, SPACE, TYPE, type BookPaper, type Type} from './paper';

const {paper: white, wash, rail, divider, accent, ink, soft} = PALETTES.light;
const {land, water, line: coast} = MAP_COLORS.light;

/** Pictures give up as much as this of their height to words that run long. */
const MAX_SHRINK = 0.7;

// No box that holds words has a fixed height or hides what overflows. If the
// pictures have given all they can, the page runs on to another sheet.
//
// A page's width is stated because iOS shrinks a wider page to fit its paper,
// which makes a point there as long as it is on Android.
function stylesFor({width, height, margin, scale}: BookPaper) {
  const u = (units: number) => `${+(units * scale).toFixed(2)}pt`;
  const font = (size: number, line: number) =>
    `font-size: ${u(size)}; line-height: ${u(line)};`;
  const set = ({size, line, above}: Type) =>
    `${font(size, line)} margin-top: ${u(above)};`;

  return `
@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
* { margin: 0; padding: 0; box-sizing: border-box; }
body {
  font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif; ${font(7.5, 11)}
  color: ${soft}; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
section { display: flex; flex-direction: column; width: ${width - 2 * margin}pt; min-height: ${height - 2 * margin - 2}pt; }
section + section { break-before: page; }
b, h2, h3 { color: ${ink}; }
ul { list-style: none; }
li, figure { break-inside: avoid; }
figure { position: relative; overflow: hidden; }
figure > img, figure > svg { position: absolute; width: 100%; height: 100%; object-fit: contain; }
footer { display: flex; justify-content: space-between; align-items: baseline; }
h1, h2, h3, .figures b { font-weight: 800; letter-spacing: -0.025em; }
h2 { ${set(TYPE.chapter)} }
h2 span { color: ${accent}; }
.date { ${set(TYPE.date)} font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; color: ${accent}; }
.dot { display: inline-block; flex: none; width: ${u(6)}; height: ${u(6)}; margin-right: ${u(4)}; border-radius: 50%; }

.cover, .places { width: ${width}pt; min-height: ${height - 0.5}pt; }
.cover { padding: ${COVER.border * width}pt; background: ${ink}; color: ${PALETTES.dark.soft}; ${font(9, 12)} }
.cover figure { flex: 99 0 0; background: ${accent}; }
.cover img { object-fit: cover; }
.cover div { flex: 1 0 auto; padding: ${u(22)} ${u(6)} ${u(10)}; }
.cover h1 { line-height: 1.08; color: ${white}; }
.cover p { ${font(12, 16)} margin-top: ${u(8)}; }
.cover footer { padding: 0 ${u(6)}; }
.cover b { font-size: ${u(12)}; font-weight: 800; color: ${white}; }
.cover p, .cover span { color: ${PALETTES.dark.accent}; }

.places figure { flex: 1 0 0; }
.places > div { padding: ${u(22)} ${u(35)} ${u(24)}; }
.places ul { display: grid; grid-template-columns: repeat(3, 1fr); gap: ${u(5)} ${u(8)}; margin: ${u(12)} 0 ${u(14)}; }
.places li { display: flex; align-items: baseline; }
.places b { display: block; font-size: ${u(9)}; }
.places footer { font-size: ${u(6.5)}; }
.map { background: ${water}; }
.map circle { stroke: ${white}; stroke-width: 2.5; }
.map .name { stroke: ${land}; stroke-width: 4; }
path { fill: none; stroke-linecap: round; stroke-linejoin: round; }
.land { fill: ${land}; stroke: ${coast}; stroke-width: 0.7; }
.legs { stroke: ${accent}; stroke-width: 3.2; stroke-dasharray: 0.1 7; }
.name { font-weight: 700; fill: ${ink}; paint-order: stroke; stroke-linejoin: round; }

.figures { flex: 1 0 auto; display: grid; grid-template-columns: 1fr 1fr; gap: 0 ${u(18)}; margin: ${u(14)} 0; }
.figures li { display: flex; flex-direction: column; justify-content: center; padding: ${u(10)} 0; border-top: ${u(0.6)} solid ${rail}; ${font(10, 13)} }
.figures b { display: block; ${font(28, 32)} color: ${accent}; }
.moods { padding: ${u(16)}; border-radius: ${u(8)}; background: ${wash}; break-inside: avoid; }
.moods ul { display: flex; flex-wrap: wrap; gap: ${u(3)} ${u(12)}; margin-top: ${u(10)}; }
.days { display: grid; grid-template-columns: auto repeat(31, 1fr); gap: ${u(1.6)}; margin-top: ${u(8)}; ${font(6.5, 8)} }
.days span { grid-column: 1; padding-right: ${u(4)}; white-space: nowrap; }
.dates { display: grid; gap: ${u(6)}; margin-top: ${u(10)}; }
.dates b { display: grid; place-items: center; aspect-ratio: 1; border-radius: 50%; font-size: ${u(10)}; }
.days i { border-radius: ${u(2)}; }

.contents { display: block; }
.contents ul { margin-top: ${u(14)}; }
.contents li { display: flex; align-items: baseline; gap: ${u(10)}; padding: ${u(6)} 0; border-top: ${u(0.6)} solid ${divider}; }
.contents .date { min-width: ${u(32)}; }
.contents div { flex: 1; }
.contents b { display: block; ${font(10, 13)} }

nav { display: flex; align-items: center; gap: ${u(8)}; margin-bottom: ${u(SPACE.runningHead - 11)}; font-size: ${u(7)}; }
nav > div { flex: 1; background: ${divider}; }
nav div div { position: relative; height: ${u(0.75)}; background: ${accent}; }
nav div div::after { content: ''; position: absolute; right: 0; top: ${u(-1.5)}; width: ${u(3.75)}; height: ${u(3.75)}; border-radius: 50%; background: ${accent}; }
header ~ header { margin-top: ${u(SPACE.betweenEntries / 2)}; padding-top: ${u(SPACE.betweenEntries / 2 - 1)}; border-top: 0.75pt solid ${divider}; }
header { break-inside: avoid; }
header h2 { margin-bottom: ${u(SPACE.underChapter)}; }
h3 { ${set(TYPE.title)} }
.facts { ${set(TYPE.facts)} }
.words {
  font-family: Georgia, 'Noto Serif', serif; ${set(TYPE.words)} color: ${ink};
  white-space: pre-wrap; tab-size: 4; unicode-bidi: plaintext; text-align: start;
}
.pictures { position: relative; overflow: hidden; flex: 1 0 0; min-height: calc(var(--height) * ${(1 - MAX_SHRINK).toFixed(2)}); max-height: var(--height); margin-top: ${u(SPACE.abovePictures)}; break-inside: avoid; }
.pictures > div { position: absolute; width: 100%; height: 100%; display: flex; justify-content: center; }
.pictures div div { position: relative; height: 100%; }
.pictures figure { position: absolute; }
figcaption { position: absolute; left: ${u(5)}; bottom: ${u(5)}; padding: ${u(1)} ${u(6)}; border-radius: ${u(7)}; background: ${white}; color: ${ink}; }

.walk { background: ${wash}; font-size: 7px; fill: ${soft}; }
.walk .name { stroke: ${wash}; stroke-width: 2.5; }
.squares { stroke: ${rail}; stroke-width: 0.4; }
.casing { stroke: ${white}; stroke-width: 5.5; }
.route { stroke-width: 2.8; }
.start { fill: ${white}; stroke: ${ink}; stroke-width: 1.4; }
.end { fill: ${ink}; stroke: ${white}; }
.scale { stroke: ${ink}; stroke-width: 0.8; }
.length { font-size: 8.5px; font-weight: 700; fill: ${ink}; }
`;
}

/** Some pages as HTML to print. Its policy lets it run nothing and fetch nothing. */
export const toDocument = (title: string, paper: BookPaper, pages: Markup[]) =>
  markup`<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${title}</title><style>${{source: stylesFor(paper)}}</style></head><body>${pages}</body></html>`
    .source;
