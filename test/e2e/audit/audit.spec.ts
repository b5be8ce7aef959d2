import AxeBuilder from '@axe-core/playwright';
import { solarDaySec, utcMsAtLocalDayCount } from '@/astronomy';
import { expect, openAt, openPausedAt, test } from '../fixtures';
import { FLOWS, LONG_MISSION_NAME, LONG_PRESET_LABEL } from './flows';
import { findClippedText, findSmallTargets } from './layoutChecks';

const START_UTC = '2027-01-08T19:00:00Z';
const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** The app bar and the Missions row truncate a user's text with an ellipsis by design. */
const TRUNCATABLE_TEXTS = [LONG_MISSION_NAME, LONG_PRESET_LABEL];

// Reduced motion, so that no check runs during a transition.
test.use({ contextOptions: { reducedMotion: 'reduce' }, actionTimeout: 30_000 });
test.describe.configure({ timeout: 240_000 });

for (const [flowName, runFlow] of Object.entries(FLOWS)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${flowName} has no WCAG 2.1 AA violation in the ${colorScheme} theme`, async ({
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      await openAt(page, '/clock', START_UTC);
      for await (const stateName of runFlow(page)) {
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .withTags(WCAG_AA_TAGS)
          .analyze();
        const descriptions = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect.soft(descriptions, stateName).toEqual([]);
      }
    });
  }

  test.describe('at 320 px', () => {
    test.use({ viewport: { width: 320, height: 640 } });

    test(`${flowName} has no touch target under 44 px`, async ({ page }) => {
      await openAt(page, '/clock', START_UTC);
      for await (const stateName of runFlow(page)) {
        expect.soft(await findSmallTargets(page), stateName).toEqual([]);
      }
    });

    for (const fontScale of [1, 2]) {
      test(`${flowName} clips no text at font scale ${fontScale}`, async ({ page }) => {
        await openAt(page, `/clock?fontScale=${fontScale}`, START_UTC);
        for await (const stateName of runFlow(page)) {
          const clippedTexts = await findClippedText(page);
          expect
            .soft(
              clippedTexts.filter((text) => !TRUNCATABLE_TEXTS.includes(text)),
              stateName,
            )
            .toEqual([]);
        }
      });
    }
  });
}

test('Mercury at 4222:27:59 fits 320 px at font scale 2', async ({ page }) => {
  const elapsedMs = ((4222 * 60 + 27) * 60 + 59.5) * 1000;
  const dayFraction = elapsedMs / (solarDaySec('mercury') * 1000);
  const utcMs = utcMsAtLocalDayCount('mercury', 56 + dayFraction, 0);
  await page.setViewportSize({ width: 320, height: 640 });
  await openPausedAt(page, '/clock?planet=mercury&fontScale=2', new Date(utcMs).toISOString());
  await page.getByRole('radio', { name: 'Earth seconds' }).click();
  await expect(page.getByTestId('mean-time')).toHaveText('4222:27:59');
  expect(await findClippedText(page)).toEqual([]);
});

test('check 11: No network', async ({ page, context }) => {
  // A browser downloads SQLite on first use; a phone has it in the app binary.
  await openAt(page, '/timer', START_UTC);
  await expect(page.getByTestId('preset-add')).toBeVisible();
  // Chromium itself reloads the tab's icon after each change of URL.
  await page.locator('link[rel=icon]').evaluate((link) => link.setAttribute('href', 'data:,'));
  await context.setOffline(true);
  const requestedUrls: string[] = [];
  context.on('request', (request) => requestedUrls.push(request.url()));

  for (const runFlow of Object.values(FLOWS)) {
    for await (const stateName of runFlow(page)) expect(requestedUrls, stateName).toEqual([]);
  }
});
