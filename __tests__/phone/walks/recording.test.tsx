import {act, fireEvent, screen} from 'expo-router/testing-library';

import {services} from '@/services/services';
import {useDiaryStore} from '@/store/diaryStore';

import {press, renderApp, settle} from '../../support/renderApp';
import {spot, START} from '../../support/walks';

async function pressEach(...names) {
  for (const name of names) await press(name);
}

const walk40Metres = () =>
  act(() =>
    services().recorder.addFixes(
      [0, 20, 40].map(north => ({
        ...spot(north),
        accuracyM: 5,
        at: Date.now() + north * 1000,
      })),
    ),
  );

const entries = () => useDiaryStore.getState().entries;

test('without permission nothing is recorded, and the settings are offered', async () => {
  const {tracker, openSystemSettings} = await renderApp();
  tracker.prepare.mockResolvedValueOnce('denied');
  await press('Record a walk');
  expect(screen.getByText('Recording needs your location')).toBeOnTheScreen();
  await press('Open settings');
  expect(openSystemSettings).toHaveBeenCalled();
  expect(tracker.start).not.toHaveBeenCalled();
});

test('a walk recorded from the editor joins the words written there, and shows in the Atlas', async () => {
  await renderApp();
  fireEvent(screen.getByLabelText('Map of entries'), 'longPress', START);
  await settle(500);
  fireEvent.changeText(screen.getByLabelText('Body'), 'Setting out');
  await press(/^Kind of entry/);
  await press('Walk', 'radio');
  await press('Record');
  await walk40Metres();
  await pressEach('Stop', 'Keep walk', 'Save');
  expect(entries()).toMatchObject([
    {body: 'Setting out', kind: 'walk', distanceM: 40},
  ]);

  await press('Atlas');
  await press('All time', 'checkbox');
  await press('40 m walked');
  expect(screen.getByText('Setting out')).toBeOnTheScreen();
});

test('a walk that cannot be saved stays, and can be kept later', async () => {
  const {storage} = await renderApp();
  await press('Record a walk');
  await walk40Metres();
  await press('Stop');
  const full = jest
    .spyOn(storage, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));
  await press('Keep walk');
  expect(
    screen.getByText(/The walk was not saved.*out of storage/),
  ).toBeOnTheScreen();

  full.mockRestore();
  await pressEach('Stop', 'Keep walk');
  expect(entries()).toMatchObject([{kind: 'walk', distanceM: 40, ...START}]);
});

test('a tram ride is part of the route, but not of what was walked', async () => {
  await renderApp();
  await press('Record a walk');
  let at = Date.now();
  const fixes = Array.from({length: 21}, (_, step) => ({
    ...spot(step * 110),
    accuracyM: 5,
    at: (at += step > 5 ? 10_000 : 80_000),
  }));
  await act(() => services().recorder.addFixes(fixes));
  await press('Stop');
  expect(screen.getByText('You walked 550 m')).toBeOnTheScreen();
  await press('Keep walk');
  expect(screen.getByText('550 m of 2.2 km walked')).toBeOnTheScreen();
  expect(entries()).toMatchObject([{distanceM: 2200, riddenM: 1650}]);
});

test('a recording stays until the draft that takes it is on the disk', async () => {
  const {storage} = await renderApp();
  fireEvent(screen.getByLabelText('Map of entries'), 'longPress', START);
  await settle(500);
  await press(/^Kind of entry/);
  await press('Walk', 'radio');
  await press('Record');
  await walk40Metres();
  await press('Stop');
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await press('Keep walk');
  expect([...storage.values.keys()].join()).toContain('recording/head');
});

test('with an accuracy of 65 m, the bar says that the signal is weak', async () => {
  await renderApp();
  await press('Record a walk');
  await act(() =>
    services().recorder.addFixes([{...START, accuracyM: 65, at: Date.now()}]),
  );
  expect(screen.getByText(/Weak signal/)).toBeOnTheScreen();
});

test('a screen reader hears which end a slider trims, and can move it', async () => {
  await renderApp();
  await press('Record a walk');
  await walk40Metres();
  await pressEach('Stop', 'Keep walk', 'Trim route');
  const end = () => screen.getByRole('adjustable', {name: 'End'});
  for (let swipes = 0; swipes < 5; swipes++)
    fireEvent(end(), 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    });
  expect(end()).toHaveAccessibilityValue({text: /^(38 m|125 ft)$/});
});
