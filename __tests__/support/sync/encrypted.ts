import {sealedName} from '@/domain/encryption/sealedFiles';

import {keyIdOf, openStoredFile, WORDS} from '../encryption';
import {UID} from '../entries';
import {runToEnd} from '../nodeEditing';
import {twoDevices} from './devices';
import {aBackend, calm, saveWithPhotos} from './phones';

export const statusOf = ({keyring}) => keyring.state.getState().status;
export const NEEDS_WORDS = {halt: 'needs-words'};

export const plant = (server, id, data) =>
  server.write([{collection: 'entries', id, data}]);

export async function unlock(device, words = WORDS) {
  await expect(device.sync()).rejects.toMatchObject(NEEDS_WORDS);
  expect(await device.keyring.unlock(words)).toBe(true);
  await device.engine.retryStuck();
}

/** Two devices with the key, and a finished conversion. */
export async function encryptedPair() {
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
export function before(device, request, interrupt) {
  device.relay = async (send, name) => {
    if (name !== request) return send();
    device.relay = next => next();
    await interrupt();
    return send();
  };
}

export const photosOn = ({diary}) => diary.store.records('attachments');
export const twinOf = name => sealedName(name, keyIdOf(UID));

export async function bytesSeenBy(phone, photo) {
  const path = await runToEnd(phone.media.findFile(photo, 'full'));
  return Buffer.from(phone.services.files.contents.get(path));
}

/** A has saved two photos, of which B has only the records. */
export async function twoPhones() {
  const backend = aBackend();
  const a = await backend.aPhone();
  await saveWithPhotos(a, 2);
  const b = await backend.aPhone();
  await calm();
  const {objects} = backend;
  const plain = new Map(objects);

  function expectAllSealed() {
    expect([...objects.keys()].sort()).toEqual(
      [...plain.keys()].map(twinOf).sort(),
    );
    for (const [name, bytes] of plain)
      expect(openStoredFile(UID, name, objects.get(twinOf(name)))).toEqual(
        Buffer.from(bytes),
      );
  }
  return {...backend, a, b, plain, expectAllSealed};
}

export async function encryptedByB() {
  const phones = await twoPhones();
  await phones.b.keyring.turnOn(WORDS);
  await calm();
  return phones;
}
