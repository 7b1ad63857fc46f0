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
import {COLLECTIONS} from '@/domain/records';
import {expireDeleted} from '@/functions/src/sync/expireDeleted';
import {listDeleted} from '@/services/diary/restore';

const daysAgo = (days: number) => Date.now() - days * DAY_MS;

test('after 30 days, and no sooner, nothing of a deleted entry or photo remains', async () => {
  const server = await createEmulatorServer();
  const userId = server.uid;
  const [a, b] = [await aDevice(server, server), await aDevice(server, server)];

  a.clock = daysAgo(90);
  for (const id of ['expired', 'recent', 'living']) {
    // Saving over an entry that the editor did not open leaves an old version.
    await a.diary.saveEntry(anEntry({id, userId, body: `${id} draft`}), null);
    await a.diary.saveEntry(anEntry({id, userId, body: `${id} words`}), null);
  }
  const photo = (id, entryId, removedAt = null) =>
    anAttachment({id, userId, entryId, removedAt});
  await a.diary.put('attachments', [
    photo('of-expired', 'expired'),
    photo('of-recent', 'recent'),
    photo('removed-31', 'living', daysAgo(31)),
    photo('removed-29', 'living', daysAgo(29)),
  ]);
  a.clock = daysAgo(31);
  await a.diary.deleteEntry('expired');
  a.clock = daysAgo(29);
  await a.diary.deleteEntry('recent');
  await syncInTurn(a, b);
  expect(listDeleted(b.diary)).toHaveLength(4);

  await expireDeleted.run({});
  await syncInTurn(a, b);

  expect(b.versions().sort()).toEqual([
    'living draft',
    'recent draft',
    'recent words',
  ]);
  expect(
    b.store
      .records('attachments')
      .map(({id}) => id)
      .sort(),
  ).toEqual(['of-recent', 'removed-29']);
  const collections = await Promise.all(
    COLLECTIONS.map(name =>
      firestore.collection(`users/${userId}/${name}`).get(),
    ),
  );
  const onServer = JSON.stringify(
    collections.map(({docs}) => docs.map(each => each.data())),
  );
  for (const text of [onServer, storedText(a), storedText(b)]) {
    expect(text).toContain('recent words');
    expect(text).not.toMatch(/expired (words|draft)/);
  }
  await server.close();
});
