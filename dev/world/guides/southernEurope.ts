import { createPlaces, type Guide } from './guide';

export const SOUTHERN_EUROPE_GUIDES: Guide[] = [
  {
    city: { name: 'Rome', country: 'IT', lat: 41.8967, lng: 12.4822 },
    hotelCount: 3600,
    priceFactor: 1.35,
    description:
      'Rome piles its centuries on top of each other: a temple becomes a church, a stadium becomes a piazza. See one great sight each morning, then leave the afternoon to fountains, side streets and a long lunch.',
    tips: [
      'Refill your bottle at the nasoni, the free drinking fountains.',
      'Cover your shoulders and knees to enter St Peter’s and other churches.',
      'Coffee costs less at the counter than at a table.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Colosseum', 41.89021, 12.49223, 'The amphitheatre that held fifty thousand Romans.'],
      ['sight', 'Pantheon', 41.89861, 12.47687, 'A temple nineteen centuries old, its dome open to the sky.'],
      ['sight', 'Trevi Fountain', 41.90093, 12.48331, 'Baroque theatre in travertine, quietest at dawn.'],
      ['sight', 'Roman Forum', 41.89246, 12.48533, 'The ruined temples and law courts of the ancient city.'],
      ['sight', 'Piazza Navona', 41.89916, 12.47307, 'Bernini’s Four Rivers on the outline of Domitian’s stadium.'],
      ['other', 'Villa Borghese', 41.9129, 12.4852, 'Umbrella pines, a boating lake and the Borghese Gallery.'],
      ['restaurant', 'Trattoria della Rondine', 41.8893, 12.4701, 'Cacio e pepe at paper-covered tables in Trastevere.'],
      ['restaurant', 'Osteria Ottavia', 41.8927, 12.4779, 'Fried artichokes and other Roman-Jewish classics.'],
      ['restaurant', 'Forno Gelsomino', 41.8953, 12.4911, 'Pizza by the slice, cut with scissors and sold by weight.'],
    ]),
  },
  {
    city: { name: 'Barcelona', country: 'ES', lat: 41.38879, lng: 2.15899 },
    hotelCount: 1900,
    priceFactor: 1.55,
    description:
      'Between the hills and the Mediterranean, Barcelona sets a medieval quarter beside a grid of Modernista mansions. Mornings are for Gaudí and the markets, afternoons for the beach, and dinner rarely starts before nine.',
    tips: [
      'Book the Sagrada Família and Park Güell several days ahead.',
      'The weekday menú del dia is the best-value meal in town.',
      'Keep your bag closed and in front of you on the Rambla and the metro.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Sagrada Família', 41.40363, 2.17436, 'Gaudí’s basilica, begun in 1882, with a nave like a forest.'],
      ['sight', 'Park Güell', 41.41449, 2.15269, 'Mosaic terraces and gingerbread lodges above the city.'],
      ['sight', 'Casa Batlló', 41.39164, 2.16477, 'A town house with a dragon’s back for a roof.'],
      ['sight', 'Picasso Museum', 41.38522, 2.18089, 'The painter’s early years, in five medieval palaces.'],
      ['other', 'La Boqueria', 41.3817, 2.1716, 'The covered food market on the Rambla.'],
      ['restaurant', 'Bodega La Golondrina', 41.3737, 2.1648, 'Vermouth on tap and tapas at the barrel.'],
      ['restaurant', 'Can Llevant', 41.3809, 2.1893, 'Seafood rice in the old fishermen’s quarter.'],
      ['restaurant', 'El Pati d’Alba', 41.4021, 2.1571, 'Catalan cooking under a lemon tree in Gràcia.'],
    ]),
  },
  {
    city: { name: 'Lisbon', country: 'PT', lat: 38.71667, lng: -9.13333 },
    hotelCount: 1500,
    priceFactor: 1.45,
    description:
      'Lisbon climbs seven hills above the Tagus in tiles and terracotta. Yellow trams grind between the viewpoints, fado drifts out of Alfama at night, and Atlantic beaches are a short train ride away.',
    tips: [
      'Wear shoes with grip: the cobbles are steep and polished.',
      'Ride tram 28 early in the morning to get a seat.',
      'Bread and olives brought to your table are charged only if you eat them.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Belém Tower', 38.69158, -9.21598, 'A sixteenth-century fort at the mouth of the river.'],
      ['sight', 'Jerónimos Monastery', 38.69789, -9.2067, 'Cloisters carved with ropes and sea creatures.'],
      ['sight', 'São Jorge Castle', 38.71391, -9.13348, 'Moorish ramparts with peacocks and the widest view in town.'],
      ['sight', 'Praça do Comércio', 38.70775, -9.13659, 'An arcaded square that opens onto the water.'],
      ['other', 'Miradouro da Senhora do Monte', 38.7192, -9.1327, 'A pine-shaded viewpoint for sunset.'],
      ['restaurant', 'Tasca da Andorinha', 38.7119, -9.1295, 'Grilled sardines and live fado in Alfama.'],
      ['restaurant', 'Marisqueira Caravela', 38.7213, -9.1357, 'Clams, prawns and cold beer.'],
      ['restaurant', 'Pastelaria Boa Hora', 38.7108, -9.1428, 'Custard tarts, warm from the oven all day.'],
    ]),
  },
  {
    city: { name: 'Athens', country: 'GR', lat: 37.9779, lng: 23.7278 },
    hotelCount: 1200,
    priceFactor: 1.15,
    description:
      'The Acropolis is visible from half the streets of Athens, and a footpath links it to most of the ancient city. Around it is a lively modern capital of markets, rooftop bars and open-air cinemas.',
    tips: [
      'Enter the Acropolis at opening time, before the heat and the groups.',
      'Metro line 3 links the airport, the centre and the port of Piraeus.',
      'Tavernas fill up after nine in the evening.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Acropolis', 37.97153, 23.72575, 'The Parthenon and its neighbouring temples on the sacred rock.'],
      ['sight', 'Acropolis Museum', 37.96845, 23.72852, 'The sculptures of the rock, above an excavated neighbourhood.'],
      ['sight', 'Ancient Agora', 37.9747, 23.7223, 'The marketplace of Socrates, with the Temple of Hephaestus.'],
      ['sight', 'Panathenaic Stadium', 37.96833, 23.74111, 'The marble stadium of the first modern Olympics.'],
      ['other', 'Mount Lycabettus', 37.9819, 23.7432, 'The highest point of the centre, with a view to the sea.'],
      ['restaurant', 'Taverna Nefeli', 37.9729, 23.7302, 'Lamb and lemon potatoes on the steps of Plaka.'],
      ['restaurant', 'Meltemi Meze', 37.9787, 23.7236, 'Small plates and ouzo until late.'],
      ['restaurant', 'Souvlaki tou Ari', 37.9772, 23.7291, 'Skewers and pita, eaten standing up.'],
    ]),
  },
  {
    city: { name: 'Istanbul', country: 'TR', lat: 41.01384, lng: 28.94966 },
    hotelCount: 2800,
    priceFactor: 1.4,
    description:
      'The capital of two empires spreads over two continents, with ferries for buses and minarets for a skyline. The great monuments stand close together in Sultanahmet; the best evenings are across the water.',
    tips: [
      'One Istanbulkart pays for trams, the metro and ferries.',
      'Mosques close to visitors at prayer times. Women should bring a headscarf.',
      'The public ferry to Kadıköy is the cheapest Bosphorus cruise.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Hagia Sophia', 41.00858, 28.98018, 'Justinian’s vast domed church of 537, now a mosque.'],
      ['sight', 'Blue Mosque', 41.00541, 28.97681, 'Six minarets and twenty thousand İznik tiles.'],
      ['sight', 'Topkapı Palace', 41.01152, 28.98338, 'The sultans’ courtyards, treasury and harem.'],
      ['sight', 'Galata Tower', 41.02563, 28.97417, 'A Genoese watchtower above the Golden Horn.'],
      ['other', 'Grand Bazaar', 41.0107, 28.9681, 'Thousands of shops along sixty covered streets.'],
      ['restaurant', 'Yakamoz Meyhanesi', 41.0322, 28.9765, 'Meze, rakı and the fish of the day.'],
      ['restaurant', 'Çınaraltı Lokantası', 41.0149, 28.9748, 'Home-style stews chosen from the counter.'],
      ['restaurant', 'Safran Kahvaltı Evi', 41.0311, 28.9829, 'A Turkish breakfast that covers the table.'],
    ]),
  },
];
