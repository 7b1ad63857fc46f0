import {expect} from '@playwright/test';

import {anEntry} from '@/__tests__/support/entries';

import {button, field, openTab, text, writeAndSave} from './actions';
import {confirmNewWords, shownWords, wordsField} from './encryption';
import {longPress} from './map';
import {attach, fakeServerFiles} from './media';
import {setUserField} from './server';
import {reconnectInTurn, storedValues, storeValues} from './storage';
import {guide, type Inspect} from './tour';

/** From the offer to an encrypted backup on the fake media store, then lost words and sign-out. */
export async function tourEncryption(openDevice, inspect: Inspect) {
  const entries = Array.from({length: 19}, () => anEntry({lookedUp: true}));
  const {page, context, account} = await openDevice({entries});
  const {press, stop, sheet} = guide(page, inspect);
  async function setConverting(value?: object) {
    await setUserField(account.uid, 'converting', value);
    await reconnectInTurn([{page, context}]);
  }

  await longPress(page);
  await attach(page, 'harbour.jpg');
  await writeAndSave(page, 'Low tide');
  await expect.poll(() => fakeServerFiles(page)).toHaveLength(2);
  await stop('Map, offer to encrypt', text(page, 'Your diary is growing'));
  await press('Encrypt my backup');
  await stop('Encryption, terms', text(page, 'Nobody can reset them'));
  await press('Make my twelve words');
  await stop('Encryption, new words', button(page, 'Print or save a sheet'));
  const first = await shownWords(page);
  await press('I have kept them');
  await wordsField(page).fill('hosue ca');
  await stop('Encryption, mistyped', text(page, 'Word 1, “hosue”'));
  await wordsField(page).fill(first);
  await context.setOffline(true);
  await press('Encrypt my backup');
  await stop('Encrypting, offline', text(page, 'when you are connected'));
  await context.setOffline(false);
  await stop('Encrypted', text(page, 'Your backup is encrypted'));
  expect(
    (await fakeServerFiles(page)).map(name => name.split('.').pop()),
  ).toEqual(['sealed', 'sealed']);

  await setConverting({mapValue: {fields: {upTo: {integerValue: 0}}}});
  await stop('Encryption, undone', button(page, 'Encrypt it again'));
  await setConverting();
  await expect(text(page, 'Your backup is encrypted')).toBeVisible();

  await storeValues(page, [[`keyStore/${account.uid}`, '']]);
  await page.goto('/');
  await field(page, 'Search for a place').fill('Kyoto');
  await stop('Place search, private', button(page, 'Search the world'));
  await press('Search the world', /^Kyoto /);
  await stop('Map, backup locked', button(page, 'Enter my words'));
  await press('Enter my words');
  await stop('Unlock', wordsField(page));
  await press('I lost my words');
  await stop('Lost words', text(page, 'Ask another of your devices'));
  await press('See what starting over costs');
  await stop('Start over', text(page, 'Kept: 20 entries and 1 photo or video'));
  await press('Start over with new words');
  const words = await confirmNewWords(page, 'Start over');
  await stop('Start over, question', sheet('Replace your backup?'));
  await press('Delete it and start over');
  await expect(text(page, 'Your backup is encrypted')).toBeVisible();

  await press('Back');
  await openTab(page, 'Settings');
  await press('Sign out');
  await wordsField(page).fill(first);
  page.once('dialog', passcode => passcode.accept());
  await press('Continue', 'Show my twelve words');
  expect(await shownWords(page)).toBe(words);
  await stop('Sign out, words', text(page, 'These are not the words'));
  await wordsField(page).fill(words);
  await press('Continue');
  await expect(text(page, 'Everything is backed up')).toBeVisible();
  await press('Sign out');
  await expect
    .poll(async () => JSON.stringify(await storedValues(page)))
    .not.toContain(words);
}
