import path from 'node:path';
import {findAccessibilityProblems} from '../e2e/support/accessibility';
import {PROJECT_ROOT} from '../e2e/support/browserConfig';
import {test as base, expect} from '../e2e/support/fixtures';

export {expect};

const TRANSITION_DURATION_MS = 400;

export interface ScreenshotOptions {
  themeName: 'light' | 'dark';
}

interface Fixtures {
  /** Saves out/screenshots/<size>-<theme>/<name>.png, and checks the screen against WCAG 2.1 AA. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = base.extend<Fixtures & ScreenshotOptions>({
  themeName: ['light', {option: true}],
  // Dark mode needs Pro, so a test that passes `isPro: false` is light in every project.
  launchApp: ({launchApp, themeName}, provide) =>
    provide((options = {}) => {
      const isDark = themeName === 'dark';
      const settings = {isPro: isDark, darkMode: isDark, ...options.settings};
      return launchApp({
        ...options,
        settings,
        query: {...(settings.isPro && {pro: '1'}), ...options.query},
      });
    }),
  captureScreen: ({page}, provide, testInfo) =>
    provide(async name => {
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({
        path: path.join(
          PROJECT_ROOT,
          'out/screenshots',
          testInfo.project.name,
          `${name}.png`,
        ),
      });
      const problems = await findAccessibilityProblems(page);
      expect.soft(problems, `accessibility of ${name}`).toEqual([]);
    }),
});
