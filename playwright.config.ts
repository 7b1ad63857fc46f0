import {defineConfig} from '@playwright/test';

import {PORTS} from './dev/addresses';
import {launchOptions, PHONE} from './scripts/lib/chromium';
import {TEST_WORKERS} from './scripts/lib/testWorkers';

const UNUSED_FEATURES = [
  // Each would start a process of its own for every device that a test opens.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's, so it repeats what matters of that.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

const V8_FLAGS = [
  // Otherwise the first stack trace has V8 parse the whole bundle again.
  '--no-enable-lazy-source-positions',
  // A page lives for seconds, on cores that other tests keep busy.
  '--no-opt',
  '--single-threaded-gc',
  '--min-semi-space-size=32',
];

const {executablePath, args} = launchOptions();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: TEST_WORKERS,
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    ...PHONE,
    // Without an address, the tests run against `npm run dev`.
    baseURL: process.env.APP_URL ?? `http://localhost:${PORTS.app}`,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [
        ...args,
        `--disable-features=${UNUSED_FEATURES}`,
        `--js-flags=${V8_FLAGS.join(' ')}`,
      ],
    },
  },
});
