import { createPlaces, type Guide } from './guide';

export const AMERICAS_GUIDES: Guide[] = [
  {
    city: { name: 'New York City', country: 'US', lat: 40.7484, lng: -73.9857 },
    hotelCount: 1700,
    priceFactor: 1.85,
    description:
      'Five boroughs, hundreds of languages and a subway that never closes. Pick two or three neighbourhoods a day and walk them: the street is the main attraction.',
    tips: [
      'Tap a contactless card at the subway turnstile.',
      'The Staten Island Ferry is free and passes the Statue of Liberty.',
      'Tip about 20% in restaurants, and check whether your hotel adds a nightly fee.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Central Park', 40.7812, -73.9665, 'Lakes, lawns and woods in the middle of Manhattan.'],
      ['sight', 'Empire State Building', 40.74844, -73.98566, 'The Art Deco tower with an open-air deck on the 86th floor.'],
      ['sight', 'Metropolitan Museum of Art', 40.77944, -73.96324, 'Five thousand years of art on Fifth Avenue.'],
      ['sight', 'Brooklyn Bridge', 40.70609, -73.99686, 'Walk it towards Manhattan for the skyline.'],
      ['sight', 'Times Square', 40.758, -73.9855, 'Giant screens at the heart of the theatre district.'],
      ['other', 'High Line', 40.748, -74.0048, 'A garden on an elevated freight line.'],
      ['restaurant', 'Mercer & Vine', 40.7243, -73.9987, 'Steaks and martinis in leather booths.'],
      ['restaurant', 'Goldie’s Appetizing', 40.7205, -73.9879, 'Bagels and smoked fish at the counter.'],
      ['restaurant', 'Two Bridges Slice Shop', 40.7129, -73.9941, 'Thin-crust pizza until four in the morning.'],
    ]),
  },
  {
    city: { name: 'San Francisco', country: 'US', lat: 37.7849, lng: -122.4094 },
    hotelCount: 600,
    priceFactor: 1.5,
    description:
      'Steep streets, painted houses and fog that pours through the Golden Gate. San Francisco is only seven miles across, with a different neighbourhood and climate over each hill.',
    tips: [
      'Bring a jacket, above all in summer.',
      'Alcatraz tickets sell out weeks ahead.',
      'Leave nothing in a parked car.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Golden Gate Bridge', 37.8078, -122.475, 'Walk or cycle across from the southern viewpoint.'],
      ['sight', 'Coit Tower', 37.8024, -122.4058, 'Murals of the 1930s and a view of the whole bay.'],
      ['sight', 'Palace of Fine Arts', 37.8029, -122.4484, 'A classical rotunda from the exposition of 1915.'],
      ['sight', 'Golden Gate Park', 37.7694, -122.4862, 'Museums, gardens and bison on the way to the ocean.'],
      ['other', 'Ferry Building', 37.7955, -122.3937, 'A food hall with a farmers’ market on Saturdays.'],
      ['restaurant', 'Foghorn Oyster Bar', 37.7911, -122.4207, 'Crab, chowder and sourdough.'],
      ['restaurant', 'Taquería Colibrí', 37.7527, -122.4181, 'Mission burritos, wrapped in foil.'],
      ['restaurant', 'Jade Lantern Dim Sum', 37.7952, -122.4071, 'Dumplings from the trolley in Chinatown.'],
    ]),
  },
  {
    city: { name: 'Mexico City', country: 'MX', lat: 19.42847, lng: -99.14766 },
    hotelCount: 1100,
    priceFactor: 1.45,
    description:
      'Built on the ruins of the Aztec capital, Mexico City has more museums than a month can hold, leafy Art Deco districts, and great food at every price.',
    tips: [
      'The city is 2,240 metres high, so take the first day slowly.',
      'Most museums close on Mondays.',
      'On Sunday mornings, Paseo de la Reforma belongs to cyclists.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Zócalo', 19.4326, -99.1332, 'The vast main square, with the cathedral and the National Palace.'],
      ['sight', 'National Museum of Anthropology', 19.426, -99.1863, 'The Aztec Sun Stone and the treasures of the Maya.'],
      ['sight', 'Palacio de Bellas Artes', 19.4352, -99.1412, 'A marble theatre with murals by Rivera.'],
      ['sight', 'Frida Kahlo Museum', 19.3551, -99.1625, 'The Blue House in Coyoacán, where the painter lived.'],
      ['sight', 'Chapultepec Castle', 19.4204, -99.1819, 'An imperial residence above the city’s great park.'],
      ['restaurant', 'Taquería El Lucero', 19.4119, -99.1702, 'Tacos al pastor, carved from the spit.'],
      ['restaurant', 'Casa Jacaranda Azul', 19.4187, -99.1598, 'Seven Oaxacan moles in a Roma mansion.'],
      ['restaurant', 'Churrería La Paloma', 19.4318, -99.1419, 'Churros and hot chocolate at any hour.'],
    ]),
  },
  {
    city: { name: 'Rio de Janeiro', country: 'BR', lat: -22.9192, lng: -43.1862 },
    hotelCount: 1400,
    priceFactor: 1.6,
    description:
      'Granite peaks and rainforest drop straight into the sea, with a city fitted in between. Life in Rio happens on the beach by day and around a samba circle by night.',
    tips: [
      'Check that the summit is clear of cloud before you go up Corcovado.',
      'Take only what you need to the beach.',
      'The metro links the centre with Copacabana and Ipanema.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Christ the Redeemer', -22.95192, -43.21049, 'The statue on Corcovado, reached by rack railway.'],
      ['sight', 'Sugarloaf Mountain', -22.9486, -43.1566, 'Two cable cars to a view over Guanabara Bay.'],
      ['sight', 'Copacabana Beach', -22.9711, -43.1842, 'Four kilometres of sand and wave-patterned pavement.'],
      ['sight', 'Selarón Steps', -22.9154, -43.1792, 'A staircase covered in tiles from around the world.'],
      ['other', 'Jardim Botânico', -22.9674, -43.2239, 'Avenues of royal palms, with toucans overhead.'],
      ['restaurant', 'Boteco da Gaivota', -22.9839, -43.2051, 'Cold draught beer and cod fritters.'],
      ['restaurant', 'Casa do Ipê', -22.9213, -43.1881, 'Saturday feijoada in Santa Teresa.'],
      ['restaurant', 'Brasa Carioca', -22.9662, -43.1809, 'Grilled picanha, carved at the table.'],
    ]),
  },
  {
    city: { name: 'Buenos Aires', country: 'AR', lat: -34.6037, lng: -58.3816 },
    hotelCount: 1000,
    priceFactor: 1.35,
    description:
      'Grand avenues, corner cafés and bookshops that stay open past midnight. Buenos Aires dines late, dances later, and takes its football and its steak equally seriously.',
    tips: [
      'Restaurants are empty before nine in the evening.',
      'Many milongas start with a tango class for beginners.',
      'San Telmo’s street fair is on Sundays.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Teatro Colón', -34.6011, -58.3831, 'An opera house famous for its acoustics.'],
      ['sight', 'Recoleta Cemetery', -34.5875, -58.3934, 'Streets of marble tombs, among them Eva Perón’s.'],
      ['sight', 'Plaza de Mayo', -34.6083, -58.3722, 'The historic square before the Casa Rosada.'],
      ['sight', 'Caminito', -34.6394, -58.3627, 'Painted metal houses in La Boca.'],
      ['other', 'San Telmo Market', -34.6195, -58.3727, 'Antiques and empanadas under an iron roof.'],
      ['restaurant', 'Parrilla Don Lucero', -34.5871, -58.4251, 'Rib-eye and Malbec in Palermo.'],
      ['restaurant', 'Café Los Almendros', -34.6089, -58.3801, 'Medialunas under stained glass.'],
      ['restaurant', 'Pizzería Candela', -34.6041, -58.3868, 'Thick fugazzeta after the theatre.'],
    ]),
  },
];
