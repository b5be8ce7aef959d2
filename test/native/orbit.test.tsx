import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Button, Platform } from 'react-native';
import { App } from '@/app/App';
import { createServices } from '@/services/services';
import { createDevice } from '../standIns/device';

const MARS_OPPOSITION_MS = Date.parse('2020-10-13T23:26:00Z');

function DatePicker({ onPick }) {
  return <Button title="Done" onPress={() => onPick(MARS_OPPOSITION_MS)} />;
}

beforeEach(async () => {
  const device = await createDevice();
  jest.useFakeTimers();
  render(<App services={createServices({ ...device, DatePicker })} />);
  fireEvent.press(await screen.findByText('Orbit'));
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a date from the system picker becomes the time on view', async () => {
  fireEvent.press(await screen.findByLabelText('Time travel'));
  fireEvent.press(await screen.findByTestId('travel-status'));
  fireEvent.press(await screen.findByLabelText('Pick a date and time'));
  fireEvent.press(await screen.findByText('Done'));
  expect(await screen.findByTestId('distance-au')).toHaveTextContent('0.419 AU');
});

test("Android's back button closes the time travel panel", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent.press((await screen.findAllByTestId('alignment'))[0]);
  expect(await screen.findByTestId('travel-status')).toBeOnTheScreen();

  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => handleBackPress());
  expect(screen.queryByTestId('travel-status')).toBeNull();
});
