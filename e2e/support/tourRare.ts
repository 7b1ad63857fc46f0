import {expect, type Page} from '@playwright/test';

import {anEntry} from '@/__tests__/support/entries';
import {anAttachment} from '@/__tests__/support/fakeMedia';
import {JAPAN} from '@/__tests__/support/roll';
import {sampleId} from '@/dev/sample/records';

import {
  button,
  cards,
  field,
  openTab,
  signIn,
  text,
  writeAndSave,
} from './actions';
import {longPress} from './map';
import {attach, chooseWith, fakeServerFiles} from './media';
import {breakDates, fillDisk, stallSaving, stallStoreAtLaunch} from './mishaps';
import {storeValues} from './storage';
import {guide, type Inspect} from './tour';
import {chooseFile, sharedFile} from './transfer';

const GONE = sampleId('gone');
const TRACK = `<gpx><trk><trkseg>
  <trkpt lat="41.14" lon="-8.61"><time>2024-05-01T10:00:00Z</time></trkpt>
  <trkpt lat="41.15" lon="-8.61"><time>2024-05-01T10:20:00Z</time></trkpt>
</trkseg></trk></gpx>`;

/** Without the launch that `page.goto` costs. */
const followLink = (page: Page, link: string) =>
  page.evaluate(to => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, link);

/** What few diarists ever see: dead links, a backup in doubt, an archive's return and a crash. */
export async function tourRare(openDevice, inspect: Inspect) {
  const entry = anEntry({lookedUp: true});
  const {page, account} = await openDevice({
    signedIn: false,
    entries: [entry],
    attachments: [anAttachment({entryId: entry.id})],
  });
  const unreadable = {collection: 'entries', id: GONE, data: {title: 'Lisbon'}};
  await storeValues(page, [
    [
      `account/${account.uid}/unreadable/0`,
      JSON.stringify({format: 1, rows: [unreadable]}),
    ],
  ]);
  await signIn(page);
  const {press, stop, sheet, choose} = guide(page, inspect);

  await longPress(page);
  await attach(page, 'harbour.jpg');
  await writeAndSave(page, 'Low tide');
  await expect.poll(() => fakeServerFiles(page)).toHaveLength(2);
  await openTab(page, 'Settings');
  await press(/^Sync/);
  await text(page, '1 more not backed up').waitFor();
  await stop('Sync, stuck', text(page, 'Entry: Lisbon'));
  await page.evaluate(() => localStorage.setItem('mediaStore', 'failing'));
  await press('Back', 'Sign out');
  await stop('Sign out, unconfirmed', text(page, 'Backup not confirmed'));
  await page.evaluate(() => localStorage.removeItem('mediaStore'));

  await press('Back', /^Import and export/, /^Export an archive/);
  const makeRoom = await fillDisk(page, 'writing');
  await press('Make the archive');
  await stop('Export, failed', text(page, 'Nothing was exported.'));
  await makeRoom();
  await press('Make the archive');
  const archive = await sharedFile(page);
  await press('Back', 'Back');
  await openTab(page, 'Search');
  await cards(page).first().click();
  await press('Delete entry', 'Delete');
  await openTab(page, 'Settings');
  await press(/^Import and export/);
  await chooseFile(page, 'diary.zip', archive);
  await page.getByRole('switch', {name: /^Bring back/}).click();
  await stop('Import, own archive', text(page, 'Restore from the archive'));
  await press('Add to my entries');
  await stop('Import, restored', text(page, '1 deleted entry'));
  await press('Done');
  await chooseFile(page, 'walk.gpx', TRACK);
  await press('Import 1 entry', 'Undo');
  await stop('Import, undo', sheet('Undo this import?'));
  const goOn = await stallSaving(page);
  await press('Undo import');
  await stop('Import, undoing', text(page, 'Undoing the import'));
  await goOn();
  await page.getByTestId('notice').waitFor();

  await followLink(page, '/photos');
  await stop('From photos, nothing chosen', button(page, 'Choose photos'));
  await fillDisk(page, 'writing');
  await chooseWith(page, 'Choose photos', JAPAN[0]);
  await press('Add 1 entry');
  await stop('From photos, failed', page.getByRole('alert'));
  await press('Done', 'Back');

  for (const [name, link, words] of [
    ['Entry, gone', `/entry/${GONE}`, 'not in your diary'],
    ['Postcard, gone', `/postcard?entry=${GONE}`, 'Nothing to share'],
    ['Story, empty', '/story?of=year:1990', 'Nothing to read here'],
  ]) {
    await followLink(page, link);
    await stop(name, text(page, words));
  }

  await followLink(page, '/');
  await longPress(page);
  await field(page, 'Body').fill('Words that must not be lost.');
  await breakDates(page);
  await press(/^Kind of entry/);
  await choose('Stay');
  await stop('A screen that failed', text(page, 'Your draft'));
  await press('Discard draft', 'Discard');

  await stallStoreAtLaunch(page);
  await page.goto('/');
  await stop('Map, opening the diary', text(page, 'Opening your diary…'));
}
