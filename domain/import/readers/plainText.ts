export const BULLET = '• ';

export const checkbox = (checked?: boolean) => (checked ? '☑ ' : '☐ ');

/** One kind of line end, at most one blank line, and no zero-width spaces. */
export const tidy = (text: string) =>
  (text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text)
    .replaceAll('\u200b', '')
    .replace(/\n([ \t]*\n)+/g, '\n\n')
    .trim();
