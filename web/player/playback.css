/* The parts that the script creates. The scrubber's sizes match src/drawing/scrubber.ts. */

.stage {
  grid-area: stage;
  position: relative;
  overflow: hidden;
  border-radius: 24px;
  background: var(--panel-gradient);
  cursor: pointer;
}

.layer {
  position: absolute;
  width: 100%;
  height: 100%;
}

.stage:not([data-status='titleCard']) .title-card {
  visibility: hidden;
  opacity: 0;
}

@media (prefers-reduced-motion: no-preference) {
  .title-card {
    transition:
      opacity 250ms,
      visibility 250ms;
  }
}

.surface,
.landmark {
  position: absolute;
}

.landmark {
  width: 30px;
  height: 30px;
  margin: -15px;
}

.playback-bar {
  grid-area: bar;
  display: grid;
  grid-template:
    'scrubber scrubber' 44px
    'readout controls' auto
    'hint hint' auto / 84px 1fr;
  align-items: center;
  padding: 0 12px 12px;
  user-select: none;
  -webkit-user-select: none;
}

.scrubber {
  grid-area: scrubber;
}

.slider {
  position: relative;
  height: 44px;
  border-radius: 12px;
  cursor: pointer;
  touch-action: none;
}

.played {
  clip-path: inset(0 calc(100% - var(--progress)) 0 0);
}

.thumb {
  position: absolute;
  top: 8px;
  left: calc(var(--progress) - 4px);
  width: 8px;
  height: 36px;
  border: 1.5px solid var(--background);
  border-radius: 4px;
  background: var(--text);
}

.empty-track {
  border-radius: 9px;
  background: var(--control);
  color: var(--text-secondary);
  font-size: 12px;
  line-height: 24px;
  text-align: center;
}

.readout {
  grid-area: readout;
  display: grid;
  color: var(--text-secondary);
  font-size: 13px;
  white-space: nowrap;
}

.readout strong {
  color: var(--text);
  font:
    12px / 16px Nunito-ExtraBold,
    sans-serif;
}

.controls {
  grid-area: controls;
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: 2px;
}

.control {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--text);
  font:
    15px Nunito-ExtraBold,
    sans-serif;
  cursor: pointer;
  touch-action: manipulation;
}

.control svg {
  width: 26px;
  fill: currentcolor;
}

.control:active {
  opacity: 0.62;
}

.control:disabled,
.control[aria-disabled='true'] {
  opacity: 0.38;
  cursor: default;
}

.control[aria-checked='true'] {
  background: var(--text);
  color: var(--card);
}

.control-speed {
  background: var(--control);
}

.control-play {
  width: 54px;
  height: 54px;
  border-radius: 50%;
  background: var(--accent-gradient);
  box-shadow: var(--accent-shadow);
}

.control-play svg {
  width: 32px;
}

.control-play.is-playing .icon-play,
.control-play:not(.is-playing) .icon-pause,
.keyboard-hint {
  display: none;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

@media (max-width: 383px) {
  .playback-bar {
    grid-template:
      'scrubber readout' 44px
      'controls controls' auto
      'hint hint' auto / 1fr 84px;
    column-gap: 10px;
  }

  .readout {
    margin-top: 8px;
  }
}

@media (hover: hover) and (min-width: 640px) and (min-height: 600px) {
  .keyboard-hint {
    grid-area: hint;
    display: block;
    margin-top: 16px;
    color: var(--text-secondary);
    font-size: 13px;
    text-align: center;
  }
}
