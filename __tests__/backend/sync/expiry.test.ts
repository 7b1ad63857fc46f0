import {firestore} from '@/__tests__/support/accountServer';
import {anEntry} from '@/__tests__/support/entries';
import {anAttachment} from '@/__tests__/support/fakeMedia';
import {
  aDevice,
  storedText,
  syncInTurn,
} from '@/__tests__/support/sync/devices';
import {createEmulatorServer} from '@/__tests__/support/sync/emulatorServer';
import {DAY_MS} from '@/domain/dates';
import {tombstoneOf} from '@/domain/records/rows';
import {COLLECTIONS} from '@/domain/records/schemas';
import {expireDeleted} from '@/functions/src/sync/expireDeleted';
import {reviewDiary} from '@/functions/src/sync/review';

let server;
let user;
let a;

beforeEach(async () => {
  server = await createEmulatorServer();
  user = firestore.doc(`users/${server.uid}`);
  a = await aDevice(server, server);
});
afterEach(() => server.close());

const entry = (id, body) => anEntry({id, userId: server.uid, body});
const photo = (id, entryId, removedAt = null) =>
  anAttachment({id, userId: server.uid, entryId, removedAt});
const photosOn = ({store}) =>
  store
    .records('attachments')
    .map(({id}) => id)
    .sort();

/** Reviews the whole of this diary alone, so that no other test's time passes. */
async function reviewAfterDays(days) {
  await user.update({reviewedSeq: 0});
  await reviewDiary(await user.get(), Date.now() + days * DAY_MS);
}

test("after 30 days by the server's clock, and no sooner, nothing of a deleted entry or photo remains", async () => {
  const b = await aDevice(server, server);
  a.clock = Date.now() - 400 * DAY_MS;
  for (const id of ['deleted', 'living']) {
    // Saving over an entry that the editor did not open is a conflict.
    await a.diary.saveEntry(entry(id, `${id} draft`), null);
    await a.diary.saveEntry(entry(id, `${id} words, and a few more`), null);
  }
  await a.edit('living', {body: 'x'});
  await a.diary.put('attachments', [
    photo('of-deleted', 'deleted'),
    photo('of-living', 'living'),
    photo('removed', 'living', a.clock),
  ]);
  await a.diary.deleteEntries(['deleted']);
  await a.sync();

  await reviewAfterDays(29);
  await syncInTurn(a, b);
  expect([b.versions().length, photosOn(b).length]).toEqual([4, 3]);

  await reviewAfterDays(31);
  await syncInTurn(a, b);
  expect([b.versions(), photosOn(b)]).toEqual([
    ['living draft'],
    ['of-living'],
  ]);
  const collections = await Promise.all(
    COLLECTIONS.map(name => user.collection(name).get()),
  );
  const onServer = JSON.stringify(
    collections.map(({docs}) => docs.map(each => each.data())),
  );
  for (const text of [onServer, storedText(a), storedText(b)])
    expect(text).not.toMatch(/a few more|deleted draft/);
});

test('the daily run dates what the released app deleted, and ends it when it is due', async () => {
  await a.sync();
  const deleted = entry('entry', 'Old words');
  const released = {
    'entries/entry': tombstoneOf(deleted),
    'versions/version': {
      ...tombstoneOf({...deleted, id: 'version'}),
      ...{deleted: false, reason: 'deleted', keptAt: 1, entry: deleted},
    },
    'attachments/photo': photo('photo', 'entry'),
    'attachments/undone': {
      ...tombstoneOf(photo('undone')),
      undone: true,
      removedAt: 1,
    },
  };
  const references = Object.keys(released).map(path =>
    firestore.doc(`${user.path}/${path}`),
  );
  for (const [index, data] of Object.values(released).entries())
    await references[index].set({...data, seq: 1});
  await user.update({seq: 1});
  const [, ...ending] = references;

  await expireDeleted.run({});
  for (const each of await firestore.getAll(...ending))
    expect((each.get('expiresAt') - Date.now()) / DAY_MS).toBeCloseTo(30);

  await ending[2].update({expiresAt: 1});
  await expireDeleted.run({});
  expect((await ending[2].get()).data()).toEqual({
    ...tombstoneOf(photo('undone')),
    undone: true,
    seq: expect.any(Number),
  });
  await reviewAfterDays(31);
  await a.sync();
  expect([a.versions(), photosOn(a)]).toEqual([[], []]);
});

test('after "Delete for good" the server ends the media, but not of an entry that lives', async () => {
  const b = await aDevice(server, server);
  await a.diary.put('entries', [entry('gone', 'Gone'), entry('back', 'Back')]);
  await a.diary.put('attachments', [
    photo('of-gone', 'gone'),
    photo('of-back', 'back'),
  ]);
  await syncInTurn(a, b);
  await b.diary.deleteEntries(['gone', 'back']);
  await b.diary.deleteForGood(b.diary.listDeleted());
  a.clock += 60_000;
  await a.edit('back', {mood: 'calm'});
  await syncInTurn(a, b);

  await server.call('endDeleted');
  await a.sync();
  expect(photosOn(a)).toEqual(['of-back']);
});

test('the daily run reads none of 400 old versions of a living entry', async () => {
  const living = entry('entry', 'Living');
  await a.diary.put('entries', [living]);
  await a.sync();
  const batch = firestore.batch();
  for (let index = 0; index < 400; index++)
    batch.set(user.collection('versions').doc(`v${index}`), {
      ...{userId: server.uid, deleted: false, reason: 'conflict', keptAt: 1},
      ...{entry: living, seq: 1},
    });
  await batch.commit();
  await expireDeleted.run({});

  const {prototype} = (await user.get()).constructor;
  const read = jest.spyOn(Object.getPrototypeOf(prototype), 'data');
  await expireDeleted.run({});
  const paths = read.mock.contexts.map(({ref}) => ref.path);
  read.mockRestore();
  expect(paths.filter(path => path.startsWith(user.path))).toEqual([user.path]);
});
