import {createId} from '../../createId';
import type {Point} from '../../geometry';
import {
  findIncomingShot,
  getBall,
  getOrderBeforeShot,
  getShotSource,
  type ActiveOrder,
  type ShotSource,
} from '../ball';
import {findRallyBounce, isGroundstrokePosition} from '../bounces';
import {normalizePoint} from '../coordinates';
import {normalizePlay} from '../normalizePlay';
import {
  DEFAULT_BENDS,
  getControlForBend,
  getDefaultDurationMs,
} from '../pathShape';
import {assertCapacity} from '../PlayLimitError';
import {getPlayersNear} from '../positions';
import {findMove, findShot, findShotAfter, getShots} from '../records';
import {applyServeBounce} from '../serves';
import type {Play, Shot, ShotType} from '../types';
import {applyWallRebound} from '../walls';
import {bringHitterToBall} from './automaticMoves';
import {insertEmptyStep, replacePath} from './changeRecords';
import {commitEdit} from './commitEdit';

export interface NewShot {
  /** Where the drag ended, after `snapShotEnd`. */
  end: Point;
  /** The holder or basket that the drag started on; omitted for a drag from the ball. */
  fromPieceId?: string;
  activeOrder?: ActiveOrder;
  shotType?: ShotType;
  id?: string;
}

/** Returns the holder, or for a reply without one the nearest player on the ball's side. */
function chooseHitterId(
  play: Play,
  source: ShotSource,
  order: number,
): string | null {
  if (source.holderId !== null || source.isFeed) {
    return source.holderId;
  }
  return getPlayersNear(play, source.position, order)[0]?.player.id ?? null;
}

/** Brings the hitter to the ball and, unless the reply is a volley, bounces the incoming shot. */
function connectReply(
  play: Play,
  replyId: string,
  canAddBounce: boolean,
): Play {
  const reply = findShot(play, replyId);
  const incoming = reply && findIncomingShot(play, reply);
  if (!reply || !incoming) {
    return play;
  }
  const needsBounce =
    canAddBounce &&
    incoming.bounceFraction === null &&
    isGroundstrokePosition(play.sport, reply.start);
  const bounced = needsBounce
    ? replacePath(play, {
        ...incoming,
        bounceFraction: findRallyBounce(play, incoming),
      })
    : play;
  return bringHitterToBall(bounced, reply);
}

/** Draws a shot in a new step after the active one. Without a ball to hit, nothing changes. */
export function addShot(play: Play, newShot: NewShot): Play {
  const {sport} = play;
  const {activeOrder = null, shotType = 'topspin', fromPieceId} = newShot;
  const source =
    fromPieceId === undefined
      ? getBall(play, activeOrder)
      : getShotSource(play, fromPieceId, activeOrder);
  if (!source) {
    return play;
  }
  assertCapacity(play, 'paths');

  const previousOrder = getOrderBeforeShot(play, activeOrder);
  const hitterId = chooseHitterId(play, source, previousOrder);
  const joinsFootwork =
    previousOrder >= 0 &&
    getShots(play).length === 0 &&
    !findMove(play, hitterId, previousOrder);
  const order = joinsFootwork ? previousOrder : previousOrder + 1;
  const draft = joinsFootwork ? play : insertEmptyStep(play, order);

  const start = source.position;
  const end = normalizePoint(newShot.end);
  const drawnShot: Shot = {
    id: newShot.id ?? createId(),
    kind: 'shot',
    fromPieceId: hitterId,
    order,
    start,
    control: getControlForBend(sport, start, end, DEFAULT_BENDS[shotType]),
    end,
    durationMs: getDefaultDurationMs(sport, start, end),
    startMs: 0,
    shotType,
    isFeed: source.isFeed,
    bounceFraction: null,
    reboundEnd: null,
  };
  const shot = applyWallRebound(draft, applyServeBounce(draft, drawnShot));
  const inserted = normalizePlay({
    ...draft,
    pendingFeed: null,
    paths: [...draft.paths, shot],
  });

  // An incoming shot that already had a reply lacks a bounce because the user removed it.
  const following = findShotAfter(play, previousOrder);
  const hadReply = following && findIncomingShot(play, following);
  const connected = connectReply(inserted, shot.id, !hadReply);
  return commitEdit(
    play,
    following
      ? connectReply(normalizePlay(connected), following.id, true)
      : connected,
  );
}
