import fc from 'fast-check';
import { solarReading } from '@/astronomy';
import {
  formatClock,
  formatDayCount,
  formatDayLength,
  formatDialHour,
  formatEquationOfTime,
  formatStretchedSecond,
} from '@/format/clock';
import { formatDuration, formatDurationInWords } from '@/format/duration';
import { formatSolarLongitude, seasonName } from '@/format/season';
import { anyHourMode, anyLongitudeDeg, anyPlanet, anyUtcMs } from '../../arbitraries';

const face = (planet, hourMode = 'stretched', clock24 = true) => ({ planet, hourMode, clock24 });

test.each([
  ['2000-01-06T00:00:00Z', 90, '05:59:39'],
  ['2000-01-06T00:00:00Z', 180, '11:59:39'],
  ['2000-01-06T00:00:00Z', -180, '11:59:39'],
  ['2000-01-06T01:00:00Z', -125.75, '16:35:02'],
])('Mars at %s and %f° east reads %s', (utc, longitude, text) => {
  expect(
    formatClock(solarReading('mars', Date.parse(utc), longitude).meanHours, face('mars')),
  ).toBe(text);
});

test('before the first Mars Sol Date the count is negative and the clock is not', () => {
  const { dayCount, meanHours } = solarReading('mars', Date.parse('1850-01-01'), 0);
  expect(formatDayCount(dayCount)).toMatch(/^−8529\.0(2[5-9]|3[0-4])\d$/);
  expect(formatClock(meanHours, face('mars'))).toMatch(/^23:1[78]:/);
});

test.each([
  [86_399.7 / 3600, face('mars'), '23:59:59'],
  [24 - 1e-13, face('mars'), '23:59:59'],
  [24 - 1e-13, face('mars', 'earthSecond'), '24:39:35'],
  [0, face('mars', 'stretched', false), '12:00:00 AM'],
  [12.5, face('mars', 'stretched', false), '12:30:00 PM'],
  [13, face('earth', 'earthSecond', false), '1:00:00 PM'],
  [18, face('mars', 'earthSecond', false), '18:29:41'],
])('%f hours on %j reads %s', (hours, clockFace, text) => {
  expect(formatClock(hours, clockFace)).toBe(text);
});

test('Earth’s mean time at Greenwich is UTC, on the second too', () => {
  fc.assert(
    fc.property(anyUtcMs, (anyMs) => {
      const utcMs = Math.floor(anyMs / 1000) * 1000;
      expect(formatClock(solarReading('earth', utcMs, 0).meanHours, face('earth'))).toBe(
        new Date(utcMs).toISOString().slice(11, 19),
      );
    }),
  );
});

test('mean time and the equation of time add up to true time, in either hour mode', () => {
  const seconds = (text) => {
    const [hours, minutes, rest = 0] = text.match(/\d+/g).map(Number);
    return (text.startsWith('−') ? -1 : 1) * (hours * 3600 + minutes * 60 + rest);
  };
  fc.assert(
    fc.property(
      anyPlanet,
      anyHourMode,
      anyUtcMs,
      anyLongitudeDeg,
      (planet, hourMode, utcMs, longitude) => {
        const { meanHours, trueHours, equationOfTimeHours } = solarReading(
          planet,
          utcMs,
          longitude,
        );
        fc.pre(Math.abs(trueHours - meanHours) < 12);
        const on = face(planet, hourMode);
        const gapSec = seconds(formatClock(trueHours, on)) - seconds(formatClock(meanHours, on));
        expect(
          Math.abs(gapSec - seconds(formatEquationOfTime(equationOfTimeHours, on).figure)),
        ).toBeLessThanOrEqual(31);
      },
    ),
  );
});

test.each([
  [-0.2, '0:00', '0 s'],
  [-1757, '−0:29', '−29 min 17 s'],
  [3590, '+1:00', '+59 min 50 s'],
])('an equation of time of %f s reads %s', (gapSec, figure, words) => {
  expect(formatEquationOfTime(gapSec / 3600, face('mars'))).toEqual({ figure, words });
});

test('a duration is rounded before it is split', () => {
  expect(formatDuration(3599.96)).toBe('1:00:00');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 200_000 }), (minutes) => {
      expect(formatDuration(minutes * 60 - 0.04)).toMatch(/^\d+(:[0-5]\d)?:00$/);
      expect(formatDurationInWords(minutes * 60 - 0.04)).not.toMatch(/\b(60 s|60 min|24 h)/);
    }),
  );
});

test.each([
  ['mars', '24:39', '1.0275'],
  ['mercury', '4222:28', '175.94'],
  ['jupiter', '9:55', '0.414'],
  ['earth', '24:00', '1'],
])('a day on %s ends at %s, and its second lasts %s s', (planet, length, second) => {
  expect([formatDayLength(planet), formatStretchedSecond(planet)]).toEqual([length, second]);
});

test('a day count is not rounded up into the next day', () => {
  expect([44795.99976, 44795.99999, -0.00001].map(formatDayCount)).toEqual([
    '44795.9998',
    '44795.9999',
    '−0.0001',
  ]);
});

test('the dial’s marks follow the face', () => {
  const marks = (on) => [0, 6, 12, 18].map((hours) => formatDialHour(hours, on));
  expect(marks(face('mars'))).toEqual(['0', '6', '12', '18']);
  expect(marks(face('mars', 'stretched', false))).toEqual(['12 AM', '6 AM', '12 PM', '6 PM']);
  expect(marks(face('mars', 'earthSecond'))).toEqual(['0', '6:09', '12:19', '18:29']);
  expect(marks(face('mercury', 'earthSecond'))).toEqual(['0', '1055', '2111', '3166']);
});

test.each([
  [89.99, '89.9°', 'spring', 'autumn'],
  [90, '90.0°', 'summer', 'winter'],
  [359.99, '359.9°', 'winter', 'summer'],
])('Ls %f reads %s, northern %s and southern %s', (degrees, ...texts) => {
  expect([
    formatSolarLongitude(degrees),
    seasonName(degrees, 'north'),
    seasonName(degrees, 'south'),
  ]).toEqual(texts);
});
