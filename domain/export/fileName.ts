/** Short enough that four bytes for each, and a volume's number, fit any file system. */
const LONGEST = 50;

/** A title as the name of a file, with nothing that a path or a URI would read. */
export const toFileName = (title: string) =>
  [...title.replace(/[^\p{L}\p{M}\p{N},'’&()-]+/gu, ' ').trim()]
    .slice(0, LONGEST)
    .join('')
    .trim() || 'Inkmile';
