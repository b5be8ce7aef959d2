import type { Page } from '@playwright/test';
import { expect, openAt, openTab, shown, test } from './fixtures';

const START_UTC = '2026-03-01T09:00:00Z';

function getToggle(page: Page) {
  return page.getByRole('button', { name: 'Preview' });
}

async function saveTimerWidget(page: Page) {
  await openAt(page, '/timer', START_UTC);
  await shown(page, 'preset-add').click();
  await shown(page, 'preset-minutes').fill('25');
  await shown(page, 'form-save').click();
  await expect(page.getByRole('button', { name: 'Add a timer' })).toBeVisible();
  await page.goto('/settings/widgets');
  await shown(page, 'widget-add').click();
  await page.getByRole('radio', { name: /^Timer/ }).click();
  await page.getByRole('radio', { name: /25 Mars minutes/ }).click();
  await shown(page, 'form-save').click();
  await expect(page.getByRole('button', { name: /^Timer 1/ })).toBeVisible();
}

test('the buttons of a previewed widget and Live Activity control the session', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await saveTimerWidget(page);
  await openTab(page, 'Timer');
  await getToggle(page).click();

  const widget = page.getByRole('group', { name: 'Timer 1, small' });
  await widget.getByRole('button', { name: 'Start' }).click();
  await expect(shown(page, 'session-pause')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Dynamic Island, compact' })).toHaveText(
    /^25:\d\d$/,
  );

  const banner = page.getByRole('group', { name: 'Lock Screen banner' });
  await banner.getByRole('button', { name: 'Pause' }).click();
  await expect(shown(page, 'session-resume')).toBeVisible();
});

test('a phone-sized window has no preview toggle', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openAt(page, '/clock', START_UTC);
  await expect(getToggle(page)).toHaveCount(0);
});
