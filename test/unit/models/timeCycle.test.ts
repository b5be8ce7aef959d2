import fc from 'fast-check';
import { computeOrbitState, solarReading } from '@/astronomy';
import { formatClock } from '@/format/clock';
import {
  computeScrubbedUtcMs,
  computeScrubberValue,
  createDayCycle,
  createOrbitCycle,
  MAX_SCRUBBER_VALUE,
} from '@/models/timeCycle';
import { anyHourMode, anyLongitudeDeg, anyPlanet, anyUtcMs } from '../../arbitraries';

const anyClock = fc.record({
  planet: anyPlanet,
  hourMode: anyHourMode,
  longitudeEastDeg: anyLongitudeDeg,
});
const anyCycle = fc.oneof(anyClock.map(createDayCycle), anyPlanet.map(createOrbitCycle));
const anyValue = fc.nat(MAX_SCRUBBER_VALUE);

function formatStretchedTime({ planet, longitudeEastDeg }, utcMs) {
  const { meanHours } = solarReading(planet, utcMs, longitudeEastDeg);
  return formatClock(meanHours, { planet, hourMode: 'stretched', clock24: true });
}

test.each([
  [0, '00:00:00'],
  [720, '12:00:00'],
  [MAX_SCRUBBER_VALUE, '23:59:59'],
])('day scrubber value %d is %s on every planet', (value, expected) => {
  fc.assert(
    fc.property(anyClock, anyUtcMs, (clock, utcMs) => {
      const actualUtcMs = computeScrubbedUtcMs(createDayCycle(clock), utcMs, value);
      expect(formatStretchedTime(clock, actualUtcMs)).toBe(expected);
    }),
  );
});

test('a scrubbed instant maps back to the same scrubber value', () => {
  fc.assert(
    fc.property(anyCycle, anyUtcMs, anyValue, (cycle, utcMs, value) => {
      expect(computeScrubberValue(cycle, computeScrubbedUtcMs(cycle, utcMs, value))).toBe(value);
    }),
  );
});

test('scrubbing to either end stays in the same cycle', () => {
  fc.assert(
    fc.property(anyCycle, anyUtcMs, fc.constantFrom(0, MAX_SCRUBBER_VALUE), (cycle, utcMs, end) => {
      const endUtcMs = computeScrubbedUtcMs(cycle, utcMs, end);
      expect(Math.floor(cycle.toCount(endUtcMs))).toBe(Math.floor(cycle.toCount(utcMs)));
    }),
  );
});

test('60 steps of a stretched minute from noon reach 13:00:00', () => {
  fc.assert(
    fc.property(anyClock, anyUtcMs, (clock, startUtcMs) => {
      const cycle = createDayCycle({ ...clock, hourMode: 'stretched' });
      let utcMs = computeScrubbedUtcMs(cycle, startUtcMs, 720);
      for (let index = 0; index < 60; index++) utcMs = cycle.steps[0].apply(utcMs, 1);
      expect(formatStretchedTime(clock, utcMs)).toBe('13:00:00');
    }),
  );
});

test.each([
  [0, 0.3075, 58.98],
  [720, 0.4667, 38.86],
])(
  "Mercury's orbit scrubber value %d is at %d AU and %d km/s",
  (value, expectedAu, expectedKmPerSec) => {
    const utcMs = computeScrubbedUtcMs(createOrbitCycle('mercury'), Date.UTC(2024, 0), value);
    const actual = computeOrbitState('mercury', utcMs);
    expect(actual.sunDistanceAu).toBeCloseTo(expectedAu, 3);
    expect(actual.speedKmPerSec).toBeCloseTo(expectedKmPerSec, 1);
  },
);
