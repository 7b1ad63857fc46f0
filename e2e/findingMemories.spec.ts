import {anEntry} from '@/__tests__/support/entries';

import {button, cards, field, openTab, text} from './support/actions';
import {expect, test} from './support/test';

/** Relaunches the app with its clock running on from this instant. */
async function travelTo(page, instant: string) {
  await page.clock.install({time: new Date(instant)});
  await page.reload();
}

test('acceptance 4: On This Day shows this date in earlier years, and moves on at midnight', async ({
  openDevice,
}) => {
  const {page} = await openDevice({
    entries: [
      anEntry({at: '2024-12-31T10:00Z', body: 'This morning'}),
      anEntry({at: '2023-12-31T10:00Z', body: 'Fireworks'}),
      anEntry({at: '2022-12-31T10:00Z', body: 'The hardest day'}),
      anEntry({at: '2023-12-30T10:00Z', body: 'The day before'}),
      anEntry({at: '2024-01-01T10:00Z', body: 'A cold swim'}),
    ],
  });
  await travelTo(page, '2024-12-31T23:40Z');
  await openTab(page, 'On This Day');
  await expect(cards(page)).toHaveText([/Fireworks/, /The hardest day/]);
  await expect(page.getByRole('heading', {name: 'ago'})).toHaveText([
    /^1 year ago/,
    /^2 years ago/,
  ]);

  await cards(page).last().click();
  const hide = page.getByRole('switch', {name: "Don't resurface"});
  await hide.click();
  await expect(hide).toBeChecked();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveText([/Fireworks/]);

  await page.getByRole('radio', {name: '30 December'}).click();
  await expect(cards(page)).toHaveText([/The day before/]);
  await page.clock.fastForward('20:00');
  await expect(cards(page)).toHaveText([/A cold swim/]);

  await openTab(page, 'Search');
  await field(page, 'Search your diary').fill('hardest');
  await expect(cards(page)).toHaveText([/The hardest day/]);
});

test('writing about today shows what was written here before, and opens it without losing the draft', async ({
  openDevice,
}) => {
  const entries = [
    anEntry({at: '2019-03-01T10:00Z', body: 'First coffee here'}),
    anEntry({at: '2021-03-01T10:00Z'}),
    anEntry({at: '2023-03-01T10:00Z'}),
    anEntry({at: '2018-03-01T10:00Z', lat: 41.2}),
  ].map(entry => ({...entry, resurface: false}));
  const {page} = await openDevice({
    entries,
    permissions: ['geolocation'],
    geolocation: {latitude: entries[0].lat, longitude: entries[0].lng},
  });
  await openTab(page, 'On This Day');
  await expect(text(page, 'No memories from this date yet.')).toBeVisible();
  await button(page, 'Write about today').click();
  await field(page, 'Body').fill('Back again');

  await button(page, '3 earlier entries here, first in 2019').click();
  await expect(cards(page)).toHaveCount(3);
  await button(page, /First coffee here/).click();
  await expect(
    button(page, '2 later entries here, last in 2023'),
  ).toBeVisible();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveCount(3);
  await button(page, 'Back').click();
  await expect(field(page, 'Body')).toHaveValue('Back again');
});

test('the reminder stays off when refused, and once allowed rings and leads to On This Day', async ({
  openDevice,
}) => {
  const {page, context} = await openDevice({permissions: []});
  await travelTo(page, '2025-01-10T20:00Z');
  await openTab(page, 'Settings');
  const reminder = page.getByRole('switch', {name: 'On This Day reminder'});
  await reminder.click();
  await expect(text(page, 'Notifications are not allowed')).toBeVisible();
  await expect(reminder).not.toBeChecked();

  await context.grantPermissions(['notifications']);
  await reminder.click();
  await page.getByLabel('Reminder time').fill('20:30');
  await expect(page.getByLabel('Reminder time')).toHaveValue('20:30');
  await expect(async () => {
    await page.clock.fastForward('24:00:00');
    // The notice fades in, and another day would replace it.
    await expect(button(page, 'Open')).toBeVisible({timeout: 2000});
  }).toPass();
  await button(page, 'Open').click();
  await expect(page.getByRole('heading', {name: 'On This Day'})).toBeVisible();
});
