const BREAKS = ['\n\n', '\n', '。', ' '];

/** How much of the text fits: up to a paragraph or word if one is near. */
function findBreak(text: string, limit: number) {
  const head = text.slice(0, limit);
  for (const mark of BREAKS) {
    const at = head.lastIndexOf(mark);
    if (at > limit / 2) return at + mark.length;
  }
  return /[\ud800-\udbff]$/.test(head) ? limit - 1 : limit;
}

/** Pieces within the limit which, joined, are the text again. */
export function splitText(text: string, limit: number) {
  const pieces: string[] = [];
  let start = 0;
  while (text.length - start > limit) {
    const end = start + findBreak(text.slice(start, start + limit), limit);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return [...pieces, text.slice(start)];
}

export const shorten = (text: string, limit: number) =>
  text.length > limit
    ? `${text.slice(0, findBreak(text, limit - 1)).trimEnd()}…`
    : text;
