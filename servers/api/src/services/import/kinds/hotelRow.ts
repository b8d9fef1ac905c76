import type { CopyRow } from '../../../db/repositories/import/copy.repository';
import type { HotelsTable } from '../../../db/tables/catalogue.tables';
import type { Warn } from '../recordParser';
import { rejectZeroPosition } from '../values/position';
import { AmbiguousValueError } from '../values/valueErrors';
import type { HotelValues } from './hotel.schema';
import { deriveId } from './locatedRows';

type RateColumns = Pick<HotelsTable, 'minRate' | 'maxRate'>;
type RatingColumns = Pick<HotelsTable, Extract<keyof HotelsTable, `externalRating${string}`>>;

const DEFAULT_RATING_SCALE = 5;
const DEFAULT_RATING_SOURCE = 'Travellers';
const NO_RATING: RatingColumns = {
  externalRating: null,
  externalRatingScale: null,
  externalRatingCount: null,
  externalRatingSource: null,
};

function getRateColumns({ currency, minRate, maxRate }: HotelValues, warn: Warn): RateColumns {
  if (!currency && (minRate || maxRate)) {
    warn('the rate has no currency, which --currency can supply; imported without the rate');
    return { minRate: null, maxRate: null };
  }
  if (minRate && maxRate && minRate > maxRate) {
    warn(`minRate ${minRate} exceeds maxRate ${maxRate}; imported with the two swapped`);
    return { minRate: maxRate, maxRate: minRate };
  }
  return { minRate, maxRate };
}

/** A file's rating is the external one. Nightpin's own comes only from its members' reviews. */
function getRatingColumns(hotel: HotelValues, warn: Warn): RatingColumns {
  const { avgRating, ratingCount, ratingScale, ratingSource } = hotel;
  if (avgRating === null) return NO_RATING;
  if (ratingScale === null && avgRating > DEFAULT_RATING_SCALE) {
    throw new AmbiguousValueError(
      `avgRating ${avgRating} is not out of ${DEFAULT_RATING_SCALE}. Pass its scale, such as --rating-scale 10`,
    );
  }
  if (ratingScale !== null && avgRating > ratingScale) {
    warn(`avgRating ${avgRating} exceeds its scale of ${ratingScale}; imported without it`);
    return NO_RATING;
  }
  return {
    externalRating: avgRating,
    externalRatingScale: ratingScale ?? DEFAULT_RATING_SCALE,
    externalRatingCount: ratingCount,
    externalRatingSource: ratingSource ?? DEFAULT_RATING_SOURCE,
  };
}

/** Names every column, because spreading this many properties is slow over a million rows. */
export function buildHotelRow(
  hotel: HotelValues,
  { source, cityId, warn }: { source: string; cityId: string | null; warn: Warn },
): CopyRow {
  rejectZeroPosition(hotel);
  const rates = getRateColumns(hotel, warn);
  const rating = getRatingColumns(hotel, warn);
  return {
    source,
    sourceId: hotel.id ?? deriveId(hotel),
    name: hotel.name,
    lat: hotel.lat,
    lng: hotel.lng,
    cityId,
    stars: hotel.stars,
    currency: hotel.currency,
    minRate: rates.minRate,
    maxRate: rates.maxRate,
    facilities: hotel.facilities,
    photoUrls: hotel.photoUrls,
    tips: hotel.tips,
    externalPlaceId: hotel.externalPlaceId,
    externalRating: rating.externalRating,
    externalRatingScale: rating.externalRatingScale,
    externalRatingCount: rating.externalRatingCount,
    externalRatingSource: rating.externalRatingSource,
    description: hotel.description,
    address: hotel.address,
    phone: hotel.phone,
    website: hotel.website,
    checkIn: hotel.checkIn,
    checkOut: hotel.checkOut,
    retired: false,
  };
}
