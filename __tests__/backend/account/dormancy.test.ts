import {sub} from 'date-fns/sub';

import {PAGE_SIZE} from '@/functions/src/forEachDocument';

import {
  aDiarist,
  auth,
  EVERYTHING,
  firestore,
  functions,
  NOTHING,
  removeAllMedia,
  whatRemains,
} from '../../support/accountServer';
import {
  bucket,
  FILES,
  filesOnServer,
  putOnServer,
  withServer,
} from '../../support/mediaServer';

const {openAccount, removeDormantDiaries, removeIfDormant} = functions;

const ago = duration => sub(Date.now(), duration).getTime();
const runTheSchedule = () => removeDormantDiaries.run({});

async function awayFor(duration) {
  const diarist = await aDiarist();
  const lastActiveAt = ago(duration);
  await diarist.record.update({lastActiveAt});
  return {...diarist, lastActiveAt};
}

test('just short of 12 months there is no notice', async () => {
  const {call} = await awayFor({months: 12, days: -2});
  expect(await call('openAccount')).toEqual({absence: null});
});

test('just past 12 months there is a notice, once', async () => {
  const {call, lastActiveAt} = await awayFor({months: 12, days: 2});
  expect(await call('openAccount')).toEqual({
    absence: {lastActiveAt, removed: false},
  });
  expect(await call('openAccount')).toEqual({absence: null});
});

test('a launch does not ask Auth, whose requests are capped for the whole project', async () => {
  const {uid} = await aDiarist();
  const getUser = jest.spyOn(auth, 'getUser');
  await openAccount.run({auth: {uid}});
  expect(getUser).not.toHaveBeenCalled();
});

test('just short of 24 months nothing is removed', async () => {
  const diarist = await awayFor({months: 24, days: -2});
  await runTheSchedule();
  expect(await whatRemains(diarist)).toEqual(EVERYTHING);
});

test('just past 24 months all goes but the sign-in, and the owner is told on return', async () => {
  const diarist = await awayFor({months: 24, days: 2});
  await runTheSchedule();
  expect(await whatRemains(diarist)).toEqual({...NOTHING, signInRecord: true});

  expect(await diarist.call('openAccount')).toEqual({
    absence: {lastActiveAt: diarist.lastActiveAt, removed: true},
  });
  // Its cursor counts in the diary that is gone.
  expect(await diarist.canWrite()).toBe(false);
});

test('a daily user whose last sign-in was three years ago is not dormant', async () => {
  const diarist = await awayFor({days: 1});
  const {uid, email} = diarist;
  const lastSignInTime = new Date(ago({years: 3})).toUTCString();
  await auth.deleteUser(uid);
  await auth.importUsers([{uid, email, metadata: {lastSignInTime}}]);
  expect((await auth.getUser(uid)).metadata).toMatchObject({lastSignInTime});

  await runTheSchedule();
  expect(await openAccount.run({auth: {uid}})).toEqual({absence: null});
  expect(await whatRemains(diarist)).toEqual(EVERYTHING);
});

test('an owner who returns after being listed for removal keeps everything', async () => {
  const diarist = await awayFor({years: 3});
  await diarist.call('openAccount');
  await removeIfDormant(diarist.uid);
  expect(await whatRemains(diarist)).toEqual(EVERYTHING);
});

test('an owner who returns during the removal can write nothing into it', async () => {
  const diarist = await awayFor({years: 3});
  let meanwhile;
  removeAllMedia.mockImplementationOnce(async () => {
    meanwhile = [
      await diarist.call('openAccount').catch(error => error.code),
      await diarist.canWrite(),
    ];
  });
  await removeIfDormant(diarist.uid);
  expect(meanwhile).toEqual(['functions/unavailable', false]);
});

test('a removal that was cut short is finished before a new diary begins', async () => {
  const diarist = await awayFor({years: 3});
  removeAllMedia.mockRejectedValueOnce(new Error('Cut short.'));
  await expect(removeIfDormant(diarist.uid)).rejects.toThrow('Cut short');

  const {absence} = await openAccount.run({auth: {uid: diarist.uid}});
  expect(absence.removed).toBe(true);
  expect(await whatRemains(diarist)).toEqual({
    ...EVERYTHING,
    media: false,
    documents: 0,
  });
});

test('the schedule works through several pages, past an account that fails', async () => {
  const records = Array.from({length: 2 * PAGE_SIZE + 1}, () =>
    firestore.collection('users').doc(),
  );
  const lastActiveAt = ago({years: 3});
  await Promise.all(records.map(record => record.set({lastActiveAt})));
  const remaining = async () =>
    (await firestore.getAll(...records))
      .filter(record => record.exists)
      .map(record => record.id);

  const stubborn = records[0].id;
  removeAllMedia.mockImplementation(async uid => {
    if (uid === stubborn) throw new Error('Cut short.');
  });
  await expect(runTheSchedule()).rejects.toThrow('next run');
  expect(await remaining()).toEqual([stubborn]);

  removeAllMedia.mockResolvedValue();
  await runTheSchedule();
  expect(await remaining()).toEqual([]);
});

test('an account that takes the whole run holds up no other', async () => {
  const records = Array.from({length: PAGE_SIZE + 1}, () =>
    firestore.collection('users').doc(),
  );
  await Promise.all(
    records.map((record, lastActiveAt) => record.set({lastActiveAt})),
  );
  let reachLast;
  const lastReached = new Promise(resolve => (reachLast = resolve));
  removeAllMedia.mockImplementation(async uid => {
    if (uid === records[0].id) await lastReached;
    if (uid === records.at(-1).id) reachLast();
  });
  await runTheSchedule();
  expect((await records[0].get()).exists).toBe(false);
});

withServer('on the real media server', () => {
  test('files go just past 24 months, and stay just short of it', async () => {
    const both = await Promise.all(
      [2, -2].map(days => awayFor({months: 24, days})),
    );
    for (const diarist of both) await putOnServer(diarist);
    removeAllMedia.mockImplementation(bucket.removeAllMedia);
    await runTheSchedule();
    expect(await Promise.all(both.map(filesOnServer))).toEqual([[], FILES]);
  });
});
