import { getMaxPriceBucket, getMinPriceBucket } from './clusters';
import { PRICE_STOPS } from './filter';

/** The count, the centroid's sums and the bounds of a set of hotels. */
export class PositionAggregate {
  count = 0;
  lowestId = Infinity;
  latSum = 0;
  lngSum = 0;
  west = Infinity;
  south = Infinity;
  east = -Infinity;
  north = -Infinity;

  addHotel(id: number, lat: number, lng: number): void {
    this.count += 1;
    this.lowestId = Math.min(this.lowestId, id);
    this.latSum += lat;
    this.lngSum += lng;
    this.west = Math.min(this.west, lng);
    this.south = Math.min(this.south, lat);
    this.east = Math.max(this.east, lng);
    this.north = Math.max(this.north, lat);
  }

  addAggregate(other: PositionAggregate): void {
    this.count += other.count;
    this.lowestId = Math.min(this.lowestId, other.lowestId);
    this.latSum += other.latSum;
    this.lngSum += other.lngSum;
    this.west = Math.min(this.west, other.west);
    this.south = Math.min(this.south, other.south);
    this.east = Math.max(this.east, other.east);
    this.north = Math.max(this.north, other.north);
  }
}

const EMPTY_HISTOGRAM = PRICE_STOPS.map(() => 0);

function addToBucket(histogram: number[], bucket: number, count = 0): void {
  histogram[bucket] = (histogram[bucket] ?? 0) + count;
}

/** The lowest price and the two price histograms of a set of hotels, in one currency. */
export class PriceAggregate {
  lowestPrice = Infinity;
  readonly minHistogram = EMPTY_HISTOGRAM.slice();
  readonly maxHistogram = EMPTY_HISTOGRAM.slice();

  addHotel(minPrice: number, maxPrice: number): void {
    this.lowestPrice = Math.min(this.lowestPrice, minPrice);
    addToBucket(this.minHistogram, getMinPriceBucket(minPrice), 1);
    addToBucket(this.maxHistogram, getMaxPriceBucket(maxPrice), 1);
  }

  addAggregate(other: PriceAggregate): void {
    this.lowestPrice = Math.min(this.lowestPrice, other.lowestPrice);
    for (let bucket = 0; bucket < EMPTY_HISTOGRAM.length; bucket++) {
      addToBucket(this.minHistogram, bucket, other.minHistogram[bucket]);
      addToBucket(this.maxHistogram, bucket, other.maxHistogram[bucket]);
    }
  }
}
