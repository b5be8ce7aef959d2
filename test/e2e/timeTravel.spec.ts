import AxeBuilder from '@axe-core/playwright';
import { expect, getButton, openAt, openTab, shown, test } from './fixtures';

const NOW_UTC = '2020-09-01T12:00:00Z';

async function openPanel(page, route = '/clock') {
  await openAt(page, route, NOW_UTC);
  await getButton(page, 'Time travel').click();
}

async function submitDate(page, text) {
  await shown(page, 'travel-status').click();
  await shown(page, 'travel-date').fill(text);
  await page.keyboard.press('Enter');
}

async function dragScrubberTo(page, fraction) {
  // Holds the time first: a tick during the web slider's measurement can invalidate its ref.
  await page.getByRole('slider').press('Home');
  // hover() waits for a stable layout, which the slider must have measured before a drag.
  await page.getByRole('slider').hover();
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + width / 4, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

test('check 2: Earth-second mode rollover', async ({ page }) => {
  await openPanel(page);
  await page.getByRole('radio', { name: 'Earth seconds' }).click();
  await dragScrubberTo(page, 1);
  await expect(shown(page, 'mean-time')).toHaveText('24:39:35');
  await getButton(page, 'Forward 1 min').click();
  await expect(shown(page, 'mean-time')).toHaveText('00:00:59');
});

test('the middle of the Orbit scrubber is the aphelion of Mars, at 1.666 AU', async ({ page }) => {
  await openPanel(page, '/orbit');
  await dragScrubberTo(page, 0.5);
  await expect(page.getByText('1.666 AU')).toBeVisible();
});

test('the scrubber follows the pointer after the preview panel has shifted the app', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openPanel(page, '/orbit');
  await getButton(page, 'Preview').click();
  await dragScrubberTo(page, 0.5);
  await expect(page.getByText('1.666 AU')).toBeVisible();
});

test('the scrubber responds to the keyboard', async ({ page }) => {
  await openPanel(page);
  await page.getByRole('slider').press('Home');
  await page.keyboard.press('ArrowRight');
  await expect(shown(page, 'mean-time')).toHaveText('00:15:00');
});

test('a typed date holds the clock at that instant', async ({ page }) => {
  await openPanel(page);
  await submitDate(page, '6 jan 2000');
  await page.clock.fastForward(5000);
  await expect(shown(page, 'mean-time')).toHaveText('23:59:39');
  await expect(shown(page, 'travel-status')).toHaveText(/Not live.*6 Jan 2000, 00:00 UTC/);
});

test('an ambiguous date is rejected and the typed text is kept', async ({ page }) => {
  await openPanel(page);
  await submitDate(page, '06/08/2012');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/June|Jun /);
  await expect(shown(page, 'travel-date')).toHaveValue('06/08/2012');
});

test('steps stop at the end of 2400', async ({ page }) => {
  await openPanel(page, '/orbit');
  await submitDate(page, '2400-12-30');
  await getButton(page, 'Forward 10 days').click();
  await expect(shown(page, 'travel-status')).toContainText('31 Dec 2400, 23:59 UTC');
});

test('a date after 2051 shows the accuracy warning', async ({ page }) => {
  await openPanel(page, '/orbit');
  await submitDate(page, '2052-01-01');
  await expect(page.getByText('Accuracy reduced')).toBeVisible();
});

test('tapping an alignment travels to it on both tabs', async ({ page }) => {
  await openAt(page, '/orbit', NOW_UTC);
  await shown(page, 'alignment').first().click();
  await expect(shown(page, 'distance-au')).toHaveText('0.419 AU');
  await openTab(page, 'Clock');
  await expect(shown(page, 'mean-time')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Not live · Opposition 13 Oct 2020/ }),
  ).toBeVisible();
});

test('Now returns to the live time', async ({ page }) => {
  await openPanel(page);
  await submitDate(page, '2000-01-06');
  await getButton(page, 'Now').click();
  await expect(shown(page, 'travel-status')).toHaveText(/^Live.*1 Sep 2020/);
});

test('a restart returns to the live time', async ({ page }) => {
  await openPanel(page);
  await submitDate(page, '2000-01-06');
  await page.reload();
  await getButton(page, 'Time travel').click();
  await expect(shown(page, 'travel-status')).toHaveText(/^Live.*1 Sep 2020/);
});

test('the Orbit tab has no accessibility violations during time travel', async ({ page }) => {
  await openAt(page, '/orbit', NOW_UTC);
  await shown(page, 'planet-jupiter').click();
  await shown(page, 'alignment').first().click();
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a typed date is read as UTC and shown with the local offset', async ({ page }) => {
    await openPanel(page);
    await submitDate(page, '2012-08-06 05:17:57');
    await expect(shown(page, 'travel-status')).toContainText('5 Aug 2012, 22:17 UTC-7');
  });
});
