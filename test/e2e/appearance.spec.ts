import type { Locator, Page } from '@playwright/test';
import { expect, openAt, openTab, reloadRoute, shown, test } from './fixtures';

/** The solid fills of the first drawing in `container`; unlike its ids, they survive a reload. */
function getFillColors(container: Locator) {
  return container
    .locator('svg')
    .first()
    .evaluate((svg) =>
      [...svg.querySelectorAll('[fill^="#"]')].map((shape) => shape.getAttribute('fill')),
    );
}

function getFaceCard(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

async function chooseFace(page: Page, name: string, returnTab: string) {
  await openTab(page, 'Settings');
  await getFaceCard(page, name).click();
  await openTab(page, returnTab);
}

test('check 10: Venus face', async ({ page }) => {
  await openAt(page, '/clock', '2027-01-07T15:10:00Z');
  await shown(page, 'planet-venus').click();
  await expect(page.getByRole('img', { name: /^Venus/ })).toBeVisible();
  const globe = shown(page, 'clock-globe');
  const cloudColors = await getFillColors(globe);

  await chooseFace(page, 'Radar map', 'Clock');
  await expect.poll(() => getFillColors(globe)).not.toEqual(cloudColors);
  const radarColors = await getFillColors(globe);

  await reloadRoute(page, '/clock');
  await expect.poll(() => getFillColors(globe)).toEqual(radarColors);
  await openTab(page, 'Settings');
  await expect(getFaceCard(page, 'Radar map')).toBeChecked();
});

for (const [face, planet, tab] of [
  ['Night lights', 'earth', 'Clock'],
  ['Clouds', 'earth', 'Orbit'],
  ['Ring-matched', 'saturn', 'Orbit'],
]) {
  test(`choosing ${face} redraws ${planet} in the ${tab} strip`, async ({ page }) => {
    await page.goto(`/${tab.toLowerCase()}`);
    const stripCell = shown(page, `planet-${planet}`);
    const defaultColors = await getFillColors(stripCell);
    await chooseFace(page, face, tab);
    await expect.poll(() => getFillColors(stripCell)).not.toEqual(defaultColors);
  });
}

test('each card shows its own face', async ({ page }) => {
  await page.goto('/settings');
  const getGlobeColors = (name: string) =>
    getFillColors(getFaceCard(page, name).getByTestId('face-globe'));
  expect(await getGlobeColors('Radar map')).not.toEqual(await getGlobeColors('Cloud deck'));
});
