// Writes the README's screenshots. Playwright's runner provides the server and the browser.
import { test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const START_UTC = '2027-01-08T12:40:00Z';
const ANIMATION_DELAY_MS = 1500;

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}`, quality: 88 });
}

test.beforeEach(({ page }) => page.clock.install({ time: START_UTC }));

test('Clock', async ({ page }) => {
  await page.goto('/clock');
  await saveScreenshot(page, 'clock.jpg');
});

test('Orbit', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/orbit?planet=mercury');
  await saveScreenshot(page, 'orbit.jpg');
});

test('Timer', async ({ page }) => {
  await page.goto('/timer/presets/new');
  await page.getByRole('radio', { name: 'Jupiter', exact: true }).click();
  await page.getByTestId('preset-label').fill('Deep work');
  await page.getByTestId('session-start').click();
  await page.getByTestId('session-pause').waitFor();
  await page.clock.fastForward('09:38');
  await saveScreenshot(page, 'timer.jpg');
});

test('Missions', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/missions');
  for (const name of ['Viking 1', 'Opportunity', 'Curiosity', 'InSight', 'Perseverance']) {
    await page.getByTestId('mission-add').click();
    await page.getByRole('radio', { name }).click();
    await page.getByTestId('form-save').click();
  }
  await saveScreenshot(page, 'missions.jpg');
});
