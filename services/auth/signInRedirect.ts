/** Where Google sends the diarist back. plugins/signInLink.js registers it. */
export const SIGN_IN_PATH = '/oauthredirect';
