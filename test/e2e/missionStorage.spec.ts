import { expect, getButton, shown, test } from './fixtures';
import { addLander } from './missionSteps';

test('missions and pins survive a browser restart', async ({
  playwright,
  launchOptions,
}, testInfo) => {
  async function launchBrowser() {
    const profileDirectory = testInfo.outputPath('profile');
    const context = await playwright.chromium.launchPersistentContext(
      profileDirectory,
      launchOptions,
    );
    const page = await context.newPage();
    await page.goto('/missions');
    return page;
  }

  const firstPage = await launchBrowser();
  await addLander(firstPage, 'Spirit');
  await addLander(firstPage, 'Phoenix');
  await getButton(firstPage, 'Unpin Spirit').click();
  await expect(getButton(firstPage, 'Pin Spirit')).toBeVisible();
  await firstPage.context().close();

  const secondPage = await launchBrowser();
  await expect(shown(secondPage, 'mission-card')).toContainText(['Phoenix', 'Spirit']);
  await expect(getButton(secondPage, 'Pin Spirit')).toBeVisible();
  await secondPage.context().close();
});

test('a second tab opens the database after the first tab closes', async ({ page, context }) => {
  await page.goto('/missions');
  await addLander(page, 'Spirit');

  const secondTab = await context.newPage();
  await secondTab.goto('/missions');
  await expect(secondTab.getByText('Othernoon is open in another tab')).toBeVisible();

  await page.close();
  await getButton(secondTab, 'Try again').click();
  await expect(shown(secondTab, 'mission-card')).toContainText('Spirit');
});
