import {availableParallelism} from 'node:os';

/** Jest and Chromium run side by side, so each has half the cores. */
export const TEST_WORKERS = Math.max(2, Math.floor(availableParallelism() / 2));
