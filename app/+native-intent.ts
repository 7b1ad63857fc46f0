import {SIGN_IN_PATH} from '@/services/auth/signInRedirect';

/** On Android, Google's answer reaches the router too. It leads to no screen. */
export const redirectSystemPath = ({path}: {path: string}) =>
  path.includes(SIGN_IN_PATH) ? null : path;
