import {Parser} from 'htmlparser2';

import {BULLET, tidy} from './plainText';

const BLOCK = /^(p|div|h[1-6]|li|ul|ol|blockquote|pre|tr|hr)$/;
const UNSEEN = /^(script|style)$/;

/** HTML as plain text, a line for each paragraph. A leading h1 is the title. */
export function htmlToWords(html: string) {
  const lines: string[] = [];
  let line = '';
  let title: string | null = null;
  let link = '';
  let unseen = false;
  let preformatted = false;
  let linesAtOpen = 0;
  let quotes = 0;
  /** For each open list, its last number, or null if it has bullets. */
  const lists: (number | null)[] = [];

  function endLine(evenIfEmpty: boolean) {
    if (line.trim()) lines.push((quotes ? '> ' : '') + line.trimEnd());
    else if (evenIfEmpty) lines.push('');
    line = '';
  }

  let mark = '';
  new Parser({
    onopentag(name, {href, start = '1', alt, src = ''}) {
      if (name === 'br' || BLOCK.test(name)) endLine(name === 'br');
      if (name === 'p') linesAtOpen = lines.length;
      if (name === 'a') link = href ?? '';
      if (name === 'pre') preformatted = true;
      if (name === 'blockquote') quotes++;
      if (name === 'img')
        line += [alt, /^https?:/.test(src) && `(${src})`]
          .filter(Boolean)
          .join(' ');
      if (name === 'ol' || name === 'ul')
        lists.push(name === 'ol' ? Number(start) - 1 || 0 : null);
      if (name === 'li') {
        const last = lists.pop() ?? null;
        lists.push(last === null ? null : last + 1);
        mark = last === null ? BULLET : `${last + 1}. `;
      }
      unseen = UNSEEN.test(name);
    },
    ontext(text) {
      const words = preformatted ? text : text.replace(/\s+/g, ' ');
      if (unseen || (!line && !words.trim())) return;
      line += line || preformatted ? words : mark + words.trimStart();
      mark = '';
    },
    onclosetag(name) {
      unseen = false;
      if (name === 'pre') preformatted = false;
      if (name === 'ol' || name === 'ul') lists.pop();
      if (name === 'td' || name === 'th') line += ' ';
      if (name === 'a' && !line.endsWith(link)) line += ` (${link})`;
      if (name === 'h1' && !lines.length && !title) {
        title = line.trim() || null;
        line = '';
      }
      if (BLOCK.test(name))
        endLine(name === 'p' && lines.length === linesAtOpen);
      if (name === 'blockquote') quotes--;
    },
  }).end(html);

  endLine(false);
  return {title, body: tidy(lines.join('\n'))};
}

const HTML =
  /<\/?(a|b|blockquote|br|div|em|font|h[1-6]|i|img|li|ol|p|s|span|strong|table|u|ul)(\s+[\w-]+=[^<>]*)?\s*\/?>|&(amp|gt|lt|nbsp|quot|#\w+);/i;

/** For a field that is plain text, whose line ends count, and may hold some HTML. */
export function looseHtmlToText(text = '') {
  if (!HTML.test(text)) return tidy(text);
  const {title, body} = htmlToWords(
    tidy(text).replace(
      /(?<!<(?:br ?\/?|\/?(?:p|div|li|ol|ul|tr))>)\n/gi,
      '<br>',
    ),
  );
  return [title, body].filter(Boolean).join('\n');
}
