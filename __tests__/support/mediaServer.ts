import {remoteFolder} from '@/domain/media/names';

const HAS_SERVER = Boolean(process.env.MEDIA_BUCKET_URL);

if (!HAS_SERVER)
  console.warn(
    'MEDIA_BUCKET_URL is not set, so the media server tests are skipped.',
  );

export const withServer = HAS_SERVER ? describe : describe.skip;

/** The real one, also in a test that has put a stand-in in its place. */
export const bucket = jest.requireActual('@/functions/src/media/bucket');

export const FILES = ['a.jpg', 'a.thumb.jpg', 'b.mp4'];

export const putOnServer = ({uid}, names = FILES) =>
  Promise.all(
    names.map(name =>
      bucket.askBucket('PUT', {key: remoteFolder(uid) + name, body: 'x'}),
    ),
  );

export async function filesOnServer({uid}) {
  const query = {'list-type': '2', prefix: remoteFolder(uid)};
  const listing = await bucket.askBucket('GET', {query});
  return listing.match(/[^/]+(?=<\/Key>)/g) ?? [];
}
