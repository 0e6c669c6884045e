import {defineConfig} from '@playwright/test';
import {
  browserConfig,
  PHONE_VIEWPORT,
  TABLET_VIEWPORT,
} from '../e2e/support/browserConfig';
import type {ScreenshotOptions} from './fixtures';

const VIEWPORTS = {
  small: {width: 320, height: 568},
  phone: PHONE_VIEWPORT,
  portrait: {width: TABLET_VIEWPORT.height, height: TABLET_VIEWPORT.width},
  landscape: TABLET_VIEWPORT,
};

export default defineConfig<ScreenshotOptions>({
  ...browserConfig,
  testMatch: '*.shots.ts',
  fullyParallel: true,
  projects: Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
    (['light', 'dark'] as const).map(themeName => ({
      name: `${sizeName}-${themeName}`,
      use: {
        viewport,
        themeName,
        deviceScaleFactor: viewport.width < 600 ? 2 : 1,
      },
    })),
  ),
});
