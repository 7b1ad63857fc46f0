import {getCalendars} from 'expo-localization';
import {act, fireEvent, screen} from 'expo-router/testing-library';

import {currentAccount} from '@/store/accountStore';

import {changeAppState} from '../../support/appState';
import {anEntry} from '../../support/entries';
import {groupsNamed} from '../../support/groups';
import {press, renderApp, settle} from '../../support/renderApp';

test('after a flight, On This Day goes by the date where the phone now is', async () => {
  const [home] = getCalendars();
  const entries = [
    anEntry({at: '2023-06-13', body: 'The 13th'}),
    anEntry({at: '2023-06-14', body: 'The 14th'}),
  ];
  await renderApp({entries});
  jest.setSystemTime(Date.parse('2024-06-13T20:00Z'));
  await press('On This Day', 'tab');
  expect(screen.getByText('The 13th')).toBeOnTheScreen();

  getCalendars.mockReturnValue([{...home, timeZone: 'Pacific/Auckland'}]);
  await act(async () => changeAppState('active'));
  getCalendars.mockReturnValue([home]);
  expect(screen.getByText('The 14th')).toBeOnTheScreen();
  expect(screen.queryByText('The 13th')).toBeNull();
});

test('a long timeline is counted whole but drawn in part, and results follow an edit', async () => {
  const entries = Array.from({length: 1500}, (_, index) =>
    anEntry({body: `Day ${index}.`}),
  );
  await renderApp({url: '/search', entries});
  expect(screen.getByText('1,500 entries')).toBeOnTheScreen();
  expect(screen.getAllByTestId('entry-card').length).toBeLessThan(40);

  fireEvent.changeText(screen.getByLabelText('Search your diary'), '499.');
  await settle();
  expect(screen.getByText('2 entries')).toBeOnTheScreen();

  await act(async () =>
    currentAccount().diary.put('entries', [{...entries[0], body: 'Room 499.'}]),
  );
  await settle();
  expect(screen.getAllByTestId('entry-card')).toHaveLength(3);
});

test('a group that cannot be stored says so, and keeps what was typed', async () => {
  const {storage} = await renderApp({
    url: '/settings/groups',
    groups: groupsNamed('Food'),
  });
  await press('New group');
  fireEvent.changeText(screen.getByLabelText('Group name'), 'Travel');
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
  await press('Create group');
  expect(
    screen.getByText(/^Not saved\. This device is out of storage/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Travel');
});

test('the Dates chip takes the name of the range that was chosen', async () => {
  await renderApp({url: '/search', entries: [anEntry()]});
  await press('Dates');
  await press('Last 30 days', 'checkbox');
  await press('Done');
  expect(screen.getByLabelText('Dates · Last 30 days')).toBeOnTheScreen();
});
