import type {PlaywrightTestConfig} from '@playwright/test';
import {existsSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

// The defaults differ from those of `npm run dev`, so that both can run at once.
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '4173';
const SERVER_PORT = process.env.SERVER_PORT ?? '8001';

export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name)),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      'Chromium is not on PATH. Set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
  ],
};

export const PHONE_VIEWPORT = {width: 390, height: 844};
export const TABLET_VIEWPORT = {width: 1180, height: 820};

const commonServerOptions = {
  cwd: PROJECT_ROOT,
  env: {PREVIEW_PORT, SERVER_PORT, SHARES_PER_MINUTE: '1000'},
  reuseExistingServer: !process.env.CI,
};

/** Shared by the end-to-end tests, the screenshots and the benchmarks. */
export const browserConfig = {
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  outputDir: path.join(PROJECT_ROOT, 'test-results'),
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      ...commonServerOptions,
      command: 'npx vite preview --config dev/vite.config.mjs',
      url: PREVIEW_URL,
    },
    // NO_SERVER=1 skips the Python server for tests that do not create links.
    ...(process.env.NO_SERVER
      ? []
      : [
          {
            ...commonServerOptions,
            command: 'npm run server',
            url: `${SERVER_URL}/health`,
          },
        ]),
  ],
} satisfies PlaywrightTestConfig;
