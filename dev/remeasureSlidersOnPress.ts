/**
 * The web slider caches its x position until the next scroll event. The cached value is wrong
 * if the slider has moved since, or if that first measurement was skipped.
 */
export function remeasureSlidersOnPress(): void {
  document.addEventListener('pointerdown', ({ target }) => {
    const isSliderPress = target instanceof Element && target.closest('[role=slider]');
    if (isSliderPress) document.dispatchEvent(new Event('scroll'));
  });
}
