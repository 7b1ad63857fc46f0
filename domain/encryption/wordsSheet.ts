import {escapeUTF8} from 'entities';

const STYLES = `
@page { margin: 42pt; }
body { font: 11pt/1.5 system-ui, sans-serif; color: #000; }
h1 { font-size: 20pt; margin: 0; }
ol { columns: 2; margin: 18pt 0; padding: 14pt 14pt 14pt 44pt; border: 1pt solid; border-radius: 10pt; font: 15pt/2 ui-monospace, monospace; }
`;

/** A page to print, in black so that any printer will do. */
export const composeWordsSheet = (words: string, email: string, date: string) =>
  `<!doctype html><html lang="en"><meta charset="utf-8">
<title>Inkmile: your twelve words</title><style>${STYLES}</style>
<h1>Inkmile: your twelve words</h1>
<p>For the diary of ${escapeUTF8(email)}, ${escapeUTF8(date)}</p>
<ol>${words.replace(/\S+/g, '<li>$&</li>')}</ol>
<p>On a new device, sign in to Inkmile and type these words in this order.</p>
<p>Keep this page somewhere safe, away from your phone. Inkmile has no copy, and cannot open your backup without it.</p>`;
