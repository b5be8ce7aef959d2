// Clouds on Uranus and Neptune last weeks to months, so only their latitudes are true.
import { evaluateGaussian, sampleRegions, type Region } from './fields';
import { createNoise } from './noise';
import type { TintSources } from './tintMaps';

const URANUS_STORMS: readonly Region[] = [
  [1, [22, 33, 1.8], [40, 34, 0]],
  [0.7, [-42, 27, 1.3], [-30, 27, 0]],
  [0.9, [150, 36, 1.6], [170, 36, 0]],
];

const cirrus = createNoise({ seed: 81, frequency: 2, octaveCount: 4, gain: 0.7, stretch: 9 });
const cloudCover = createNoise({ seed: 83, frequency: 1.8, octaveCount: 1 });

export const URANUS_TINTS: TintSources = {
  clouds: {
    field: (point) => sampleRegions(URANUS_STORMS, point, 2),
    large: { levels: [0.15, 0.4, 0.65], pointCount: 70 },
  },
};

export const NEPTUNE_TINTS: TintSources = {
  clouds: {
    field(point) {
      const activity =
        evaluateGaussian(point[1] - 27, 7) +
        evaluateGaussian(point[1] + 30, 11) +
        0.8 * evaluateGaussian(point[1] + 68, 4);
      return activity * (0.2 + 0.7 * cloudCover(point) + 0.7 * cirrus(point));
    },
    large: { levels: [0.14, 0.28, 0.42, 0.6], pointCount: 520 },
    small: { levels: [0.2, 0.5], pointCount: 44 },
  },
};
