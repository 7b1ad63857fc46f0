import {createAccount} from '@/__tests__/support/accounts';
import {sampleEntries, sampleGroups, sampleId} from '@/dev/sample/records';
import {inZone} from '@/domain/dates';
import {PHONE} from '@/scripts/lib/chromium';

import {
  button,
  cards,
  chip,
  field,
  openTab,
  scrollDownTo,
  text,
} from './actions';
import {tapPin} from './map';
import {attach} from './media';
import {guide, type Inspect} from './tour';

/** The sample diary in an account of its own, since the sample login is shared. */
function sampleDiary(uid: string) {
  const now = Date.now();
  const today = inZone(now, PHONE.timezoneId).localDate;
  const entries = sampleEntries(uid, now, today);
  const entry = entries.find(({title}) => title === 'Deadline');
  const version = {
    id: sampleId('version'),
    updatedAt: now,
    deleted: false,
    reason: 'conflict',
    keptAt: now,
    entry: {...entry, body: 'Last one out.'},
  };
  return {entries, groups: sampleGroups(uid, now), versions: [version]};
}

/** Each way of finding and reading an entry, and of tidying a diary. */
export async function tourFilledDiary(openDevice, inspect: Inspect) {
  const account = await createAccount();
  const {page} = await openDevice({
    account,
    permissions: ['notifications'],
    ...sampleDiary(account.uid),
  });
  const {press, stop, sheet, choose} = guide(page, inspect);

  await openTab(page, 'On This Day');
  await stop('On This Day', text(page, /years? ago/));
  await openTab(page, 'Map');
  await stop('Map, location denied', text(page, 'Location is off.'));
  await press(/^Year/);
  await stop('Map, years', sheet('Show on the map'));
  await press('Close', 'Trips');
  await stop('Trips', page.getByTestId('trip'));
  await press(/^Japan/);
  await stop('Story', page.getByRole('img', {name: 'Map of this story'}));
  await press('More');
  await stop('Story, menu', sheet('Japan'));
  await press('Share a postcard');
  await stop('Postcard', page.getByTestId('postcard'));
  await press('Back', 'More', 'Make a book');
  await stop('Book', button(page, 'Make the book'));
  await press(/^Leave out/);
  await stop('Book, entries', page.getByRole('checkbox'));
  await press('Done', 'Back', 'More', /^Keep as a group/);
  await stop('Keep as a group', sheet('Keep as a group'));
  await press('Close', 'Play', 'Pause');
  await stop('Play', page.getByTestId('scene'));
  await press('Back', 'Back', 'Back', 'Atlas');
  await chip(page, '2026').click();
  await stop('Atlas, a year', text(page, 'Month by month'));
  await chip(page, 'All time').click();
  await stop('Atlas', text(page, /^\d+ cities in/));
  // Some of axe's rules look only at what is in view.
  for (const chart of [button(page, /^Jan:/), button(page, /^Sunny/)]) {
    await scrollDownTo(page, chart);
    await chart.scrollIntoViewIfNeeded();
    await stop(`Atlas, ${chart}`, chart);
  }
  await press(/^All \d+ countries/);
  await stop('Atlas, countries', text(page, /^Countries$/));
  await press(/^Portugal/);
  await stop('Atlas, entries', cards(page));
  await press('Back', 'Back', 'Back');

  await openTab(page, 'Search');
  await press('Calendar', /Go to another month/);
  await chip(page, '2026').click();
  await stop('Calendar, go to', sheet('Go to'));
  await chip(page, 'Oct').click();
  await stop('Calendar', cards(page));
  await press('Back', 'Dates');
  await chip(page, 'Last 30 days').click();
  await stop('Search, dates', sheet('Dates'));
  await press('Done', 'Mood');
  await chip(page, 'Angry').click();
  await stop('Search, moods', sheet('Mood'));
  await press('Done');
  await stop('Search, no match', text(page, 'No entries match.'));
  await press('Clear filters');
  await field(page, 'Search your diary').fill('river');
  await stop('Search', page.getByTestId('mark'));
  await field(page, 'Search your diary').fill('tour boats');
  await text(page, /^1 entry$/).waitFor();
  await choose('Map');
  await tapPin(page);
  await stop('Search, map with a preview', button(page, 'Close preview'));

  await choose('List');
  await field(page, 'Search your diary').fill('studio');
  await text(page, /^4 entries$/).waitFor();
  await choose('Map');
  await tapPin(page);
  await stop('Search, map with a list', text(page, '4 entries here'));

  await press(/^Deadline/, 'Edit', /^Group/);
  await stop('Group picker', sheet('Group'));
  await press('Close');
  await press(/^City:/);
  await stop('City', page.getByRole('radio'));
  await press('Close');
  await attach(page, 'harbour.jpg', 'waves.mp4');
  await press('Save');
  await stop('Entry', button(page, /^View Photo/));
  await press(/^View Photo/);
  await stop('Photo', button(page, 'Close'));
  await press('Close', 'Open the map');
  await stop("An entry's map", button(page, 'Show with my other entries'));
  await press('Back', /earlier entries here/);
  await stop('Here before', cards(page));
  await press('Back', /Kept when two devices/);
  await stop('Earlier version', sheet('Earlier version'));
  await press('Close', 'Delete entry');
  await stop('Delete an entry', sheet(/^Delete/));
  await press('Delete');

  await openTab(page, 'Settings');
  await press(/^Recently deleted/);
  await stop('Recently deleted', cards(page));
  await cards(page).click();
  await stop('Deleted entry', sheet('Deleted entry'));
  // It has the diary's only photo, which the book's cover needs.
  await press(/^Restore/, 'Back', /^Groups/);
  await stop('Groups', page.getByTestId('group'));
  await press(/^Travel/, 'Edit group');
  await stop('Edit group', sheet('Edit group'));
  await press(/^Merge into/);
  await stop('Merge groups', sheet('Merge into'));
  await press(
    'Close',
    'Back',
    'Back',
    /^Import and export/,
    /^Export an archive/,
  );
  await stop('Export', button(page, 'Make the archive'));
  await press(/^Whole diary/);
  await stop('Export, which entries', sheet('Which entries?'));
  await press('Close');
  await choose('Book');
  await press(/^20\d\d/);
  await chip(page, 'Whole diary').click();
  await press('Cover photo');
  await stop('Book, cover photo', page.getByTestId('grid-photo'));
  await press('Back');
  await choose('Archive');
  await press('Make the archive');
  await stop('Export, ready', button(page, 'Save or share'));
  await press('Back', 'Back');
  await page.getByRole('switch', {name: 'On This Day reminder'}).click();
  await stop('Settings', page.getByLabel('Reminder time'));
  await press(/^Sync/);
  await stop('Sync', button(page, 'Sync now'));
  await page.goto('/memories');
  await stop('On This Day, from the reminder', cards(page));
}
