import {anEntry} from '@/__tests__/support/entries';

import {button, cards, field, openTab, text} from './support/actions';
import {expect, test} from './support/test';

/** Slow enough for whatever the first tap opens to be under the second. */
async function doubleTap(page, control) {
  await control.hover();
  for (const clickCount of [1, 2]) {
    await page.mouse.down({clickCount});
    await page.mouse.up({clickCount});
    await page.evaluate(() => new Promise(done => setTimeout(done, 150)));
  }
}

test('a star reaches a second device, and no second tap acts on what has slid under the finger', async ({
  openDevice,
}) => {
  const entries = ['One', 'Two'].map(body => anEntry({body, lookedUp: true}));
  const {page, context, account} = await openDevice({entries});
  await openTab(page, 'Search');
  await cards(page).filter({hasText: 'One'}).click();

  await button(page, 'Edit').click();
  await field(page, 'Body').fill('One, edited');
  await doubleTap(page, button(page, 'Save'));
  await expect(field(page, 'Body')).toBeHidden();
  await button(page, 'Star').click();
  await expect(button(page, 'Remove star')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Remove star')).toBeVisible();

  const second = await openDevice({account});
  await second.page.goto(`/entry/${entries[0].id}`);
  await expect(button(second.page, 'Remove star')).toBeVisible();
  await second.context.close();

  await button(page, 'Back').click();
  await openTab(page, 'Search');
  await context.setOffline(true);
  for (const left of [1, 0]) {
    await cards(page).first().click();
    await button(page, 'Delete entry').click();
    await button(page, 'Delete').click();
    await expect(cards(page)).toHaveCount(left);
  }
  await openTab(page, 'Settings');
  await button(page, /Recently deleted/).click();
  await doubleTap(page, button(page, 'Restore').first());
  await expect(text(page, 'Restored.')).toBeVisible();
  await expect(button(page, 'Restore')).toHaveCount(1);

  await button(page, 'Dismiss').click();
  await button(page, 'Back').click();
  await doubleTap(page, button(page, 'Sign out'));
  await expect(button(page, 'Not now')).toBeHidden();
  await button(page, 'Sign out anyway').click();
  await button(page, 'Not now').click();
  await expect(text(page, 'Only on this device')).toBeVisible();
});
