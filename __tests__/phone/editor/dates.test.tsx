import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {getCalendars} from 'expo-localization';
import {act, fireEvent, screen} from 'expo-router/testing-library';
import {Platform} from 'react-native';

import {useDiaryStore} from '@/store/diaryStore';

import {anEntry} from '../../support/entries';
import {press, renderApp, settle} from '../../support/renderApp';

const flyTo = timeZone => getCalendars.mockReturnValue([{timeZone}]);
afterEach(() => jest.setSystemTime(jest.getRealSystemTime()));

const stored = () => useDiaryStore.getState().entries[0];

/** The props that the platform's picker was given. */
async function openPicker(label: 'Date' | 'Time') {
  if (Platform.OS === 'ios') return screen.getByLabelText(label).props;
  await press(label === 'Date' ? /^\d+ \w+ \d{4}$/ : /^\d+:\d+$/);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

async function pick(label: 'Date' | 'Time', wall: string) {
  await press(/^Date and time:/);
  const {onValueChange} = await openPicker(label);
  act(() => onValueChange({}, new Date(`${wall}Z`)));
}

async function startEntry(now: string) {
  const app = await renderApp();
  await settle(1000);
  jest.setSystemTime(Date.parse(now));
  fireEvent(screen.getByLabelText('Map of entries'), 'longPress', {
    lat: -36.85,
    lng: 174.76,
  });
  await settle(500);
  fireEvent.changeText(screen.getByLabelText('Body'), 'Teh harbour');
  return app;
}

test('an entry saved in Auckland keeps its day and time when a typo is fixed in Berlin', async () => {
  flyTo('Pacific/Auckland');
  const {storage, unmount} = await startEntry('2019-06-13T20:00Z');
  await press('Save');
  const {id} = stored();
  unmount();

  flyTo('Europe/Berlin');
  await renderApp({storage, url: `/entry/${id}`});
  await press('Edit');
  fireEvent.changeText(screen.getByLabelText('Body'), 'The harbour');
  await press('Save');
  expect(stored()).toMatchObject({
    body: 'The harbour',
    localDate: '2019-06-14',
    tzOffsetMin: 720,
  });
  expect(screen.getByText(/14 June 2019 · 0?8:00/)).toBeOnTheScreen();
});

test("an edit's picker shows and changes the entry's own clock, and keeps its offset", async () => {
  const entry = anEntry({at: '2024-04-02T06:30Z', zone: 'America/Los_Angeles'});
  flyTo('Europe/Prague');
  await renderApp({entries: [entry], url: `/entry/${entry.id}`});
  await press('Edit');
  await pick('Time', '2024-04-01T22:15');
  expect(await openPicker('Time')).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2024-04-01T22:15Z'),
  });
  await press('Done');
  await press('Save');
  expect(stored()).toMatchObject({
    occurredAt: Date.parse('2024-04-02T05:15Z'),
    tzOffsetMin: -420,
    localDate: '2024-04-01',
  });
});

test("a new entry dated back to summer takes that day's offset", async () => {
  flyTo('Europe/Berlin');
  await startEntry('2024-12-01T12:00Z');
  await pick('Date', '2024-07-01T13:00');
  await press('Done');
  await press('Save');
  expect(stored()).toMatchObject({
    occurredAt: Date.parse('2024-07-01T11:00Z'),
    tzOffsetMin: 120,
  });
});

test('a refused time in the future leaves the entry its own', async () => {
  flyTo('UTC');
  await startEntry('2024-12-01T12:00Z');
  await pick('Time', '2024-12-01T10:15');
  await press('Done');
  await pick('Time', '2024-12-01T18:00');
  expect(screen.getByText(/cannot be in the future/)).toBeOnTheScreen();
  await press('Done');
  expect(screen.getByText('Today, 10:15')).toBeOnTheScreen();
});

test('an editor that stays open past midnight says Yesterday', async () => {
  flyTo('UTC');
  await startEntry('2024-12-01T23:59Z');
  expect(screen.getByText('Today, 23:59')).toBeOnTheScreen();
  await settle(61_000);
  expect(
    screen.getByLabelText('Date and time: Yesterday, 23:59'),
  ).toHaveTextContent(/Yesterday$/);
});

test("a day before 1970 is not moved to then by Android's clamp", async () => {
  await startEntry('2019-06-13T20:00Z');
  await press(/^Date and time:/);
  const {minimumDate = 0, maximumDate} = await openPicker('Date');
  const day = Date.UTC(1962, 4, 7);
  expect(Math.min(Math.max(day, minimumDate), maximumDate)).toBe(day);
});
