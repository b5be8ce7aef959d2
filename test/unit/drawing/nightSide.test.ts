import { geoDistance, geoOrthographic } from 'd3-geo';
import fc from 'fast-check';
import { PLANET_IDS, solarReading, type PlanetId } from '@/astronomy';
import { drawGlobe, drawNightSide } from '@/drawing/globe';
import { anyLongitudeDeg } from '../../arbitraries';
import { createView, getSaturnPoint, GLOBE_RADIUS, rasterize } from './raster';

/** The overlay's alpha where the Sun is on the horizon. */
const TERMINATOR_ALPHA = 115;
const MIDNIGHT = { subsolarLongitudeEastDeg: 180, subsolarLatitudeDeg: 0 };

test('a point is dimmed where the Sun is below its horizon, to within 4°', () => {
  const gridCoordinates = [-55, -45, -35, -25, -15, -5, 5, 15, 25, 35, 45, 55];
  const anySunLatitudeDeg = fc.integer({ min: -85, max: 85 });
  fc.assert(
    fc.property(anyLongitudeDeg, anyLongitudeDeg, anySunLatitudeDeg, (centreDeg, ...sun) => {
      const sunlight = { subsolarLongitudeEastDeg: sun[0], subsolarLatitudeDeg: sun[1] };
      const getPixel = rasterize(drawNightSide(createView('earth', centreDeg), sunlight));
      const projection = geoOrthographic()
        .scale(GLOBE_RADIUS)
        .translate([0, 0])
        .rotate([-centreDeg, -18]);
      const mismatches = gridCoordinates
        .flatMap((x) => gridCoordinates.map((y): [number, number] => [x, y]))
        .filter((point) => {
          const elevationDeg = 90 - (geoDistance(projection.invert(point), sun) * 180) / Math.PI;
          const isDimmed = getPixel(...point).alpha > TERMINATOR_ALPHA;
          return isDimmed ? elevationDeg > 4 : elevationDeg < -4;
        });
      expect(mismatches).toEqual([]);
    }),
    { numRuns: 60 },
  );
});

describe('at 18:00 true solar time', () => {
  const UTC_MS = Date.UTC(2027, 0, 1);

  function renderDusk(planet: PlanetId) {
    const longitudesDeg = Array.from({ length: 360 }, (_, index) => index - 180);
    const duskLongitudeDeg = longitudesDeg.find(
      (longitudeDeg) => Math.abs(solarReading(planet, UTC_MS, longitudeDeg).trueHours - 18) < 0.05,
    );
    return rasterize(
      drawNightSide(createView(planet, duskLongitudeDeg), solarReading(planet, UTC_MS, 0)),
    );
  }

  test.each(['mercury', 'earth', 'mars', 'jupiter'] as const)(
    'night is east on prograde %s',
    (planet) => {
      const getPixel = renderDusk(planet);
      expect(getPixel(60, 0).alpha).toBeGreaterThan(TERMINATOR_ALPHA);
      expect(getPixel(-60, 0).alpha).toBe(0);
    },
  );

  test('night is west on retrograde Venus', () => {
    const getPixel = renderDusk('venus');
    expect(getPixel(-60, 0).alpha).toBeGreaterThan(TERMINATOR_ALPHA);
    expect(getPixel(60, 0).alpha).toBe(0);
  });

  test('night is right on Uranus, whose sunlit north pole points left', () => {
    const getPixel = renderDusk('uranus');
    expect(getPixel(30, 10).alpha).toBeGreaterThan(TERMINATOR_ALPHA);
    expect(getPixel(-30, -10).alpha).toBe(0);
  });
});

test.each(PLANET_IDS)('%s keeps a third of its brightness at midnight', (planet) => {
  const view = createView(planet);
  const day = rasterize(drawGlobe(view))(10, -10);
  const night = rasterize(drawGlobe(view), drawNightSide(view, MIDNIGHT))(10, -10);
  expect(night.brightness).toBeGreaterThan(day.brightness / 3);
});

test.each(['venus', 'mars', 'jupiter'] as const)('%s keeps its warm hue at midnight', (planet) => {
  const view = createView(planet);
  const { red, blue } = rasterize(drawGlobe(view), drawNightSide(view, MIDNIGHT))(10, -10);
  expect(red).toBeGreaterThan(1.2 * blue);
});

test('the atmosphere of Venus is a bright ring at midnight', () => {
  const view = createView('venus');
  const getPixel = rasterize(drawGlobe(view), drawNightSide(view, MIDNIGHT));
  expect(getPixel(GLOBE_RADIUS - 1, 0).brightness).toBeGreaterThan(2 * getPixel(75, 0).brightness);
});

test('night does not dim the city lights', () => {
  const getPixel = rasterize(
    drawNightSide(createView('earth', 0, { earthFace: 'faceC' }), MIDNIGHT),
  );
  expect(getPixel(10, -10).alpha).toBe(0);
});

describe('with the Sun due west of Saturn', () => {
  const sunlight = { subsolarLongitudeEastDeg: -90, subsolarLatitudeDeg: -9 };
  const getPixel = rasterize(drawNightSide(createView('saturn'), sunlight));

  test('the globe shadows the rings to its east', () => {
    expect(getPixel(...getSaturnPoint(1.8, 0)).alpha).toBeGreaterThan(TERMINATOR_ALPHA);
  });

  test('the rings to its west stay lit', () => {
    expect(getPixel(...getSaturnPoint(-1.8, 0)).alpha).toBe(0);
  });

  test('the ring in front of the night side stays lit', () => {
    expect(getPixel(...getSaturnPoint(0.5, 0.59)).alpha).toBe(0);
  });
});
