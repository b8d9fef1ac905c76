import { GUIDES } from '../guides';
import type { Destination, Landscape } from '../world.types';

type ResortRow = [
  name: string,
  country: string,
  lat: number,
  lng: number,
  landscape: Landscape,
  hotelCount: number,
  priceFactor: number,
];

const RESORTS: ResortRow[] = [
  ['Ubud', 'ID', -8.5098, 115.2654, 'jungle', 900, 1.9],
  ['Kuta', 'ID', -8.72332, 115.17234, 'beach', 600, 1.4],
  ['Legian', 'ID', -8.70415, 115.17028, 'beach', 450, 1.7],
  ['Sanur', 'ID', -8.675, 115.26111, 'beach', 300, 1.7],
  ['Jimbaran', 'ID', -8.79093, 115.16006, 'beach', 260, 2.2],
  ['Nusa Dua', 'ID', -8.80047, 115.23341, 'beach', 220, 2.4],
  ['Pecatu', 'ID', -8.8323, 115.1247, 'beach', 240, 2.5],
  ['Lovina', 'ID', -8.14927, 115.03999, 'beach', 120, 1.2],
  ['Maafushi', 'MV', 3.94231, 73.4907, 'lagoon', 48, 1.3],
  ['Guraidhoo', 'MV', 3.90045, 73.46623, 'lagoon', 24, 1.7],
  ['Hulhumale', 'MV', 4.21169, 73.54008, 'lagoon', 44, 1.2],
  ['Mahibadhoo', 'MV', 3.75713, 72.96893, 'lagoon', 26, 2.1],
  ['Eydhafushi', 'MV', 5.10327, 73.07078, 'lagoon', 28, 2.5],
  ['Felidhoo', 'MV', 3.47182, 73.54699, 'lagoon', 16, 1.8],
  ['Naifaru', 'MV', 5.44438, 73.36571, 'lagoon', 20, 2],
  ['Manadhoo', 'MV', 5.76687, 73.4136, 'lagoon', 18, 2.6],
  ['Vaitape', 'PF', -16.50741, -151.74913, 'lagoon', 40, 1.8],
  ['Nadi', 'FJ', -17.80309, 177.41617, 'beach', 90, 1.1],
  ['Ko Samui', 'TH', 9.53567, 99.93567, 'beach', 420, 1.8],
  ['Patong', 'TH', 7.89607, 98.29661, 'beach', 560, 1.6],
  ['Cancún', 'MX', 21.17429, -86.84656, 'beach', 480, 1.7],
  ['Tulum', 'MX', 20.21173, -87.46325, 'jungle', 320, 1.9],
  ['Punta Cana', 'DO', 18.58182, -68.40431, 'beach', 260, 1.6],
  ['Wailea', 'US', 20.68973, -156.4419, 'beach', 70, 2.4],
  ['Oía', 'GR', 36.4626, 25.37637, 'beach', 220, 2.2],
  ['Firá', 'GR', 36.42107, 25.43087, 'beach', 280, 1.8],
  ['Positano', 'IT', 40.62829, 14.48427, 'beach', 110, 2.3],
  ['Zermatt', 'CH', 46.01998, 7.74863, 'mountain', 120, 1.4],
  ['Aspen', 'US', 39.1911, -106.81754, 'mountain', 60, 2.3],
];

/** The guide cities and the resorts, with their hotel counts in the full-size world. */
export const FEATURED_DESTINATIONS: Destination[] = [
  ...GUIDES.map(({ city, hotelCount, priceFactor, places }): Destination => ({
    ...city,
    landscape: 'city',
    hotelCount,
    priceFactor,
    isResort: false,
    hotspots: places,
  })),
  ...RESORTS.map(([name, country, lat, lng, landscape, hotelCount, priceFactor]) => ({
    name,
    country,
    lat,
    lng,
    landscape,
    hotelCount,
    priceFactor,
    isResort: true,
    hotspots: [],
  })),
];
