import type {Step} from 'domain/play/steps';
import type {Play} from 'domain/play/types';
import {getStepCueTexts} from 'domain/playback/cueWindow';
import {translate} from 'i18n';

export function getStepName({shot}: Step): string {
  return translate(
    shot ? `common.shotType.${shot.shotType}` : 'playback.footwork',
  );
}

/** Returns what a screen reader says for step `order`: its number, its name and its cues. */
export function describeStep(play: Play, steps: Step[], order: number): string {
  const summary = translate('playback.step', {
    number: order + 1,
    stepCount: steps.length,
    name: getStepName(steps[order]),
  });
  return [summary, ...getStepCueTexts(play, order)].join('. ');
}
