import { expect, getButton, openAt, openPausedAt, shown, test } from './fixtures';
import { addLander, addMission, deleteOpenMission } from './missionSteps';

// Curiosity's published clock reads sol 3965, 03:13 at this instant.
const NOW_UTC = '2023-10-01T17:12:27Z';
const EMPTY_TEXT = 'No missions yet — add a lander clock';

test('check 7: Mission sols', async ({ page }) => {
  await openAt(page, '/clock', NOW_UTC);
  await shown(page, 'missions-row').click();
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();

  await addMission(page, { name: 'Gale rover' });
  await expect(shown(page, 'mission-sol')).toHaveText('3965');

  await shown(page, 'mission-card').click();
  await deleteOpenMission(page);
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
});

test('a card shows the name, sol, mission time, planet, longitude and epoch', async ({ page }) => {
  await openPausedAt(page, '/missions', NOW_UTC);
  await addLander(page, 'Curiosity');
  await expect(shown(page, 'mission-card')).toHaveAccessibleName(
    '3965 sol Curiosity 03:13 · Mars, 137.44° E Since 6 Aug 2012, 05:17 UTC',
  );
});

test('Perseverance and InSight show their published sols, newest first', async ({ page }) => {
  await openAt(page, '/missions', '2023-10-01T17:13:30Z');
  await addLander(page, 'InSight');
  await addLander(page, 'Perseverance');
  await expect(shown(page, 'mission-sol')).toHaveText(['929', '1723']);
});

test('an ended mission shows its last sol', async ({ page }) => {
  await openAt(page, '/missions', NOW_UTC);
  await addLander(page, 'InSight');
  await expect(shown(page, 'mission-card')).toContainText('Ended on sol 1440');
});

test('a future mission counts down, then shows sol 0 at its epoch', async ({ page }) => {
  await openAt(page, '/missions', '2012-08-03T05:17:57Z');
  await addMission(page, { name: 'Gale rover' });
  // Three Earth days are 2.92 sols.
  await expect(shown(page, 'mission-sol')).toHaveText('Lands in 3 sols');
  await page.clock.fastForward(72 * 3_600_000);
  await expect(shown(page, 'mission-sol')).toHaveText('0');
});

test('the Missions row on Clock shows only pinned missions', async ({ page }) => {
  await openAt(page, '/missions', NOW_UTC);
  await addLander(page, 'Curiosity');
  await addLander(page, 'Perseverance');
  await getButton(page, 'Unpin Curiosity').click();
  await getButton(page, 'Back').click();
  await expect(shown(page, 'missions-row')).toHaveAccessibleName('Missions Sol 929 Perseverance');
});

test('a link to an unknown mission shows a not-found message', async ({ page }) => {
  await page.goto('/missions/unknown');
  await expect(page.getByText('Mission not found')).toBeVisible();
});

test.describe('during time travel', () => {
  test.beforeEach(async ({ page }) => {
    await openAt(page, '/clock', '2023-10-01T17:13:30Z');
    await getButton(page, 'Time travel').click();
    await shown(page, 'travel-status').click();
    // InSight's archive dates this instant to sol 200.
    await shown(page, 'travel-date').fill('2019-06-20 05:51:46');
    await getButton(page, 'Go').click();
    await shown(page, 'missions-row').click();
    await addLander(page, 'InSight');
  });

  test('the list shows the sol at the viewed instant, labelled as not live', async ({ page }) => {
    await expect(shown(page, 'mission-sol')).toHaveText('200');
    await expect(page.getByRole('alert')).toHaveText('Not live: sols as of 20 Jun 2019, 05:51 UTC');
  });

  test('"Now" restores the current sol', async ({ page }) => {
    await getButton(page, 'Now').click();
    await expect(shown(page, 'mission-sol')).toHaveText('1723');
  });
});

test.describe('the mission page', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test.beforeEach(async ({ page }) => {
    await openAt(page, '/missions', NOW_UTC);
    await addLander(page, 'Curiosity');
    await shown(page, 'mission-card').click();
  });

  // Curiosity's clock epoch is 2012-08-05 13:49 UTC, and a sol lasts 24 h 39 min 35 s.
  test('shows the start and end of a typed sol in UTC', async ({ page }) => {
    await shown(page, 'sol-lookup').fill('0');
    await expect(shown(page, 'sol-span')).toHaveText(
      /5 Aug 2012.*13:49:\d\d UTC.*6 Aug 2012.*14:29:\d\d UTC/,
    );
  });

  test('shows a typed sol in the device time zone', async ({ page }) => {
    await shown(page, 'sol-lookup').fill('0');
    await expect(page.getByText('Your time: 5 Aug 2012, 22:49 to 6 Aug 2012, 23:29')).toBeVisible();
  });

  test('steps from the current sol', async ({ page }) => {
    await getButton(page, 'Next sol').click();
    await expect(shown(page, 'sol-span')).toContainText('Sol 3966 begins');
  });

  test('rejects a sol that is not an integer', async ({ page }) => {
    await shown(page, 'sol-lookup').fill('2.5');
    await expect(page.getByRole('alert')).toContainText('A sol is a whole number');
  });

  test('sets the Clock to the landing longitude', async ({ page }) => {
    await getButton(page, 'Show on clock').click();
    await expect(shown(page, 'longitude-input')).toHaveValue('137.4417° E');
  });

  test('keeps the mission if the deletion is cancelled', async ({ page }) => {
    await getButton(page, 'Delete mission').click();
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Back').click();
    await expect(shown(page, 'mission-card')).toHaveCount(1);
  });
});
