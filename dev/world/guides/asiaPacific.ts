import { createPlaces, type Guide } from './guide';

export const ASIA_PACIFIC_GUIDES: Guide[] = [
  {
    city: { name: 'Tokyo', country: 'JP', lat: 35.6895, lng: 139.69171 },
    hotelCount: 3300,
    priceFactor: 1.6,
    description:
      'Tokyo is a dozen cities around one railway loop: neon in Shinjuku, incense in Asakusa, quiet lanes two minutes from either. Trains run to the minute, and a counter with eight seats may serve the best meal of your year.',
    tips: [
      'Load a Suica or Pasmo card for trains, buses and convenience stores.',
      'Do not tip; it causes confusion.',
      'Trains stop soon after midnight, so stay near the district where you will spend your evenings.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Sensō-ji', 35.71477, 139.79666, 'Tokyo’s oldest temple, reached through the Thunder Gate in Asakusa.'],
      ['sight', 'Tokyo Tower', 35.65858, 139.74543, 'The orange and white landmark of 1958.'],
      ['sight', 'Meiji Shrine', 35.6764, 139.69933, 'A Shinto shrine in a forest of a hundred thousand donated trees.'],
      ['sight', 'Shibuya Crossing', 35.65948, 139.70056, 'The scramble crossing where thousands set off at each green light.'],
      ['sight', 'Tokyo Skytree', 35.71006, 139.8107, 'At 634 metres, with Mount Fuji in view on clear days.'],
      ['sight', 'Imperial Palace', 35.68518, 139.7528, 'Moats, stone walls and gardens on the site of Edo Castle.'],
      ['other', 'Tsukiji Outer Market', 35.6654, 139.7707, 'Lanes of seafood stalls and knife shops, best before noon.'],
      ['restaurant', 'Sushi Tsukimi', 35.6708, 139.7641, 'Nine seats and one chef’s menu in Ginza.'],
      ['restaurant', 'Ramen Hotaru', 35.6931, 139.7012, 'Yuzu-salt ramen, ordered from a ticket machine.'],
      ['restaurant', 'Izakaya Kaede', 35.6474, 139.7109, 'Yakitori and regional sake under paper lanterns.'],
    ]),
  },
  {
    city: { name: 'Kyoto', country: 'JP', lat: 35.0107, lng: 135.7596 },
    hotelCount: 1700,
    priceFactor: 1.45,
    description:
      'Japan’s capital for a thousand years keeps its temples, gardens and wooden town houses between three ranges of hills. It rewards early risers, and it changes completely with each season.',
    tips: [
      'Visit Fushimi Inari at dawn or dusk; it never closes.',
      'The subway and a short walk usually beat the crowded buses.',
      'Gion’s private lanes are closed to visitors and cameras.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Fushimi Inari Shrine', 34.96714, 135.77267, 'Thousands of vermilion gates up a wooded mountain.'],
      ['sight', 'Kinkaku-ji', 35.03937, 135.72924, 'The Golden Pavilion, mirrored in its pond.'],
      ['sight', 'Kiyomizu-dera', 34.99486, 135.78505, 'A temple on a great wooden stage above the maples.'],
      ['sight', 'Nijō Castle', 35.01423, 135.74822, 'The shogun’s residence, with floors that chirp underfoot.'],
      ['other', 'Nishiki Market', 35.005, 135.7649, 'A narrow arcade of pickles, tofu and tea.'],
      ['restaurant', 'Kappo Miyabi', 35.0049, 135.7712, 'Seasonal kaiseki on a terrace over the river.'],
      ['restaurant', 'Yudofu Wakaba', 35.0112, 135.7889, 'Simmered tofu beside a moss garden.'],
      ['restaurant', 'Chaya Suzuran', 34.9984, 135.7806, 'Matcha and sweets in a wooden town house.'],
    ]),
  },
  {
    city: { name: 'Seoul', country: 'KR', lat: 37.566, lng: 126.9784 },
    hotelCount: 2000,
    priceFactor: 1.4,
    description:
      'Royal palaces and tiled hanok lanes sit between glass towers and granite peaks. Seoul eats late, shops later, and has a mountain trail at the end of many subway lines.',
    tips: [
      'A T-money card works on the subway, on buses and in taxis.',
      'The royal palaces are free if you wear a hanbok.',
      'Side dishes are refilled at no charge.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Gyeongbokgung Palace', 37.57962, 126.97704, 'The main palace of the Joseon dynasty.'],
      ['sight', 'Bukchon Hanok Village', 37.5826, 126.9836, 'Hillside lanes of traditional houses.'],
      ['sight', 'N Seoul Tower', 37.55117, 126.98823, 'The observation tower on Namsan.'],
      ['sight', 'Changdeokgung Palace', 37.57943, 126.99104, 'A palace known for its Secret Garden.'],
      ['other', 'Gwangjang Market', 37.57, 126.9996, 'Mung-bean pancakes and noodles at shared benches.'],
      ['restaurant', 'Dalbit Galbi', 37.5718, 126.9893, 'Short ribs grilled at the table.'],
      ['restaurant', 'Haneul Bapsang', 37.5792, 126.9714, 'A set meal with fourteen side dishes.'],
      ['restaurant', 'Namu Tea House', 37.5743, 126.9851, 'Citron tea in a courtyard in Insadong.'],
    ]),
  },
  {
    city: { name: 'Bangkok', country: 'TH', lat: 13.75398, lng: 100.50144 },
    hotelCount: 2900,
    priceFactor: 1.35,
    description:
      'Gilded temples, canal boats and rooftop bars share a city that seems to cook on every pavement. Bangkok is hot and loud, and best taken by river and Skytrain, with frequent stops to eat.',
    tips: [
      'The river boats and the Skytrain are faster than any taxi at rush hour.',
      'Temples require covered shoulders and knees.',
      'If a stranger says that the Grand Palace is closed, check at the gate.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Grand Palace', 13.75, 100.4913, 'The royal compound and the Temple of the Emerald Buddha.'],
      ['sight', 'Wat Pho', 13.7465, 100.4927, 'A reclining Buddha 46 metres long.'],
      ['sight', 'Wat Arun', 13.7437, 100.4889, 'The Temple of Dawn, covered in porcelain.'],
      ['sight', 'Jim Thompson House', 13.7492, 100.5283, 'A silk merchant’s teak houses in a canal-side garden.'],
      ['other', 'Chatuchak Weekend Market', 13.7999, 100.5505, 'Thousands of stalls that sell nearly everything.'],
      ['restaurant', 'Krua Malee', 13.7561, 100.5042, 'Crab omelettes and green curry in a shophouse.'],
      ['restaurant', 'Rim Nam Terrace', 13.7238, 100.5151, 'River prawns at the water’s edge.'],
      ['restaurant', 'Yaowarat Noodle Corner', 13.7405, 100.5096, 'Peppery noodle soup until two in the morning.'],
    ]),
  },
  {
    city: { name: 'Singapore', country: 'SG', lat: 1.2966, lng: 103.8485 },
    hotelCount: 700,
    priceFactor: 1.25,
    description:
      'An island city where rainforest, shophouses and daring architecture are a few stops apart. Chinese, Malay and Indian kitchens meet in its hawker centres, which are reason enough to come.',
    tips: [
      'Tap a contactless card on the MRT and on buses.',
      'A packet of tissues on a hawker-centre table means that it is taken.',
      'Carry an umbrella for the afternoon storm.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Gardens by the Bay', 1.28157, 103.86361, 'Supertrees and cooled conservatories on the waterfront.'],
      ['sight', 'Merlion Park', 1.28679, 103.85452, 'The city’s mascot, facing Marina Bay.'],
      ['sight', 'Singapore Botanic Gardens', 1.3138, 103.8159, 'Tropical gardens with the national orchid collection.'],
      ['sight', 'Buddha Tooth Relic Temple', 1.2815, 103.8443, 'A Tang-style temple in Chinatown.'],
      ['other', 'Kampong Glam', 1.3022, 103.859, 'Textile shops and cafés around the Sultan Mosque.'],
      ['restaurant', 'Auntie Mei’s Chicken Rice', 1.2804, 103.8449, 'One dish, and a queue that moves quickly.'],
      ['restaurant', 'Rumah Kenanga', 1.3079, 103.9019, 'Peranakan recipes in a tiled shophouse.'],
      ['restaurant', 'Tamarind Leaf', 1.3068, 103.8521, 'Fish-head curry on a banana leaf.'],
    ]),
  },
  {
    city: { name: 'Sydney', country: 'AU', lat: -33.8708, lng: 151.2073 },
    hotelCount: 900,
    priceFactor: 1.4,
    description:
      'Sydney is built around its harbour, and daily life runs on ferries, coastal paths and ocean pools. Plan for the outdoors: even the commute has a view of the Opera House.',
    tips: [
      'The ferry to Manly is a harbour cruise at a public transport fare.',
      'Swim between the red and yellow flags.',
      'The sun burns quickly, even under cloud.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Sydney Opera House', -33.85678, 151.2153, 'Jørn Utzon’s tiled sails on Bennelong Point.'],
      ['sight', 'Sydney Harbour Bridge', -33.85231, 151.21079, 'The steel arch, free to cross on foot.'],
      ['sight', 'Bondi Beach', -33.8908, 151.2743, 'Surf, an ocean pool and the start of the cliff walk to Coogee.'],
      ['sight', 'Royal Botanic Garden', -33.8642, 151.2166, 'Harbourside lawns and giant fig trees.'],
      ['other', 'The Rocks', -33.8599, 151.209, 'Sandstone lanes, old pubs and a weekend market.'],
      ['restaurant', 'Saltbush & Pearl', -33.8693, 151.2209, 'Rock oysters on the wharf.'],
      ['restaurant', 'Little Wren Espresso', -33.8848, 151.2122, 'Flat whites and all-day breakfast.'],
      ['restaurant', 'Juniper Yard', -33.8963, 151.1801, 'Wood-fired plates in a Newtown garden.'],
    ]),
  },
];
