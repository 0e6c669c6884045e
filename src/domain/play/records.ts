import type {
  Cue,
  Equipment,
  Move,
  Path,
  Piece,
  Play,
  Player,
  Shot,
} from './types';

export function getPlayers(play: Play): Player[] {
  return play.pieces.filter(piece => piece.kind === 'player');
}

export function getEquipment(play: Play): Equipment[] {
  return play.pieces.filter(
    piece => piece.kind !== 'player' && piece.kind !== 'cue',
  );
}

export function getCues(play: Play): Cue[] {
  return play.pieces.filter(piece => piece.kind === 'cue');
}

export function getShots(play: Play): Shot[] {
  return play.paths.filter(path => path.kind === 'shot');
}

export function findPiece(play: Play, id: string | null): Piece | undefined {
  return play.pieces.find(piece => piece.id === id);
}

export function findPath(play: Play, id: string | null): Path | undefined {
  return play.paths.find(path => path.id === id);
}

export function findShot(play: Play, id: string): Shot | undefined {
  return getShots(play).find(shot => shot.id === id);
}

export function findCue(play: Play, id: string): Cue | undefined {
  return getCues(play).find(cue => cue.id === id);
}

export function findMove(
  play: Play,
  playerId: string | null,
  order: number,
): Move | undefined {
  return play.paths.find(
    (path): path is Move =>
      path.kind === 'move' &&
      path.fromPieceId === playerId &&
      path.order === order,
  );
}

/** Returns the last shot in a step before `order`. */
export function findShotBefore(play: Play, order: number): Shot | undefined {
  return getShots(play)
    .filter(shot => shot.order < order)
    .pop();
}

/** Returns the first shot in a step after `order`. */
export function findShotAfter(play: Play, order: number): Shot | undefined {
  return getShots(play).find(shot => shot.order > order);
}

/** Returns the order of the last step, or -1 when the play has no paths. */
export function getLastOrder(play: Play): number {
  return play.paths[play.paths.length - 1]?.order ?? -1;
}

export function canHoldBall(piece: Piece): boolean {
  return piece.kind === 'player' || piece.kind === 'basket';
}
