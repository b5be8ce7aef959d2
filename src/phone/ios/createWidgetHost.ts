import { addUserInteractionListener, widgetsDirectory } from 'expo-widgets';
import type { Clock } from '@/services/clock';
import type { WidgetHost } from '../widgetHost';
import type { ActivityProps } from './activityContent';
import { createActivityCountdown } from './activityCountdown';
import { createAppGroupStore, writeSharedValue } from './appGroupStore';
import { LAYOUTS } from './generated/layouts';
import { installPlanetImages } from './installPlanetImages';
import { registerLiveActivity, registerWidget } from './registerLayout';
import {
  LIVE_ACTIVITY_NAME,
  SESSION_REDUCER_NAME,
  TIMELINE_NAME,
  WIDGET_NAMES,
} from './widgetNames';

export function createWidgetHost(clock: Clock): WidgetHost {
  registerWidget(SESSION_REDUCER_NAME, LAYOUTS.sessionReducer);
  registerWidget(TIMELINE_NAME, LAYOUTS.timeline);
  const widgets = Object.values(WIDGET_NAMES).map((name) => registerWidget(name, LAYOUTS.widget));
  const factory = registerLiveActivity<ActivityProps>(LIVE_ACTIVITY_NAME, LAYOUTS.liveActivity);

  function reloadWidgets(): void {
    for (const widget of widgets) widget.reload();
  }

  async function publishImages(): Promise<void> {
    await installPlanetImages(widgetsDirectory);
    // The app group's path changes when a backup is restored.
    writeSharedValue('imageDirectoryUri', widgetsDirectory);
    reloadWidgets();
  }

  const sharedStore = createAppGroupStore(reloadWidgets);
  return {
    sharedStore,
    liveActivity: createActivityCountdown(factory, sharedStore, clock),
    registerHandlers({ sessionRunner }) {
      addUserInteractionListener(() => void sessionRunner.sync());
      // Widgets render without images, and the next launch retries.
      publishImages().catch((error: unknown) => console.warn('publishImages failed:', error));
    },
  };
}
