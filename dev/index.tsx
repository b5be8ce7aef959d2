import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { createServices } from '@/services/services';
import { openBrowserDatabase } from './browserDatabase';
import { keepScreenAwake, openSystemSetting, playFinishHaptic } from './browserHardware';
import { createBrowserNotifier } from './browserNotifier';
import { emulateFontScale } from './emulateFontScale';
import { seedSampleMissions } from './sampleMissions';
import { seedSamplePresets } from './samplePresets';
import { createBrowserSharedStore } from './browserSharedStore';
import { PreviewLayout } from './preview/PreviewLayout';

const sharedStore = createBrowserSharedStore();
const services = createServices({
  clock: () => Date.now(),
  settingsStorage: AsyncStorage,
  openDatabase: openBrowserDatabase,
  notifier: createBrowserNotifier(),
  openSystemSetting,
  playFinishHaptic,
  keepScreenAwake,
  sharedStore,
});

emulateFontScale();
void seedSampleMissions(services.missions);
void seedSamplePresets(services.presets);
registerRootComponent(() => (
  <PreviewLayout services={services} sharedStore={sharedStore}>
    <App services={services} />
  </PreviewLayout>
));
