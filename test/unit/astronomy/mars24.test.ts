import { marsYear, solarReading, ttMinusUtcSec } from '@/astronomy';
import { examples } from '../../fixtures/mars24.json';

test('the Mars reference case of 2000-01-06 gives MSD 44795.9998 and MTC 23:59:39', () => {
  const reading = solarReading('mars', Date.parse('2000-01-06T00:00:00Z'), 0);
  expect(reading.dayCount).toBeCloseTo(44795.9998, 4);
  expect(Math.floor(reading.meanHours * 3600)).toBe(23 * 3600 + 59 * 60 + 39);
});

test.each(examples)('the worked example of $utc', (example) => {
  const utcMs = Date.parse(example.utc);
  const reading = solarReading('mars', utcMs, example.longitudeEast);
  const errors = [
    ttMinusUtcSec(utcMs) - example.ttMinusUtcSec,
    reading.solarLongitudeDeg - example.lsDeg,
    reading.equationOfTimeHours * 15 - example.eotDeg,
    reading.meanHours - example.lmstHours,
    reading.dayCount - example.msdComputed,
    solarReading('mars', utcMs, 0).meanHours - example.mtcHours,
  ];
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.00002);
  // The page's second true time, 0.00025, disagrees with its own mean time and equation of time.
  expect(Math.abs(reading.trueHours - (example.lmstHours + example.eotDeg / 15))).toBeLessThan(
    0.00002,
  );
  expect(Math.abs(reading.trueHours - example.ltstHours)).toBeLessThan(0.00007);
});

test.each([
  ['1955-04-10', 0],
  ['1955-04-12', 1],
  ['2021-02-06', 35],
  ['2021-02-08', 36],
])('%s lies in Mars Year %i', (date, year) => {
  expect(marsYear(Date.parse(date))).toBe(year);
});
