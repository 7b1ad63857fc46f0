import {act, screen} from 'expo-router/testing-library';

import {changeAppState} from '../../support/appState';
import {anEntry} from '../../support/entries';
import {press, renderApp, settle} from '../../support/renderApp';

const on = (date, fields?) => anEntry({at: `${date}T10:00Z`, ...fields});

test('28 and 29 February each keep their date, and the day after offers them as the nearest', async () => {
  await renderApp({entries: [on('2024-02-28'), on('2024-02-29')]});
  jest.setSystemTime(Date.parse('2027-02-28T12:00Z'));
  await press('On This Day', 'tab');
  expect(screen.getAllByText('3 years ago')).toHaveLength(2);
  expect(screen.getByText('29 February 2024')).toBeOnTheScreen();

  await press('Next week');
  expect(screen.getByText('No memories from this date yet.')).toBeOnTheScreen();
  expect(screen.getAllByTestId('entry-card')).toHaveLength(2);
});

test("the calendar marks a stay's later days, into the next month", async () => {
  await renderApp({
    url: '/search',
    entries: [
      on('2027-01-30', {
        kind: 'stay',
        lastDate: '2027-02-02',
        placeName: 'Inn',
      }),
    ],
  });
  jest.setSystemTime(Date.parse('2027-02-10T12:00Z'));
  await press('Calendar');
  expect(screen.getAllByLabelText(/Staying at Inn/)).toHaveLength(2);
  await press(/ 2 February/, 'radio');
  expect(screen.getByTestId('entry-card')).toHaveTextContent(/3 nights/);
});

test('a young year shows no months ahead, and its book lists entries as it prints them', async () => {
  await renderApp({
    entries: [on('2027-01-05', {title: 'Frost'}), on('2027-02-03')],
  });
  jest.setSystemTime(Date.parse('2027-03-10T12:00Z'));
  await press('Atlas');
  await settle(500);
  expect(screen.getByText('Mar')).toBeOnTheScreen();
  expect(screen.queryByText('Apr')).toBeNull();
  expect(screen.queryByText('trips')).toBeNull();

  await press('Make a book');
  await press(/Leave out/);
  expect(screen.getAllByTestId('entry-card')[0]).toHaveTextContent(/Frost/);
});

test('Play goes on by itself, waits while paused or out of sight, and can start again', async () => {
  await renderApp({
    url: '/story/play?of=year:2024',
    entries: ['One', 'Two', 'Three'].map((title, at) =>
      on(`2024-05-0${at + 1}`, {title, lng: at}),
    ),
  });
  const expectScene = title =>
    expect(screen.getByText(title)).toBeOnTheScreen();
  await settle(5000);
  expectScene('Two');

  await press('Pause');
  await settle(10_000);
  await press('Play');
  await act(async () => changeAppState('background'));
  await settle(10_000);
  await act(async () => changeAppState('active'));
  expectScene('Two');

  await settle(5000);
  await settle(5000);
  expectScene('Three');
  await press('Play again');
  expectScene('One');
});

test('Play cuts a long entry after a sentence', async () => {
  await renderApp({
    url: '/story/play?of=diary',
    entries: [on('2024-05-01', {body: 'We walked until dark. '.repeat(20)})],
  });
  expect(
    screen.getByText(/^(We walked until dark\. ?){4,9}$/),
  ).toBeOnTheScreen();
});
