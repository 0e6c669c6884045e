import fc from 'fast-check';
import {getDistanceMeters, getSide, SPORTS} from 'domain/court';
import type {Point} from 'domain/geometry';
import {isHitterInReach} from 'domain/play/ball';
import {addPiece, addShot, mirrorPlay} from 'domain/play/edits';
import {normalizePlay} from 'domain/play/normalizePlay';
import {getPathPointAt} from 'domain/play/pathProgress';
import {findPath, getCues, getPlayers, getShots} from 'domain/play/records';
import {playSchema} from 'domain/play/schema';
import {getSteps} from 'domain/play/steps';
import type {Play} from 'domain/play/types';
import {createEmptyPlay} from '../../../factories/plays';
import {
  editSequenceArbitrary,
  runEditSequence,
} from './support/editArbitraries';

const RUN_COUNT = 40;

/** Runs `checkPlay` on every intermediate result of random edit sequences. */
function checkEditedPlays(checkPlay: (play: Play) => void): void {
  fc.assert(
    fc.property(editSequenceArbitrary, sequence => {
      new Set(runEditSequence(sequence)).forEach(checkPlay);
    }),
    {numRuns: RUN_COUNT},
  );
}

describe('after any sequence of edits', () => {
  test('the play passes validation unchanged', () => {
    checkEditedPlays(play => {
      expect(playSchema.parse(JSON.parse(JSON.stringify(play)))).toEqual(play);
    });
  });

  test('normalization changes nothing', () => {
    checkEditedPlays(play => expect(normalizePlay(play)).toBe(play));
  });

  test('steps have no gaps and each starts when the previous one ends', () => {
    checkEditedPlays(play => {
      let elapsedMs = 0;
      for (const [order, step] of getSteps(play).entries()) {
        expect(step.order).toBe(order);
        const paths = play.paths.filter(path => path.order === order);
        expect(paths.every(path => path.startMs === elapsedMs)).toBe(true);
        elapsedMs += step.durationMs;
      }
    });
  });

  test('a player has at most one move in a step, with the duration of its shot', () => {
    checkEditedPlays(play => {
      for (const {shot, moves} of getSteps(play)) {
        expect(new Set(moves.map(move => move.fromPieceId)).size).toBe(
          moves.length,
        );
        expect(
          moves.filter(move => shot && move.durationMs !== shot.durationMs),
        ).toEqual([]);
      }
    });
  });

  test('each move starts where its player stood', () => {
    checkEditedPlays(play => {
      for (const player of getPlayers(play)) {
        const moves = play.paths.filter(
          path => path.kind === 'move' && path.fromPieceId === player.id,
        );
        const positions = [
          {x: player.x, y: player.y},
          ...moves.map(move => move.end),
        ];
        expect(moves.map(move => move.start)).toEqual(positions.slice(0, -1));
      }
    });
  });

  test('each reply starts at the resting ball when that is on its side', () => {
    checkEditedPlays(play => {
      const shots = getShots(play);
      const detachedReplies = shots
        .slice(1)
        .filter(({isFeed, start}, index) => {
          const ball = shots[index].reboundEnd ?? shots[index].end;
          return (
            !isFeed &&
            getSide(ball) === getSide(start) &&
            getDistanceMeters(play.sport, ball, start) > 0
          );
        });
      expect(detachedReplies).toEqual([]);
    });
  });

  test('each pinned cue is at the point of its path at its moment', () => {
    checkEditedPlays(play => {
      for (const cue of getCues(play)) {
        const path = findPath(play, cue.pathId);
        if (path) {
          const {x, y} = getPathPointAt(path, cue.timing?.fraction ?? NaN);
          expect(cue.timing?.order).toBe(path.order);
          expect(cue.x).toBeCloseTo(Math.min(1, Math.max(0, x)), 3);
          expect(cue.y).toBeCloseTo(Math.min(1, Math.max(0, y)), 3);
        }
      }
    });
  });

  test('mirroring twice restores the pieces and paths', () => {
    checkEditedPlays(play => {
      const {pieces, paths} = mirrorPlay(mirrorPlay(play));
      expect({pieces, paths}).toEqual({pieces: play.pieces, paths: play.paths});
    });
  });
});

test('in any rally across the net, each hitter reaches the ball', () => {
  const nearPointArbitrary = fc.record({
    x: fc.double({min: 0, max: 1, noNaN: true}),
    y: fc.double({min: 0.51, max: 1, noNaN: true}),
  });
  const flipOddPoint = (point: Point, index: number) =>
    index % 2 === 1 ? {x: point.x, y: 1 - point.y} : point;

  fc.assert(
    fc.property(
      fc.constantFrom(...SPORTS),
      fc.array(nearPointArbitrary, {minLength: 3, maxLength: 16}),
      (sport, nearPoints) => {
        const [nearStart, farStart] = nearPoints.map(flipOddPoint);
        let play = createEmptyPlay({sport});
        play = addPiece(play, {kind: 'player', position: nearStart});
        play = addPiece(play, {kind: 'player', position: farStart});
        for (const end of nearPoints.map(flipOddPoint).slice(1)) {
          play = addShot(play, {end});
        }

        expect(
          getShots(play).filter(shot => !isHitterInReach(play, shot)),
        ).toEqual([]);
      },
    ),
  );
});
