import {
  createBBoxAround,
  METRES_PER_DEGREE,
  type Position,
  RADIANS_PER_DEGREE,
  splitAtAntimeridian,
} from '@nightpin/core';
import KDBush from 'kdbush';
import type { CityColumns } from './cityColumns';

export type VisitCities = (
  centre: Position,
  radiusMetres: number,
  visit: (cityIndex: number, distanceMetres: number) => void,
) => void;

/** Smaller than the default, because most queries find only a few cities. */
const TREE_NODE_SIZE = 8;

/** Distances use a flat projection around the centre, which is accurate up to about 100 km. */
export function indexCities({ lats, lngs }: CityColumns, cityIndexes: number[]): VisitCities {
  const tree = new KDBush(cityIndexes.length, TREE_NODE_SIZE);
  for (const index of cityIndexes) tree.add(lngs[index] ?? NaN, lats[index] ?? NaN);
  tree.finish();

  return ({ lat, lng }, radiusMetres, visit) => {
    const lngScale = Math.cos(lat * RADIANS_PER_DEGREE);
    for (const bbox of splitAtAntimeridian(createBBoxAround({ lat, lng }, radiusMetres))) {
      for (const treeIndex of tree.range(...bbox)) {
        const index = cityIndexes[treeIndex] ?? -1;
        const lngGap = Math.abs((lngs[index] ?? NaN) - lng);
        const x = Math.min(lngGap, 360 - lngGap) * lngScale;
        const y = (lats[index] ?? NaN) - lat;
        const distanceMetres = Math.round(Math.sqrt(x * x + y * y) * METRES_PER_DEGREE);
        if (distanceMetres <= radiusMetres) visit(index, distanceMetres);
      }
    }
  };
}
