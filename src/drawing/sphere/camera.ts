import { geoDistance, geoOrthographic, geoTransform, type GeoStream } from 'd3-geo';
import { RAD_PER_DEG } from '@/astronomy/units';
import { SPHERE_RADIUS } from './disc';
import {
  decodeBoundingRadiusDeg,
  decodeFirstPoint,
  decodePoints,
  SEQUENCE_SEPARATOR,
  WHOLE_SPHERE,
  type GeoPoint,
} from './encoding';
import { createPathWriter, DISC_PATH } from './pathWriter';

export type ScreenPoint = readonly [x: number, y: number];

/** An orthographic view of a sphere of `SPHERE_RADIUS`, north up. */
export interface Camera {
  latitudeDeg: number;
  /** Returns path data for the visible part of an encoded contour. Fill it even-odd. */
  projectContour: (contour: string) => string;
  /** Returns null for a point on the far side. */
  projectPoint: (...point: GeoPoint) => ScreenPoint | null;
}

type PointHandler = (x: number, y: number) => void;

const QUARTER_TURN_RAD = Math.PI / 2;

/** Projects points without clipping, and passes each to the handler for its hemisphere. */
function createPointStream(
  centre: GeoPoint,
  handleVisible: PointHandler,
  handleHidden: PointHandler,
): GeoStream {
  const output = {
    point: handleVisible,
    lineStart() {},
    lineEnd() {},
    polygonStart() {},
    polygonEnd() {},
  };
  const hemisphereSwitch = geoTransform({
    point(longitudeRad, latitudeRad) {
      const isVisible = longitudeRad > -QUARTER_TURN_RAD && longitudeRad < QUARTER_TURN_RAD;
      output.point = isVisible ? handleVisible : handleHidden;
      this.stream.point(longitudeRad, latitudeRad);
    },
  });
  return geoOrthographic()
    .scale(SPHERE_RADIUS)
    .translate([0, 0])
    .rotate([-centre[0], -centre[1]])
    .precision(0)
    .preclip(hemisphereSwitch.stream)
    .stream(output);
}

export function createCamera(centre: GeoPoint): Camera {
  const writer = createPathWriter();
  const polygonStream = createPointStream(centre, writer.addVisiblePoint, writer.addHiddenPoint);
  let projectedPoint: ScreenPoint | null = null;
  const pointStream = createPointStream(
    centre,
    (x, y) => (projectedPoint = [x, y]),
    () => (projectedPoint = null),
  );

  function projectPolygon(sequence: string): string {
    if (sequence === WHOLE_SPHERE) return DISC_PATH;
    const firstPoint = decodeFirstPoint(sequence);
    const distanceDeg = geoDistance(centre, firstPoint) / RAD_PER_DEG;
    if (distanceDeg - decodeBoundingRadiusDeg(sequence) > 90) return '';
    decodePoints(sequence, polygonStream);
    // A hidden closing edge can sweep far along the limb, so the writer must see its end.
    if (distanceDeg >= 90) polygonStream.point(...firstPoint);
    return writer.closePolygon();
  }

  return {
    latitudeDeg: centre[1],
    projectContour: (contour) => contour.split(SEQUENCE_SEPARATOR).map(projectPolygon).join(''),
    projectPoint(longitudeDeg, latitudeDeg) {
      pointStream.point(longitudeDeg, latitudeDeg);
      return projectedPoint;
    },
  };
}
