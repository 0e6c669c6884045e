import type {DisplayList} from 'drawing/displayList';
import {fitViewport, type Rect} from 'drawing/viewport';

export const PHONE_VIEWPORT = fitViewport({width: 390, height: 604});

const NUMBER = '-?\\d+(?:\\.\\d+)?';
const POINT = ` ${NUMBER} ${NUMBER}`;
const COMMAND_PATTERN = new RegExp(
  `^(?:[ML]${POINT}|Q(?:${POINT}){2}|C(?:${POINT}){3}|Z)$`,
);
const COLOR_PATTERN = /^#[0-9A-F]{6}$/;

/** Returns the shapes that break the contract of displayList.ts, on which the native renderers rely. */
export function findInvalidShapes(shapes: DisplayList): DisplayList {
  return shapes.filter(shape => {
    const {alpha = 1} = shape;
    const colors =
      shape.kind === 'path' ? [shape.fill, shape.stroke] : [shape.fill];
    const hasValidGeometry =
      shape.kind === 'path'
        ? shape.d
            .split(/ (?=[A-Z])/)
            .every(command => COMMAND_PATTERN.test(command))
        : [shape.x, shape.y, shape.fontSize].every(Number.isFinite);
    return !(
      hasValidGeometry &&
      alpha > 0 &&
      alpha <= 1 &&
      colors.every(color => color === undefined || COLOR_PATTERN.test(color))
    );
  });
}

export function getTexts(shapes: DisplayList): string[] {
  return shapes.flatMap(shape => (shape.kind === 'text' ? [shape.text] : []));
}

/** Returns the bounding box of the points in path data `d`. */
export function getPathBounds(d: string): Rect {
  const numbers = d.split(' ').map(Number).filter(Number.isFinite);
  const xs = numbers.filter((_, index) => index % 2 === 0);
  const ys = numbers.filter((_, index) => index % 2 === 1);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return {x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y};
}

export function isInside(inner: Rect, outer: Rect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}
