import {act, screen, within} from 'expo-router/testing-library';
import {Modal, Platform, ScrollView} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

import {groupsNamed} from '@/__tests__/support/groups';
import {press, renderApp, settle} from '@/__tests__/support/renderApp';
import {aPhoto} from '@/__tests__/support/roll';
import {startFromPhotos} from '@/store/photosStore';

test('a question that follows a sheet is no modal on iOS, which is still dismissing one', async () => {
  await renderApp({
    url: '/settings/groups',
    groups: groupsNamed('Food'),
  });
  await press(/^Food/);
  await press('Edit group');
  await press(/Delete group/);

  const layer = Platform.OS === 'ios' ? FullWindowOverlay : Modal;
  expect(
    within(screen.UNSAFE_getByType(layer)).getByText('Delete “Food”?'),
  ).toBeTruthy();
  await press('Delete');
  expect(screen.getByText('No groups yet')).toBeTruthy();
});

// A touch in a modal still passes the scroll views that are above it in React's tree.
test("the list of proposals leaves the first tap to a new group's sheet", async () => {
  const {files, picker} = await renderApp();
  const uri = 'cache/ImagePicker/a.jpg';
  files.contents.set(uri, aPhoto('2024-12-01 09:15').buffer);
  jest.spyOn(picker, 'pickMany').mockResolvedValue([{uri, kind: 'photo'}]);
  act(startFromPhotos);
  await settle(1500);
  await press(/^Group/);
  await press('New group');

  const around = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter(view => within(view).queryByText('Create group'));
  expect(around.map(({props}) => props.keyboardShouldPersistTaps)).toEqual([
    'handled',
    'handled',
  ]);
});
