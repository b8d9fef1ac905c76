import type { Position } from '@nightpin/core';
import { type ObjectRecord, setGeometryCells } from './objectTable';
import type { Cell } from './reader.types';

type JsonObject = Record<string, unknown>;

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Nested keys become dotted column names, such as `geo.lat`. */
function flattenObject(object: JsonObject, cells: Map<string, Cell>, prefix = ''): void {
  for (const [key, value] of Object.entries(object)) {
    if (isObject(value)) flattenObject(value, cells, `${prefix}${key}.`);
    else cells.set(prefix + key, value as Cell);
  }
  // GeoJSON has the longitude first. As well-known text, `position` reads it in that order too.
  const [point] = object.type === 'Point' ? listVertices(object) : [];
  if (point) cells.set(`${prefix}coordinates`, `POINT(${point.lng} ${point.lat})`);
}

/** Takes a GeoJSON geometry, or any level of its coordinates. */
function listVertices(geometry: unknown): Position[] {
  if (isObject(geometry)) return listVertices(geometry.coordinates ?? geometry.geometries);
  if (!Array.isArray(geometry)) return [];
  const [lng, lat] = geometry as unknown[];
  const isVertex = typeof lng === 'number' && typeof lat === 'number';
  return isVertex ? [{ lat, lng }] : geometry.flatMap(listVertices);
}

/** Converts a plain object or a GeoJSON feature. */
export function convertJsonValue(value: unknown, number: number): ObjectRecord {
  const cells = new Map<string, Cell>();
  if (!isObject(value)) return { number, cells, defect: 'not a JSON object' };
  if (value.type === 'Feature') {
    if ('id' in value) cells.set('id', value.id as Cell);
    if (isObject(value.properties)) flattenObject(value.properties, cells);
    setGeometryCells(cells, listVertices(value.geometry));
  } else {
    flattenObject(value, cells);
  }
  return { number, cells };
}
