import type { Locator, Page } from '@playwright/test';
import { expect, openAt, shown, test } from './fixtures';

const MOVE_COUNT = 10;
const START_UTC = '2027-01-08T19:00:00Z';

test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

/** Drags one finger from the centre of `target`. Playwright's touchscreen can only tap. */
async function dragFinger(page: Page, target: Locator, deltaXPx: number, deltaYPx: number) {
  const { x, y, width, height } = await target.boundingBox();
  const cdpSession = await page.context().newCDPSession(page);
  for (let index = 0; index <= MOVE_COUNT; index++) {
    const fraction = index / MOVE_COUNT;
    await cdpSession.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + deltaXPx * fraction, y: y + height / 2 + deltaYPx * fraction },
      ],
    });
  }
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a tap selects a planet', async ({ page }) => {
  await openAt(page, '/clock', START_UTC);
  await shown(page, 'planet-venus').tap();
  await expect(page.getByRole('heading', { name: 'Venus' })).toBeVisible();
});

test('a drag to the end of the strip selects Neptune', async ({ page }) => {
  await openAt(page, '/orbit', START_UTC);
  await dragFinger(page, shown(page, 'planet-mars'), 175, 0);
  await expect(shown(page, 'planet-neptune')).toBeChecked();
});

test('a leftward swipe on the globe selects the next planet', async ({ page }) => {
  await openAt(page, '/clock', START_UTC);
  await dragFinger(page, shown(page, 'clock-globe'), -120, 0);
  await expect(shown(page, 'planet-jupiter')).toBeChecked();
});

test('an upward swipe on the globe scrolls the page', async ({ page }) => {
  await openAt(page, '/clock', START_UTC);
  await dragFinger(page, shown(page, 'clock-globe'), 0, -150);
  await expect(shown(page, 'planet-mars')).not.toBeInViewport();
});
