export const EXPORT_LOOKS = {
  zip: {
    label: 'Archive',
    icon: 'folder-zip-outline',
    offer: 'Export an archive',
    contents: 'Every word, place and photo in one ZIP',
    about:
      'It imports back into Inkmile whole, and holds Markdown to read and GeoJSON for other maps.',
    action: 'Make the archive',
    working: 'Making the archive',
    ready: 'Your archive is ready',
  },
  pdf: {
    label: 'Book',
    icon: 'book-open-page-variant-outline',
    offer: 'Make a book',
    contents: 'A year, group or search as a PDF',
    about:
      'A5 pages with a cover, and each entry’s date, place, mood, photos and route.',
    action: 'Make the book',
    working: 'Making the book',
    ready: 'Your book is ready',
  },
} as const;
