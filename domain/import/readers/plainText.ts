export const BULLET = '• ';

export const checkbox = (checked?: boolean) => (checked ? '☑ ' : '☐ ');

/** One kind of line end, at most one blank line, and no zero-width spaces. */
export const tidy = (text: string) =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(/\u200b/g, '')
    .replace(/\n([ \t]*\n)+/g, '\n\n')
    .trim();
