import {
  formatCrossingCount,
  formatLightDistance,
  formatPulsePosition,
  formatPulseResult,
  formatPulseTotals,
} from '@/format/pulse';
import { formatBothLengths, formatBothRemaining } from '@/format/session';
import { formatSessionEnd } from '@/format/sessionEnd';
import { createPlan, createSession, START_MS } from '../../fixtures/sessions';

const LIGHT_SECOND_KM = 299_792.458;

test.each([
  ['jupiter', 25, '25 Jupiter minutes · 10 min on Earth'],
  ['jupiter', 1, '1 Jupiter minute · 25 s on Earth'],
  ['mars', 25, '25 Mars minutes · 26 min on Earth'],
  ['mercury', 999, '999 Mercury minutes · 122 days 1 h on Earth'],
  ['earth', 25, '25 Earth minutes'],
])('%s, %d minutes formats as %j', (planet, planetMinutes, expected) => {
  expect(formatBothLengths(createPlan({ planet, planetMinutes }))).toBe(expected);
});

test('neither countdown shows 0:00 before endsAt', () => {
  const session = createSession({ planet: 'mercury', planetMinutes: 1 });
  expect(formatBothRemaining(session, Date.parse(session.endsAt) - 1)).toBe(
    '0:01 on Mercury · 0:01 on Earth',
  );
});

test.each([
  [new Date(2027, 0, 8, 19, 25), true, 'Ends at 19:25'],
  [new Date(2027, 0, 8, 19, 25), false, 'Ends at 7:25 PM'],
  [new Date(2027, 0, 9, 0, 10), true, 'Ends tomorrow at 00:10'],
  [new Date(2027, 4, 10, 20, 0), true, 'Ends 10 May 2027 at 20:00'],
])('formatSessionEnd case %#', (endDate, clock24, expected) => {
  const session = { ...createSession(), endsAt: endDate.toISOString() };
  expect(formatSessionEnd(session, new Date(2027, 0, 8, 19).getTime(), clock24)).toBe(expected);
});

test.each([
  [0, '0 km'],
  [299_792, '300,000 km'],
  [999_600, '1.00 million km'],
  [17_987_547, '18.0 million km'],
  [999_600_000, '1.00 billion km'],
  [3.16e12, '3.16 trillion km'],
])('%d km formats as %j', (distanceKm, expected) => {
  expect(formatLightDistance(distanceKm)).toBe(expected);
});

describe('with Mars 100 light seconds away', () => {
  const session = { ...createSession(), distanceKm: 100 * LIGHT_SECOND_KM };

  test.each([
    [26_500, 'Your light is 26% of the way to Mars'],
    [99_999, 'Your light is 99% of the way to Mars'],
    [130_500, 'Your light is 30% of the way back to Earth'],
  ])('the position after %d ms is %j', (elapsedMs, expected) => {
    expect(formatPulsePosition(session, START_MS + elapsedMs)).toBe(expected);
  });

  test.each([
    [10_000, '3.00 million km travelled · no crossing yet'],
    [150_000, '45.0 million km travelled · 1 crossing'],
  ])('the totals after %d ms are %j', (elapsedMs, expected) => {
    expect(formatPulseTotals(session, START_MS + elapsedMs)).toBe(expected);
  });
});

// 25 Mars minutes last 1541.2 s.
test.each([
  [100, 'Your light travelled 462 million km and made 15 crossings.'],
  [1631, 'Your light travelled 462 million km and was still 1 min 30 s from Mars.'],
])('the result at %d light seconds is %j', (lightTimeSec, expected) => {
  const session = { ...createSession(), distanceKm: lightTimeSec * LIGHT_SECOND_KM };
  expect(formatPulseResult(session)).toBe(expected);
});

test.each([
  [2.194, '2.19'],
  [15027.58, '15,027'],
])('%d crossings are formatted as %s', (crossingCount, expected) => {
  expect(formatCrossingCount(crossingCount)).toBe(expected);
});
