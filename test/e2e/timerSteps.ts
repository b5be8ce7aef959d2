import type { Page } from '@playwright/test';
import { expect, shown } from './fixtures';

export const LAUNCH_UTC = '2027-01-08T19:00:00Z';

export async function fillPresetForm(page: Page, planet: string, minutes: string, label = '') {
  await shown(page, 'preset-add').click();
  await page.getByRole('radio', { name: planet, exact: true }).click();
  await shown(page, 'preset-minutes').fill(minutes);
  await shown(page, 'preset-label').fill(label);
}

export async function savePresetForm(page: Page) {
  await shown(page, 'form-save').click();
  await expect(shown(page, 'preset-add')).toBeVisible();
}

export async function createPreset(page: Page, planet: string, minutes: string, label = '') {
  await fillPresetForm(page, planet, minutes, label);
  await savePresetForm(page);
}

/** Creates the list's only preset and starts it. */
export async function startSession(page: Page, planet: string, minutes: string) {
  await createPreset(page, planet, minutes);
  await shown(page, 'session-start').click();
  await expect(shown(page, 'session-pause')).toBeVisible();
}

/** Unloads the app, sets the device clock to `utc` and loads `route`. */
export async function relaunchAt(page: Page, route: string, utc: string) {
  await page.goto('about:blank');
  await page.clock.setSystemTime(new Date(utc));
  await page.goto(route);
}
