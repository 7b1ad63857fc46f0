import {setTimeout as sleep} from 'node:timers/promises';

import {firestore} from '@/__tests__/support/accountServer';
import {anEntry} from '@/__tests__/support/entries';
import {anAttachment} from '@/__tests__/support/fakeMedia';
import {
  filesOnServer,
  putOnServer,
  withServer,
} from '@/__tests__/support/mediaServer';
import {
  aDevice,
  storedText,
  syncInTurn,
} from '@/__tests__/support/sync/devices';
import {createEmulatorServer} from '@/__tests__/support/sync/emulatorServer';
import {DAY_MS} from '@/domain/dates';
import {COLLECTIONS} from '@/domain/records/schemas';
import {sourceId} from '@/domain/sourceId';
import {expireDeleted} from '@/functions/src/sync/expireDeleted';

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
  await a.diary.deleteEntries(['expired']);
  a.clock = daysAgo(29);
  await a.diary.deleteEntries(['recent']);
  await syncInTurn(a, b);
  expect(b.diary.listDeleted()).toHaveLength(4);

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

withServer('on the real media server', () => {
  test("an undone import's files wait 30 days, and it can still be imported again", async () => {
    const server = await createEmulatorServer();
    const {uid} = server;
    const device = await aDevice(server, server);
    const ids = [29, 31].map(days => sourceId(`${days}`));
    const names = ids.map(id => `${id}.mp4`);
    await putOnServer(server, names);
    for (const [index, id] of ids.entries()) {
      const path = `users/${uid}/${names[index]}`;
      const video = anAttachment({
        id,
        userId: uid,
        kind: 'video',
        remotePath: path,
      });
      await device.diary.addImported('attachments', [video]);
      await device.sync();
      device.clock = daysAgo(index ? 31 : 29);
      await device.diary.undoImported('attachments', [id], video.updatedAt);
      await device.sync();
      await server.call('removeMedia', {path});
    }
    expect(await filesOnServer(server)).toHaveLength(2);

    await expireDeleted.run({});
    const bothRemain = async () => (await filesOnServer(server)).length > 1;
    for (let tries = 0; tries < 150 && (await bothRemain()); tries++)
      await sleep(200);
    expect(await filesOnServer(server)).toEqual([names[0]]);
    await device.sync();
    expect(device.diary.canImport('attachments', ids[1])).toBe(true);
    await server.close();
  });
});
