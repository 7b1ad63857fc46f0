import {AwsClient} from 'aws4fetch';
import {decodeXML} from 'entities';
import {HttpsError} from 'firebase-functions/https';
import {defineSecret} from 'firebase-functions/params';
import pLimit from 'p-limit';

import {HOUR_MS} from '@/domain/dates';
import {chunk} from '@/domain/lists';
import {remoteFolder} from '@/domain/media/names';

const SECRET_KEY = defineSecret('MEDIA_SECRET_KEY');

/** For the options of every function that reaches the media server. */
export const MEDIA_SECRETS = [SECRET_KEY];

export const URL_LIFE_SECONDS = 300;
/** An upload need only begin within its URL's life, and can land this much later. */
export const LATE_UPLOAD_MS = HOUR_MS;

const REQUEST_TIMEOUT_MS = 20_000;
const PRIVATE_IN_TRANSIT =
  /^(https:\/\/|http:\/\/(127\.0\.0\.1|localhost):\d+\/)/;

export const MAX_CONNECTIONS = 32;

/** Shared by all that an instance does, however many accounts it works on. */
const connections = pLimit(MAX_CONNECTIONS);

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

export const askBucket = (method: string, {key = '', query, body}: Request) =>
  connections(async () => {
    const {address, client} = connect();
    const response = await client.fetch(
      `${address(key)}?${new URLSearchParams(query)}`,
      {method, body, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)},
    );
    const text = await response.text();
    // Amazon answers 204 for a key that is gone already, and others 404.
    const wasGone =
      method === 'DELETE' &&
      response.status === 404 &&
      !text.includes('NoSuchBucket');
    if (!response.ok && !wasGone)
      throw new Error(`The media server answered ${response.status}: ${text}`);
    return text;
  });

type StoredFile = {key: string; bytes: number};

const textOf = (xml: string, tag: string) =>
  decodeXML(new RegExp(`<${tag}>([^<]*)`).exec(xml)?.[1] ?? '');

/**
 * Up to 1,000 files, in the order of their keys. Only the lack of `next` ends a
 * listing: a server may send an empty page in the middle of one.
 */
export async function listPage(
  prefix: string,
  token?: string,
): Promise<{files: StoredFile[]; next?: string}> {
  if (!hasBucket()) return {files: []};
  const xml = await askBucket('GET', {
    query: {
      'list-type': '2',
      prefix,
      ...(token && {'continuation-token': token}),
    },
  });
  const isLast = textOf(xml, 'IsTruncated') === 'false';
  const next = isLast ? undefined : textOf(xml, 'NextContinuationToken');
  // Or a proxy's page of HTML would read as a bucket with nothing in it.
  if (next === '') throw new Error('The media server sent a broken listing.');
  const files = xml
    .split('<Contents>')
    .slice(1)
    .map(item => ({
      key: textOf(item, 'Key'),
      bytes: Number(textOf(item, 'Size')),
    }));
  return {files, next};
}

/** Every page of the files whose keys start so. */
export async function* listKeys(prefix: string) {
  let token: string | undefined;
  do {
    const {files, next} = await listPage(prefix, token);
    yield files;
    token = next;
  } while (token);
}

export async function removeKeys(keys: string[]) {
  if (!hasBucket()) return;
  // In rounds, so that a server that has gone down costs one wait and not hundreds.
  for (const round of chunk(keys, MAX_CONNECTIONS))
    await Promise.all(round.map(key => askBucket('DELETE', {key})));
}

/** Cut short, it can be run again. With no media server there is nothing to do. */
export async function removeAllMedia(uid: string) {
  for await (const files of listKeys(remoteFolder(uid)))
    await removeKeys(files.map(({key}) => key));
}
