import {act, fireEvent, screen} from 'expo-router/testing-library';
import {BackHandler, Linking, Platform} from 'react-native';

import {anEntry} from '../../support/entries';
import {press, renderApp, settle} from '../../support/renderApp';

test('a change that cannot be stored says so and keeps the choice, which Back ends on Android', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const {storage} = await renderApp({url: '/search', entries: [anEntry()]});
  fireEvent(screen.getByTestId('entry-card'), 'longPress');
  expect(screen.queryByRole('tab')).toBeNull();

  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
  await press('Star');
  expect(
    screen.getByText(/^Not every entry.*out of storage/),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('entry-card')).toBeChecked();

  if (Platform.OS === 'android') act(() => void listen.mock.lastCall[1]());
  else await press('Cancel');
  expect(screen.getByRole('tab', {name: 'Search'})).toBeSelected();
});

test('an address opens outside the app, and the # button writes at the cursor', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const entry = anEntry({body: 'Menu Https://example.com/a. #food'});
  await renderApp({url: `/entry/${entry.id}`, entries: [entry]});
  await press(/example/, 'link');
  expect(open).toHaveBeenCalledWith('https://example.com/a');

  await press('Edit');
  const body = () => screen.getByLabelText('Body');
  fireEvent(body(), 'selectionChange', {
    nativeEvent: {selection: {start: 4, end: 4}},
  });
  await press('Add a tag');
  await settle();
  await press('#food · 1 entry');
  expect(body()).toHaveDisplayValue(/^Menu #food Https/);
  expect(body()).toHaveProp('selection', {start: 11, end: 11});
});
