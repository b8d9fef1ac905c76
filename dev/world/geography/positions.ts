import {
  METRES_PER_DEGREE,
  type Position,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '@nightpin/core';
import type { Random } from '../random';
import type { Destination, LandTest } from '../world.types';

const MAX_PLACEMENT_ATTEMPTS = 12;
const ISLET_RADIUS_METRES = 340;

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

/** `bearing` is in radians, clockwise from north. */
export function offsetPosition(origin: Position, metres: number, bearing: number): Position {
  const degrees = metres / METRES_PER_DEGREE;
  const lngScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: roundCoordinate(origin.lat + degrees * Math.cos(bearing)),
    lng: roundCoordinate(wrapLongitude(origin.lng + (degrees * Math.sin(bearing)) / lngScale)),
  };
}

/** Picks a position on land. Density falls exponentially from the centre and from each hotspot. */
export function pickHotelPosition(
  random: Random,
  destination: Destination,
  isOnLand: LandTest,
): Position {
  const isAtHotspot = destination.hotspots.length > 0 && random.nextBoolean(0.4);
  const origin = isAtHotspot ? random.pickOne(destination.hotspots) : destination;
  const scaleMetres = (180 + 28 * Math.sqrt(destination.hotelCount)) * (isAtHotspot ? 0.35 : 1);
  const pickBearing = (): number => random.nextFloat(0, 2 * Math.PI);

  for (let attempt = 0; attempt < MAX_PLACEMENT_ATTEMPTS; attempt++) {
    const metres = -scaleMetres * Math.log(random.nextFloat(0.02) * random.nextFloat(0.02));
    const position = offsetPosition(origin, metres, pickBearing());
    if (isOnLand(position)) return position;
  }
  // The town is on an island that is too small for the coastline data.
  return offsetPosition(origin, ISLET_RADIUS_METRES * Math.sqrt(random.nextFloat()), pickBearing());
}
