import {clamp, type Point} from '../geometry';
import {getPathPointAt, REBOUND_START_FRACTION} from '../play/pathProgress';
import type {Shot, ShotType} from '../play/types';

export interface Ball {
  position: Point;
  /** From 0 (on the ground) to 1 (the apex of a lob). */
  height: number;
  /** Where the ball was a moment ago; equal to `position` at rest. */
  tailEnd: Point;
}

/** The ring that spreads from a bounce or a wall hit; `progress` runs from 0 to 1. */
export interface Pulse {
  position: Point;
  progress: number;
}

interface FlightProfile {
  apexHeight: number;
  /** Above 1, the apex comes late and the ball dips steeply. */
  dipExponent: number;
  /** The highest apex after the bounce. */
  bounceHeight: number;
}

const FLIGHT_PROFILES: Record<ShotType, FlightProfile> = {
  flat: {apexHeight: 0.18, dipExponent: 1, bounceHeight: 0.12},
  topspin: {apexHeight: 0.4, dipExponent: 1.4, bounceHeight: 0.3},
  slice: {apexHeight: 0.1, dipExponent: 1, bounceHeight: 0.05},
  lob: {apexHeight: 1, dipExponent: 1, bounceHeight: 0.4},
};

const TAIL_DURATION_MS = 85;
const PULSE_DURATION_MS = 380;

/** Converts a curve parameter of `shot` to a fraction of its duration. */
export function getShotFraction(shot: Shot, curveParameter: number): number {
  'worklet';
  return shot.reboundEnd === null
    ? curveParameter
    : curveParameter * REBOUND_START_FRACTION;
}

/** A parabola that is 0 at both ends of `progress` and 1 at its apex. */
function getArcHeight(progress: number): number {
  'worklet';
  return 4 * progress * (1 - progress);
}

/** Returns the ball's height after `fraction` of the shot; 0 at both ends and at the bounce. */
export function getBallHeight(shot: Shot, fraction: number): number {
  'worklet';
  const {apexHeight, dipExponent, bounceHeight} =
    FLIGHT_PROFILES[shot.shotType];
  const landingFraction = getShotFraction(shot, shot.bounceFraction ?? 1);
  if (fraction < landingFraction) {
    return (
      apexHeight * getArcHeight((fraction / landingFraction) ** dipExponent)
    );
  }
  const remainingFraction = 1 - landingFraction;
  if (remainingFraction === 0) {
    return 0;
  }
  return (
    Math.min(bounceHeight, remainingFraction) *
    getArcHeight((fraction - landingFraction) / remainingFraction)
  );
}

export function createRestingBall(position: Point): Ball {
  'worklet';
  return {position, height: 0, tailEnd: position};
}

export function getFlyingBall(shot: Shot, fraction: number): Ball {
  'worklet';
  // The tail shrinks to nothing at both ends, so a ball paused between shots has none.
  const tailFraction = Math.min(
    TAIL_DURATION_MS / shot.durationMs,
    fraction,
    2 * (1 - fraction),
  );
  return {
    position: getPathPointAt(shot, fraction),
    height: getBallHeight(shot, fraction),
    tailEnd: getPathPointAt(shot, fraction - tailFraction),
  };
}

/** Returns the pulse of the latest impact, or null. Every pulse ends with its shot. */
export function getPulse(shot: Shot, fraction: number): Pulse | null {
  'worklet';
  let impactFraction: number;
  if (shot.reboundEnd !== null && fraction >= REBOUND_START_FRACTION) {
    impactFraction = REBOUND_START_FRACTION;
  } else if (shot.bounceFraction !== null) {
    impactFraction = getShotFraction(shot, shot.bounceFraction);
  } else {
    return null;
  }
  const endFraction = clamp(
    impactFraction + PULSE_DURATION_MS / shot.durationMs,
    0,
    1,
  );
  if (fraction < impactFraction || fraction >= endFraction) {
    return null;
  }
  return {
    position: getPathPointAt(shot, impactFraction),
    progress: (fraction - impactFraction) / (endFraction - impactFraction),
  };
}
