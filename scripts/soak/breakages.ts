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
  'merge-by-part': {
    file: 'domain/sync/changes.ts',
    safeguard: 'differingParts(record, before.record)',
    instead: 'differingParts(record, {})',
  },
  'quiet-reorder': {
    file: 'domain/sync/changes.ts',
    safeguard: "parts.join() === 'order'",
    instead: 'false',
  },
  'count-the-end': {
    file: 'services/sync/pull.ts',
    safeguard: 'left = await server.countRange({...range, after})',
    instead: 'return Infinity',
  },
  'pull-again': {
    file: 'services/sync/pull.ts',
    safeguard: 'missing > 0 && store.checkpoint.mark === mark',
    instead: 'false',
  },
  'history-mark': {
    file: 'services/sync/history.ts',
    safeguard: 'server.hasMark(mark)',
    instead: 'true',
  },
  'spare-living': {
    file: 'domain/sync/endings.ts',
    safeguard: '!entry?.data.deleted',
    instead: '!entry',
  },
  'spare-restorable': {
    file: 'domain/sync/endings.ts',
    safeguard: '!versions.some(holdsSomething)',
    instead: 'true',
  },
  'return-photo': {
    file: 'services/media/sweeper.ts',
    safeguard: 'standingOf(attachment.entryId)',
    instead: 'undefined',
  },
  'list-bucket': {
    file: 'services/media/remotePaths.ts',
    safeguard: '!isHeld(each)',
    instead: 'false',
  },
  // The rest show only with --encrypted.
  'remember-key': {
    file: 'domain/encryption/stage.ts',
    safeguard: 'before?.keyId ?? heldKeyId',
    instead: 'heldKeyId',
  },
  'open-after-update': {
    file: 'services/sync/engine.ts',
    safeguard: 'await refetchUnopened(this.round)',
    instead: '',
  },
  'follow-expiry': {
    file: '__tests__/support/sync/memoryServer.ts',
    safeguard: 'endings.some(({tombstone}) => !tombstone)',
    instead: 'false',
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
