import type {Haptics} from 'services/Haptics';

/** Dispatches a `haptic` event on the window, with the kind as its `detail`. */
export function createHaptics(): Haptics {
  return {
    trigger: kind =>
      window.dispatchEvent(new CustomEvent('haptic', {detail: kind})),
  };
}
