import {convertFromMeters, convertToMeters, type Sport} from '../court';
import {getPointOnCurve, interpolatePoint, type Point} from '../geometry';
import {createPlay} from '../play/createPlay';
import {
  addCue,
  addMove,
  addPiece,
  addShot,
  moveBounce,
  moveReboundEnd,
  placeFeed,
  removePendingFeed,
  reshapePath,
  setPathDuration,
  setPlayerLabel,
  setShotHitter,
  setSituation,
  toggleBounce,
} from '../play/edits';
import {getPathPointAt} from '../play/pathProgress';
import {findMove, findShot, getLastOrder} from '../play/records';
import {EQUIPMENT_KINDS, type Path, type Play, type Shot} from '../play/types';
import type {
  CourtPoint,
  Pattern,
  PatternCue,
  PatternMove,
  PatternShot,
} from './types';

const LOB_DURATION_MS = 1700;

function convertCourtPoint(sport: Sport, [x, y]: CourtPoint): Point {
  return convertFromMeters(sport, {x, y});
}

function getShotId(order: number): string {
  return `shot-${order + 1}`;
}

/** Returns the shot of step `order`, or the move of the player labelled `playerLabel` in it. */
function getStepPath(play: Play, order: number, playerLabel?: string): Path {
  const path = playerLabel
    ? findMove(play, playerLabel, order)
    : findShot(play, getShotId(order));
  if (!path) {
    throw new Error(
      `Step ${order} of "${play.title}" has no path for ${playerLabel ?? 'the ball'}`,
    );
  }
  return path;
}

/** A player's id is their label. */
function placePieces(
  emptyPlay: Play,
  {sport, players, equipment}: Pattern,
): Play {
  let play = emptyPlay;
  for (const [label, point] of Object.entries(players)) {
    const position = convertCourtPoint(sport, point);
    play = addPiece(play, {kind: 'player', id: label, position});
    play = setPlayerLabel(play, label, label);
  }
  for (const kind of EQUIPMENT_KINDS) {
    for (const point of equipment?.[kind] ?? []) {
      play = addPiece(play, {kind, position: convertCourtPoint(sport, point)});
    }
  }
  return removePendingFeed(play);
}

function getMirroredMidpoint(path: Path): Point {
  const chordMidpoint = interpolatePoint(path.start, path.end, 0.5);
  return interpolatePoint(getPointOnCurve(path, 0.5), chordMidpoint, 2);
}

function drawShot(previous: Play, shot: PatternShot): Play {
  const {sport} = previous;
  const order = getLastOrder(previous) + 1;
  const id = getShotId(order);
  const end = convertCourtPoint(sport, shot.to);
  let play = previous;
  if (order === 0 || shot.isFeed) {
    play = placeFeed(play, {pieceId: shot.by, position: end});
  }
  play = addShot(play, {id, end, shotType: shot.type});
  play = setShotHitter(play, id, shot.by);
  if (shot.bendsLeft) {
    play = reshapePath(play, id, getMirroredMidpoint(getStepPath(play, order)));
  }
  if (shot.via) {
    play = reshapePath(play, id, convertCourtPoint(sport, shot.via));
  }
  if (shot.rebound) {
    play = moveReboundEnd(play, id, convertCourtPoint(sport, shot.rebound));
  }
  const durationMs =
    shot.durationMs ?? (shot.type === 'lob' ? LOB_DURATION_MS : null);
  return durationMs === null ? play : setPathDuration(play, id, durationMs);
}

function drawMove(play: Play, playerId: string, move: PatternMove): Play {
  const {to, via} = 'to' in move ? move : {to: move, via: null};
  const moved = addMove(play, {
    playerId,
    end: convertCourtPoint(play.sport, to),
  });
  if (!via) {
    return moved;
  }
  const {id} = getStepPath(moved, getLastOrder(moved), playerId);
  return reshapePath(moved, id, convertCourtPoint(play.sport, via));
}

/** Replaces the bounce that the board supplied with the one that the pattern states, or with none. */
function placeBounce(play: Play, shot: Shot, bounceDepth?: number): Play {
  if (bounceDepth === undefined) {
    return shot.bounceFraction === null ? play : toggleBounce(play, shot.id);
  }
  const startDepth = Math.abs(convertToMeters(play.sport, shot.start).y);
  const endDepth = Math.abs(convertToMeters(play.sport, shot.end).y);
  const fraction = (startDepth + bounceDepth) / (startDepth + endDepth);
  return moveBounce(play, shot.id, getPointOnCurve(shot, fraction));
}

function pinCue(play: Play, order: number, {text, at, on}: PatternCue): Play {
  const path = getStepPath(play, order, on);
  return addCue(play, {
    text,
    pathId: path.id,
    position: getPathPointAt(path, at),
  });
}

/** Draws `pattern` with the board's edits. Each call returns a new play with its own id. */
export function buildPatternPlay(pattern: Pattern): Play {
  let play = setSituation(createPlay(pattern), pattern.situation);
  play = placePieces(play, pattern);
  for (const {shot, moves = {}} of pattern.steps) {
    play = shot ? drawShot(play, shot) : play;
    for (const [playerId, move] of Object.entries(moves)) {
      play = drawMove(play, playerId, move);
    }
  }
  // A reply adds a bounce and a move to the step before it, so these wait until every shot is drawn.
  for (const [order, {shot, cue}] of pattern.steps.entries()) {
    const drawnShot = findShot(play, getShotId(order));
    play = drawnShot ? placeBounce(play, drawnShot, shot?.bounceDepth) : play;
    play = cue ? pinCue(play, order, cue) : play;
  }
  return {...play, sourceTemplateId: pattern.id};
}
