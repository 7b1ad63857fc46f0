import path from 'node:path';

import {pinFunctions} from './lib/pinFunctions';
import {ROOT, run, supervise} from './lib/processes';

// `firebase deploy` runs this before it uploads functions/.
supervise(async () => {
  process.loadEnvFile(path.join(ROOT, '.env'));
  if (!process.env.EXPO_PUBLIC_FUNCTIONS_REGION)
    throw new Error('Set EXPO_PUBLIC_FUNCTIONS_REGION in .env first.');
  await run('npm', ['run', '-s', 'build:functions']);
  await pinFunctions(path.join(ROOT, 'functions'));
  return 0;
});
