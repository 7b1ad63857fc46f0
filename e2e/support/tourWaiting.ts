import {expect, type Route} from '@playwright/test';

import {JAPAN} from '@/__tests__/support/roll';
import {aDayOneEntry, journalOf} from '@/__tests__/support/transferFiles';
import {LARGE_IMPORT} from '@/domain/encryption/offers';

import {button, openTab, text} from './actions';
import {chooseWith, openOnlyEntry} from './media';
import {stall} from './mishaps';
import {guide, type Inspect} from './tour';
import {chooseFile} from './transfer';

/** Each progress bar, held where it stands, and what follows when its work is cut short. */
export async function tourWaiting(openDevice, inspect: Inspect) {
  const {page, context, account} = await openDevice();
  const {press, stop, choose} = guide(page, inspect);
  const bar = (name: string) => page.getByRole('progressbar', {name});

  let goOn = await stall(page, 'reading');
  await chooseWith(page, 'From photos', ...JAPAN.slice(0, 2));
  await stop('From photos, reading', bar('Reading your photos'));
  await goOn();
  goOn = await stall(page, 'writing');
  await press('Add 1 entry');
  await stop('From photos, importing', bar('Importing'));
  await press('Cancel');
  await goOn();
  await stop('Import, cancelled', text(page, 'You cancelled the import.'));
  const upload = await stall(page, 'uploading');
  await press('Done', 'Add 1 entry', 'Done');

  await openTab(page, 'Settings');
  await press(/^Import and export/);
  goOn = await stall(page, 'reading');
  const journal = Array.from({length: LARGE_IMPORT}, (_, index) =>
    aDayOneEntry({uuid: `entry-${index}`, text: `Day ${index}`}),
  );
  await chooseFile(page, 'Journal.json', journalOf(journal));
  await stop('Import, reading', bar('Reading the file'));
  await goOn();
  await stop('Import, offer to encrypt', text(page, 'Encrypt first'));

  await context.setOffline(true);
  await press('Cancel', /^Export an archive/);
  await stop('Export, offline', text(page, "You're offline."));
  await context.setOffline(false);
  for (const kind of ['Archive', 'Book']) {
    await choose(kind);
    goOn = await stall(page, 'writing');
    await press(/^Make the/);
    await stop(`${kind}, under way`, page.getByRole('progressbar'));
    await press('Cancel');
    await goOn();
  }

  await press('Back', 'Back', /^Saved areas/, 'Save an area');

  const tiles = [];
  await page.route('**/basemap/*.pack', route => tiles.push(route));
  await press('Save area');
  await stop('Saved areas, downloading', bar('Downloading'));
  await page.route('**/basemap/*.pack', route => route.abort());
  await Promise.all(tiles.map(route => route.abort()));
  await stop('Saved areas, failed', button(page, 'Try again'));
  await press('Back');

  await openOnlyEntry(page);
  await stop('Entry, uploading', bar('Uploading'));
  await press('Edit');
  await stop('Editor, uploading', bar('Uploading'));
  await press('Cancel');
  await page.clock.install();
  await page.evaluate(() => localStorage.setItem('mediaStore', 'failing'));
  await upload();
  await expect
    .poll(
      async () => {
        await page.clock.fastForward('02:00');
        return text(page, /uploads? failed/).count();
      },
      {intervals: [100]},
    )
    .toBe(1);
  await stop('Entry, upload failed', button(page, 'Retry'));

  await tourFirstSync(await openDevice({account, signedIn: false}), inspect);
}

async function tourFirstSync({page}, inspect: Inspect) {
  const {press, stop} = guide(page, inspect);
  const hold = (request: string) =>
    new Promise<Route>(resolve =>
      page.route(`**/*:${request}*`, resolve, {times: 1}),
    );
  const [count, firstPage] = ['runAggregationQuery', 'runQuery'].map(hold);

  await press('Continue with Google', 'Empty diary');
  await stop(
    'First sync, starting',
    text(page, /Checking for a backup|on its way/),
  );
  await (await count).continue();
  await stop('First sync', page.getByRole('progressbar'));
  await page.route('**/*:runQuery*', route => route.abort());
  await (await firstPage).abort();
  await stop('First sync, cut off', text(page, 'has not arrived yet'));
}
