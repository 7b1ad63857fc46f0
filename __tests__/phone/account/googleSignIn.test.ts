import {openAuthSessionAsync} from 'expo-web-browser';
import {createHash} from 'node:crypto';
import {Platform} from 'react-native';

import {redirectSystemPath} from '@/app/+native-intent';
import {createGoogleSignIn} from '@/services/phone/googleSignIn';

jest.mock('expo-web-browser', () => ({openAuthSessionAsync: jest.fn()}));
jest.mock('expo-application', () => ({applicationId: 'app.inkmile.diary'}));
jest.mock('expo-crypto', () => {
  const node = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: node.randomUUID,
    getRandomValues: node.randomFillSync,
    digestStringAsync: async (_algorithm, text) =>
      node.createHash('sha256').update(text).digest('base64'),
  };
});

const signIn = createGoogleSignIn({
  iosClientId: 'ios-client',
  webClientId: 'web-client',
  appLinkHost: 'inkmile.example',
});

const answerWith = body => ({
  headers: new Headers({'content-type': 'application/json'}),
  json: async () => body,
  text: async () => JSON.stringify(body),
});

let asked, returnedTo;

/** Answers as Google does: a code in the query, or a token in the fragment. */
function googleAnswers(changes = {}) {
  openAuthSessionAsync.mockImplementation(async url => {
    asked = Object.fromEntries(new URL(url).searchParams);
    const [mark, grant] =
      asked.response_type === 'code'
        ? ['?', {code: 'the-code'}]
        : ['#', {id_token: 'the-token'}];
    const answer = {state: asked.state, ...grant, ...changes};
    returnedTo = asked.redirect_uri + mark + new URLSearchParams(answer);
    return {type: 'success', url: returnedTo};
  });
  global.fetch = jest.fn(async (_url, {body}) => {
    const sent = Object.fromEntries(new URLSearchParams(body));
    const proof = createHash('sha256').update(sent.code_verifier);
    const fits =
      sent.code === 'the-code' &&
      sent.redirect_uri === asked.redirect_uri &&
      proof.digest('base64url') === asked.code_challenge;
    return answerWith(
      fits ? {id_token: 'the-token'} : {error: 'invalid_grant'},
    );
  });
}

test('each phone gets an ID token by the way that Google allows it', async () => {
  googleAnswers();
  expect(await signIn()).toBe('the-token');
  expect(asked).toMatchObject({
    scope: 'openid email',
    prompt: 'select_account',
    ...Platform.select({
      ios: {
        client_id: 'ios-client',
        redirect_uri: 'app.inkmile.diary:/oauthredirect',
        code_challenge_method: 'S256',
      },
      android: {
        client_id: 'web-client',
        redirect_uri: 'https://inkmile.example/oauthredirect',
        response_type: 'id_token',
        nonce: expect.stringMatching(/.{32}/),
      },
    }),
  });
});

test("the router ignores Google's answer, and no other link", async () => {
  googleAnswers();
  await signIn();
  expect(redirectSystemPath({path: returnedTo})).toBeNull();
  expect(redirectSystemPath({path: 'inkmile://search'})).toBe(
    'inkmile://search',
  );
});

test.each([
  ['is refused', {error: 'access_denied'}],
  ['answers another request', {state: 'someone-else'}],
  ['brings no usable grant', {code: 'spent', id_token: ''}],
])('a sign-in that %s fails', async (_case, changes) => {
  googleAnswers(changes);
  await expect(signIn()).rejects.toThrow();
});

test('closing the browser fails the sign-in', async () => {
  openAuthSessionAsync.mockResolvedValue({type: 'cancel'});
  await expect(signIn()).rejects.toThrow('cancel');
});
