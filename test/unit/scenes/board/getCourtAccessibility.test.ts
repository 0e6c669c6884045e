import type {AccessibilityActionEvent} from 'react-native';
import {getCourtAccessibility} from 'scenes/board/Court/getCourtAccessibility';
import {createRallyPlay} from '../../../factories/plays';
import {BoardSimulator} from './support/BoardSimulator';

const play = createRallyPlay();

function runAction(actionName: string, selectedId: string | null) {
  const board = new BoardSimulator(play);
  board.selectedId = selectedId;
  const props = getCourtAccessibility(board.snapshot, id => {
    board.selectedId = id;
  });
  const event = {nativeEvent: {actionName}} as AccessibilityActionEvent;
  props.onAccessibilityAction?.(event);
  return board.selectedId;
}

test('the court is named by its sport and contents', () => {
  const {snapshot} = new BoardSimulator(play);
  expect(getCourtAccessibility(snapshot, jest.fn())['aria-label']).toBe(
    'Tennis court. 2 players, 3 shots.',
  );
});

test.each([
  ['selectNext', null, 'player-a'],
  ['selectNext', 'player-a', 'player-b'],
  ['selectNext', 'approach', 'player-a'],
  ['selectPrevious', null, 'approach'],
  ['selectPrevious', 'player-b', 'player-a'],
])('%s from %s selects %s', (actionName, selectedId, expectedId) => {
  expect(runAction(actionName, selectedId)).toBe(expectedId);
});
