import fc from 'fast-check';
import { evaluateStoredLayout } from '../standIns/expoWidgets';
import { createIphone } from './iphone';

const MINUTE_MS = 60_000;

let iphone;

beforeEach(async () => {
  iphone = await createIphone('2026-03-01T09:02:10Z');
  await iphone.saveWidgets();
});

function getTimestampsMs(widgetName, timestamp = iphone.device.clock()) {
  return [...evaluateStoredLayout('WidgetTimeline', { timestamp, input: widgetName }).timestampsMs];
}

test('a dial is drawn now and then at each multiple of 5 minutes', () => {
  const expectedTimes = ['09:02:10', '09:05:00', '09:10:00'];
  expect(getTimestampsMs('DialWidget').slice(0, 3)).toEqual(
    expectedTimes.map((time) => Date.parse(`2026-03-01T${time}Z`)),
  );
});

test('a timer is redrawn when its session ends', () => {
  iphone.tapButton('Start');
  expect(getTimestampsMs('TimerWidget')).toContain(Date.parse('2026-03-01T09:27:51.237Z'));
});

test('a session that ends in days does not postpone the next timeline', async () => {
  await iphone.saveWidgets({ preset: { planet: 'mercury' } });
  iphone.tapButton('Start');
  expect(getTimestampsMs('TimerWidget').at(-1)).toBe(Date.parse('2026-03-01T18:00:00Z'));
});

test('every timeline starts now, increases strictly and spans at least 85 minutes', () => {
  iphone.tapButton('Start');
  const widgetNames = fc.constantFrom('DialWidget', 'OrbitWidget', 'TimerWidget');
  fc.assert(
    fc.property(widgetNames, fc.nat(120 * MINUTE_MS), (widgetName, elapsedMs) => {
      const nowMs = iphone.device.clock() + elapsedMs;
      const timestampsMs = getTimestampsMs(widgetName, nowMs);
      expect(timestampsMs[0]).toBe(nowMs);
      expect(timestampsMs.slice(1).every((value, index) => value > timestampsMs[index])).toBe(true);
      expect(timestampsMs.at(-1) - nowMs).toBeGreaterThanOrEqual(85 * MINUTE_MS);
    }),
  );
});
