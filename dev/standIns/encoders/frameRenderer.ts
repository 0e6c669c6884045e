import {FONT_FAMILIES} from 'drawing/displayList';
import type {ExportOptions, VideoFrame} from 'services/MediaExporter';
import {drawDisplayList} from '../../../web/canvas/drawDisplayList';

export interface FrameRenderer {
  context: OffscreenCanvasRenderingContext2D;
  drawFrame: (frame: VideoFrame) => void;
}

/** Draws video frames to a canvas, and keeps the background as a bitmap like the phone does. */
export async function createFrameRenderer({
  widthPx,
  heightPx,
  scale,
}: Pick<
  ExportOptions,
  'widthPx' | 'heightPx' | 'scale'
>): Promise<FrameRenderer> {
  // Offline, a face that the page has not shown yet fails to load. The export does without it.
  await Promise.allSettled(
    Object.values(FONT_FAMILIES).map(family =>
      document.fonts.load(`16px ${family}`),
    ),
  );
  const createContext = (): OffscreenCanvasRenderingContext2D => {
    const canvas = new OffscreenCanvas(widthPx, heightPx);
    const newContext = canvas.getContext('2d', {willReadFrequently: true})!;
    newContext.scale(scale, scale);
    return newContext;
  };
  const backgroundContext = createContext();
  const context = createContext();
  return {
    context,
    drawFrame({background, foreground}) {
      if (background) {
        drawDisplayList(backgroundContext, background);
      }
      context.drawImage(
        backgroundContext.canvas,
        0,
        0,
        widthPx / scale,
        heightPx / scale,
      );
      drawDisplayList(context, foreground);
    },
  };
}
