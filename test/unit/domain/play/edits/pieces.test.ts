import {isHitterInReach} from 'domain/play/ball';
import {
  addShot,
  deletePiece,
  movePiece,
  setPlayerLabel,
  setPlayerTeam,
} from 'domain/play/edits';
import {findMove, getShots} from 'domain/play/records';
import {
  addPlayers,
  createEmptyPlay,
  createPoint,
  createRallyPlay,
  createSinglesPlay,
} from '../../../../factories/plays';
import {
  expectSamePoint,
  getMove,
  getPiece,
  getShot,
} from '../support/inspectPlay';

describe('a player', () => {
  test('takes team and label from the side of the net', () => {
    expect(createSinglesPlay().pieces).toMatchObject([
      {team: 'A', label: 'A'},
      {team: 'B', label: 'B'},
    ]);
  });

  test('in doubles takes the first unused number', () => {
    const play = addPlayers(createEmptyPlay({format: 'doubles'}), {
      first: [1, 9],
      second: [-1, 4],
      third: [1, -9],
    });

    const replaced = addPlayers(deletePiece(play, 'first'), {fourth: [2, 9]});

    expect(replaced.pieces.map(piece => piece.label)).toEqual([
      'A2',
      'B1',
      'A1',
    ]);
  });

  test('moved across the net changes team and default label', () => {
    expect(
      getPiece(
        movePiece(createSinglesPlay(), 'player-b', createPoint(-2, 4)),
        'player-b',
      ),
    ).toMatchObject({team: 'A', label: 'A2'});
  });

  test('keeps a typed label when the team changes', () => {
    const named = setPlayerLabel(createSinglesPlay(), 'player-a', ' Ana ');

    expect(
      getPiece(setPlayerTeam(named, 'player-a', 'B'), 'player-a'),
    ).toMatchObject({team: 'B', label: 'Ana'});
  });

  test('cannot be given a blank label', () => {
    const play = createSinglesPlay();

    expect(setPlayerLabel(play, 'player-a', ' ')).toBe(play);
  });
});

describe('a player dropped after the shots were drawn', () => {
  const withoutB = deletePiece(createRallyPlay(), 'player-b');
  const withoutA = deletePiece(createRallyPlay(), 'player-a');

  test('runs to hit the replies on their side that have no hitter', () => {
    const play = addPlayers(withoutB, {receiver: [2, -12]});

    expect(getShot(play, 'shot-2').fromPieceId).toBe('receiver');
    expect(isHitterInReach(play, getShot(play, 'shot-2'))).toBe(true);
  });

  test('takes no shot on the other side', () => {
    const play = addPlayers(withoutB, {partner: [-2, 4]});

    expect(getShot(play, 'shot-2').fromPieceId).toBeNull();
  });

  test('takes a feed within reach', () => {
    const play = addPlayers(withoutA, {server: [1, 12.5]});

    expect(getShot(play, 'shot-1').fromPieceId).toBe('server');
  });

  test('leaves a feed beyond reach', () => {
    const play = addPlayers(withoutA, {volleyer: [-2, 4]});

    expect(getShot(play, 'shot-1').fromPieceId).toBeNull();
  });
});

describe('moving the start of a player', () => {
  test('moves the start of their first move and of their serve', () => {
    const position = createPoint(3, 12.6);

    const play = movePiece(createRallyPlay(), 'player-a', position);

    expectSamePoint(getMove(play, 'player-a', 1).start, position);
    expect(isHitterInReach(play, getShot(play, 'shot-1'))).toBe(true);
  });

  test('away from a ball that they hit gives them a move to it', () => {
    const toReceiver = addShot(createSinglesPlay(), {
      end: createPoint(-4, -12.4),
    });
    const replied = addShot(toReceiver, {id: 'reply', end: createPoint(0, 9)});

    const play = movePiece(replied, 'player-b', createPoint(2, -12));

    expect(isHitterInReach(play, getShot(play, 'reply'))).toBe(true);
  });

  test('clamps to the surface', () => {
    expect(
      getPiece(
        movePiece(createSinglesPlay(), 'player-a', {x: -3, y: 7}),
        'player-a',
      ),
    ).toMatchObject({x: 0, y: 1});
  });

  test('to NaN throws instead of corrupting the play', () => {
    expect(() =>
      movePiece(createSinglesPlay(), 'player-a', {x: NaN, y: 0.9}),
    ).toThrow(RangeError);
  });
});

describe('deleting a player', () => {
  test('removes their moves and keeps their shots', () => {
    const play = deletePiece(createRallyPlay(), 'player-a');

    expect(findMove(play, 'player-a', 1)).toBeUndefined();
    expect(getShots(play).map(shot => shot.fromPieceId)).toEqual([
      null,
      'player-b',
      null,
    ]);
  });

  test('who holds the first ball passes it on', () => {
    expect(
      deletePiece(createSinglesPlay(), 'player-a').pendingFeed?.pieceId,
    ).toBe('player-b');
  });
});
