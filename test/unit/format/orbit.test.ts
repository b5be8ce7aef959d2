import { formatAlignment, formatInterferenceNote, formatLightTime } from '@/format/orbit';
import { formatTravelStatus } from '@/format/timeTravel';

test.each([
  [704.6, '11:44.6'],
  [14_952.3, '4:09:12.3'],
  [59.96, '1:00.0'],
  [3599.96, '1:00:00.0'],
])('a light time of %d s is formatted as %s', (durationSec, expected) => {
  expect(formatLightTime(durationSec)).toBe(expected);
});

test.each([
  [new Date(2020, 9, 13, 0, 1), 'Today · 00:30'],
  [new Date(2020, 9, 12, 23, 59), 'Tomorrow · 00:30'],
  [new Date(2020, 9, 11, 23, 59), 'In 2 days · 00:30'],
])('the countdown from %s is in local calendar days', (viewDate, expected) => {
  const alignment = { kind: 'opposition', utcMs: new Date(2020, 9, 13, 0, 30).getTime() } as const;
  expect(formatAlignment(alignment, viewDate.getTime(), true).countdown).toBe(expected);
});

test('the interference note appears below 3° of elongation', () => {
  expect(formatInterferenceNote('mars', 2.99)).toContain('Mars is close to the Sun');
  expect(formatInterferenceNote('mars', 3.01)).toBeNull();
});

test('Earth has no interference note', () => {
  expect(formatInterferenceNote('earth', 0)).toBeNull();
});

test.each([
  ['2024-01-01T03:05Z', 'Not live · 3 h 5 min ahead'],
  ['2023-11-20T00:00Z', 'Not live · 42 days ago'],
  ['2124-01-01T00:00Z', 'Not live · 100.0 years ahead'],
])('the travel status at %s, seen from 2024-01-01, is "%s"', (travelUtc, expected) => {
  expect(formatTravelStatus('mars', Date.parse(travelUtc), Date.UTC(2024, 0))).toBe(expected);
});
