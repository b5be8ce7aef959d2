// Device behaviour that the browser cannot produce, through the whole app on the stand-in device.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { createServices } from '@/services/services';
import { createDevice } from '../standIns/device';

const PRESET = {
  id: 'preset',
  planet: 'mars',
  planetMinutes: 25,
  label: null,
  createdAt: '2026-01-01T00:00:00Z',
};

let device;

beforeEach(async () => {
  device = await createDevice();
  await createServices(device).presets.save(PRESET);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function advanceTime(durationMs) {
  device.advance(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(Math.min(durationMs, 1000)));
}

async function pressElement(query) {
  fireEvent.press(await query);
  await advanceTime(0);
}

const pressText = (text) => pressElement(screen.findByText(text));
const renderApp = () => render(<App services={createServices(device)} />);

async function startSession() {
  await pressText('Timer');
  await pressElement(screen.findByTestId('session-start'));
}

test('the Clock renders while the database is still opening', async () => {
  device.openDatabase = () => new Promise(() => {});
  renderApp();
  expect(await screen.findByTestId('mean-time')).toHaveTextContent(/^\d\d:\d\d:\d\d$/);
});

test('the countdown runs while the permission prompt is open', async () => {
  device.notifier.answer = 'denied';
  device.notifier.requestPermission = jest.fn(() => new Promise(() => {}));
  renderApp();
  await startSession();
  await advanceTime(60_000);
  expect(device.notifier.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('session-earth-remaining')).toHaveTextContent('24:41');
});

test.each([
  ['notifications', { answer: 'denied' }, /no Lock Screen alert/],
  ['exactAlarms', { timing: 'inexact' }, /may come late/],
])('the banner links to the %s setting', async (setting, notifierState, message) => {
  Object.assign(device.notifier, notifierState);
  renderApp();
  await startSession();
  expect(screen.getByTestId('session-banner')).toHaveTextContent(message);
  await pressText('Turn on');
  expect(device.openedSettings).toEqual([setting]);
});

test('a scheduling failure is shown until a retry succeeds', async () => {
  const schedule = jest.spyOn(device.notifier, 'schedule').mockRejectedValue(new Error('Failed'));
  renderApp();
  await startSession();
  expect(screen.getByTestId('session-banner')).toHaveTextContent(/could not be scheduled/);
  schedule.mockRestore();
  await pressText('Try again');
  expect(screen.queryByTestId('session-banner')).toBeNull();
});

test('a start that cannot be stored shows a notice', async () => {
  jest.spyOn(device.sqlite, 'runAsync').mockRejectedValue(new Error('SQLITE_FULL'));
  renderApp();
  await startSession();
  expect(screen.getByText('The session could not be saved, so it did not start.')).toBeTruthy();
});

test('the finish plays one haptic', async () => {
  renderApp();
  await startSession();
  await advanceTime(1_800_000);
  await pressText('Done');
  await advanceTime(5000);
  expect(device.hapticCount).toBe(1);
});

test('by default a session holds no wake lock', async () => {
  renderApp();
  await startSession();
  expect(device.isKeptAwake).toBe(false);
});

test('with "Keep awake" the wake lock is held only while the session runs', async () => {
  renderApp();
  await pressText('Settings');
  await pressText('Keep awake');
  await startSession();
  expect(device.isKeptAwake).toBe(true);
  await pressText('Pause');
  expect(device.isKeptAwake).toBe(false);
});
