import {createServer} from 'node:http';
import {setImmediate as tick} from 'node:timers/promises';

/**
 * An S3 server with the liberties that the API allows and garage does not take:
 * short and empty pages, tokens that XML escapes, and 404 for a second delete.
 */
export function serveFakeBucket({pageSize = 50} = {}) {
  const bucket = {files: new Map(), mostAtOnce: 0, answer: null};
  let atOnce = 0;

  function list(query) {
    const token = query.get('continuation-token');
    const left = [...bucket.files]
      .filter(([key]) => key.startsWith(query.get('prefix')))
      .filter(([key]) => key > (token?.slice(1) ?? ''))
      .sort();
    const page = token ? left.slice(0, pageSize) : [];
    const isTruncated = page.length < left.length;
    return `<ListBucketResult><IsTruncated>${isTruncated}</IsTruncated>
      ${page.map(([key, bytes]) => `<Contents><Key>${key}</Key><Size>${bytes}</Size></Contents>`).join('')}
      ${isTruncated ? `<NextContinuationToken>&amp;${page.at(-1)?.[0] ?? ''}</NextContinuationToken>` : ''}
      </ListBucketResult>`;
  }

  const server = createServer(async (request, response) => {
    bucket.mostAtOnce = Math.max(bucket.mostAtOnce, ++atOnce);
    await tick();
    const {pathname, searchParams} = new URL(request.url, 'http://bucket');
    const [status, body] =
      bucket.answer ??
      (request.method === 'GET'
        ? [200, list(searchParams)]
        : bucket.files.delete(pathname.slice('/inkmile/'.length))
          ? [204]
          : [404, '<Error><Code>NoSuchKey</Code></Error>']);
    atOnce--;
    response.writeHead(status).end(body);
  });

  let before;
  beforeAll(async () => {
    await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
    before = process.env;
    process.env = {
      ...before,
      MEDIA_BUCKET_URL: `http://127.0.0.1:${server.address().port}/inkmile`,
      MEDIA_REGION: 'test',
      MEDIA_KEY_ID: 'test',
      MEDIA_SECRET_KEY: 'test',
    };
  });
  beforeEach(() => {
    Object.assign(bucket, {files: new Map(), mostAtOnce: 0, answer: null});
  });
  afterAll(() => {
    process.env = before;
    server.close().closeAllConnections();
  });
  return bucket;
}
