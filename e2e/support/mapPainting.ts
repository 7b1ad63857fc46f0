import type {BrowserContext} from '@playwright/test';

/**
 * Without a GPU, filling a map's pixels is a quarter of a test's work. An
 * unpainted map still lays out its pins and answers taps and queries.
 */
export const skipMapPainting = (context: BrowserContext) =>
  context.addInitScript(() => {
    WebGL2RenderingContext.prototype.drawElements = () => {};
  });
