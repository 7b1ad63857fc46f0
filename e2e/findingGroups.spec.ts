import {anEntry} from '@/__tests__/support/entries';
import {groupsNamed} from '@/__tests__/support/groups';

import {button, cards, chip, field, openTab, text} from './support/actions';
import {expect, test} from './support/test';

async function openGroups(page) {
  await openTab(page, 'Settings');
  await button(page, /^Groups/).click();
}

test('acceptance 6: deleting a group leaves its entries, ungrouped', async ({
  openDevice,
}) => {
  const {page} = await openDevice({
    groups: groupsNamed('Food'),
    entries: [anEntry({groupId: 'food'}), anEntry({groupId: 'food'})],
  });
  await openTab(page, 'Search');
  await button(page, 'Group').click();
  await chip(page, 'Food').click();
  await button(page, 'Done').click();

  await openGroups(page);
  await button(page, 'Food · 2 entries').click();
  await button(page, 'Edit group').click();
  await button(page, 'Delete group').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No groups yet')).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Search');
  await expect(cards(page)).toHaveCount(2);
  await expect(button(page, 'Clear filters')).toBeHidden();
  for (const card of await cards(page).all()) {
    await card.click();
    await button(page, 'Edit').click();
    await expect(button(page, 'Group None')).toBeVisible();
    await button(page, 'Cancel').click();
    await button(page, 'Back').click();
  }
});

test('a group is made in the editor, then renamed and reordered, and reaches a second device', async ({
  openDevice,
}) => {
  const {page, account} = await openDevice({
    groups: groupsNamed('Food', 'Work'),
    entries: [anEntry()],
  });
  await openTab(page, 'Search');
  await cards(page).click();
  await button(page, 'Edit').click();
  await button(page, 'Group None').click();
  await button(page, 'New group').click();
  await button(page, 'Create group').click();
  await expect(text(page, 'Give the group a name.')).toBeVisible();
  await field(page, 'Group name').fill('food');
  await expect(
    text(page, 'You already have a group called “Food”.'),
  ).toBeVisible();
  await field(page, 'Group name').fill('Trips');
  await button(page, 'Create group').click();

  await button(page, 'Group Trips').click();
  await button(page, 'Manage groups').click();
  await button(page, 'Trips · 0 entries').click();
  await button(page, 'Edit group').click();
  await button(page, 'Move up').click();
  await expect(text(page, 'Position 2 of 3')).toBeVisible();
  await field(page, 'Group name').fill('Travel');
  await page.getByRole('radio', {name: 'Blue'}).click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('group')).toHaveText([
    /Food/,
    /Travel/,
    /Work/,
  ]);

  const handles = page.getByTestId('drag-handle');
  const {x, y, width, height} = await handles.last().boundingBox();
  await handles.first().hover();
  await page.mouse.down();
  // The list makes way only once the row has lifted, so move until it has.
  await expect(async () => {
    await page.mouse.move(x + width / 2, y + height / 2, {steps: 30});
    await page.mouse.move(x + width / 2, y + height, {steps: 5});
    expect((await handles.last().boundingBox()).y).toBeLessThan(y - height / 2);
  }).toPass();
  await page.mouse.up();
  await expect(page.getByTestId('group')).toHaveText([
    /Travel/,
    /Work/,
    /Food/,
  ]);

  await button(page, 'Back').click();
  await button(page, 'Save').click();
  const {page: second} = await openDevice({account});
  await openGroups(second);
  await expect(second.getByTestId('group')).toHaveText([
    /Travel1 entry/,
    /Work/,
    /Food/,
  ]);
  await button(second, /^Travel/).click();
  await button(second, 'Edit group').click();
  await expect(second.getByRole('radio', {name: 'Blue'})).toBeChecked();
});
