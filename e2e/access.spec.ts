import AxeBuilder from '@axe-core/playwright';

import {PALETTES, type Scheme} from '@/constants/theme';

import {expect, test} from './support/test';
import type {Inspect} from './support/tour';
import {tourEmptyDiary} from './support/tourEmpty';
import {tourFilledDiary} from './support/tourFilled';
import {tourWriting} from './support/tourWriting';

const TOURS = {
  'an empty diary': tourEmptyDiary,
  writing: tourWriting,
  'a filled diary': tourFilledDiary,
};

const schemes: Scheme[] = ['dark', 'light'];

const auditBothThemes: Inspect = async (page, stop) => {
  // Each stop starts in the theme that the last one ended in, to switch less.
  for (const colorScheme of schemes.reverse()) {
    await page.emulateMedia({colorScheme});
    await expect(page.locator('main')).toHaveCSS(
      '--paper',
      PALETTES[colorScheme].paper,
    );
    // The app has no frames, for whose sake axe would open a page on each run.
    const {violations} = await new AxeBuilder({page})
      .setLegacyMode()
      .options({resultTypes: ['violations']})
      .analyze();
    const found = violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
    expect.soft(found, `${stop}, ${colorScheme}`).toEqual([]);
  }
};

for (const [name, tour] of Object.entries(TOURS))
  test(`axe finds nothing on the screens of ${name}, in either theme`, async ({
    openDevice,
  }) => {
    test.slow();
    await tour(openDevice, auditBothThemes);
  });
