import {clamp, interpolatePoint, type Point} from 'domain/geometry';
import type {Obstacle} from './cueObstacles';
import {
  getNearestPointInRect,
  getSquareAround,
  type Rect,
  type Size,
} from './viewport';

/** The distances from the dot at which a label is tried. */
const LEADER_LENGTHS_DP = [14, 28, 46, 70, 104, 150];
/** Angles from the positive x axis towards the bottom, most preferred first. */
const LEADER_ANGLES = [
  -30, -150, 30, 150, 0, 180, -90, 90, -60, -120, 60, 120,
].map(degrees => (degrees * Math.PI) / 180);
/** In the unit of obstacle costs: weighted square dp. */
const COST_PER_LEADER_DP = 4;
/** Less than all but the slightest overlap of two labels, which is the worse fault. */
const CROSSING_COST = 600;

/** Stops adding once the sum reaches `maxCost`. */
function getCoverageCost(
  box: Rect,
  obstacles: Obstacle[],
  maxCost: number,
): number {
  const right = box.x + box.width;
  const bottom = box.y + box.height;
  let cost = 0;
  for (let index = 0; index < obstacles.length && cost < maxCost; index += 1) {
    const {x, y, width, height, weight} = obstacles[index];
    if (y < bottom && y + height > box.y && x < right && x + width > box.x) {
      cost +=
        weight *
        (Math.min(right, x + width) - Math.max(box.x, x)) *
        (Math.min(bottom, y + height) - Math.max(box.y, y));
    }
  }
  return cost;
}

/** A leader that crosses another label seems to belong to it. */
function getCrossingCost(dot: Point, box: Rect, labels: Obstacle[]): number {
  const leaderEnd = getNearestPointInRect(box, dot);
  const isCrossing = [0.25, 0.5, 0.75].some(fraction => {
    const sample = getSquareAround(
      interpolatePoint(dot, leaderEnd, fraction),
      1,
    );
    return getCoverageCost(sample, labels, 1) > 0;
  });
  return isCrossing ? CROSSING_COST : 0;
}

function getCandidateBox(
  dot: Point,
  {width, height}: Size,
  bounds: Rect,
  leaderLength: number,
  angle: number,
): Rect {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  // The leader meets the box on the side that faces the dot.
  const centerX =
    dot.x + cosine * leaderLength + (clamp(cosine * 1.3, -1, 1) * width) / 2;
  const centerY =
    dot.y + sine * leaderLength + (clamp(sine * 1.3, -1, 1) * height) / 2;
  return {
    x: clamp(centerX - width / 2, bounds.x, bounds.x + bounds.width - width),
    y: clamp(centerY - height / 2, bounds.y, bounds.y + bounds.height - height),
    width,
    height,
  };
}

/** Returns the box inside `bounds` that covers least and lies nearest to `dot`. */
export function findBestBox(
  dot: Point,
  size: Size,
  bounds: Rect,
  labels: Obstacle[],
  otherObstacles: Obstacle[],
): Rect {
  // Heavy obstacles go first, so that a bad candidate is rejected early.
  const obstacles = [...labels, ...otherObstacles];
  let best = {box: {...dot, ...size}, cost: Infinity};
  for (const leaderLength of LEADER_LENGTHS_DP) {
    const leaderCost = leaderLength * COST_PER_LEADER_DP;
    for (const angle of LEADER_ANGLES) {
      if (leaderCost >= best.cost) {
        return best.box;
      }
      const box = getCandidateBox(dot, size, bounds, leaderLength, angle);
      const baseCost = leaderCost + getCrossingCost(dot, box, labels);
      const cost =
        baseCost + getCoverageCost(box, obstacles, best.cost - baseCost);
      // The margin keeps rounding errors from deciding between equal boxes after a pan.
      if (cost < best.cost - 0.01) {
        best = {box, cost};
      }
    }
  }
  return best.box;
}
