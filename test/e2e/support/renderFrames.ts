import type {Page} from '@playwright/test';
import type {ExportRequest} from 'data/export/exportMedia';
import {getEncodingOptions} from 'data/export/mediaFormats';
import {generateVideoFrames} from 'drawing/export/videoFrames';
import type * as FrameRendererModule from '../../../dev/standIns/encoders/frameRenderer';
import {injectModule} from './injectModule';

declare const frameRenderer: typeof FrameRendererModule;

/** Yields the pixels of each frame of an export. `page` must show the preview, for its fonts. */
export async function* renderFrames(
  page: Page,
  {format, content, schedule}: ExportRequest,
) {
  const options = getEncodingOptions(format, content.play.sport);
  await injectModule(
    page,
    'dev/standIns/encoders/frameRenderer.ts',
    'frameRenderer',
  );
  const renderer = await page.evaluateHandle(
    size => frameRenderer.createFrameRenderer(size),
    options,
  );
  for (const frame of generateVideoFrames(
    content,
    schedule,
    options.framesPerSecond,
  )) {
    const base64 = await renderer.evaluate(
      ({context, drawFrame}, frameJson) => {
        drawFrame(JSON.parse(frameJson) as typeof frame);
        const {width, height} = context.canvas;
        const {data} = context.getImageData(0, 0, width, height);
        return new Uint8Array(data.buffer).toBase64();
      },
      JSON.stringify(frame),
    );
    yield {
      widthPx: options.widthPx,
      rgba: Buffer.from(base64, 'base64'),
      repeatCount: frame.repeatCount,
    };
  }
}
