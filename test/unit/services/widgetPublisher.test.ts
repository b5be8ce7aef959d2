import { parseSharedState } from '@/models/widget';
import { createServices } from '@/services/services';
import { createDevice } from '../../standIns/device';

const PRESET = {
  id: 'preset-1',
  planet: 'jupiter',
  planetMinutes: 25,
  label: 'Deep work',
  createdAt: '2026-03-01T09:00:00.000Z',
} as const;
const DIAL_CONFIG = {
  id: 'dial-1',
  kind: 'dial',
  slot: 1,
  planet: 'mars',
  hourMode: 'earthSecond',
  presetId: null,
} as const;
const TIMER_CONFIG = { ...DIAL_CONFIG, id: 'timer-1', kind: 'timer', presetId: PRESET.id } as const;

async function createAppWithWidgets() {
  const device = await createDevice();
  const services = createServices(device);
  await services.presets.save(PRESET);
  await services.widgetConfigs.save(DIAL_CONFIG);
  await services.widgetConfigs.save(TIMER_CONFIG);
  await services.widgetPublisher.publishSnapshot();

  async function publishAndReadSnapshot() {
    await services.widgetPublisher.publishSnapshot();
    return parseSharedState(device.sharedStore.values).snapshot!;
  }
  return { device, services, publishAndReadSnapshot };
}

test('a dial receives the longitude of its planet', async () => {
  const { services, publishAndReadSnapshot } = await createAppWithWidgets();
  await services.settings.change({ longitudesDeg: { mars: 137.42, venus: 3 } });
  expect((await publishAndReadSnapshot()).widgets[0].longitudeEastDeg).toBe(137.42);
});

test('the snapshot carries the chosen faces and time format', async () => {
  const { services, publishAndReadSnapshot } = await createAppWithWidgets();
  await services.settings.change({ venusFace: 'radar', clock24: false });
  expect(await publishAndReadSnapshot()).toMatchObject({
    appearance: { venusFace: 'radar' },
    clock24: false,
  });
});

test('a timer widget follows an edited preset and keeps its own hour mode', async () => {
  const { services, publishAndReadSnapshot } = await createAppWithWidgets();
  await services.presets.save({ ...PRESET, planet: 'saturn', planetMinutes: 50 });
  expect((await publishAndReadSnapshot()).widgets[1]).toMatchObject({
    planet: 'saturn',
    plan: { planet: 'saturn', planetMinutes: 50, label: 'Deep work', hourMode: 'earthSecond' },
  });
});

test('deleting a preset removes the plan from its widget', async () => {
  const { services, publishAndReadSnapshot } = await createAppWithWidgets();
  await services.presets.remove(PRESET.id);
  expect((await publishAndReadSnapshot()).widgets[1]).toMatchObject({ kind: 'timer', plan: null });
});

test('deleting a preset sets presetId to NULL in SQLite', async () => {
  const { device, services } = await createAppWithWidgets();
  await services.presets.remove(PRESET.id);
  const rows = await device.sqlite.getAllAsync('SELECT presetId FROM widgetConfigs WHERE id = ?', [
    TIMER_CONFIG.id,
  ]);
  expect(rows).toEqual([{ presetId: null }]);
});

test('a setting that widgets do not use causes no write', async () => {
  const { device, services, publishAndReadSnapshot } = await createAppWithWidgets();
  await services.settings.change({ selectedPlanet: 'venus', longitudesDeg: { venus: 10 } });
  await publishAndReadSnapshot();
  expect(device.sharedStore.writeCount).toBe(1);
});

test('a database that fails to open leaves the stored snapshot unchanged', async () => {
  const { device } = await createAppWithWidgets();
  const openDatabase = () => Promise.reject(new Error('SQLITE_CANTOPEN'));
  await createServices({ ...device, openDatabase }).widgetPublisher.publishSnapshot();
  expect(parseSharedState(device.sharedStore.values).snapshot!.widgets).toHaveLength(2);
});

test('a failed write is repeated by the next publish', async () => {
  const { device, services, publishAndReadSnapshot } = await createAppWithWidgets();
  await services.widgetConfigs.remove(DIAL_CONFIG.id);
  jest.spyOn(device.sharedStore, 'set').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(services.widgetPublisher.publishSnapshot()).rejects.toThrow('ENOSPC');
  expect((await publishAndReadSnapshot()).widgets).toHaveLength(1);
});

test('a ninth widget of one kind is rejected with the limit in the message', async () => {
  const { services } = await createAppWithWidgets();
  await expect(
    services.widgetConfigs.save({ ...DIAL_CONFIG, id: 'dial-9', slot: 9 }),
  ).rejects.toThrow('up to 8 dial widgets');
});
