import type { Town } from '../world.types';
import { AFRICA_MIDDLE_EAST_GUIDES } from './africaMiddleEast';
import { AMERICAS_GUIDES } from './americas';
import { ASIA_PACIFIC_GUIDES } from './asiaPacific';
import type { Guide } from './guide';
import { SOUTHERN_EUROPE_GUIDES } from './southernEurope';
import { WESTERN_EUROPE_GUIDES } from './westernEurope';

/** The sights are real; the restaurants are made up. */
export const GUIDES: Guide[] = [
  ...WESTERN_EUROPE_GUIDES,
  ...SOUTHERN_EUROPE_GUIDES,
  ...ASIA_PACIFIC_GUIDES,
  ...AFRICA_MIDDLE_EAST_GUIDES,
  ...AMERICAS_GUIDES,
];

export function findGuide({ name, country }: Town): Guide | undefined {
  return GUIDES.find(({ city }) => city.name === name && city.country === country);
}
