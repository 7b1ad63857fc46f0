import type {Page} from '@playwright/test';

import {PALETTES, type Scheme} from '@/constants/theme';

import {findLayoutFaults} from './support/layoutFaults';
import {expect, test} from './support/test';
import {allowTextScale, setTextScale} from './support/textScale';
import type {Inspect} from './support/tour';
import {tourEmptyDiary} from './support/tourEmpty';
import {tourEncryption} from './support/tourEncryption';
import {tourFilledDiary} from './support/tourFilled';
import {tourFinding} from './support/tourFinding';
import {tourRare} from './support/tourRare';
import {tourTrouble} from './support/tourTrouble';
import {tourWaiting} from './support/tourWaiting';
import {tourWriting} from './support/tourWriting';

const TOURS = {
  'an empty diary': tourEmptyDiary,
  writing: tourWriting,
  encryption: tourEncryption,
  finding: tourFinding,
  'a filled diary': tourFilledDiary,
  'work under way': tourWaiting,
  'things going wrong': tourTrouble,
  'rare mishaps': tourRare,
};

const schemes: Scheme[] = ['dark', 'light'];

// The themes differ only in colour, so the second needs only these.
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

const findViolations = (page: Page, runOnly?: string[]) =>
  page.evaluate(async runOnly => {
    const {violations} = await window.axe.run({
      runOnly,
      resultTypes: ['violations'],
      selectors: false,
    });
    return violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
  }, runOnly);

const auditBothThemes: Inspect = async (page, stop) => {
  if (await page.evaluate(() => !window.axe))
    await page.addScriptTag({path: require.resolve('axe-core')});

  // Each stop starts in the theme that the last one ended in, to switch less.
  for (const [index, colorScheme] of schemes.reverse().entries()) {
    await page.emulateMedia({colorScheme});
    await expect(page.locator('main')).toHaveCSS(
      '--paper',
      PALETTES[colorScheme].paper,
    );
    const found = await findViolations(page, index ? COLOUR_RULES : undefined);
    expect.soft(found, `${stop}, ${colorScheme}`).toEqual([]);
  }
};

const checkLargeText: Inspect = async (page, stop) => {
  for (const scale of [2, 1]) {
    await setTextScale(page, scale);
    await expect
      .configure({soft: true})
      .poll(() => page.evaluate(findLayoutFaults), {
        message: `${stop}, text at ${scale * 100}%`,
      })
      .toEqual([]);
  }
};

test.use({viewport: {width: 320, height: 568}});

for (const [name, tour] of Object.entries(TOURS))
  test(`the screens of ${name} pass axe in either theme, and fit the smallest phone with large text`, async ({
    openDevice,
  }) => {
    test.slow();
    await tour(
      options => openDevice({...options, prepare: allowTextScale}),
      async (page, stop) => {
        await auditBothThemes(page, stop);
        await checkLargeText(page, stop);
      },
    );
  });
