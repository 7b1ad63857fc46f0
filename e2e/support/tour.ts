import {expect, type Locator, type Page} from '@playwright/test';

import {button} from './actions';

type Name = string | RegExp;

/** Whatever is done at each stop of a tour, such as a check or a screenshot. */
export type Inspect = (page: Page, stop: string) => Promise<void>;

export const guide = (page: Page, inspect: Inspect) => ({
  /** Presses these buttons, one after another. */
  async press(...names: Name[]) {
    for (const name of names) await button(page, name).last().click();
  },
  /** Stops once the landmark shows, and nothing is still fading or sliding in. */
  async stop(name: string, landmark: Locator) {
    await expect(landmark.first()).toBeVisible();
    await page.waitForFunction(() =>
      document
        .getAnimations()
        .every(
          ({effect, playState}) =>
            playState !== 'running' ||
            effect.getTiming().iterations === Infinity,
        ),
    );
    await inspect(page, name);
  },
  sheet: (name: Name) => page.getByRole('dialog', {name}),
  choose: (name: Name) => page.getByRole('radio', {name}).click(),
});
