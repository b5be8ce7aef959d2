import { expect, getButton, openAt, openTab, shown, test } from './fixtures';
import { addLander, addMission } from './missionSteps';

const START_UTC = '2027-01-08T19:00:00Z';
const ENTIRELY = { ratio: 0.999 };

test('the Missions row is in view at 390×844', async ({ page }) => {
  await openAt(page, '/clock', START_UTC);
  await expect(shown(page, 'missions-row')).toBeInViewport(ENTIRELY);
});

test.describe('at 320×568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('"Show on clock" scrolls the Clock to the top', async ({ page }) => {
    await openAt(page, '/clock', START_UTC);
    await shown(page, 'missions-row').click();
    await addLander(page, 'Curiosity');
    await shown(page, 'mission-card').click();
    await getButton(page, 'Show on clock').click();
    await expect(shown(page, 'planet-mars')).toBeInViewport(ENTIRELY);
  });

  test('pressing the selected tab scrolls the Clock to the top', async ({ page }) => {
    await openAt(page, '/clock', START_UTC);
    await shown(page, 'missions-row').scrollIntoViewIfNeeded();
    await openTab(page, 'Clock');
    await expect(shown(page, 'planet-mars')).toBeInViewport(ENTIRELY);
  });

  test('the orbit diagram stays in view above the time travel panel', async ({ page }) => {
    await openAt(page, '/orbit', START_UTC);
    await getButton(page, 'Time travel').click();
    await expect(shown(page, 'travel-status')).toBeVisible();
    await expect(page.getByRole('img', { name: /orbit/i })).toBeInViewport(ENTIRELY);
  });

  test('a mission name of one long word stays on one line at font scale 2', async ({ page }) => {
    await openAt(page, '/missions?fontScale=2', START_UTC);
    await addMission(page, { name: 'Reconnaissance' });
    await shown(page, 'mission-card').click();
    const heading = page.getByRole('heading', { name: 'Reconnaissance' });
    const lineCount = await heading.evaluate((element) =>
      Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight)),
    );
    expect(lineCount).toBe(1);
  });

  test('Save on a timer widget without a preset shows the reason', async ({ page }) => {
    await openAt(page, '/settings/widgets/edit', START_UTC);
    await page.getByRole('radio', { name: /^Timer/ }).click();
    await shown(page, 'form-save').click();
    await expect(page.getByText('this widget needs a preset')).toBeInViewport(ENTIRELY);
  });
});

test.describe('at 844×390', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test('the whole dial is in view', async ({ page }) => {
    await openAt(page, '/clock', START_UTC);
    await expect(page.getByRole('img', { name: /inside a dial/ })).toBeInViewport(ENTIRELY);
  });

  test('the orbit diagram and its scale are in view', async ({ page }) => {
    await openAt(page, '/orbit', START_UTC);
    await expect(page.getByRole('img', { name: /orbit/i })).toBeInViewport(ENTIRELY);
    await expect(page.getByText('True scale')).toBeInViewport(ENTIRELY);
  });
});

for (const [width, height] of [
  [320, 568],
  [844, 390],
]) {
  test(`the add button of an empty list is in view at ${width}×${height}`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await openAt(page, '/missions', START_UTC);
    await expect(shown(page, 'mission-add')).toBeInViewport(ENTIRELY);
  });
}
