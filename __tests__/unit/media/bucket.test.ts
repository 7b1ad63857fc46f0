import {
  listKeys,
  MAX_CONNECTIONS,
  removeAllMedia,
  removeKeys,
} from '@/functions/src/media/bucket';

import {serveFakeBucket} from '../../support/fakeBucket';

const bucket = serveFakeBucket();

function fill(uid, count) {
  for (let n = 0; n < count; n++) bucket.files.set(`users/${uid}/${n}.jpg`, n);
}

test('a listing goes on past an empty page, to its end', async () => {
  fill('ana', 120);
  const listed = new Map();
  for await (const files of listKeys('users/ana/'))
    for (const {key, bytes} of files) listed.set(key, bytes);
  expect(listed).toEqual(bucket.files);
});

test('many removals share one limit on connections, and each finishes', async () => {
  const uids = ['a', 'b', 'c', 'd', 'e'];
  for (const uid of uids) fill(uid, 70);
  fill('kept', 1);
  await Promise.all(uids.map(uid => removeAllMedia(uid)));
  expect([...bucket.files.keys()]).toEqual(['users/kept/0.jpg']);
  expect(bucket.mostAtOnce).toBeLessThanOrEqual(MAX_CONNECTIONS);
});

test('a key that is gone already is no error, but a bucket that is gone is', async () => {
  await removeKeys(['users/ana/gone.jpg']);
  bucket.answer = [404, '<Error><Code>NoSuchBucket</Code></Error>'];
  await expect(removeKeys(['users/ana/a.jpg'])).rejects.toThrow('404');
});

test.each([
  '<html>Down for maintenance</html>',
  '<ListBucketResult><IsTruncated>true</IsTruncated></ListBucketResult>',
])('%s is not taken for an empty bucket', async body => {
  bucket.answer = [200, body];
  await expect(removeAllMedia('ana')).rejects.toThrow('broken listing');
});
