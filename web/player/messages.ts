import type {Step} from 'domain/play/steps';
import {common} from 'i18n/en/common';
import {playback} from 'i18n/en/playback';

// The app's texts are read directly, because its translation library alone exceeds this page's size budget.
export const messages = {
  ...playback,
  sport: common.sport,
  format: common.format,
};

/** Fills each `%{name}` of `message`. */
export function formatMessage(
  message: string,
  values: Record<string, string | number>,
): string {
  return message.replace(/%\{(\w+)\}/g, (_, name: string) =>
    String(values[name]),
  );
}

export function getStepName({shot}: Step): string {
  return shot ? common.shotType[shot.shotType] : playback.footwork;
}
