import {
  type BBox,
  chooseGrid,
  type Cluster,
  createClusterBuilder,
  getGridX,
  getGridY,
  type HotelSummary,
} from '@nightpin/core';

/** Clusters `hotels`, which must all lie in `bbox`. */
export function buildClusters(
  hotels: Pick<HotelSummary, 'id' | 'lat' | 'lng' | 'stars' | 'displayPrice'>[],
  bbox: BBox,
): Cluster[] {
  const builder = createClusterBuilder(chooseGrid(bbox));
  for (const { id, lat, lng, stars, displayPrice } of hotels) {
    const group = builder.getGroup(getGridX(lng), getGridY(lat), stars);
    group.positions.addHotel(Number(id), lat, lng);
    if (displayPrice) group.prices.addHotel(displayPrice.min, displayPrice.max);
  }
  return builder.listClusters();
}
