import {
  keyIdOf,
  openRecord,
  OTHER_WORDS,
  WORDS,
} from '../../support/encryption';
import {UID} from '../../support/entries';
import {twoDevices} from '../../support/sync/devices';
import {
  before,
  encryptedPair,
  NEEDS_WORDS,
  unlock,
} from '../../support/sync/encrypted';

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
    expect(b.keyring.state.getState().hasOutdatedWords).toBe(true);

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
