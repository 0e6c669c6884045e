import {getLimitUsage, PLAY_LIMITS} from './PlayLimitError';
import {canHoldBall, findPath, findPiece, getCues, getShots} from './records';
import type {Play} from './types';

export interface PlayViolation {
  /** The field of the play that is at fault. */
  path: [keyof Play];
  message: string;
}

function findDuplicates<Value>(values: Value[]): Value[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function isBallHolderId(play: Play, pieceId: string | null): boolean {
  const piece = findPiece(play, pieceId);
  return pieceId === null || (piece !== undefined && canHoldBall(piece));
}

/** Checks the rules that span several records of a play whose fields are valid. */
export function findPlayViolations(play: Play): PlayViolation[] {
  const violations: PlayViolation[] = [];
  const addViolation = (field: keyof Play, message: string) =>
    violations.push({path: [field], message});

  if (play.sport === 'padel' && play.format === 'singles') {
    addViolation('format', 'format must be doubles when sport is padel');
  }
  for (const limit of PLAY_LIMITS) {
    const {count, maxCount} = getLimitUsage(play, limit);
    if (count > maxCount) {
      addViolation(
        limit === 'paths' ? 'paths' : 'pieces',
        `${count} ${limit} exceed the limit of ${maxCount}`,
      );
    }
  }
  const ids = [...play.pieces, ...play.paths].map(record => record.id);
  for (const id of findDuplicates(ids)) {
    addViolation(findPath(play, id) ? 'paths' : 'pieces', `Duplicate id ${id}`);
  }
  for (const order of findDuplicates(getShots(play).map(shot => shot.order))) {
    addViolation('paths', `More than one shot has order ${order}`);
  }
  for (const {id, kind, fromPieceId} of play.paths) {
    if (kind === 'move' && findPiece(play, fromPieceId)?.kind !== 'player') {
      addViolation('paths', `fromPieceId of move ${id} is not a player`);
    }
    if (kind === 'shot' && !isBallHolderId(play, fromPieceId)) {
      addViolation(
        'paths',
        `fromPieceId of shot ${id} is not a player or basket`,
      );
    }
  }
  for (const {id, pathId} of getCues(play)) {
    if (pathId !== null && !findPath(play, pathId)) {
      addViolation('pieces', `pathId of cue ${id} is not a path`);
    }
  }
  if (play.pendingFeed && !isBallHolderId(play, play.pendingFeed.pieceId)) {
    addViolation('pendingFeed', 'pieceId is not a player or basket');
  }
  return violations;
}
