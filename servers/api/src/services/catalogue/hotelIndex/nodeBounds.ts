import type { BBox, PositionAggregate } from '@nightpin/core';

const [WEST, SOUTH, EAST, NORTH] = [0, 1, 2, 3] as const;
const EDGE_COUNT = 4;

/**
 * The box around the hotels of each node, by node index. Every query tests these, and V8 would keep
 * each fractional field of an object in an allocation of its own.
 */
export class NodeBounds {
  private readonly edges: Float64Array;

  constructor(nodeCount: number) {
    this.edges = new Float64Array(nodeCount * EDGE_COUNT);
  }

  storeNode(index: number, { west, south, east, north }: PositionAggregate): void {
    this.edges.set([west, south, east, north], index * EDGE_COUNT);
  }

  intersectsBox(index: number, bbox: BBox): boolean {
    if (this.getEdge(index, NORTH) < bbox[SOUTH]) return false;
    if (this.getEdge(index, SOUTH) > bbox[NORTH]) return false;
    const reachesWest = this.getEdge(index, EAST) >= bbox[WEST];
    const reachesEast = this.getEdge(index, WEST) <= bbox[EAST];
    return bbox[WEST] <= bbox[EAST] ? reachesWest && reachesEast : reachesWest || reachesEast;
  }

  isWithinBox(index: number, bbox: BBox): boolean {
    if (this.getEdge(index, SOUTH) < bbox[SOUTH]) return false;
    if (this.getEdge(index, NORTH) > bbox[NORTH]) return false;
    const isWithinWest = this.getEdge(index, WEST) >= bbox[WEST];
    const isWithinEast = this.getEdge(index, EAST) <= bbox[EAST];
    return bbox[WEST] <= bbox[EAST] ? isWithinWest && isWithinEast : isWithinWest || isWithinEast;
  }

  private getEdge(index: number, edge: number): number {
    return this.edges[index * EDGE_COUNT + edge] ?? NaN;
  }
}
