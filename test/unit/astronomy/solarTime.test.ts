import fc from 'fast-check';
import {
  isAccuracyReduced,
  localDayCount,
  nextNoonUtcMs,
  PLANET_IDS,
  solarDaySec,
  solarReading,
  ttMinusUtcSec,
  utcMsAtLocalDayCount,
} from '@/astronomy';
import { eccentricAnomalyRad } from '@/astronomy/kepler';
import { anyLongitudeDeg, anyPlanet, anyUtcMs } from '../../arbitraries';

test.each([
  ['1900-01-01T00:00:00Z', 42.184],
  ['2000-01-06T00:00:00Z', 64.184],
  ['2016-12-31T23:59:59Z', 68.184],
  ['2017-01-01T00:00:00Z', 69.184],
  ['2100-01-01T00:00:00Z', 69.184],
])('TT − UTC at %s is %f s', (utc, offsetSec) => {
  expect(ttMinusUtcSec(Date.parse(utc))).toBeCloseTo(offsetSec, 9);
});

test.each([
  ['1798-12-31T23:59:59Z', true],
  ['1799-01-01T00:00:00Z', false],
  ['2051-12-31T23:59:59Z', false],
  ['2052-01-01T00:00:00Z', true],
])('accuracy at %s is reduced: %s', (utc, reduced) => {
  expect(isAccuracyReduced(Date.parse(utc))).toBe(reduced);
});

test('Kepler’s equation is solved to 1e-10', () => {
  fc.assert(
    fc.property(
      fc.double({ min: -7, max: 7, noNaN: true }),
      fc.double({ min: 0, max: 0.3, noNaN: true }),
      (mean, eccentricity) => {
        const anomaly = eccentricAnomalyRad(mean, eccentricity);
        expect(Math.abs(anomaly - eccentricity * Math.sin(anomaly) - mean)).toBeLessThan(1e-10);
      },
    ),
  );
});

describe.each(PLANET_IDS)('mean time on %s', (planet) => {
  const advanceHours = (fromMs, toMs, longitude) =>
    (solarReading(planet, toMs, longitude).meanHours -
      solarReading(planet, fromMs, longitude).meanHours +
      24) %
    24;

  test('never stalls or runs backwards', () => {
    fc.assert(
      fc.property(
        anyUtcMs,
        fc.integer({ min: 1, max: 3_600_000 }),
        anyLongitudeDeg,
        (utcMs, stepMs, longitude) => {
          const hours = advanceHours(utcMs, utcMs + stepMs, longitude);
          expect(hours).toBeGreaterThan(0);
          expect(hours).toBeLessThan(3);
        },
      ),
      { examples: [[Date.parse('2016-12-31T23:59:59.999Z'), 1, 0]] },
    );
  });

  test('converts back to the instant it came from', () => {
    fc.assert(
      fc.property(anyUtcMs, anyLongitudeDeg, (utcMs, longitude) => {
        const count = localDayCount(planet, utcMs, longitude);
        expect(utcMsAtLocalDayCount(planet, count, longitude)).toBeCloseTo(utcMs, 1);
      }),
      {
        examples: [
          [Date.parse('2016-12-31T23:59:30Z'), 0],
          [Date.parse('2017-01-01T00:00:01Z'), 0],
        ],
      },
    );
  });
});

test('Mercury’s true time runs backwards around the perihelion of February 2027', () => {
  const trueHours = (date) => solarReading('mercury', Date.parse(date), 90).trueHours;
  expect(trueHours('2027-02-08')).toBeLessThan(trueHours('2027-02-04'));
  expect(trueHours('2027-02-16')).toBeGreaterThan(trueHours('2027-02-12'));
});

test.each([
  ['saturn', -9],
  ['uranus', 74],
  ['neptune', -19],
])('on 2027-01-01 the Sun stands over %s at latitude %i°', (planet, latitudeDeg) => {
  expect(solarReading(planet, Date.parse('2027-01-01'), 0).subsolarLatitudeDeg).toBeCloseTo(
    latitudeDeg,
    0,
  );
});

describe('the next noon', () => {
  test('comes at 11:43 at Greenwich on 3 November, when the Sun is 16 minutes fast', () => {
    const noon = new Date(nextNoonUtcMs('earth', Date.parse('2026-11-03'), 0));
    expect(noon.toISOString()).toMatch(/^2026-11-03T11:43/);
  });

  test('is the first instant ahead at which true time is 12:00', () => {
    fc.assert(
      fc.property(anyPlanet, anyUtcMs, anyLongitudeDeg, (planet, utcMs, longitude) => {
        const noonMs = nextNoonUtcMs(planet, utcMs, longitude);
        expect(noonMs).toBeGreaterThanOrEqual(utcMs);
        expect(noonMs - utcMs).toBeLessThan(solarDaySec(planet) * 1010);
        expect(solarReading(planet, noonMs, longitude).trueHours).toBeCloseTo(12, 5);
      }),
      {
        examples: [
          ['mercury', Date.parse('2027-01-20'), 0],
          ['mercury', Date.parse('2027-01-20'), 180],
        ],
      },
    );
  });
});
