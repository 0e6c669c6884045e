import type {Play} from 'domain/play/types';
import {getStepCueTexts} from 'domain/playback/cueWindow';
import {getMomentAt} from 'domain/playback/timeline';
import {drawScrubber} from 'drawing/scrubber';
import {CanvasLayer} from './CanvasLayer';
import {createElement, observeSize, setText} from './dom';
import {formatMessage, getStepName, messages} from './messages';
import type {PlayerController} from './PlayerController';

function createSlider(play: Play, controller: PlayerController): HTMLElement {
  const {timeline} = controller;
  const unplayed = new CanvasLayer();
  const played = new CanvasLayer('played');
  const slider = createElement(
    'div',
    {
      class: 'slider',
      role: 'slider',
      tabindex: '0',
      'aria-label': messages.position,
      'aria-valuemin': '0',
      'aria-valuemax': String(timeline.steps.length),
    },
    [unplayed.element, played.element, createElement('div', {class: 'thumb'})],
  );

  observeSize(slider, size => {
    const style = getComputedStyle(slider);
    const layers = drawScrubber(play, timeline, {
      width: size.width,
      stepNames: timeline.steps.map(getStepName),
      trackColor: style.getPropertyValue('--control'),
      textColor: style.getPropertyValue('--text-secondary'),
    });
    unplayed.resize(size);
    played.resize(size);
    unplayed.paint(layers.unplayed);
    played.paint(layers.played);
  });

  const seekToPointer = ({clientX}: PointerEvent) => {
    const {left, width} = slider.getBoundingClientRect();
    controller.seek(((clientX - left) / width) * timeline.durationMs);
  };
  slider.addEventListener('pointerdown', event => {
    slider.setPointerCapture(event.pointerId);
    seekToPointer(event);
  });
  slider.addEventListener('pointermove', event => {
    if (slider.hasPointerCapture(event.pointerId)) {
      seekToPointer(event);
    }
  });
  return slider;
}

/** The segmented track, and a live region that announces each step with its cues. */
export function createScrubber(
  play: Play,
  controller: PlayerController,
): HTMLElement {
  const {timeline} = controller;
  if (timeline.steps.length === 0) {
    return createElement('p', {class: 'scrubber empty-track'}, [
      messages.link.empty,
    ]);
  }
  const slider = createSlider(play, controller);
  const announcement = createElement('p', {
    class: 'visually-hidden',
    role: 'status',
  });
  const descriptions = timeline.steps.map(step => {
    const summary = formatMessage(messages.step, {
      number: step.order + 1,
      stepCount: timeline.steps.length,
      name: getStepName(step),
    });
    return [summary, ...getStepCueTexts(play, step.order)].join('. ');
  });

  controller.subscribe(({status, timeMs}) => {
    const {order} = getMomentAt(timeline, timeMs);
    const hasStarted = status === 'playing' || status === 'paused';
    const progress = Math.min(1, timeMs / timeline.durationMs);
    slider.style.setProperty('--progress', `${progress * 100}%`);
    slider.ariaValueNow = String(hasStarted ? order + 1 : 0);
    slider.ariaValueText = descriptions[order];
    setText(announcement, hasStarted ? descriptions[order] : '');
  });
  return createElement('div', {class: 'scrubber'}, [slider, announcement]);
}
