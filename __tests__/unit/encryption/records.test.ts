import {COLLECTIONS} from '@/domain/records/schemas';
import {explainStuck, stuckRecords} from '@/services/sync/stuck';

import {openRecord, WORDS} from '../../support/encryption';
import {anEntry} from '../../support/entries';
import {syncInTurn, twoDevices} from '../../support/sync/devices';
import {encryptedPair, plant, statusOf} from '../../support/sync/encrypted';

describe('once converted', () => {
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
