import {parseChunked} from '@discoveryjs/json-ext';

import type {Document} from './document';
import {checkLimit, Unreadable} from '../transfer/unreadable';

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

const looksLikeJson = ({head}: Document) => /^\s*(\[\s*)?\{\s*"/.test(head);

/** Whether it is JSON that has one of these keys, at any depth, near its start. */
export const hasKey = (document: Document, ...keys: string[]) =>
  looksLikeJson(document) &&
  new RegExp(`"(${keys.join('|')})"\\s*:`).test(document.head);

/** Follows the last child down, which is where the parser stands. */
function checkOpenDepth(root: unknown) {
  for (let depth = 1, value = root; isObject(value); depth++) {
    checkLimit('nesting', depth);
    const children = Array.isArray(value) ? value : Object.values(value);
    value = children[children.length - 1];
  }
}

/**
 * Parses a document. `onItem` takes the items of each list at its top as they
 * become whole, so that no long list is ever in memory. It hears the list's key,
 * which is empty if the document is itself the list. Resolves to what is left.
 */
export async function readJson(
  texts: AsyncIterable<string> | Iterable<string>,
  onItem?: (item: unknown, key: string) => void,
): Promise<Record<string, unknown>> {
  let root: unknown;
  let held = 0;

  function drain(ended: boolean) {
    if (!onItem || !isObject(root)) return;
    const values = Array.isArray(root) ? [['', root]] : Object.entries(root);
    for (const [key, list] of values as [string, unknown][]) {
      // The last item may be unfinished.
      const kept = ended ? 0 : 1;
      if (!Array.isArray(list) || list.length <= kept) continue;
      // The parser finds an open list by its index, which must then not shift.
      if (kept && Array.isArray(list[list.length - 1])) continue;
      held = 0;
      for (const item of list.splice(0, list.length - kept)) onItem(item, key);
    }
  }

  async function* watched() {
    for await (const text of texts) {
      checkLimit('pieceBytes', (held += text.length));
      yield text;
      checkOpenDepth(root);
      drain(false);
    }
  }

  // The parser accepts a document that is cut off between two values.
  let ended = false;
  await parseChunked(watched, {
    onChunk: (_parsed, _chunk, _pending, state) =>
      void (root = state.currentRootValue),
    onRootValue: () => void (ended = true),
  }).catch(error => {
    if (error.name !== 'SyntaxError') throw error;
    ended = false;
  });
  if (!ended)
    throw new Unreadable(
      'The JSON is cut off, or an edit has left it invalid. Download or export it again.',
    );
  drain(true);
  return Object(root);
}
