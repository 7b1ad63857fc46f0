import {spawn, type SpawnOptions} from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

/** Nothing that is started here needs the network, or reports to anyone. */
const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

const running = new Set<() => Promise<unknown>>();

/**
 * Each program gets a process group of its own, so that Ctrl-C reaches it once,
 * from here: a second interrupt makes the emulators quit without saving.
 */
export function start(
  command: string,
  args: string[],
  options: SpawnOptions & {extraEnv?: object} = {},
) {
  const child = spawn(command, args, {
    cwd: ROOT,
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: {...process.env, ...OFFLINE, ...options.extraEnv},
  });
  const exited = new Promise<number>((resolve, reject) => {
    child.once('error', reject).once('exit', code => resolve(code ?? 1));
  }).finally(() => running.delete(stop));

  let interrupted = false;
  function stop() {
    if (child.pid && !interrupted) process.kill(-child.pid, 'SIGINT');
    interrupted = true;
    return exited;
  }
  running.add(stop);
  return {child, exited};
}

export async function run(...args: Parameters<typeof start>) {
  const code = await start(...args).exited;
  if (code) throw new Error(`${args[0]} ${args[1].join(' ')} failed.`);
}

export const stopAll = () =>
  Promise.allSettled([...running].map(stop => stop()));

/** Runs a script, and ends whatever it started however the script ends. */
export function supervise(script: () => Promise<number>) {
  const finish = (code: number) => stopAll().then(() => process.exit(code));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => finish(130));
  script().then(finish, (error: Error) => {
    console.error(error.message);
    return finish(1);
  });
}
