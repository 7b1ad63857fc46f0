import {applicationId} from 'expo-application';
import {
  AuthRequest,
  exchangeCodeAsync,
  Prompt,
  ResponseType,
  type AuthRequestConfig,
} from 'expo-auth-session';
import {Platform} from 'react-native';

import {SIGN_IN_PATH} from '@/services/auth/signInRedirect';
import {withTimeout} from '@/services/backend/timeout';
import {newId} from '@/services/device';

const GOOGLE = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const EXCHANGE_TIMEOUT_MS = 30_000;

async function authorize(config: AuthRequestConfig) {
  const request = new AuthRequest({
    ...config,
    scopes: ['openid', 'email'],
    // Besides allowing another account, this makes sure of the tap without
    // which Android's browser opens no app.
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(GOOGLE);
  if (result.type !== 'success')
    throw new Error(`Google sign-in ended with "${result.type}".`);
  return {params: result.params, verifier: request.codeVerifier ?? ''};
}

async function byCustomScheme(clientId: string) {
  const redirectUri = `${applicationId}:${SIGN_IN_PATH}`;
  const {params, verifier} = await authorize({clientId, redirectUri});
  const exchange = exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: params.code,
      extraParams: {code_verifier: verifier},
    },
    GOOGLE,
  );
  return (await withTimeout(exchange, EXCHANGE_TIMEOUT_MS)).idToken;
}

/**
 * Google has withdrawn custom schemes on Android, so a Web client redirects to
 * a verified App Link. Such a client exchanges a code only for its secret,
 * which an app cannot keep, so this asks for the ID token itself.
 */
async function byAppLink(clientId: string, host: string) {
  const {params} = await authorize({
    clientId,
    redirectUri: `https://${host}${SIGN_IN_PATH}`,
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: {nonce: newId()},
  });
  return params.id_token;
}

type Clients = {iosClientId: string; webClientId: string; appLinkHost: string};

/** Resolves with Google's ID token; rejects if cancelled, refused or failed. */
export const createGoogleSignIn = (clients: Clients) => async () => {
  const idToken = await (Platform.OS === 'android'
    ? byAppLink(clients.webClientId, clients.appLinkHost)
    : byCustomScheme(clients.iosClientId));
  if (!idToken) throw new Error('Google sent no ID token.');
  return idToken;
};
