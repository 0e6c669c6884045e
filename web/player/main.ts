import './player.css';
import {normalizePlay} from 'domain/play/normalizePlay';
import type {Play} from 'domain/play/types';
import {buildTimeline} from 'domain/playback/timeline';
import {FONT_FAMILIES} from 'drawing/displayList';
import {createControls} from './controls';
import {createElement, getElement} from './dom';
import {listenToKeyboard} from './keyboard';
import {messages} from './messages';
import {PlayerController} from './PlayerController';
import {createScrubber} from './scrubber';
import {createStage} from './stage';

/** The server has validated the play and written every optional field, but has not normalized it. */
interface ShareData {
  playJson: Play;
  shareName: string | null;
}

/** A canvas does not repaint when a font arrives. A font that fails leaves the system's. */
async function loadFonts(text: string): Promise<void> {
  const {bold, extraBold, black} = FONT_FAMILIES;
  await Promise.allSettled(
    [bold, extraBold, black].map(family =>
      document.fonts.load(`12px ${family}`, text),
    ),
  );
}

async function startPlayer(): Promise<void> {
  const shareJson = getElement('share-data').textContent;
  const {playJson, shareName} = JSON.parse(shareJson) as ShareData;
  const play = normalizePlay(playJson);
  const isMotionReduced = matchMedia(
    '(prefers-reduced-motion: reduce)',
  ).matches;
  const controller = new PlayerController(buildTimeline(play));

  const labels = play.pieces.map(piece => piece.label);
  await loadFonts([play.title, play.situation, shareName, ...labels].join(' '));

  getElement('player').append(
    createStage(play, shareName, controller, isMotionReduced),
    createElement('div', {class: 'playback-bar'}, [
      createScrubber(play, controller),
      ...createControls(controller),
      createElement('p', {class: 'keyboard-hint'}, [
        messages.link.keyboardHint,
      ]),
    ]),
  );
  listenToKeyboard(controller);
  document.addEventListener('visibilitychange', () => controller.pause());
  if (!isMotionReduced) {
    controller.startAfterTitleCard();
  }
}

void startPlayer();
