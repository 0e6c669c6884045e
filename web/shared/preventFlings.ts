/** Returns the `touch-action` that the nearest gesture detector around `element` has set. */
function getGestureTouchAction(element: Element): string | undefined {
  return element.closest<HTMLElement>('[style*="touch-action"]')?.style
    .touchAction;
}

/**
 * Chromium starts an invisible fling after a quick drag, even one that `touch-action` keeps from
 * scrolling, and swallows the next tap to stop it. Cancelling the drag's `touchmove` events
 * prevents the fling.
 */
export function preventFlings(): void {
  const handlePointerDown = ({
    target,
    clientX,
    clientY,
  }: PointerEvent): void => {
    if (!(target instanceof Element)) {
      return;
    }
    const touchAction = getGestureTouchAction(target);
    if (touchAction !== 'none' && touchAction !== 'pan-y') {
      return;
    }
    const cancelDrag = (event: Event): void => {
      const [touch] = (event as TouchEvent).touches;
      const isHorizontal =
        Math.abs(touch.clientX - clientX) > Math.abs(touch.clientY - clientY);
      if (event.cancelable && (touchAction === 'none' || isHorizontal)) {
        event.preventDefault();
      }
    };
    const controller = new AbortController();
    const {signal} = controller;
    target.addEventListener('touchmove', cancelDrag, {passive: false, signal});
    for (const type of ['pointerup', 'pointercancel']) {
      document.addEventListener(type, () => controller.abort(), {
        capture: true,
        signal,
      });
    }
  };
  document.addEventListener('pointerdown', handlePointerDown, {
    capture: true,
    passive: true,
  });
}
