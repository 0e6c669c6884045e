import {fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {usePlayback} from 'components/playback/usePlayback';
import {PlaybackBar} from 'components/PlaybackBar';
import type {Play} from 'domain/play/types';
import {createRallyPlay, createSinglesPlay} from '../../factories/plays';

function Bar({play}: {play: Play}) {
  return <PlaybackBar playback={usePlayback(play)} />;
}

function getSlider() {
  return screen.getByRole('slider', {name: 'Playback position'});
}

function adjustSlider(actionName: 'increment' | 'decrement') {
  return fireEvent(getSlider(), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}

test('a screen reader adjusts the scrubber step by step', async () => {
  await render(<Bar play={createRallyPlay()} />);
  await adjustSlider('increment');
  await adjustSlider('increment');
  expect(getSlider()).toHaveAccessibilityValue({text: 'Step 2 of 3: Flat'});
  await adjustSlider('decrement');
  expect(getSlider()).toHaveAccessibilityValue({now: 1});
});

test('a step is announced with its cues', async () => {
  await render(<Bar play={createRallyPlay()} />);
  await fireEvent.press(screen.getByRole('button', {name: 'Next shot'}));
  expect(
    jest.mocked(AccessibilityInfo).announceForAccessibility.mock.lastCall,
  ).toEqual(['Step 1 of 3: Slice. Pull them wide']);
});

test('a play without paths says what to do and cannot be played', async () => {
  await render(<Bar play={createSinglesPlay()} />);
  expect(
    screen.getByText('Draw a shot or a move to play it'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Play'})).toBeDisabled();
});
