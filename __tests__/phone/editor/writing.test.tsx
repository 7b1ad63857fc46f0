import {router} from 'expo-router';
import {act, fireEvent, screen} from 'expo-router/testing-library';

import {useDiaryStore} from '@/store/diaryStore';

import {anEntry} from '../../support/entries';
import {groupsNamed} from '../../support/groups';
import {createMemoryStorage} from '../../support/memoryStorage';
import {press, renderApp, settle} from '../../support/renderApp';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: async () => null,
  getCameraPermissionsAsync: async () => ({canAskAgain: true}),
  // The system takes over, and kills the app before it answers.
  requestCameraPermissionsAsync: () => new Promise(() => {}),
}));

const entries = () => useDiaryStore.getState().entries;
const body = () => screen.getByLabelText('Body');

async function startWriting(words: string) {
  const app = await renderApp();
  await settle(1000);
  fireEvent(screen.getByLabelText('Map of entries'), 'longPress', {
    lat: 41.14061,
    lng: -8.61102,
  });
  await settle(500);
  fireEvent.changeText(body(), words);
  return app;
}

test('a draft comes back after a kill at the camera, with its text, mood and pin, and is not yet an entry', async () => {
  const {storage, unmount} = await startWriting('Low tide');
  await press('Calm', 'checkbox');
  await press('Camera');
  const disk = new Map(storage.values);
  unmount();

  await renderApp({storage: createMemoryStorage(disk)});
  expect(body()).toHaveDisplayValue('Low tide');
  expect(screen.getByRole('checkbox', {name: 'Calm'})).toBeChecked();
  expect(screen.getByPlaceholderText('41.1406, -8.6110')).toBeOnTheScreen();
  expect(entries()).toEqual([]);
});

test('the last line is kept though no timer runs before the kill', async () => {
  const {storage, unmount} = await startWriting('first');
  await act(async () => fireEvent.changeText(body(), 'first, last line'));
  const disk = new Map(storage.values);
  unmount();

  await renderApp({storage: createMemoryStorage(disk)});
  expect(body()).toHaveDisplayValue('first, last line');
});

test('a failed save says why, keeps the words, and can be tried again', async () => {
  const {storage} = await startWriting('Do not lose this');
  await settle();
  const setItem = jest
    .spyOn(storage, 'setItem')
    .mockRejectedValue(
      new Error('database or disk is full (code 13 SQLITE_FULL)'),
    );
  await press('Save');
  expect(
    screen.getByText(/Not saved. This device is out of storage/),
  ).toBeOnTheScreen();
  expect(body()).toHaveDisplayValue('Do not lose this');
  expect(entries()).toEqual([]);

  setItem.mockRestore();
  await press('Save');
  expect(entries()).toMatchObject([{body: 'Do not lose this'}]);
  expect(screen.queryByLabelText('Body')).toBeNull();
  expect([...storage.values.keys()].join()).not.toContain('drafts/');
});

test('pasted text over the limit is kept whole, and refused under its field', async () => {
  await startWriting('a'.repeat(10_250));
  await press('Save');
  expect(
    screen.getByText('The limit is 10,000 characters. Remove 250 to save.'),
  ).toBeOnTheScreen();
  expect(body().props.value).toHaveLength(10_250);
});

test('going back from a changed draft asks first, however it is done', async () => {
  await startWriting('Half a thought');
  act(() => router.back());
  await settle();
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  await press('Keep writing');
  expect(body()).toHaveDisplayValue('Half a thought');

  await press('Cancel');
  await press('Discard');
  expect(screen.queryByLabelText('Body')).toBeNull();
  expect(entries()).toEqual([]);
});

test('a keystroke redraws only its own field', async () => {
  await startWriting('Low tide');
  const others = () =>
    ['Title', 'Place name', 'Move the pin', 'Calm', 'Library', 'Save'].map(
      label => screen.getByLabelText(label).props,
    );
  const before = others();
  fireEvent.changeText(body(), 'Low tide at');
  expect(others().filter((props, index) => props !== before[index])).toEqual(
    [],
  );
});

test('with a mood and no words, the error offers words in one tap', async () => {
  await startWriting('');
  await press('Calm', 'checkbox');
  await press('Save');
  expect(entries()).toEqual([]);
  await press('Write “Feeling calm.”');
  await press('Save');
  expect(entries()).toMatchObject([{body: 'Feeling calm.', mood: 'calm'}]);
});

test('an empty calendar day offers to write about it', async () => {
  await renderApp({url: '/calendar'});
  await press('Previous month');
  await press(/\b15 \w+ \d{4}/, 'radio');
  await press('Write about this day');
  await press('Put the pin here');
  expect(
    screen.getByLabelText(/^Date and time: 15 \w+ \d{4}, 12:00$/),
  ).toBeOnTheScreen();
});

test('an untouched draft closes without a question', async () => {
  await startWriting('');
  await press('Cancel');
  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByRole('tab', {name: 'Map'})).toBeOnTheScreen();
});

test("an entry's map and group open", async () => {
  const [group] = groupsNamed('Food');
  const entry = anEntry({groupId: group.id});
  await renderApp({
    entries: [entry],
    groups: [group],
    url: `/entry/${entry.id}`,
  });
  await press('Open the map');
  expect(
    screen.getByLabelText('Map around this entry').props.region.lat,
  ).toBeCloseTo(entry.lat);
  await press('Back');
  await press('Group: Food');
  expect(screen.getSearchParams().of).toBe(`group:${group.id}`);
});

test('deleting an entry asks first', async () => {
  const entry = anEntry();
  await renderApp({entries: [entry], url: `/entry/${entry.id}`});
  await press('Delete entry');
  await press('Keep it');
  expect(entries()).toHaveLength(1);

  await press('Delete entry');
  await press('Delete');
  expect(entries()).toEqual([]);
});

test('storage that does not answer is never shown as an empty diary', async () => {
  const first = await renderApp({entries: [anEntry()]});
  first.unmount();
  const getAllKeys = jest
    .spyOn(first.storage, 'getAllKeys')
    .mockRejectedValue(new Error('database is locked'));
  await renderApp({storage: first.storage});
  expect(screen.getByText('Your diary could not be opened')).toBeOnTheScreen();

  getAllKeys.mockRestore();
  await press('Try again');
  expect(entries()).toHaveLength(1);
});
