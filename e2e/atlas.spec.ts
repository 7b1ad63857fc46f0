import {anEntry} from '@/__tests__/support/entries';
import {encodeRoute} from '@/domain/walks/route';

import {button, cards, chip, openTab, text} from './support/actions';
import {expect, test} from './support/test';

const LISBON = {lat: 38.72, lng: -9.14, city: 'Lisbon', countryCode: 'PT'};
const BERLIN = {lat: 52.52, lng: 13.4, city: 'Berlin', countryCode: 'DE'};

const written = (day, place, title, fields) =>
  anEntry({
    at: `${day}T12:00:00Z`,
    ...place,
    placeName: place.city,
    lookedUp: true,
    title,
    ...fields,
  });

test('the Atlas sums up a diary offline, and each row and bar opens its entries', async ({
  openDevice,
}) => {
  const {page, context} = await openDevice({
    entries: [
      written('2023-05-01', LISBON, 'Tiles', {mood: 'calm', weather: 'sunny'}),
      written('2024-05-20', LISBON, 'Overland', {
        kind: 'walk',
        mood: 'tired',
        ...encodeRoute([[LISBON, BERLIN]]),
      }),
      written('2024-12-03', BERLIN, 'Attic', {
        kind: 'stay',
        lastDate: '2024-12-06',
        mood: 'calm',
        weather: 'snowy',
      }),
    ],
  });
  async function expectOpens(name, titles) {
    await button(page, name).click();
    await expect(cards(page)).toContainText(titles);
    await expect(cards(page)).toHaveCount(titles.length);
    await button(page, 'Back').click();
  }

  await button(page, 'Atlas').click();
  await context.setOffline(true);
  await chip(page, 'All time').click();
  await expect(text(page, '2 cities in 2 countries')).toBeVisible();
  await expectOpens(/^Portugal.*1 May 2023 – 20 May 2024/, [
    'Overland',
    'Tiles',
  ]);
  await expectOpens(/^Berlin.*3–6 December 2024/, ['Attic']);
  await expectOpens('3 nights stayed', ['Attic']);
  await expectOpens(/^May: 2 entries/, ['Overland', 'Tiles']);
  await expectOpens('Sunny · 1 entry Calm', ['Tiles']);
  await expectOpens(/^Lisbon · 2 entries/, ['Overland', 'Tiles']);

  await chip(page, '2023').click();
  await expect(text(page, '1 city in 1 country')).toBeVisible();
  await expectOpens(/^May: 1 entry/, ['Tiles']);

  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await button(
    page,
    /^Atlas: 3 entries, 2 cities, 2 countries, 2,31\d km walked/,
  ).click();
  await button(page, /^Germany/).click();
  await cards(page).click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No entries here yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, '1 city in 1 country')).toBeVisible();
});
