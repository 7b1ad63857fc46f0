import {button, openTab, text, writeAndSave} from './support/actions';
import {longPress} from './support/map';
import {attach, fakeServerFiles, openOnlyEntry} from './support/media';
import {expect, test} from './support/test';
import {chooseFile, sharedFile} from './support/transfer';

async function syncNow(page) {
  await page.goto('/settings/sync');
  await button(page, 'Sync now').click();
  await expect(button(page, 'Sync now')).toBeEnabled();
}

test('an entry that was emptied from Recently deleted comes back from an archive, and both browsers call it safe', async ({
  openDevice,
}) => {
  const {page, account} = await openDevice();
  await longPress(page);
  await attach(page, 'harbour.jpg');
  await writeAndSave(page, 'Low tide');
  await expect.poll(() => fakeServerFiles(page)).toHaveLength(2);
  await page.goto('/settings/export');
  await button(page, /^Make the archive/).click();
  const archive = await sharedFile(page);

  await page.goto('/');
  await openOnlyEntry(page);
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await openTab(page, 'Settings');
  await button(page, /^Recently deleted/).click();
  await button(page, 'Empty').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect.poll(() => fakeServerFiles(page)).toEqual([]);

  await page.goto('/settings/transfer');
  await chooseFile(page, 'diary.zip', archive);
  await page.getByRole('switch', {name: 'Bring back 1 deleted entry'}).click();
  await button(page, 'Add to my entries').click();
  await expect(text(page, '1 deleted entry')).toBeVisible();
  await expect.poll(() => fakeServerFiles(page)).toHaveLength(2);
  await syncNow(page);

  const second = await openDevice({account});
  await syncNow(second.page);
  for (const each of [page, second.page]) {
    await expect(text(each, /^1 entry$/)).toBeVisible();
    await expect(text(each, /^1 photo or video$/)).toBeVisible();
    await expect(text(each, /not backed up|Not confirmed/)).toBeHidden();
  }
});
