import {
  expect,
  type BrowserContext,
  type Locator,
  type Page,
} from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});

export const chip = (page: Page, name: string) =>
  page.getByRole('checkbox', {name, exact: true});

/** Screens below the open one stay in the page, hidden. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).and(page.locator(':visible:not([aria-hidden=true] *)'));

export const cards = (page: Page) =>
  page.getByRole('button').and(page.getByTestId('entry-card'));

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name, exact: true}).click();

/** For what a long list draws only once it is near. */
export const scrollDownTo = (page: Page, wanted: Locator) =>
  expect(async () => {
    if (await wanted.isVisible()) return;
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, 200);
    throw new Error(`${wanted} is not there yet.`);
  }).toPass({intervals: [100], timeout: 20_000});

export async function signIn(page: Page, login = 'Empty diary') {
  await button(page, 'Continue with Google').click();
  await button(page, login).click();
  await expect(page.getByRole('tab', {name: 'Map'})).toBeVisible();
}

/** Returns what tells how often the page has been pressed since. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const count = {taps: 0};
    addEventListener('pointerdown', () => count.taps++, true);
    return count;
  });
  return () => counter.evaluate(({taps}) => taps);
}

export async function chooseKind(page: Page, name: string) {
  await button(page, /^Kind of entry/).click();
  await page.getByRole('radio', {name}).click();
}

/** Fills the open editor and saves. */
export async function writeAndSave(
  page: Page,
  body: string,
  ...chips: string[]
) {
  await field(page, 'Body').fill(body);
  for (const name of chips) await chip(page, name).click();
  await button(page, 'Save').click();
  await expect(field(page, 'Body')).toBeHidden();
}

/** Makes the "Empty diary" login that of another account at example.com. */
export const signInAs = (context: BrowserContext, email: string) =>
  context.route('**/accounts:signInWithIdp*', route =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replaceAll('empty', email.split('@')[0]),
    }),
  );
