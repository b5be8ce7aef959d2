import fc from 'fast-check';
import { computeOrbitGeometry } from '@/drawing/orbit';
import { anyPlanet, anyUtcMs } from '../../arbitraries';

const RADIUS = 100;
const J2000_MS = Date.UTC(2000, 0, 1, 12);
const anyScale = fc.constantFrom('true', 'compressed');

const computeLength = ({ x, y }) => Math.hypot(x, y);
const computeLongitudeDeg = ({ x, y }) => (Math.atan2(-y, x) * 180) / Math.PI;

// Eccentricity and longitude of perihelion at J2000, from JPL's approximate elements.
test.each([
  ['mercury', 'true', 0.2056],
  ['mars', 'true', 0.0934],
  ['saturn', 'compressed', 0.0539],
] as const)('the Sun is at the focus of the orbit of %s at %s scale', (id, scale, expected) => {
  const { planet } = computeOrbitGeometry(id, J2000_MS, RADIUS, scale);
  expect(computeLength(planet.centre) / planet.semiMajorAxis).toBeCloseTo(expected, 3);
});

test("the centre of Mercury's orbit is opposite its perihelion at longitude 77.46°", () => {
  const { planet } = computeOrbitGeometry('mercury', J2000_MS, RADIUS);
  expect(computeLongitudeDeg(planet.centre)).toBeCloseTo(77.46 - 180, 1);
});

test('Earth is above the Sun at the December solstice of 2000', () => {
  const { earth } = computeOrbitGeometry('mars', Date.parse('2000-12-21T13:37Z'), RADIUS);
  expect(computeLongitudeDeg(earth.position)).toBeCloseTo(90, 1);
});

test('Mars and Earth have the same direction at the opposition of 2020', () => {
  const { earth, planet } = computeOrbitGeometry('mars', Date.parse('2020-10-13T23:26Z'), RADIUS);
  expect(computeLongitudeDeg(planet.position)).toBeCloseTo(computeLongitudeDeg(earth.position), 1);
});

test("Neptune's orbit is 30.07 times Earth's at true scale", () => {
  const { earth, planet } = computeOrbitGeometry('neptune', J2000_MS, RADIUS, 'true');
  expect(planet.semiMajorAxis / earth.semiMajorAxis).toBeCloseTo(30.07, 2);
});

test('the default scale is compressed from Jupiter outward', () => {
  expect(computeOrbitGeometry('mars', J2000_MS, RADIUS).scale).toBe('true');
  expect(computeOrbitGeometry('jupiter', J2000_MS, RADIUS).scale).toBe('compressed');
});

test('the distances from a planet to the two foci sum to the major axis', () => {
  fc.assert(
    fc.property(anyPlanet, anyUtcMs, anyScale, (id, utcMs, scale) => {
      const { position, centre, semiMajorAxis } = computeOrbitGeometry(
        id,
        utcMs,
        RADIUS,
        scale,
      ).planet;
      const toEmptyFocus = { x: 2 * centre.x - position.x, y: 2 * centre.y - position.y };
      expect(computeLength(position) + computeLength(toEmptyFocus)).toBeCloseTo(
        2 * semiMajorAxis,
        6,
      );
    }),
  );
});

test('the outer aphelion is at the requested radius', () => {
  fc.assert(
    fc.property(anyPlanet, anyUtcMs, anyScale, (id, utcMs, scale) => {
      const { earth, planet } = computeOrbitGeometry(id, utcMs, RADIUS, scale);
      const aphelia = [earth, planet].map(
        (orbit) => computeLength(orbit.centre) + orbit.semiMajorAxis,
      );
      expect(Math.max(...aphelia)).toBeCloseTo(RADIUS, 6);
    }),
  );
});
