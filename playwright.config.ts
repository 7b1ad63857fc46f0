import {defineConfig} from '@playwright/test';

import {PORTS} from './dev/addresses';
import {launchOptions, PHONE} from './scripts/lib/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  // A test that passes only at its second try is listed as flaky.
  retries: 1,
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    ...PHONE,
    // Without an address, the tests run against `npm run dev`.
    baseURL: process.env.APP_URL ?? `http://localhost:${PORTS.app}`,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
