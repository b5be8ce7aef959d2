import { geoDistance, geoRotation } from 'd3-geo';
import { RAD_PER_DEG } from '@/astronomy/units';
import type { GeoPoint } from '@/drawing/sphere/encoding';
import {
  createWarp,
  evaluateGaussian,
  sampleRegions,
  smoothStep,
  type Field,
  type Region,
} from './fields';
import { createNoise } from './noise';
import type { TintSources } from './tintMaps';

const CALORIS_CENTRE: GeoPoint = [162, 31.6];
const CALORIS_RADIUS_DEG = 17.6;

const SMOOTH_PLAINS: readonly Region[] = [
  [0.6, [-20, 74, 12], [33, 64, 19], [70, 58, 10]], // Borealis Planitia
  [0.55, [-128, 39, 13.2]], // Sobkou Planitia
  [0.6, [87.9, -32.9, 7]], // Rembrandt
  [0.55, [-124.2, -20.9, 6.5]], // Beethoven
  [0.8, [-164.6, -16.2, 4]], // Tolstoj
];

const DARK_EJECTA: readonly Region[] = [
  [0.6, [-164.6, -16.2, 10]], // Tolstoj
  [0.5, [57.4, 27.7, 8]], // Rachmaninoff
];

const RAYED_CRATERS: readonly (readonly [...GeoPoint, rayLengthDeg: number])[] = [
  [16.6, 57.8, 60], // Hokusai
  [12.5, -34, 42], // Debussy
  [-31.3, -11.3, 24], // Kuiper
  [-127.3, 37.1, 24], // Degas
  [-170.4, -32.4, 24], // Bashō
  [123.8, 10.6, 17], // Xiao Zhao
];

const warp = createWarp(21, 8, 2);
const terrain = createNoise({ seed: 23, frequency: 2.6, octaveCount: 6, gain: 0.7 });

function createRayField(
  [longitudeDeg, latitudeDeg, rayLengthDeg]: (typeof RAYED_CRATERS)[number],
  index: number,
): Field {
  const rotateToPole = geoRotation([-longitudeDeg, 90 - latitudeDeg]);
  const azimuthNoise = createNoise({ seed: 30 + index, frequency: 5.5, octaveCount: 2 });
  return (point) => {
    const [azimuthDeg, rotatedLatitudeDeg] = rotateToPole(point);
    const reachDeg =
      rayLengthDeg * (0.2 + 0.8 * smoothStep(-0.15, 0.85, azimuthNoise([azimuthDeg, 0])));
    const distanceDeg = 90 - rotatedLatitudeDeg;
    return 1 - distanceDeg / reachDeg + evaluateGaussian(distanceDeg, 3);
  };
}

const rayFields = RAYED_CRATERS.map(createRayField);

function getCalorisRimDistanceDeg(point: GeoPoint): number {
  return geoDistance(warp(point), CALORIS_CENTRE) / RAD_PER_DEG - CALORIS_RADIUS_DEG;
}

function samplePlains(point: GeoPoint): number {
  const caloris = smoothStep(5, -5, getCalorisRimDistanceDeg(point));
  return Math.max(caloris, sampleRegions(SMOOTH_PLAINS, warp(point), 3));
}

export const MERCURY_TINTS: TintSources = {
  dark: {
    field: (point) =>
      0.35 +
      0.5 * terrain(point) +
      0.4 * evaluateGaussian(getCalorisRimDistanceDeg(point) - 3, 5) +
      sampleRegions(DARK_EJECTA, point, 4) -
      0.6 * samplePlains(point),
    large: { levels: [0.15, 0.35, 0.55, 0.75, 0.95], pointCount: 980 },
    small: { levels: [0.3, 0.55, 0.8], pointCount: 90 },
  },
  plains: {
    field: (point) => samplePlains(point) * (1 - 0.3 * terrain(point)),
    large: { levels: [0.2, 0.45, 0.72, 1], pointCount: 220 },
    small: { levels: [0.5, 0.85], pointCount: 24 },
  },
  rays: {
    field: (point) => Math.max(...rayFields.map((field) => field(point))),
    large: { levels: [0, 0.3, 0.55, 0.85, 1.2, 1.5, 1.7], pointCount: 760 },
    small: { levels: [0.25, 0.8], pointCount: 60 },
  },
};
