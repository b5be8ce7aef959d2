import type { Page } from '@playwright/test';
import {
  clickButton,
  expect,
  openAt,
  openTab,
  selectRadio,
  reloadRoute,
  shown,
  test,
} from './fixtures';

// Mars24 gives 23:59:39 at this instant, so 10 Earth minutes later Mars reads 00:09.
const START_UTC = '2000-01-06T00:10:00Z';

async function openNewWidget(page: Page) {
  await openAt(page, '/settings/widgets', START_UTC);
  await shown(page, 'widget-add').click();
}

/** Creates a preset labelled "Focus" and selects it in a new, unsaved timer widget. */
async function draftTimerWidget(page: Page, planetName: string) {
  await openNewWidget(page);
  await selectRadio(page, /^Timer/);
  await clickButton(page, 'Create a timer');
  await selectRadio(page, planetName);
  await shown(page, 'preset-minutes').fill('25');
  await page.getByRole('textbox', { name: /Label/ }).fill('Focus');
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'New widget' })).toBeVisible();
}

test('"Create a timer" returns to the editor with the new preset selected', async ({ page }) => {
  await draftTimerWidget(page, 'Jupiter');
  await expect(page.getByRole('radio', { name: /^Focus/ })).toBeChecked();
});

test('the widget list starts empty', async ({ page }) => {
  await openAt(page, '/settings', START_UTC);
  await clickButton(page, /^Widgets/);
  await expect(page.getByText('No widgets yet')).toBeVisible();
});

test('the preview shows the current time on the selected planet', async ({ page }) => {
  await openNewWidget(page);
  await expect(shown(page, 'widget-preview')).toContainText('Mars00:09');
  await selectRadio(page, /^Earth$/);
  await expect(shown(page, 'widget-preview')).toContainText('Earth00:10');
});

test('a saved widget persists across a restart', async ({ page }) => {
  await openNewWidget(page);
  await selectRadio(page, 'Venus');
  await selectRadio(page, 'Earth seconds');
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Dial 1/ })).toBeVisible();
  await reloadRoute(page, '/settings/widgets');
  await expect(page.getByRole('button', { name: /^Dial 1/ })).toContainText(
    'Venus at 0° · Earth seconds',
  );
});

test('deleting the only widget restores the empty state', async ({ page }) => {
  await openNewWidget(page);
  await clickButton(page, 'Save');
  await clickButton(page, /^Dial 1/);
  await clickButton(page, 'Delete widget');
  await clickButton(page, 'Delete');
  await expect(page.getByText('No widgets yet')).toBeVisible();
});

test('a ninth dial is rejected with a message that names the limit', async ({ page }) => {
  await openNewWidget(page);
  for (let savedCount = 0; savedCount < 8; savedCount++) {
    await clickButton(page, 'Save');
    await clickButton(page, 'Add a widget');
  }
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('up to 8 dial widgets');
});

test('a timer widget requires a preset', async ({ page }) => {
  await openNewWidget(page);
  await selectRadio(page, /^Timer/);
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Choose the timer that this widget starts.');
});

test('saving a timer widget over 24 hours asks for confirmation', async ({ page }) => {
  await draftTimerWidget(page, 'Mercury');
  await clickButton(page, 'Save');
  // 25 min × 175.94 = 73 h 18 min.
  await expect(page.getByRole('dialog')).toContainText('3 days 1 h');
  await clickButton(page, 'Save anyway');
  await expect(page.getByRole('button', { name: /^Timer 1/ })).toBeVisible();
});

test('saving a timer widget reports a denied notification permission', async ({ page }) => {
  await page.context().grantPermissions([]);
  await draftTimerWidget(page, 'Mars');
  await clickButton(page, 'Save');
  await expect(page.getByText('will end without an alert')).toBeVisible();
});

test('deleting a preset sets its widget to "Choose a preset"', async ({ page }) => {
  await draftTimerWidget(page, 'Mars');
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Timer 1/ })).toContainText('Focus');
  await openTab(page, 'Timer');
  await shown(page, 'preset-card').click();
  await clickButton(page, 'Delete timer');
  await clickButton(page, 'Delete');
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: /^Timer 1/ })).toContainText('Choose a preset');
});

test('the link of a dial widget selects its planet', async ({ page }) => {
  await openAt(page, '/clock?planet=saturn', START_UTC);
  await expect(page.getByRole('heading', { name: 'Saturn' })).toBeVisible();
});

test('a link with an unknown planet keeps the selection', async ({ page }) => {
  await openAt(page, '/clock?planet=pluto', START_UTC);
  await expect(page.getByRole('heading', { name: 'Mars' })).toBeVisible();
});
