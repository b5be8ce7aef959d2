import fc from 'fast-check';
import { solarReading } from '@/astronomy';
import { formatClock } from '@/format/clock';
import { firstStepMs, msUntilFaceSecond } from '@/models/ticks';
import { anyHourMode, anyLongitudeDeg, anyPlanet, anyUtcMs } from '../../arbitraries';

test('a tick comes just as the face shows its next second', () => {
  fc.assert(
    fc.property(
      anyPlanet,
      anyHourMode,
      anyLongitudeDeg,
      anyUtcMs,
      (planet, hourMode, longitude, utcMs) => {
        const secondAt = (atMs) =>
          Number(
            formatClock(solarReading(planet, atMs, longitude).meanHours, {
              planet,
              hourMode,
              clock24: true,
            }).slice(-2),
          );
        const waitMs = msUntilFaceSecond(planet, hourMode, longitude, utcMs);
        expect(secondAt(utcMs + Math.max(0, waitMs - 3))).toBe(secondAt(utcMs));
        expect(secondAt(utcMs + waitMs)).toBe((secondAt(utcMs) + 1) % 60);
      },
    ),
    { numRuns: 10_000 },
  );
});

test('no step of a wait is longer than an Earth second, and the steps end on time', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 176_000 }), (waitMs) => {
      const stepsMs = [];
      let leftMs = waitMs;
      for (; leftMs > 0; leftMs -= stepsMs.at(-1)) stepsMs.push(firstStepMs(leftMs));
      expect(Math.max(...stepsMs)).toBeLessThanOrEqual(1000);
      expect(leftMs).toBe(0);
    }),
  );
});
