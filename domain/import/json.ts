import {parseChunked} from '@discoveryjs/json-ext';

import {checkLimit, Unreadable} from '../transfer/unreadable';

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Follows the last child down, which is where the parser stands. */
function checkOpenDepth(root: unknown) {
  for (let depth = 1, value = root; isObject(value); depth++) {
    checkLimit('nesting', depth);
    const children = Array.isArray(value) ? value : Object.values(value);
    value = children[children.length - 1];
  }
}

/**
 * Parses a document, handing over the items of its `entries` list as they
 * become whole, so that a journal is never in memory at once. Resolves to the
 * rest of the document.
 */
export async function readJson(
  texts: AsyncIterable<string>,
  onEntry: (entry: unknown) => void,
) {
  let root: unknown;
  let held = 0;

  function drain(unfinished: number) {
    const list = isObject(root) && root.entries;
    if (!Array.isArray(list) || list.length <= unfinished) return;
    // The parser finds an open list by its index, which must then not shift.
    if (unfinished && Array.isArray(list[list.length - 1])) return;
    held = 0;
    list.splice(0, list.length - unfinished).forEach(entry => onEntry(entry));
  }

  async function* watched() {
    for await (const text of texts) {
      checkLimit('pieceBytes', (held += text.length));
      yield text;
      checkOpenDepth(root);
      drain(1);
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
      'The JSON is cut off or damaged. Download or export it again.',
    );
  drain(0);
  return root;
}
