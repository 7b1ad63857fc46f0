import {strFromU8, unzipSync} from 'fflate';

import {leaveOff, postcardOfEntry} from '@/domain/export/postcard';
import {makeArchive} from '@/services/export/makeArchive';
import {makeBook} from '@/services/export/makeBook';
import {sharePhoto} from '@/services/export/sharePicture';
import {ownPath} from '@/services/media/ownFiles';

import {formats, sentences} from '../../support/books';
import {anEntry, UID} from '../../support/entries';
import {printingInto} from '../../support/fakeDocuments';
import {anAttachment, jpegOf} from '../../support/fakeMedia';
import {groupsNamed} from '../../support/groups';
import {anAccount} from '../../support/nodeAccount';

const entry = anEntry({title: 'Low tide'});
const ORDER = {
  set: 'diary',
  title: 'By the sea',
  entries: [entry],
  paper: 'a5',
};

let account, files, documents;

beforeEach(async () => {
  account = await anAccount();
  ({files, documents} = account.services);
  documents.print.mockImplementation(printingInto(files));
  await account.diary.put('entries', [entry]);
});
afterEach(() => jest.useRealTimers());

const stage = () => account.transfers.export.state.getState().stage;
const leftovers = () =>
  [...files.contents.keys()].filter(path => path.startsWith('cache/'));
const madeFile = () => files.contents.get(leftovers()[0]);

async function addPhoto(content, order = 0) {
  const photo = anAttachment({entryId: entry.id, order});
  await account.diary.put('attachments', [photo]);
  if (content) files.contents.set(ownPath(UID, photo, 'full'), content);
  return photo;
}

/** Resolves once printing has begun, to a way of ending it after all. */
const printingHangs = () =>
  new Promise(begun =>
    documents.print.mockImplementation(
      html => new Promise(end => begun(() => end(printingInto(files)(html)))),
    ),
  );

test('a book is named after its title, and nothing else of its making is left', async () => {
  await addPhoto(jpegOf());
  await makeBook(account, ORDER);
  expect(leftovers()).toEqual([`${stage().exported.folder}/By the sea.pdf`]);
});

test('a photo that cannot be fetched is named before anything is printed, and the book can go without it', async () => {
  const cover = await addPhoto(null);
  await addPhoto(jpegOf(), 1);
  await makeBook(account, {...ORDER, cover});
  const named = {kind: 'photo', name: expect.stringContaining('Low tide')};
  expect(stage()).toMatchObject({step: 'missing', omissions: [named]});
  expect([documents.print.mock.calls, leftovers()]).toEqual([[], []]);

  await stage().goWithout();
  expect(stage().exported.omissions.at(-1)).toMatchObject(named);
  // The other photo stands on the cover, and with its entry.
  expect(String(madeFile()).match(/<img /g)).toHaveLength(2);
});

test('a print that never answers times out', async () => {
  jest.useFakeTimers({advanceTimers: true});
  const begun = printingHangs();
  const making = makeBook(account, ORDER);
  await begun;
  await jest.advanceTimersByTimeAsync(120_000);
  await making;
  expect(stage().failure).toMatch(/Printing did not finish/);
});

test.each([
  ['Cancel', () => account.transfers.export.reset()],
  ['closing the account', () => account.close()],
])(
  '%s does not wait for a print, and its late file is removed',
  async (_, stop) => {
    const begun = printingHangs();
    void makeBook(account, ORDER);
    const finish = await begun;
    await stop();
    expect(stage()).toEqual({step: 'start'});

    finish();
    await new Promise(setImmediate);
    expect(leftovers()).toEqual([]);
  },
);

test('an export of one group names no other, even if it holds every entry', async () => {
  const [own, other] = groupsNamed('Travel', 'Therapy');
  const entries = [{...entry, groupId: own.id}];
  await account.diary.put('groups', [own, other]);
  await account.diary.put('entries', entries);
  await makeArchive(account, `group:${own.id}`, {title: own.name, entries});
  const texts = Object.values(unzipSync(madeFile()))
    .map(one => strFromU8(one))
    .join();
  expect(texts).toContain('Travel');
  expect(texts).not.toContain('Therapy');
});

test('a shared photo is a new file, without what the stored one held, and replaces the last', async () => {
  const photo = await addPhoto(jpegOf('GPS'));
  await sharePhoto(account, photo);
  await sharePhoto(account, photo);
  expect(leftovers()).toHaveLength(1);
  expect(String(madeFile())).not.toContain('GPS');
  expect(documents.share).toHaveBeenLastCalledWith({
    uri: await files.uri(leftovers()[0]),
    name: 'Photo.jpg',
    kind: 'jpg',
  });
});

test('a postcard has the opening words, no coordinates, and nothing that is left off', () => {
  const cardOf = fields => postcardOfEntry(anEntry(fields), formats);
  expect(cardOf({body: sentences(9)})).toMatchObject({
    place: null,
    words: sentences(2),
  });
  expect(cardOf({body: 'and so on '.repeat(50)}).words).toMatch(
    /^and so on .{100,200} (and|so|on)…$/,
  );

  const full = cardOf({
    title: 'Tea',
    placeName: 'Gion',
    countryCode: 'JP',
    mood: 'calm',
  });
  const said = shown => Object.values(leaveOff(full, shown)).filter(Boolean);
  expect(said({words: false, place: true})).toEqual([
    'Gion',
    'Japan',
    '4 May 2024',
    'calm',
  ]);
  expect(said({words: true, place: false})).toEqual([
    '4 May 2024',
    'calm',
    'Tea',
    'A quiet morning.',
  ]);
});
