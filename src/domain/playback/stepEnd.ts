import type {Step} from '../play/steps';

export function getStepEndMs(step: Step): number {
  'worklet';
  return step.startMs + step.durationMs;
}
