import fc from 'fast-check';
import { getPulse } from '@/models/pulse';
import { reduceSession } from '@/models/session';
import { createSession, START_MS } from '../../fixtures/sessions';

/** The planet is 100 light seconds away. */
const session = { ...createSession(), distanceKm: 29_979_245.8 };

test.each([
  [0, 0, 0, false],
  [26, 0.26, 0, false],
  [130, 0.7, 1, true],
  [210, 0.1, 2, false],
])('after %d s the pulse is at %d', (elapsedSec, position, crossingCount, isReturning) => {
  expect(getPulse(session, START_MS + elapsedSec * 1000)).toMatchObject({
    positionFraction: expect.closeTo(position, 9),
    crossingCount,
    isReturning,
  });
});

test('the position is a triangle wave of the elapsed time', () => {
  fc.assert(
    fc.property(fc.nat(1_500_000), (elapsedMs) => {
      const expected = Math.acos(Math.cos((Math.PI * elapsedMs) / 100_000)) / Math.PI;
      expect(getPulse(session, START_MS + elapsedMs).positionFraction).toBeCloseTo(expected, 6);
    }),
  );
});

test('the pulse does not move during a pause', () => {
  const paused = reduceSession(session, { type: 'pause', id: session.id }, START_MS + 40_000);
  expect(getPulse(paused, START_MS + 990_000).positionFraction).toBeCloseTo(0.4, 9);
});

test('an Earth session has no crossing', () => {
  const pulse = getPulse(createSession({ planet: 'earth' }), START_MS + 60_000);
  expect(pulse).toMatchObject({ crossingCount: 0, positionFraction: 0 });
});
