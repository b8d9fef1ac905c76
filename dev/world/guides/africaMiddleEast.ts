import { createPlaces, type Guide } from './guide';

export const AFRICA_MIDDLE_EAST_GUIDES: Guide[] = [
  {
    city: { name: 'Dubai', country: 'AE', lat: 25.2048, lng: 55.2708 },
    hotelCount: 1600,
    priceFactor: 1.3,
    description:
      'A trading port on a creek that grew into a skyline in the desert. Beyond the towers and the beach clubs, wooden boats still cross to the spice and gold souks.',
    tips: [
      'An abra across the creek costs a dirham or two.',
      'From June to September, plan outdoor time for the early morning.',
      'Distances are long, so stay near a metro station.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Burj Khalifa', 25.1972, 55.27438, 'Observation decks in a tower 828 metres tall.'],
      ['sight', 'Al Fahidi Historical Neighbourhood', 25.2636, 55.3003, 'Wind-tower houses beside the creek.'],
      ['sight', 'Museum of the Future', 25.2191, 55.2819, 'A steel ring inscribed with Arabic calligraphy.'],
      ['sight', 'Jumeirah Mosque', 25.2339, 55.2655, 'A white stone mosque with guided visits for all.'],
      ['other', 'Gold Souk', 25.2701, 55.2975, 'Hundreds of jewellers under a wooden arcade.'],
      ['restaurant', 'Beit Layali', 25.2629, 55.2981, 'Emirati breakfasts in a shaded courtyard.'],
      ['restaurant', 'Marjan Fish House', 25.2049, 55.2495, 'Choose your fish and have it grilled or fried.'],
      ['restaurant', 'Qamar Rooftop', 25.1921, 55.2789, 'Levantine meze with a view of the fountains.'],
    ]),
  },
  {
    city: { name: 'Marrakesh', country: 'MA', lat: 31.6295, lng: -7.9891 },
    hotelCount: 1500,
    priceFactor: 1.35,
    description:
      'Inside its rose-coloured walls, Marrakesh is a maze of souks and hidden courtyards, with the snow of the Atlas on the horizon. Stay in a riad, and expect to get pleasantly lost.',
    tips: [
      'Agree on the fare before you get into a taxi.',
      'Cars cannot reach most riads; ask yours to meet you at the nearest gate.',
      'Bargaining is expected in the souks, and so is good humour.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Jemaa el-Fnaa', 31.62581, -7.98916, 'The great square, full of food stalls and musicians at dusk.'],
      ['sight', 'Jardin Majorelle', 31.6417, -8.0033, 'A cactus garden around a cobalt-blue studio.'],
      ['sight', 'Bahia Palace', 31.6216, -7.9822, 'Painted cedar ceilings and tiled courtyards.'],
      ['sight', 'Koutoubia Mosque', 31.6237, -7.9936, 'The twelfth-century minaret that marks the city.'],
      ['sight', 'Ben Youssef Madrasa', 31.632, -7.9861, 'A former college, covered in carved stucco and tiles.'],
      ['restaurant', 'Dar Zaytoun', 31.6301, -7.9874, 'Slow-cooked tagines beside a fountain.'],
      ['restaurant', 'Terrasse Warda', 31.6212, -7.9841, 'Mint tea and pastilla, level with the storks.'],
      ['restaurant', 'Café Nakheel', 31.6352, -8.0109, 'Couscous on Fridays, in Guéliz.'],
    ]),
  },
  {
    city: { name: 'Cape Town', country: 'ZA', lat: -33.92584, lng: 18.42322 },
    hotelCount: 1300,
    priceFactor: 1.55,
    description:
      'A flat-topped mountain, beaches on both sides of a peninsula, and vineyards within the city limits. Cape Town’s history is as striking as its setting, and both deserve several days.',
    tips: [
      'Go up Table Mountain on the first clear, calm day; wind closes the cableway.',
      'Book the Robben Island ferry well ahead.',
      'Take a taxi after dark, even for short distances.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Table Mountain', -33.9575, 18.4031, 'The summit plateau, by rotating cable car or on foot.'],
      ['sight', 'Bo-Kaap', -33.9212, 18.4148, 'The brightly painted streets of the Cape Malay quarter.'],
      ['sight', 'Kirstenbosch', -33.9875, 18.4327, 'A botanical garden with a walkway through the treetops.'],
      ['sight', 'District Six Museum', -33.9278, 18.4237, 'The story of a neighbourhood cleared under apartheid.'],
      ['other', 'V&A Waterfront', -33.9036, 18.4207, 'A working harbour with markets and museums.'],
      ['restaurant', 'Fynbos Table', -33.9301, 18.4102, 'A tasting menu of Cape herbs and seafood.'],
      ['restaurant', 'Auntie Fatima’s Kitchen', -33.9203, 18.4139, 'Bobotie and koesisters from family recipes.'],
      ['restaurant', 'The Salted Snoek', -33.9151, 18.3902, 'Fish and chips near the promenade.'],
    ]),
  },
];
