import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_ID} from '@/dev/addresses';
import config from '@/firebase.json';

import {
  isTaken,
  requireEmulatorPrograms,
  requireFreePorts,
} from './prerequisites';
import {ROOT, run, start} from './processes';

const {auth, firestore, functions} = config.emulators;

type Options = {
  /** Where the data outlasts a restart. */
  dataFolder?: string;
  /** Listen beyond this computer, for a phone on the same network. */
  lan?: boolean;
};

function writeLanConfig() {
  const file = path.join(ROOT, 'firebase.lan.json');
  const open = (emulator: object) => ({...emulator, host: '0.0.0.0'});
  const emulators = {
    ...config.emulators,
    auth: open(auth),
    firestore: open(firestore),
    functions: open(functions),
  };
  writeFileSync(file, JSON.stringify({...config, emulators}));
  return file;
}

export async function requireRoomForEmulators() {
  requireEmulatorPrograms();
  await requireFreePorts({
    'Auth emulator': auth.port,
    'Firestore emulator': firestore.port,
    'Functions emulator': functions.port,
  });
}

/** Resolves once the emulators answer. */
export async function startEmulators({dataFolder, lan}: Options = {}) {
  await requireRoomForEmulators();
  await run('npm', ['run', '-s', 'build:functions']);

  // The emulator would ask Google for any secret that this file lacks.
  writeFileSync(
    path.join(ROOT, 'functions/.secret.local'),
    `MEDIA_SECRET_KEY=${process.env.MEDIA_SECRET_KEY || 'unset'}\n`,
  );

  if (dataFolder) mkdirSync(dataFolder, {recursive: true});
  const {child, exited} = start(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      ...(dataFolder ? [`--import=${dataFolder}`, '--export-on-exit'] : []),
      ...(lan ? [`--config=${writeLanConfig()}`] : []),
    ],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      extraEnv: {FUNCTIONS_DISCOVERY_TIMEOUT: '60'},
    },
  );

  await new Promise<void>((resolve, reject) => {
    let output = '';
    const read = (chunk: Buffer) => {
      output = (output + chunk).slice(-8000);
      if (output.includes('Failed to load function definition'))
        reject(new Error(output));
      if (output.includes('All emulators ready')) resolve();
    };
    child.stdout?.on('data', read);
    child.stderr?.on('data', read);
    void exited.then(() =>
      reject(new Error(`The emulators did not start:\n${output}`)),
    );
  });
  return {exited};
}

/** Uses the emulators of `npm run dev`, or of an earlier call, if they run. */
export async function ensureEmulators() {
  if (!(await isTaken(functions.port, functions.host))) await startEmulators();
}
