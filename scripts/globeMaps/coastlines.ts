// Natural Earth's 1:110m land (public domain), from the world-atlas package.
import { readFileSync } from 'node:fs';
import type { MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { encodePoints, SEQUENCE_SEPARATOR, type GeoPoint } from '@/drawing/sphere/encoding';
import type { Detail } from '@/drawing/worlds/world';
import { normalizeRing, simplifyContours } from './polygons';

function encodeLand({ coordinates }: MultiPolygon, pointCount: number): string {
  const rings = coordinates.flat().map((ring) => ring.slice(1) as GeoPoint[]);
  const simplified = simplifyContours([rings], pointCount).flat();
  return simplified.map(normalizeRing).map(encodePoints).join(SEQUENCE_SEPARATOR);
}

export function buildCoastlines(): Record<Detail, string> {
  const topology: Topology<{ land: GeometryCollection }> = JSON.parse(
    readFileSync(require.resolve('world-atlas/land-110m.json'), 'utf8'),
  );
  const land = feature(topology, topology.objects.land).features[0]!.geometry as MultiPolygon;
  return { small: encodeLand(land, 200), large: encodeLand(land, 1900) };
}
