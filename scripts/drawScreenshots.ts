// Takes the README's pictures from the sample diary, while `npm run dev` runs.
import {chromium, type Browser, type Page} from '@playwright/test';
import path from 'node:path';

import {PALETTES, type Scheme} from '../constants/theme';
import {PORTS} from '../dev/addresses';
import {launchOptions, PHONE} from './lib/chromium';

const GAP = 24;
/** Maps and pictures are drawn a little after their screen. */
const SETTLE_MS = 4000;

async function photograph(page: Page) {
  const shots: Buffer[] = [];
  const press = (name: string | RegExp) =>
    page.getByRole('button', {name, exact: true}).click();
  const openTab = (name: string) => page.getByRole('tab', {name}).click();
  async function shoot() {
    await page.waitForTimeout(SETTLE_MS);
    shots.push(await page.screenshot());
  }

  await page.goto(`http://localhost:${PORTS.app}`);
  await press('Continue with Google');
  await press('Sample diary');
  await openTab('On This Day');
  await page.getByTestId('thumbnail').nth(2).locator('img').waitFor();
  await openTab('Map');
  await shoot();
  await openTab('On This Day');
  await shoot();
  await openTab('Search');
  await press(/^Before the tour boats/);
  await shoot();
  await press('Edit');
  await shoot();
  await press('Cancel');
  await press('Back');
  await openTab('Map');
  await press('Atlas');
  await shoot();
  return shots;
}

async function drawStrip(browser: Browser, colorScheme: Scheme) {
  const phone = await browser.newPage({...PHONE, colorScheme});
  // An edited file must not reload the page between two pictures.
  await phone.routeWebSocket(/\/(hot|message)\b/, () => {});
  const pictures = (await photograph(phone)).map(
    shot =>
      `<img style="border-radius: 28px" src="data:image/png;base64,${shot.toString('base64')}">`,
  );
  await phone.close();

  const strip = await browser.newPage();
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
    await drawStrip(browser, 'light');
    await drawStrip(browser, 'dark');
  } finally {
    await browser.close();
  }
}

void main();
