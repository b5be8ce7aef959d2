// The expected names are those that the libraries' Java passes to React Native.
import { loadEntry } from './loadEntry';

let entry;

beforeAll(async () => {
  entry = await loadEntry();
});

test('registers the app and the widget configuration screen', () => {
  expect(Object.keys(entry.componentProviders).sort()).toEqual([
    'RNWidgetConfigurationScreen',
    'main',
  ]);
});

test.each(['RNWidgetBackgroundTask', 'app.notifee.notification-event'])(
  'registers the headless task %s with no component mounted',
  (taskName) => {
    expect(Object.keys(entry.taskProviders)).toContain(taskName);
  },
);
