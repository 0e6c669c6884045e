import type {Point} from 'domain/geometry';
import {getPlayers} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import type {PlayState} from 'domain/playback/timeline';
import {createElement} from './dom';
import {formatMessage, messages} from './messages';

export interface Landmarks {
  /** The caller gives it the box of the 0 to 1 surface. */
  surface: HTMLElement;
  update: (state: PlayState) => void;
}

function createLandmark(testId: string, label: string): HTMLElement {
  return createElement('div', {
    class: 'landmark',
    role: 'img',
    'aria-label': label,
    'data-testid': testId,
  });
}

function moveLandmark(landmark: HTMLElement, position?: Point): void {
  landmark.hidden = position === undefined;
  if (position) {
    landmark.style.left = `${position.x * 100}%`;
    landmark.style.top = `${position.y * 100}%`;
  }
}

/** Transparent elements over the ball and players, which a screen reader cannot find on a canvas. */
export function createLandmarks(play: Play): Landmarks {
  const ball = createLandmark('ball', messages.link.ball);
  const players = getPlayers(play).map(({id, label}) => ({
    id,
    landmark: createLandmark(
      `player-${label}`,
      formatMessage(messages.link.player, {label}),
    ),
  }));
  return {
    surface: createElement(
      'div',
      {class: 'surface', 'data-testid': 'court-surface'},
      [...players.map(({landmark}) => landmark), ball],
    ),
    update: state => {
      moveLandmark(ball, state.ball?.position);
      players.forEach(({id, landmark}) =>
        moveLandmark(landmark, state.players[id]),
      );
    },
  };
}
