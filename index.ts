import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { createElement } from 'react';
import { App } from '@/app/App';
import { keepScreenAwake, playFinishHaptic } from '@/phone/hardware';
import { createNotifeeNotifier, listenToNotifications, openSystemSetting } from '@/phone/notifee';
import { SystemDatePicker } from '@/phone/SystemDatePicker';
import type { Clock } from '@/services/clock';
import { createServices } from '@/services/services';

const clock: Clock = () => Date.now();

const services = createServices({
  clock,
  settingsStorage: AsyncStorage,
  openDatabase: openDatabaseAsync,
  notifier: createNotifeeNotifier(clock),
  openSystemSetting,
  playFinishHaptic,
  keepScreenAwake,
  sharedStore: {
    get: (key) => AsyncStorage.getItem(`othernoon.shared.${key}`),
    set: (key, value) => AsyncStorage.setItem(`othernoon.shared.${key}`, value),
    remove: (key) => AsyncStorage.removeItem(`othernoon.shared.${key}`),
  },
  DatePicker: SystemDatePicker,
});

listenToNotifications(services.sessionRunner);
registerRootComponent(() => createElement(App, { services }));
