import type { Architecture } from '../geography/cultures';
import { Random } from '../random';
import type { Landscape } from '../world.types';
import { mixColors } from './colors';
import type { Illustration } from './illustrationUrl';
import { type Decor, DECORS, type Lighting, LIGHTINGS } from './palettes';

/** What the parts of one picture share. */
export interface Scene {
  random: Random;
  landscape: Landscape;
  architecture: Architecture;
  lighting: Lighting;
  decor: Decor;
  /** Returns `color` as seen outdoors. `haze` runs from 0 (near) to 1 (on the horizon). */
  tint: (color: string, haze?: number) => string;
}

export function createScene({ subject, landscape, architecture, seed }: Illustration): Scene {
  const random = new Random(`${seed}/${subject}`);
  // Without lit windows, a night scene is too dark.
  const isUnlit = subject === 'view' && landscape !== 'city';
  const lighting = random.pickOne(LIGHTINGS.filter(({ hasStars }) => !(isUnlit && hasStars)));
  const hazeColor = mixColors(lighting.sky[1], lighting.sky[2], 0.4);
  return {
    random,
    landscape,
    architecture,
    lighting,
    decor: new Random(String(seed)).pickOne(DECORS),
    tint: (color, haze = 0) =>
      mixColors(mixColors(color, lighting.ambient, lighting.ambientAmount), hazeColor, haze),
  };
}
