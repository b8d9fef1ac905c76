import type { Position } from '@nightpin/core';
import type { Cell } from '../readers/reader.types';
import { parseDecimal } from './numbers';
import type { FilledCell } from './value.types';
import { InvalidValueError } from './valueErrors';

/** `hemispheres` holds the letters of the positive and the negative direction. */
function parseDegrees(cell: FilledCell, limit: number, hemispheres: 'NS' | 'EW'): number {
  const match = typeof cell === 'string' ? /^ *([\d.,]+) ?°? ?([NSEW]) *$/.exec(cell) : null;
  const [, magnitude = cell, letter = ''] = match ?? [];
  if (!hemispheres.includes(letter)) throw new InvalidValueError('belongs to the other axis');
  const degrees = parseDecimal(magnitude) * (letter === hemispheres[1] ? -1 : 1);
  if (Math.abs(degrees) > limit) throw new InvalidValueError(`is not within ±${limit} degrees`);
  return degrees;
}

export function parseLatitude(cell: FilledCell): number {
  return parseDegrees(cell, 90, 'NS');
}

export function parseLongitude(cell: FilledCell): number {
  return parseDegrees(cell, 180, 'EW');
}

/**
 * Splits `48.85,2.35`, `48,85; 2,35` or the well-known text `POINT(2.35 48.85)` into the cells of
 * its axes. Returns null for anything but two parts.
 */
export function splitPosition(cell: Cell): Record<keyof Position, string> | null {
  const text = String(cell ?? '').trim();
  const pair = text.replace(/^(point ?)?[([] ?| ?[)\]]$/gi, '');
  // `48,85` is one number with a decimal comma, not latitude 48 and longitude 85.
  const separator = pair.includes('.') ? / *[,;] *| +(?![NSEW])/ : / *; *|,? +(?![NSEW])/;
  const [first, second, ...rest] = pair.split(separator);
  if (!first || !second || rest.length > 0) return null;
  return /^point/i.test(text) ? { lat: second, lng: first } : { lat: first, lng: second };
}

export function rejectZeroPosition({ lat, lng }: Record<keyof Position, number | null>): void {
  if (lat === 0 && lng === 0) throw new InvalidValueError('position 0,0 is no position');
}
