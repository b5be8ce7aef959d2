import { createSettingsStore } from '@/services/settingsStore';
import { createKeyValueStorage } from '../../standIns/keyValueStorage';

const KEY = 'othernoon.settings';
const FRESH = {
  selectedPlanet: 'mars',
  longitudesDeg: { mars: 0 },
  hourMode: 'stretched',
  clock24: true,
  theme: 'system',
};

function storageWith(json) {
  const storage = createKeyValueStorage();
  if (json) storage.values.set(KEY, json);
  return storage;
}

async function launch(storage) {
  const store = createSettingsStore(storage);
  await store.load();
  return store;
}

test.each([null, '{"theme":', '[]', 'null', '7'])(
  '%s in storage gives the defaults',
  async (json) => {
    expect((await launch(storageWith(json))).state.getState()).toMatchObject(FRESH);
  },
);

test('changes are kept under one key and survive a restart', async () => {
  const storage = storageWith(null);
  const store = await launch(storage);
  await Promise.all([
    store.change({ theme: 'dark', longitudesDeg: { mars: 137.8 } }),
    store.change({ longitudesDeg: { venus: 3.3 } }),
  ]);
  expect([...storage.values.keys()]).toEqual([KEY]);
  expect((await launch(storage)).state.getState()).toMatchObject({
    theme: 'dark',
    longitudesDeg: { mars: 137.8, venus: 3.3, earth: 0 },
  });
});

test('one bad field does not reset the rest', async () => {
  const store = await launch(
    storageWith(
      '{"selectedPlanet":"pluto","clock24":false,"longitudesDeg":{"mars":400,"venus":12}}',
    ),
  );
  expect(store.state.getState()).toMatchObject({
    selectedPlanet: 'mars',
    clock24: false,
    longitudesDeg: { mars: 0, venus: 12 },
  });
});

test('a failed read gives defaults, which a later change does not write over the stored values', async () => {
  const storage = storageWith('{"theme":"dark"}');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('busy'));
  const store = await launch(storage);
  expect(store.state.getState()).toMatchObject(FRESH);
  await store.change({ clock24: false });
  expect(JSON.parse(storage.values.get(KEY))).toMatchObject({ theme: 'dark', clock24: false });
});

test('a failed write is reported, holds in memory and is stored with the next', async () => {
  const storage = storageWith(null);
  const store = await launch(storage);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('full'));
  await expect(store.change({ theme: 'dark' })).rejects.toThrow('full');
  expect(store.state.getState().theme).toBe('dark');
  await store.change({ clock24: false });
  expect(JSON.parse(storage.values.get(KEY))).toMatchObject({ theme: 'dark', clock24: false });
});
