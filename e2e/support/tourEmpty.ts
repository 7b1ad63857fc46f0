import {aDayOneEntry, journalOf} from '@/__tests__/support/transferFiles';

import {button, field, openTab, text} from './actions';
import {guide, type Inspect} from './tour';
import {chooseFile} from './transfer';

/** From Sign-in through each screen's empty state, to an import and the lock. */
export async function tourEmptyDiary(openDevice, inspect: Inspect) {
  const {page} = await openDevice({signedIn: false});
  const {press, stop, sheet} = guide(page, inspect);

  await stop('Sign-in', button(page, 'Continue with Google'));
  await press('Continue with Google', 'Close');
  await stop('Sign-in, failed', text(page, 'Sign-in failed, try again'));
  await press('Continue with Google', 'Empty diary');
  await stop('Map, empty', text(page, 'Long-press the map'));
  await page.goto('/atlas');
  await stop('Atlas, empty', text(page, 'Your atlas is still blank'));
  await page.goto('/trips');
  await stop('Trips, empty', text(page, 'No trips yet'));
  await press('Back', 'Write here');
  await stop('Place the pin', button(page, 'Put the pin here'));
  await press('Back');
  await openTab(page, 'On This Day');
  await stop('On This Day, empty', text(page, 'No memories'));
  await openTab(page, 'Search');
  await stop('Search, empty', text(page, 'Nothing to search yet'));
  await press('Calendar');
  await stop('Calendar, empty', text(page, 'Nothing written'));
  await press('Back');

  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'On This Day reminder'}).click();
  await stop('Settings, reminder refused', text(page, 'are not allowed'));
  await press(/^Groups/);
  await stop('Groups, empty', text(page, 'No groups yet'));
  await press('New group', 'Create group');
  await stop('New group, refused', sheet('New group').getByRole('alert'));
  await press('Close', 'Back', /^Recently deleted/);
  await stop('Recently deleted, empty', text(page, 'Nothing recently deleted'));

  await press('Back', /^Saved areas/);
  await stop('Saved areas, empty', text(page, 'No saved areas yet'));
  await press('Save an area');
  await field(page, 'Search for a place').last().fill('Porto');
  await press(/^Porto Portugal/);
  await stop('Save this area', text(page, 'will work with no signal'));
  await press('Save area');
  await stop('Saved areas', button(page, /^Remove /));

  await press('Back', /^Import and export/, /^Export an archive/);
  await stop('Export, empty', text(page, 'Nothing to export yet'));
  await press('Back');
  await press('Which file to choose');
  await stop('Import, which file', sheet('Which file to choose'));
  await press('Close');
  await chooseFile(page, 'notes.txt', 'Not a diary');
  await stop('Import, refused', page.getByRole('alert'));
  await chooseFile(page, 'moods.csv', 'full_date,time,mood\n1/2/2020,9:00,rad');
  await stop('Import, choices', text(page, 'Your moods'));
  await press(/^rad/);
  await stop('Import, a mood', sheet(/becomes/));
  await press('Close', 'Cancel');
  const journal = journalOf([aDayOneEntry({photos: [{md5: 'lost'}]})]);
  await chooseFile(page, 'Journal.json', journal);
  await stop('Import, preview', button(page, 'Import 1 entry'));
  await press(/^1 photo/);
  await stop('Import, left out', sheet('1 photo'));
  await press('Close', 'Import 1 entry');
  await stop('Import, receipt', text(page, '1 entry imported'));
  await press('Done');
  await stop('Import and export', text(page, 'Earlier imports'));

  await press('Back', 'Sign out');
  await stop('Sign out', text(page, 'Everything is backed up'));
  await press('Back', 'Delete account');
  await stop('Delete account', field(page, 'Type DELETE'));
  await press('Back', /^Privacy and lock/);
  const lock = page.getByRole('switch', {name: 'App lock'});
  await stop('Privacy and lock', lock);
  page.once('dialog', passcode => passcode.accept());
  await lock.click();
  await lock.and(page.locator(':checked')).waitFor();
  await page.reload();
  await stop('Lock', text(page, 'Still locked'));
}
