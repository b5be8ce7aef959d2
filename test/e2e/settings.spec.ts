import { expect, openAt, openTab, reloadRoute, shown, test } from './fixtures';

const DARK_TEXT = 'rgb(225, 226, 232)';
const LIGHT_TEXT = 'rgb(25, 28, 32)';

test('settings reach the Clock and survive a restart', async ({ page }) => {
  await openAt(page, '/settings', '2027-01-07T15:10:00Z');
  await page.getByRole('radio', { name: /^Earth seconds/ }).click();
  await page.getByRole('radio', { name: '12-hour' }).click();
  await page.getByRole('radio', { name: 'Dark', exact: true }).click();
  await openTab(page, 'Clock');
  await shown(page, 'planet-earth').click();
  await reloadRoute(page, '/clock');
  await expect(shown(page, 'mean-time')).toHaveText(/^3:1\d:\d\d PM$/);
  await expect(shown(page, 'true-time')).toHaveCSS('color', DARK_TEXT);
  await expect(page.getByRole('radio', { name: 'Earth seconds' })).toBeChecked();
});

test('the theme follows the system unless chosen', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'true-time')).toHaveCSS('color', LIGHT_TEXT);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(shown(page, 'true-time')).toHaveCSS('color', DARK_TEXT);
});

test('a failed write shows a notice and keeps the choice', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'mean-time')).toBeVisible();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await shown(page, 'planet-venus').click();
  await expect(page.getByText('Your settings could not be saved')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Venus' })).toBeVisible();
});
