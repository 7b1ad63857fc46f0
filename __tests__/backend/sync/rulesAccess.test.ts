import {aRecord, diarySeenBy, isAllowed} from '@/__tests__/support/sync/rules';
import {tombstoneOf} from '@/domain/records/rows';
import {COLLECTIONS} from '@/domain/records/schemas';

describe.each([
  ['the owner', true],
  ['another user', false],
  ['nobody', false],
])('signed in as %s', (who, may) => {
  test.each(COLLECTIONS)(
    `%s ${may ? 'can' : 'cannot'} be read and written, and never be removed`,
    async name => {
      const {uid, user, seed, push} = await diarySeenBy(who);
      const record = aRecord(name, uid);
      await seed(`/${name}/record`, {...record, seq: 5});
      const pushAt = (seq, data) => push(name, [{...data, seq}], {seq});

      expect({
        get: await isAllowed(user.collection(name).doc('record').get()),
        list: await isAllowed(user.collection(name).get()),
        create: await pushAt(6, {...record, id: 'new'}),
        update: await pushAt(may ? 7 : 6, {...record, updatedAt: 2}),
        tombstone: await pushAt(may ? 8 : 6, tombstoneOf(record)),
        delete: await isAllowed(user.collection(name).doc('record').delete()),
      }).toEqual({
        get: may,
        list: may,
        create: may,
        update: may,
        tombstone: may,
        delete: false,
      });
    },
  );

  test(`the user record ${may ? 'can' : 'cannot'} be read and themed, and never be made or removed`, async () => {
    const {user, firestore} = await diarySeenBy(who);
    const missing = await diarySeenBy(who, null);
    expect({
      get: await isAllowed(user.get()),
      list: await isAllowed(firestore.collection('users').get()),
      create: await isAllowed(missing.user.set(missing.userRecord)),
      update: await isAllowed(user.update({themePref: 'dark'})),
      delete: await isAllowed(user.delete()),
    }).toEqual({
      get: may,
      list: false,
      create: false,
      update: may,
      delete: false,
    });
  });

  test(`a mark ${may ? 'can' : 'cannot'} be made with its batch and read, and never be made alone`, async () => {
    const {user, firestore} = await diarySeenBy(who);
    const mark = user.collection('marks').doc('mark');
    const batch = (name, data) =>
      firestore
        .batch()
        .update(user, {seq: 6, mark: name, previousMark: null})
        .set(mark, data)
        .commit();
    expect({
      alone: await isAllowed(mark.set({seq: 6})),
      ofAnother: await isAllowed(batch('another', {seq: 6})),
      withWords: await isAllowed(batch('mark', {seq: 6, body: 'Words'})),
      create: await isAllowed(batch('mark', {seq: 6})),
      get: await isAllowed(mark.get()),
      delete: await isAllowed(mark.delete()),
    }).toEqual({
      alone: false,
      ofAnother: false,
      withWords: false,
      create: may,
      get: may,
      delete: false,
    });
  });

  test('every other path is closed', async () => {
    const {uid, user, firestore, push} = await diarySeenBy(who);
    const marker = firestore.doc(`deletions/${uid}`);
    expect([
      await push('notes', [aRecord('versions', uid)]),
      await push('notes', [tombstoneOf(aRecord('versions', uid))]),
      await isAllowed(user.collection('notes').get()),
      await isAllowed(firestore.collectionGroup('entries').get()),
      await isAllowed(marker.get()),
      await isAllowed(marker.set({})),
    ]).not.toContain(true);
  });
});

test.each([
  {plan: 'pro'},
  {role: 'admin'},
  {pendingDelete: true},
  {lastActiveAt: 2},
  {createdAt: 2},
  {email: 'b@example.com'},
  {uid: 'stranger'},
  {diaryId: 'another'},
  {reviewedSeq: 6},
  {expiresAt: 1},
])('the owner cannot write %j', async fields => {
  const {uid, user, push} = await diarySeenBy();
  expect([
    await isAllowed(user.update(fields)),
    await isAllowed(user.update({...fields, themePref: 'dark'})),
    await push('entries', [], {...fields, seq: 6}),
    await push('groups', [{...aRecord('groups', uid), ...fields}]),
  ]).not.toContain(true);
});

test('only the server says when a record expires', async () => {
  const {uid, seed, push} = await diarySeenBy();
  const record = aRecord('attachments', uid);
  const attempt = expiresAt => push('attachments', [{...record, expiresAt}]);
  await seed('/attachments/record', {...record, seq: 5});
  expect(await attempt(100)).toBe(false);
  await seed('/attachments/record', {...record, seq: 5, expiresAt: 100});
  expect([await attempt(99), await attempt(100)]).toEqual([false, true]);
});

test.each(COLLECTIONS)('%s are taken only on top of the head', async name => {
  const {uid, push} = await diarySeenBy();
  const attempt = (seq, head) =>
    push(name, [{...aRecord(name, uid), seq}], head);
  const refusals = {
    stale: await attempt(5, {seq: 5}),
    older: await attempt(4, {seq: 4}),
    skipping: await attempt(7, {seq: 7}),
    headless: await attempt(6, null),
    headlessAtHead: await attempt(5, null),
    behindItsHead: await attempt(5, {seq: 6}),
    ofARemovedDiary: await attempt(6, {seq: 6, diaryId: 'old'}),
  };
  expect(Object.keys(refusals).filter(way => refusals[way])).toEqual([]);
  expect(await attempt(6, {seq: 6, diaryId: 'diary'})).toBe(true);
});

test.each([
  ['is being deleted', {pendingDelete: true}],
  ['is losing its dormant diary', {diaryId: null}],
  ['has no user record', null],
])('an account that %s takes no write', async (_, fields) => {
  const {uid, user, push} = await diarySeenBy('the owner', fields);
  expect([
    await push('entries', [aRecord('entries', uid)]),
    await push('entries', [aRecord('entries', uid)], null),
    await isAllowed(user.update({themePref: 'dark'})),
    await isAllowed(user.update({pendingDelete: false, diaryId: 'diary'})),
  ]).not.toContain(true);
});

test("a record names its own id, its owner and only its owner's file", async () => {
  const {uid, push} = await diarySeenBy();
  const attempt = (name, fields) =>
    push(name, [{...aRecord(name, uid), ...fields}]);
  for (const name of COLLECTIONS) {
    expect(await attempt(name, {userId: 'stranger'})).toBe(false);
    expect(await attempt(name, {at: 'elsewhere'})).toBe(false);
  }
  expect([
    await attempt('versions', {entry: aRecord('entries', 'stranger')}),
    await attempt('attachments', {remotePath: 'users/stranger/record.jpg'}),
    await attempt('attachments', {remotePath: `users/${uid}/record.jpg`}),
  ]).toEqual([false, false, true]);
});
