import {addCue} from 'domain/play/edits';
import {getCueTime, setCueTime} from 'scenes/board/Inspector/cueTime';
import {createRallyPlay} from '../../../factories/plays';
import {getCue, getShot} from '../../domain/play/support/inspectPlay';

const play = addCue(createRallyPlay(), {
  id: 'timed',
  text: 'Recover',
  position: {x: 0.5, y: 0.9},
  timing: {order: 0, fraction: 0.5},
});

test('a pinned cue stays pinned at the start of its path', () => {
  const {startMs} = getShot(play, 'shot-3');
  const edited = setCueTime(play, getCue(play, 'cue-2'), startMs);
  expect(getCue(edited, 'cue-2')).toMatchObject({
    pathId: 'shot-3',
    timing: {order: 2, fraction: 0},
  });
});

test('an unpinned cue can be moved into another step', () => {
  const edited = setCueTime(play, getCue(play, 'timed'), 1500);
  expect(getCueTime(edited, getCue(edited, 'timed'))?.valueMs).toBe(1500);
});
