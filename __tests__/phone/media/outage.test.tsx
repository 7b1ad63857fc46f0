import {renderHook} from '@testing-library/react-native';

import {useAttachmentUri} from '@/hooks/media/useAttachmentUri';

import {UID} from '../../support/entries';
import {anAttachment, jpegOf} from '../../support/fakeMedia';
import {renderApp, settle} from '../../support/renderApp';

test('a thumbnail loads by itself when an outage ends', async () => {
  const {files, mediaStore} = await renderApp({url: '/settings'});
  const photo = anAttachment({id: 'a', remotePath: `users/${UID}/a.jpg`});
  files.contents.set(
    `documents/fake-media-server/users/${UID}/a.thumb.jpg`,
    jpegOf(),
  );
  const outage = jest
    .spyOn(mediaStore, 'getUrl')
    .mockRejectedValue(new Error('Down'));

  const {result} = renderHook(() => useAttachmentUri(photo, 'thumbnail'));
  await settle();
  expect(result.current.failure).toBe('Down.');
  outage.mockRestore();
  await settle(5000);
  await settle();
  expect(result.current.uri).toMatch(/a\.thumb\.jpg$/);
});
