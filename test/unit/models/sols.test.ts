import fc from 'fast-check';
import { solarDaySec, solarReading } from '@/astronomy';
import { LANDERS, landerWithId } from '@/models/landers';
import { landingOf, withoutStaleLander } from '@/models/mission';
import { missionClock, solReading, solSpan } from '@/models/sols';
import { anyLongitudeDeg, anyPlanet, anyUtcMs } from '../../arbitraries';
import { CLOCK_EPOCHS, END_DATES, PUBLISHED_SOLS } from '../../fixtures/publishedSols';

const real = (id) => landingOf(landerWithId(id));
const read = (landing, utc) => solReading(missionClock(landing), Date.parse(utc));
const hoursOf = (time) => time.split(':').reduce((sum, part, index) => sum + part / 60 ** index, 0);
const onEarth = (epochUtc, more) => ({
  planet: 'earth',
  epochUtc,
  longitudeDeg: 0,
  solStart: 0,
  lander: null,
  ...more,
});

test('all 88 published records are held, and they cover every lander', () => {
  expect(PUBLISHED_SOLS.flatMap(({ records }) => records)).toHaveLength(88);
  expect([...new Set(PUBLISHED_SOLS.map(({ lander }) => lander))]).toEqual(
    LANDERS.map(({ id }) => id),
  );
});

describe.each(PUBLISHED_SOLS)('$lander, by $archive', ({ lander, records }) => {
  const landing = real(lander);

  test.each(records)('%s is sol %d, %s %s', (utc, sol, kind, time, toleranceSec) => {
    const reading = read(landing, utc);
    const hours =
      kind === 'clock'
        ? reading.stretchedHours
        : solarReading('mars', Date.parse(utc), landing.longitudeDeg).trueHours;
    expect(reading.sol).toBe(sol);
    expect(Math.abs(hours - hoursOf(time)) * 3600).toBeLessThanOrEqual(toleranceSec);
  });

  test.each([
    ['the touchdown', landing.epochUtc],
    ['the clock’s epoch', CLOCK_EPOCHS[lander]],
  ])('typing the site and %s gives the same sols', (_what, epochUtc) => {
    const typed = { ...landing, epochUtc, lander: null };
    expect(records.map(([utc]) => read(typed, utc).sol)).toEqual(records.map(([, sol]) => sol));
  });
});

test('Pathfinder’s clock is true solar time', () => {
  const { stretchedHours } = read(real('pathfinder'), '1997-07-07T16:45:27.876Z');
  expect(Math.abs(stretchedHours - hoursOf('00:52:31')) * 3600).toBeLessThan(3);
});

test.each(LANDERS.filter((lander) => !lander.keepsTrueTime))(
  '$name’s first sol begins at its published clock epoch',
  ({ id, firstSol }) => {
    const { firstUtcMs } = solSpan(missionClock(real(id)), firstSol);
    expect(Math.abs(firstUtcMs - Date.parse(CLOCK_EPOCHS[id]))).toBeLessThan(1100);
  },
);

test.each(Object.entries(END_DATES))('the last sol of %s touches %s', (id, date) => {
  const clock = missionClock(real(id));
  const { firstUtcMs, lastUtcMs } = solSpan(clock, clock.lastSol);
  expect(firstUtcMs).toBeLessThan(Date.parse(`${date}T23:59:59Z`));
  expect(lastUtcMs).toBeGreaterThan(Date.parse(date));
});

test('renumbering a lander’s sols renumbers its last', () => {
  expect(missionClock({ ...real('spirit'), solStart: 0 }).lastSol).toBe(2209);
});

test.each([
  ['2020-03-01T18:00Z', '2020-03-01T23:59:59Z', 0],
  ['2020-03-01T18:00Z', '2020-03-02T00:00Z', 1],
  ['2020-03-01T23:29Z', '2020-03-02T12:00Z', 1],
  ['2020-03-01T23:31Z', '2020-03-01T23:45Z', 0],
  ['2020-03-01T23:31Z', '2020-03-02T12:00Z', 0],
  ['2020-03-01T23:31Z', '2020-03-03T00:00Z', 1],
])('at Greenwich, with the epoch %s, %s is sol %d', (epochUtc, utc, sol) => {
  expect(read(onEarth(epochUtc), utc)).toMatchObject({ sol, solsToLanding: 0 });
});

test('a whole number of sols to the landing is not rounded up further', () => {
  fc.assert(
    fc.property(
      anyUtcMs,
      anyLongitudeDeg,
      fc.integer({ min: 1, max: 40_000 }),
      (utcMs, longitudeDeg, days) => {
        const epochUtc = new Date(utcMs + days * 86_400_000).toISOString();
        const clock = missionClock(onEarth(epochUtc, { longitudeDeg }));
        expect(solReading(clock, utcMs).solsToLanding).toBe(days);
        expect(solReading(clock, utcMs - 1).solsToLanding).toBe(days + 1);
      },
    ),
  );
});

test('a sol at 15° E on Earth runs from 23:00:00 to 22:59:59 UTC', () => {
  expect(solSpan(missionClock(onEarth('2020-03-01T12:00Z', { longitudeDeg: 15 })), 2)).toEqual({
    firstUtcMs: Date.parse('2020-03-02T23:00:00Z'),
    lastUtcMs: Date.parse('2020-03-03T22:59:59Z'),
  });
});

test.each([
  [{ solStart: 1 }, 'curiosity'],
  [{ planet: 'venus' }, null],
  [{ epochUtc: '2012-08-06T05:18:00.000Z' }, null],
  [{ longitudeDeg: 137 }, null],
])('after the edit %j the lander is %s', (edit, lander) => {
  expect(withoutStaleLander({ ...real('curiosity'), ...edit }).lander).toBe(lander);
});

describe('on every planet', () => {
  const anyTypedClock = fc
    .record({
      planet: anyPlanet,
      epochUtc: anyUtcMs.map((utcMs) => new Date(utcMs).toISOString()),
      longitudeDeg: anyLongitudeDeg,
      solStart: fc.constantFrom(0, 1),
      lander: fc.constant(null),
    })
    .map(missionClock);
  const anyClock = fc.oneof(
    anyTypedClock,
    fc.constantFrom(...LANDERS.map(landingOf).map(missionClock)),
  );
  const anySol = fc.integer({ min: 2, max: 500 });
  const check = (...property) => fc.assert(fc.property(...property), { numRuns: 400 });

  test('the countdown ends at the epoch, on the first sol', () => {
    check(anyClock, (clock) => {
      expect(solReading(clock, clock.epochUtcMs - 1).solsToLanding).toBe(1);
      expect(solReading(clock, clock.epochUtcMs)).toMatchObject({
        sol: clock.firstSol,
        solsToLanding: 0,
      });
    });
  });

  test('a sol’s span holds that sol and no other', () => {
    check(anyClock, anySol, (clock, sol) => {
      const { firstUtcMs, lastUtcMs } = solSpan(clock, sol);
      const edgesMs = [firstUtcMs - 1000, firstUtcMs, lastUtcMs, lastUtcMs + 1000];
      expect(edgesMs.map((utcMs) => solReading(clock, utcMs).sol - sol)).toEqual([-1, 0, 0, 1]);
    });
  });

  test('the Sun is near the meridian in the middle of a sol, whichever way the planet turns', () => {
    check(anyTypedClock, anySol, (clock, sol) => {
      const { firstUtcMs, lastUtcMs } = solSpan(clock, sol);
      const sun = solarReading(clock.planet, (firstUtcMs + lastUtcMs) / 2, 0);
      const gapDeg = Math.abs(sun.subsolarLongitudeEastDeg - clock.longitudeEastDeg);
      // Uranus's equation of time reaches 219 minutes, or 55°.
      expect(Math.min(gapDeg, 360 - gapDeg)).toBeLessThan(56);
      expect((lastUtcMs - firstUtcMs) / 1000 / solarDaySec(clock.planet)).toBeCloseTo(1, 3);
    });
  });
});
