import { expect, getButton, openAt, openTab, reloadRoute, shown, test } from './fixtures';
import {
  addLander,
  addMission,
  deleteOpenMission,
  fillMissionForm,
  saveForm,
} from './missionSteps';

async function openEditForm(page) {
  await shown(page, 'mission-card').click();
  await getButton(page, 'Edit mission').click();
}

// Typed dates are UTC in every device time zone.
test.use({ timezoneId: 'America/Los_Angeles' });

// Curiosity's published sol is 3965 at this instant.
test.beforeEach(({ page }) => openAt(page, '/missions', '2023-10-01T17:12:27Z'));

test('the form defaults to Mars and sol 0', async ({ page }) => {
  await shown(page, 'mission-add').click();
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Mars', 'Starts at sol 0']);
});

test('the preview follows the typed values', async ({ page }) => {
  await fillMissionForm(page, { name: '' });
  await expect(shown(page, 'sol-preview')).toHaveText('Sol 3965');
  await page.getByRole('radio', { name: 'Starts at sol 1' }).click();
  await expect(shown(page, 'sol-preview')).toHaveText('Sol 3966');
});

test('an epoch without a zone is stored as UTC', async ({ page }) => {
  await addMission(page, { name: 'Gale rover', epoch: 'August 6, 2012, 05:17:57' });
  await expect(shown(page, 'mission-card')).toContainText('Since 6 Aug 2012, 05:17 UTC');
});

test('a mission on Earth counts Earth days', async ({ page }) => {
  await fillMissionForm(page, { name: 'Habitat', epoch: '21 Sep 2023 09:00', longitude: '0' });
  await page.getByRole('radio', { name: 'Earth', exact: true }).click();
  await saveForm(page);
  await expect(shown(page, 'mission-sol')).toHaveText('10');
});

test('"Show on clock" selects the planet chosen in the form', async ({ page }) => {
  await fillMissionForm(page, { name: 'Venera 13', epoch: '1982-03-01', longitude: '57 W' });
  await page.getByRole('radio', { name: 'Venus' }).click();
  await saveForm(page);
  await shown(page, 'mission-card').click();
  await getButton(page, 'Show on clock').click();
  await expect(page.getByRole('heading', { name: 'Venus' })).toBeVisible();
});

test('each invalid field shows its own error', async ({ page }) => {
  await fillMissionForm(page, { name: '   ', epoch: '06/08/2012', longitude: '234.25' });
  await shown(page, 'form-save').click();
  await expect(page.getByRole('alert')).toContainText([
    'The name cannot be blank',
    'This could be 6 Aug 2012 or 8 Jun 2012',
    'Longitude must be between −180 and 180',
  ]);
});

test('Save focuses the first invalid field', async ({ page }) => {
  await fillMissionForm(page, { name: 'Gale rover', epoch: '2012-02-30' });
  await shown(page, 'form-save').click();
  await expect(shown(page, 'mission-epoch')).toBeFocused();
});

test('a longitude over 180 offers its western equivalent', async ({ page }) => {
  await fillMissionForm(page, { name: 'Polar lander', longitude: '234.25' });
  await getButton(page, 'Use 125.75° W').click();
  await expect(shown(page, 'longitude-input')).toHaveValue('125.75° W');
});

for (const name of ['🚀'.repeat(40), "'); DROP TABLE missions;--", '<b>&']) {
  test(`the name ${name} is stored and shown as typed`, async ({ page }) => {
    await addMission(page, { name });
    await reloadRoute(page, '/missions');
    await expect(shown(page, 'mission-card').getByText(name, { exact: true })).toBeVisible();
  });
}

test('a double tap on Save creates one mission', async ({ page }) => {
  await fillMissionForm(page, { name: 'Gale rover' });
  await shown(page, 'form-save').evaluate((button) => {
    button.click();
    button.click();
  });
  // Writes are serialized, so a duplicate would be stored before this mission.
  await addLander(page, 'Spirit');
  await expect(shown(page, 'mission-card')).toHaveCount(2);
});

test('selecting a lander keeps a custom name', async ({ page }) => {
  await fillMissionForm(page, { name: 'Percy' });
  await page.getByRole('radio', { name: 'Perseverance' }).click();
  await expect(shown(page, 'sol-preview')).toHaveText('Sol 929');
  await expect(shown(page, 'mission-name')).toHaveValue('Percy');
});

test.describe('editing a lander', () => {
  test.beforeEach(async ({ page }) => {
    await addLander(page, 'Spirit');
    await openEditForm(page);
  });

  test('a new name keeps the official clock', async ({ page }) => {
    await shown(page, 'mission-name').fill('MER-A');
    await saveForm(page);
    await expect(page.getByRole('heading', { name: 'MER-A' })).toBeVisible();
    await expect(page.getByText('Spirit’s official clock')).toBeVisible();
  });

  test('a new longitude switches to mean solar time', async ({ page }) => {
    await shown(page, 'longitude-input').fill('10,5 w');
    await saveForm(page);
    await expect(page.getByText('Mean solar time at 10.5° W')).toBeVisible();
  });

  test('deleting from a dirty form returns to the list', async ({ page }) => {
    await shown(page, 'mission-name').fill('MER-A');
    await deleteOpenMission(page);
    await expect(page.getByText('No missions yet')).toBeVisible();
  });

  test('an unchanged form closes without confirmation', async ({ page }) => {
    await getButton(page, 'Cancel').click();
    await expect(getButton(page, 'Show on clock')).toBeVisible();
  });
});

test.describe('leaving a dirty form', () => {
  const EXITS = {
    Cancel: (page) => getButton(page, 'Cancel').click(),
    Back: (page) => getButton(page, 'Back').click(),
    'the Clock tab': (page) => openTab(page, 'Clock'),
    'the browser history': (page) => page.goBack(),
  };

  for (const [exitName, leaveForm] of Object.entries(EXITS)) {
    test(`through ${exitName} can be cancelled`, async ({ page }) => {
      await fillMissionForm(page, { name: 'Gale rover' });
      await leaveForm(page);
      await getButton(page, 'Keep editing').click();
      await expect(shown(page, 'mission-name')).toHaveValue('Gale rover');
    });
  }

  test('saves nothing after Discard', async ({ page }) => {
    await shown(page, 'mission-add').click();
    await page.getByRole('radio', { name: 'Phoenix' }).click();
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Discard').click();
    await expect(page.getByText('No missions yet')).toBeVisible();
  });
});
