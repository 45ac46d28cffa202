import {defineConfig} from '@playwright/test';
import testConfig from '../../playwright.config';

/** Runs `capture.ts` on the browser tests' server and fixtures. */
export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: 'capture.ts',
  globalSetup: '../../test/browser/support/globalSetup.ts',
  workers: 1,
  use: {deviceScaleFactor: 1.5},
});
