/** Runs in the page. Lists what could not be read or pressed on the open screen or sheet. */
export function findLayoutFaults() {
  /** A longer word, or an address, may be wider than any layout in some font. */
  const SHORT_WORDS = /(?<=^|\s)\p{Script=Latin}{2,7}(?=[.,…]?(\s|$))/gu;
  const SLACK_PX = 3;
  const RESULTS = '[data-testid=place-results]';
  const NOTICE = '[data-testid=notice]';

  const layer =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = (selector: string) =>
    [...layer.querySelectorAll(selector)].filter(
      element =>
        !element.closest('[aria-hidden=true], .maplibregl-map') &&
        element.checkVisibility({opacityProperty: true}),
    );

  /** What is in view of a box, and whether an edge that does not scroll has cut it. */
  function clip(box: DOMRect, from: Element) {
    const seen = {...box.toJSON(), isCut: false, scrolls: false};
    for (const [overflow, start, end] of [
      ['overflowX', 'left', 'right'],
      ['overflowY', 'top', 'bottom'],
    ])
      for (let holder = from; holder; holder = holder.parentElement) {
        const style = getComputedStyle(holder);
        if (style[overflow] === 'visible') continue;
        const frame = holder.getBoundingClientRect();
        const scrolls = /auto|scroll/.test(style[overflow]);
        const beyond = Math.max(
          frame[start] - seen[start],
          seen[end] - frame[end],
        );
        seen.scrolls ||= scrolls;
        seen.isCut ||=
          !scrolls && style.textOverflow !== 'ellipsis' && beyond > SLACK_PX;
        seen[start] = Math.max(seen[start], frame[start]);
        seen[end] = Math.min(seen[end], frame[end]);
        if (seen[end] <= seen[start]) break;
      }
    return seen;
  }

  const faults = new Set<string>();
  const range = document.createRange();
  for (const text of shown('div[dir], span, h1'))
    for (const node of text.childNodes) {
      if (node.nodeType !== Node.TEXT_NODE) continue;
      for (const {0: word, index} of node.textContent.matchAll(SHORT_WORDS)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const [first, rest] = range.getClientRects();
        if (rest?.top > first?.top) faults.add(`broken: ${word}`);
      }
      if (clip(text.getBoundingClientRect(), text).isCut)
        faults.add(`cut off: ${node.textContent}`);
    }

  for (const control of shown('button, input, [role=tab], [aria-checked]')) {
    const name = control.ariaLabel ?? control.textContent;
    const {left, right, top, bottom, isCut, scrolls} = clip(
      control.getBoundingClientRect(),
      control.parentElement,
    );
    if (isCut) faults.add(`cut off: ${name}`);
    // What ends a page cannot be scrolled out from under anything.
    const canMove = scrolls && !control.closest('[data-testid=page-actions]');
    if (canMove || control.ariaDisabled || bottom - top < 20) continue;
    // Results drop down until one is chosen, and a tall notice must stand somewhere.
    const mayCover = top < innerHeight / 2 ? `${RESULTS}, ${NOTICE}` : RESULTS;
    for (const share of [0.25, 0.75]) {
      const over = document.elementFromPoint(
        (left + right) / 2,
        top + (bottom - top) * share,
      );
      if (!control.contains(over) && !over?.closest(mayCover))
        faults.add(`covered: ${name}`);
    }
  }
  return [...faults];
}
