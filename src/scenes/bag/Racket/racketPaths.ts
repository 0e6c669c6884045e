export const RACKET_BOX = {width: 48, height: 100};
export const HEAD = {cx: 24, cy: 28, rx: 20, ry: 26};
export const THROAT_PATH = 'M13 49.5Q21 60 24 71M35 49.5Q27 60 24 71';
export const GRIP_PATH = 'M24 71V95';

const MAIN_OFFSETS = [-15, -10, -5, 0, 5, 10, 15];
const CROSS_OFFSETS = [-21, -15, -9, -3, 3, 9, 15, 21];

/** Returns half the length of the head's chord at `offset` from its centre. */
function getHalfChord(
  offset: number,
  radiusAcross: number,
  radiusAlong: number,
): number {
  return radiusAlong * Math.sqrt(1 - (offset / radiusAcross) ** 2);
}

function createMainPath(offset: number): string {
  const halfChord = getHalfChord(offset, HEAD.rx, HEAD.ry);
  return `M${HEAD.cx + offset} ${HEAD.cy - halfChord}v${2 * halfChord}`;
}

function createCrossPath(offset: number): string {
  const halfChord = getHalfChord(offset, HEAD.ry, HEAD.rx);
  return `M${HEAD.cx - halfChord} ${HEAD.cy + offset}h${2 * halfChord}`;
}

export const STRING_BED_PATH = [
  ...MAIN_OFFSETS.map(createMainPath),
  ...CROSS_OFFSETS.map(createCrossPath),
].join('');

/** The gap in a broken string bed, and the two loose ends of the main that snapped. */
export const BREAK_GAP = {cx: HEAD.cx, cy: HEAD.cy, rx: 8.5, ry: 8};
export const LOOSE_ENDS_PATH = 'M24 4V18q0 6 -6 8M24 52V38q0 -6 6 -8';
