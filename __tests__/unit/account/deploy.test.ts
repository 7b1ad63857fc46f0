import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {fieldOverrides} from '@/firestore.indexes.json';
import {bundleFunctions} from '@/functions/bundle';
import {pinFunctions} from '@/scripts/lib/pinFunctions';
import {ROOT} from '@/scripts/lib/processes';

const folder = fs.mkdtempSync(path.join(tmpdir(), 'inkmile-functions-'));
const readLock = at =>
  JSON.parse(fs.readFileSync(path.join(at, 'package-lock.json'))).packages;

afterAll(() => fs.rmSync(folder, {recursive: true}));

test('the uploaded lock file has the tested versions, and nothing of the app', async () => {
  fs.cpSync(`${ROOT}/functions/package.json`, `${folder}/package.json`);
  await pinFunctions(folder);
  const {'': _own, ...pinned} = readLock(folder);
  const tested = readLock(ROOT);

  expect(Object.keys(pinned)).toContain('node_modules/firebase-admin');
  expect(Object.keys(pinned)).not.toContain('node_modules/expo');
  for (const [name, {version}] of Object.entries(pinned))
    expect([name, version]).toEqual([name, tested[name].version]);
});

test('every function is capped and runs in the one region, and removals have room', () => {
  const bundle = path.join(folder, 'index.js');
  bundleFunctions(bundle, 'europe-west1');
  const describe = `JSON.stringify(Object.entries(require(process.argv[1]))
    .map(([name, {__endpoint}]) => ({name, ...__endpoint})))`;
  const endpoints = JSON.parse(
    execFileSync(process.execPath, ['-p', describe, bundle], {
      env: {NODE_PATH: `${ROOT}/node_modules`, GCLOUD_PROJECT: 'demo-inkmile'},
    }),
  );

  for (const endpoint of endpoints)
    expect(endpoint).toMatchObject({
      region: ['europe-west1'],
      maxInstances: 10,
    });
  expect(
    endpoints
      .filter(({availableMemoryMb}) => availableMemoryMb >= 512)
      .map(({name}) => name),
  ).toEqual(
    expect.arrayContaining([
      'deleteAccount',
      'sweepDeletions',
      'removeDormantDiaries',
    ]),
  );
});

test('a user record, which every push rewrites, is indexed only for dormancy', () => {
  expect(
    fieldOverrides
      .filter(({collectionGroup}) => collectionGroup === 'users')
      .map(({fieldPath, indexes}) => [fieldPath, indexes.length]),
  ).toEqual([
    ['*', 0],
    ['lastActiveAt', 1],
  ]);
});
