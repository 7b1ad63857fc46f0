import {signedInClient} from '@/__tests__/support/emulatorClient';
import {anEntry} from '@/__tests__/support/entries';
import {aDevice} from '@/__tests__/support/sync/devices';

test('three pending entries outlast an invalid session, and go up only as their owner', async () => {
  const [owner, other] = [await signedInClient(), await signedInClient()];
  const {uid} = owner;
  const serverOf = ({syncServer, call}) => ({
    ...syncServer(uid),
    openAccount: () => call('openAccount'),
  });
  const device = await aDevice(serverOf(owner), {uid});
  await device.diary.put(
    'entries',
    [1, 2, 3].map(() => anEntry({userId: uid})),
  );

  await owner.auth.signOut();
  await expect(device.sync()).rejects.toMatchObject({halt: 'session-invalid'});
  const asOther = await aDevice(serverOf(other), {
    uid,
    storage: device.storage,
  });
  await expect(asOther.sync()).rejects.toMatchObject({halt: 'session-invalid'});
  expect(device.unsynced()).toBe(3);

  await owner.auth.signIn();
  await device.sync();
  expect([
    device.unsynced(),
    await owner.syncServer(uid).countEntries(),
  ]).toEqual([0, 3]);
  await Promise.all([owner.close(), other.close()]);
});
