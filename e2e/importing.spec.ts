import {
  aJourney,
  androidTimeline,
  nightsIn,
} from '@/__tests__/support/timelineFiles';
import {MOOD_LOOKS} from '@/constants/looks';
import {shiftDate} from '@/domain/dates';

import {button, chip, openTab, text} from './support/actions';
import {expect, test} from './support/test';
import {chooseFile} from './support/transfer';

async function preview(page, name, content) {
  await openTab(page, 'Settings');
  await button(page, 'Import and export').click();
  await chooseFile(page, name, content);
}

test('a Google Timeline becomes a few entries, and they become trips', async ({
  openDevice,
}) => {
  const {page} = await openDevice();
  await preview(
    page,
    'Zeitachse.json',
    androidTimeline([
      ...nightsIn('Porto', '2019-01-01', 100),
      ...nightsIn('Kyoto', '2019-04-11', 5),
      aJourney('Kyoto', '2019-04-12T07:00Z'),
      ...nightsIn('Porto', '2019-04-17', 100),
      ...nightsIn('Berlin', '2019-07-26', 3),
      ...nightsIn('Porto', '2019-07-29', 100),
    ]),
  );
  for (const name of ['2 stays', '3 cities'])
    await expect(page.getByRole('switch', {name})).toBeChecked();
  await page.getByRole('switch', {name: '1 walk'}).click();
  await button(page, 'Import 5 entries').click();
  await expect(text(page, '5 entries imported')).toBeVisible();

  await page.goto('/trips');
  await expect(page.getByTestId('trip')).toHaveText([/Berlin/, /Kyoto/]);
});

test('a Daylio file becomes a year of moods, as the diarist maps them', async ({
  openDevice,
}) => {
  const rows = Array.from(
    {length: 365},
    (_, day) =>
      `${shiftDate('2023-01-01', day)},20:00,${day % 5 ? 'good' : 'wobbly'}`,
  );
  const {page} = await openDevice();
  await preview(
    page,
    'daylio.csv',
    ['full_date,time,mood', ...rows].join('\n'),
  );
  await button(page, /^wobbly/).click();
  await chip(page, 'Anxious').click();
  await button(page, 'Import 365 entries').click();
  await expect(text(page, '365 entries imported')).toBeVisible();

  await page.goto('/atlas');
  await chip(page, '2023').click();
  await expect(button(page, '365 days written')).toBeVisible();
  for (const {color} of [MOOD_LOOKS.happy, MOOD_LOOKS.anxious])
    await expect(
      page
        .getByTestId('mood-grid')
        .locator(`[fill="${color}"], [stroke="${color}"]`)
        .first(),
    ).toBeVisible();
});
