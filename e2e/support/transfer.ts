import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';

import {bytesOf} from '@/__tests__/support/transferFiles';

import {button} from './actions';

/** On the "Import and export" screen. */
export async function chooseFile(page: Page, name: string, content: unknown) {
  const opening = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await opening
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: bytesOf(content),
  });
}

/** What the button hands out, which in a browser is a download. */
export async function sharedFile(page: Page, label = 'Save or share') {
  const downloading = page.waitForEvent('download');
  await button(page, label).click();
  return readFile(await (await downloading).path());
}
