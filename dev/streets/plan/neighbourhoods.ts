import { getArea, getCentre, type Ring, splitAcrossLongestEdge } from '../geometry/rings';
import { createSeededNoise } from '../geometry/warp';
import { mergeLayouts } from './layouts';
import type { Area, Layout, Site, Street } from './plan.types';
import { createStreetName } from './streetNames';

const MAX_URBAN_AREA = 750_000;
const MAX_RURAL_AREA = 2_600_000;
const MAX_SKEW_ANGLE = 0.16;
const WOODLAND_WAVELENGTH = 7000;
const WOODLAND_THRESHOLD = 0.3;

const getWoodlandNoise = createSeededNoise('woodland');

function assignLandUse(outline: Ring, isUrban: boolean, { random }: Site): Area[] {
  if (isUrban) {
    return [
      { outline, kind: random.pickWeighted(['residential', 'park', 'industrial'], [91, 6.5, 2.5]) },
    ];
  }
  const [x, y] = getCentre(outline);
  const woodland = getWoodlandNoise(x / WOODLAND_WAVELENGTH, y / WOODLAND_WAVELENGTH);
  return woodland > WOODLAND_THRESHOLD ? [{ outline, kind: 'wood' }] : [];
}

/** Divides a sector with roads until its parts are the size of a neighbourhood or a field. */
export function layOutNeighbourhoods(outline: Ring, site: Site): Layout {
  const { random, country, getDensity } = site;
  const isUrban = getDensity(getCentre(outline)) > 0;
  const touchesTown = isUrban || outline.some(corner => getDensity(corner) > 0);
  if (getArea(outline) < (touchesTown ? MAX_URBAN_AREA : MAX_RURAL_AREA)) {
    return { streets: [], areas: assignLandUse(outline, isUrban, site) };
  }

  const { left, right, chord } = splitAcrossLongestEdge(
    outline,
    random.nextFloat(0.38, 0.62),
    random.nextFloat(-MAX_SKEW_ANGLE, MAX_SKEW_ANGLE),
  );
  const kind = isUrban ? 'collector' : 'residential';
  const name = createStreetName('street', country, random);
  const streets: Street[] = chord ? [{ ...chord, kind, name }] : [];
  return mergeLayouts([
    { streets, areas: [] },
    layOutNeighbourhoods(left, site),
    layOutNeighbourhoods(right, site),
  ]);
}
