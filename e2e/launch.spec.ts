import {anEntry} from '@/__tests__/support/entries';
import {PORTS} from '@/dev/addresses';

import {button, cards, openTab, signIn, text} from './support/actions';
import {drawnPins} from './support/map';
import {expect, test} from './support/test';

const WHITE = 'rgb(255, 255, 255)';
const BLACK = 'rgb(0, 0, 0)';

const expectPaper = (page, color) =>
  expect(page.getByRole('tablist').locator('../..')).toHaveCSS(
    'background-color',
    color,
  );

/** Notes, for each frame from the first, the brightest wide surface in it. */
function watchFrames() {
  window.frameBrightness = [];
  const look = () => {
    const surfaces = [...document.querySelectorAll('html, body, div')]
      .filter(element => element.clientWidth > innerWidth / 2)
      .map(element =>
        getComputedStyle(element)
          .backgroundColor.match(/[\d.]+/g)
          .map(Number),
      )
      .filter(([, , , alpha]) => alpha !== 0);
    // With nothing painted, the browser's own white shows.
    window.frameBrightness.push(
      surfaces.length ? Math.max(...surfaces.map(([red]) => red)) : 255,
    );
    requestAnimationFrame(look);
  };
  requestAnimationFrame(look);
}

test('acceptance 10: with Dark chosen on a light device, a relaunch is dark from its first frame', async ({
  openDevice,
}) => {
  const {page} = await openDevice({colorScheme: 'light'});
  await openTab(page, 'Settings');
  await expectPaper(page, WHITE);
  await page.getByRole('radio', {name: 'Dark'}).click();
  await expectPaper(page, BLACK);

  await page.addInitScript(watchFrames);
  await page.goto('/');
  await expect(text(page, 'Long-press the map')).toBeVisible();
  const frames = await page.evaluate(() => window.frameBrightness);
  expect(frames.length).toBeGreaterThan(1);
  expect(Math.max(...frames)).toBeLessThan(128);
});

test('the System theme follows the device live', async ({openDevice}) => {
  const {page} = await openDevice({colorScheme: 'light'});
  await expectPaper(page, WHITE);
  await page.emulateMedia({colorScheme: 'dark'});
  await expectPaper(page, BLACK);
});

test('a stored session opens the Map with its pins on a link that hangs', async ({
  openDevice,
}) => {
  const {page} = await openDevice({entries: [anEntry()]});
  const backEnd = [PORTS.auth, PORTS.firestore, PORTS.functions];
  await page.route(
    url => backEnd.includes(Number(url.port)),
    () => {},
  );
  await page.reload();
  await expect(button(page, 'Write here')).toBeVisible();
  await expect.poll(() => drawnPins(page)).toHaveLength(1);
});

test('a cancelled sign-in says so, and the sample diary has memories of today', async ({
  openDevice,
}) => {
  const {page} = await openDevice({signedIn: false});
  await button(page, 'Continue with Google').click();
  await button(page, 'Close').click();
  await expect(text(page, 'Sign-in failed, try again')).toBeVisible();

  await signIn(page, 'Sample diary');
  await openTab(page, 'On This Day');
  await expect(
    cards(page).filter({hasText: 'First snow of the year'}),
  ).toBeVisible();
});
