import {createServer} from 'node:net';
import which from 'which';

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

function requireProgram(names: string[], advice: string) {
  const found = names
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  return found ?? fail(`${names[0]} is not on the PATH. ${advice}`);
}

export function requireEmulatorPrograms() {
  requireProgram(
    ['java'],
    'Install Java 17 or later: the Firestore emulator runs on it.',
  );
  requireProgram(
    ['firebase'],
    'Install the Firebase CLI: npm install -g firebase-tools@14',
  );
}

export const requireChromium = () =>
  process.env.CHROMIUM ??
  requireProgram(
    ['chromium', 'chromium-browser', 'google-chrome'],
    'Install Chromium, or set CHROMIUM to its path.',
  );

export const isTaken = (port: number, host: string) =>
  new Promise<boolean>(resolve => {
    const server = createServer()
      .once('error', (error: NodeJS.ErrnoException) =>
        resolve(error.code === 'EADDRINUSE'),
      )
      .listen(port, host, () => server.close(() => resolve(false)));
  });

export async function requireFreePorts(ports: Record<string, number>) {
  for (const [user, port] of Object.entries(ports))
    if ((await isTaken(port, '127.0.0.1')) || (await isTaken(port, '::1')))
      fail(
        `Port ${port} (${user}) is in use. Stop the program that holds it and try again.`,
      );
}
