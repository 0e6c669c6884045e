import {isHitterInReach} from 'domain/play/ball';
import {addMove, addShot, deletePath, movePathEnd} from 'domain/play/edits';
import {findMove} from 'domain/play/records';
import {createPoint, createSinglesPlay} from '../../../../factories/plays';
import {expectSamePoint, getMove, getShot} from '../support/inspectPlay';

const BACKHAND_CORNER = createPoint(3.5, -11.5);
const CENTER_MARK = createPoint(0, -12.4);

// B runs to the corner for shot 2, and waits there for shot 4.
const crosscourtRally = [
  BACKHAND_CORNER,
  createPoint(-3, 11),
  BACKHAND_CORNER,
  createPoint(3, 11),
].reduce(
  (play, end, index) => addShot(play, {id: `shot-${index + 1}`, end}),
  createSinglesPlay(),
);
const moveToCorner = getMove(crosscourtRally, 'player-b', 0);

describe('a hitter who waited at the ball', () => {
  test('needs no move to it', () => {
    expect(findMove(crosscourtRally, 'player-b', 2)).toBeUndefined();
  });

  test.each([
    [
      'they are given a recovery move',
      () =>
        addMove(crosscourtRally, {
          playerId: 'player-b',
          end: CENTER_MARK,
          activeOrder: 1,
        }),
    ],
    [
      'their earlier move is re-aimed',
      () => movePathEnd(crosscourtRally, moveToCorner.id, CENTER_MARK),
    ],
    [
      'their earlier move is deleted',
      () => deletePath(crosscourtRally, moveToCorner.id),
    ],
    [
      'the step of their earlier move is deleted',
      () => deletePath(crosscourtRally, 'shot-1'),
    ],
  ])('still reaches it after %s', (_edit, applyEdit) => {
    const play = applyEdit();

    expect(isHitterInReach(play, getShot(play, 'shot-4'))).toBe(true);
  });

  test('can be sent away from it in the step before their shot', () => {
    const play = addMove(crosscourtRally, {
      playerId: 'player-b',
      end: CENTER_MARK,
      activeOrder: 2,
    });

    expectSamePoint(getMove(play, 'player-b', 2).end, CENTER_MARK);
  });
});

test('a deleted move to the ball is not drawn again', () => {
  const play = deletePath(crosscourtRally, moveToCorner.id);

  expect(findMove(play, 'player-b', 0)).toBeUndefined();
});
