import {Resvg} from '@resvg/resvg-js';
import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {MOOD_LOOKS} from '@/constants/looks';
import {PALETTES} from '@/constants/theme';

// The mark is a map pin that ends in a pen's nib, over the line that it has
// drawn. Coordinates are on a square of 1024, with 0, 0 at its centre.
const NIB = `M-9 232C-26 130-78 58-152-14A212 212 0 1 1 152-14C78 58 26 130 9 232
  V-96A70 70 0 1 0-9-96Z`;
const LINE = 'M0 290C-70 262-120 268-165 300S-255 340-300 296';

const {light, dark} = PALETTES;
const GOLD = MOOD_LOOKS.happy.color;

const mark = (nib: string, line: string, scale: number) => `
  <g transform="scale(${scale}) translate(0 16)">
    <path d="${LINE}" fill="none" stroke="${line}" stroke-width="38" stroke-linecap="round"/>
    <path d="M84 318h0M168 322h0M246 294h0" stroke="${line}" stroke-width="38" stroke-linecap="round"/>
    <path d="${NIB}" fill="${nib}"/>
  </g>`;

const GROUND = `
  <linearGradient id="sea" x2="0" y2="1">
    <stop stop-color="#1F8CA8"/><stop offset="1" stop-color="#0E4558"/>
  </linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#sea)"/>`;

// Android shows the middle 66 of an adaptive icon's 108 units for certain.
const ADAPTIVE = 0.62;

const PICTURES: Record<string, {size: number; svg: string}> = {
  icon: {size: 1024, svg: GROUND + mark(light.paper, GOLD, 0.96)},
  'adaptive-background': {size: 432, svg: GROUND},
  'adaptive-foreground': {size: 432, svg: mark(light.paper, GOLD, ADAPTIVE)},
  'adaptive-monochrome': {size: 432, svg: mark('#FFF', '#FFF', ADAPTIVE)},
  notification: {size: 96, svg: mark('#FFF', '#FFF', 1.3)},
  'splash-light': {size: 640, svg: mark(light.ink, light.accent, 1)},
  'splash-dark': {size: 640, svg: mark(dark.ink, dark.accent, 1)},
};

for (const [name, {size, svg}] of Object.entries(PICTURES)) {
  const picture = new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${svg}</svg>`,
    {fitTo: {mode: 'width', value: size}, font: {loadSystemFonts: false}},
  );
  writeFileSync(
    path.join(__dirname, '../assets', `${name}.png`),
    picture.render().asPng(),
  );
}
