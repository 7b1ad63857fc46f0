import {doc, getDoc, setDoc, updateDoc} from 'firebase/firestore/lite';
import {DocumentReference} from 'firebase-admin/firestore';

import {
  aDiarist,
  auth,
  EVERYTHING,
  firestore,
  functions,
  mediaOwners,
  NOTHING,
  removeAllMedia,
  whatRemains,
} from '../../support/accountServer';
import {
  FILES,
  filesOnServer,
  putOnServer,
  withServer,
} from '../../support/mediaServer';

const askToDelete = ({uid}) =>
  functions.deleteAccount.run({auth: {uid}, data: {uid}});

async function sweepAnHourLater({uid}) {
  await firestore.doc(`deletions/${uid}`).update({sweepAt: Date.now()});
  await functions.sweepDeletions.run({});
}

const failOnce = mock => mock.mockRejectedValueOnce(new Error('Cut short.'));

const CUTS = {
  'the media': () => failOnce(removeAllMedia),
  'the first documents': () =>
    failOnce(jest.spyOn(firestore, 'recursiveDelete')),
  'the later documents'() {
    const real = firestore.recursiveDelete.bind(firestore);
    failOnce(
      jest.spyOn(firestore, 'recursiveDelete').mockImplementationOnce(real),
    );
  },
  'the user record': () =>
    failOnce(jest.spyOn(DocumentReference.prototype, 'delete')),
  'the sign-in record': () => failOnce(jest.spyOn(auth, 'deleteUser')),
  'the last mark': () =>
    failOnce(jest.spyOn(DocumentReference.prototype, 'update')),
};

const RETRIES = {
  'the next launch': ({uid}) => functions.resumeDeletion.run({data: {uid}}),
  'the server': sweepAnHourLater,
};

describe.each(Object.keys(CUTS))('a deletion cut at %s', step => {
  test.each(Object.keys(RETRIES))('is finished by %s', async retrier => {
    const diarist = await aDiarist();
    const {uid, call, record} = diarist;
    CUTS[step]();

    expect(await askToDelete(diarist)).toBe('pending');
    expect((await record.get()).get('pendingDelete')).not.toBe(false);
    expect(await diarist.canWrite()).toBe(false);
    await expect(call('openAccount')).rejects.toThrow(/deleted|Sign in/);

    await RETRIES[retrier](diarist);
    expect(await whatRemains(diarist)).toEqual(NOTHING);
    expect(await call('deletionStatus', {uid})).toBe('finished');
  });
});

test('the words go even while the media server is down', async () => {
  const diarist = await aDiarist();
  CUTS['the media']();
  expect(await askToDelete(diarist)).toBe('pending');
  expect(await whatRemains(diarist)).toEqual({...EVERYTHING, documents: 0});
});

test('an account of 10,000 entries is deleted, and a second is untouched', async () => {
  const [diarist, neighbour] = await Promise.all([aDiarist(), aDiarist()]);
  const entries = diarist.record.collection('entries');
  for (let page = 0; page < 20; page++) {
    const batch = firestore.batch();
    for (let row = 0; row < 500; row++) batch.set(entries.doc(), {body: 'Hi'});
    await batch.commit();
  }
  expect((await whatRemains(diarist)).documents).toBeGreaterThan(10_000);

  expect(await askToDelete(diarist)).toBe('finished');
  expect(await whatRemains(diarist)).toEqual(NOTHING);
  expect(await whatRemains(neighbour)).toEqual(EVERYTHING);
  expect(await neighbour.canWrite()).toBe(true);
}, 300_000);

test('a device with an old token cannot write the diary back, and is told why', async () => {
  const device = await aDiarist();
  await askToDelete(device);

  expect(await device.canWrite()).toBe(false);
  await expect(device.call('openAccount')).rejects.toThrow('Sign in again');
  expect(await whatRemains(device)).toEqual(NOTHING);

  await device.auth.signOut();
  expect(await device.call('deletionStatus', {uid: device.uid})).toBe(
    'finished',
  );
});

test('an upload that lands late is swept, and the marker holds nothing personal', async () => {
  const diarist = await aDiarist();
  await askToDelete(diarist);
  mediaOwners.add(diarist.uid);

  await sweepAnHourLater(diarist);
  expect(await whatRemains(diarist)).toEqual(NOTHING);
  const marker = await firestore.doc(`deletions/${diarist.uid}`).get();
  expect(marker.data()).toEqual({
    requestedAt: expect.any(Number),
    finished: true,
    sweepAt: null,
  });
});

test('only the owner can start a deletion', async () => {
  const [owner, other] = await Promise.all([aDiarist(), aDiarist()]);
  const target = {uid: owner.uid};

  await expect(other.call('deleteAccount', target)).rejects.toThrow('Sign in');
  expect(await other.call('resumeDeletion', target)).toBe('none');
  await other.auth.signOut();
  await expect(other.call('deleteAccount', target)).rejects.toThrow('Sign in');
  for (const data of [null, {uid: ''}, {uid: 'a/b'}])
    await expect(other.call('deletionStatus', data)).rejects.toThrow('uid');

  expect(await whatRemains(owner)).toEqual(EVERYTHING);
  expect(await whatRemains(other)).toEqual(EVERYTHING);
});

test("an account's standing is written only by the server", async () => {
  const {firestore: asOwner, uid} = await aDiarist();
  const refused = {code: 'permission-denied'};
  for (const fields of [{pendingDelete: true}, {lastActiveAt: 1}])
    await expect(
      updateDoc(doc(asOwner, 'users', uid), fields),
    ).rejects.toMatchObject(refused);
  for (const name of ['deletions', 'dormancies']) {
    const marker = doc(asOwner, name, uid);
    await expect(setDoc(marker, {})).rejects.toMatchObject(refused);
    await expect(getDoc(marker)).rejects.toMatchObject(refused);
  }
});

test('an account that the device turns away never gets its session', async () => {
  const device = await aDiarist();
  await device.auth.signOut();
  const admit = jest.fn(() => Promise.reject(new Error('Not this one.')));

  await expect(device.auth.signIn(admit)).rejects.toThrow();
  expect(admit).toHaveBeenCalledWith({uid: device.uid, email: device.email});
  await expect(device.call('openAccount')).rejects.toThrow('Sign in first');
});

withServer('on the real media server', () => {
  test("deletion removes the account's files, and nobody else's", async () => {
    const both = await Promise.all([aDiarist(), aDiarist()]);
    for (const diarist of both) await putOnServer(diarist);
    const [{uid, call}] = both;
    expect(await call('deleteAccount', {uid})).toBe('finished');
    expect(await Promise.all(both.map(filesOnServer))).toEqual([[], FILES]);
  });
});
