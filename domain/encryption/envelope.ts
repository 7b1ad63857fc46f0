import * as v from 'valibot';

import {AttachmentSchema, type Collection} from '../records/schemas';
import type {ServerDocument} from '../sync/documents';

/** So that a length tells no mood from another, nor a word from a sentence. */
const PAD_TO_BYTES = 512;
const SPACE = 0x20;

const {id, updatedAt, kind, bytes, removedAt} = AttachmentSchema.entries;

// Conversion also seals documents that fit no schema, and the rules must take them.
const ifValid = <S extends v.GenericSchema>(schema: S) =>
  v.fallback(v.optional(schema), undefined);

const showing = (entries: v.ObjectEntries) =>
  v.object({
    updatedAt: v.fallback(updatedAt, 0),
    deleted: v.fallback(v.boolean(), false),
    undone: ifValid(v.literal(true)),
    entryId: ifValid(id),
    ...entries,
  });

/** What expiry, signing and the quota read, and nothing else. */
const CLEAR: Record<Collection, v.GenericSchema<unknown, object>> = {
  entries: showing({}),
  groups: showing({}),
  attachments: showing({
    kind: ifValid(kind),
    bytes: ifValid(bytes),
    removedAt: ifValid(removedAt),
  }),
  versions: showing({
    entry: ifValid(v.object({id})),
    // The one reason for which a version expires by itself.
    reason: ifValid(v.literal('edited')),
  }),
};

/** It is sealed in, so a payload that is moved to another place does not open. */
export const addressOf = (uid: string, {collection, id}: ServerDocument) =>
  `${uid}/${collection}/${id}`;

/** The server sets and clears `expiresAt`, so that stays outside. */
export function encodePayload({data: {expiresAt, ...data}}: ServerDocument) {
  const json = new TextEncoder().encode(JSON.stringify(data));
  const length = Math.ceil(json.length / PAD_TO_BYTES) * PAD_TO_BYTES;
  const padded = new Uint8Array(length).fill(SPACE, json.length);
  padded.set(json);
  return padded;
}

export function decodePayload(payload: Uint8Array, envelope: ServerDocument) {
  const data: ServerDocument['data'] = JSON.parse(
    new TextDecoder().decode(payload),
  );
  if ('expiresAt' in envelope.data) data.expiresAt = envelope.data.expiresAt;
  return data;
}

/** The document that the server gets in this one's place. */
export function toEnvelope(
  userId: string,
  {collection, id, data}: ServerDocument,
  sealed: string,
): ServerDocument {
  const clear = v.parse(CLEAR[collection], data);
  const fields = {...clear, id, userId, sealed, expiresAt: data.expiresAt};
  const present = Object.entries(fields).filter(([, is]) => is !== undefined);
  return {collection, id, data: Object.fromEntries(present)};
}

type Data = Pick<ServerDocument, 'data'>;

export const isSealed = ({data}: Data) => 'sealed' in data;

/** A tombstone says no more than an envelope does, and the server writes its own. */
export const isReadable = (document: Data) =>
  !isSealed(document) && document.data.deleted !== true;
