import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, PixelRatio } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';
import { createWidgetHost } from '@/phone/android/createWidgetHost';
import { createServices } from '@/services/services';
import { createAndroidLauncher } from '../../standIns/androidLauncher';
import { createDevice } from '../../standIns/device';
import { findButton, getTexts } from './widgetTree';

export const MARS_PRESET = {
  id: 'preset',
  planet: 'mars',
  planetMinutes: 25,
  label: 'Deep work',
  createdAt: '2026-01-01T00:00:00.000Z',
};

/** A device and a launcher that outlive the app's process. The caller must mock AsyncStorage. */
export async function createAndroidPhone(utc?: string) {
  await AsyncStorage.clear();
  const device = await createDevice(utc);
  const launcher = createAndroidLauncher();
  Object.assign(AndroidWidget, launcher.nativeModule);
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();

  /** Does what index.ts does in a new process, and mounts nothing. */
  function startProcess() {
    const widgetHost = createWidgetHost(device.clock);
    const services = createServices({ ...device, sharedStore: widgetHost.sharedStore });
    widgetHost.registerHandlers(services);
    return services;
  }

  function runHeadlessTask(widgetInfo, widgetAction, click = {}) {
    startProcess();
    const [, getTask] = registerHeadlessTask.mock.lastCall;
    return getTask()({ ...widgetInfo, widgetAction, ...click });
  }

  function click(widgetInfo, { clickAction, clickActionData }) {
    return runHeadlessTask(widgetInfo, 'WIDGET_CLICK', {
      clickAction,
      clickActionData: JSON.stringify(clickActionData),
    });
  }

  const getTree = ({ widgetId }) => launcher.trees.get(widgetId);

  return {
    device,
    launcher,
    startProcess,
    runHeadlessTask,
    click,
    getTree,
    getTexts: (widgetInfo) => getTexts(getTree(widgetInfo)),
    pressButton: (widgetInfo, label) => click(widgetInfo, findButton(getTree(widgetInfo), label)),

    getConfigurationScreen() {
      startProcess();
      const [, getComponent] = registerComponent.mock.lastCall;
      return getComponent();
    },

    async saveConfig({ kind, slot = 1, planet = 'mars', preset = null }) {
      const { presets, widgetConfigs, widgetPublisher } = startProcess();
      if (preset) await presets.save(preset);
      const presetId = preset?.id ?? null;
      await widgetConfigs.save({
        id: kind + slot,
        kind,
        slot,
        planet,
        hourMode: 'stretched',
        presetId,
      });
      await widgetPublisher.publishSnapshot();
    },

    async addWidget(widgetName) {
      const widgetInfo = launcher.placeWidget(widgetName);
      await runHeadlessTask(widgetInfo, 'WIDGET_ADDED');
      return widgetInfo;
    },
  };
}
