// react-native-web has no system text size, so `?fontScale=2` emulates a phone's 200% setting.
import { Dimensions, type TextProps } from 'react-native';

const UNSCALED_TEXT_SELECTOR = '#root :is([dir], span, input):not([data-font-scale])';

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

function scaleText(element: HTMLElement, fontScale: number): void {
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
  if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
  element.dataset.fontScale = String(fontScale);
}

export function emulateFontScale(): void {
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));
  if (!fontScale) return;

  Dimensions.get('window').fontScale = fontScale;
  new MutationObserver(() => {
    // Children first, so that nested text does not inherit a size that is already scaled.
    const elements = [...document.querySelectorAll<HTMLElement>(UNSCALED_TEXT_SELECTOR)].reverse();
    for (const element of elements)
      scaleText(element, Math.min(fontScale, getMaxFontScale(element)));
  }).observe(document.body, { childList: true, subtree: true });
}
