import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createWidgetHost } from '@/phone/createWidgetHost';
import { keepScreenAwake, playFinishHaptic } from '@/phone/hardware';
import { createNotifeeNotifier, listenToNotifications, openSystemSetting } from '@/phone/notifee';
import { syncColorScheme } from '@/phone/syncColorScheme';
import { SystemDatePicker } from '@/phone/SystemDatePicker';
import type { Clock } from '@/services/clock';
import { createServices } from '@/services/services';

const clock: Clock = () => Date.now();
const widgetHost = createWidgetHost(clock);

const services = createServices({
  clock,
  settingsStorage: AsyncStorage,
  openDatabase: openDatabaseAsync,
  notifier: createNotifeeNotifier(clock, widgetHost.liveActivity),
  openSystemSetting,
  playFinishHaptic,
  keepScreenAwake,
  sharedStore: widgetHost.sharedStore,
  DatePicker: SystemDatePicker,
});

syncColorScheme(services.settings);
listenToNotifications(services.sessionRunner);
widgetHost.registerHandlers(services);
registerRootComponent(() => createElement(App, { services }));
