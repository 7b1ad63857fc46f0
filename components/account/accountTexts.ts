import {STILL_VISIBLE} from '@/components/encryption/encryptionTexts';
import {DORMANCY} from '@/domain/account/dormancy';

export const DORMANCY_GUIDANCE = `If you do not open Inkmile or sign in for ${DORMANCY.notice} months, you get a notice the next time you do. After ${DORMANCY.removal} months, your diary is removed from the server. A device that still holds it keeps it.`;

export const DELETION_GUIDANCE = [
  {
    icon: 'cloud-remove-outline',
    title: 'Your whole diary is removed',
    text: 'Every entry, photo, video and group leaves the server, and then your sign-in record.',
  },
  {
    icon: 'cellphone-remove',
    title: 'Your devices clear themselves',
    text: 'This one does at once, and any other when it next connects.',
  },
  {
    icon: 'google',
    title: 'Your Google account stays',
    text: 'Signing in with it again starts an empty diary.',
  },
] as const;

const OPERATORS = {
  plain: {
    icon: 'server-outline',
    title: 'Those who run the servers could',
    text: 'Your diary is encrypted on its way there. “Encrypt my backup” keeps it from them too.',
  },
  partly: {
    icon: 'server-outline',
    title: 'Those who run the servers, for now',
    text: 'What you save is sealed, but they could still read some of what was backed up before.',
  },
  sealed: {
    icon: 'shield-check-outline',
    title: 'Nobody else',
    text: 'Your backup is sealed on your devices. Those who run the servers cannot open it.',
  },
} as const;

type Secrecy = keyof typeof OPERATORS;

export const listPrivacyFacts = (secrecy: Secrecy) =>
  ({
    'What is stored where': [
      {
        icon: 'cellphone',
        title: 'On this device',
        text: 'Your entries, drafts, photos and videos, and the maps you have viewed. Signing out removes them.',
      },
      {
        icon: 'cloud-outline',
        title: "On Inkmile's servers",
        text: "A backup of your diary, with its places, your email address, your settings and when you last opened the app. Words are kept in Google's Firebase, and photos and videos on Inkmile's media server.",
      },
      {
        icon: 'server-outline',
        title: "In the servers' logs",
        text: 'Firebase and the media server see your IP address, and may log it with the time and kind of each request. Logs hold none of your words or places, and can outlast your account.',
      },
      {
        icon: 'cloud-remove-outline',
        title: 'After you delete your account',
        text: 'Its random id and the date stay for good, so that your other devices learn to clear themselves.',
      },
      {
        icon: 'eye-off-outline',
        title: 'Nowhere else',
        text: 'Inkmile has no analytics, advertising or crash reporting.',
      },
    ],
    'Who can read it': [
      {
        icon: 'account-outline',
        title: 'You',
        text: `And anyone who can sign in to your Google account${secrecy === 'sealed' ? ' and has your twelve words' : ''}. Nothing is shared with other diarists.`,
      },
      OPERATORS[secrecy],
    ],
    ...(secrecy !== 'plain' && {'What the servers still see': STILL_VISIBLE}),
    'Maps and places': [
      {
        icon: 'map-outline',
        title: 'What Mapbox sees',
        text: 'Mapbox supplies the maps. It sees your IP address, your kind of device and the areas you view, including those around an entry, and it counts you as a user. It gets no entries or pins, and its location telemetry is off.',
      },
      {
        icon: 'crosshairs-gps',
        title: 'Your location',
        text: "It is read while you use the app or record a walk. Pins are named on this device. For that, Inkmile's server sees which squares of about 100 km it fetches, and any search of the world's places.",
      },
    ],
  }) as const;
