import * as mdi from '@mdi/js';
import {Resvg} from '@resvg/resvg-js';
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {KIND_LOOKS, MOOD_LOOKS} from '@/constants/looks';
import {INK_ON_COLOR, PALETTES} from '@/constants/theme';
import {KINDS, MOODS} from '@/domain/records/schemas';
import {ROOT} from '@/scripts/lib/processes';
import {MARKERS, tintOf} from '@/services/map/markers';

const FOLDER = path.join(ROOT, 'assets/map');
const WHITE = PALETTES.light.paper;
const {pinRadius, badgeRadius, stopRadius, photoSide} = MARKERS;
const {ringRadius, ringWidth, ringSteps, density} = MARKERS;

const SOFT =
  '<filter id="soft" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="1.5"/></filter>';

/** A square picture with its origin in the middle. */
const picture = (radius: number, content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-radius} ${-radius} ${2 * radius} ${2 * radius}">${content}</svg>`;

function icon(name: string, size: number, color: string) {
  const key = `mdi-${name}`.replace(/-(.)/g, (_, first) => first.toUpperCase());
  return `<path d="${mdi[key as keyof typeof mdi]}" fill="${color}" transform="scale(${size / 24}) translate(-12 -12)"/>`;
}

const pin = (color: string, glyph: string) =>
  picture(
    pinRadius + 5,
    `${SOFT}
     <circle cy="1" r="${pinRadius}" opacity="0.3" filter="url(#soft)"/>
     <circle r="${pinRadius}" fill="${WHITE}"/>
     <circle r="${pinRadius - 2.5}" fill="${color}"/>${glyph}`,
  );

const badge = (name: string) =>
  picture(
    badgeRadius + 1,
    `<circle r="${badgeRadius}" fill="${INK_ON_COLOR}" stroke="${WHITE}" stroke-width="1.5"/>${icon(name, 13, WHITE)}`,
  );

const stop = (color: string) =>
  picture(
    stopRadius,
    `<circle r="${stopRadius - 1}" fill="${color}" stroke="${WHITE}" stroke-width="2"/>`,
  );

/** It lies over a square photo, and hides its corners. */
function frame(color: string) {
  const border = (
    grownBy: number,
    stroke: string,
    width: number,
    more = '',
  ) => {
    const half = photoSide / 2 + grownBy;
    return `<rect x="${-half}" y="${-half}" width="${2 * half}" height="${2 * half}" rx="${9 + grownBy}" fill="none" stroke="${stroke}" stroke-width="${width}" ${more}/>`;
  };
  return picture(
    photoSide / 2 + 9,
    SOFT +
      border(4, 'black', 3, 'opacity="0.3" filter="url(#soft)"') +
      border(3, WHITE, 4) +
      border(1, color, 3),
  );
}

function arc(color: string) {
  const radius = ringRadius - ringWidth / 2;
  // Runs on under the next step, so that no seam shows.
  const length = (2 * Math.PI * radius) / ringSteps + 1;
  return picture(
    ringRadius + 1,
    `<circle r="${radius}" fill="none" stroke="${color}" stroke-width="${ringWidth}" stroke-dasharray="${length} 999" transform="rotate(-90)"/>`,
  );
}

const tints = [
  ...MOODS.map(mood => ({
    ...tintOf(mood, 'light'),
    glyph: icon(MOOD_LOOKS[mood].icon, 22, INK_ON_COLOR),
  })),
  ...(['light', 'dark'] as const).map(scheme => ({
    ...tintOf(null, scheme),
    glyph: icon('map-marker', 22, PALETTES[scheme].paper),
  })),
];

const pictures = [
  ...tints.map(({name, color, glyph}) => [`pin-${name}`, pin(color, glyph)]),
  ...tints.map(({name, color}) => [`arc-${name}`, arc(color)]),
  ...tints.map(({name, color}) => [`stop-${name}`, stop(color)]),
  ...tints.map(({name, color}) => [`frame-${name}`, frame(color)]),
  ...KINDS.filter(kind => kind !== 'moment').map(kind => [
    `kind-${kind}`,
    badge(KIND_LOOKS[kind].icon),
  ]),
];

rmSync(FOLDER, {recursive: true, force: true});
mkdirSync(FOLDER, {recursive: true});
for (const [name, svg] of pictures) {
  const image = new Resvg(svg, {
    fitTo: {mode: 'zoom', value: density},
    font: {loadSystemFonts: false},
  });
  writeFileSync(path.join(FOLDER, `${name}.png`), image.render().asPng());
}
writeFileSync(
  path.join(FOLDER, 'index.ts'),
  `// Written by scripts/map/drawMarkers.ts.
export const MARKER_IMAGES = {
${pictures.map(([name]) => `  '${name}': require('./${name}.png'),`).join('\n')}
};
`,
);
