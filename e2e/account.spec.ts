import {createAccount} from '@/__tests__/support/accounts';
import {anEntry} from '@/__tests__/support/entries';

import {
  button,
  cards,
  field,
  openTab,
  signIn,
  text,
  writeAndSave,
} from './support/actions';
import {longPress} from './support/map';
import {attach, fakeServerFiles, storedFiles, tiles} from './support/media';
import {storedValues, storeValues} from './support/storage';
import {expect, test} from './support/test';

const WORDS = 'Fog over the harbour';

const stored = async page => JSON.stringify(await storedValues(page));

test('acceptance 11: deleting an account with entries and media signs out every device, and signing in again gives an empty app', async ({
  openDevice,
}) => {
  const {page, context, account} = await openDevice();
  await longPress(page);
  await attach(page, 'harbour.jpg');
  await expect(tiles(page)).toHaveCount(1);
  await writeAndSave(page, WORDS);
  await expect.poll(() => fakeServerFiles(page)).toHaveLength(2);
  const {page: other} = await openDevice({account});
  await expect.poll(() => stored(other)).toContain(WORDS);

  await openTab(page, 'Settings');
  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await field(page, 'Type DELETE').fill('DELETE');
  await context.setOffline(true);
  await button(page, 'Delete my account').click();
  await expect(text(page, /needs a connection/)).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();

  await other.reload();
  for (const device of [page, other]) {
    await expect(button(device, 'Continue with Google')).toBeVisible();
    await expect.poll(() => stored(device)).not.toContain(account.uid);
    expect(await storedFiles(device)).toEqual([]);
  }

  await signIn(page);
  await expect(
    text(page, 'Long-press the map to leave your first entry.'),
  ).toBeVisible();
});

test('when the session has ended, another user sees none of the diary, and its owner gets it back', async ({
  openDevice,
}) => {
  const {page, account} = await openDevice({
    signedIn: false,
    entries: [anEntry({body: WORDS})],
  });
  // The app remembers the account, and Firebase Auth does not.
  await storeValues(page, [['session', JSON.stringify(account)]]);
  await page.reload();

  const stranger = await createAccount();
  await page.route(
    '**/accounts:signInWithIdp*',
    route =>
      route.continue({
        postData: route
          .request()
          .postData()
          ?.replaceAll('empty', stranger.email.split('@')[0]),
      }),
    {times: 1},
  );
  await button(page, 'Sign in again').click();
  await button(page, 'Empty diary').click();
  await button(page, 'Switch account').click();
  await expect(text(page, /leave your first entry/)).toBeVisible();

  await openTab(page, 'Settings');
  await expect(text(page, stranger.email)).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(text(page, 'Everything is backed up')).toBeVisible();
  await button(page, 'Sign out').click();

  await signIn(page);
  await openTab(page, 'Search');
  await expect(cards(page)).toContainText(WORDS);
});

test('the lock covers an open sheet, holds at launch, and loses nothing that was typed', async ({
  openDevice,
}) => {
  const {page} = await openDevice();
  let isOwner = true;
  page.on('dialog', prompt => (isOwner ? prompt.accept() : prompt.dismiss()));
  const lock = page.getByRole('dialog', {name: 'Inkmile is locked'});
  async function unlockAfterARefusal() {
    await expect(lock).toContainText('Still locked');
    await expect(field(page, 'Body')).toBeHidden();
    isOwner = true;
    await button(page, 'Unlock').click();
    await expect(lock).toBeHidden();
    isOwner = false;
  }

  await openTab(page, 'Settings');
  await button(page, 'Privacy and lock').click();
  await page.getByRole('switch', {name: 'App lock'}).click();
  await expect(page.getByRole('switch', {name: 'App lock'})).toBeChecked();
  isOwner = false;
  await button(page, 'Back').click();
  await openTab(page, 'Map');
  await longPress(page);
  await field(page, 'Body').fill(WORDS);
  await button(page, /^Group/).click();
  await button(page, 'New group').click();
  await field(page, 'Group name').fill('Harbours');

  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await unlockAfterARefusal();
  await expect(field(page, 'Group name')).toHaveValue('Harbours');

  await page.reload();
  await unlockAfterARefusal();
  await expect(field(page, 'Body')).toHaveValue(WORDS);
});
