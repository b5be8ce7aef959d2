import { expect, getButton, openAt, openTab, shown, test } from './fixtures';
import { createPreset, fillPresetForm, LAUNCH_UTC, savePresetForm } from './timerSteps';

test.beforeEach(({ page }) => openAt(page, '/timer', LAUNCH_UTC));

test('check 4: Jupiter timer conversion', async ({ page }) => {
  await fillPresetForm(page, 'Jupiter', '25');
  await expect(shown(page, 'preset-earth-length')).toHaveText('10 min on Earth');
  await savePresetForm(page);
  await expect(shown(page, 'preset-card')).toContainText('10 min on Earth');
});

test('check 5: Mars timer conversion', async ({ page }) => {
  await fillPresetForm(page, 'Mars', '25');
  await expect(shown(page, 'preset-earth-length')).toHaveText('26 min on Earth');
  await savePresetForm(page);
  await expect(shown(page, 'preset-card')).toContainText('26 min on Earth');
});

test('the list follows the hour mode and names it', async ({ page }) => {
  await createPreset(page, 'Jupiter', '25');
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: /^Earth seconds/ }).click();
  await openTab(page, 'Timer');
  await expect(page.getByText(/^In Earth seconds/)).toBeVisible();
  await expect(shown(page, 'preset-card')).toContainText('25 min on Earth');
});

test('the form starts on the selected planet', async ({ page }) => {
  await openTab(page, 'Clock');
  await shown(page, 'planet-jupiter').click();
  await openTab(page, 'Timer');
  await shown(page, 'preset-add').click();
  await expect(page.getByRole('textbox', { name: 'Jupiter minutes' })).toHaveValue('60');
});

test('changing the planet keeps typed minutes', async ({ page }) => {
  await fillPresetForm(page, 'Mars', '7');
  await page.getByRole('radio', { name: 'Saturn', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Saturn minutes' })).toHaveValue('7');
});

test('a suggestion fills the minutes', async ({ page }) => {
  await shown(page, 'preset-add').click();
  await page.getByRole('radio', { name: /50 min on Earth/ }).click();
  await expect(shown(page, 'preset-minutes')).toHaveValue('49');
});

test('invalid minutes are rejected with the rule', async ({ page }) => {
  await shown(page, 'preset-add').click();
  for (const text of ['0', '1000', '2.5', '1e2']) {
    await shown(page, 'preset-minutes').fill(text);
    await shown(page, 'form-save').click();
    await expect(page.getByRole('alert')).toHaveText(
      'Minutes must be a whole number from 1 to 999.',
    );
    await expect(shown(page, 'preset-minutes')).toHaveValue(text);
  }
});

test('a label of 31 characters is rejected with the limit', async ({ page }) => {
  await fillPresetForm(page, 'Mars', '25', 'x'.repeat(31));
  await shown(page, 'form-save').click();
  await expect(page.getByRole('alert')).toContainText('up to 30 characters');
});

test('an edited preset persists after a restart', async ({ page }) => {
  await createPreset(page, 'Mars', '5');
  await shown(page, 'preset-card').click();
  await shown(page, 'preset-minutes').fill(' 025 ');
  await shown(page, 'preset-label').fill(`<b>&"');--`);
  await savePresetForm(page);
  await page.goto('/timer');
  await expect(shown(page, 'preset-card')).toContainText(`<b>&"');--25 Mars minutes`);
});

test('deleting the last preset restores the empty state', async ({ page }) => {
  await createPreset(page, 'Mars', '25');
  await shown(page, 'preset-card').click();
  await getButton(page, 'Delete timer').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Create your first timer')).toBeVisible();
});

test('starting from the form saves no preset', async ({ page }) => {
  await fillPresetForm(page, 'Mars', '25');
  await getButton(page, 'Start without saving').click();
  await shown(page, 'session-cancel').click();
  await expect(getButton(page, 'Create your first timer')).toBeVisible();
});

test('a link to an unknown preset opens the list', async ({ page }) => {
  await page.goto('/timer/presets/unknown');
  await expect(getButton(page, 'Create your first timer')).toBeVisible();
});

test('Mercury states the length of its minute instead of one suggestion', async ({ page }) => {
  await openAt(page, '/timer/presets/new', '2027-01-08T19:00:00Z');
  await page.getByRole('radio', { name: 'Mercury' }).click();
  // A day of 4222:28 divided by 1,440.
  await expect(page.getByText('One Mercury minute lasts 2 h 56 min on Earth.')).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Suggested lengths' })).toHaveCount(0);
});
