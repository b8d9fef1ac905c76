import {
  type BBox,
  type Cluster,
  countClusterMatches,
  createEnclosingBBox,
  getClusterFromPrice,
  type HotelFilter,
  type Position,
  projectLatitude,
  wrapLongitude,
} from '@nightpin/core';
import type { TFunction } from 'i18next';
import { createMarker } from '../../../components/map/markers';
import type { MapMarker } from '../../../platform/map.types';
import { formatCompactCount, formatMoney } from '../../../utils/format.utils';

// The size of the largest cluster marker, in points.
const CLUSTER_WIDTH = 78;
const CLUSTER_HEIGHT = 48;

export function getCorners([west, south, east, north]: BBox): [Position, Position] {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

export function getClusterId({ lat, lng }: Cluster): string {
  return `cluster/${lat}/${lng}`;
}

/** Merges each cluster into a larger one that its marker would cover. `scale` is in points per degree. */
export function mergeOverlappingClusters(clusters: Cluster[], scale: number): Cluster[] {
  const merged: Cluster[] = [];
  for (const cluster of [...clusters].sort((first, second) => second.count - first.count)) {
    const larger = merged.find(
      other =>
        Math.abs(wrapLongitude(other.lng - cluster.lng)) * scale < CLUSTER_WIDTH &&
        Math.abs(projectLatitude(other.lat) - projectLatitude(cluster.lat)) * scale <
          CLUSTER_HEIGHT,
    );
    if (larger) {
      larger.count += cluster.count;
      larger.groups = [...larger.groups, ...cluster.groups];
      larger.bbox = createEnclosingBBox(larger, [
        ...getCorners(larger.bbox),
        ...getCorners(cluster.bbox),
      ]);
      larger.hotelId = null;
    } else {
      merged.push({ ...cluster });
    }
  }
  return merged;
}

/** Null when none of the cluster's hotels match. */
export function createClusterMarker(
  cluster: Cluster,
  filter: HotelFilter,
  currency: string,
  t: TFunction,
): MapMarker | null {
  const count = countClusterMatches(cluster, filter);
  if (count === 0) return null;
  const fromPrice = getClusterFromPrice(cluster, filter);
  const caption =
    fromPrice === null
      ? ''
      : t('explore.fromPrice', { price: formatMoney(Math.round(fromPrice), currency) });
  return createMarker(cluster, {
    id: getClusterId(cluster),
    kind: 'cluster',
    label: formatCompactCount(count, t),
    caption,
    accessibilityLabel: `${t('explore.hotelCount', { count })} ${caption}`.trim(),
  });
}
