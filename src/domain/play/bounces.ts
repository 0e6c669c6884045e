import {
  COURT_DIMENSIONS,
  getDistanceMeters,
  getSide,
  type Sport,
} from '../court';
import {getPointOnCurve, type Curve, type Point} from '../geometry';
import type {Play, Shot} from './types';
import {
  getCourtZone,
  getDepthMeters,
  getOppositeSide,
  insetZone,
  isInZone,
  type Zone,
} from './zones';

const SAMPLE_COUNT = 100;
/** How far inside the lines a supplied bounce lies, in surface lengths. */
const LINE_MARGIN_SURFACE_LENGTHS = 0.015;
/** How far a ball travels from its bounce to the next racket, in court lengths. */
const CARRY_COURT_LENGTHS = 0.115;
/** A short ball carries at most this fraction of its depth, so that it bounces clear of the net. */
const MAX_CARRY_DEPTH_FRACTION = 0.4;

/** Visits the sampled fractions outwards from `preferredFraction` and returns the first match. */
function findNearestFraction(
  preferredFraction: number,
  isMatch: (fraction: number) => boolean,
): number | null {
  const preferredIndex = Math.round(preferredFraction * SAMPLE_COUNT);
  for (let offset = 0; offset <= SAMPLE_COUNT; offset++) {
    for (const index of [preferredIndex - offset, preferredIndex + offset]) {
      if (
        index >= 0 &&
        index <= SAMPLE_COUNT &&
        isMatch(index / SAMPLE_COUNT)
      ) {
        return index / SAMPLE_COUNT;
      }
    }
  }
  return null;
}

/** Returns the curve parameter in `zone` nearest to `preferredFraction`, clear of the lines if possible. */
export function findBounceInZone(
  sport: Sport,
  curve: Curve,
  zone: Zone,
  preferredFraction: number,
): number | null {
  const marginMeters =
    LINE_MARGIN_SURFACE_LENGTHS * COURT_DIMENSIONS[sport].surfaceLength;
  const findIn = (candidate: Zone) =>
    findNearestFraction(preferredFraction, fraction =>
      isInZone(sport, getPointOnCurve(curve, fraction), candidate),
    );
  return findIn(insetZone(zone, marginMeters)) ?? findIn(zone);
}

/** Returns the curve parameter shortly before the end of `curve`. */
export function getFractionBeforeEnd(sport: Sport, curve: Curve): number {
  const carryMeters = Math.min(
    CARRY_COURT_LENGTHS * COURT_DIMENSIONS[sport].courtLength,
    MAX_CARRY_DEPTH_FRACTION * getDepthMeters(sport, curve.end),
  );
  const lengthMeters = getDistanceMeters(sport, curve.start, curve.end);
  return carryMeters < lengthMeters ? 1 - carryMeters / lengthMeters : 0.5;
}

export function getReceivingZone(play: Play, shot: Shot): Zone {
  return getCourtZone(play, getOppositeSide(getSide(shot.start)));
}

/** Returns a bounce shortly before the end of `shot` and inside the lines, or null if it never passes over them. */
export function findRallyBounce(play: Play, shot: Shot): number | null {
  return findBounceInZone(
    play.sport,
    shot,
    getReceivingZone(play, shot),
    getFractionBeforeEnd(play.sport, shot),
  );
}

/** Whether a ball struck at `contact` has normally bounced, as opposed to being volleyed. */
export function isGroundstrokePosition(sport: Sport, contact: Point): boolean {
  const {serviceLineDistance, courtLength} = COURT_DIMENSIONS[sport];
  const depth = getDepthMeters(sport, contact);
  if (sport === 'pickleball') {
    const backThirdDepth = (courtLength / 2) * (2 / 3);
    return depth <= serviceLineDistance || depth >= backThirdDepth;
  }
  return depth > serviceLineDistance;
}
