// Writes the server's icons and link preview images. Run it after the app mark or title card changes:
//   npx tsx scripts/generateServerImages.ts
import {chromium, type Page} from '@playwright/test';
import {createServer} from 'vite';
import {SPORTS, type Sport} from 'domain/court';
import {createPlay} from 'domain/play/createPlay';
import {drawAppMark} from 'drawing/appMark';
import {COLORS} from 'drawing/colors';
import type {DisplayList} from 'drawing/displayList';
import {getRectData} from 'drawing/pathData';
import {drawPath, ORIGIN} from 'drawing/shapes';
import {drawTitleCard} from 'drawing/titleCard';
import type {Size} from 'drawing/viewport';
import {LAUNCH_OPTIONS} from '../test/e2e/support/browserConfig';

const OUTPUT_DIRECTORY = 'backend/chalkpoint/static';
const FAVICON_SIZE = {width: 96, height: 96};
const TOUCH_ICON_SIZE = {width: 180, height: 180};
const PREVIEW_SIZE = {width: 1200, height: 630};

const CANVAS_PAGE = `
  <link rel="stylesheet" href="/shared/fonts.css">
  <body style="margin: 0"><canvas style="display: block"></canvas></body>`;

/** One image serves every play of a sport, so its court is empty. */
function drawLinkPreview(sport: Sport): DisplayList {
  const play = {
    ...createPlay({
      sport,
      format: 'doubles',
      title: 'Watch the point play out',
    }),
    situation: 'Shot by shot, no app needed',
  };
  const content = {play, caption: `${sport} play`, shareName: null};
  return drawTitleCard(content, PREVIEW_SIZE);
}

/** iOS rounds a touch icon itself and fills transparent pixels with black. */
function drawTouchIcon(): DisplayList {
  const square = getRectData({...ORIGIN, ...TOUCH_ICON_SIZE});
  return [
    drawPath(square, {fill: COLORS.accent}),
    ...drawAppMark(ORIGIN, TOUCH_ICON_SIZE.width),
  ];
}

async function writeImage(
  page: Page,
  name: string,
  size: Size,
  shapes: DisplayList,
): Promise<void> {
  await page.evaluate(`(async () => {
    const {drawDisplayList} = await import('/canvas/drawDisplayList.ts');
    await Promise.all([...document.fonts].map(font => font.load()));
    const canvas = Object.assign(document.querySelector('canvas'), ${JSON.stringify(size)});
    drawDisplayList(canvas.getContext('2d'), ${JSON.stringify(shapes)});
  })()`);
  await page.locator('canvas').screenshot({
    path: `${OUTPUT_DIRECTORY}/${name}.png`,
    omitBackground: true,
  });
}

async function generateImages(): Promise<void> {
  const server = await createServer({
    configFile: 'web/vite.player.config.mjs',
    optimizeDeps: {noDiscovery: true},
    cacheDir: '../out/server-images',
  });
  await server.listen();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage({baseURL: server.resolvedUrls?.local[0]});
  await page.route('/', route =>
    route.fulfill({contentType: 'text/html', body: CANVAS_PAGE}),
  );
  await page.goto('/');

  const favicon = drawAppMark(ORIGIN, FAVICON_SIZE.width);
  await writeImage(page, 'favicon', FAVICON_SIZE, favicon);
  await writeImage(page, 'apple-touch-icon', TOUCH_ICON_SIZE, drawTouchIcon());
  for (const sport of SPORTS) {
    const shapes = drawLinkPreview(sport);
    await writeImage(page, `link-preview-${sport}`, PREVIEW_SIZE, shapes);
  }
  await browser.close();
  await server.close();
}

void generateImages();
