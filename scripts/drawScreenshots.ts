// Takes the README's pictures from the sample diary, while `npm run dev` runs.
import {chromium, type Page} from '@playwright/test';
import path from 'node:path';

import {spaceOutClicks} from '@/e2e/support/tapPace';

import {PALETTES, type Scheme} from '../constants/theme';
import {PORTS} from '../dev/addresses';
import {launchOptions, PHONE} from './lib/chromium';

const GAP = 24;
/** Maps and pictures are drawn a little after their screen. */
const SETTLE_MS = 5000;
/** The sample diary draws its photos one by one, after it opens. */
const SAMPLE_MS = 30_000;
const SCHEMES = ['light', 'dark'] as const;

async function photograph(page: Page) {
  const shots: Record<Scheme, Buffer[]> = {light: [], dark: []};
  const press = (name: string | RegExp) =>
    page.getByRole('button', {name, exact: true}).click();
  const openTab = (name: string) => page.getByRole('tab', {name}).click();
  async function shoot() {
    for (const colorScheme of SCHEMES) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(SETTLE_MS);
      shots[colorScheme].push(await page.screenshot());
    }
  }

  // An edited file must not reload the page between two pictures.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  await page.goto(`http://localhost:${PORTS.app}`);
  await press('Continue with Google');
  await press('Sample diary');
  await page.getByRole('tab', {name: 'Map'}).waitFor();
  await page.waitForTimeout(SAMPLE_MS);
  await shoot();
  await openTab('Search');
  await press(/^Before the tour boats/);
  await press('Edit');
  await shoot();
  await press('Cancel');
  await press('Back');
  await openTab('Map');
  await press('Trips');
  await shoot();
  await press(/^Japan/);
  await shoot();
  await press('Back');
  await press('Back');
  await press('Atlas');
  await shoot();
  return shots;
}

async function drawStrip(strip: Page, colorScheme: Scheme, shots: Buffer[]) {
  const pictures = shots.map(
    shot =>
      `<img style="border-radius: 28px" src="data:image/png;base64,${shot.toString('base64')}">`,
  );

  await strip.setContent(
    `<main style="display: inline-flex; gap: ${GAP}px; padding: ${GAP}px; background: ${PALETTES[colorScheme].rail}">${pictures.join('')}</main>`,
  );
  await strip.locator('main').screenshot({
    path: path.join(__dirname, '../docs/screenshots', `${colorScheme}.png`),
  });
}

async function main() {
  const browser = await chromium.launch(launchOptions());
  try {
    const page = await browser.newPage(PHONE);
    await spaceOutClicks(page.context());
    const shots = await photograph(page);
    for (const scheme of SCHEMES)
      await drawStrip(await browser.newPage(), scheme, shots[scheme]);
  } finally {
    await browser.close();
  }
}

void main();
