import {anEntry} from '@/__tests__/support/entries';
import {anAttachment} from '@/__tests__/support/fakeMedia';

import {button, cards, chip, field, openTab, text} from './support/actions';
import {drawnPins} from './support/map';
import {reconnectInTurn} from './support/storage';
import {expect, test} from './support/test';

async function filterBy(page, facet: string, choice: string) {
  await button(page, facet).click();
  await chip(page, choice).click();
  await button(page, 'Done').click();
}

test('acceptance 5: mood and weather combine into one result and one pin, and words are found offline', async ({
  openDevice,
}) => {
  const entries = [
    anEntry({
      mood: 'happy',
      weather: 'rainy',
      body: 'Puddles',
      lat: 48,
      lng: 2,
    }),
    anEntry({
      mood: 'happy',
      weather: 'sunny',
      body: 'Kites in São Paulo',
      lat: 48,
      lng: 2,
    }),
    anEntry({mood: 'sad', weather: 'rainy', at: '2023-11-02T10:00Z'}),
  ];
  const {page, context} = await openDevice({entries});
  await openTab(page, 'Search');
  await expect(page.getByRole('heading', {name: /202\d/})).toHaveText([
    'May 2024',
    'November 2023',
  ]);

  await filterBy(page, 'Mood', 'Happy');
  await filterBy(page, 'Weather', 'Rainy');
  await expect(cards(page)).toHaveText([/Puddles/]);
  await page.getByRole('radio', {name: 'Map'}).click();
  await expect
    .poll(() => drawnPins(page))
    .toMatchObject([{id: entries[0].id, count: 1}]);

  await page.getByRole('radio', {name: 'List'}).click();
  await button(page, 'Clear filters').click();
  // Until a first sync has ended, Search does not claim that nothing matches.
  await reconnectInTurn([{page, context}]);
  await context.setOffline(true);
  const query = field(page, 'Search your diary');
  await query.pressSequentially('SAO kite');
  await expect(cards(page).getByTestId('mark')).toHaveText(['Kite', 'São']);
  await query.pressSequentially('(');
  await expect(text(page, 'No entries match.')).toBeVisible();

  await query.clear();
  await button(page, 'Dates').click();
  await chip(page, 'Last year').click();
  await page.getByLabel('End date', {exact: true}).fill('2024-05-04');
  await button(page, 'Done').click();
  await expect(text(page, 'The start date is after the end date.')).toHaveCount(
    1,
  );
  await button(page, 'Swap the dates').click();
  await expect(cards(page)).toHaveCount(2);
});

test('the calendar jumps to a year and opens a day, from which the diary can be read through', async ({
  openDevice,
}) => {
  const {page} = await openDevice({
    // West of UTC, where a careless calendar slips by a day.
    timezoneId: 'America/Los_Angeles',
    entries: [
      anEntry({at: '2012-02-01T10:00Z', body: 'The first page'}),
      anEntry({at: '2012-02-29T10:00Z', body: 'A leap day', mood: 'excited'}),
      anEntry({at: '2019-08-10T10:00Z', body: 'Years later'}),
    ],
  });
  await openTab(page, 'Search');
  await button(page, 'Calendar').click();
  await button(page, /Go to another month or year/).click();
  await chip(page, '2012').click();
  await chip(page, 'Mar').click();
  await expect(text(page, 'Nothing written in March 2012')).toBeVisible();
  await button(page, 'Previous month').click();
  await button(page, 'Previous month').click();
  await page.getByRole('radio', {name: '14 January 2012'}).hover();
  await page.mouse.down();
  await page.mouse.move(60, 260, {steps: 10});
  await page.mouse.up();
  await expect(cards(page)).toHaveCount(2);

  await page
    .getByRole('radio', {name: '29 February 2012 · 1 entry · Excited'})
    .click();
  await expect(cards(page)).toHaveText([/A leap day/]);
  await cards(page).click();
  await button(page, 'Previous · 1 Feb 2012').click();
  await expect(text(page, 'The first page')).toBeVisible();
  await expect(button(page, 'Previous')).toBeDisabled();
  await button(page, 'Next · 29 Feb 2012').click();
  await button(page, 'Next · 10 Aug 2019').click();
  await expect(text(page, 'Years later')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', {name: 'Calendar'})).toBeVisible();
});

test('a tag completes as it is typed, opens a search, and a typo is corrected', async ({
  openDevice,
}) => {
  const {page} = await openDevice({
    entries: [
      anEntry({at: '2025-04-03', body: 'Ramen later'}),
      anEntry({at: '2025-04-02', body: 'Five miles. #run'}),
      anEntry({at: '2025-04-01', body: '#running late'}),
    ],
  });
  await openTab(page, 'Search');
  await field(page, 'Search your diary').fill('raman april');
  await button(page, 'ramen april 1 entry').click();
  await expect(cards(page).getByTestId('mark')).toHaveText([
    'Ramen',
    'April 2025',
  ]);

  await cards(page).click();
  await button(page, 'Edit').click();
  await field(page, 'Body').click();
  for (const key of ['Home', 'Control+ArrowRight'])
    await page.keyboard.press(key);
  await button(page, 'Add a tag').click();
  await page.keyboard.type('r');
  await button(page, '#run · 1 entry').click();
  await page.keyboard.type('much ');
  await expect(field(page, 'Body')).toHaveValue('Ramen #run much later');
  await button(page, 'Save').click();

  await page.getByRole('link', {name: '#run'}).click();
  await expect(cards(page).getByTestId('mark')).toHaveText(['#run', '#run']);
});

test('the grid goes to a year, and its viewer crosses entries and opens their words', async ({
  openDevice,
}) => {
  const entries = Array.from({length: 240}, (_, month) =>
    anEntry({
      at: new Date(Date.UTC(2005, month, 1)).toISOString(),
      body: `Month ${month + 1}`,
    }),
  );
  const {page} = await openDevice({
    entries,
    attachments: entries.map(({id}) => anAttachment({entryId: id})),
  });
  await openTab(page, 'Search');
  await page.getByRole('radio', {name: 'Photos'}).click();
  await expect(text(page, '240 photos')).toBeVisible();
  expect(await page.getByTestId('grid-photo').count()).toBeLessThan(20);

  const handle = button(page, /Go to another year/);
  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(350, page.viewportSize().height - 1, {steps: 30});
  await page.mouse.up();
  await expect(text(page, 'December 2005')).toBeInViewport();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 50);
  await handle.click();
  await chip(page, '2010').click();
  await expect(text(page, 'December 2010')).toBeInViewport();

  await button(page, /^Photo.* 1 Dec 2010/).click();
  await button(page, 'Next photo or video').click();
  await button(page, /^Open the entry.*1 November 2010/).click();
  await expect(text(page, /^Month 71$/)).toBeVisible();
});
