import {nodeCipher} from '@/__tests__/support/nodeCipher';
import {secretToWords} from '@/domain/encryption/words';
import type {Attachment} from '@/domain/records/schemas';
import type {Keyring} from '@/services/encryption/keyring';
import {createKeys, type Keys} from '@/services/encryption/keys';
import {sealServer} from '@/services/encryption/sealedServer';

import {JPEG, type Device} from './device';
import {UID, type World} from './world';

/** Every set of words that the diarist has made, and what the servers could read. */
export class SecretLedger {
  readonly words: string[] = [];
  private keys: Promise<Keys>[] = [];
  private leaked = false;

  constructor(private world: World) {}

  newWords() {
    const words = secretToWords(new Uint8Array(16).fill(this.words.length));
    this.words.push(words);
    this.keys.push(createKeys(nodeCipher, UID, words));
    return words;
  }

  /** The server as one who has all the words sees it. */
  openServer() {
    const {server} = this.world;
    const readKeys = async () =>
      (await Promise.all(this.keys)).find(
        ({keyId}) => keyId === server.peekHead()?.keyId,
      );
    const readStatus = async () => 'converting';
    return sealServer(server, {readKeys, readStatus} as Keyring);
  }

  /** A server that calls the diary encrypted must hold nothing readable. */
  checkServer() {
    const {server} = this.world;
    const head = server.peekHead();
    if (head?.keyId && !head.converting)
      this.leaked ||=
        server.listReadable().length > 0 || server.bucket.hasPlain();
  }

  /** At the end, all devices must say "encrypted", and truly. */
  wasReadable(devices: Device[]) {
    this.checkServer();
    return (
      this.leaked ||
      devices.some(
        ({app, sentPlain}) =>
          sentPlain || app.engines!.keyring.state.getState().status !== 'on',
      )
    );
  }

  /** Whether a device with no files of its own can open all that are backed up. */
  async opensAllPhotos({app, files}: Device) {
    const {diary, media} = app.engines!;
    const opens = (photo: Attachment) =>
      media.findFile(photo, 'full').then(
        path => Buffer.from(JPEG).equals(files.contents.get(path)!),
        () => false,
      );
    const opening = diary.store
      .records('attachments')
      .flatMap(photo => (photo.remotePath ? opens(photo) : []));
    await this.world.takeSteps(Infinity);
    return (await Promise.all(opening)).every(Boolean);
  }
}
