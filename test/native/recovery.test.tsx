import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { createServices } from '@/services/services';
import { createDevice } from '../standIns/device';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('"Try again" restores the Clock after a render error', async () => {
  const device = await createDevice('2000-01-06T00:00:00Z');
  jest.useFakeTimers();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const clockSpy = jest.spyOn(device, 'clock').mockImplementation(() => {
    throw new Error('clock unavailable');
  });
  render(<App services={createServices(device)} />);
  await screen.findByText('Something went wrong');

  clockSpy.mockRestore();
  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByTestId('mean-time')).toHaveTextContent('23:59:39');
});
