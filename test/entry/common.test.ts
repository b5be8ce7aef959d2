import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { Appearance, Linking } from 'react-native';
import { loadEntry } from './loadEntry';

let entry;

beforeAll(async () => {
  entry = await loadEntry();
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchWithUrl(url: string | null, delayMs = 0) {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, delayMs, url)));
  render(createElement(entry.componentProviders.main()));
  // The first flush loads fonts and settings, after which the navigator requests the URL.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
}

test('a launch without a link shows the Clock', async () => {
  await launchWithUrl(null);
  expect(await screen.findByTestId('mean-time')).toHaveTextContent(/^\d\d:\d\d:\d\d$/);
});

test('a widget link selects its planet when the system takes 500 ms to report it', async () => {
  await launchWithUrl('othernoon://clock?planet=saturn', 500);
  expect(await screen.findByRole('radio', { name: 'Saturn', checked: true })).toBeOnTheScreen();
});

test('the theme setting is applied to system views', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchWithUrl('othernoon://settings');
  fireEvent.press(await screen.findByText('Dark'));
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('starting a session schedules its alert with Notifee', async () => {
  await launchWithUrl('othernoon://timer/presets/new');
  fireEvent.press(await screen.findByRole('radio', { name: 'Jupiter' }));
  fireEvent.changeText(screen.getByTestId('preset-minutes'), '25');
  fireEvent.press(screen.getByText(/^Start/));
  await waitFor(() =>
    expect([...entry.notifeeModule.triggers.values()]).toMatchObject([
      { notification: { title: 'Session on Jupiter complete' } },
    ]),
  );
});
