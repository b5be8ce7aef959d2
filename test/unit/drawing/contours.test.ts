import { readdirSync, readFileSync } from 'node:fs';
import { geoArea, geoCircle, geoDistance, geoOrthographic } from 'd3-geo';
import fc from 'fast-check';
import { centredDrawing } from '@/drawing/shapes';
import { createCamera } from '@/drawing/sphere/camera';
import {
  decodePoints,
  encodePoints,
  QUANTUM_DEG,
  SEQUENCE_SEPARATOR,
  WHOLE_SPHERE,
  type GeoPoint,
} from '@/drawing/sphere/encoding';
import { createPolygon, normalizeRing } from '../../../scripts/globeMaps/polygons';
import { anyLongitudeDeg } from '../../arbitraries';
import { rasterize } from './raster';

const DATA_DIRECTORY = 'src/drawing/worlds/data';
const POLYGON_FILES = readdirSync(DATA_DIRECTORY).filter((file) => file !== 'earthLights.json');

function decodeSequence(sequence: string) {
  const points: GeoPoint[] = [];
  decodePoints(sequence, {
    point: (longitudeDeg, latitudeDeg) => points.push([longitudeDeg, latitudeDeg]),
  });
  return points;
}

function collectStrings(value: string | object): string[] {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(collectStrings);
}

test.each(POLYGON_FILES)('each polygon of %s covers less than a hemisphere', (file) => {
  const areas = collectStrings(JSON.parse(readFileSync(`${DATA_DIRECTORY}/${file}`, 'utf8')))
    .flatMap((contour) => contour.split(SEQUENCE_SEPARATOR))
    .filter((sequence) => sequence !== WHOLE_SPHERE)
    .map((sequence) => geoArea(createPolygon(decodeSequence(sequence))));
  expect(areas).not.toHaveLength(0);
  expect(Math.max(...areas)).toBeLessThan(2 * Math.PI);
});

test('decodePoints returns the points that encodePoints received', () => {
  const anyAngleDeg = fc.integer({ min: 100, max: 145 }).map((count) => count * QUANTUM_DEG);
  fc.assert(
    fc.property(fc.array(fc.tuple(anyAngleDeg, anyAngleDeg), { minLength: 1 }), (points) => {
      expect(decodeSequence(encodePoints(points))).toEqual(points);
    }),
  );
});

test('encodePoints rejects a delta that does not fit in one digit', () => {
  const start: GeoPoint = [0, 0];
  expect(() => encodePoints([start, [30, 0]])).toThrow('deltaDeg 30 is outside');
});

test('a projected circle fills exactly the visible points within its radius', () => {
  const gridCoordinates = [-65, -39, -13, 13, 39, 65];
  const anyPoint = fc.tuple(anyLongitudeDeg, fc.integer({ min: -80, max: 80 }));
  const anyRadiusDeg = fc.integer({ min: 5, max: 85 });
  fc.assert(
    fc.property(anyPoint, anyPoint, anyRadiusDeg, (viewCentre, circleCentre, radiusDeg) => {
      const ring = geoCircle().center(circleCentre).radius(radiusDeg)().coordinates[0].slice(1);
      const d = createCamera(viewCentre).projectContour(encodePoints(normalizeRing(ring)));
      const getPixel = rasterize(
        centredDrawing([
          { kind: 'path', d, fill: '#FFFFFF', fillRule: 'evenodd', transform: 'scale(0.1)' },
        ]),
      );
      const projection = geoOrthographic()
        .rotate([-viewCentre[0], -viewCentre[1]])
        .translate([0, 0])
        .scale(100);
      for (const x of gridCoordinates) {
        for (const y of gridCoordinates) {
          const distanceDeg =
            (geoDistance(projection.invert([x, y]), circleCentre) * 180) / Math.PI;
          if (Math.abs(distanceDeg - radiusDeg) < 2) continue;
          expect(getPixel(x, y).alpha).toBe(distanceDeg < radiusDeg ? 255 : 0);
        }
      }
    }),
    { numRuns: 100 },
  );
});
