import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { App } from '@/app/App';
import { createServices } from '@/services/services';
import { keepScreenAwake, openSystemSetting, playFinishHaptic } from './browserHardware';
import { createBrowserNotifier } from './browserNotifier';
import { createBrowserSharedStore } from './browserSharedStore';

const services = createServices({
  clock: () => Date.now(),
  settingsStorage: AsyncStorage,
  openDatabase: openDatabaseAsync,
  notifier: createBrowserNotifier(),
  openSystemSetting,
  playFinishHaptic,
  keepScreenAwake,
  sharedStore: createBrowserSharedStore(),
});

registerRootComponent(() => <App services={services} />);
