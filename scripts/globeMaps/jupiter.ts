import { atan2Deg, centredModulo, cosDeg, sinDeg } from '@/astronomy/math';
import { seededRandom } from '@/drawing/random';
import type { GeoPoint } from '@/drawing/sphere/encoding';
import {
  applyVortices,
  evaluateGaussian,
  sampleRegions,
  smoothStep,
  type Field,
  type Region,
  type Vortex,
} from './fields';
import { createNoise } from './noise';
import type { TintSources } from './tintMaps';

const FLATTENING = 0.0649;

/** Planetographic latitudes. */
const BELTS: readonly (readonly [southDeg: number, northDeg: number, darkness: number])[] = [
  [43, 47, 0.2],
  [35.4, 39.6, 0.36], // North North Temperate
  [24.2, 31.4, 0.5], // North Temperate
  [6.9, 18.6, 0.95], // North Equatorial
  [-20.3, -7.2, 0.82], // South Equatorial
  [-32.4, -27.1, 0.44], // South Temperate
  [-39.6, -36.2, 0.34], // South South Temperate
  [-52, -44, 0.2],
];

/** The real spot drifts in longitude; this one stays in the default view. */
const RED_SPOT_CENTRE: GeoPoint = [20, -22];
const RED_SPOT_HALF_WIDTH_DEG = 8;
const RED_SPOT_HALF_HEIGHT_DEG = 5.2;

const random = seededRandom(1610);

function scatterEddies(
  latitudeDeg: number,
  count: number,
  radiusDeg: number,
  twistDeg: number,
): Vortex[] {
  return Array.from({ length: count }, (_, index) => ({
    centre: [((index + 0.8 * random()) * 360) / count, latitudeDeg + 2 * (random() - 0.5)],
    radiusDeg: radiusDeg * (0.6 + 0.8 * random()),
    twistDeg: twistDeg * (0.4 + random()),
    aspectRatio: 1.6,
  }));
}

const WAKE_EDDIES = Array.from({ length: 8 }, (_, index): Vortex => ({
  centre: [RED_SPOT_CENTRE[0] - 14 - 7.5 * index, -14.5 + 4 * (random() - 0.5)],
  radiusDeg: 3.4 - 0.15 * index,
  twistDeg: index % 2 === 0 ? 230 : -190,
  aspectRatio: 1.3,
}));

const EDDIES: readonly Vortex[] = [
  ...scatterEddies(36, 16, 1.9, -120),
  ...scatterEddies(30, 12, 1.8, 90),
  ...scatterEddies(18, 18, 2.7, 170),
  ...scatterEddies(12, 14, 2.4, -150),
  ...scatterEddies(7, 14, 2.2, -100),
  ...scatterEddies(-8, 18, 1.8, 100),
  ...scatterEddies(-20, 16, 2.1, -140),
  ...scatterEddies(-32, 16, 2.1, -140),
  ...WAKE_EDDIES,
];

const FESTOONS = Array.from({ length: 11 }, (_, index): Region => {
  const longitudeDeg = ((index + 0.5 * random()) * 360) / 11;
  const lengthDeg = 12 + 9 * random();
  return [
    0.7 + 0.4 * random(),
    [longitudeDeg + 6, 7.2, 0.7],
    [longitudeDeg, 6.5, 1.4],
    [longitudeDeg - 0.35 * lengthDeg, 3.4, 0.5],
    [longitudeDeg - lengthDeg, 1.4, -0.3],
  ];
});

const WHITE_OVALS = Array.from({ length: 9 }, (_, index): Region => {
  const longitudeDeg = (index + 0.6 * random()) * 40;
  return [1.2, [longitudeDeg, -40.5, 1.2], [longitudeDeg + 1.6, -40.5, 1.2]];
});

const streaks = createNoise({ seed: 51, frequency: 2.4, octaveCount: 4, gain: 0.65, stretch: 8 });
const ripples = createNoise({ seed: 52, frequency: 7, octaveCount: 3, stretch: 1.5 });

/** 0 at the centre of the Great Red Spot and 1 on its edge. */
function getRedSpotDistance([longitudeDeg, latitudeDeg]: GeoPoint): number {
  return Math.hypot(
    centredModulo(longitudeDeg - RED_SPOT_CENTRE[0], 360) / RED_SPOT_HALF_WIDTH_DEG,
    (latitudeDeg - RED_SPOT_CENTRE[1]) / RED_SPOT_HALF_HEIGHT_DEG,
  );
}

/** Where the cloud at `point` would lie without the eddies and the flow round the spot. */
function traceFlow(point: GeoPoint): GeoPoint {
  const deflection = 0.75 * evaluateGaussian(getRedSpotDistance(point), 1.8);
  const latitudeDeg = point[1] - (point[1] - RED_SPOT_CENTRE[1]) * deflection;
  return applyVortices([point[0], latitudeDeg + 0.6 * ripples(point)], EDDIES);
}

function sampleDarkness(point: GeoPoint): number {
  const source = traceFlow(point);
  const belt = BELTS.reduce(
    (sum, [southDeg, northDeg, darkness]) =>
      sum + darkness * smoothStep(-1.8, 1.8, Math.min(source[1] - southDeg, northDeg - source[1])),
    0,
  );
  const wakeOffsetDeg = centredModulo(source[0] - RED_SPOT_CENTRE[0] + 32, 360);
  const wake = evaluateGaussian(wakeOffsetDeg, 28) * evaluateGaussian(source[1] + 14.5, 2.1);
  const streakAmplitude = (0.2 + 0.2 * belt) * smoothStep(72, 50, Math.abs(point[1]));
  const hollowMask = smoothStep(1.1, 1.4, getRedSpotDistance(point));
  return hollowMask * (belt - 0.95 * wake + streakAmplitude * streaks(source));
}

/** Adapts a field of planetographic latitudes to the sphere that the drawing later flattens. */
function mapToSphere(field: Field): Field {
  return ([longitudeDeg, latitudeDeg]) =>
    field([longitudeDeg, atan2Deg(sinDeg(latitudeDeg), (1 - FLATTENING) * cosDeg(latitudeDeg))]);
}

export const JUPITER_TINTS: TintSources = {
  belts: {
    field: mapToSphere(sampleDarkness),
    large: { levels: [0.12, 0.3, 0.48, 0.66, 0.84, 1.02], pointCount: 3750 },
    small: { levels: [0.25, 0.5, 0.8], pointCount: 170 },
  },
  festoons: {
    field: mapToSphere((point) => sampleRegions(FESTOONS, traceFlow(point), 1.6)),
    large: { levels: [0.15, 0.42, 0.7], pointCount: 380 },
  },
  storms: {
    field: mapToSphere((point) =>
      Math.max(
        sampleRegions(WHITE_OVALS, point, 0.8),
        -4 * sampleDarkness(point) * smoothStep(45, 30, Math.abs(point[1])),
      ),
    ),
    large: { levels: [0.25, 0.6], pointCount: 380 },
  },
  redSpot: {
    field: mapToSphere((point) => {
      const spiral = { centre: RED_SPOT_CENTRE, radiusDeg: 4.5, twistDeg: -420, aspectRatio: 1.45 };
      const distance = getRedSpotDistance(point);
      return (
        1 - distance + 0.3 * smoothStep(1, 0.6, distance) * streaks(applyVortices(point, [spiral]))
      );
    }),
    large: { levels: [-0.06, 0.04, 0.25, 0.5, 0.72], pointCount: 130 },
    small: { levels: [-0.4, 0.2], pointCount: 14 },
  },
};
