import { cosDeg, sinDeg } from '@/astronomy/math';
import { seededRandom } from '@/drawing/random';
import type { Field } from './fields';

interface NoiseOptions {
  seed: number;
  /** Lattice cells per planet radius in the first octave. */
  frequency: number;
  octaveCount?: number;
  /** The amplitude of each octave relative to the previous one. */
  gain?: number;
  /** How many times longer features are east to west than north to south. */
  stretch?: number;
}

const TABLE_SIZE = 4096;
const LACUNARITY = 2.07;

function fade(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}

/** Gradient noise in three dimensions, roughly within ±1. */
function sampleLattice(gradients: Float64Array, x: number, y: number, z: number): number {
  let sum = 0;
  for (let corner = 0; corner < 8; corner++) {
    const cellX = Math.floor(x) + (corner & 1);
    const cellY = Math.floor(y) + ((corner >> 1) & 1);
    const cellZ = Math.floor(z) + (corner >> 2);
    const hash =
      Math.imul(cellX, 73_856_093) ^ Math.imul(cellY, 19_349_663) ^ Math.imul(cellZ, 83_492_791);
    const index = 3 * ((hash >>> 7) % TABLE_SIZE);
    const dx = x - cellX;
    const dy = y - cellY;
    const dz = z - cellZ;
    const weight = fade(1 - Math.abs(dx)) * fade(1 - Math.abs(dy)) * fade(1 - Math.abs(dz));
    sum +=
      weight * (gradients[index]! * dx + gradients[index + 1]! * dy + gradients[index + 2]! * dz);
  }
  return 2 * sum;
}

/** Seamless fractal noise on the sphere, with mean 0 and standard deviation near 0.45. */
export function createNoise(options: NoiseOptions): Field {
  const { seed, frequency, octaveCount = 5, gain = 0.6, stretch = 1 } = options;
  const random = seededRandom(seed);
  const gradients = Float64Array.from({ length: 3 * TABLE_SIZE }, () => 2 * random() - 1);
  return ([longitudeDeg, latitudeDeg]) => {
    const x = cosDeg(latitudeDeg) * cosDeg(longitudeDeg) + 3.3;
    const y = cosDeg(latitudeDeg) * sinDeg(longitudeDeg) + 5.7;
    const z = sinDeg(latitudeDeg) * stretch + 7.1;
    let sum = 0;
    for (let octave = 0; octave < octaveCount; octave++) {
      const scale = frequency * LACUNARITY ** octave;
      sum += gain ** octave * sampleLattice(gradients, x * scale, y * scale, z * scale);
    }
    return sum;
  };
}
