import AsyncStorage from '@react-native-async-storage/async-storage';
import { createElement } from 'react';
import { AppState } from 'react-native';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';
import { AppProviders } from '@/app/App';
import { WIDGET_KINDS, type SharedKey } from '@/models/widget';
import type { Clock } from '@/services/clock';
import type { SharedStore } from '@/services/sharedStore';
import type { WidgetHost } from '../widgetHost';
import { WidgetConfigurationScreen } from './WidgetConfigurationScreen';
import { createWidgetRenderer, type WidgetRenderer } from './widgetRenderer';
import { getSharedStorageKey } from './widgetStorage';
import { createWidgetTaskHandler } from './widgetTaskHandler';

function createSharedStore(renderer: WidgetRenderer): SharedStore {
  function redrawReaders(key: SharedKey): Promise<void> {
    return renderer.redrawKinds(key === 'snapshot' ? WIDGET_KINDS : ['timer']);
  }

  return {
    get: (key) => AsyncStorage.getItem(getSharedStorageKey(key)),
    async set(key, value) {
      await AsyncStorage.setItem(getSharedStorageKey(key), value);
      await redrawReaders(key);
    },
    async remove(key) {
      await AsyncStorage.removeItem(getSharedStorageKey(key));
      await redrawReaders(key);
    },
  };
}

export function createWidgetHost(clock: Clock): WidgetHost {
  const renderer = createWidgetRenderer(clock);
  return {
    sharedStore: createSharedStore(renderer),
    registerHandlers(services) {
      registerWidgetTaskHandler(createWidgetTaskHandler(renderer, services.sessionRunner));
      registerWidgetConfigurationScreen((props) =>
        createElement(
          AppProviders,
          { services },
          createElement(WidgetConfigurationScreen, { ...props, renderer }),
        ),
      );
      // A user who leaves the app must see widgets that agree with it.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'background') void renderer.redrawKinds(WIDGET_KINDS);
      });
    },
  };
}
