import {Image} from 'expo-image';
import {screen, within} from 'expo-router/testing-library';

import {anEntry, UID} from '../../support/entries';
import {anAttachment, jpegOf} from '../../support/fakeMedia';
import {press, renderApp, settle} from '../../support/renderApp';

const shownThumbnail = () =>
  within(
    screen.getByTestId('thumbnail', {includeHiddenElements: true}),
  ).UNSAFE_queryByType(Image)?.props.source.uri;

/** Search, with a card whose photo is only on a server that is down. */
async function searchDuringOutage() {
  const entry = anEntry();
  const remotePath = `users/${UID}/a.jpg`;
  const {files, mediaStore} = await renderApp({
    url: '/settings',
    entries: [entry],
    attachments: [anAttachment({id: 'a', entryId: entry.id, remotePath})],
  });
  files.contents.set(
    `documents/fake-media-server/users/${UID}/a.thumb.jpg`,
    jpegOf(),
  );
  const outage = jest
    .spyOn(mediaStore, 'getUrl')
    .mockRejectedValue(new Error('Down'));
  await press('Search', 'tab');
  await settle(100);
  expect(outage).toHaveBeenCalledTimes(1);
  expect(shownThumbnail()).toBeUndefined();
  return outage;
}

test('a thumbnail loads by itself when an outage ends', async () => {
  (await searchDuringOutage()).mockRestore();
  await settle(5000);
  await settle();
  expect(shownThumbnail()).toMatch(/a\.thumb\.jpg$/);
});

test('a screen that is out of sight asks for nothing until it is back', async () => {
  const outage = await searchDuringOutage();
  await press('Settings', 'tab');
  await settle(10_000);
  await settle();
  expect(outage).toHaveBeenCalledTimes(1);

  outage.mockRestore();
  await press('Search', 'tab');
  await settle();
  expect(shownThumbnail()).toMatch(/a\.thumb\.jpg$/);
});
