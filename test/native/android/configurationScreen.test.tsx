import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createAndroidPhone } from './androidPhone';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

let phone;
let widget;

beforeEach(async () => {
  phone = await createAndroidPhone();
  widget = phone.launcher.placeWidget('DialWidget');
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function openScreen(widgetInfo = widget) {
  const ConfigurationScreen = phone.getConfigurationScreen();
  render(<ConfigurationScreen widgetInfo={widgetInfo} />);
  await screen.findByText('Dial widget');
}

async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

function getResult() {
  return phone.launcher.configurationResults.get(widget.widgetId);
}

test('with no saved dial, adds a widget that asks to be set up', async () => {
  await openScreen();
  await pressText('Add widget');
  expect(getResult()).toBe('ok');
  expect(phone.getTexts(widget)).toContain('Set up Dial 1');
});

test('offers no new dial when eight are saved', async () => {
  for (let slot = 1; slot <= 8; slot++) await phone.saveConfig({ kind: 'dial', slot });
  await openScreen();
  expect(await screen.findAllByRole('radio')).toHaveLength(8);
});

describe('with two saved dials and an orbit', () => {
  beforeEach(async () => {
    await phone.saveConfig({ kind: 'dial', slot: 1, planet: 'venus' });
    await phone.saveConfig({ kind: 'dial', slot: 2, planet: 'saturn' });
    await phone.saveConfig({ kind: 'orbit' });
  });

  test('lists only the dials', async () => {
    await openScreen();
    expect(await screen.findAllByRole('radio', { name: /Dial \d/ })).toHaveLength(2);
    expect(screen.queryByText('Orbit 1')).toBeNull();
  });

  test('preselects the dial that was saved last', async () => {
    await openScreen();
    expect(await screen.findByRole('radio', { name: /Dial 2/ })).toBeChecked();
  });

  test('previews the selected dial', async () => {
    await openScreen();
    await pressText('Dial 1');
    expect(screen.getByTestId('widget-preview')).toHaveTextContent(/Venus/);
  });

  test('Save draws the selected dial and confirms the placement', async () => {
    await openScreen();
    await pressText('Save');
    expect(phone.getTexts(widget)).toContain('Saturn');
    expect(getResult()).toBe('ok');
  });

  test('each placed widget keeps its own selection in a later process', async () => {
    await openScreen();
    await pressText('Save');
    screen.unmount();
    await openScreen(phone.launcher.placeWidget('DialWidget'));
    await pressText('Dial 1');
    await pressText('Save');

    await phone.runHeadlessTask(widget, 'WIDGET_UPDATE');
    expect(phone.getTexts(widget)).toContain('Saturn');
  });

  test('reconfiguring preselects the current dial', async () => {
    await openScreen();
    await pressText('Dial 1');
    await pressText('Save');
    screen.unmount();

    await openScreen();
    expect(await screen.findByRole('radio', { name: /Dial 1/ })).toBeChecked();
  });

  test('"A new dial" shows the next dial that is saved', async () => {
    await openScreen();
    await pressText('A new dial');
    await pressText('Save');
    await phone.saveConfig({ kind: 'dial', slot: 3, planet: 'neptune' });
    expect(phone.getTexts(widget)).toContain('Neptune');
  });

  test('Cancel cancels the placement', async () => {
    await openScreen();
    await pressText('Cancel');
    expect(getResult()).toBe('cancel');
  });

  test('a failed save shows an error and can be retried', async () => {
    await openScreen();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressText('Save');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(getResult()).toBeUndefined();

    await pressText('Save');
    expect(getResult()).toBe('ok');
  });

  test('an unreadable database is reported, not shown as an empty list', async () => {
    phone.device.openDatabase = () => Promise.reject(new Error('SQLITE_CANTOPEN'));
    await openScreen();
    expect(await screen.findByText(/Nothing has been erased/)).toBeOnTheScreen();
  });
});
