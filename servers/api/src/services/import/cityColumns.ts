import { crc32 } from 'node:zlib';
import type { Database } from '../../db/database';
import { readLocatedCities } from '../../db/repositories/import/cityLookup.repository';
import { foldName } from './values/text';

/** The world's cities as parallel arrays. As objects they would double an import's memory. */
export interface CityColumns {
  ids: number[];
  lats: number[];
  lngs: number[];
  populations: number[];
  nameHashes: number[];
  countryHashes: number[];
  /** 0 for a city whose region is unknown. */
  regionHashes: number[];
  capitalIndexes: Set<number>;
  /** The rows that GeoNames marks as a section of a city. */
  sectionIndexes: Set<number>;
}

/** GeoNames' codes for historical, abandoned and destroyed places. */
const EXCLUDED_FEATURE_CODES = ['PPLH', 'PPLCH', 'PPLQ', 'PPLW'];
const CAPITAL_FEATURE_CODE = 'PPLC';
const SECTION_FEATURE_CODE = 'PPLX';
/** GeoNames lists these unincorporated areas as cities. Their addresses, the Strip's too, say Las Vegas. */
const UNINCORPORATED_AREAS = new Map([
  ['US.NV', ['Paradise', 'Winchester', 'Spring Valley', 'Enterprise', 'Sunrise Manor']],
]);

export function hashCityName(name: string): number {
  return crc32(foldName(name));
}

export async function loadCityColumns(db: Database): Promise<CityColumns> {
  const columns: CityColumns = {
    ids: [],
    lats: [],
    lngs: [],
    populations: [],
    nameHashes: [],
    countryHashes: [],
    regionHashes: [],
    capitalIndexes: new Set(),
    sectionIndexes: new Set(),
  };
  for await (const page of readLocatedCities(db)) {
    for (const city of page) {
      if (EXCLUDED_FEATURE_CODES.includes(city.featureCode ?? '')) continue;
      const region = `${city.country}.${city.regionCode}`;
      if (UNINCORPORATED_AREAS.get(region)?.includes(city.name)) continue;
      if (city.featureCode === CAPITAL_FEATURE_CODE) columns.capitalIndexes.add(columns.ids.length);
      if (city.featureCode === SECTION_FEATURE_CODE) columns.sectionIndexes.add(columns.ids.length);
      columns.ids.push(Number(city.id));
      columns.lats.push(city.lat);
      columns.lngs.push(city.lng);
      columns.populations.push(city.population);
      columns.nameHashes.push(hashCityName(city.name));
      columns.countryHashes.push(crc32(city.country));
      columns.regionHashes.push(city.regionCode ? crc32(region) : 0);
    }
  }
  return columns;
}
