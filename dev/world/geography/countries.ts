import { type Culture, CULTURES } from './cultures';
import type { SampleCurrency } from './exchangeRates';

export interface CountryProfile {
  culture: Culture;
  currency: SampleCurrency;
  /** A typical night in a three-star hotel. */
  priceUsd: number;
  /** Hotels per inhabitant, relative to western Europe. */
  hotelDensity: number;
  callingCode: number | null;
}

type CountryRow = [
  culture: keyof typeof CULTURES,
  currency: SampleCurrency,
  priceUsd: number,
  hotelDensity: number,
  callingCode: number | null,
];

const OTHER_COUNTRIES: CountryRow = ['international', 'USD', 60, 0.25, null];

// prettier-ignore
const COUNTRIES: Record<string, CountryRow> = {
  AE: ['arabic', 'AED', 85, 0.8, 971],        AR: ['spanish', 'ARS', 55, 0.5, 54],
  AT: ['german', 'EUR', 110, 1.5, 43],        AU: ['american', 'AUD', 115, 0.9, 61],
  BE: ['french', 'EUR', 105, 0.7, 32],        BH: ['arabic', 'BHD', 75, 0.6, 973],
  BO: ['spanish', 'USD', 35, 0.3, 591],       BR: ['portuguese', 'BRL', 48, 0.45, 55],
  CA: ['american', 'CAD', 115, 0.8, 1],       CH: ['german', 'CHF', 175, 1.2, 41],
  CL: ['spanish', 'CLP', 62, 0.6, 56],        CN: ['chinese', 'CNY', 42, 0.35, 86],
  CO: ['spanish', 'COP', 40, 0.45, 57],       CR: ['spanish', 'USD', 80, 1, 506],
  CU: ['spanish', 'USD', 50, 0.3, 53],        CY: ['greek', 'EUR', 85, 1.6, 357],
  CZ: ['european', 'CZK', 70, 0.9, 420],      DE: ['german', 'EUR', 98, 0.9, 49],
  DK: ['nordic', 'DKK', 135, 0.8, 45],        DO: ['spanish', 'USD', 70, 0.5, 1],
  EC: ['spanish', 'USD', 42, 0.45, 593],      EE: ['european', 'EUR', 68, 0.9, 372],
  EG: ['arabic', 'EGP', 42, 0.25, 20],        ES: ['spanish', 'EUR', 88, 1.2, 34],
  FI: ['nordic', 'EUR', 112, 0.7, 358],       FJ: ['international', 'FJD', 110, 2, 679],
  FR: ['french', 'EUR', 98, 1, 33],           GB: ['british', 'GBP', 108, 0.9, 44],
  GR: ['greek', 'EUR', 80, 2.2, 30],          GT: ['spanish', 'USD', 48, 0.3, 502],
  HK: ['chinese', 'HKD', 95, 0.4, 852],       HR: ['european', 'EUR', 88, 2, 385],
  HU: ['european', 'HUF', 65, 0.8, 36],       ID: ['indonesian', 'IDR', 32, 0.35, 62],
  IE: ['british', 'EUR', 135, 1.2, 353],      IL: ['international', 'ILS', 135, 0.5, 972],
  IN: ['indian', 'INR', 32, 0.3, 91],         IS: ['nordic', 'ISK', 170, 3, 354],
  IT: ['italian', 'EUR', 100, 1.2, 39],       JO: ['arabic', 'JOD', 62, 0.4, 962],
  JP: ['japanese', 'JPY', 72, 0.65, 81],      KE: ['international', 'KES', 58, 0.4, 254],
  KR: ['korean', 'KRW', 65, 0.6, 82],         KW: ['arabic', 'KWD', 100, 0.4, 965],
  LK: ['indian', 'LKR', 40, 0.9, 94],         LT: ['european', 'EUR', 62, 0.8, 370],
  LU: ['french', 'EUR', 130, 0.8, 352],       LV: ['european', 'EUR', 60, 0.8, 371],
  MA: ['arabic', 'MAD', 52, 0.55, 212],       MC: ['french', 'EUR', 260, 1, 377],
  MT: ['italian', 'EUR', 90, 1.4, 356],       MU: ['french', 'MUR', 105, 1.2, 230],
  MV: ['maldivian', 'USD', 120, 2, 960],      MX: ['spanish', 'MXN', 58, 0.35, 52],
  MY: ['indonesian', 'MYR', 40, 0.55, 60],    NL: ['dutch', 'EUR', 115, 0.7, 31],
  NO: ['nordic', 'NOK', 135, 1, 47],          NP: ['indian', 'NPR', 26, 0.5, 977],
  NZ: ['british', 'NZD', 108, 1.3, 64],       PA: ['spanish', 'USD', 62, 0.4, 507],
  PE: ['spanish', 'PEN', 42, 0.5, 51],        PF: ['french', 'XPF', 190, 2, 689],
  PH: ['international', 'PHP', 38, 0.2, 63],  PL: ['european', 'PLN', 62, 0.7, 48],
  PT: ['portuguese', 'EUR', 82, 1.2, 351],    QA: ['arabic', 'QAR', 85, 0.6, 974],
  RO: ['european', 'RON', 52, 0.4, 40],       RU: ['cyrillic', 'RUB', 45, 0.35, 7],
  SA: ['arabic', 'SAR', 78, 0.4, 966],        SE: ['nordic', 'SEK', 112, 0.9, 46],
  SG: ['international', 'SGD', 115, 0.4, 65], SI: ['european', 'EUR', 88, 1.3, 386],
  SK: ['european', 'EUR', 65, 0.8, 421],      TH: ['thai', 'THB', 34, 0.9, 66],
  TN: ['arabic', 'EUR', 48, 0.4, 216],        TR: ['turkish', 'TRY', 58, 0.5, 90],
  TW: ['chinese', 'TWD', 68, 0.7, 886],       UA: ['cyrillic', 'UAH', 35, 0.25, 380],
  US: ['american', 'USD', 125, 0.85, 1],      UY: ['spanish', 'USD', 72, 0.6, 598],
  VN: ['international', 'VND', 28, 0.55, 84], ZA: ['british', 'ZAR', 60, 0.55, 27],
};

export function getCountryProfile(countryCode: string): CountryProfile {
  const [culture, currency, priceUsd, hotelDensity, callingCode] =
    COUNTRIES[countryCode] ?? OTHER_COUNTRIES;
  return { culture: CULTURES[culture], currency, priceUsd, hotelDensity, callingCode };
}
