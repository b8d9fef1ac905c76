import { createNoise2D, type NoiseFunction2D } from 'simplex-noise';
import { Random } from '../../world/random';
import type { Point } from './segments';

// Streets are planned as straight segments. One smooth warp of the whole plane then bends them,
// which keeps every junction intact. "Plan" points are unwarped and "map" points are warped.

const OCTAVES = [
  { wavelength: 34_000, amplitude: 2400 },
  { wavelength: 6000, amplitude: 230 },
  { wavelength: 1300, amplitude: 26 },
];
const INVERSION_ITERATIONS = 16;

export function createSeededNoise(seed: string): NoiseFunction2D {
  const random = new Random(seed);
  return createNoise2D(() => random.nextFloat());
}

const getNoiseX = createSeededNoise('warp x');
const getNoiseY = createSeededNoise('warp y');

export function warpPoint([x, y]: Point): Point {
  const mapPoint: Point = [x, y];
  for (const { wavelength, amplitude } of OCTAVES) {
    mapPoint[0] += amplitude * getNoiseX(x / wavelength, y / wavelength);
    mapPoint[1] += amplitude * getNoiseY(x / wavelength, y / wavelength);
  }
  return mapPoint;
}

/** Inverts `warpPoint` by fixed-point iteration. */
export function unwarpPoint([x, y]: Point): Point {
  const planPoint: Point = [x, y];
  for (let iteration = 0; iteration < INVERSION_ITERATIONS; iteration++) {
    const estimate = warpPoint(planPoint);
    planPoint[0] += x - estimate[0];
    planPoint[1] += y - estimate[1];
  }
  return planPoint;
}
