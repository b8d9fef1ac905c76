import type { Layout } from './layout.types';

export const GEONAMES_LAYOUT: Layout = {
  name: 'geonames',
  signature: ['geonameid', 'feature class'],
  selector: { 'feature class': ['P'] },
  fields: {
    id: ['geonameid'],
    name: ['name'],
    country: ['country code'],
    lat: ['latitude'],
    lng: ['longitude'],
    population: ['population'],
    featureCode: ['feature code'],
    regionCode: ['admin1 code'],
    countyCode: ['admin2 code'],
    alternateNames: {
      columns: ['asciiname', 'alternatenames'],
      combine: cells => cells.join(',').split(','),
    },
  },
  credit: 'GeoNames (CC BY 4.0)',
};
