import {convertFiles} from '@/services/encryption/convertFiles';
import {haltOf} from '@/services/sync/failure';

import type {Act} from './scene';

/** Syncs, and does what the app then asks: types the words, or backs up again. */
export const answerApp: Act = async scene => {
  const {secrets, device, keyring, engine} = scene;
  const halt = await engine.retryStuck().catch(haltOf);
  if (!halt || device.isOld) return;
  if (halt === 'needs-words')
    for (const words of secrets.words) await keyring.unlock(words);
  if (halt === 'encryption-undone') await keyring.encryptAgain();
  if (halt === 'diary-removed') await engine.backUpAgain();
  await answerApp(scene);
};

/** Each time with new words, so two devices race with different keys. */
export const turnOn: Act = async ({secrets, device, keyring}) => {
  if (device.isOld || (await keyring.readStatus()) !== 'off') return;
  await keyring.turnOn(secrets.newWords());
  device.sync();
};

export const convertMedia: Act = async ({services, keyring, remoteMedia}) => {
  if ((await keyring.readStatus()) !== 'converting') return;
  await convertFiles({
    services,
    remoteMedia,
    keys: (await keyring.readKeys())!,
    signal: new AbortController().signal,
    mayUpload: () => true,
    onProgress() {},
  });
  await services.api.finishEncryption();
};

const loseKeyStore: Act = ({device}) => {
  device.keyStore.values.clear();
  device.relaunch();
};

const removeForDormancy: Act = async ({world: {server}}) => {
  server.removeDiary();
  server.bucket.empty();
  await server.openAccount();
};

const startOver: Act = async scene => {
  const {secrets, keyring} = scene;
  if ((await keyring.readStatus()) !== 'locked') return;
  await keyring.startOver(secrets.newWords());
  await answerApp(scene);
};

export const ENCRYPTION_ACTS: {weight: number; value: Act}[] = [
  {weight: 7, value: turnOn},
  {weight: 20, value: answerApp},
  {weight: 10, value: convertMedia},
  {weight: 1, value: loseKeyStore},
  {weight: 3, value: ({device}) => device.update()},
  {weight: 0.2, value: removeForDormancy},
  {weight: 1, value: startOver},
];
