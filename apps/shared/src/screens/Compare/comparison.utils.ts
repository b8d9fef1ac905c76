import type { Deal, HotelDetail, Money } from '@nightpin/core';

export interface ComparedRate extends Money {
  hotelId: string;
  kind: 'regular' | 'deal';
}

/** The lowest of the regular rates and current deals. Empty if rates cannot be compared. */
export function findLowestRates(
  hotels: HotelDetail[],
  isDealCurrent: (deal: Deal | null) => deal is Deal,
): ComparedRate[] {
  const rates: ComparedRate[] = [];
  for (const { id: hotelId, deal, displayPrice } of hotels) {
    if (displayPrice) {
      const { min: amount, currency } = displayPrice;
      rates.push({ hotelId, kind: 'regular', amount, currency });
    }
    if (isDealCurrent(deal) && deal.displayRate) {
      rates.push({ hotelId, kind: 'deal', ...deal.displayRate });
    }
  }
  const hotelCount = new Set(rates.map(rate => rate.hotelId)).size;
  // Saved copies can be in different display currencies.
  const currencyCount = new Set(rates.map(rate => rate.currency)).size;
  if (hotelCount < 2 || currencyCount > 1) return [];
  const lowestAmount = Math.min(...rates.map(rate => rate.amount));
  return rates.filter(rate => rate.amount === lowestAmount);
}

/** Every facility of `hotels`, those that tell them apart first. */
export function listComparedFacilities(hotels: HotelDetail[]): string[] {
  const isShared = (facility: string): boolean =>
    hotels.every(hotel => hotel.facilities.includes(facility));
  const facilities = [...new Set(hotels.flatMap(hotel => hotel.facilities))];
  return [...facilities.filter(facility => !isShared(facility)), ...facilities.filter(isShared)];
}
