import type { Deal, HotelDetail } from '@nightpin/core';

/** The ids of the hotels with the lowest rate, a current deal's included. Empty if rates cannot be compared. */
export function findCheapestHotelIds(
  hotels: HotelDetail[],
  isDealCurrent: (deal: Deal | null) => deal is Deal,
): string[] {
  const rates = hotels.flatMap(({ id, deal, displayPrice }) => {
    if (displayPrice === null) return [];
    const dealAmount = isDealCurrent(deal) ? deal.displayRate?.amount : undefined;
    return {
      id,
      currency: displayPrice.currency,
      amount: Math.min(displayPrice.min, dealAmount ?? Infinity),
    };
  });
  // Saved copies can be in different display currencies.
  if (rates.length < 2 || new Set(rates.map(rate => rate.currency)).size > 1) return [];
  const lowestAmount = Math.min(...rates.map(rate => rate.amount));
  return rates.filter(rate => rate.amount === lowestAmount).map(rate => rate.id);
}

/** Every facility of `hotels`, those that tell them apart first. */
export function listComparedFacilities(hotels: HotelDetail[]): string[] {
  const isShared = (facility: string): boolean =>
    hotels.every(hotel => hotel.facilities.includes(facility));
  const facilities = [...new Set(hotels.flatMap(hotel => hotel.facilities))];
  return [...facilities.filter(facility => !isShared(facility)), ...facilities.filter(isShared)];
}
