import {formatSeconds} from 'domain/playback/clock';
import {getMomentAt} from 'domain/playback/timeline';
import {getStepCaption} from 'drawing/scrubber';
import {createElement, setText} from './dom';
import {formatMessage, getStepName, messages} from './messages';
import type {PlayerController} from './PlayerController';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** Path data in a 24 × 24 box, matching the app's Material Design Icons. */
const ICONS = {
  play: 'M8 5v14l11-7z',
  pause: 'M6 5h4v14H6zM14 5h4v14h-4z',
  previous: 'M6 6h2v12H6zM9.5 12 18 6v12z',
  next: 'M16 6h2v12h-2zM6 6l8.5 6L6 18z',
  stop: 'M6 6h12v12H6z',
  loop: 'M17 17H7v-3l-4 4 4 4v-3h12v-6h-2zM7 7h10v3l4-4-4-4v3H5v6h2z',
};

function createIcon(name: keyof typeof ICONS): SVGSVGElement {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.setAttribute('aria-hidden', 'true');
  icon.classList.add(`icon-${name}`);
  path.setAttribute('d', ICONS[name]);
  icon.append(path);
  return icon;
}

function createReadout(controller: PlayerController): HTMLElement {
  const {timeline} = controller;
  const time = createElement('span', {'data-testid': 'playback-time'});
  const caption = createElement('strong');
  const suffix = formatMessage(messages.durationSuffix, {
    seconds: formatSeconds(timeline.durationMs),
  });
  controller.subscribe(({status, timeMs}) => {
    const {order} = getMomentAt(timeline, timeMs);
    const hasStarted = status === 'playing' || status === 'paused';
    setText(
      time,
      formatSeconds(Math.min(timeMs, timeline.durationMs)) + suffix,
    );
    setText(
      caption,
      hasStarted
        ? getStepCaption(order, getStepName(timeline.steps[order]))
        : '',
    );
  });
  return createElement('p', {class: 'readout'}, [time, caption]);
}

function createButtons(controller: PlayerController): HTMLElement {
  const createButton = (
    label: string,
    icons: (keyof typeof ICONS)[],
    onClick: () => void,
  ) => {
    const button = createElement(
      'button',
      {type: 'button', class: 'control', 'aria-label': label},
      icons.map(createIcon),
    );
    button.addEventListener('click', onClick);
    return button;
  };
  const previous = createButton(messages.previousShot, ['previous'], () =>
    controller.goToPreviousShot(),
  );
  const play = createButton(messages.play, ['play', 'pause'], () =>
    controller.togglePlaying(),
  );
  const next = createButton(messages.nextShot, ['next'], () =>
    controller.goToNextShot(),
  );
  const stop = createButton(messages.stop, ['stop'], () => controller.stop());
  const loop = createButton(messages.loop, ['loop'], () =>
    controller.toggleLoop(),
  );
  const speed = createButton(messages.speed, [], () => controller.cycleSpeed());
  const buttons = [previous, play, next, stop, loop, speed];
  play.classList.add('control-play');
  speed.classList.add('control-speed');
  loop.role = 'switch';

  controller.subscribe(state => {
    const isPlaying = state.status === 'playing';
    play.ariaLabel = isPlaying ? messages.pause : messages.play;
    play.classList.toggle('is-playing', isPlaying);
    loop.ariaChecked = String(state.isLooping);
    speed.ariaLabel = formatMessage(messages.speed, {speed: state.speed});
    setText(speed, formatMessage(messages.speedValue, {speed: state.speed}));
    // Unlike `disabled`, this keeps the keyboard focus on a Stop that was just pressed.
    stop.ariaDisabled = String(state.status === 'stopped');
    // A play without steps leaves its title card through Play, and then has nothing to control.
    for (const button of buttons) {
      button.disabled =
        controller.timeline.steps.length === 0 && state.status === 'stopped';
    }
  });
  return createElement('div', {class: 'controls'}, buttons);
}

/** Returns the time readout and the row of buttons. */
export function createControls(controller: PlayerController): HTMLElement[] {
  return [createReadout(controller), createButtons(controller)];
}
