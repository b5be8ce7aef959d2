import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE_PX = 44;
const CONTROL_SELECTOR = 'button, input, [role=button], [role=radio], [role=tab], [role=slider]';

/** Describes each visible control under 44 px. The strip's eight planets may be narrower. */
export function findSmallTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSizePx) =>
        controls.flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          const isStripPlanet = control.dataset.testid?.startsWith('planet-');
          const sizePx = Math.round(isStripPlanet ? height : Math.min(width, height));
          const name = control.ariaLabel ?? control.textContent;
          return sizePx < minSizePx ? [`${name}: ${width} × ${height}`] : [];
        }),
      MIN_TARGET_SIZE_PX,
    );
}

/** Returns each text with a word outside an ancestor that clips it and cannot scroll to it. */
export function findClippedText(page: Page) {
  return page.locator('#root').evaluate((root) => {
    const TOLERANCE_X_PX = 1;
    // A word's box includes the font's empty ascent and descent.
    const TOLERANCE_Y_RATIO = 0.15;

    function isClipped(wordBounds: DOMRect, parent: Element | null) {
      let isScrollable = false;
      for (let ancestor = parent; ancestor; ancestor = ancestor.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(ancestor);
        const { left, right, top, bottom } = ancestor.getBoundingClientRect();
        isScrollable ||= overflowY === 'auto';
        const overflowXPx = Math.max(left - wordBounds.left, wordBounds.right - right);
        const overflowYPx = Math.max(top - wordBounds.top, wordBounds.bottom - bottom);
        if (overflowX === 'hidden' && overflowXPx > TOLERANCE_X_PX) return true;
        if (
          overflowY === 'hidden' &&
          !isScrollable &&
          overflowYPx > TOLERANCE_Y_RATIO * wordBounds.height
        )
          return true;
      }
      return false;
    }

    function hasClippedWord(textNode: Node) {
      return [...textNode.textContent!.matchAll(/\S+/g)].some((match) => {
        const range = document.createRange();
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + match[0].length);
        return [...range.getClientRects()].some((rect) => isClipped(rect, textNode.parentElement));
      });
    }

    const clippedTexts: string[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      if (hasClippedWord(walker.currentNode)) clippedTexts.push(walker.currentNode.textContent!);
    }
    return clippedTexts;
  });
}
