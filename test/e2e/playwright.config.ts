import {defineConfig} from '@playwright/test';
import {browserConfig} from './support/browserConfig';

export default defineConfig({
  ...browserConfig,
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
});
