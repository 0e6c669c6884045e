import type {DisplayList, PathShape, TextShape} from 'drawing/displayList';

type CanvasContext =
  CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

const TEXT_ALIGNMENTS = {
  start: 'left',
  middle: 'center',
  end: 'right',
} as const;

function paintPath(context: CanvasContext, shape: PathShape): void {
  const path = new Path2D(shape.d);
  if (shape.fill) {
    context.fillStyle = shape.fill;
    context.fill(path);
  }
  if (shape.stroke) {
    context.strokeStyle = shape.stroke;
    context.lineWidth = shape.strokeWidth ?? 1;
    context.setLineDash(shape.dash ?? []);
    context.stroke(path);
  }
}

function paintText(context: CanvasContext, shape: TextShape): void {
  context.font = `${shape.fontSize}px ${shape.fontFamily}, sans-serif`;
  context.textAlign = TEXT_ALIGNMENTS[shape.anchor];
  context.fillStyle = shape.fill;
  context.fillText(shape.text, shape.x, shape.y, shape.maxWidth);
}

/** Paints `shapes` with the context's current transform. Their fonts must already be loaded. */
export function drawDisplayList(
  context: CanvasContext,
  shapes: DisplayList,
): void {
  context.save();
  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const shape of shapes) {
    context.globalAlpha = shape.alpha ?? 1;
    if (shape.kind === 'path') {
      paintPath(context, shape);
    } else {
      paintText(context, shape);
    }
  }
  context.restore();
}
