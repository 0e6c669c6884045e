import type {Point} from 'domain/geometry';
import type {DisplayList} from 'drawing/displayList';
import {ORIGIN} from 'drawing/shapes';
import {getSquareAround, type Rect} from 'drawing/viewport';

/** A translation in dp, and a rotation in radians about the sprite's centre. */
export interface Pose extends Point {
  angle?: number;
}

/** A symbol that follows the drag. It is drawn once per `key`, and then only its pose changes. */
export interface DraftSprite {
  key: string;
  /** Null hides the sprite without a render. */
  pose: Pose | null;
  bounds: Rect;
  draw: () => DisplayList;
}

/** Contains every round symbol at the largest symbol scale. */
const SYMBOL_BOUNDS = getSquareAround(ORIGIN, 24);

/** `draw` paints the symbol around the origin. */
export function createSymbolSprite(
  key: string,
  pose: Pose | null,
  draw: () => DisplayList,
): DraftSprite {
  return {key, pose, bounds: SYMBOL_BOUNDS, draw};
}
