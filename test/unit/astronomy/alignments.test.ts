import fc from 'fast-check';
import { nextAlignments, PLANET_IDS } from '@/astronomy';
import { planetPlace } from '@/astronomy/position';
import { ttDaysSinceJ2000 } from '@/astronomy/timeScales';
import { events } from '../../fixtures/events.json';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const TOLERANCE_MS = 2.5 * MINUTE_MS;
const OTHER_PLANETS = PLANET_IDS.filter((planet) => planet !== 'earth');
const anyOtherPlanet = fc.constantFrom(...OTHER_PLANETS);
const anySupportedUtcMs = fc.noBias(fc.integer({ min: Date.UTC(1600, 0), max: Date.UTC(2401, 0) }));

const listAlignmentDates = (planet, from) =>
  nextAlignments(planet, Date.parse(from)).map(
    ({ kind, utcMs }) => `${kind} ${new Date(utcMs).toISOString().slice(0, 10)}`,
  );

describe.each(OTHER_PLANETS)('%s against JPL DE431', (planet) => {
  const almanac = events
    .filter((event) => event.planet === planet)
    .map(({ kind, apparentUtc }) => ({ kind, utcMs: Date.parse(apparentUtc) }));

  function expectNextEvents(fromMs, index) {
    const actual = nextAlignments(planet, fromMs);
    expect(actual).toHaveLength(2);
    almanac.slice(index, index + 2).forEach(({ kind, utcMs }, offset) => {
      expect(actual[offset].kind).toBe(kind);
      expect(Math.abs(actual[offset].utcMs - utcMs)).toBeLessThan(TOLERANCE_MS);
    });
  }

  test('each event is returned, within 2.5 minutes, until its instant passes', () => {
    expect(almanac.length).toBeGreaterThanOrEqual(14);
    almanac.forEach(({ utcMs }, index) => {
      expectNextEvents(utcMs - 20 * DAY_MS, index);
      expectNextEvents(utcMs - TOLERANCE_MS, index);
      expectNextEvents(utcMs + TOLERANCE_MS, index + 1);
    });
  });
});

test('Mars from 2019 includes an opposition 651 days later', () => {
  expect(listAlignmentDates('mars', '2019-01-01')).toEqual([
    'conjunction 2019-09-02',
    'opposition 2020-10-13',
  ]);
});

test('Venus has two kinds of conjunction and no opposition', () => {
  expect(listAlignmentDates('venus', '2020-02-01')).toEqual([
    'inferiorConjunction 2020-06-03',
    'superiorConjunction 2021-03-26',
  ]);
});

test('the transits of Venus of 1639 and 2117 fall on inferior conjunctions', () => {
  expect(listAlignmentDates('venus', '1639-10-01')[0]).toBe('inferiorConjunction 1639-12-04');
  expect(listAlignmentDates('venus', '2117-10-01')[0]).toBe('inferiorConjunction 2117-12-11');
});

test('Earth has no alignments', () => {
  expect(nextAlignments('earth', 0)).toEqual([]);
});

test('a non-finite utcMs throws a RangeError', () => {
  expect(() => nextAlignments('mars', NaN)).toThrow(RangeError);
});

/** The sign of the planet's elongation, and the alignment kind of a sign change at `utcMs`. */
function computeGeocentricSide(planet, utcMs) {
  const [earth, other] = ['earth', planet].map(
    (id) => planetPlace(id, ttDaysSinceJ2000(utcMs)).positionAu,
  );
  const [x, y] = [other.x - earth.x, other.y - earth.y];
  const elongationRad = Math.atan2(y, x) - Math.atan2(-earth.y, -earth.x);
  const innerKind = Math.hypot(x, y) < 1 ? 'inferiorConjunction' : 'superiorConjunction';
  const outerKind = Math.cos(elongationRad) > 0 ? 'conjunction' : 'opposition';
  return {
    isEast: Math.sin(elongationRad) > 0,
    kind: ['mercury', 'venus'].includes(planet) ? innerKind : outerKind,
  };
}

function scanForAlignment(planet, fromMs) {
  const { isEast } = computeGeocentricSide(planet, fromMs);
  let [lowMs, highMs] = [fromMs, fromMs + DAY_MS];
  while (computeGeocentricSide(planet, highMs).isEast === isEast)
    [lowMs, highMs] = [highMs, highMs + DAY_MS];
  while (highMs - lowMs > MINUTE_MS) {
    const middleMs = (lowMs + highMs) / 2;
    if (computeGeocentricSide(planet, middleMs).isEast === isEast) lowMs = middleMs;
    else highMs = middleMs;
  }
  return { kind: computeGeocentricSide(planet, highMs).kind, utcMs: highMs };
}

test('a daily scan finds the same events, from 1600 to 2400', () => {
  fc.assert(
    fc.property(anyOtherPlanet, anySupportedUtcMs, (planet, fromMs) => {
      const first = scanForAlignment(planet, fromMs);
      const actual = nextAlignments(planet, fromMs);
      [first, scanForAlignment(planet, first.utcMs)].forEach(({ kind, utcMs }, offset) => {
        expect(actual[offset].kind).toBe(kind);
        // The scan is geometric and on the ecliptic of J2000; light time alone adds 40 minutes.
        expect(Math.abs(actual[offset].utcMs - utcMs)).toBeLessThan(55 * MINUTE_MS);
      });
    }),
    { numRuns: 70 },
  );
});

test('the instant of an event is independent of the search start', () => {
  fc.assert(
    fc.property(anyOtherPlanet, anySupportedUtcMs, (planet, fromMs) => {
      const [first, second] = nextAlignments(planet, fromMs);
      expect(first.utcMs).toBeGreaterThan(fromMs);
      expect(nextAlignments(planet, first.utcMs - 1)).toEqual([first, second]);
      expect(nextAlignments(planet, first.utcMs)[0]).toEqual(second);
    }),
    { numRuns: 2000 },
  );
});
