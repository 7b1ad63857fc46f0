import {
  addressOf,
  decodePayload,
  encodePayload,
  isReadable,
  isSealed,
  toEnvelope,
} from '@/domain/encryption/envelope';
import {wasConverted} from '@/domain/encryption/stage';
import type {Head} from '@/domain/records/userRecord';
import {faultyField, type ServerDocument} from '@/domain/sync/documents';
import type {SyncServer} from '@/services/sync/server';

import type {Keyring} from './keyring';
import type {Keys} from './keys';

async function sealDocument({uid, records}: Keys, document: ServerDocument) {
  const payload = encodePayload(document);
  const sealed = await records.sealToBase64(payload, addressOf(uid, document));
  return toEnvelope(uid, document, sealed);
}

/** One that does not open keeps only its payload, so it reads as no record. */
async function openDocument({uid, records}: Keys, envelope: ServerDocument) {
  const sealed = String(envelope.data.sealed);
  try {
    const payload = await records.openBase64(sealed, addressOf(uid, envelope));
    return decodePayload(payload, envelope);
  } catch {
    return {sealed};
  }
}

/** The head names the key, so the rules refuse a batch that another has sealed. */
export const pushSealed = async (
  link: SyncServer,
  keys: Keys,
  head: Head,
  documents: ServerDocument[],
) =>
  link.push(
    {...head, keyId: keys.keyId},
    await Promise.all(documents.map(each => sealDocument(keys, each))),
  );

/** The server as the engine knows it, with plain documents, whatever `link` holds. */
export function sealServer(link: SyncServer, keyring: Keyring): SyncServer {
  async function followHead() {
    const head = await link.readHead();
    const isOpen = head?.diaryId && !head.pendingDelete;
    return {head, status: isOpen && (await keyring.follow(head))};
  }

  async function openAll<D extends ServerDocument>(documents: D[]) {
    const keys = await keyring.readKeys();
    if (!keys) return documents;
    const distrustsPlain = wasConverted(await keyring.readStatus());
    return Promise.all(
      documents.map(async document => {
        if (isSealed(document))
          return {...document, data: await openDocument(keys, document)};
        return distrustsPlain && isReadable(document)
          ? {...document, data: {sealed: null, forged: document.data}}
          : document;
      }),
    );
  }

  return {
    ...link,

    async readHead() {
      const {head, status} = await followHead();
      if (status !== 'starting') return head;
      await keyring.announce();
      return (await followHead()).head;
    },

    readPage: request => link.readPage(request).then(openAll),
    readDocuments: (...ids) => link.readDocuments(...ids).then(openAll),

    async push(head, documents) {
      const keys = await keyring.readKeys();
      if (!keys) return link.push(head, documents);
      // The rules cannot look inside, so their check is made here.
      if (documents.some(faultyField)) return false;
      return pushSealed(link, keys, head, documents);
    },
  };
}
