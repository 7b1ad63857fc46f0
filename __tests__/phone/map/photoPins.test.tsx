import {act, fireEvent, screen} from 'expo-router/testing-library';

import {setConnected} from '@/__tests__/support/appState';
import {anEntry} from '@/__tests__/support/entries';
import {anAttachment} from '@/__tests__/support/fakeMedia';
import {renderApp, settle} from '@/__tests__/support/renderApp';
import {makePhotoSquare} from '@/services/map/photoSquare';
import {currentAccount} from '@/store/accountStore';

jest.mock('@/services/map/photoSquare');

const map = () => screen.getByLabelText('Map of entries');

test('a pin gets its photo when the connection returns', async () => {
  makePhotoSquare.mockRejectedValue(new Error('Offline.'));
  const entry = anEntry();
  await renderApp({entries: [entry]});
  setConnected(false);
  fireEvent(map(), 'layout', {
    nativeEvent: {layout: {width: 390, height: 700}},
  });
  await settle(500);
  await act(() =>
    currentAccount().diary.put('attachments', [
      anAttachment({entryId: entry.id}),
    ]),
  );
  await settle(500);
  expect(makePhotoSquare).toHaveBeenCalled();
  expect(map().props.images).toEqual([]);

  makePhotoSquare.mockResolvedValue('data:,');
  setConnected(true);
  await settle();
  expect(map().props.images).toMatchObject([{entryId: entry.id}]);
});
