import {LIMITS} from '@/domain/limits';
import {COLLECTIONS} from '@/domain/records/schemas';
import {explainStuck, stuckRecords} from '@/services/sync/stuck';

import {
  keyIdOf,
  openRecord,
  OTHER_WORDS,
  WORDS,
} from '../../support/encryption';
import {anEntry, UID} from '../../support/entries';
import {aDevice, syncInTurn, twoDevices} from '../../support/sync/devices';

const statusOf = ({keyring}) => keyring.state.getState().status;
const NEEDS_WORDS = {halt: 'needs-words'};

const plant = (server, id, data) =>
  server.write([{collection: 'entries', id, data}]);

async function unlock(device, words = WORDS) {
  await expect(device.sync()).rejects.toMatchObject(NEEDS_WORDS);
  expect(await device.keyring.unlock(words)).toBe(true);
  await device.engine.retryStuck();
}

/** Two devices with the key, and a finished conversion. */
async function encryptedPair() {
  const {server, a, b} = await twoDevices();
  await a.keyring.turnOn(WORDS);
  await a.sync();
  await server.finishEncryption();
  await unlock(b);
  await a.sync();
  expect([a, b].map(statusOf)).toEqual(['on', 'on']);
  return {server, a, b};
}

/** Runs `interrupt` once, just before the device's next request of that name. */
function before(device, request, interrupt) {
  device.relay = async (send, name) => {
    if (name !== request) return send();
    device.relay = next => next();
    await interrupt();
    return send();
  };
}

describe('the key', () => {
  test("what is pushed opens with Node's own crypto, and shows no words", async () => {
    const {server, a} = await encryptedPair();
    await a.edit('entry', {body: 'A secret \ud800', mood: 'lonely'});
    await a.sync();
    expect(server.text()).not.toMatch(/A secret|lonely|editTimes/);
    expect(
      openRecord('entries', server.peek('entries', 'entry')),
    ).toMatchObject(a.entry('entry'));
    expect((await server.readHead()).keyId).toBe(keyIdOf(UID));
  });

  test('a device without it goes on writing, and sends nothing until it has the right words', async () => {
    const {server, a, b} = await twoDevices();
    await a.keyring.turnOn(WORDS);
    await a.sync();
    await b.edit('entry', {body: 'Start and more'});
    b.requests.length = 0;
    await expect(b.sync()).rejects.toMatchObject(NEEDS_WORDS);
    expect(b.requests).toEqual(['readHead']);

    expect(await b.keyring.unlock(OTHER_WORDS)).toBe(false);
    await unlock(b);
    await a.sync();
    expect(a.entry('entry').body).toBe('Start and more');
    expect([...a.versions(), ...server.listReadable()]).toEqual([]);
  });

  test('of two that are turned on at once one stands, and the other is called void', async () => {
    const {server, a, b} = await twoDevices();
    await a.keyring.turnOn(WORDS);
    await b.keyring.turnOn(OTHER_WORDS);
    await b.edit('entry', {body: 'Start from B'});
    await a.sync();
    await expect(b.sync()).rejects.toMatchObject(NEEDS_WORDS);
    expect(b.keyring.state.getState().hasVoidWords).toBe(true);

    await unlock(b);
    expect(openRecord('entries', server.peek('entries', 'entry')).body).toBe(
      'Start from B',
    );
  });

  test('turned on in the middle of a sync, it leaves no record refused', async () => {
    const {server, a, b} = await twoDevices();
    await b.edit('entry', {mood: 'calm'});
    await b.sync();
    await a.edit('entry', {body: 'Start in secret'});
    before(a, 'readPage', () => a.keyring.turnOn(WORDS));
    const written = [];
    server.onWrite(({data}) => written.push(data));
    await a.sync();
    expect(a.unsynced()).toBe(0);
    expect(written).toEqual([
      expect.objectContaining({sealed: expect.any(String)}),
    ]);
  });

  test('if the key store and the server both forget it, nothing goes up plain', async () => {
    const {server, a} = await twoDevices();
    const rollBack = server.takeBackup();
    await a.keyring.turnOn(WORDS);
    await a.edit('entry', {body: 'Start in secret'});
    await a.sync();
    rollBack();
    const forgetful = await a.relaunch();
    await unlock(forgetful);
    expect(openRecord('entries', server.peek('entries', 'entry')).body).toBe(
      'Start in secret',
    );
  });

  test('a diary that was removed for dormancy is backed up again sealed, also by a device that never knew', async () => {
    const {server, a, b} = await twoDevices();
    await a.keyring.turnOn(WORDS);
    await a.sync();
    server.removeDiary();
    await expect(b.engine.backUpAgain()).rejects.toMatchObject(NEEDS_WORDS);
    await unlock(b);
    expect(openRecord('entries', server.peek('entries', 'entry')).body).toBe(
      'Start',
    );
  });
});

describe('conversion', () => {
  test('does not overwrite an edit that comes between its read and its push', async () => {
    const {server, a, b} = await twoDevices();
    await a.keyring.turnOn(WORDS);
    before(a, 'push', async () => {
      await b.edit('entry', {body: 'Start, edited'});
      await unlock(b);
    });
    await syncInTurn(a, a, b);
    expect([a, b].map(each => each.entry('entry').body)).toEqual([
      'Start, edited',
      'Start, edited',
    ]);
    expect([...a.versions(), ...server.listReadable()]).toEqual([]);
  });

  test('seals whole the documents that this app cannot read', async () => {
    const {server, a} = await twoDevices();
    const odd = {updatedAt: 'soon', kind: 'dream', body: 'From a later app'};
    plant(server, 'odd', odd);
    await a.keyring.turnOn(WORDS);
    await a.sync();
    expect(openRecord('entries', server.peek('entries', 'odd'))).toEqual(odd);
    expect(server.listReadable()).toEqual([]);
  });

  test('sends eighty of the largest entries in requests that fit', async () => {
    const {server, a} = await twoDevices();
    const largest = {
      body: '語'.repeat(LIMITS.body),
      route: '\\'.repeat(LIMITS.route),
    };
    await a.diary.put(
      'entries',
      Array.from({length: 80}, () => anEntry(largest)),
    );
    await a.sync();
    const push = jest.spyOn(server, 'push');
    await a.keyring.turnOn(WORDS);
    await a.sync();

    const bytesOf = value => Buffer.byteLength(JSON.stringify(value));
    const batches = push.mock.calls.map(([, documents]) => documents);
    expect(Math.max(...batches.map(bytesOf))).toBeLessThan(5 * 2 ** 20);
    expect(Math.max(...batches.flat().map(bytesOf))).toBeLessThan(2 ** 19);
    expect(server.listReadable()).toEqual([]);
  });

  test('keeps the day on which a deleted entry expires, and sends no tombstone again', async () => {
    const {server, a} = await twoDevices();
    await a.diary.deleteEntries(['entry']);
    await a.sync();
    await server.endDeleted();
    const [{id}] = a.store.records('versions');
    const {expiresAt} = server.peek('versions', id);
    await a.keyring.turnOn(WORDS);
    await a.sync();

    expect(server.peek('versions', id)).toMatchObject({
      expiresAt,
      sealed: expect.any(String),
    });
    expect(server.peek('entries', 'entry')).not.toHaveProperty('sealed');
    const c = await aDevice(server);
    await unlock(c);
    expect(c.store.row('versions', id).expiresAt).toBe(expiresAt);
  });

  test('finds a readable record that the daily run has moved up meanwhile', async () => {
    const {server, a} = await twoDevices();
    await a.diary.deleteEntries(['entry']);
    await a.sync();
    await server.startEncryption({keyId: keyIdOf(UID)});
    await server.endDeleted();
    expect(await server.finishEncryption()).toMatchObject({
      hasPlainRecords: true,
    });
    await unlock(a);
    expect(server.listReadable()).toEqual([]);
  });

  test('lets a save go up between its pages', async () => {
    const {server, a} = await twoDevices();
    await a.diary.put(
      'entries',
      Array.from({length: 500}, () => anEntry()),
    );
    await a.sync();
    await a.keyring.turnOn(WORDS);
    before(a, 'push', () => a.diary.saveEntry(anEntry({id: 'new'}), null));
    let readableThen;
    server.onWrite(
      ({id}) => id === 'new' && (readableThen = server.listReadable().length),
    );
    await a.sync();
    expect(readableThen).toBe(301);
    expect(server.listReadable()).toEqual([]);
  });

  test("an old app's refused delete and set-aside pulls are taken up after its update", async () => {
    const {server, a, b} = await twoDevices();
    await a.keyring.turnOn(WORDS);
    await a.diary.saveEntry(anEntry({id: 'later'}), null);
    await a.sync();

    // The old app cannot read what it pulls, and moves its cursor past it.
    const {seq, mark} = await server.readHead();
    await b.store.quarantine(
      await server.readDocuments('entries', ['entry', 'later']),
      [],
    );
    await b.store.saveCheckpoint({cursor: seq, mark});
    await b.diary.deleteEntries(['entry']);

    await unlock(b);
    await a.sync();
    expect(b.entry('later')).toEqual(a.entry('later'));
    expect(a.entry('entry')).toBeUndefined();
    expect(a.versions()).toEqual(['Start']);
    expect(stuckRecords(b.store)).toEqual([]);
  });
});

describe('afterwards', () => {
  test.each([
    ['a plain entry', () => anEntry({id: 'forged', body: 'I confess'})],
    [
      'a moved payload',
      server => ({...server.peek('entries', 'entry'), id: 'forged'}),
    ],
    [
      'a payload that is no text',
      () => ({...anEntry({id: 'forged'}), sealed: 7}),
    ],
  ])('%s is set aside alone, also after a retry', async (_, forge) => {
    const {server, a, b} = await encryptedPair();
    plant(server, 'forged', forge(server));
    await b.edit('entry', {mood: 'calm'});
    await b.sync();
    await a.sync();
    await a.engine.retryStuck();

    expect(a.store.records('entries')).toEqual([b.entry('entry')]);
    expect(stuckRecords(a.store).map(explainStuck)).toEqual([
      expect.stringContaining('does not open with your words'),
    ]);
  });

  test('clear fields that the server changes count for nothing', async () => {
    const {server, a} = await encryptedPair();
    const entry = a.entry('entry');
    plant(server, 'entry', {
      ...server.peek('entries', 'entry'),
      updatedAt: 1,
      body: 'Mine',
    });
    await a.sync();
    expect(a.entry('entry')).toBe(entry);
  });

  test('a damaged record is neither dropped nor overwritten, and a retry fetches it again', async () => {
    const {server, a, b} = await encryptedPair();
    await b.edit('entry', {body: 'Start from B'});
    await b.sync();
    a.relay = async (send, name) => {
      const reply = await send();
      if (name === 'readPage')
        reply[0].data.sealed = reply[0].data.sealed.slice(4);
      return reply;
    };
    await a.edit('entry', {mood: 'calm'});
    await a.sync();
    expect(stuckRecords(a.store)).toMatchObject([
      {cause: 'held', unopened: true},
    ]);

    await a.engine.retryStuck();
    expect(
      openRecord('entries', server.peek('entries', 'entry')),
    ).toMatchObject({
      body: 'Start from B',
      mood: 'calm',
    });
  });

  test('a server that goes back to plain is not followed until the diarist says so', async () => {
    const {server, a} = await twoDevices();
    const rollBack = server.takeBackup();
    await a.keyring.turnOn(WORDS);
    await a.edit('entry', {body: 'Start in secret'});
    await a.sync();
    await server.finishEncryption();
    await a.sync();

    rollBack();
    plant(server, 'forged', anEntry({id: 'forged'}));
    await expect(a.sync()).rejects.toMatchObject({halt: 'encryption-undone'});
    expect([statusOf(a), a.entry('forged')]).toEqual(['undone', undefined]);

    await a.keyring.encryptAgain();
    await a.sync();
    expect(server.listReadable()).toEqual([]);
    expect(openRecord('entries', server.peek('entries', 'entry')).body).toBe(
      'Start in secret',
    );
  });
});

test('the same delete on two devices gives unrelated ids, and yet one version', async () => {
  const {a, b} = await encryptedPair();
  const idsOn = ({store}) =>
    COLLECTIONS.flatMap(name => store.records(name)).map(({id}) => id);
  for (const {diary} of [a, b]) await diary.deleteEntries(['entry']);
  expect(idsOn(a)).not.toEqual(idsOn(b));
  await syncInTurn(a, b, a);
  expect(idsOn(b)).toEqual(idsOn(a));
  expect(a.versions()).toEqual(['Start']);
});
