import fc from 'fast-check';
import {interpolatePoint} from 'domain/geometry';
import {buildPatternPlay, PATTERNS} from 'domain/patterns';
import {addCue} from 'domain/play/edits';
import {MAX_CUE_LENGTH} from 'domain/play/limits';
import {getPathPointAt} from 'domain/play/pathProgress';
import {getPlayers, getShots} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import {buildTimeline, getPlayStateAt} from 'domain/playback/timeline';
import {layOutCues} from 'drawing/cueLayout';
import {getFractions} from 'drawing/curveFrame';
import {getPathHandles, HANDLE_RADIUS_DP} from 'drawing/handles';
import {TOKEN_RADII_DP} from 'drawing/pieces';
import {
  containsPoint,
  fitViewport,
  getNearestPointInRect,
  getSquareAround,
  isOverlapping,
  projectPoint,
} from 'drawing/viewport';
import {
  createEmptyPlay,
  createLargestPlay,
  createRallyPlay,
} from '../../factories/plays';
import {isInside, PHONE_VIEWPORT} from './inspectShapes';

const SMALL_VIEWPORT = fitViewport({width: 250, height: 370});
const LONG_TEXT = 'Stay low through the ball, then recover!';

const coordinate = fc.integer({min: 0, max: 100}).map(value => value / 100);
const positionArbitrary = fc.record({x: coordinate, y: coordinate});

function layOutText(text: string, viewport = PHONE_VIEWPORT) {
  const play = addCue(createEmptyPlay(), {text, position: {x: 0.5, y: 0.7}});
  return layOutCues(play, viewport)[0];
}

function findOverlappingPairs(play: Play) {
  const boxes = layOutCues(play, PHONE_VIEWPORT).map(({box}) => box);
  return boxes.flatMap((box, index) =>
    boxes.slice(index + 1).filter(other => isOverlapping(box, other)),
  );
}

/** Returns the texts of the visible labels that the ball or a player's center enters in playback. */
function findCrossedLabels(play: Play, mover: 'ball' | 'player'): string[] {
  const timeline = buildTimeline(play);
  const states = getFractions(200).map(fraction =>
    getPlayStateAt(timeline, fraction * timeline.durationMs),
  );
  return layOutCues(play, PHONE_VIEWPORT)
    .filter(({cueId, box}) =>
      states
        .filter(({cueOpacities}) => cueOpacities[cueId] === 1)
        .flatMap(({ball, players}) =>
          mover === 'ball' ? (ball?.position ?? []) : Object.values(players),
        )
        .some(point => containsPoint(box, projectPoint(PHONE_VIEWPORT, point))),
    )
    .map(({lines}) => lines.join(' '));
}

test('a short cue takes one line', () => {
  expect(layOutText('Pull them wide').lines).toEqual(['Pull them wide']);
});

test('a long cue takes two lines of similar length', () => {
  expect(layOutText(LONG_TEXT).lines).toEqual([
    'Stay low through the',
    'ball, then recover!',
  ]);
});

test('a cue without spaces wraps and loses nothing', () => {
  const text = '球'.repeat(MAX_CUE_LENGTH);
  const {lines} = layOutText(text);
  expect(lines).toHaveLength(2);
  expect(lines.join('')).toBe(text);
});

test('any label has at most two lines and stays inside a small surface', () => {
  const textArbitrary = fc.oneof(
    fc
      .string({
        unit: 'grapheme',
        minLength: 1,
        maxLength: MAX_CUE_LENGTH,
        size: 'max',
      })
      .map(text => `x${text}`),
    fc.constant('W'.repeat(MAX_CUE_LENGTH)),
  );
  fc.assert(
    fc.property(textArbitrary, positionArbitrary, (text, position) => {
      const [{lines, box}] = layOutCues(
        addCue(createEmptyPlay(), {text, position}),
        SMALL_VIEWPORT,
      );
      return lines.length <= 2 && isInside(box, SMALL_VIEWPORT.surface);
    }),
  );
});

test('a label anywhere in a rally keeps clear of players, handles and cue dots', () => {
  const rally = createRallyPlay();
  const focus = {status: 'stopped', activeOrder: 2, selectedId: null} as const;
  const obstacles = [
    ...getPlayers(rally).map(player =>
      getSquareAround(
        projectPoint(PHONE_VIEWPORT, player),
        TOKEN_RADII_DP.player,
      ),
    ),
    ...getPathHandles(rally, PHONE_VIEWPORT, focus).map(handle =>
      getSquareAround(handle, HANDLE_RADIUS_DP),
    ),
  ];
  fc.assert(
    fc.property(positionArbitrary, position => {
      const layouts = layOutCues(
        addCue(rally, {text: LONG_TEXT, position}),
        PHONE_VIEWPORT,
      );
      const dots = layouts.map(({dot}) => getSquareAround(dot, 4));
      return layouts.every(
        ({box}) =>
          ![...obstacles, ...dots].some(obstacle =>
            isOverlapping(box, obstacle),
          ),
      );
    }),
  );
});

test('no player of a pattern runs under a visible label', () => {
  expect(
    PATTERNS.flatMap(pattern =>
      findCrossedLabels(buildPatternPlay(pattern), 'player'),
    ),
  ).toEqual([]);
});

test('the ball does not fly over the label of a cue pinned to its shot', () => {
  const rally = createRallyPlay();
  const cued = getShots(rally).flatMap(shot =>
    getFractions(10).map(fraction =>
      addCue(rally, {
        text: 'Watch the ball',
        position: getPathPointAt(shot, fraction),
        pathId: shot.id,
      }),
    ),
  );
  expect(cued.flatMap(play => findCrossedLabels(play, 'ball'))).not.toContain(
    'Watch the ball',
  );
});

test('on a zoomed court, a visible dot has its label in view', () => {
  const visibleArea = PHONE_VIEWPORT.surface;
  const zoomed = {
    ...PHONE_VIEWPORT,
    surface: {
      x: -visibleArea.width,
      y: -visibleArea.height,
      width: 3 * visibleArea.width,
      height: 3 * visibleArea.height,
    },
  };
  fc.assert(
    fc.property(positionArbitrary, position => {
      const play = addCue(createEmptyPlay(), {text: LONG_TEXT, position});
      const [{dot, box}] = layOutCues(play, zoomed, visibleArea);
      fc.pre(containsPoint(visibleArea, dot));
      return isInside(box, visibleArea);
    }),
  );
});

test('four cues at one point keep clear of each other', () => {
  fc.assert(
    fc.property(positionArbitrary, position => {
      const play = [
        'Split step',
        'Stay low',
        'Recover',
        'Watch the toss',
      ].reduce(
        (current, text) => addCue(current, {text, position}),
        createRallyPlay(),
      );
      expect(findOverlappingPairs(play)).toEqual([]);
    }),
  );
});

test('where 30 labels cannot all fit, those of consecutive cues still keep clear', () => {
  const boxes = layOutCues(createLargestPlay(), PHONE_VIEWPORT).map(
    ({box}) => box,
  );
  expect(
    boxes.slice(1).filter((box, index) => isOverlapping(box, boxes[index])),
  ).toEqual([]);
});

test("on a small court, a leader does not cross another cue's label", () => {
  for (let height = 300; height <= 440; height += 10) {
    const viewport = fitViewport({width: 320, height});
    const [first, {dot, box}] = layOutCues(createRallyPlay(), viewport);
    const leaderMidpoint = interpolatePoint(
      dot,
      getNearestPointInRect(box, dot),
      0.5,
    );
    expect(isOverlapping(getSquareAround(leaderMidpoint, 1), first.box)).toBe(
      false,
    );
  }
});

test('panning moves every label with the court', () => {
  const play = createRallyPlay();
  const {surface} = PHONE_VIEWPORT;
  const panned = {
    ...PHONE_VIEWPORT,
    surface: {...surface, x: surface.x - 77.3},
  };
  const offsets = layOutCues(play, panned).map(
    ({box}, index) => box.x - layOutCues(play, PHONE_VIEWPORT)[index].box.x,
  );
  offsets.forEach(offset => expect(offset).toBeCloseTo(-77.3));
});
