import {getSide, type Side} from '../../court';
import {createId} from '../../createId';
import type {Point} from '../../geometry';
import {normalizeTextLine} from '../../text';
import {findIncomingShot} from '../ball';
import {normalizePoint} from '../coordinates';
import {MAX_LABEL_LENGTH} from '../limits';
import {assertCapacity} from '../PlayLimitError';
import {isWithinReach} from '../positions';
import {canHoldBall, findPiece, getPlayers, getShots} from '../records';
import type {EquipmentKind, PendingFeed, Piece, Play, Player} from '../types';
import {bringHitterToBall} from './automaticMoves';
import {getTopZ, removePaths, replacePath, replacePiece} from './changeRecords';
import {commitEdit} from './commitEdit';

export interface NewPiece {
  kind: 'player' | EquipmentKind;
  position: Point;
  id?: string;
}

/** Returns the first unused of A, A2 in singles and of A1, A2, A3, A4 in doubles. */
function getDefaultLabel(play: Play, team: Side): string {
  const usedLabels = getPlayers(play).map(player => player.label);
  for (let number = 1; ; number++) {
    const isUnnumbered = play.format === 'singles' && number === 1;
    const label = isUnnumbered ? team : `${team}${number}`;
    if (!usedLabels.includes(label)) {
      return label;
    }
  }
}

/** A label that the user typed is kept; a default one follows the team. */
function assignTeam(play: Play, player: Player, team: Side): Player {
  if (player.team === team) {
    return player;
  }
  const hasDefaultLabel = /^[AB][1-4]?$/.test(player.label);
  const label = hasDefaultLabel ? getDefaultLabel(play, team) : player.label;
  return {...player, team, label};
}

/** Before any shot, the first player or basket holds the ball. */
function getOpeningFeed(play: Play): PendingFeed | null {
  const holder = play.pieces.find(canHoldBall);
  return holder && getShots(play).length === 0
    ? {pieceId: holder.id, x: holder.x, y: holder.y}
    : null;
}

/** Gives `player` the shots on their side that have no hitter, except feeds beyond their reach. */
function assignUnownedShots(play: Play, player: Player): Play {
  return getShots(play)
    .filter(
      shot =>
        shot.fromPieceId === null &&
        (findIncomingShot(play, shot)
          ? getSide(shot.start) === getSide(player)
          : isWithinReach(play.sport, player, shot.start)),
    )
    .reduce((draft, shot) => {
      const assigned = {...shot, fromPieceId: player.id};
      return bringHitterToBall(replacePath(draft, assigned), assigned);
    }, play);
}

/**
 * Drops a player or equipment. A player's team follows the side of the net, and they take over the
 * shots there that nobody hits.
 */
export function addPiece(
  play: Play,
  {kind, position, id = createId()}: NewPiece,
): Play {
  assertCapacity(play, kind === 'player' ? 'players' : 'equipment');
  const point = normalizePoint(position);
  const team = getSide(point);
  const fields = {id, ...point, z: getTopZ(play)};
  const piece: Piece =
    kind === 'player'
      ? {...fields, kind, team, label: getDefaultLabel(play, team)}
      : {...fields, kind, team: 'none', label: ''};
  const withPiece = {...play, pieces: [...play.pieces, piece]};
  const draft =
    piece.kind === 'player' ? assignUnownedShots(withPiece, piece) : withPiece;
  const pendingFeed = play.pieces.some(canHoldBall)
    ? play.pendingFeed
    : (play.pendingFeed ?? getOpeningFeed(draft));
  return commitEdit(play, {...draft, pendingFeed});
}

/**
 * Moves equipment or a player's start; `moveCue` moves a cue. Feeds follow their holder, and a
 * player who stood at the ball for a reply still reaches it.
 */
export function movePiece(play: Play, pieceId: string, position: Point): Play {
  const piece = findPiece(play, pieceId);
  if (!piece || piece.kind === 'cue') {
    return play;
  }
  const moved = {...piece, ...normalizePoint(position)};
  const changesTeam =
    moved.kind === 'player' && getSide(moved) !== getSide(piece);
  const draft = replacePiece(
    play,
    changesTeam ? assignTeam(play, moved, getSide(moved)) : moved,
  );
  return commitEdit(play, draft);
}

/** A blank `label` is ignored: a token is identified by its label. */
export function setPlayerLabel(
  play: Play,
  playerId: string,
  label: string,
): Play {
  const player = findPiece(play, playerId);
  const line = normalizeTextLine(label, MAX_LABEL_LENGTH);
  return player?.kind === 'player' && line !== ''
    ? commitEdit(play, replacePiece(play, {...player, label: line}))
    : play;
}

export function setPlayerTeam(play: Play, playerId: string, team: Side): Play {
  const player = findPiece(play, playerId);
  return player?.kind === 'player'
    ? commitEdit(play, replacePiece(play, assignTeam(play, player, team)))
    : play;
}

/** Deletes any piece. A player's moves go too; their shots stay, without a hitter. */
export function deletePiece(play: Play, pieceId: string): Play {
  const withoutMoves = removePaths(
    play,
    path => path.kind === 'move' && path.fromPieceId === pieceId,
  );
  const draft: Play = {
    ...withoutMoves,
    pieces: withoutMoves.pieces.filter(piece => piece.id !== pieceId),
    paths: withoutMoves.paths.map(path =>
      path.kind === 'shot' && path.fromPieceId === pieceId
        ? {...path, fromPieceId: null}
        : path,
    ),
  };
  const pendingFeed =
    play.pendingFeed?.pieceId === pieceId
      ? getOpeningFeed(draft)
      : play.pendingFeed;
  return commitEdit(play, {...draft, pendingFeed});
}
