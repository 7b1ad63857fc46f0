export const ENCRYPTION_TERMS = [
  {
    icon: 'shield-lock-outline',
    title: 'Only you can read your backup',
    text: 'Your words, places, photos and videos are sealed before they leave this device, so not even Inkmile can open them.',
  },
  {
    icon: 'key-outline',
    title: 'Twelve words are the key',
    text: 'You keep them safe, and type them once on each other device.',
  },
  {
    icon: 'alert-outline',
    title: 'Nobody can reset them',
    text: 'If you lose the words and every device that holds your diary, it is gone for good.',
  },
] as const;

export const STILL_VISIBLE = [
  {
    icon: 'counter',
    title: 'How much, and when',
    text: 'How many entries, groups and earlier versions you have, their rough length, which were imported, and when you save or delete them. Of each photo or video: which it is, its size and its entry.',
  },
  {
    icon: 'map-search-outline',
    title: 'Roughly where',
    text: 'The squares, about 100 km across, whose place names this device fetches, and the place searches that you choose to send. Mapbox sees the areas you view.',
  },
  {
    icon: 'account-outline',
    title: 'Your account',
    text: 'Your email address, theme and reminder time, and when you last opened the app.',
  },
  {
    icon: 'history',
    title: 'What encryption does not cover',
    text: 'Exports, the copy on this device, and copies that the servers made earlier. The ids of earlier imports and versions can confirm a right guess at what they hold. The servers could also still delete or withhold your backup, or put back an older one.',
  },
] as const;
