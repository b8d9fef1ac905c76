import type { Random } from '../../world/random';
import type { Ring } from '../geometry/rings';
import type { Point, Segment } from '../geometry/segments';

export type StreetKind = 'highway' | 'avenue' | 'collector' | 'residential' | 'footpath';

export interface Street extends Segment {
  kind: StreetKind;
  name: string;
}

export interface Area {
  kind: 'residential' | 'industrial' | 'school' | 'park' | 'wood' | 'lake';
  outline: Ring;
}

/** One level of detail of the plan, in plan coordinates. */
export interface Layout {
  streets: Street[];
  areas: Area[];
}

/** What the generators know about the district that they lay out. */
export interface Site {
  random: Random;
  country: string;
  getDensity: (point: Point) => number;
}
