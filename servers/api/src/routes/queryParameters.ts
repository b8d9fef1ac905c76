import { ApiError, type BBox, normalizeBBox, type Position } from '@nightpin/core';
import type { TObject } from 'typebox';

/** A parameter with a default is always present for the handler, but a caller may omit it. */
export function listRequiredParameters({ required, properties }: TObject): string[] {
  return required?.filter(name => !('default' in (properties[name] ?? {}))) ?? [];
}

function parseNumbers(text: string): number[] {
  return text.split(',').map(part => (part.trim() === '' ? NaN : Number(part)));
}

export function parsePosition(parameterName: string, text: string): Position {
  const [lat = NaN, lng = NaN, ...rest] = parseNumbers(text);
  if (rest.length === 0 && Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  throw new ApiError(
    'invalid_input',
    `${parameterName} must be lat,lng, with lat from -90 to 90 and lng from -180 to 180.`,
  );
}

export function parseBBox(text: string): BBox {
  const [west = NaN, south = NaN, east = NaN, north = NaN, ...rest] = parseNumbers(text);
  const bbox: BBox = [west, south, east, north];
  if (rest.length === 0 && bbox.every(Number.isFinite) && south <= north) {
    return normalizeBBox(bbox);
  }
  throw new ApiError(
    'invalid_input',
    'bbox must be west,south,east,north, with south at most north.',
  );
}
