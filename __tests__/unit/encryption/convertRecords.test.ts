import {LIMITS} from '@/domain/limits';
import {stuckRecords} from '@/services/sync/stuck';

import {keyIdOf, openRecord, WORDS} from '../../support/encryption';
import {anEntry, UID} from '../../support/entries';
import {aDevice, syncInTurn, twoDevices} from '../../support/sync/devices';
import {before, plant, unlock} from '../../support/sync/encrypted';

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
