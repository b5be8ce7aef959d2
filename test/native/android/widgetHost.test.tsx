import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, ToastAndroid } from 'react-native';
import { App } from '@/app/App';
import { writeSlot } from '@/phone/android/widgetStorage';
import androidWidgetOptions from '../../../plugins/androidWidgetOptions';
import { createAndroidPhone, MARS_PRESET } from './androidPhone';
import { findButton } from './widgetTree';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const MINUTE_MS = 60_000;
const THREE_WEEKS_MS = 21 * 86_400_000;

let phone;
let widget;

afterEach(() => jest.useRealTimers());

function launchApp() {
  jest.useFakeTimers();
  render(<App services={phone.startProcess()} />);
}

test.each(androidWidgetOptions.widgets)(
  '$name asks to be set up before the first launch',
  async ({ name, label }) => {
    phone = await createAndroidPhone();
    expect(phone.getTexts(await phone.addWidget(name))).toContain(`Set up ${label} 1`);
  },
);

describe('a Mars dial, placed when Mars24 gives 23:59:39', () => {
  beforeEach(async () => {
    phone = await createAndroidPhone('2000-01-06T00:00:00Z');
    await phone.saveConfig({ kind: 'dial' });
    widget = await phone.addWidget('DialWidget');
  });

  test('shows that time', () => {
    expect(phone.getTexts(widget)).toContain('23:59');
  });

  test('agrees with the Clock after three weeks without a launch', async () => {
    phone.device.advance(THREE_WEEKS_MS);
    await phone.runHeadlessTask(widget, 'WIDGET_UPDATE');
    // MSD 44795.99976 + 21 / 1.0274912517 = 44816.43789.
    expect(phone.getTexts(widget)).toEqual(expect.arrayContaining(['10:30', '44816']));

    launchApp();
    expect(await screen.findByTestId('mean-time')).toHaveTextContent(/^10:30:/);
  });

  test('redraws on Refresh', async () => {
    phone.device.advance(MINUTE_MS);
    await phone.pressButton(widget, 'Refresh');
    expect(phone.getTexts(widget)).toContain('00:00');
  });

  test('redraws when the app moves to the background', async () => {
    phone.device.advance(MINUTE_MS);
    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    onAppStateChange('background');
    await waitFor(() => expect(phone.getTexts(widget)).toContain('00:00'));
  });

  test('redraws when a setting is published', async () => {
    const { settings, widgetPublisher } = phone.startProcess();
    await settings.change({ clock24: false });
    await widgetPublisher.publishSnapshot();
    expect(phone.getTexts(widget)).toContain('11:59 PM');
  });

  test('redraws when the snapshot is removed', async () => {
    await phone.startProcess().device.sharedStore.remove('snapshot');
    expect(phone.getTexts(widget)).toContain('Set up Dial 1');
  });

  test('uses its current size, not the size in a delayed task', async () => {
    expect(phone.getTexts(widget)).toContain('True solar');
    phone.launcher.resizeWidget(widget.widgetId, { width: 160, height: 200 });
    await phone.runHeadlessTask(widget, 'WIDGET_RESIZED');
    expect(phone.getTexts(widget)).not.toContain('True solar');
  });

  test('leaves nothing in storage when it is removed', async () => {
    const expectedKeys = await AsyncStorage.getAllKeys();
    await writeSlot(widget.widgetId, 1);
    await phone.runHeadlessTask(widget, 'WIDGET_DELETED');
    expect(await AsyncStorage.getAllKeys()).toEqual(expectedKeys);
  });
});

describe('a timer for 25 Mars minutes (25:41 on Earth), with no app mounted', () => {
  beforeEach(async () => {
    phone = await createAndroidPhone('2026-03-01T09:00:00Z');
    await phone.saveConfig({ kind: 'timer', preset: MARS_PRESET });
    widget = await phone.addWidget('TimerWidget');
  });

  test('Start schedules the alert', async () => {
    await phone.pressButton(widget, 'Start');
    expect(phone.device.notifier.pending()).toMatchObject([
      { title: 'Session on Mars complete', atMs: Date.parse('2026-03-01T09:25:41.237Z') },
    ]);
  });

  test('Start shows the countdown on the Lock Screen', async () => {
    await phone.pressButton(widget, 'Start');
    expect(phone.device.notifier.onLockScreen).toMatchObject({ label: 'Deep work' });
  });

  test('the next launch finds the started session, with one alert pending', async () => {
    await phone.pressButton(widget, 'Start');
    phone.device.advance(10 * MINUTE_MS);

    launchApp();
    fireEvent.press(await screen.findByRole('button', { name: /Timer/ }));
    expect(await screen.findByTestId('session-earth-remaining')).toHaveTextContent(/15:41/);
    expect(phone.device.notifier.pending()).toHaveLength(1);
  });

  test('a second tap on a stale Start does not restart the session', async () => {
    const startButton = findButton(phone.getTree(widget), 'Start');
    await phone.click(widget, startButton);
    const expectedAlerts = phone.device.notifier.pending();
    phone.device.advance(1000);
    await phone.click(widget, startButton);
    expect(phone.device.notifier.pending()).toEqual(expectedAlerts);
  });

  test('Start redraws the other timer widgets', async () => {
    const otherWidget = await phone.addWidget('TimerWidget');
    await phone.pressButton(widget, 'Start');
    expect(phone.getTexts(otherWidget)).toContain('Pause');
  });

  test('Pause shows the remaining time and cancels the alert', async () => {
    await phone.pressButton(widget, 'Start');
    phone.device.advance(10 * MINUTE_MS);
    await phone.pressButton(widget, 'Pause');
    expect(phone.getTexts(widget)).toContain('15:41');
    expect(phone.device.notifier.pending()).toEqual([]);
  });

  test('Resume delays the alert by the length of the pause', async () => {
    await phone.pressButton(widget, 'Start');
    await phone.pressButton(widget, 'Pause');
    phone.device.advance(5 * MINUTE_MS);
    await phone.pressButton(widget, 'Resume');
    expect(phone.device.notifier.pending()).toMatchObject([
      { atMs: Date.parse('2026-03-01T09:30:41.237Z') },
    ]);
  });

  test('Cancel restores Start and cancels the alert', async () => {
    await phone.pressButton(widget, 'Start');
    await phone.pressButton(widget, 'Cancel');
    expect(phone.getTexts(widget)).toContain('Start');
    expect(phone.device.notifier.pending()).toEqual([]);
  });

  test('a stale Cancel does not affect a later session', async () => {
    await phone.pressButton(widget, 'Start');
    const cancelButton = findButton(phone.getTree(widget), 'Cancel');
    await phone.click(widget, cancelButton);
    await phone.pressButton(widget, 'Start');
    await phone.click(widget, cancelButton);
    expect(phone.device.notifier.pending()).toHaveLength(1);
  });

  test('a sync after the alert names the world', async () => {
    await phone.pressButton(widget, 'Start');
    phone.device.advance(26 * MINUTE_MS);
    await phone.startProcess().sessionRunner.sync();
    expect(phone.getTexts(widget)).toContain('Session on Mars complete');
  });

  test('deleting the preset asks for another', async () => {
    const { presets, widgetPublisher } = phone.startProcess();
    await presets.remove(MARS_PRESET.id);
    await widgetPublisher.publishSnapshot();
    expect(phone.getTexts(widget)).toContain('Choose a preset');
  });

  test('a Start that cannot be stored shows an error and schedules nothing', async () => {
    const showToast = jest.spyOn(ToastAndroid, 'show').mockImplementation();
    await phone.device.sqlite.execAsync('PRAGMA query_only = ON');
    await phone.pressButton(widget, 'Start');
    expect(showToast.mock.lastCall[0]).toMatch(/could not be saved/);
    expect(phone.device.notifier.pending()).toEqual([]);
  });
});

test('an orbit of Jupiter labels its compressed scale', async () => {
  phone = await createAndroidPhone();
  await phone.saveConfig({ kind: 'orbit', planet: 'jupiter' });
  expect(phone.getTexts(await phone.addWidget('OrbitWidget'))).toContain('Compressed scale');
});
