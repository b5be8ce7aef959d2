// Evaluates index.ts with the platform's module resolution. Only native modules are stand-ins.
import { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry, NativeModules } from 'react-native';
import { createNotifeeModule } from '../standIns/notifeeModule';
import { createSqlite } from '../standIns/sqlite';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => jest.requireActual('../standIns/expoFileSystem'));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === 'ExpoWidgets'
        ? jest.requireActual('../standIns/expoWidgets').nativeModule
        : expo.requireNativeModule(name),
  };
});

/** Call it once per test file, as a process evaluates its entry once. */
export async function loadEntry() {
  jest.mocked(openDatabaseAsync).mockResolvedValue(await createSqlite());
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function () {
    return Object.assign(this, { downloaded: true, localUri: 'file:///asset' });
  });
  const notifeeModule = createNotifeeModule();
  NativeModules.NotifeeApiModule = notifeeModule;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

  jest.requireActual('../../index');

  return {
    notifeeModule,
    componentProviders: Object.fromEntries(registerComponent.mock.calls),
    taskProviders: Object.fromEntries(registerHeadlessTask.mock.calls),
  };
}
