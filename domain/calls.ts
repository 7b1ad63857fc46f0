import * as v from 'valibot';

import {DeletionStatusSchema} from './account/deletion';
import {AbsenceSchema} from './account/dormancy';
import {KeyIdSchema} from './encryption/stage';
import {LIMITS} from './limits';
import {CellSchema} from './places/cell';
import {FoundPlaceSchema} from './places/place';
import {CellRequestSchema, SearchRequestSchema} from './places/requests';

// Every request has a message of our own, because valibot's would repeat the input.

const deletionCall = {
  request: v.message(
    v.object({uid: v.pipe(v.string(), v.regex(/^[a-z\d]{1,128}$/i))}),
    'Send the uid of an account.',
  ),
  answer: DeletionStatusSchema,
};

const mediaPath = v.pipe(v.string(), v.maxLength(LIMITS.remotePath));

export const DOWNLOADS_PER_CALL = 100;

const mediaRequest = <Entries extends v.ObjectEntries>(entries: Entries) =>
  v.message(
    v.object({
      path: mediaPath,
      ...entries,
    }),
    'A media path is needed.',
  );

const listedFiles = v.array(v.object({name: v.string(), bytes: v.number()}));

export const BAD_SIZE_MESSAGE = 'The file is empty or too large.';

/** Each Cloud Function that the app calls. The server checks requests, and the app answers. */
export const CALLS = {
  openAccount: {
    request: v.nullish(v.unknown()),
    answer: v.object({absence: v.nullable(AbsenceSchema)}),
  },
  deleteAccount: deletionCall,
  deletionStatus: deletionCall,
  resumeDeletion: deletionCall,
  signMediaUpload: {
    request: mediaRequest({bytes: v.number(BAD_SIZE_MESSAGE)}),
    answer: v.string(),
  },
  signMediaDownloads: {
    request: v.message(
      v.object({
        paths: v.pipe(
          v.array(mediaPath),
          v.minLength(1),
          v.maxLength(DOWNLOADS_PER_CALL),
        ),
      }),
      `Send 1 to ${DOWNLOADS_PER_CALL} media paths.`,
    ),
    answer: v.array(v.string()),
  },
  removeMedia: {request: mediaRequest({}), answer: v.unknown()},
  listMedia: {
    request: mediaRequest({
      after: v.nullable(v.pipe(v.string(), v.maxLength(2048))),
    }),
    answer: v.object({
      files: listedFiles,
      next: v.nullable(v.string()),
    }),
  },
  endDeleted: {request: v.nullish(v.unknown()), answer: v.unknown()},
  startEncryption: {
    request: v.message(v.object({keyId: KeyIdSchema}), 'Send a key id.'),
    answer: v.unknown(),
  },
  sweepPlainMedia: {
    request: v.nullish(v.unknown()),
    answer: v.object({
      files: listedFiles,
      left: v.number(),
      sealed: v.number(),
    }),
  },
  finishEncryption: {
    request: v.nullish(v.unknown()),
    answer: v.object({hasPlainRecords: v.boolean(), waitMs: v.number()}),
  },
  startOver: {
    request: v.message(
      v.pipe(
        v.object({lostKeyId: KeyIdSchema, keyId: KeyIdSchema}),
        v.check(({lostKeyId, keyId}) => lostKeyId !== keyId),
      ),
      'Send the ids of the lost key and of a new one.',
    ),
    answer: v.unknown(),
  },
  fetchPlaceCells: {request: CellRequestSchema, answer: v.array(CellSchema)},
  searchPlaces: {
    request: SearchRequestSchema,
    answer: v.array(FoundPlaceSchema),
  },
};

type Calls = typeof CALLS;
export type CallName = keyof Calls;
export type CallRequest<N extends CallName> = v.InferOutput<
  Calls[N]['request']
>;
export type CallAnswer<N extends CallName> = v.InferOutput<Calls[N]['answer']>;
