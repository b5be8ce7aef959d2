import { expect, getButton, shown } from './fixtures';

export async function fillMissionForm(
  page,
  { name, epoch = '2012-08-06 05:17:57', longitude = '137.44 E' },
) {
  await shown(page, 'mission-add').click();
  await shown(page, 'mission-name').fill(name);
  await shown(page, 'mission-epoch').fill(epoch);
  await shown(page, 'longitude-input').fill(longitude);
}

export async function saveForm(page) {
  await shown(page, 'form-save').click();
  await expect(shown(page, 'form-save')).toHaveCount(0);
}

export async function addMission(page, fields) {
  await fillMissionForm(page, fields);
  await saveForm(page);
}

export async function addLander(page, name) {
  await shown(page, 'mission-add').click();
  await page.getByRole('radio', { name }).click();
  await saveForm(page);
}

export async function deleteOpenMission(page) {
  await getButton(page, 'Delete mission').click();
  await getButton(page, 'Delete').click();
}
