import {toEnvelope} from '@/domain/encryption/envelope';
import {COLLECTIONS} from '@/domain/records/schemas';

import {aRecord, diarySeenBy, isAllowed} from '../../support/sync/rules';

const ENCRYPTED = {keyId: 'ab'.repeat(8), converting: {upTo: 5}};
const PAYLOAD = 'A'.repeat(720);

const sealed = (collection, data) =>
  toEnvelope(data.userId, {collection, id: data.id, data}, PAYLOAD).data;
const tombstone = userId => ({
  id: 'record',
  userId,
  updatedAt: 1,
  deleted: true,
});

test.each(COLLECTIONS)(
  'an encrypted diary takes only sealed %s, tombstones included',
  async name => {
    for (const make of [uid => aRecord(name, uid), tombstone]) {
      const {uid, push} = await diarySeenBy('the owner', ENCRYPTED);
      expect(await push(name, [make(uid)])).toBe(false);
      expect(await push(name, [sealed(name, make(uid))])).toBe(true);
    }
  },
);

test('a diary that is not encrypted takes nothing sealed', async () => {
  const {uid, push} = await diarySeenBy();
  for (const record of [aRecord('entries', uid), tombstone(uid)])
    expect(await push('entries', [sealed('entries', record)])).toBe(false);
});

test.each(['another user', 'nobody'])(
  '%s can neither write nor read a sealed record',
  async who => {
    const {uid, user, push} = await diarySeenBy(who, ENCRYPTED);
    expect(
      await push('entries', [sealed('entries', aRecord('entries', uid))]),
    ).toBe(false);
    expect(await isAllowed(user.collection('entries').get())).toBe(false);
  },
);

test('nothing readable can ride beside a payload', async () => {
  const {uid, push} = await diarySeenBy('the owner', ENCRYPTED);
  for (const [name, extra] of [
    ['entries', {body: 'Words'}],
    ['entries', {kind: 'photo'}],
    ['entries', {editTimes: '1,mood=2'}],
    ['entries', {userId: 'stranger'}],
    ['entries', {sealed: 'short'}],
    ['entries', {expiresAt: 1}],
    ['groups', {name: 'Food'}],
    ['attachments', {width: 800}],
    ['attachments', {bytes: 2 ** 40}],
    ['versions', {entry: {id: 'a', body: 'Words'}}],
    ['versions', {reason: 'conflict'}],
  ]) {
    const record = {...sealed(name, aRecord(name, uid)), ...extra};
    expect([extra, await push(name, [record])]).toEqual([extra, false]);
  }
});

test('conversion may keep the time of expiry that the server set', async () => {
  const {uid, seed, push} = await diarySeenBy('the owner', ENCRYPTED);
  const version = {...aRecord('versions', uid), expiresAt: 9};
  await seed('/versions/record', version);
  expect(await push('versions', [sealed('versions', version)])).toBe(true);
});

test('only the server writes the key id and the state of conversion', async () => {
  const plain = await diarySeenBy();
  const {user, userRecord, push} = await diarySeenBy('the owner', ENCRYPTED);
  const {keyId, converting, ...bare} = userRecord;
  for (const attempt of [
    () => plain.user.update({keyId}),
    () => plain.user.update({keyId, seq: 6}),
    () => user.update({keyId: 'cd'.repeat(8), seq: 6}),
    () => user.update({converting: {upTo: 0}}),
    () => user.set({...bare, keyId, seq: 6}),
    () => user.set({...bare, converting, themePref: 'dark'}),
  ])
    expect(await isAllowed(attempt())).toBe(false);
  expect(await push('entries', [], {seq: 6, keyId})).toBe(true);
});

test("only an encrypted diary's owner stores its import salts, as bounded text", async () => {
  const store = async (who, head, importSalts) =>
    isAllowed((await diarySeenBy(who, head)).user.update({importSalts}));
  expect(await store('the owner', ENCRYPTED, PAYLOAD)).toBe(true);
  for (const attempt of [
    ['another user', ENCRYPTED, PAYLOAD],
    ['the owner', {}, PAYLOAD],
    ['the owner', ENCRYPTED, [PAYLOAD]],
    ['the owner', ENCRYPTED, 'A'.repeat(100_001)],
  ])
    expect(await store(...attempt)).toBe(false);
});
