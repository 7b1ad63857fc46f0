import {AwsClient} from 'aws4fetch';
import {HttpsError} from 'firebase-functions/https';
import {defineSecret} from 'firebase-functions/params';

import {remoteFolder} from '@/domain/media/names';

const SECRET_KEY = defineSecret('MEDIA_SECRET_KEY');

/** For the options of every function that reaches the media server. */
export const MEDIA_SECRETS = [SECRET_KEY];

const URL_LIFE_SECONDS = 300;
const REQUEST_TIMEOUT_MS = 20_000;
const PAGE_SIZE = 100;
const PRIVATE_IN_TRANSIT =
  /^(https:\/\/|http:\/\/(127\.0\.0\.1|localhost):\d+\/)/;

const hasBucket = () => Boolean(process.env.MEDIA_BUCKET_URL);

function connect() {
  const {MEDIA_BUCKET_URL, MEDIA_REGION, MEDIA_KEY_ID} = process.env;
  const refuse = (message: string) =>
    new HttpsError('failed-precondition', message);
  if (!MEDIA_BUCKET_URL) throw refuse('No media server has been set up.');
  if (!PRIVATE_IN_TRANSIT.test(MEDIA_BUCKET_URL))
    throw refuse("The media server's address does not use HTTPS.");
  if (!MEDIA_REGION || !MEDIA_KEY_ID || !SECRET_KEY.value())
    throw refuse("The media server's region or keys are not set.");

  return {
    address: (key: string) =>
      `${MEDIA_BUCKET_URL.replace(/\/$/, '')}/${key.split('/').map(encodeURIComponent).join('/')}`,
    client: new AwsClient({
      service: 's3',
      region: MEDIA_REGION,
      accessKeyId: MEDIA_KEY_ID,
      secretAccessKey: SECRET_KEY.value(),
      retries: 2,
    }),
  };
}

/** The URL works only with this method and exactly these headers. */
export async function signUrl(
  method: 'GET' | 'PUT',
  key: string,
  headers: Record<string, string> = {},
) {
  const {address, client} = connect();
  const signed = await client.sign(
    `${address(key)}?X-Amz-Expires=${URL_LIFE_SECONDS}`,
    {method, headers, aws: {signQuery: true, allHeaders: true}},
  );
  return signed.url;
}

type Request = {key?: string; query?: Record<string, string>; body?: string};

export async function askBucket(
  method: string,
  {key = '', query, body}: Request,
) {
  const {address, client} = connect();
  const response = await client.fetch(
    `${address(key)}?${new URLSearchParams(query)}`,
    {method, body, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)},
  );
  const text = await response.text();
  if (!response.ok)
    throw new Error(`The media server answered ${response.status}: ${text}`);
  return text;
}

export async function removeKeys(keys: string[]) {
  if (hasBucket())
    await Promise.all(keys.map(key => askBucket('DELETE', {key})));
}

/** Cut short, it can be run again. With no media server there is nothing to do. */
export async function removeAllMedia(uid: string) {
  while (hasBucket()) {
    const listing = await askBucket('GET', {
      query: {
        'list-type': '2',
        'max-keys': String(PAGE_SIZE),
        prefix: remoteFolder(uid),
      },
    });
    // No key that we sign has a character that XML escapes.
    const keys = listing.match(/(?<=<Key>)[^<]+/g);
    if (!keys) return;
    await removeKeys(keys);
  }
}
