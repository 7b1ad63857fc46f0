import * as v from 'valibot';

import {
  CALLS,
  type CallAnswer,
  type CallName,
  type CallRequest,
} from '@/domain/calls';
import type {Corner} from '@/domain/places/cell';
import type {Point} from '@/domain/records/schemas';

/** Sends a request to one of our Cloud Functions, and gives up after a while. */
export type SendCall = (
  name: CallName,
  request: unknown,
  timeoutMs?: number,
) => Promise<unknown>;

const STATUS_TIMEOUT_MS = 15_000;
const SEARCH_TIMEOUT_MS = 10_000;
const WHOLE_DIARY_TIMEOUT_MS = 300_000;

/** One typed function for each Cloud Function. */
export function createFunctionsApi(send: SendCall) {
  async function call<N extends CallName>(
    name: N,
    request: CallRequest<N>,
    timeoutMs?: number,
  ): Promise<CallAnswer<N>> {
    const answer = await send(name, request, timeoutMs);
    return v.parse(CALLS[name].answer, answer, {
      message: "The server's answer was not understood. Update the app.",
    });
  }

  return {
    /** Has the server create the user record, or note that its owner is back. */
    openAccount: () => call('openAccount', undefined),

    deleteAccount: (uid: string) => call('deleteAccount', {uid}),
    deletionStatus: (uid: string) =>
      call('deletionStatus', {uid}, STATUS_TIMEOUT_MS),
    resumeDeletion: (uid: string) => call('resumeDeletion', {uid}),

    signMediaUpload: (path: string, bytes: number) =>
      call('signMediaUpload', {path, bytes}),
    /** A URL for each path, in order. */
    signMediaDownloads: (paths: string[]) =>
      call('signMediaDownloads', {paths}),
    removeMedia: (path: string) => call('removeMedia', {path}),
    /** `after` is the `next` of the page before. */
    listMedia: (path: string, after: string | null) =>
      call('listMedia', {path, after}),

    /** Has the server end the media of what was deleted for good. */
    endDeleted: () => call('endDeleted', undefined),

    startEncryption: (keyId: string) => call('startEncryption', {keyId}),
    sweepPlainMedia: () =>
      call('sweepPlainMedia', undefined, WHOLE_DIARY_TIMEOUT_MS),
    /** Has the server end the conversion, if it finds nothing readable. */
    finishEncryption: () =>
      call('finishEncryption', undefined, WHOLE_DIARY_TIMEOUT_MS),
    startOver: (lostKeyId: string, keyId: string) =>
      call('startOver', {lostKeyId, keyId}, WHOLE_DIARY_TIMEOUT_MS),

    /** A cell for each corner, in order. */
    fetchPlaceCells: (corners: Corner[]) => call('fetchPlaceCells', {corners}),
    /** Whole degrees are enough to choose between namesakes. */
    searchPlaces: (query: string, {lat, lng}: Point) =>
      call(
        'searchPlaces',
        {query, near: {lat: Math.round(lat), lng: Math.round(lng)}},
        SEARCH_TIMEOUT_MS,
      ),
  };
}

export type FunctionsApi = ReturnType<typeof createFunctionsApi>;
