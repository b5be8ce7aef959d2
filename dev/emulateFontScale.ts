// react-native-web has no system text size, so `?fontScale=2` emulates a phone's 200% setting.
import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir], input';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** The DOM does not carry `allowFontScaling` or `maxFontSizeMultiplier`; the React tree does. */
function getMaxFontScale(element: Element): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

export function emulateFontScale(): void {
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));
  if (!fontScale) return;

  Dimensions.get('window').fontScale = fontScale;
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(`#root :is(${TEXT_SELECTOR})`)) {
      const isNestedText = element.parentElement?.closest(TEXT_SELECTOR);
      if (isNestedText || element.style.zoom) continue;
      element.style.zoom = String(Math.min(fontScale, getMaxFontScale(element)));
    }
  }).observe(document.body, { childList: true, subtree: true });
}
