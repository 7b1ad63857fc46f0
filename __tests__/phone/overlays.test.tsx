import {act, screen, within} from 'expo-router/testing-library';
import {AccessibilityInfo, Keyboard, Modal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

import {groupsNamed} from '@/__tests__/support/groups';
import {press, renderApp} from '@/__tests__/support/renderApp';
import {showEditor} from '@/services/navigation';
import {draftNewEntry} from '@/store/draftStore';
import {notify} from '@/store/noticeStore';

const announced = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announced.mockClear());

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

test('a refused save puts the keyboard away, and a screen reader says why', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderApp();
  act(() => showEditor(draftNewEntry({lat: 41, lng: -8})));
  await press('Save');

  expect(dismiss).toHaveBeenCalled();
  expect(announced).toHaveBeenCalledWith(
    'Write something, or add a photo or video.',
  );
});

test.each([false, true])(
  'a notice is announced once (alert: %s)',
  async alert => {
    await renderApp();
    act(() => notify({message: 'News.', alert}));
    expect(announced.mock.calls).toEqual([['News.']]);
  },
);
