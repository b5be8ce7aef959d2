import { RAD_PER_DEG } from './units';

export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The remainder in [0, period), also for negative values. */
export function modulo(value: number, period: number): number {
  const remainder = value % period;
  return remainder > 0 ? remainder : (remainder + period) % period;
}

/** The remainder in [−period/2, period/2). */
export function centredModulo(value: number, period: number): number {
  return modulo(value + period / 2, period) - period / 2;
}

/** Evaluates a [value, rate] pair of the data files. */
export function linear(pair: readonly number[], time: number): number {
  return pair[0]! + pair[1]! * time;
}

/** Sums A·wave(B + C·time) over [A, B, C] terms. Indexed, as iterators are slow without a JIT. */
export function sumWaves(
  terms: readonly (readonly number[])[],
  time: number,
  wave: (angle: number) => number,
): number {
  let sum = 0;
  for (let index = terms.length - 1; index >= 0; index--) {
    const term = terms[index]!;
    sum += term[0]! * wave(term[1]! + term[2]! * time);
  }
  return sum;
}

export function sinDeg(angleDeg: number): number {
  return Math.sin(angleDeg * RAD_PER_DEG);
}

export function cosDeg(angleDeg: number): number {
  return Math.cos(angleDeg * RAD_PER_DEG);
}

export function atan2Deg(y: number, x: number): number {
  return Math.atan2(y, x) / RAD_PER_DEG;
}

export function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function subtract(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function negate(a: Vector): Vector {
  return { x: -a.x, y: -a.y, z: -a.z };
}

export function magnitude(a: Vector): number {
  return Math.sqrt(dot(a, a));
}

export function angleBetweenDeg(a: Vector, b: Vector): number {
  return atan2Deg(magnitude(cross(a, b)), dot(a, b));
}
