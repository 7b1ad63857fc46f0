import {anEntry} from '@/__tests__/support/entries';

import {button, cards, openTab, text, writeAndSave} from './support/actions';
import {drawnPins, longPress} from './support/map';
import {reconnectInTurn, storedValues} from './support/storage';
import {expect, test} from './support/test';

async function openOnlyEntry(page) {
  await openTab(page, 'Search');
  await cards(page).click();
}

async function editOffline({page, context}, body: string) {
  await context.setOffline(true);
  await button(page, 'Edit').click();
  await writeAndSave(page, body);
}

const stored = async page => Object.values(await storedValues(page)).join();

test('acceptance 7: an entry written offline is pending, goes up, and reaches a second device', async ({
  openDevice,
}) => {
  const {page, context, account} = await openDevice();
  await expect(
    text(page, 'Long-press the map to leave your first entry.'),
  ).toBeVisible();
  await expect.poll(() => drawnPins(page)).toEqual([]);
  await context.setOffline(true);
  await longPress(page);
  await writeAndSave(page, 'Written on the plane');

  await openTab(page, 'Settings');
  await expect(text(page, /\b1\spending/)).toBeVisible();
  await text(page, /^Dark$/).click();
  await context.setOffline(false);
  await expect(text(page, / at \d+:\d\d · 0\spending/)).toBeVisible();

  const second = await openDevice({account});
  await openTab(second.page, 'Search');
  await expect(cards(second.page)).toHaveText(/Written on the plane/);
  await expect(second.page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

for (const first of ['earlier', 'later'])
  test(`acceptance 8: the later edit wins on both devices when the ${first} one syncs first`, async ({
    openDevice,
  }) => {
    const a = await openDevice({entries: [anEntry()]});
    const b = await openDevice({account: a.account});
    await Promise.all([openOnlyEntry(a.page), openOnlyEntry(b.page)]);
    await editOffline(a, 'The earlier edit');
    await editOffline(b, 'The later edit');

    await Promise.all([
      text(a.page, /changed on two devices/).waitFor(),
      reconnectInTurn(first === 'earlier' ? [a, b, a] : [b, a, b]),
    ]);
    for (const {page} of [a, b]) {
      await expect(text(page, 'The later edit')).toBeVisible();
      await expect(text(page, /^Earlier versions$/)).toBeVisible();
    }

    await button(a.page, /Kept when two devices/).click();
    await expect(text(a.page, 'The earlier edit')).toBeVisible();
    await button(a.page, 'Restore').click();
    await expect(button(a.page, /before a restore/)).toBeVisible();
    await reconnectInTurn([a, b]);
    await expect(text(b.page, 'The earlier edit')).toBeVisible();
  });

test('a deleted entry is restored from Recently deleted, and then deleted for good', async ({
  openDevice,
}) => {
  const {page} = await openDevice({
    entries: [anEntry({body: 'Second thoughts'})],
  });
  async function deleteOpenEntry() {
    await button(page, 'Delete entry').click();
    await button(page, 'Delete').click();
  }
  await openOnlyEntry(page);
  await deleteOpenEntry();
  await openTab(page, 'Settings');
  await button(page, /Recently deleted/).click();
  await expect(text(page, '30 days left')).toBeVisible();

  await button(page, 'Restore').click();
  await button(page, 'Open').click();
  await expect(text(page, 'Second thoughts')).toBeVisible();

  await deleteOpenEntry();
  await button(page, 'Delete for good').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Nothing recently deleted')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('Second thoughts');
});
