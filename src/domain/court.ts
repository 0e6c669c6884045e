import {clamp, getDistance, type Point} from './geometry';

export const SPORTS = ['tennis', 'padel', 'pickleball'] as const;
export type Sport = (typeof SPORTS)[number];

/** A side of the net: team A plays at the bottom of the surface, team B at the top. */
export type Side = 'A' | 'B';

/** All values are in metres. The surface is the court plus its run-off. */
export interface CourtDimensions {
  surfaceWidth: number;
  surfaceLength: number;
  courtWidth: number;
  courtLength: number;
  singlesWidth: number;
  /** From the net to the service line; in pickleball, to the non-volley line. */
  serviceLineDistance: number;
}

export const COURT_DIMENSIONS: Record<Sport, CourtDimensions> = {
  tennis: {
    surfaceWidth: 16,
    surfaceLength: 30,
    courtWidth: 10.97,
    courtLength: 23.77,
    singlesWidth: 8.23,
    serviceLineDistance: 6.4,
  },
  padel: {
    surfaceWidth: 12,
    surfaceLength: 22.5,
    courtWidth: 10,
    courtLength: 20,
    singlesWidth: 10,
    serviceLineDistance: 6.95,
  },
  pickleball: {
    surfaceWidth: 9.6,
    surfaceLength: 18,
    courtWidth: 6.096,
    courtLength: 13.411,
    singlesWidth: 6.096,
    serviceLineDistance: 2.134,
  },
};

/** Width divided by length; equal for every sport's surface. */
export const SURFACE_ASPECT_RATIO = 16 / 30;

/** The net's y in surface coordinates, which run from 0 to 1 from the top left. */
export const NET_Y = 0.5;

/** Converts surface coordinates to metres from the centre of the net. */
export function convertToMeters(sport: Sport, point: Point): Point {
  'worklet';
  const {surfaceWidth, surfaceLength} = COURT_DIMENSIONS[sport];
  return {
    x: (point.x - 0.5) * surfaceWidth,
    y: (point.y - NET_Y) * surfaceLength,
  };
}

/** Converts metres from the centre of the net to surface coordinates. */
export function convertFromMeters(sport: Sport, point: Point): Point {
  'worklet';
  const {surfaceWidth, surfaceLength} = COURT_DIMENSIONS[sport];
  return {x: point.x / surfaceWidth + 0.5, y: point.y / surfaceLength + NET_Y};
}

export function getDistanceMeters(
  sport: Sport,
  from: Point,
  to: Point,
): number {
  'worklet';
  return getDistance(convertToMeters(sport, from), convertToMeters(sport, to));
}

export function getSide(point: Point): Side {
  'worklet';
  return point.y >= NET_Y ? 'A' : 'B';
}

export function clampToSurface(point: Point): Point {
  'worklet';
  return {x: clamp(point.x, 0, 1), y: clamp(point.y, 0, 1)};
}
