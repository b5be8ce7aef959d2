import iosWidgetOptions from '../../plugins/iosWidgetOptions';
import { iosState } from '../standIns/expoWidgets';
import { loadEntry } from './loadEntry';

beforeAll(loadEntry);

test.each(iosWidgetOptions.widgets)('stores the layout of $name', ({ name }) => {
  expect(iosState.layouts.get(name)).toBeTruthy();
});

test('listens for widget taps with no component mounted', () => {
  expect(iosState.interactionListeners).toHaveLength(1);
});
