import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {PORTS} from '@/dev/addresses';
import {DEFAULT_PREFERENCES} from '@/domain/preferences';
import {GROUP_COLORS} from '@/domain/records/schemas';

import {anEntry} from '../entries';
import {anAttachment} from '../fakeMedia';

export const RULES = readFileSync('firestore.rules', 'utf8');

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {rules: RULES, host: '127.0.0.1', port: PORTS.firestore},
  });
});
afterAll(() => environment.cleanup());

export const isAllowed = (request: Promise<unknown>) =>
  request.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );

export function aRecord(collection, userId) {
  const common = {id: 'record', userId, updatedAt: 1, deleted: false};
  return {
    entries: anEntry(common),
    attachments: anAttachment(common),
    groups: {...common, name: 'Food', color: GROUP_COLORS.Red, order: 0},
    versions: {
      ...common,
      reason: 'deleted',
      keptAt: 1,
      entry: anEntry({userId}),
    },
  }[collection];
}

/** A new diary whose head is at 5, as its owner, another user or nobody sees it. */
export async function diarySeenBy(who = 'the owner', userFields = {}) {
  const uid = randomUUID();
  const path = `users/${uid}`;
  const seed = (subpath, data) =>
    environment.withSecurityRulesDisabled(server =>
      server
        .firestore()
        .doc(path + subpath)
        .set(data),
    );
  const userRecord = {
    ...DEFAULT_PREFERENCES,
    uid,
    email: 'a@example.com',
    createdAt: 1,
    lastActiveAt: 1,
    pendingDelete: false,
    diaryId: 'diary',
    seq: 5,
    ...userFields,
  };
  if (userFields) await seed('', userRecord);

  const firestore = (
    who === 'nobody'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(who === 'the owner' ? uid : 'stranger')
  ).firestore();
  const user = firestore.doc(path);

  function push(collection, records, head = {seq: 6}) {
    const batch = firestore.batch();
    if (head) batch.update(user, head);
    for (const {at, ...record} of records)
      batch.set(user.collection(collection).doc(at ?? record.id), {
        seq: 6,
        ...record,
      });
    return isAllowed(batch.commit());
  }
  return {uid, user, userRecord, firestore, seed, push};
}
