import type { Page } from '@playwright/test';
import { expect, getButton, openAt, shown, test } from './fixtures';

test.beforeEach(({ page }) => openAt(page, '/clock', '2027-01-08T19:00:00Z'));

async function openPlacePicker(page: Page) {
  await getButton(page, 'Choose a place').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
}

test('a dialog takes the focus when it opens', async ({ page }) => {
  await openPlacePicker(page);
  await expect(page.getByRole('dialog').locator(':focus')).toHaveText('Places on Mars');
});

test('Escape closes a dialog and returns the focus to its button', async ({ page }) => {
  await openPlacePicker(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(page, 'Choose a place')).toBeFocused();
});

test('Escape closes a dialog whose text field has the focus', async ({ page }) => {
  await getButton(page, 'Time travel').press('Enter');
  await shown(page, 'travel-status').press('Enter');
  await expect(shown(page, 'travel-date')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Space checks a radio button', async ({ page }) => {
  const radio = page.getByRole('radio', { name: 'Earth seconds' });
  await radio.press('Space');
  await expect(radio).toBeChecked();
});

test('Space opens a tab', async ({ page }) => {
  await page.getByRole('tab', { name: 'Orbit' }).press('Space');
  await expect(shown(page, 'light-time')).toBeVisible();
});
