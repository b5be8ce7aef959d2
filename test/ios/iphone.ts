// The real widget host, services and layouts on stand-ins for the native modules.
import { createWidgetHost } from '@/phone/ios/createWidgetHost';
import { IOS_ALERT_ID } from '@/phone/iosAlertId';
import { createServices } from '@/services/services';
import iosWidgetOptions from '../../plugins/iosWidgetOptions';
import { createDevice } from '../standIns/device';
import { files } from '../standIns/expoFileSystem';
import {
  evaluateStoredLayout,
  iosState,
  performButtonIntent,
  resetIosState,
} from '../standIns/expoWidgets';
import { getButtonTargets } from './viewQueries';

jest.mock('expo', () => ({
  requireNativeModule: () => jest.requireActual('../standIns/expoWidgets').nativeModule,
}));
jest.mock('expo-file-system', () => jest.requireActual('../standIns/expoFileSystem'));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///bundle/asset' }) }),
  },
}));

export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export async function createIphone(utc?: string) {
  resetIosState();
  files.clear();
  const device = await createDevice(utc);

  /** Replaces the app's process. `wrapDevice` can intercept its storage and notifier calls. */
  function launchApp(wrapDevice = (appDevice) => appDevice) {
    terminateApp();
    const host = createWidgetHost(device.clock);
    const notifier = {
      ...device.notifier,
      alertId: () => IOS_ALERT_ID,
      countdown: host.liveActivity,
    };
    const services = createServices(
      wrapDevice({ ...device, notifier, sharedStore: host.sharedStore }),
    );
    host.registerHandlers(services);
    return services;
  }

  function terminateApp() {
    iosState.interactionListeners = [];
  }

  /** Saves a preset and slot 1 of each widget kind in the app, then terminates the app. */
  async function saveWidgets({ preset = {}, widget = {}, settings = {} } = {}) {
    const services = launchApp();
    await services.settings.change(settings);
    await services.presets.save({
      id: 'preset',
      planet: 'mars',
      planetMinutes: 25,
      label: 'Deep work',
      createdAt: '2026-01-01T00:00:00.000Z',
      ...preset,
    });
    for (const kind of ['dial', 'orbit', 'timer']) {
      const config = {
        id: kind,
        kind,
        slot: 1,
        planet: 'mars',
        hourMode: 'stretched',
        presetId: 'preset',
      };
      await services.widgetConfigs.save({ ...config, ...widget });
    }
    await services.widgetPublisher.publishSnapshot();
    await flushPromises();
    terminateApp();
  }

  /** Renders a placed widget whose "Saved widget" option is `optionName`, such as "Dial 1". */
  function renderWidget(optionName: string, widgetFamily = 'systemMedium', props?: object) {
    const { name, ios } = iosWidgetOptions.widgets.find(({ displayName }) =>
      optionName.startsWith(displayName),
    );
    const { value } = ios.configuration.parameters.slot.values.find(
      (option) => option.name === optionName,
    );
    const environment = { timestamp: device.clock(), widgetFamily, configuration: { slot: value } };
    return evaluateStoredLayout(name, environment, props);
  }

  function renderActivity() {
    const [{ name, propsJson, staleAtMs }] = iosState.activities;
    return evaluateStoredLayout(
      name,
      { isStale: staleAtMs <= device.clock() },
      JSON.parse(propsJson),
    );
  }

  function tapButton(label: string, view = renderWidget('Timer 1')) {
    performButtonIntent(device, getButtonTargets(view)[label]);
  }

  return { device, launchApp, saveWidgets, renderWidget, renderActivity, tapButton };
}
