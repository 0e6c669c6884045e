import type {Play} from 'domain/play/types';
import {collapseCrowdedCues} from 'drawing/cueCrowding';
import {layOutCues} from 'drawing/cueLayout';
import type {Focus} from 'drawing/focus';
import {isOverlapping} from 'drawing/viewport';
import {createLargestPlay, createRallyPlay} from '../../factories/plays';
import {PHONE_VIEWPORT} from './inspectShapes';

const crowdedPlay = createLargestPlay();

function getLabelledCues(play: Play, overrides: Partial<Focus> = {}) {
  const focus: Focus = {
    status: 'stopped',
    activeOrder: 0,
    selectedId: null,
    ...overrides,
  };
  return collapseCrowdedCues(
    play,
    layOutCues(play, PHONE_VIEWPORT),
    focus,
  ).filter(({lines}) => lines.length > 0);
}

test('cues that have room keep their labels', () => {
  expect(getLabelledCues(createRallyPlay())).toHaveLength(2);
});

test('no two labels overlap on a crowded board', () => {
  const boxes = getLabelledCues(crowdedPlay).map(({box}) => box);
  expect(
    boxes.filter(box =>
      boxes.some(other => other !== box && isOverlapping(box, other)),
    ),
  ).toEqual([]);
});

test("the active step's cue keeps its label", () => {
  const activeOrder = crowdedPlay.paths[29].order;
  expect(
    getLabelledCues(crowdedPlay, {activeOrder}).map(({cueId}) => cueId),
  ).toContain('cue-30');
});

test('a selected cue keeps its label far from the active step', () => {
  expect(
    getLabelledCues(crowdedPlay, {selectedId: 'cue-30'}).map(
      ({cueId}) => cueId,
    ),
  ).toContain('cue-30');
});

test('playback keeps every label', () => {
  expect(getLabelledCues(crowdedPlay, {status: 'playing'})).toHaveLength(30);
});
