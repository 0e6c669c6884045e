function cancelEvent(event: Event): void {
  if (event.cancelable) {
    event.preventDefault();
  }
}

/**
 * Chromium starts an invisible fling after a quick drag, even where `touch-action` is `none`, and
 * swallows the next tap to stop it. Cancelling the drag's `touchmove` events prevents the fling.
 */
export function preventFlings(): void {
  document.addEventListener(
    'pointerdown',
    ({target}) => {
      if (
        target instanceof Element &&
        getComputedStyle(target).touchAction === 'none'
      ) {
        target.addEventListener('touchmove', cancelEvent, {passive: false});
      }
    },
    {capture: true, passive: true},
  );
}
