import {addCue, deletePiece} from 'domain/play/edits';
import type {Play} from 'domain/play/types';
import {buildTimeline} from 'domain/playback/timeline';
import type {PathShape} from 'drawing/displayList';
import {drawScrubber} from 'drawing/scrubber';
import {
  createFootworkPlay,
  createLongestDrill,
} from '../../factories/playbackPlays';
import {createRallyPlay} from '../../factories/plays';
import {getPathBounds, getTexts} from './inspectShapes';

function drawTrack(play: Play, width: number) {
  const timeline = buildTimeline(play);
  const stepNames = timeline.steps.map(() => 'Topspin');
  return drawScrubber(play, timeline, {
    width,
    stepNames,
    trackColor: '#EEEEEE',
    textColor: '#555555',
  }).unplayed;
}

test('a wide segment shows its number and name', () => {
  expect(getTexts(drawTrack(createRallyPlay(), 360))).toEqual([
    '1 · Topspin',
    '2 · Topspin',
    '3 · Topspin',
  ]);
});

test('a narrow segment shows only its number', () => {
  expect(getTexts(drawTrack(createRallyPlay(), 150))).toEqual(['1', '2', '3']);
});

test('segments too narrow for their numbers have none', () => {
  expect(getTexts(drawTrack(createLongestDrill(), 360))).toEqual([]);
});

test('a timed cue has a tick at its time', () => {
  const play = addCue(deletePiece(createFootworkPlay(), 'cue'), {
    text: 'Now',
    position: {x: 0.5, y: 0.5},
    timing: {order: 0, fraction: 0.25},
  });
  const tick = drawTrack(play, 300).at(-1) as PathShape;
  const {x, width} = getPathBounds(tick.d);
  expect(x + width / 2).toBeCloseTo(75);
});
