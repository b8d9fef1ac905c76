import { Random } from '../../world/random';
import {
  getArea,
  getCentre,
  getEdges,
  insetRing,
  isEnclosed,
  type Ring,
  splitAcrossLongestEdge,
} from '../geometry/rings';

const STREET_SETBACK = 11;
const COURTYARD_SETBACK = 40;
const MAX_PLOT_AREA = 1500;
const MIN_BUILDING_AREA = 150;
const VACANT_SHARE = 0.08;

function divideIntoPlots(outline: Ring, random: Random): Ring[] {
  if (getArea(outline) < MAX_PLOT_AREA * random.nextFloat(0.7, 1.6)) return [outline];
  const { left, right } = splitAcrossLongestEdge(outline, random.nextFloat(0.38, 0.62));
  return [...divideIntoPlots(left, random), ...divideIntoPlots(right, random)];
}

/** Buildings that line the streets around a block and leave its middle open. */
export function layOutBuildings(block: Ring): Ring[] {
  const random = new Random(getCentre(block).join());
  const courtyardEdges = getEdges(insetRing(block, COURTYARD_SETBACK));
  return divideIntoPlots(insetRing(block, STREET_SETBACK), random)
    .filter(
      plot => !isEnclosed(courtyardEdges, getCentre(plot)) && !random.nextBoolean(VACANT_SHARE),
    )
    .map(plot => insetRing(plot, random.nextFloat(0.7, 2.5)))
    .filter(building => getArea(building) > MIN_BUILDING_AREA);
}
