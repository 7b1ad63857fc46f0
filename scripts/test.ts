import {mkdtempSync, readFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {requireRoomForEmulators, startEmulators} from './lib/emulators';
import {requireChromium} from './lib/prerequisites';
import {start, stopAll, supervise} from './lib/processes';
import {TEST_WORKERS} from './lib/testWorkers';
import {serveWebBuild} from './lib/webBuild';

// The Firestore emulator does not run long enough to repay Java's slower compiler.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1';

const reports = mkdtempSync(path.join(tmpdir(), 'inkmile-'));
const readReport = (file: string) => JSON.parse(readFileSync(file, 'utf8'));

async function runJest(...projects: string[]) {
  const file = path.join(reports, `${projects[0]}.json`);
  const code = await start('npx', [
    'jest',
    `--maxWorkers=${TEST_WORKERS}`,
    '--workerIdleMemoryLimit=1.5GB',
    '--json',
    `--outputFile=${file}`,
    '--selectProjects',
    ...projects,
  ]).exited;
  const report = readReport(file);
  return {
    code,
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    skipped: report.numPendingTests,
  };
}

async function runChromium(address: string) {
  const file = path.join(reports, 'playwright.json');
  const code = await start(
    'npx',
    ['playwright', 'test', '--reporter=list,json'],
    {
      extraEnv: {APP_URL: address, PLAYWRIGHT_JSON_OUTPUT_FILE: file},
    },
  ).exited;
  const {stats, errors} = readReport(file);
  return {
    code,
    passed: stats.expected,
    failed: stats.unexpected + errors.length,
    skipped: stats.skipped,
  };
}

supervise(async () => {
  requireChromium();
  await requireRoomForEmulators();
  const backend = startEmulators().then(() => runJest('backend'));
  const runs = await Promise.all([
    backend,
    backend.then(() => runJest('unit', 'ios', 'android')),
    // The back-end tests run the scheduled jobs, which go over every account.
    Promise.all([serveWebBuild({minify: false}), backend]).then(([address]) =>
      runChromium(address),
    ),
  ]);
  await stopAll();

  const total = (count: keyof (typeof runs)[number]) =>
    runs.reduce((sum, run) => sum + run[count], 0);
  const skipped = total('skipped') ? `, ${total('skipped')} skipped` : '';
  console.log(`${total('passed')} passed, ${total('failed')} failed${skipped}`);
  return total('code') ? 1 : 0;
});
