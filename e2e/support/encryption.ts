import type {Page} from '@playwright/test';

import {button, field, openTab} from './actions';

export const wordsField = (page: Page) =>
  field(page, 'Your twelve words').last();

export async function shownWords(page: Page) {
  const list = page.getByRole('list', {name: 'Your twelve words'});
  return (await list.innerText()).match(/[a-z]+/g).join(' ');
}

export async function openEncryption(page: Page) {
  await openTab(page, 'Settings');
  await button(page, /^Privacy and lock/).click();
  await button(page, /^(Encrypt my backup|Backup encryption)/)
    .last()
    .click();
}

/** From the screen that shows new words, which it resolves to. */
export async function confirmNewWords(page: Page, action: string) {
  const words = await shownWords(page);
  await button(page, 'I have kept them').click();
  await wordsField(page).fill(words);
  await button(page, action).last().click();
  return words;
}
