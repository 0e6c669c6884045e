import type {Play} from 'domain/play/types';
import {getPlayStateAt} from 'domain/playback/timeline';
import {createMomentRenderer, type MomentRenderer} from 'drawing/moment';
import {drawTitleCard} from 'drawing/titleCard';
import {fitViewport} from 'drawing/viewport';
import {CanvasLayer} from './CanvasLayer';
import {createElement, observeSize} from './dom';
import {createLandmarks} from './landmarks';
import {formatMessage, messages} from './messages';
import type {PlayerController, PlayerState} from './PlayerController';

/** The court, under the title card until playback begins. A click plays or pauses. */
export function createStage(
  play: Play,
  shareName: string | null,
  controller: PlayerController,
  isMotionReduced: boolean,
): HTMLElement {
  const background = new CanvasLayer();
  const foreground = new CanvasLayer();
  const titleCard = new CanvasLayer('title-card');
  const layers = [background, foreground, titleCard];
  const landmarks = createLandmarks(play);
  const stage = createElement(
    'div',
    {
      class: 'stage',
      role: 'group',
      'aria-label': formatMessage(messages.animation, {title: play.title}),
    },
    [...layers.map(layer => layer.element), landmarks.surface],
  );
  titleCard.element.dataset.testid = 'title-card';
  let renderer: MomentRenderer | null = null;

  const render = ({status, timeMs}: PlayerState) => {
    stage.dataset.status = status;
    landmarks.update(getPlayStateAt(controller.timeline, timeMs));
    const moment =
      status === 'stopped'
        ? renderer?.drawOverview()
        : renderer?.drawMoment(timeMs);
    if (moment) {
      background.paint(moment.background);
      foreground.paint(moment.foreground);
    }
  };

  observeSize(stage, size => {
    const viewport = fitViewport(size);
    const {x, y} = viewport.surface;
    const caption = `${messages.sport[play.sport]} · ${messages.format[play.format]}`;
    renderer = createMomentRenderer(play, viewport, 'light', {isMotionReduced});
    landmarks.surface.style.inset = `${y}px ${x}px`;
    layers.forEach(layer => layer.resize(size));
    titleCard.paint(drawTitleCard({play, caption, shareName}, size));
    render(controller.state);
  });
  controller.subscribe(render);
  stage.addEventListener('click', () => controller.togglePlaying());
  return stage;
}
