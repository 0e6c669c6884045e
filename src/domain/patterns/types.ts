import type {Sport} from '../court';
import type {EquipmentKind, PlayFormat, ShotType} from '../play/types';

/** Metres from the centre of the net: x grows to screen right, y towards team A at the bottom. */
export type CourtPoint = readonly [x: number, y: number];

export interface PatternShot {
  /** The hitter's label. The hitter of a reply runs to the ball unless a move already takes them there. */
  by: string;
  type: ShotType;
  /** Where the ball is next struck, lands for good, or meets a padel wall. */
  to: CourtPoint;
  /** The bounce's distance from the net, in metres. Omitted when the ball is volleyed or `to` is where it lands. */
  bounceDepth?: number;
  /** Padel: where the ball is struck after it leaves the wall. */
  rebound?: CourtPoint;
  /** Starts a new ball. The first shot always does. */
  isFeed?: boolean;
  /** Mirrors the default curve, which bends to the hitter's right. */
  bendsLeft?: boolean;
  /** The midpoint of a curve that is not a default. */
  via?: CourtPoint;
  durationMs?: number;
}

/** A straight run to a point, or a curved one whose midpoint is `via`. */
export type PatternMove = CourtPoint | {to: CourtPoint; via: CourtPoint};

export interface PatternCue {
  text: string;
  /** The fraction of the path's duration at which the cue is pinned. */
  at: number;
  /** The label of the player whose move carries the cue; omitted for a cue on the shot. */
  on?: string;
}

export interface PatternStep {
  shot?: PatternShot;
  /** By player label. */
  moves?: Record<string, PatternMove>;
  cue?: PatternCue;
}

/** A read-only template. Its players are right-handed. */
export interface Pattern {
  /** Stored in `sourceTemplateId`, so it never changes. */
  id: string;
  title: string;
  description: string;
  situation: string;
  sport: Sport;
  format: PlayFormat;
  isDrill: boolean;
  /** Start positions by label. */
  players: Record<string, CourtPoint>;
  equipment?: Partial<Record<EquipmentKind, CourtPoint[]>>;
  steps: PatternStep[];
}
