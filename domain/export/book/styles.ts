import {PALETTES} from '@/constants/theme';

/** In points, 72 to the inch. */
export type Paper = {width: number; height: number; margin: number};

/** A5. */
export const PAPER: Paper = {width: 420, height: 595, margin: 42};

const {paper, wash, rail, accent, ink, soft} = PALETTES.light;

// The cover is a little shorter than a page, so that it fits if iOS scales it up.
export const STYLES = `
@page {
  size: ${PAPER.width}pt ${PAPER.height}pt;
  margin: ${PAPER.margin}pt;
  @bottom-center { content: counter(page); font: 7.5pt system-ui, sans-serif; color: ${soft}; }
}
@page :first { @bottom-center { content: none; } }
* { margin: 0; box-sizing: border-box; }
body {
  font: 8pt/1.45 system-ui, sans-serif; color: ${ink}; overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
}
svg { display: block; width: 100%; }
polyline { fill: none; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
path { fill: none; stroke: ${accent}; stroke-opacity: 0.35; stroke-width: 0.8; stroke-linejoin: round; }
circle { stroke: ${paper}; stroke-width: 1.2; }

.cover {
  display: flex; flex-direction: column; justify-content: space-between; overflow: hidden;
  height: 472pt; padding: 26pt; border-radius: 14pt; background: ${wash}; break-after: page;
}
.wordmark { font-size: 13pt; font-weight: 800; }
.wordmark span { color: ${accent}; }
h1 { font-size: 28pt; line-height: 1.1; font-weight: 800; margin-bottom: 8pt; }
h1 ~ p { font-size: 9.5pt; color: ${soft}; }

h2 { font-size: 16pt; font-weight: 800; padding: 6pt 0 4pt; margin-bottom: 12pt; border-bottom: 1.5pt solid ${rail}; }
article { margin-bottom: 20pt; }
header { break-inside: avoid; break-after: avoid; }
.date { font-weight: 600; color: ${accent}; }
h3 { font-size: 12.5pt; line-height: 1.25; margin: 1pt 0 2pt; }
.facts, figcaption { color: ${soft}; }
.mood { display: inline-block; width: 6.5pt; height: 6.5pt; margin-right: 3pt; border-radius: 50%; }
.words { margin-top: 6pt; font: 10pt/1.5 Georgia, serif; white-space: pre-wrap; orphans: 2; widows: 2; }
.route, .photos { margin-top: 8pt; break-inside: avoid; }
.route { border-radius: 6pt; background: ${wash}; }
.photos { display: flex; gap: 4pt; }
.photos + .photos { margin-top: 4pt; }
.photos figure { min-width: 0; }
img { display: block; width: 100%; border-radius: 4pt; }
`;
