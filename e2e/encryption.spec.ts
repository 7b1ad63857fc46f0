import type {Page} from '@playwright/test';
import {readFileSync} from 'node:fs';

import {OTHER_WORDS} from '@/__tests__/support/encryption';
import {anEntry} from '@/__tests__/support/entries';
import {groupsNamed} from '@/__tests__/support/groups';
import {COLLECTIONS} from '@/domain/records/schemas';
import {listPage, signUrl} from '@/functions/src/media/bucket';

import {
  button,
  cards,
  openTab,
  signIn,
  text,
  writeAndSave,
} from './support/actions';
import {
  confirmNewWords,
  openEncryption,
  shownWords,
  wordsField,
} from './support/encryption';
import {longPress} from './support/map';
import {attach, playVideo, shownPhoto} from './support/media';
import {asAdmin} from './support/server';
import {expect, test} from './support/test';

// Besides what is typed: a mood, a day, a latitude, and how every JPEG and MP4 begins.
const MARKERS = /Marmalade|nostalgic|1987-06-05|41\.1406|JFIF\0|ftypisom/g;

async function readServers(uid: string) {
  const {files} = await listPage(`users/${uid}/`);
  const texts = await Promise.all([
    asAdmin(uid),
    ...[...COLLECTIONS, 'marks', 'usage'].map(name =>
      asAdmin(`${uid}/${name}`),
    ),
    ...files.map(async ({key}) => {
      const response = await fetch(await signUrl('GET', key));
      return Buffer.from(await response.arrayBuffer()).toString('latin1');
    }),
  ]);
  return {
    files: files.length,
    markers: new Set(texts.join().match(MARKERS)).size,
  };
}

async function saveWithMedia(page: Page, body: string) {
  await longPress(page);
  await attach(page, 'harbour.jpg', 'waves.mp4');
  await writeAndSave(page, body);
}

test('nothing from before or after turning encryption on can be read on the servers, and a second browser reads it all', async ({
  openDevice,
}) => {
  test.skip(!process.env.MEDIA_BUCKET_URL, 'MEDIA_BUCKET_URL is not set.');
  test.slow();
  async function openWithServer(options) {
    const device = await openDevice({...options, signedIn: false});
    await device.page.evaluate(() =>
      localStorage.setItem('mediaStore', 'real'),
    );
    await device.page.reload();
    await signIn(device.page);
    return device;
  }
  const walk = anEntry({
    at: '1987-06-05T10:00:00Z',
    kind: 'walk',
    title: 'Marmalade title',
    body: 'Marmalade in the first draft of it',
    placeName: 'Marmalade place',
    route: 'Marmalade@??',
    distanceM: 900,
    mood: 'nostalgic',
    groupId: 'group',
  });
  const groups = [{...groupsNamed('Marmalade group')[0], id: 'group'}];
  const {page, context, account} = await openWithServer({
    entries: [walk],
    groups,
  });
  const {uid} = account;
  async function rewriteWalk(body: string) {
    await page.goto(`/entry/${walk.id}`);
    await button(page, 'Edit').click();
    await writeAndSave(page, body);
    await button(page, 'Back').click();
  }

  await rewriteWalk('Marmalade once again, told quite otherwise');
  await saveWithMedia(page, 'Marmalade before');
  await expect.poll(() => readServers(uid)).toEqual({files: 4, markers: 6});
  // The hour in which a plain upload could still land has passed.
  await asAdmin(`${uid}/usage/media?updateMask.fieldPaths=plainSignedAt`, {
    method: 'PATCH',
    body: '{}',
  });

  await openEncryption(page);
  await button(page, 'Make my twelve words').click();
  const download = page.waitForEvent('download');
  await button(page, 'Print or save a sheet').click();
  const sheet = readFileSync(await (await download).path(), 'utf8');
  expect(sheet.replace(/<\/?li>/g, '')).toContain(await shownWords(page));
  const words = await confirmNewWords(page, 'Encrypt my backup');
  const requests: string[] = [];
  // A browser fetches every mood's pin by its name. A phone has them built in.
  const overhear = request =>
    new URL(request.url()).pathname.startsWith('/assets/') ||
    requests.push(request.url() + request.postDataBuffer()?.toString('latin1'));
  context.on('request', overhear);
  await expect(text(page, 'Your backup is encrypted')).toBeVisible();
  expect(await readServers(uid)).toEqual({files: 4, markers: 0});

  await rewriteWalk('Marmalade at last');
  await saveWithMedia(page, 'Marmalade after');
  await expect.poll(() => readServers(uid)).toEqual({files: 8, markers: 0});

  const {page: other} = await openWithServer({account});
  other.on('request', overhear);
  await longPress(other);
  await writeAndSave(other, 'Marmalade meanwhile');
  await button(other, 'Enter my words').click();
  await wordsField(other).fill(OTHER_WORDS);
  await button(other, 'Unlock').click();
  await expect(
    text(other, 'These words do not open this backup'),
  ).toBeVisible();
  const last = words.split(' ').pop();
  await wordsField(other).fill(words.slice(0, -last.length) + last.slice(0, 4));
  await button(other, last).click();
  await button(other, 'Unlock').click();

  await openTab(other, 'Search');
  await expect(cards(other)).toHaveCount(4);
  for (const hasText of ['Marmalade before', 'Marmalade after']) {
    await cards(other).filter({hasText}).click();
    await expect(shownPhoto(other, 'View Photo 1 of 2')).toHaveJSProperty(
      'naturalWidth',
      720,
    );
    await button(other, 'Next photo or video').click();
    await playVideo(other);
    await button(other, 'Back').click();
  }
  await cards(other).filter({hasText: 'Marmalade title'}).click();
  for (const shown of ['at last', 'place', 'group'])
    await expect(text(other, `Marmalade ${shown}`).first()).toBeVisible();
  await expect(button(other, /^Saved /)).toHaveCount(2);

  expect(requests.join()).toContain('sealed');
  expect(requests.join().match(MARKERS)).toBeNull();
  expect(await readServers(uid)).toEqual({files: 8, markers: 0});
});
