import {buildSync} from 'esbuild';

/** With no region they run in Firebase's default, which the emulators serve. */
export const bundleFunctions = (outfile: string, region = '') =>
  buildSync({
    absWorkingDir: __dirname,
    entryPoints: ['src/index.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    define: {
      'process.env.EXPO_PUBLIC_FUNCTIONS_REGION': JSON.stringify(region),
    },
  });
