import {act, fireEvent, screen} from 'expo-router/testing-library';
import {AccessibilityInfo, Keyboard, Platform} from 'react-native';

import {anEntry} from '@/__tests__/support/entries';
import {press, renderApp, settle} from '@/__tests__/support/renderApp';
import {showEditor} from '@/services/navigation';
import {draftNewEntry} from '@/store/draftStore';
import {useImportStore} from '@/store/importStore';
import {useLockStore} from '@/store/lockStore';
import {notify} from '@/store/noticeStore';

const announce = jest.mocked(
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility,
);
const spoken = () => announce.mock.calls.map(([words]) => words);

beforeEach(() => announce.mockClear());

test('a refused save puts the keyboard away, and says why', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderApp();
  act(() => showEditor(draftNewEntry({lat: 41, lng: -8})));
  await press('Save');

  expect(dismiss).toHaveBeenCalled();
  expect(spoken()).toEqual(['Write something, or add a photo or video.']);
});

test('each notice is said once, and none while the diary is locked', async () => {
  await renderApp();
  for (const alert of [false, true, true])
    await act(async () => notify({message: 'News.', alert}));
  expect(spoken()).toEqual(['News.', 'News.', 'News.']);

  act(() => useLockStore.setState({locked: true}));
  await act(async () => notify({message: 'Private.'}));
  expect(spoken()).not.toContain('Private.');
  act(() => useLockStore.setState({locked: false}));
  expect(spoken()).toContain('Private.');
});

test('a notice stays for 8 seconds, or a minute for a screen reader', async () => {
  await renderApp();
  for (const [isOn, ms] of [
    [true, 60_000],
    [false, 8000],
  ]) {
    jest
      .mocked(AccessibilityInfo.isScreenReaderEnabled)
      .mockResolvedValue(isOn);
    await act(async () => notify({message: 'News.'}));
    await settle(ms - 1);
    expect(screen.queryByText('News.')).not.toBeNull();
    await settle(1);
    expect(screen.queryByText('News.')).toBeNull();
  }
});

test('work is named as it starts, and its progress is said by quarters', async () => {
  await renderApp({url: '/settings/transfer'});
  announce.mockClear();
  const stage = {step: 'importing', fileName: 'Journal.zip'};
  for (const progress of [0, 0.1, 0.26, 0.3, 0.8]) {
    act(() => useImportStore.setState({stage, progress}));
    await settle(1000);
  }

  expect(spoken()).toEqual(['Importing', 'Importing, 25%', 'Importing, 75%']);
  expect(
    screen.getByRole('progressbar', {name: 'Importing'}),
  ).toHaveAccessibilityValue({min: 0, max: 100, now: 80});
});

test('a search says how many it found, once the typing pauses', async () => {
  const entries = ['Rain', 'Ramen', 'Snow'].map(body => anEntry({body}));
  await renderApp({url: '/search', entries});
  for (const typed of ['ra', 'ram']) {
    fireEvent.changeText(screen.getByLabelText('Search your diary'), typed);
    await settle(300);
  }
  await settle(1000);

  expect(spoken()).toEqual(['1 entry']);
});
