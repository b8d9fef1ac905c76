import type { Deal, HotelSummary, PriceRange } from '@nightpin/core';
import { formatMoney } from './format.utils';

/** A price as it is shown. */
export interface PriceLabel {
  /** In the display currency, after "≈" if it was converted. Null without an exchange rate. */
  comparable: string | null;
  /** In the rate's own currency, when that is not the display currency. */
  original: string | null;
}

type Rates = Pick<HotelSummary, 'currency' | 'minRate' | 'maxRate' | 'displayPrice'>;

function formatRange({ min, max, currency }: PriceRange): string {
  return min === max
    ? formatMoney(min, currency)
    : `${formatMoney(min, currency)} – ${formatMoney(max, currency)}`;
}

function createPriceLabel(own: PriceRange, display: PriceRange | null): PriceLabel {
  if (display?.currency === own.currency) return { comparable: formatRange(own), original: null };
  const rounded = display && {
    ...display,
    min: Math.round(display.min),
    max: Math.round(display.max),
  };
  return { comparable: rounded && `≈${formatRange(rounded)}`, original: formatRange(own) };
}

export function getRateRangeLabel({
  currency,
  minRate,
  maxRate,
  displayPrice,
}: Rates): PriceLabel | null {
  if (currency === null || minRate === null) return null;
  return createPriceLabel({ currency, min: minRate, max: maxRate ?? minRate }, displayPrice);
}

export function getLowestRateLabel({ currency, minRate, displayPrice }: Rates): PriceLabel | null {
  return getRateRangeLabel({
    currency,
    minRate,
    maxRate: minRate,
    displayPrice: displayPrice && { ...displayPrice, max: displayPrice.min },
  });
}

export function getDealRateLabel(
  { dealRate, displayRate }: Deal,
  hotelCurrency: string | null,
): PriceLabel | null {
  const displayPrice = displayRate && {
    currency: displayRate.currency,
    min: displayRate.amount,
    max: displayRate.amount,
  };
  return getRateRangeLabel({
    currency: hotelCurrency,
    minRate: dealRate,
    maxRate: dealRate,
    displayPrice,
  });
}

/** The lowest rate in whole units, short enough for a pin. */
export function getPinPrice(hotel: Rates): string | null {
  const label = getLowestRateLabel({
    ...hotel,
    minRate: hotel.minRate === null ? null : Math.round(hotel.minRate),
  });
  return label?.comparable ?? label?.original ?? null;
}
