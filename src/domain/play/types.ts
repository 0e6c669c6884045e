import type {Side, Sport} from '../court';
import type {Curve, Point} from '../geometry';

export const PLAY_FORMATS = ['singles', 'doubles'] as const;
export type PlayFormat = (typeof PLAY_FORMATS)[number];

export const SHOT_TYPES = ['flat', 'topspin', 'slice', 'lob'] as const;
export type ShotType = (typeof SHOT_TYPES)[number];

export const EQUIPMENT_KINDS = ['cone', 'target', 'basket'] as const;
export type EquipmentKind = (typeof EQUIPMENT_KINDS)[number];

export type Team = Side | 'none';

/** `x` and `y` are surface coordinates. A player's are the start position. */
interface PieceBase extends Point {
  id: string;
  team: Team;
  label: string;
  z: number;
}

export interface Player extends PieceBase {
  kind: 'player';
}

export interface Equipment extends PieceBase {
  kind: EquipmentKind;
}

/** A moment of a play: `fraction` (0 to 1) of the duration of step `order`. */
export interface CueTiming {
  order: number;
  fraction: number;
}

export interface Cue extends PieceBase {
  kind: 'cue';
  /** Null for a cue that is always visible. */
  timing: CueTiming | null;
  /** When set, `x` and `y` are that path's point at `timing.fraction`. */
  pathId: string | null;
}

export type Piece = Player | Equipment | Cue;

interface PathBase extends Curve {
  id: string;
  /** The index of the step that contains this path. */
  order: number;
  startMs: number;
  durationMs: number;
}

export interface Shot extends PathBase {
  kind: 'shot';
  /** The hitter: a player, a basket, or null. */
  fromPieceId: string | null;
  shotType: ShotType;
  /** True when this shot starts a new ball. */
  isFeed: boolean;
  /** The curve parameter (0 to 1) at which the ball bounces. */
  bounceFraction: number | null;
  /** Padel: where the ball comes to rest after it hits the wall at `end`. */
  reboundEnd: Point | null;
}

export interface Move extends PathBase {
  kind: 'move';
  fromPieceId: string;
}

export type Path = Shot | Move;

/** A ball that has not been hit yet. */
export interface PendingFeed extends Point {
  pieceId: string | null;
}

export interface Play {
  id: string;
  title: string;
  sport: Sport;
  format: PlayFormat;
  situation: string;
  createdAt: string;
  updatedAt: string;
  sourceTemplateId: string | null;
  shareId: string | null;
  deleted: boolean;
  pendingFeed: PendingFeed | null;
  pieces: Piece[];
  paths: Path[];
}
