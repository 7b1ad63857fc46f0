import {getFirestore, type DocumentReference} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';

import {remoteFolder} from '@/domain/media/names';

import {listKeys, URL_LIFE_SECONDS} from './bucket';
import {users} from '../account/documents';

const DEFAULT_QUOTA_GB = 100;
const GB = 2 ** 30;

/** The document users/{uid}/usage/media, which is closed to clients. */
type Usage = {
  /** What the bucket held when it was last counted, and all that was signed since. */
  bytes: number;
  /** The period of that count. A period is as long as a URL's life. */
  countedIn: number;
  /** Bytes signed in each of the last two periods, which may be yet to land. */
  signed: Record<number, number>;
  /** When an upload was last signed for a file that is not sealed. */
  plainSignedAt: number;
  /** The operator's exception for this account. */
  quotaGb: number;
};

const usageOf = (uid: string): DocumentReference<Partial<Usage>> =>
  users().doc(uid).collection('usage').doc('media');

export const readPlainSignedAt = async (uid: string) =>
  (await usageOf(uid).get()).data()?.plainSignedAt ?? 0;

function quotaOf({quotaGb}: Partial<Usage>) {
  const gigabytes = Number(
    quotaGb ?? (process.env.MEDIA_QUOTA_GB || DEFAULT_QUOTA_GB),
  );
  if (gigabytes >= 0) return gigabytes;
  throw new HttpsError(
    'failed-precondition',
    "The media server's limit for an account is not a number.",
  );
}

export const notePlainSigning = (uid: string) =>
  usageOf(uid).set({plainSignedAt: Date.now()}, {merge: true});

async function countBytes(prefix: string) {
  let sum = 0;
  for await (const files of listKeys(prefix))
    for (const {bytes} of files) sum += bytes;
  return sum;
}

/** `counted` is what the bucket has just been found to hold. */
const charge = (uid: string, bytes: number, counted?: number) =>
  getFirestore().runTransaction(async transaction => {
    const usage = (await transaction.get(usageOf(uid))).data() ?? {};
    const period = Math.floor(Date.now() / 1000 / URL_LIFE_SECONDS);
    const {[period - 1]: earlier = 0, [period]: lately = 0} =
      usage.signed ?? {};
    if (counted !== undefined) {
      usage.bytes = counted + earlier + lately;
      usage.countedIn = period;
    }

    const quotaGb = quotaOf(usage);
    const total = (usage.bytes ?? Infinity) + bytes;
    const fits = total <= quotaGb * GB;
    if (fits) {
      usage.bytes = total;
      usage.signed = {[period - 1]: earlier, [period]: lately + bytes};
    }
    if (fits || counted !== undefined) transaction.set(usageOf(uid), usage);
    return {fits, quotaGb, isFresh: usage.countedIn === period};
  });

/**
 * Throws unless the account has room for the file. Only signing adds to the
 * sum, and nothing takes from it: when it reaches the quota, the bucket is
 * counted again. So no retry, removal or restore can put it out for good.
 */
export async function reserveRoom(uid: string, key: string, bytes: number) {
  let verdict = await charge(uid, bytes);
  if (!verdict.fits && !verdict.isFresh)
    verdict = await charge(uid, bytes, await countBytes(remoteFolder(uid)));
  // A file that takes the place of one as large needs no more room.
  if (verdict.fits || (await countBytes(key)) >= bytes) return;
  throw new HttpsError(
    'resource-exhausted',
    `Your backup has reached its ${verdict.quotaGb} GB of photos and videos. New ones stay on this device until you delete some for good. Your words are still backed up.`,
    {quotaGb: verdict.quotaGb},
  );
}
