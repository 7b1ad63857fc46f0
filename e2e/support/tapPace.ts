import type {BrowserContext} from '@playwright/test';

/**
 * A script clicks faster than anyone reads, which the app would take for double
 * taps. However busy the computer is, this dates each click a second after the
 * last, and the second half of a double click 200 ms after its first.
 */
export const spaceOutClicks = (context: BrowserContext) =>
  context.addInitScript(`{
    let time = 0;
    addEventListener('click', event => {
      time += event.detail > 1 ? 200 : 1000;
      Object.defineProperty(event, 'timeStamp', {value: time});
    }, true);
  }`);
