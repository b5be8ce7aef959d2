import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { App } from '@/app/App';
import { createServices } from '@/services/services';
import { openBrowserDatabase } from './browserDatabase';
import { keepScreenAwake, openSystemSetting, playFinishHaptic } from './browserHardware';
import { createBrowserNotifier } from './browserNotifier';
import { emulateFontScale } from './emulateFontScale';
import { remeasureSlidersOnPress } from './remeasureSlidersOnPress';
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

// On by default on phones. Without it, inactive tabs stay rendered and focusable.
enableScreens();
emulateFontScale();
remeasureSlidersOnPress();
void seedSampleMissions(services.missions);
void seedSamplePresets(services.presets);
registerRootComponent(() => (
  <PreviewLayout services={services} sharedStore={sharedStore}>
    <App services={services} />
  </PreviewLayout>
));
