import {anEntry} from '@/__tests__/support/entries';
import {aDevice, syncInTurn} from '@/__tests__/support/sync/devices';
import {createEmulatorServer} from '@/__tests__/support/sync/emulatorServer';
import {ramble} from '@/__tests__/support/walks';
import {asWalk} from '@/domain/walks/drawing';

test('a walk of 100,000 points and no words saves, syncs and keeps its true length', async () => {
  const server = await createEmulatorServer();
  const {uid} = server;
  const [phone, tablet] = [
    await aDevice(server, {uid}),
    await aDevice(server, {uid}),
  ];
  const entry = anEntry({userId: uid, body: ''});
  const walk = asWalk(entry, [ramble(100_000)]);

  await phone.diary.saveEntry({...entry, ...walk}, null);
  await syncInTurn(await phone.relaunch(), tablet);

  expect(tablet.entry(entry.id)).toMatchObject(walk);
  expect(walk.distanceM / 1000).toBeCloseTo(300, 0);
  await server.close();
});
