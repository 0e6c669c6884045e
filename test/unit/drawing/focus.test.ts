import type {Play} from 'domain/play/types';
import {getVisiblePaths, type Focus} from 'drawing/focus';
import {getPathHandles} from 'drawing/handles';
import {
  createFootworkPlay,
  createLongestDrill,
  createPadelPlay,
} from '../../factories/playbackPlays';
import {createRallyPlay} from '../../factories/plays';
import {PHONE_VIEWPORT} from './inspectShapes';

const rally = createRallyPlay();

function buildFocus(overrides: Partial<Focus>): Focus {
  return {status: 'stopped', activeOrder: 2, selectedId: null, ...overrides};
}

function getShotIds(play: Play, focus: Focus) {
  const shots = getVisiblePaths(play, focus).filter(
    ({path}) => path.kind === 'shot',
  );
  return {
    full: shots.filter(({alpha}) => alpha === 1).map(({path}) => path.id),
    faded: shots.filter(({alpha}) => alpha < 1).map(({path}) => path.id),
  };
}

function getHandleNames(play: Play, focus: Focus) {
  return getPathHandles(play, PHONE_VIEWPORT, focus).map(
    ({pathId, kind}) => `${pathId} ${kind}`,
  );
}

describe('paths', () => {
  test('of a short stopped play are all at full strength', () => {
    expect(getShotIds(rally, buildFocus({})).faded).toEqual([]);
  });

  test('of a long stopped play fade outside the active step and its neighbours', () => {
    const {full, faded} = getShotIds(
      createLongestDrill(),
      buildFocus({activeOrder: 9}),
    );
    expect(full).toEqual(['feed-9', 'feed-10', 'feed-11']);
    expect(faded).toHaveLength(27);
  });

  test('in playback are faded before the current shot and hidden after it', () => {
    expect(
      getShotIds(rally, buildFocus({status: 'playing', activeOrder: 1})),
    ).toEqual({full: ['shot-2'], faded: ['shot-1']});
  });

  test('other than the selected one are dimmed', () => {
    expect(getShotIds(rally, buildFocus({selectedId: 'shot-1'})).full).toEqual([
      'shot-1',
    ]);
  });
});

describe('handles', () => {
  test("are on every shot of a short stopped play, the active step's on top", () => {
    expect(getHandleNames(rally, buildFocus({activeOrder: 0}))).toEqual([
      'shot-2 midpoint',
      'shot-3 midpoint',
      'shot-1 midpoint',
    ]);
  });

  test('are on the current shot only while paused', () => {
    expect(
      getHandleNames(rally, buildFocus({status: 'paused', activeOrder: 1})),
    ).toEqual(['shot-2 midpoint']);
  });

  test('are hidden during playback', () => {
    expect(getHandleNames(rally, buildFocus({status: 'playing'}))).toEqual([]);
  });

  test('number the moves of a step without a shot', () => {
    expect(
      getHandleNames(createFootworkPlay(), buildFocus({activeOrder: 0})),
    ).toEqual(['long-move midpoint', 'short-move midpoint']);
  });

  test("include a selected shot's end, bounce and rebound", () => {
    expect(
      getHandleNames(
        createPadelPlay(),
        buildFocus({activeOrder: 0, selectedId: 'lob'}),
      ),
    ).toEqual([
      'reply midpoint',
      'lob end',
      'lob bounce',
      'lob rebound',
      'lob midpoint',
    ]);
  });
});
