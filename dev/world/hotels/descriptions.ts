import type { Facility } from '@nightpin/core';
import { splitList } from '../lists';
import type { Random } from '../random';
import type { Landscape } from '../world.types';
import type { HotelProfile, Tier } from './hotelProfile';

const OPENINGS: Record<Tier, string[]> = {
  budget: splitList(`A simple and friendly base, A family-run place to stay, A sociable budget stay,
    A no-frills favourite`),
  midrange: splitList(`A relaxed independent hotel, A freshly renovated hotel, A small design hotel,
    A warm and well-run hotel`),
  luxury: splitList('A polished hideaway, A landmark address, An intimate luxury retreat'),
};

const LOCATIONS: Record<Landscape, string[]> = {
  city: splitList(`on a quiet side street, among cafés and small shops, close to public transport,
    on a leafy square`),
  countryside: splitList(
    'with views over the fields, in a walled garden, just off the main street',
  ),
  mountain: splitList(
    'facing the peaks, at the foot of the trails, on the sunny side of the valley',
  ),
  beach: splitList('a short walk from the sea, above a sheltered bay, in gardens near the shore'),
  lagoon: splitList('on a turquoise lagoon, beside a coral reef, between palms and white sand'),
  jungle: splitList('in tropical gardens, above a river valley, at the edge of the forest'),
};

const CLOSINGS: Record<Tier, string[]> = {
  budget: [
    'Rooms are small but spotless.',
    'Expect firm beds and good advice.',
    'The lounge has free tea.',
  ],
  midrange: [
    'Rooms are bright and calm.',
    'No two rooms are alike.',
    'Rooms have desks and rain showers.',
  ],
  luxury: [
    'Suites open onto private terraces.',
    'Service is attentive and unhurried.',
    'Local craftwork fills every room.',
  ],
};

const LANDSCAPE_TIPS: Record<Landscape, string[]> = {
  city: [
    'Rooms at the back are much quieter.',
    'Ask for a high floor for rooftop views.',
    'Reception keeps bags free after check-out.',
    'Sunday nights are often the cheapest.',
    'Corner rooms are larger at the same rate.',
  ],
  countryside: [
    'Call ahead if you arrive after 21:00.',
    'Bicycles are free to borrow.',
    'Shops nearby close early.',
  ],
  mountain: ['South-facing rooms get the evening sun.', 'Reception lends trail maps and poles.'],
  beach: ['The sea is calmest before ten.', 'Upper floors get the sunset and the breeze.'],
  lagoon: [
    'Boat transfers run in daylight only.',
    'Snorkel the house reef at high tide.',
    'West-facing rooms get the sunset.',
  ],
  jungle: ['Bring insect repellent for the evenings.', 'Paths are steep, so pack light.'],
};

const FACILITY_TIPS: Record<Facility, string> = {
  wifi: 'Wi-Fi is fastest on the lower floors.',
  breakfast: 'Come to breakfast before 8:30 to skip the queue.',
  parking: 'Parking is limited, so reserve a space.',
  pool: 'The pool is nearly empty at breakfast time.',
  spa: 'Book spa treatments a day ahead.',
  gym: 'Your key opens the gym around the clock.',
  restaurant: 'The set lunch costs half as much as dinner.',
  bar: 'Happy hour at the bar starts at six.',
  'air-conditioning': 'The air conditioning needs your key card.',
  'airport-shuttle': 'Send your flight number to book the shuttle.',
  pets: 'Dogs get a bed and a bowl on request.',
  accessible: 'The step-free entrance is at the side.',
  'family-rooms': 'Cots are free if you ask in advance.',
  'business-centre': 'Printing is free in the business centre.',
  beach: 'Beach towels and loungers are included.',
  'room-service': 'Room service runs until midnight.',
  laundry: 'Laundry left by nine is back the same day.',
  kitchen: 'The guest kitchen has oil, salt and coffee.',
};

export function generateDescription(random: Random, { destination, tier }: HotelProfile): string {
  const opening = random.pickOne(OPENINGS[tier]);
  const location = random.pickOne(LOCATIONS[destination.landscape]);
  return `${opening} in ${destination.name}, ${location}. ${random.pickOne(CLOSINGS[tier])}`;
}

export function generateTips(
  random: Random,
  { destination, tier }: HotelProfile,
  facilities: Facility[],
): string[] {
  const facilityTips = random
    .pickMany(facilities, tier === 'luxury' ? 2 : 1)
    .map(facility => FACILITY_TIPS[facility]);
  return [random.pickOne(LANDSCAPE_TIPS[destination.landscape]), ...facilityTips];
}
