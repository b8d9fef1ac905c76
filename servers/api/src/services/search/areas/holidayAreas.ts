import type { BBox } from '@nightpin/core';

export interface HolidayArea {
  names: [name: string, ...alternateNames: string[]];
  bbox: BBox;
}

/** Islands, coasts and lakes that no administrative division describes, by country. */
export const HOLIDAY_AREAS: Partial<Record<string, HolidayArea[]>> = {
  ES: [
    { names: ['Mallorca', 'Majorca'], bbox: [2.3, 39.25, 3.5, 39.98] },
    { names: ['Menorca', 'Minorca'], bbox: [3.78, 39.79, 4.34, 40.1] },
    { names: ['Ibiza', 'Eivissa'], bbox: [1.19, 38.82, 1.65, 39.13] },
    { names: ['Tenerife', 'Teneriffa'], bbox: [-16.95, 27.98, -16.1, 28.6] },
    { names: ['Gran Canaria'], bbox: [-15.85, 27.72, -15.34, 28.19] },
    { names: ['Lanzarote'], bbox: [-13.9, 28.82, -13.4, 29.25] },
    { names: ['Fuerteventura'], bbox: [-14.53, 28.03, -13.8, 28.77] },
    { names: ['Costa del Sol'], bbox: [-5.3, 36.28, -3.8, 36.8] },
    { names: ['Costa Brava'], bbox: [2.75, 41.65, 3.33, 42.44] },
    { names: ['Costa Blanca'], bbox: [-0.8, 37.85, 0.25, 38.88] },
  ],
  PT: [{ names: ['Algarve'], bbox: [-9, 36.95, -7.39, 37.45] }],
  FR: [{ names: ['French Riviera', "Côte d'Azur"], bbox: [6.5, 43.15, 7.53, 43.82] }],
  IT: [
    { names: ['Amalfi Coast', 'Costiera Amalfitana'], bbox: [14.44, 40.59, 14.74, 40.69] },
    { names: ['Cinque Terre'], bbox: [9.63, 44.08, 9.77, 44.16] },
    { names: ['Lake Como', 'Lago di Como'], bbox: [9.04, 45.79, 9.42, 46.18] },
    { names: ['Lake Garda', 'Lago di Garda', 'Gardasee'], bbox: [10.48, 45.42, 10.9, 45.9] },
    { names: ['Elba'], bbox: [10.09, 42.7, 10.46, 42.88] },
    { names: ['Dolomites', 'Dolomiti'], bbox: [11.5, 46.15, 12.5, 46.8] },
  ],
  GR: [
    { names: ['Santorini', 'Thira'], bbox: [25.34, 36.32, 25.5, 36.48] },
    { names: ['Mykonos'], bbox: [25.29, 37.39, 25.47, 37.51] },
    { names: ['Rhodes', 'Rodos'], bbox: [27.67, 35.86, 28.26, 36.47] },
    { names: ['Corfu', 'Kerkyra'], bbox: [19.62, 39.35, 20.13, 39.83] },
    { names: ['Kos'], bbox: [26.91, 36.66, 27.36, 36.92] },
    { names: ['Zakynthos', 'Zante'], bbox: [20.61, 37.64, 21, 37.94] },
    { names: ['Kefalonia', 'Cephalonia'], bbox: [20.33, 38.05, 20.82, 38.48] },
  ],
  DE: [{ names: ['Black Forest', 'Schwarzwald'], bbox: [7.65, 47.58, 8.75, 48.9] }],
  GB: [
    { names: ['Lake District'], bbox: [-3.45, 54.2, -2.7, 54.75] },
    { names: ['Cotswolds'], bbox: [-2.35, 51.55, -1.5, 52.1] },
    { names: ['Isle of Skye', 'Skye'], bbox: [-6.8, 57.01, -5.64, 57.71] },
  ],
  TR: [{ names: ['Cappadocia', 'Kapadokya'], bbox: [34.6, 38.35, 35.05, 38.8] }],
  TH: [
    { names: ['Phuket'], bbox: [98.25, 7.74, 98.46, 8.21] },
    { names: ['Koh Samui', 'Ko Samui', 'Samui'], bbox: [99.91, 9.4, 100.1, 9.6] },
    { names: ['Koh Phi Phi', 'Ko Phi Phi', 'Phi Phi Islands'], bbox: [98.74, 7.66, 98.81, 7.8] },
  ],
  ID: [{ names: ['Lombok'], bbox: [115.81, -8.96, 116.73, -8.2] }],
  MY: [{ names: ['Langkawi'], bbox: [99.63, 6.15, 99.95, 6.48] }],
  TZ: [{ names: ['Zanzibar', 'Unguja'], bbox: [39.17, -6.49, 39.6, -5.71] }],
  TN: [{ names: ['Djerba'], bbox: [10.72, 33.66, 11.07, 33.91] }],
  MX: [{ names: ['Riviera Maya'], bbox: [-87.55, 20.1, -86.83, 20.92] }],
  US: [
    { names: ['Oahu'], bbox: [-158.3, 21.24, -157.63, 21.72] },
    { names: ['Maui'], bbox: [-156.71, 20.57, -155.97, 21.04] },
    { names: ['Big Island'], bbox: [-156.08, 18.9, -154.79, 20.28] },
    { names: ['Florida Keys'], bbox: [-81.85, 24.52, -80.25, 25.33] },
    { names: ['Cape Cod'], bbox: [-70.7, 41.51, -69.92, 42.09] },
    { names: ['Lake Tahoe'], bbox: [-120.26, 38.88, -119.88, 39.29] },
  ],
  PF: [
    { names: ['Tahiti'], bbox: [-149.64, -17.89, -149.11, -17.48] },
    { names: ['Bora Bora'], bbox: [-151.8, -16.57, -151.68, -16.43] },
  ],
};
