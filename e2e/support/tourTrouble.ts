import {anEntry} from '@/__tests__/support/entries';
import {anAttachment} from '@/__tests__/support/fakeMedia';
import {sampleId} from '@/dev/sample/records';

import {button, cards, field, openTab, text} from './actions';
import {breakStoreAtLaunch, fillDisk} from './mishaps';
import {setUserField} from './server';
import {storedValues, storeValues} from './storage';
import {guide, type Inspect} from './tour';

/** Back after years, with a lapsed session, a torn page, an unread conflict and a lost photo. */
async function openTroubledDevice(openDevice) {
  const entry = anEntry({lookedUp: true});
  const version = {
    id: sampleId('version'),
    updatedAt: Date.now(),
    deleted: false,
    reason: 'conflict',
    keptAt: Date.now(),
    entry: {...entry, body: 'The other words.'},
  };
  const {page, account} = await openDevice({
    signedIn: false,
    entries: [entry, anEntry({lat: null, lng: null, at: '2019-05-01T12:00Z'})],
    attachments: [anAttachment({entryId: entry.id})],
    versions: [version],
  });
  const own = (key: string) => `account/${account.uid}/${key}`;
  const versions = JSON.parse((await storedValues(page))[own('versions/0')]);
  versions.rows[0].unread = true;
  await storeValues(page, [
    ['session', JSON.stringify(account)],
    [own('absence'), JSON.stringify({lastActiveAt: 1e12, removed: false})],
    [own('backupFailingSince'), '1'],
    [own('groups/0'), 'torn'],
    [own('versions/0'), JSON.stringify(versions)],
  ]);
  return {page, account};
}

/** The banners of things going wrong, and a notice over each kind of screen. */
export async function tourTrouble(openDevice, inspect: Inspect) {
  const {page, account} = await openTroubledDevice(openDevice);
  const {press, stop, sheet, choose} = guide(page, inspect);

  const mendStore = await breakStoreAtLaunch(page);
  await page.reload();
  await stop('Dormancy', sheet('Your account was dormant'));
  await press('Continue');
  await stop('Diary unreadable', text(page, 'Your diary could not be opened'));
  await mendStore();
  await press('Dismiss', 'Try again');
  await text(page, 'Your session has ended').waitFor();
  await text(page, 'changed on two devices').waitFor();
  await stop(
    'Map, session, damage and conflict',
    text(page, 'could not be read'),
  );
  await page.route('**/*:commit*', route => route.abort());
  await press('Sign in again', 'Empty diary');
  await stop('Map, backup overdue', text(page, 'failing for over a day'));
  await press('See why');
  await stop('Sync, failing', text(page, 'Not syncing'));
  await setUserField(account.uid, 'diaryId', {stringValue: 'another'});
  await press('Sync now', 'Back');
  await stop('Map, diary removed', button(page, 'Back it up again'));

  await openTab(page, 'Search');
  await cards(page).first().click();
  await press('Edit');
  const makeRoom = await fillDisk(page, 'saving');
  await field(page, 'Body').fill('No room for this.');
  await press('Save');
  await stop('Editor, not saved', text(page, 'Your words are still here'));
  await press('Cancel', 'Discard', 'Star');
  // A failure stays until it is dismissed, so it comes along from here on.
  const notice = page.getByTestId('notice');
  const stopUnderNotice: typeof stop = async (name, landmark) => {
    await notice.waitFor();
    await stop(`${name}, with a notice`, landmark);
  };
  await stopUnderNotice('Entry', button(page, 'Edit'));
  await makeRoom();
  await press('Share');
  await stopUnderNotice(
    'Postcard, no photo',
    text(page, 'could not be fetched'),
  );
  await press('Back', 'Back');
  await choose('Map');
  await stopUnderNotice('Search, map', text(page, '1 entry has no pin.'));
  await press('Place it');
  await field(page, 'Place name (optional)').fill('Home');
  await stopUnderNotice('Set the place', button(page, 'Change only the name'));
  await press('Back', 'Cancel');
  await openTab(page, 'Map');
  await stopUnderNotice('Map', button(page, 'Write here'));

  await openTab(page, 'Settings');
  await press(/^Import and export/, /^Export an archive/);
  await choose('Book');
  await press('Make the book');
  await stopUnderNotice('Book, missing pictures', button(page, 'Try again'));
  await press('Cancel', /^Leave out/, 'Leave all out', 'Done');
  await stopUnderNotice('Book, empty', text(page, 'needs at least one entry'));
  await press('Back', 'Back', 'Delete account');
  await field(page, 'Type DELETE').fill('DELETE');
  await stopUnderNotice('Delete account', button(page, 'Delete my account'));
  await press('Delete my account');
  await stopUnderNotice(
    'Sign-in',
    text(page, 'Your account has been deleted.'),
  );
}
