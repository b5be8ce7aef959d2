import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createServices } from '@/services/services';

const services = createServices({
  clock: () => Date.now(),
  settingsStorage: AsyncStorage,
  openDatabase: openDatabaseAsync,
});

registerRootComponent(() => createElement(App, { services }));
