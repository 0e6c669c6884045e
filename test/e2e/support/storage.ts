import type {Page} from '@playwright/test';
import type {Play} from 'domain/play/types';
import {decodeRow} from 'data/storage/rowFormat';
import {playTable} from 'data/storage/rowTables';

type Rows = Record<string, string>;

/** Writes `rows` to the preview's IndexedDB store, then returns the rows whose key has `prefix`. */
async function accessRows(
  page: Page,
  rows: Rows,
  prefix: string | null,
): Promise<Rows> {
  const resultJson = await page.evaluate(
    async ({rowsJson, keyPrefix}) => {
      const waitForRequest = <Result>(request: IDBRequest<Result>) =>
        new Promise<Result>((resolve, reject) => {
          request.onsuccess = () => resolve(request.result);
          request.onerror = () => reject(new Error(request.error?.message));
        });
      const openRequest = indexedDB.open('chalkpoint', 1);
      openRequest.onupgradeneeded = () =>
        openRequest.result.createObjectStore('entries');
      const database = await waitForRequest(openRequest);
      const transaction = database.transaction('entries', 'readwrite');
      const completion = new Promise(
        resolve => (transaction.oncomplete = resolve),
      );
      const store = transaction.objectStore('entries');
      for (const [key, text] of Object.entries(
        JSON.parse(rowsJson) as Record<string, string>,
      )) {
        store.put(text, key);
      }
      const range =
        keyPrefix === null
          ? IDBKeyRange.only('')
          : IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
      const [keys, texts] = await Promise.all([
        waitForRequest(store.getAllKeys(range)),
        waitForRequest(store.getAll(range) as IDBRequest<string[]>),
      ]);
      await completion;
      database.close();
      return JSON.stringify(
        Object.fromEntries(keys.map((key, index) => [key, texts[index]])),
      );
    },
    {rowsJson: JSON.stringify(rows), keyPrefix: prefix},
  );
  return JSON.parse(resultJson) as Rows;
}

/** Leaves the app, and writes `rows` for its next launch. */
export async function writeRows(page: Page, rows: Rows) {
  await page.route(
    '/blank',
    route => route.fulfill({contentType: 'text/html', body: ''}),
    {times: 1},
  );
  await page.goto('/blank');
  await accessRows(page, rows, null);
}

export function readRows(page: Page, prefix = '') {
  return accessRows(page, {}, prefix);
}

/** Returns the saved plays. Use it with `expect.poll`, because autosave is asynchronous. */
export async function readStoredPlays(page: Page): Promise<Play[]> {
  return Object.values(await readRows(page, 'play:')).map(text =>
    decodeRow(playTable, text),
  );
}
