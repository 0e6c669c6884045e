import type {Page} from '@playwright/test';
import path from 'node:path';
import type {Rolldown} from 'vite';
import {PROJECT_ROOT} from './browserConfig';

/** Bundles the module at `modulePath` and gives `page` its exports as the global `globalName`. */
export async function injectModule(
  page: Page,
  modulePath: string,
  globalName: string,
) {
  const {build} = await import('vite');
  const [{output}] = (await build({
    root: PROJECT_ROOT,
    logLevel: 'error',
    resolve: {tsconfigPaths: true},
    build: {
      write: false,
      lib: {
        entry: path.join(PROJECT_ROOT, modulePath),
        name: globalName,
        formats: ['iife'],
      },
    },
  })) as Rolldown.RolldownOutput[];
  await page.addScriptTag({content: output[0].code});
}
