import { containsPosition, getBBoxCentre } from '@nightpin/core';
import type {
  Area,
  AreaCity,
} from '../../../db/repositories/search/destinationIndexing.repository';
import { computeAreaExtent } from './areaExtent';
import { type AreaNames, getCountryNames, loadDivisionNames } from './areaNames';
import { HOLIDAY_AREAS, type HolidayArea } from './holidayAreas';

type CityGroup = [largest: AreaCity, ...others: AreaCity[]];

const LEVEL_WEIGHTS = { country: 3, region: 1, county: 0.3, holiday: 1 };
/** A city that shares its area's name ranks above the area from this share of its population. */
const MIN_NAMESAKE_SHARE = 0.1;
const NAMESAKE_AREA_WEIGHT = 0.05;
/** From this share of the population in one city, a county is that city under another name. */
const CITY_COUNTY_SHARE = 0.4;
/** Visitors, not inhabitants, make a holiday area prominent. */
const MIN_HOLIDAY_POPULATION = 500_000;
const NAME_COLLATOR = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

function groupCities(
  cities: AreaCity[],
  column: 'country' | 'regionCode' | 'countyCode',
): Map<string, CityGroup> {
  const groups = new Map<string, CityGroup>();
  for (const city of cities) {
    const code = city[column];
    if (!code) continue;
    const group = groups.get(code);
    if (group) group.push(city);
    else groups.set(code, [city]);
  }
  return groups;
}

function sumPopulation(cities: AreaCity[]): number {
  return cities.reduce((sum, city) => sum + city.population, 0);
}

function describeParents(parents: Area[]): Pick<Area, 'context' | 'parentIds'> {
  return {
    context: parents.map(parent => parent.name).join(', '),
    parentIds: parents.map(parent => parent.id),
  };
}

function createArea(
  identity: Pick<Area, 'id' | 'level'> & AreaNames,
  cities: CityGroup,
  parents: Area[],
): Area {
  const { level } = identity;
  const names = [identity.name, ...identity.alternateNames];
  const [largestCity] = cities;
  const population = sumPopulation(cities);
  const namesake = cities.find(
    city =>
      city.population >= population * MIN_NAMESAKE_SHARE &&
      names.some(name => NAME_COLLATOR.compare(city.name.replace(/ City$/, ''), name) === 0),
  );
  const isCityCounty =
    level === 'county' &&
    (namesake !== undefined || largestCity.population >= population * CITY_COUNTY_SHARE);
  const isHolidayArea = HOLIDAY_AREAS[largestCity.country]?.some(area =>
    names.includes(area.names[0]),
  );
  const bbox = computeAreaExtent(largestCity, cities);
  return {
    ...identity,
    ...describeParents(parents),
    ...getBBoxCentre(bbox),
    country: largestCity.country,
    bbox,
    population,
    rankedPopulation:
      namesake && level !== 'country'
        ? namesake.population * NAMESAKE_AREA_WEIGHT
        : population * LEVEL_WEIGHTS[level],
    isSuggested: !isCityCounty && !isHolidayArea,
  };
}

function createHolidayArea({ names, bbox }: HolidayArea, cities: AreaCity[], country: Area): Area {
  const [name, ...alternateNames] = names;
  const population = Math.max(
    MIN_HOLIDAY_POPULATION,
    sumPopulation(cities.filter(city => containsPosition(bbox, city))),
  );
  return {
    id: `${country.id}.${name.toLowerCase().replaceAll(' ', '-')}`,
    level: 'holiday',
    name,
    alternateNames,
    codes: [],
    ...describeParents([country]),
    ...getBBoxCentre(bbox),
    country: country.id,
    bbox,
    population,
    rankedPopulation: population * LEVEL_WEIGHTS.holiday,
    isSuggested: true,
  };
}

function* generateDivisions(
  country: Area,
  cities: AreaCity[],
  divisionNames: Map<string, AreaNames>,
): Generator<Area> {
  for (const [regionCode, regionCities] of groupCities(cities, 'regionCode')) {
    const regionId = `${country.id}.${regionCode}`;
    const regionNames = divisionNames.get(regionId);
    if (!regionNames) continue;
    const region = createArea({ id: regionId, level: 'region', ...regionNames }, regionCities, [
      country,
    ]);
    yield region;
    for (const [countyCode, countyCities] of groupCities(regionCities, 'countyCode')) {
      const id = `${regionId}.${countyCode}`;
      const names = divisionNames.get(id);
      if (names) {
        yield createArea({ id, level: 'county', ...names }, countyCities, [region, country]);
      }
    }
  }
}

/** Derives the countries of `cities` and the areas in them. `cities` is most populous first. */
export async function deriveAreas(cities: AreaCity[]): Promise<Area[]> {
  const citiesByCountry = groupCities(cities, 'country');
  const divisionNames = await loadDivisionNames(new Set(citiesByCountry.keys()));
  return [...citiesByCountry].flatMap(([id, countryCities]) => {
    const country = createArea({ id, level: 'country', ...getCountryNames(id) }, countryCities, []);
    return [
      country,
      ...generateDivisions(country, countryCities, divisionNames),
      ...(HOLIDAY_AREAS[id] ?? []).map(area => createHolidayArea(area, countryCities, country)),
    ];
  });
}
