import {act, fireEvent, screen} from 'expo-router/testing-library';

import {startFromPhotos} from '@/store/photosStore';

import {press, renderApp, settle} from '../../support/renderApp';
import {aPhoto} from '../../support/roll';

test('From photos reopens with its words after a kill, until they are discarded', async () => {
  const {files, picker, storage, unmount} = await renderApp();
  const uri = 'cache/ImagePicker/a.jpg';
  files.contents.set(uri, aPhoto('2024-12-01 09:15').buffer);
  jest.spyOn(picker, 'pickMany').mockResolvedValue([{uri, kind: 'photo'}]);
  act(startFromPhotos);
  await settle(1500);
  await press(/^Change No place/);
  fireEvent.changeText(screen.getByLabelText('Add a line'), 'Incense');
  await unmount();

  const again = await renderApp({storage});
  expect(screen.getByText('Incense')).toBeOnTheScreen();
  await press('Back');
  await press('Discard');
  await again.unmount();

  await renderApp({storage});
  expect(screen).toHavePathname('/');
});
