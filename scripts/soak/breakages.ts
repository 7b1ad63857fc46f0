import {build} from 'esbuild';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {ROOT} from '@/scripts/lib/processes';

import type {soak} from './schedules';

/** Each takes one safeguard out of a copy of the source, to prove the soak. */
export const BREAKAGES = {
  'head-rule': {
    file: '__tests__/support/sync/memoryServer.ts',
    safeguard: 'isOnTop(moved, head)',
    instead: 'true',
  },
  'keep-loser': {
    file: 'domain/sync/merge.ts',
    safeguard: 'losesAnything(kept, result)',
    instead: 'false',
  },
  'keep-under-editor': {
    file: 'domain/sync/save.ts',
    safeguard: "keepAsVersion(replica, stored, 'conflict')",
    instead: '[]',
  },
  'unchanged-only': {
    file: 'services/sync/push.ts',
    safeguard: 'row?.record === sent.row.record',
    instead: 'true',
  },
  'rising-clock': {
    file: 'domain/sync/times.ts',
    safeguard: 'replaced.map(time => time + 1)',
    instead: '[]',
  },
};

export type Breakage = keyof typeof BREAKAGES;

export async function brokenSoak(name: Breakage): Promise<typeof soak> {
  const {file, safeguard, instead} = BREAKAGES[name];
  const target = path.join(ROOT, file);
  const source = readFileSync(target, 'utf8');
  if (!source.includes(safeguard))
    throw new Error(`${file} no longer holds "${safeguard}".`);

  const contents = source.replace(safeguard, instead);
  const {outputFiles} = await build({
    entryPoints: [path.join(__dirname, 'schedules.ts')],
    bundle: true,
    write: false,
    platform: 'node',
    packages: 'external',
    plugins: [
      {
        name,
        setup: ({onLoad}) =>
          onLoad({filter: /\.ts$/}, loaded =>
            loaded.path === target ? {contents, loader: 'ts'} : null,
          ),
      },
    ],
  });
  const bundle = {exports: {} as {soak: typeof soak}};
  new Function('module', 'require', outputFiles[0].text)(bundle, require);
  return bundle.exports.soak;
}
