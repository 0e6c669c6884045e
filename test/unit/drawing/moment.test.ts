import {setPlayerLabel, setShotType} from 'domain/play/edits';
import {SHOT_TYPES} from 'domain/play/types';
import {getPlayStateAt} from 'domain/playback/timeline';
import {COLORS} from 'drawing/colors';
import type {DisplayList} from 'drawing/displayList';
import {createMomentRenderer} from 'drawing/moment';
import {projectPoint} from 'drawing/viewport';
import {createRallyPlay} from '../../factories/plays';
import {checkRandomPlays} from '../domain/playback/checkRandomPlays';
import {
  findInvalidShapes,
  getPathBounds,
  getTexts,
  PHONE_VIEWPORT,
} from './inspectShapes';

const rally = createRallyPlay();
const {timeline, drawMoment, drawOverview} = createMomentRenderer(
  rally,
  PHONE_VIEWPORT,
  'light',
);

function getBallBounds(shapes: DisplayList) {
  const [d] = shapes.flatMap(shape =>
    shape.kind === 'path' && shape.fill === COLORS.ball && shape.stroke
      ? [shape.d]
      : [],
  );
  return getPathBounds(d);
}

test('the ball is drawn where the timeline says', () => {
  const {x, y, width, height} = getBallBounds(drawMoment(1400).foreground);
  const expected = projectPoint(
    PHONE_VIEWPORT,
    getPlayStateAt(timeline, 1400).ball!.position,
  );
  expect(x + width / 2).toBeCloseTo(expected.x, 1);
  expect(y + height / 2).toBeCloseTo(expected.y, 1);
});

test('the ball grows during a lob', () => {
  const lob = createMomentRenderer(
    setShotType(rally, 'shot-1', 'lob'),
    PHONE_VIEWPORT,
    'light',
  );
  const getWidthAt = (timeMs: number) =>
    getBallBounds(lob.drawMoment(timeMs).foreground).width;
  expect(getWidthAt(350)).toBeGreaterThan(1.7 * getWidthAt(0));
});

test('each shot type has its own stroke', () => {
  const backgrounds = SHOT_TYPES.map(shotType => {
    const paths = rally.paths.map(path =>
      path.kind === 'shot' ? {...path, shotType} : path,
    );
    return JSON.stringify(
      createMomentRenderer(
        {...rally, paths},
        PHONE_VIEWPORT,
        'light',
      ).drawMoment(0).background,
    );
  });
  expect(new Set(backgrounds).size).toBe(SHOT_TYPES.length);
});

test('the background keeps its identity within a step, and only there', () => {
  expect(drawMoment(100).background).toBe(drawMoment(600).background);
  expect(drawMoment(100).background).not.toBe(drawMoment(1400).background);
});

test('in playback, players are drawn over cues', () => {
  expect(getTexts(drawMoment(1400).foreground)).toEqual([
    'Pull them wide',
    'A',
    'B',
  ]);
});

test('a cue is drawn only once it has appeared', () => {
  expect(getTexts(drawMoment(0).foreground)).toEqual(['A', 'B']);
  expect(getTexts(drawMoment(1400).foreground)).toContain('Pull them wide');
});

test('the overview shows every cue', () => {
  expect(getTexts(drawOverview().foreground)).toEqual([
    'A',
    'B',
    'Pull them wide',
    'Open court',
  ]);
});

test('a long player label becomes initials with a name tag', () => {
  const play = setPlayerLabel(rally, 'player-a', 'ana maría');
  const {foreground} = createMomentRenderer(
    play,
    PHONE_VIEWPORT,
    'light',
  ).drawMoment(0);
  expect(getTexts(foreground)).toEqual(['AM', 'ana maría', 'B']);
});

test('reduced motion omits the tail', () => {
  const reduced = createMomentRenderer(rally, PHONE_VIEWPORT, 'light', {
    isMotionReduced: true,
  });
  expect(reduced.drawMoment(200).foreground).toHaveLength(
    drawMoment(200).foreground.length - 1,
  );
});

test('any play at any time gives shapes that every renderer accepts', () => {
  checkRandomPlays(play => {
    const renderer = createMomentRenderer(play, PHONE_VIEWPORT, 'dark');
    const moments = [0, 0.37, 1].map(fraction =>
      renderer.drawMoment(fraction * renderer.timeline.durationMs),
    );
    for (const {background, foreground} of [
      ...moments,
      renderer.drawOverview(),
    ]) {
      expect(findInvalidShapes([...background, ...foreground])).toEqual([]);
    }
  });
});
