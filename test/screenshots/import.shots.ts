import type {Page} from '@playwright/test';
import {FORMAT_VERSION} from 'domain/formatVersion';
import {
  answerDialog,
  createDocumentUrl,
  getDialog,
  openUrl,
} from '../e2e/support/importDriver';
import {buildBackupText} from '../factories/backup';
import {buildFrameRecord} from '../factories/bag';
import {createLargestPlay, createRallyPlay} from '../factories/plays';
import {expect, test} from './fixtures';

const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2028-01-01T00:00:00.000Z';
const LINK = 'chalkpoint://p/abcdefghij';

async function openAndWait(page: Page, url: string, dialogName: string) {
  await openUrl(page, url);
  await expect(getDialog(page, dialogName)).toBeVisible();
}

/** Holds a transaction open, so that the app's reads and writes wait. Returns the release function. */
async function lockStorage(page: Page) {
  const lock = await page.evaluateHandle(
    () =>
      new Promise<{isHeld: boolean}>(resolve => {
        const state = {isHeld: true};
        const request = indexedDB.open('chalkpoint');
        request.onsuccess = () => {
          const store = request.result
            .transaction('entries', 'readwrite')
            .objectStore('entries');
          const extendTransaction = () => {
            store.count().onsuccess = state.isHeld ? extendTransaction : null;
          };
          extendTransaction();
          resolve(state);
        };
      }),
  );
  return () => lock.evaluate(state => (state.isHeld = false));
}

test('a file with every kind of record', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  const plays = ['a', 'b', 'c'].map(id => createRallyPlay({id}));
  await launchApp({plays});
  const text = buildBackupText({
    plays: [
      plays[0],
      {...plays[1], title: 'Earlier', updatedAt: EARLIER},
      {...plays[2], title: 'Later', updatedAt: LATER},
      createRallyPlay(),
      createRallyPlay(),
      {...createRallyPlay(), sport: 'golf'},
    ],
    frames: [buildFrameRecord()],
  });
  const finishReading = await lockStorage(page);
  await openAndWait(page, createDocumentUrl(text), 'Reading the backup');
  await captureScreen('import-reading');
  await finishReading();
  await expect(getDialog(page, 'Import 5 plays?')).toBeVisible();
  await captureScreen('import-confirm');

  const finishWriting = await lockStorage(page);
  await answerDialog(page, 'Import 5 plays?', 'Import');
  await captureScreen('import-writing');
  await finishWriting();
  await expect(getDialog(page, 'Import complete')).toBeVisible();
  await captureScreen('import-result');
});

test('a failed write', async ({page, launchApp, captureScreen}) => {
  await launchApp({query: {storage: 'writeError'}});
  await openUrl(
    page,
    createDocumentUrl(buildBackupText({plays: [createRallyPlay()]})),
  );
  await answerDialog(page, 'Import 1 play?', 'Import');
  await expect(getDialog(page, "The import didn't finish")).toBeVisible();
  await captureScreen('import-write-failed');
});

test('refused files', async ({page, launchApp, captureScreen}) => {
  await launchApp();
  const refusals = [
    ['unreadable', '{"app": "chalk', "This file couldn't be read"],
    [
      'invalid',
      buildBackupText({plays: [{title: 'Lob'}]}),
      "This file couldn't be read",
    ],
    ['empty', buildBackupText({}), 'This backup is empty'],
    ['newer', buildBackupText({}, {formatVersion: 99}), 'Update Chalkpoint'],
  ];
  for (const [name, text, title] of refusals) {
    await openAndWait(page, createDocumentUrl(text), title);
    await captureScreen(`import-${name}`);
    await answerDialog(page, title, 'Close');
  }
});

test('links', async ({page, launchApp, captureScreen}) => {
  const localPlay = createRallyPlay();
  await launchApp({plays: [localPlay]});
  const shares = {
    link: {playJson: createRallyPlay(), shareName: 'Club juniors'},
    'link-copy-longest': {
      playJson: createLargestPlay({id: localPlay.id}),
      shareName: 'W'.repeat(40),
    },
  };
  for (const [name, share] of Object.entries(shares)) {
    await page.route('**/shares/*', route =>
      route.fulfill({json: {formatVersion: FORMAT_VERSION, ...share}}),
    );
    await openAndWait(page, LINK, 'Import 1 play?');
    await captureScreen(`import-${name}`);
    await answerDialog(page, 'Import 1 play?', 'Cancel');
  }
});

for (const [name, query, title] of [
  ['loading', {share: 'timeout'}, 'Opening the link'],
  ['not-found', {share: 'notFound'}, 'This link is no longer available'],
  ['unreachable', {share: 'fail'}, "Couldn't open this link"],
  ['offline', {share: 'fail', network: 'offline'}, 'Needs a connection'],
] as const) {
  test(`a link: ${name}`, async ({page, launchApp, captureScreen}) => {
    await launchApp({query});
    await openAndWait(page, LINK, title);
    await captureScreen(`import-link-${name}`);
  });
}
