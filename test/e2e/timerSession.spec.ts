import {
  expect,
  getButton,
  openAt,
  openPausedAt,
  openTab,
  setAppVisible,
  shown,
  test,
} from './fixtures';
import {
  createPreset,
  fillPresetForm,
  LAUNCH_UTC,
  relaunchAt,
  savePresetForm,
  startSession,
} from './timerSteps';

const getFinishDialog = (page) => page.getByRole('dialog', { name: 'Session on Mars complete' });
const getEarthRemaining = (page) => shown(page, 'session-earth-remaining');

test('check 12: Notifications denied', async ({ page, context }) => {
  // Chromium denies every permission that is not in the list.
  await context.grantPermissions([]);
  await openAt(page, '/timer', LAUNCH_UTC);
  await startSession(page, 'Mars', '1');
  await expect(shown(page, 'session-banner')).toContainText('no Lock Screen alert');
  await page.clock.fastForward('01:02');
  await expect(getFinishDialog(page)).toBeVisible();
});

test.describe('with notifications allowed', () => {
  test.use({ permissions: ['notifications'] });
  test.beforeEach(({ page }) => openPausedAt(page, '/timer', LAUNCH_UTC));

  test('check 6: Timer survives app kill', async ({ page }) => {
    await startSession(page, 'Mars', '25');
    await relaunchAt(page, '/timer', '2027-01-08T19:10:00Z');
    await expect(getEarthRemaining(page)).toHaveText('15:41');
    await page.clock.fastForward('15:42');
    await expect(getFinishDialog(page)).toBeVisible();
  });

  test('a session that expired while the app was closed is announced once', async ({ page }) => {
    await startSession(page, 'Mars', '25');
    await relaunchAt(page, '/clock', '2027-01-08T19:30:00Z');
    await expect(getFinishDialog(page)).toBeVisible();
    await relaunchAt(page, '/timer', '2027-01-08T19:31:00Z');
    await shown(page, 'preset-card').click();
    await expect(getFinishDialog(page)).toBeHidden();
  });

  test('a paused session is unchanged by a relaunch two hours later', async ({ page }) => {
    await startSession(page, 'Earth', '25');
    await page.clock.fastForward('05:00');
    await shown(page, 'session-pause').click();
    await expect(shown(page, 'session-resume')).toBeVisible();
    await relaunchAt(page, '/timer', '2027-01-08T21:05:00Z');
    await expect(getEarthRemaining(page)).toHaveText('20:00');
    await shown(page, 'session-resume').click();
    await expect(page.getByText('Ends at 21:25')).toBeVisible();
  });

  test('a double tap on Start leaves one running session and no dialog', async ({ page }) => {
    await createPreset(page, 'Mars', '25');
    await shown(page, 'session-start').dblclick();
    await expect(getEarthRemaining(page)).toHaveText('25:41');
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  for (const [answer, expectedRemaining] of [
    ['Replace', '5:00'],
    ['Keep it', '25:41'],
  ]) {
    test(`"${answer}" in the replace dialog leaves ${expectedRemaining}`, async ({ page }) => {
      await startSession(page, 'Mars', '25');
      await getButton(page, 'All timers').click();
      await createPreset(page, 'Earth', '5');
      await getButton(page, 'Start 5 Earth minutes').click();
      await getButton(page, answer).click();
      if (answer === 'Keep it') await getButton(page, 'Back').click();
      await expect(getEarthRemaining(page)).toHaveText(expectedRemaining);
    });
  }

  test('replacing a session from the form returns to the running view', async ({ page }) => {
    await startSession(page, 'Mars', '25');
    await getButton(page, 'All timers').click();
    await fillPresetForm(page, 'Earth', '5');
    await getButton(page, 'Start without saving').click();
    await getButton(page, 'Replace').click();
    await expect(getEarthRemaining(page)).toHaveText('5:00');
  });

  test('hour mode changes, preset edits and deletion leave the session unchanged', async ({
    page,
  }) => {
    await startSession(page, 'Mars', '25');
    await openTab(page, 'Settings');
    await page.getByRole('radio', { name: /^Earth seconds/ }).click();
    await openTab(page, 'Timer');
    await getButton(page, 'All timers').click();
    await shown(page, 'preset-card').click();
    await shown(page, 'preset-minutes').fill('3');
    await savePresetForm(page);
    await shown(page, 'preset-card').click();
    await getButton(page, 'Delete timer').click();
    await getButton(page, 'Delete').click();
    await expect(getButton(page, 'Create your first timer')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(shown(page, 'session-planet-remaining')).toHaveText('25:00');
    await expect(getEarthRemaining(page)).toHaveText('25:41');
  });

  test('the countdown continues after the clock is set back a day', async ({ page }) => {
    await startSession(page, 'Earth', '25');
    await page.clock.setSystemTime(new Date('2027-01-07T18:00:00Z'));
    await page.clock.runFor(1000);
    await expect(page.getByText('Ends at 18:25')).toBeVisible();
    await page.clock.runFor(10_000);
    // The change is detected at any point in the first second.
    await expect(getEarthRemaining(page)).toHaveText(/^24:(49|50)$/);
  });

  test('999 Mercury minutes need confirmation and then keep running', async ({ page }) => {
    await createPreset(page, 'Mercury', '999');
    await shown(page, 'session-start').click();
    await expect(page.getByRole('dialog', { name: 'Start a long session?' })).toContainText(
      '122 days',
    );
    await getButton(page, 'Start').click();
    await expect(shown(page, 'session-planet-remaining')).toHaveText('999:00');
    // One Mercury second lasts 176 s.
    await page.clock.fastForward(176_000);
    await expect(shown(page, 'session-planet-remaining')).toHaveText('998:59');
  });

  test('the tab bar shows a running session on another tab', async ({ page }) => {
    await startSession(page, 'Mars', '1');
    await openTab(page, 'Clock');
    await expect(page.getByRole('tab', { name: 'Session running' })).toBeVisible();
  });

  test('"Run again" on another tab starts the same session', async ({ page }) => {
    await startSession(page, 'Mars', '25');
    await openTab(page, 'Settings');
    await page.clock.fastForward('26:00');
    await getButton(page, 'Run again').click();
    await openTab(page, 'Timer');
    await expect(getEarthRemaining(page)).toHaveText('25:41');
  });

  test('a session that expired in the background is announced on foreground', async ({ page }) => {
    await startSession(page, 'Mars', '1');
    await setAppVisible(page, false);
    await page.clock.fastForward('05:00');
    await expect(getFinishDialog(page)).toBeHidden();
    await setAppVisible(page, true);
    await expect(getFinishDialog(page)).toBeVisible();
  });
});
