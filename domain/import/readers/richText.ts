import * as v from 'valibot';

import {maybe, maybeList, maybeNumber, maybeText} from './fields';
import {BULLET, checkbox, tidy} from './plainText';

const LineSchema = v.object({
  header: maybeNumber,
  listStyle: maybeText,
  listIndex: maybeNumber,
  checked: maybe(v.boolean()),
});

const ContentsSchema = v.object({
  contents: maybeList(
    v.object({
      text: v.optional(v.string(), '\n'),
      attributes: maybe(v.object({line: maybe(LineSchema)})),
    }),
  ),
});

const RichTextSchema = maybe(
  v.union([v.pipe(v.string(), v.parseJson(), ContentsSchema), ContentsSchema]),
);

function markOf(line: v.InferOutput<typeof LineSchema>) {
  if (line.listStyle === 'checkbox') return checkbox(line.checked);
  if (line.listStyle === 'numbered') return `${line.listIndex ?? 1}. `;
  return line.listStyle ? BULLET : '';
}

/** Day One's second copy of the words, for an entry whose Markdown is empty. */
export function richTextToWords(richText: unknown) {
  const runs = v.parse(RichTextSchema, richText)?.contents ?? [];
  const heading = runs[0]?.attributes?.line?.header === 1 && runs.shift();
  const pieces = runs.map(({text, attributes}, index) => {
    if (!attributes?.line) return text;
    const before = runs[index - 1];
    const runsOn =
      before && !before.attributes?.line && !/\n$/.test(before.text);
    return `${runsOn ? '\n' : ''}${markOf(attributes.line)}${text.trimEnd()}\n`;
  });
  return {
    title: (heading && tidy(heading.text)) || null,
    body: tidy(pieces.join('')),
  };
}
