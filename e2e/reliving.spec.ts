import {anEntry} from '@/__tests__/support/entries';

import {
  button,
  cards,
  chip,
  field,
  openTab,
  scrollDownTo,
  text,
} from './support/actions';
import {journeyToJapan, KYOTO} from './support/journey';
import {
  drawnIn,
  drawnLines,
  drawnPins,
  mapDrawn,
  mapRegion,
  picturedPins,
  tapPin,
} from './support/map';
import {attach} from './support/media';
import {expect, test} from './support/test';

const heading = (page, name) => page.getByRole('heading', {name});

async function swipe(page, x: number, y: number) {
  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(195 + x, 300 + y, {steps: 6});
  await page.mouse.up();
}

test('a trip finds itself, reads with its map, keeps to itself, plays, and becomes a group', async ({
  openDevice,
}) => {
  const {page} = await openDevice({
    entries: journeyToJapan(),
    reducedMotion: 'reduce',
  });
  await button(page, 'Trips').click();
  await expect(page.getByTestId('route-cover')).toHaveCount(1);
  await button(
    page,
    'Japan most often calm 10–15 March · 3 cities · 4 entries',
  ).click();
  await expect(heading(page, /^Day 1 · .*10 March · Tokyo/)).toBeInViewport();

  await expect.poll(() => drawnPins(page)).toHaveLength(3);
  await tapPin(page, 1);
  await expect(button(page, /^Temples/)).toBeInViewport();
  await expect.poll(() => drawnLines(page)).toBe(1);
  expect((await mapRegion(page)).lng).toBeCloseTo(KYOTO.lng);

  const place = await button(page, /^Temples/).boundingBox();
  await button(page, /^Temples/).click();
  await button(page, /^Next ·/).click();
  await expect(text(page, 'The ferry')).toBeVisible();
  await expect(button(page, 'Next')).toBeDisabled();
  await button(page, 'Back').click();
  await expect
    .poll(() => button(page, /^Temples/).boundingBox())
    .toEqual(place);

  await page.mouse.move(195, 600);
  await page.mouse.wheel(0, 5000);
  await expect
    .poll(async () => (await mapRegion(page)).lng)
    .toBeCloseTo(132.46);
  await page.mouse.wheel(0, -9000);
  await button(page, 'Play').click();
  await button(page, 'Pause').click();
  const scene = page.getByTestId('scene');
  await expect(scene).toContainText('Arrival');
  await button(page, 'Step on').click();
  await expect(scene).toContainText('Temples');
  await button(page, 'Back').click();

  async function keepAs(name) {
    await button(page, 'More').click();
    await button(page, /^Keep as a group/).click();
    await field(page, 'Group name').fill(name);
    await button(page, 'Create group').click();
    await expect(heading(page, name)).toBeVisible();
  }
  await keepAs('A slip');
  await button(page, 'Undo').click();
  await expect(heading(page, 'Japan')).toBeVisible();
  await keepAs('Honeymoon');
  await page.goto('/settings/groups');
  await expect(page.getByTestId('group')).toHaveCount(1);
  await button(page, 'Honeymoon · 4 entries').click();
  await expect(button(page, 'Edit group')).toBeVisible();
});

test('the Map shows one year, and each part of that year opens its entries', async ({
  openDevice,
}) => {
  const {page} = await openDevice({entries: journeyToJapan()});
  await button(page, 'Year: All time').click();
  await chip(page, '2025').click();
  await expect.poll(() => drawnPins(page)).toMatchObject([{count: 3}]);

  await button(page, 'Atlas').click();
  await expect(heading(page, 'Your 2025')).toBeVisible();
  await expect(text(page, /^Cities/)).toBeVisible();
  await expect(text(page, /^Mood by/)).toHaveCount(0);
  await chip(page, '2026').click();
  for (const [name, opened] of [
    ['14 days written', heading(page, 'Entries in 2026')],
    ['1 trip', heading(page, '2026 · 1 trip, 6 days away')],
    ['3 new cities', heading(page, 'New cities in 2026')],
    [/Most often calm/, heading(page, 'Calm in 2026')],
    [/^Read Mar/, heading(page, 'March 2026')],
    ['Read the year', button(page, /^Week 3/)],
  ]) {
    await button(page, name).click();
    await expect(opened).toBeVisible();
    await button(page, 'Back').click();
  }
  const tokyo = button(page, /^Tokyo.*10–11 March 2026/);
  await scrollDownTo(page, tokyo);
  await tokyo.click();
  await expect(cards(page)).toHaveCount(2);
  await button(page, 'Read').click();
  await expect(page.getByTestId('story-entry')).toHaveCount(2);
});

test('a photo shows on its pin, and the viewer swipes through a story, videos too', async ({
  openDevice,
}) => {
  const {page} = await openDevice({
    entries: [
      anEntry({id: 'sea', at: '2026-05-01', title: 'Sea'}),
      anEntry({id: 'dusk', at: '2026-05-02', title: 'Dusk', lat: 0, lng: 40}),
    ],
  });
  await openTab(page, 'Search');
  for (const [name, file] of [
    [/^Sea/, 'waves.mp4'],
    [/^Dusk/, 'dusk.jpg'],
  ]) {
    await cards(page).and(button(page, name)).click();
    await button(page, 'Edit').click();
    await attach(page, file);
    await button(page, 'Save').click();
    await button(page, 'Back').click();
  }
  await openTab(page, 'Map');
  await expect.poll(() => picturedPins(page)).toEqual(['dusk']);
  await tapPin(page, 1);
  await expect(cards(page)).toContainText('Dusk');
  await mapDrawn(page);
  expect(await drawnIn(page, 'raised-pin')).toEqual([]);

  await button(page, 'Atlas').click();
  await button(page, /^Read May/).click();
  await button(page, /^View Video/).click();
  await expect(page.locator('video')).toBeVisible();
  await swipe(page, -150, 0);
  await expect(button(page, /^Open the entry · Dusk/)).toBeVisible();
  await expect(button(page, 'Next photo or video')).toBeDisabled();
  await swipe(page, 150, 0);
  await expect(page.locator('video')).toBeVisible();
  await swipe(page, 0, 150);
  await expect(heading(page, 'May 2026')).toBeVisible();
});

test('results around the world are all in view, clear of the controls', async ({
  openDevice,
}) => {
  const {page} = await openDevice({
    entries: [
      {lat: 41.15, lng: -8.61},
      {lat: 41.39, lng: 2.17},
      {lat: -33.87, lng: 151.21},
      {lat: 21.31, lng: -157.86},
    ].map(anEntry),
  });
  await openTab(page, 'Search');
  await page.getByRole('radio', {name: 'Map'}).click();
  await expect.poll(() => drawnPins(page)).toHaveLength(3);
  const {width} = page.viewportSize();
  const zoom = await button(page, 'Zoom in').boundingBox();
  for (const {x, y} of await drawnPins(page)) {
    expect(Math.min(x, width - x)).toBeGreaterThan(19);
    expect(Math.max(x - zoom.x - zoom.width, zoom.y - y)).toBeGreaterThan(19);
  }
});
