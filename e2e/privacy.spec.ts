import {aDayOneEntry, journalOf} from '@/__tests__/support/transferFiles';
import {PORTS} from '@/dev/addresses';

import {
  button,
  cards,
  field,
  openTab,
  signIn,
  text,
  writeAndSave,
} from './support/actions';
import {longPress, mapDrawn} from './support/map';
import {attach, fixture, storedFiles} from './support/media';
import {storedValues, storeValues} from './support/storage';
import {expect, test} from './support/test';
import {chooseFile} from './support/transfer';

const MARKER = 'Quillwort';

/** Returns the draft as it was stored while the editor was open. */
async function writeMarkedEntry(page) {
  await longPress(page);
  await attach(page, {
    name: `${MARKER}.jpg`,
    buffer: Buffer.concat([fixture('harbour.jpg'), Buffer.from(MARKER)]),
  });
  await button(page, /^Group/).click();
  await button(page, 'New group').click();
  await field(page, 'Group name').fill(`${MARKER} group`);
  await button(page, 'Create group').click();
  await expect(field(page, 'Group name')).toBeHidden();

  const storedDraft = async () =>
    Object.entries(await storedValues(page)).filter(([, value]) =>
      value.includes(`${MARKER} draft`),
    );
  await field(page, 'Body').fill(`${MARKER} draft`);
  await expect.poll(storedDraft).toHaveLength(1);
  const draft = await storedDraft();
  await writeAndSave(page, `${MARKER} entry`);
  return draft;
}

async function importAndExport(page) {
  await openTab(page, 'Settings');
  await button(page, /^Import and export/).click();
  await chooseFile(
    page,
    `${MARKER}.json`,
    journalOf([aDayOneEntry({text: `${MARKER} import`})]),
  );
  await button(page, 'Import 1 entry').click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();

  await button(page, 'Delete account').click();
  await button(page, 'Export my diary first').click();
  await button(page, 'Make the archive').click();
  await expect(button(page, 'Save or share')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
}

async function signOut(page) {
  await button(page, 'Sign out').click();
  await expect(text(page, 'Everything is backed up')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();
}

test('after sign-out, a marker in an entry, a draft, a group, a photo, an import and an export is nowhere in what the app stores', async ({
  openDevice,
}) => {
  const {page, context, account} = await openDevice();
  const everything = async () =>
    JSON.stringify([
      await context.storageState({indexedDB: true}),
      await page.evaluate(async () => [
        {...sessionStorage},
        await caches.keys(),
      ]),
    ]);

  const draft = await writeMarkedEntry(page);
  await importAndExport(page);
  // As a kill would have left it.
  await storeValues(page, draft);
  for (const place of ['entry', 'draft', 'group', 'import'])
    expect(await everything()).toContain(`${MARKER} ${place}`);
  expect(await storedFiles(page)).toContainEqual(
    expect.stringMatching(/\.jpg$/),
  );

  await signOut(page);
  for (const trace of [MARKER, account.uid, account.email])
    await expect.poll(everything).not.toContain(trace);
  expect(await storedFiles(page)).toEqual([]);
});

test('a full run of the app asks nothing of any host but its own back end', async ({
  openDevice,
  baseURL,
}) => {
  const {page, context} = await openDevice({signedIn: false});
  const own = [
    new URL(baseURL).host,
    ...[PORTS.auth, PORTS.firestore, PORTS.functions].map(
      port => `127.0.0.1:${port}`,
    ),
  ];
  const asked = new Set();
  // A blob: or data: address has no host.
  const note = request => asked.add(new URL(request.url()).host || own[0]);
  context.on('request', note);
  page.on('websocket', note);
  const logged = [];
  page.on('console', message => logged.push(message.text()));

  await page.reload();
  await signIn(page);
  await writeMarkedEntry(page);
  await page.getByLabel('Search for a place').fill('Porto');
  await button(page, /^Porto/)
    .first()
    .click();
  await mapDrawn(page);
  await openTab(page, 'On This Day');
  await openTab(page, 'Search');
  await cards(page).click();
  await mapDrawn(page);
  await button(page, 'Back').click();
  await importAndExport(page);
  await signOut(page);

  expect([...asked].sort()).toEqual(own.sort());
  expect(logged.join()).not.toContain(MARKER);
});
