import {anEntry} from '@/__tests__/support/entries';
import {groupsNamed} from '@/__tests__/support/groups';

import {
  button,
  cards,
  chip,
  field,
  openTab,
  text,
  writeAndSave,
} from './support/actions';
import {reconnectInTurn} from './support/storage';
import {expect, test} from './support/test';

const query = page => field(page, 'Search your diary');

test('625 entries get one place in under 10 taps, and an edit from another device survives', async ({
  openDevice,
}) => {
  const entries = Array.from({length: 625}, (_, day) =>
    anEntry({
      at: new Date(Date.UTC(2015, 0, 1 + day)).toISOString(),
      body: `Page ${day + 1}`,
      lat: null,
      lng: null,
    }),
  );
  const {page, context, account} = await openDevice({entries});
  const other = await openDevice({account});
  await openTab(other.page, 'Search');
  await expect(text(other.page, /^625 entries$/)).toBeVisible();
  await other.context.setOffline(true);
  await cards(other.page).first().click();
  await button(other.page, 'Edit').click();
  await writeAndSave(other.page, 'Rewritten on the train');

  await openTab(page, 'Search');
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  await button(page, 'More').click();
  await chip(page, 'No place').click();
  for (const name of ['Done', 'Select', 'All 625', 'Place'])
    await button(page, name).click();
  await field(page, 'Search for a place').click();
  await page.keyboard.type('Kyoto');
  await button(page, /^Kyoto/)
    .first()
    .click();
  await button(page, 'Put 625 entries here').click();
  await expect(text(page, 'Placed 625 entries.')).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(9);

  await reconnectInTurn([{page, context}, other, {page, context}]);
  await button(other.page, 'Back').click();
  await button(page, 'Clear filters').click();
  for (const each of [page, other.page]) {
    await query(each).fill('japan');
    await expect(button(each, /^Rewritten on the train.*Kyoto/)).toBeVisible();
    await expect(text(each, /^625 entries$/)).toBeVisible();
    await expect(text(each, /changed on two devices/)).toBeHidden();
  }
});

test('a long press chooses, each change can be undone, and groups merge', async ({
  openDevice,
}) => {
  const {page} = await openDevice({
    groups: groupsNamed('Food', 'Meals'),
    entries: [
      anEntry({at: '2024-03-03', body: 'Soup'}),
      anEntry({at: '2024-03-02', title: 'Long', body: 'word '.repeat(2000)}),
      anEntry({at: '2024-03-01', body: 'Bread', groupId: 'food'}),
    ],
  });
  const press = async (...names) => {
    for (const name of names) await button(page, name).last().click();
  };
  await openTab(page, 'Search');
  await cards(page).first().hover();
  await page.mouse.down();
  await expect(text(page, '1 chosen')).toBeVisible();
  await page.mouse.up();
  await press('Group');
  await chip(page, 'Meals').click();
  await expect(text(page, 'Moved 1 entry to “Meals”.')).toBeVisible();

  await press('Select', 'All 3', 'More', 'Add a tag');
  await field(page, 'Tag').fill('home made');
  await press('Add #home-made');
  await expect(
    page.getByRole('dialog', {name: '1 entry not changed'}),
  ).toHaveText(/to 2 entries.*Long.*past 10,000 characters/);
  await press('Undo');
  await expect(cards(page).filter({hasText: '#'})).toHaveCount(0);

  await press('Select', 'All 3', 'Delete', 'Delete');
  await expect(cards(page)).toHaveCount(0);
  await press('Undo', 'Select', 'All 3', 'More', 'Export');
  await expect(button(page, /^Chosen entries/)).toHaveText(/3 entries/);
  await press('Back', 'Cancel');

  await openTab(page, 'Settings');
  await press(/^Groups/, /^Meals/, 'Edit group', /^Merge into/, 'Food');
  await expect(text(page, 'Moved 1 entry to “Food”.')).toBeVisible();
  await expect(page.getByTestId('group')).toHaveText([/Food.*2 entries/]);
});
