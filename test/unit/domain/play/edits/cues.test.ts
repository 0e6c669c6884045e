import {
  addCue,
  addMove,
  addShot,
  deletePath,
  moveCue,
  reshapePath,
  setCueText,
  setCueTiming,
  setPathDuration,
} from 'domain/play/edits';
import {getPathPointAt} from 'domain/play/pathProgress';
import {findCue} from 'domain/play/records';
import {
  createPoint,
  createRallyPlay,
  createSinglesPlay,
} from '../../../../factories/plays';
import {
  expectSamePoint,
  getCue,
  getMove,
  getShot,
} from '../support/inspectPlay';

const rally = createRallyPlay();
const POSITION = createPoint(6, 3);
const UNPIN_METERS = 1.5;

describe('a pinned cue', () => {
  const position = getPathPointAt(getShot(rally, 'shot-2'), 0.5);
  const play = addCue(rally, {
    id: 'cue',
    text: 'Deep',
    pathId: 'shot-2',
    position,
  });

  test('appears when the ball reaches its point', () => {
    expect(getCue(play, 'cue').timing).toEqual({order: 1, fraction: 0.5});
  });

  test('on a move appears when the eased player reaches its point', () => {
    const onMove = getPathPointAt(getMove(rally, 'player-a', 2), 0.25);

    const {timing} = getCue(
      addCue(rally, {
        id: 'cue',
        text: 'Go',
        pathId: 'approach',
        position: onMove,
      }),
      'cue',
    );

    expect(timing?.fraction).toBeCloseTo(0.25, 3);
  });

  test('follows a reshape', () => {
    expectSamePoint(
      getCue(reshapePath(play, 'shot-2', POSITION), 'cue'),
      POSITION,
    );
  });

  test('slides along its path', () => {
    const point = getPathPointAt(getShot(play, 'shot-2'), 0.8);

    const cue = getCue(
      moveCue(play, 'cue', {...point, x: point.x + 0.02}, UNPIN_METERS),
      'cue',
    );

    expect(cue.pathId).toBe('shot-2');
    expect(cue.timing?.fraction).toBeCloseTo(0.8, 1);
  });

  test('pulled away is unpinned and keeps its moment', () => {
    expect(
      getCue(moveCue(play, 'cue', POSITION, UNPIN_METERS), 'cue'),
    ).toMatchObject({
      ...POSITION,
      pathId: null,
      timing: {order: 1, fraction: 0.5},
    });
  });

  test('stays on court, unpinned, when its path is deleted', () => {
    const cue = getCue(deletePath(play, 'shot-2'), 'cue');

    expectSamePoint(cue, position);
    expect(cue).toMatchObject({pathId: null, timing: {order: 1, fraction: 0}});
  });

  test('slides when retimed within its step', () => {
    expectSamePoint(
      getCue(setCueTiming(play, 'cue', {order: 1, fraction: 1}), 'cue'),
      getShot(play, 'shot-2').end,
    );
  });

  test('is unpinned when made always visible', () => {
    expect(getCue(setCueTiming(play, 'cue', null), 'cue')).toMatchObject({
      pathId: null,
      timing: null,
    });
  });

  test('on the shorter of two moves keeps its moment when unpinned', () => {
    let footwork = addMove(createSinglesPlay(), {
      id: 'short',
      playerId: 'player-a',
      end: createPoint(0, 8),
    });
    footwork = addMove(footwork, {
      id: 'long',
      playerId: 'player-b',
      end: createPoint(0, -8),
    });
    footwork = setPathDuration(
      setPathDuration(footwork, 'short', 1000),
      'long',
      2000,
    );
    footwork = addCue(footwork, {
      id: 'cue',
      text: 'Stop',
      pathId: 'short',
      position: createPoint(0, 7),
    });

    expect(
      getCue(moveCue(footwork, 'cue', POSITION, UNPIN_METERS), 'cue').timing,
    ).toEqual({order: 0, fraction: 0.5});
  });
});

describe('a timed cue', () => {
  const play = addCue(rally, {
    id: 'cue',
    text: 'Now',
    position: POSITION,
    timing: {order: 2, fraction: 0.4},
  });

  test('is renumbered when an earlier step is deleted', () => {
    expect(getCue(deletePath(play, 'shot-1'), 'cue').timing).toEqual({
      order: 1,
      fraction: 0.4,
    });
  });

  test('is renumbered when an earlier step is inserted', () => {
    expect(
      getCue(addShot(play, {activeOrder: 0, end: createPoint(0, 9)}), 'cue')
        .timing,
    ).toEqual({order: 3, fraction: 0.4});
  });

  test('becomes always visible when no step is left', () => {
    expect(
      getCue(['shot-1', 'shot-2', 'shot-3'].reduce(deletePath, play), 'cue')
        .timing,
    ).toBeNull();
  });
});

describe('cue text', () => {
  test('that is blank adds no cue', () => {
    expect(addCue(rally, {text: '  ', position: POSITION})).toBe(rally);
  });

  test('that is cleared deletes the cue', () => {
    expect(findCue(setCueText(rally, 'cue-1', ''), 'cue-1')).toBeUndefined();
  });

  test('is truncated to 40 code points', () => {
    expect(
      getCue(setCueText(rally, 'cue-1', '🎾'.repeat(41)), 'cue-1').label,
    ).toBe('🎾'.repeat(40));
  });
});
