import { createPlaces, type Guide } from './guide';

export const WESTERN_EUROPE_GUIDES: Guide[] = [
  {
    city: { name: 'Paris', country: 'FR', lat: 48.85341, lng: 2.3488 },
    hotelCount: 3400,
    priceFactor: 1.7,
    description:
      'Twenty arrondissements spiral out from the Seine, each with its own market street and its own idea of a good lunch. The centre is compact enough to cross on foot, and the walk between two museums is often the best part of the day.',
    tips: [
      'Say “bonjour” when you enter a shop or a café; service changes at once.',
      'Book timed tickets for the Louvre and the Eiffel Tower. The Louvre closes on Tuesdays and the Orsay on Mondays.',
      'Ask for “une carafe d’eau”: tap water is free with any meal.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Eiffel Tower', 48.85837, 2.29448, 'The iron tower of the 1889 World’s Fair, which sparkles on the hour after dark.'],
      ['sight', 'Louvre Museum', 48.86061, 2.33764, 'A royal palace turned museum, home of the Mona Lisa and the Winged Victory.'],
      ['sight', 'Notre-Dame de Paris', 48.85297, 2.3499, 'The Gothic cathedral on the Île de la Cité, restored after the fire of 2019.'],
      ['sight', 'Musée d’Orsay', 48.85996, 2.32656, 'Impressionist masterpieces under the glass roof of a former railway station.'],
      ['sight', 'Sacré-Cœur', 48.88671, 2.3431, 'The white basilica at the top of Montmartre, with the whole city below its steps.'],
      ['other', 'Jardin du Luxembourg', 48.84622, 2.33716, 'Green chairs, toy sailing boats and chestnut avenues on the Left Bank.'],
      ['restaurant', 'Le Tablier Bleu', 48.8578, 2.3603, 'A Marais bistro with a zinc bar and a daily blackboard menu.'],
      ['restaurant', 'Chez Mirabelle', 48.8512, 2.3335, 'Duck confit and tarte Tatin in a candlelit cellar.'],
      ['restaurant', 'Café des Trois Hirondelles', 48.8841, 2.3379, 'A corner terrace for croissants at eight and oysters at six.'],
    ]),
  },
  {
    city: { name: 'London', country: 'GB', lat: 51.50853, lng: -0.12574 },
    hotelCount: 3100,
    priceFactor: 1.65,
    description:
      'London is a string of old villages joined by the Tube, with two thousand years of history along one river. Most of the great museums are free, the parks are enormous, and nearly every cuisine in the world is a bus ride away.',
    tips: [
      'Tap a contactless card on buses and the Tube; fares are capped each day.',
      'Stand on the right on escalators.',
      'Many theatres release cheap seats on the morning of the show.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Tower of London', 51.50811, -0.07595, 'The Norman fortress that guards the Crown Jewels.'],
      ['sight', 'British Museum', 51.51941, -0.12696, 'World history around a glass-roofed court, from the Rosetta Stone onwards.'],
      ['sight', 'Westminster Abbey', 51.49929, -0.12731, 'The coronation church since 1066.'],
      ['sight', 'Buckingham Palace', 51.50136, -0.14189, 'The monarch’s official London residence, at the end of the Mall.'],
      ['sight', 'Tate Modern', 51.5076, -0.09936, 'Modern art in a riverside power station.'],
      ['other', 'Borough Market', 51.50554, -0.09104, 'Cheese, bread and street food under the railway arches.'],
      ['restaurant', 'The Copper Partridge', 51.5129, -0.1339, 'A Soho dining pub known for its pies and Sunday roasts.'],
      ['restaurant', 'Saffron & Smoke', 51.5207, -0.0719, 'Charcoal grills and Bengali curries near Brick Lane.'],
      ['restaurant', 'Wren’s Tea Rooms', 51.5141, -0.1012, 'Scones and loose-leaf tea in sight of St Paul’s.'],
    ]),
  },
  {
    city: { name: 'Amsterdam', country: 'NL', lat: 52.37403, lng: 4.88969 },
    hotelCount: 1100,
    priceFactor: 1.55,
    description:
      'Rings of seventeenth-century canals, gabled merchants’ houses and more bicycles than people. Amsterdam has a capital’s museums at the scale of a small town, and its quietest streets are five minutes from its busiest.',
    tips: [
      'Red asphalt is a cycle lane: look both ways before you step on it.',
      'Tickets for the Anne Frank House are sold online only and go weeks ahead.',
      'The ferries behind Centraal station are free.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Rijksmuseum', 52.36, 4.88522, 'Rembrandt’s Night Watch and eight centuries of Dutch art.'],
      ['sight', 'Van Gogh Museum', 52.35842, 4.88108, 'The largest collection of the painter’s work.'],
      ['sight', 'Anne Frank House', 52.37522, 4.88398, 'The secret annexe where the diary was written.'],
      ['sight', 'Royal Palace Amsterdam', 52.37319, 4.89137, 'The former town hall on Dam Square.'],
      ['other', 'Vondelpark', 52.358, 4.8686, 'The city’s favourite park, with ponds and an open-air theatre.'],
      ['restaurant', 'De Gouden Reiger', 52.3779, 4.8818, 'A brown café with bitterballen and apple pie.'],
      ['restaurant', 'Rijsttafel Melati', 52.3641, 4.8953, 'Eighteen Indonesian dishes on one table.'],
      ['restaurant', 'Pakhuis Negen', 52.3738, 4.9045, 'North Sea fish in an old spice warehouse.'],
    ]),
  },
  {
    city: { name: 'Berlin', country: 'DE', lat: 52.52437, lng: 13.41053 },
    hotelCount: 1500,
    priceFactor: 1.15,
    description:
      'Berlin keeps its twentieth century in plain view, from the line of the Wall to the dome of the Reichstag. It is roomy, green and informal, with several centres and a nightlife that ignores the clock.',
    tips: [
      'Stamp paper tickets before you board a train.',
      'Most shops close on Sundays, when the flea markets open.',
      'The Reichstag dome is free, but you must register in advance.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Brandenburg Gate', 52.51628, 13.3777, 'The neoclassical gate that became the symbol of reunification.'],
      ['sight', 'Museum Island', 52.5207, 13.3975, 'Five museums on the Spree, with the bust of Nefertiti.'],
      ['sight', 'Reichstag', 52.51862, 13.37619, 'The parliament building, topped by a glass dome that you can climb.'],
      ['sight', 'East Side Gallery', 52.50502, 13.43969, 'More than a kilometre of the Wall, covered in murals.'],
      ['other', 'Tempelhofer Feld', 52.4736, 13.4019, 'A former airport whose runways now belong to cyclists and kites.'],
      ['restaurant', 'Zum Alten Kranich', 52.5291, 13.4012, 'Schnitzel and dumplings under a painted ceiling.'],
      ['restaurant', 'Ocak 36', 52.5003, 13.4205, 'A Kreuzberg grill with bread straight from the oven.'],
      ['restaurant', 'Grünzeug Kantine', 52.5389, 13.4181, 'Vegetables from Brandenburg farms, in five courses.'],
    ]),
  },
  {
    city: { name: 'Vienna', country: 'AT', lat: 48.20849, lng: 16.37208 },
    hotelCount: 1000,
    priceFactor: 1.15,
    description:
      'The Habsburg capital still lives like one, with palaces along the Ring and a concert every night. Between them are the coffee houses, where one cup buys a table for the afternoon.',
    tips: [
      'Standing tickets at the State Opera cost little more than a coffee and cake.',
      'Trams 1 and 2 between them circle the Ring for the price of an ordinary ticket.',
      'The tap water is piped from Alpine springs.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Schönbrunn Palace', 48.18487, 16.31224, 'The imperial summer residence and its formal gardens.'],
      ['sight', 'St Stephen’s Cathedral', 48.20841, 16.37347, 'A Gothic spire and a roof of patterned tiles at the city’s centre.'],
      ['sight', 'Belvedere', 48.19156, 16.38096, 'Baroque palaces that hold Klimt’s The Kiss.'],
      ['sight', 'Hofburg', 48.20651, 16.36526, 'The winter palace, with the treasury and the Spanish Riding School.'],
      ['other', 'Naschmarkt', 48.1984, 16.3631, 'A long row of food stalls, with a flea market on Saturdays.'],
      ['restaurant', 'Kaffeehaus Amsel', 48.2103, 16.3668, 'Marble tables, newspapers and warm apple strudel.'],
      ['restaurant', 'Beisl zur Kastanie', 48.2029, 16.3547, 'Tafelspitz and goulash in a shaded courtyard.'],
      ['restaurant', 'Weinstube Falkner', 48.2109, 16.3782, 'Viennese wines and cold plates in a vaulted cellar.'],
    ]),
  },
  {
    city: { name: 'Prague', country: 'CZ', lat: 50.08804, lng: 14.42076 },
    hotelCount: 1300,
    priceFactor: 1.35,
    description:
      'Gothic towers, baroque domes and Art Nouveau cafés stand side by side on a bend of the Vltava. The old centre is made for walking, and the crowds thin out one street away from the royal route.',
    tips: [
      'Cross Charles Bridge before eight to have it nearly to yourself.',
      'Pay in korunas and avoid street exchange offices.',
      'Tram 22 climbs to the castle, so that you can walk down.',
    ],
    // prettier-ignore
    places: createPlaces([
      ['sight', 'Charles Bridge', 50.08648, 14.41144, 'A medieval stone bridge lined with thirty statues.'],
      ['sight', 'Prague Castle', 50.0909, 14.4005, 'Courtyards, palaces and St Vitus Cathedral above the river.'],
      ['sight', 'Astronomical Clock', 50.087, 14.42071, 'It has marked the hours on the Old Town Hall since 1410.'],
      ['sight', 'Old Jewish Cemetery', 50.0897, 14.4172, 'Some twelve thousand gravestones in the heart of Josefov.'],
      ['other', 'Petřín Hill', 50.0835, 14.3951, 'Orchards, rose gardens and a lookout tower.'],
      ['restaurant', 'U Modré Lípy', 50.0876, 14.4042, 'Roast duck and tank beer in Malá Strana.'],
      ['restaurant', 'Kavárna Orion', 50.0812, 14.4176, 'A high-ceilinged café with honey cake.'],
      ['restaurant', 'Bistro Morava', 50.0757, 14.4392, 'Moravian wines and modern Czech plates.'],
    ]),
  },
];
