import {
  convertToMeters,
  COURT_DIMENSIONS,
  getDistanceMeters,
  getSide,
} from 'domain/court';
import {getPointOnCurve, type Point} from 'domain/geometry';
import {buildPatternPlay, PATTERNS} from 'domain/patterns';
import {findIncomingShot, isHitterInReach} from 'domain/play/ball';
import {getReceivingZone} from 'domain/play/bounces';
import {getPositionAfter} from 'domain/play/positions';
import {findMove, getCues, getPlayers, getShots} from 'domain/play/records';
import {playSchema} from 'domain/play/schema';
import {findServiceBox} from 'domain/play/serves';
import type {Play, Shot} from 'domain/play/types';
import {getDepthMeters, isInZone} from 'domain/play/zones';
import {layOutCues} from 'drawing/cueLayout';
import {fitViewport, type Rect} from 'drawing/viewport';
import {getPiece} from '../play/support/inspectPlay';

/** A sprinting player; plays run somewhat faster than life. */
const MAX_SPEED_METERS_PER_SECOND = 7.5;

const cases = PATTERNS.map(pattern => ({
  id: pattern.id,
  pattern,
  play: buildPatternPlay(pattern),
}));
const serveCases = cases.filter(({pattern}) => /serv/i.test(pattern.situation));
const pickleballCases = cases.filter(({play}) => play.sport === 'pickleball');

function findReply(play: Play, shot: Shot): Shot | undefined {
  return getShots(play).find(reply => findIncomingShot(play, reply) === shot);
}

/** Returns where the ball first touches the ground, or null when it is volleyed. */
function findLanding(play: Play, shot: Shot): Point | null {
  if (shot.bounceFraction !== null) {
    return getPointOnCurve(shot, shot.bounceFraction);
  }
  return findReply(play, shot) ? null : shot.end;
}

function getShotIds(play: Play, isIncluded: (shot: Shot) => boolean): string[] {
  return getShots(play)
    .filter(isIncluded)
    .map(shot => shot.id);
}

function isOverlapping(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

test('the library has at least 40 patterns, with distinct ids and titles', () => {
  expect(PATTERNS.length).toBeGreaterThanOrEqual(40);
  expect(new Set(PATTERNS.map(({id}) => id)).size).toBe(PATTERNS.length);
  expect(new Set(PATTERNS.map(({title}) => title)).size).toBe(PATTERNS.length);
});

test('each build is a new play that names its pattern', () => {
  const [pattern] = PATTERNS;

  expect(buildPatternPlay(pattern).id).not.toBe(buildPatternPlay(pattern).id);
  expect(buildPatternPlay(pattern).sourceTemplateId).toBe(pattern.id);
});

describe.each(cases)('$id', ({pattern, play}) => {
  const {sport} = play;

  test('is a valid play with its texts intact', () => {
    expect(playSchema.parse(play)).toMatchObject({
      title: pattern.title,
      situation: pattern.situation,
    });
    expect(getCues(play).map(cue => cue.label)).toEqual(
      pattern.steps.flatMap(({cue}) => cue?.text ?? []),
    );
  });

  test('has one to three cues', () => {
    expect([1, 2, 3]).toContain(getCues(play).length);
  });

  test('sends every shot across the net', () => {
    expect(
      getShotIds(play, shot => getSide(shot.start) === getSide(shot.end)),
    ).toEqual([]);
  });

  test('lands every shot inside the lines', () => {
    const isOut = (shot: Shot) => {
      const landing = findLanding(play, shot);
      return (
        landing !== null &&
        !isInZone(sport, landing, getReceivingZone(play, shot))
      );
    };

    expect(getShotIds(play, isOut)).toEqual([]);
  });

  test('has each stated hitter at the ball', () => {
    expect(getShots(play).map(shot => shot.fromPieceId)).toEqual(
      pattern.steps.flatMap(({shot}) => shot?.by ?? []),
    );
    expect(getShotIds(play, shot => !isHitterInReach(play, shot))).toEqual([]);
  });

  test('keeps each stated move', () => {
    for (const [order, {moves = {}}] of pattern.steps.entries()) {
      for (const [playerId, move] of Object.entries(moves)) {
        const [x, y] = 'to' in move ? move.to : move;
        const end = findMove(play, playerId, order)?.end;

        expect(end && convertToMeters(sport, end)).toEqual({
          x: expect.closeTo(x, 2) as number,
          y: expect.closeTo(y, 2) as number,
        });
      }
    }
  });

  test('keeps each player on their side, at a human speed', () => {
    for (const move of play.paths.filter(path => path.kind === 'move')) {
      const speed =
        (getDistanceMeters(sport, move.start, move.end) / move.durationMs) *
        1000;

      expect(getSide(move.end)).toBe(getSide(move.start));
      expect(speed).toBeLessThan(MAX_SPEED_METERS_PER_SECOND);
    }
  });

  test('fills the court with the players of its format', () => {
    const matchPlayerCount = pattern.format === 'doubles' ? 4 : 2;

    expect(pattern.isDrill ? [1, 2] : [matchPlayerCount]).toContain(
      getPlayers(play).length,
    );
  });

  test('has no overlapping labels on a small phone', () => {
    const boxes = layOutCues(play, fitViewport({width: 220, height: 400})).map(
      ({box}) => box,
    );

    expect(
      boxes.filter((box, index) =>
        boxes.slice(0, index).some(other => isOverlapping(box, other)),
      ),
    ).toEqual([]);
  });
});

test.each(serveCases)(
  '$id: the serve bounces in the diagonal box',
  ({play}) => {
    const [serve] = getShots(play);
    const box = findServiceBox(play, serve);
    const landing = findLanding(play, serve);

    expect(box && landing && isInZone(play.sport, landing, box)).toBe(true);
  },
);

test.each(cases.filter(({play}) => play.sport === 'padel'))(
  '$id: the ball bounces before it meets a wall',
  ({play}) => {
    expect(
      getShotIds(
        play,
        shot => shot.reboundEnd !== null && shot.bounceFraction === null,
      ),
    ).toEqual([]);
  },
);

test.each(serveCases.filter(({play}) => play.sport === 'pickleball'))(
  '$id: the serve and the return both bounce',
  ({play}) => {
    const [serve, serveReturn] = getShots(play);

    expect([serve.bounceFraction, serveReturn.bounceFraction]).not.toContain(
      null,
    );
  },
);

test.each(pickleballCases)('$id: nobody volleys from the kitchen', ({play}) => {
  const {serviceLineDistance, courtWidth} = COURT_DIMENSIONS.pickleball;
  const isKitchenVolley = (shot: Shot) => {
    const position = getPositionAfter(
      play,
      getPiece(play, shot.fromPieceId ?? ''),
      shot.order - 1,
    );
    return (
      findIncomingShot(play, shot)?.bounceFraction === null &&
      getDepthMeters('pickleball', position) <= serviceLineDistance &&
      Math.abs(convertToMeters('pickleball', position).x) <= courtWidth / 2
    );
  };

  expect(getShotIds(play, isKitchenVolley)).toEqual([]);
});
