import {PDFDocument} from '@cantoo/pdf-lib';
import {getDocumentAsync} from 'expo-document-picker';
import {printToFileAsync} from 'expo-print';
import {act, fireEvent, screen} from 'expo-router/testing-library';
import {shareAsync} from 'expo-sharing';
import {unzipSync} from 'fflate';

import {documents} from '@/services/phone/documents';
import {currentAccount} from '@/store/accountStore';
import {useDiaryStore} from '@/store/diaryStore';
import {changeEntry, draftNewEntry} from '@/store/draftStore';

import {anEntry} from '../../support/entries';
import {anAttachment, jpegOf} from '../../support/fakeMedia';
import {press, renderApp, settle} from '../../support/renderApp';
import {
  aDayOneEntry,
  bytesOf,
  journalOf,
  zipOf,
} from '../../support/transferFiles';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-print', () => ({printToFileAsync: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn(async () => {})}));
jest.mock('expo-image-manipulator', () =>
  require('../../support/fakeManipulator'),
);

const JOURNAL = zipOf({
  '../../documents/Travel.json': journalOf([
    aDayOneEntry({photos: [{md5: 'escape'}]}),
    aDayOneEntry(),
  ]),
  '../../documents/photos/escape.jpeg': jpegOf(),
});

async function choose({files}, content) {
  const uri = 'cache/DocumentPicker/copy';
  files.contents.set(uri, bytesOf(content));
  getDocumentAsync.mockResolvedValue({assets: [{uri, name: 'export.zip'}]});
  await press('Choose a file');
}

const leftovers = ({files}) =>
  [...files.contents.keys()].filter(path => path.startsWith('cache/'));
const entryCount = () => useDiaryStore.getState().entries.length;

test('an import shows a preview and a receipt, keeps no copy, and can be undone after a relaunch', async () => {
  const app = await renderApp({documents, url: '/settings/transfer'});
  const write = jest.spyOn(app.files, 'write');
  await choose(app, JOURNAL);
  await screen.findByText('2 entries · 2019');
  expect(entryCount()).toBe(0);

  await press('Import 2 entries');
  await screen.findByText('2 entries imported');
  expect(screen.queryByText('already here')).toBeNull();
  expect(screen.getByText('export.zip · 1 photo')).toBeOnTheScreen();
  expect(leftovers(app)).toEqual([]);
  // The name inside the ZIP has no say in where its photo is unpacked.
  expect(write.mock.calls[0][0]).toMatch(
    /^cache\/temporary\/transfer\/[\da-f-]+\/[\da-f-]+\.jpg$/,
  );

  await press('Done');
  await choose(app, JOURNAL);
  await screen.findByLabelText('2 found, 0 new, 2 already here');

  app.unmount();
  await renderApp({documents, url: '/settings/transfer', storage: app.storage});
  await press('Undo the import of export.zip');
  await press('Undo import');
  await screen.findByText('2 entries removed.');
  expect(entryCount()).toBe(0);
});

test('a cut-off file and a cancelled preview change nothing and leave no copy', async () => {
  const app = await renderApp({documents, url: '/settings/transfer'});
  await choose(app, JOURNAL.subarray(0, 200));
  await screen.findByText(/Nothing was imported. The ZIP is cut off/);

  await choose(app, JOURNAL);
  await screen.findByText('2 entries · 2019');
  await press('Cancel');
  expect([entryCount(), leftovers(app)]).toEqual([0, []]);
});

test('an archive goes to the share sheet, and is removed when the screen is left', async () => {
  const app = await renderApp({
    documents,
    url: '/settings/transfer',
    entries: [anEntry()],
  });
  await press(/Export an archive/);
  await press('Make the archive');
  await screen.findByText('Your archive is ready');
  await press('Save or share');

  const [path] = leftovers(app);
  expect(shareAsync).toHaveBeenLastCalledWith(
    await app.files.uri(path),
    expect.objectContaining({mimeType: 'application/zip'}),
  );
  expect(Object.keys(unzipSync(app.files.contents.get(path)))).toContain(
    'diary.json',
  );
  await press('Done');
  await settle(1000);
  expect(leftovers(app)).toEqual([]);
});

test('an archive says that it lacks a draft and a removed photo', async () => {
  await renderApp({documents, url: '/settings/transfer', entries: [anEntry()]});
  act(() => changeEntry(draftNewEntry({}), {body: 'Unfinished'}));
  await act(() =>
    currentAccount().diary.put('attachments', [
      anAttachment({removedAt: Date.now()}),
    ]),
  );
  await press(/Export an archive/);
  await press('Make the archive');
  expect(await screen.findByText('An unsaved entry or walk')).toBeOnTheScreen();
  expect(screen.getByText(/versions and Recently deleted/)).toBeOnTheScreen();
});

test('a book of the latest year is printed as it was chosen and joined, and a failure is shown', async () => {
  const app = await renderApp({
    documents,
    url: '/settings/export?as=pdf',
    entries: [
      anEntry({body: 'This year'}),
      anEntry({body: 'A dull day'}),
      anEntry({body: 'A bad day', resurface: false}),
      anEntry({body: 'Long ago', at: '2001-01-01T10:00:00Z'}),
    ],
  });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Our year');
  await press('A4', 'radio');
  await press(/^Leave out/);
  await press(/^A dull day/, 'checkbox');
  await press('Done');
  expect(
    screen.getByLabelText('Cover: Our year, 4 May 2024'),
  ).toBeOnTheScreen();
  expect(screen.getByText('About 5 pages')).toBeOnTheScreen();

  printToFileAsync.mockRejectedValueOnce(new Error('ENOSPC'));
  await press('Make the book');
  await screen.findByText(
    /Nothing was exported. This device is out of storage/,
  );

  const onePage = await (await PDFDocument.create()).save();
  printToFileAsync.mockReset().mockImplementation(async () => {
    app.files.contents.set('cache/Print/made.pdf', onePage);
    return {uri: 'cache/Print/made.pdf'};
  });
  await press('Make the book');
  await screen.findByText('Your book is ready');

  const [[entries], [cover]] = printToFileAsync.mock.calls;
  expect(entries.html.match(/This year|A \w+ day|Long ago/g)).toEqual([
    'This year',
  ]);
  expect(entries).toMatchObject({width: 595, height: 842, margins: {top: 52}});
  expect(cover.margins.top).toBe(0);
  const [path, ...others] = leftovers(app);
  expect([path, others]).toEqual([expect.stringMatching(/Our year\.pdf$/), []]);
  const joined = await PDFDocument.load(
    new Uint8Array(app.files.contents.get(path)),
  );
  expect([joined.getTitle(), joined.getPageCount()]).toEqual(['Our year', 3]);
});
