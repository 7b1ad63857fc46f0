import type {BrowserContext, Page} from '@playwright/test';

// react-native-web knows no text size of the device's. This gives it a phone's:
// text and line heights grow up to their maxFontSizeMultiplier, and boxes do not.

/** Runs in the page. Multiplies each size in its style sheets by --text-scale. */
function scaleText() {
  const scale = 'min(var(--text-scale, 1), var(--max-scale, 9))';
  const seen = new WeakSet();
  const isNew = (item: object) => !seen.has(item) && seen.add(item);

  function limitScale(text: HTMLElement) {
    const key = Object.keys(text).find(key => key.startsWith('__reactFiber'));
    // The props never reach the page, so they are read from what drew it.
    for (
      let fiber = text[key]?.return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      const {allowFontScaling = true, maxFontSizeMultiplier} =
        fiber.memoizedProps ?? {};
      const limit = allowFontScaling ? maxFontSizeMultiplier : 1;
      if (limit) text.style.setProperty('--max-scale', limit);
    }
  }

  window.applyTextScale = (to: number) => {
    [...document.querySelectorAll('[dir]')].filter(isNew).forEach(limitScale);
    for (const sheet of document.styleSheets)
      for (const {style, selectorText} of [...sheet.cssRules].filter(isNew))
        for (const size of ['fontSize', 'lineHeight'])
          if (
            /\d(px|rem)$/.test(style?.[size]) &&
            !/maplibre/.test(selectorText)
          )
            style[size] = `calc(${style[size]} * ${scale})`;
    // On a phone a squeezed word breaks, where a browser would widen its box.
    if (isNew(document))
      document.styleSheets[0].insertRule(':where([dir]) {min-width: 0}');

    document.documentElement.style.setProperty('--text-scale', String(to));
    window.fontScale = to;
    visualViewport.dispatchEvent(new Event('resize'));
  };
}

/** Runs in the page. Rewrites the constant in Dimensions, as Metro defines that module. */
function reportFontScale() {
  const CONSTANT = /fontScale: ?1,/g;
  let define;
  const defineRewritten = (factory, ...rest) => {
    const source = String(factory);
    const rewritten = source.replace(
      CONSTANT,
      'fontScale: self.fontScale ?? 1,',
    );
    define(
      rewritten === source ? factory : (0, eval)(`(${rewritten})`),
      ...rest,
    );
  };
  Object.defineProperty(window, '__d', {
    get: () => define && defineRewritten,
    set: metros => (define = metros),
  });
}

export async function allowTextScale(context: BrowserContext) {
  await context.addInitScript(scaleText);
  await context.addInitScript(reportFontScale);
}

/** Returns once a frame has been drawn at that size. */
export const setTextScale = (page: Page, scale: number) =>
  page.evaluate(async to => {
    window.applyTextScale(to);
    await new Promise(requestAnimationFrame);
  }, scale);
