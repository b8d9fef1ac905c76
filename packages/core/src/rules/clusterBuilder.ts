import type { Cluster, ClusterGroup } from '../schemas';
import { PositionAggregate, PriceAggregate } from './aggregates';
import { clampNumber } from './geometry';
import { getCellIndex, type Grid } from './grid';

/** The hotels of one star level in one cell. */
export interface GroupAggregate {
  stars: number | null;
  positions: PositionAggregate;
  prices: PriceAggregate;
}

interface ClusterBuilder {
  /** The aggregate to add a hotel to, given its finest grid coordinates and its stars. */
  getGroup: (gridX: number, gridY: number, stars: number | null) => GroupAggregate;
  /** One cluster for each cell that has hotels, in the order of the cell indexes. */
  listClusters: () => Cluster[];
}

function trimTrailingZeros(histogram: number[]): number[] {
  let length = histogram.length;
  while (length > 0 && histogram[length - 1] === 0) length--;
  return histogram.slice(0, length);
}

function toClusterGroup({ stars, positions, prices }: GroupAggregate): ClusterGroup {
  return {
    stars,
    count: positions.count,
    lowestPrice: prices.lowestPrice === Infinity ? null : prices.lowestPrice,
    minHistogram: trimTrailingZeros(prices.minHistogram),
    maxHistogram: trimTrailingZeros(prices.maxHistogram),
  };
}

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

function toCluster(groups: GroupAggregate[]): Cluster {
  const positions = new PositionAggregate();
  for (const group of groups) positions.addAggregate(group.positions);
  const { count, west, south, east, north } = positions;
  return {
    lat: clampNumber(roundCoordinate(positions.latSum / count), south, north),
    lng: clampNumber(roundCoordinate(positions.lngSum / count), west, east),
    count,
    bbox: [west, south, east, north],
    hotelId: count === 1 ? String(positions.lowestId) : null,
    groups: groups.map(toClusterGroup),
  };
}

export function createClusterBuilder(grid: Grid): ClusterBuilder {
  // By cell index, then by stars, with 0 for hotels without stars.
  const cells: (GroupAggregate | undefined)[][] = [];
  return {
    getGroup(gridX, gridY, stars) {
      const groups = (cells[getCellIndex(grid, gridX, gridY)] ??= []);
      return (groups[stars ?? 0] ??= {
        stars,
        positions: new PositionAggregate(),
        prices: new PriceAggregate(),
      });
    },
    listClusters: () =>
      Object.values(cells).map(groups => toCluster(groups.filter(group => group !== undefined))),
  };
}
