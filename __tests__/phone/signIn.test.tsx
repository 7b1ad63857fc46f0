import {screen} from 'expo-router/testing-library';

import {press, renderApp} from '../support/renderApp';

const pressSignIn = () => press('Continue with Google');

test('signing in leads to the Map', async () => {
  await renderApp({signedIn: false});
  await pressSignIn();
  expect(screen.getByRole('tab', {name: 'Map'})).toBeSelected();
});

test('a failed sign-in says so and stays on the screen', async () => {
  const {auth} = await renderApp({signedIn: false});
  auth.signIn.mockRejectedValueOnce(new Error('cancelled'));
  await pressSignIn();
  expect(screen.getByText('Sign-in failed, try again')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('a stored session opens the Map without asking Auth', async () => {
  const {auth} = await renderApp();
  expect(screen.getByRole('tab', {name: 'Map'})).toBeSelected();
  expect(auth.signIn).not.toHaveBeenCalled();
});

test('a launch with no session drops the tokens of an earlier install', async () => {
  const {auth} = await renderApp({signedIn: false});
  expect(auth.signOut).toHaveBeenCalled();
});
