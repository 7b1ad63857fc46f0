import {test as base, expect} from '@playwright/test';

import {createAccount} from '@/__tests__/support/accounts';
import {aDiary} from '@/__tests__/support/entries';
import {createMemoryStorage} from '@/__tests__/support/memoryStorage';

import {signIn, signInAs} from './actions';
import {skipMapPainting} from './mapPainting';
import {storeForLaunch} from './storage';
import {spaceOutClicks} from './tapPace';

/** Saves the records through the app's own store, as if written on this device. */
async function seed(page, uid, records) {
  const storage = createMemoryStorage();
  const diary = await aDiary({storage, uid});
  for (const [collection, list] of Object.entries(records))
    await diary.put(
      collection,
      list.map(record => ({...record, userId: uid})),
    );

  await storeForLaunch(page, storage.values);
}

export const test = base.extend({
  /**
   * Opens the app on a new device, signed in to a new account or to `account`.
   * Only a test that looks at the map's pixels needs `paintsMap`.
   * `prepare` gets the browser context before the app opens.
   * Other options go to the browser context. An uncaught error fails the test.
   */
  async openDevice({browser}, provide) {
    const contexts = [];
    const uncaught = [];

    await provide(
      async ({
        account,
        entries = [],
        groups = [],
        versions = [],
        attachments = [],
        signedIn = true,
        paintsMap = false,
        prepare,
        ...options
      } = {}) => {
        account ??= await createAccount();
        const context = await browser.newContext(options);
        contexts.push(context);
        // Under `npm run dev`, an edited file must not reload the page mid-test.
        await context.routeWebSocket(/\/(hot|message)\b/, () => {});
        await spaceOutClicks(context);
        await signInAs(context, account.email);
        if (!paintsMap) await skipMapPainting(context);
        await prepare?.(context);

        const page = await context.newPage();
        page.on('pageerror', error =>
          uncaught.push(error.stack ?? error.message),
        );
        if (entries.length || groups.length)
          await seed(page, account.uid, {
            entries,
            groups,
            versions,
            attachments,
          });
        await page.goto('/');
        if (signedIn) await signIn(page);
        return {page, context, account};
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaught).toEqual([]);
  },
});

export {expect};
