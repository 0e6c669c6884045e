import {
  convertToMeters,
  COURT_DIMENSIONS,
  type Side,
  type Sport,
} from '../court';
import type {Point} from '../geometry';
import {getSideSign} from './positions';
import type {Play} from './types';

/** A rectangle on one side of the net. All values are in metres; depth is the distance from the net. */
export interface Zone {
  side: Side;
  minX: number;
  maxX: number;
  minDepth: number;
  maxDepth: number;
}

type CourtChoice = Pick<Play, 'sport' | 'format'>;

export function getOppositeSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

export function getDepthMeters(sport: Sport, point: Point): number {
  return Math.abs(convertToMeters(sport, point).y);
}

/** Returns the area inside the lines on `side`. */
export function getCourtZone({sport, format}: CourtChoice, side: Side): Zone {
  const {courtWidth, singlesWidth, courtLength} = COURT_DIMENSIONS[sport];
  const maxX = (format === 'singles' ? singlesWidth : courtWidth) / 2;
  return {side, minX: -maxX, maxX, minDepth: 0, maxDepth: courtLength / 2};
}

/** `xSign` is 1 for the box on screen right and -1 for the one on screen left. */
export function getServiceBox(sport: Sport, side: Side, xSign: number): Zone {
  const {singlesWidth, courtLength, serviceLineDistance} =
    COURT_DIMENSIONS[sport];
  const sidelineX = (xSign * singlesWidth) / 2;
  const isBehindKitchen = sport === 'pickleball';
  return {
    side,
    minX: Math.min(0, sidelineX),
    maxX: Math.max(0, sidelineX),
    minDepth: isBehindKitchen ? serviceLineDistance : 0,
    maxDepth: isBehindKitchen ? courtLength / 2 : serviceLineDistance,
  };
}

export function isInZone(sport: Sport, point: Point, zone: Zone): boolean {
  const {x, y} = convertToMeters(sport, point);
  const depth = y * getSideSign(zone.side);
  return (
    x >= zone.minX &&
    x <= zone.maxX &&
    depth >= zone.minDepth &&
    depth <= zone.maxDepth
  );
}

export function insetZone(zone: Zone, insetMeters: number): Zone {
  return {
    side: zone.side,
    minX: zone.minX + insetMeters,
    maxX: zone.maxX - insetMeters,
    minDepth: zone.minDepth + insetMeters,
    maxDepth: zone.maxDepth - insetMeters,
  };
}
