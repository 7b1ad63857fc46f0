/**
 * Registers the App Link that brings Android back from Google's sign-in. A
 * build without the setting has no link, and names the setting when it starts.
 */
module.exports = function withSignInLink(config) {
  const host = process.env.EXPO_PUBLIC_APP_LINK_HOST;
  if (host)
    (config.android.intentFilters ??= []).push({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{scheme: 'https', host, path: '/oauthredirect'}],
    });
  return config;
};
