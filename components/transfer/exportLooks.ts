export const EXPORT_LOOKS = {
  zip: {
    label: 'Archive',
    icon: 'folder-zip-outline',
    offer: 'Export an archive',
    contents: 'Every word, place and photo in one ZIP',
    working: 'Making the archive',
    ready: 'Your archive is ready',
  },
  pdf: {
    label: 'Book',
    icon: 'book-open-page-variant-outline',
    offer: 'Make a book',
    contents: 'A year, trip or group, laid out for print',
    working: 'Making the book',
    ready: 'Your book is ready',
  },
} as const;

export const NO_PASSWORD =
  'The file is made on this device. It has no password, so choose with care where it goes.';
