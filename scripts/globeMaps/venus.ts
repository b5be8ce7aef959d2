import { geoDistance } from 'd3-geo';
import { cosDeg } from '@/astronomy/math';
import { RAD_PER_DEG } from '@/astronomy/units';
import type { GeoPoint } from '@/drawing/sphere/encoding';
import { createWarp, evaluateGaussian, sampleRegions, smoothStep, type Region } from './fields';
import { createNoise } from './noise';
import type { TintSources } from './tintMaps';

const HIGHLANDS: readonly Region[] = [
  [0.95, [60, -6, 6], [78, -4, 10], [95, -5, 11], [108, -8, 5]], // Aphrodite: Ovda Regio
  [0.9, [116, -9, 6], [130, -11, 10], [142, -14, 4]], // Aphrodite: Thetis Regio
  [0.85, [-165, 0, 7], [-160, 10, 8]], // Atla Regio
  [0.68, [-35, 70, 6], [0, 67, 8], [45, 69, 9], [80, 70, 5]], // Ishtar Terra
  [1.3, [3.3, 65.2, 5]], // Maxwell Montes
  [0.92, [-77, 31, 8], [-78, 22, 9]], // Beta Regio
  [0.65, [-77, -3, 7], [-76, -13, 8]], // Phoebe Regio
  [0.8, [0.3, -25.5, 7.5]], // Alpha Regio
  [0.55, [-75.8, -37.4, 8]], // Themis Regio
  [0.55, [50, 31, 6]], // Bell Regio
  [0.52, [-8, 22, 6], [17, 13, 4], [42, 14, 5]], // Eistla Regio
  [0.62, [78, 42, 7], [83, 34, 7]], // Tellus Tessera
  [0.5, [-5, -65, 9], [50, -60, 7]], // Lada Terra
];

const RIFTS: readonly Region[] = [
  [0.85, [140, -15, 3], [160, -18, 4], [176, -14, 3.5], [-166, -2, 3]], // Diana and Dali Chasmata
  [0.6, [-158, 6, 2], [-125, 14, 2.5], [-105, 19, 2.5], [-84, 26, 2]], // Hecate Chasma
  [0.6, [-158, -3, 2], [-125, -16, 3], [-100, -26, 2.5], [-80, -36, 2]], // Parga Chasma
  [0.8, [-77, 20, 2], [-73, 8, 2], [-73, -4, 2]], // Devana Chasma
];

const LOWLANDS: readonly Region[] = [
  [0.5, [165.8, 45.6, 12]], // Atalanta Planitia
  [0.4, [-52, 30, 12], [-25, 12, 12]], // Guinevere Planitia
  [0.4, [-19.3, 42.7, 12]], // Sedna Planitia
  [0.4, [-12.5, -47.3, 12]], // Lavinia Planitia
];

const ARTEMIS_CENTRE: GeoPoint = [135, -35];
const ARTEMIS_RADIUS_DEG = 11;

const warpTerrain = createWarp(41, 7, 3);
const roughness = createNoise({ seed: 43, frequency: 8, gain: 0.75, octaveCount: 4, stretch: 1.4 });
const fractures = createNoise({ seed: 44, frequency: 2.6, gain: 0.5 });
const lavaFlows = createNoise({ seed: 45, frequency: 3, gain: 0.68 });

function sampleHighlands(point: GeoPoint): number {
  const warped = warpTerrain(point);
  const artemisOffsetDeg = geoDistance(point, ARTEMIS_CENTRE) / RAD_PER_DEG - ARTEMIS_RADIUS_DEG;
  return Math.max(
    sampleRegions(HIGHLANDS, warped, 6),
    sampleRegions(RIFTS, warped, 3.5),
    0.5 * evaluateGaussian(artemisOffsetDeg, 1.8),
  );
}

export const VENUS_RADAR_TINTS: TintSources = {
  plains: {
    field: (point) =>
      0.3 + 0.5 * lavaFlows(point) + sampleRegions(LOWLANDS, point, 10) - sampleHighlands(point),
    large: { levels: [0.15, 0.35, 0.55, 0.78], pointCount: 830 },
    small: { levels: [0.4], pointCount: 50 },
  },
  highlands: {
    field(point) {
      const height = Math.max(
        sampleHighlands(point),
        0.2 * evaluateGaussian(fractures(point), 0.1),
      );
      return height * (1 + 0.45 * roughness(point));
    },
    large: { levels: [0.14, 0.3, 0.48, 0.66, 0.84, 1.02], pointCount: 1600 },
    small: { levels: [0.36, 0.7], pointCount: 90 },
  },
};

const warpClouds = createWarp(46, 3, 3);
const streaks = createNoise({ seed: 48, frequency: 1.5, octaveCount: 4, gain: 0.58, stretch: 3 });

/** Winds shear the clouds into chevrons that open westward: the Y of ultraviolet pictures. */
function sampleCloudDarkness(point: GeoPoint): number {
  const [longitudeDeg, latitudeDeg] = warpClouds(point);
  const shearedDeg = longitudeDeg + 2.2 * Math.hypot(latitudeDeg, 10);
  const wave = 0.22 * cosDeg(2 * (shearedDeg - 45)) * cosDeg(latitudeDeg);
  const polarHaze = 0.55 * smoothStep(35, 65, Math.abs(latitudeDeg));
  return 0.42 + wave + 0.42 * streaks([shearedDeg, latitudeDeg]) - polarHaze;
}

export const VENUS_CLOUD_TINTS: TintSources = {
  dark: {
    field: sampleCloudDarkness,
    large: { levels: [0.24, 0.35, 0.46, 0.57, 0.68, 0.8, 0.92], pointCount: 830 },
    small: { levels: [0.35, 0.58, 0.8], pointCount: 90 },
  },
  bright: {
    field: (point) => -sampleCloudDarkness(point),
    large: { levels: [-0.13, 0, 0.15], pointCount: 240 },
  },
};
