import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import {ROOT, run} from './processes';
import {buildBasemap} from '../map/buildBasemap';

/** Builds the dev entry as for production, serves it, and returns its address. */
export async function serveWebBuild({minify = true} = {}) {
  const dev = path.join(ROOT, 'dev');
  buildBasemap();
  await run(
    'npx',
    ['expo', 'export', '--platform=web', ...(minify ? [] : ['--no-minify'])],
    {
      cwd: dev,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const server = createServer(
    sirv(path.join(dev, 'dist'), {single: true, dotfiles: true}),
  ).unref();
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
