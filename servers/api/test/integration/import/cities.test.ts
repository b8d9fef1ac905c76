import { beforeEach, describe, expect, it } from 'vitest';
import { loadCityLocator } from '../../../src/services/import/cityLocator';
import { insertCity } from '../../support/catalogueFactories';
import { setUpImportDatabase } from '../../support/importDatabase';

const { getDatabase, importContent, listRows } = setUpImportDatabase();

const CITIES = [
  ['Paris', 'FR', '11', 48.853, 2.349, 2_138_551, 'PPLC'],
  ['Montmartre', 'FR', '11', 48.886, 2.343, 900_000, 'PPLX'],
  ['Versailles', 'FR', '11', 48.804, 2.134, 85_416, 'PPLA2'],
  ['New York City', 'US', 'NY', 40.714, -74.006, 8_804_190, 'PPL'],
  ['Manhattan', 'US', 'NY', 40.783, -73.966, 1_487_536, 'PPLA2'],
  ['Jersey City', 'US', 'NJ', 40.728, -74.078, 264_290, 'PPLA2'],
  ['Paris', 'US', 'TX', 33.661, -95.556, 24_782, 'PPLA2'],
  ['Paris', 'US', 'TN', 36.302, -88.327, 10_150, 'PPLA2'],
  ['Las Vegas', 'US', 'NV', 36.175, -115.137, 623_747, 'PPLA2'],
  ['Paradise', 'US', 'NV', 36.097, -115.147, 223_167, 'PPL'],
  ['Monaco', 'MC', null, 43.7372, 7.4215, 32_965, 'PPLC'],
  ['Monte-Carlo', 'MC', null, 43.7398, 7.4273, 16_012, 'PPLX'],
  ['Beausoleil', 'FR', '93', 43.7431, 7.4225, 13_376, 'PPL'],
  ['Chevreuse', 'FR', '11', 48.707, 2.038, 5_726, 'PPL'],
  ['Waiyevo', 'FJ', '03', -16.79, -179.98, 600, 'PPL'],
];

beforeEach(async () => {
  for (const [name, country, regionCode, lat, lng, population, featureCode] of CITIES) {
    const identity = {
      source: 'geonames',
      sourceId: `${name} ${regionCode}`,
      alternateNames: [`${name}-Ville`],
    };
    await insertCity(getDatabase().db, {
      ...identity,
      name,
      country,
      regionCode,
      lat,
      lng,
      population,
      featureCode,
    });
  }
});

async function getCityName(id) {
  return id && (await listRows('cities', { id }))[0].name;
}

describe("a hotel's city", () => {
  it.each([
    ['a section of the city', 48.886, 2.343, 'Paris'],
    ['a borough that GeoNames lists as a town', 40.783, -73.966, 'New York City'],
    ['a neighbour in another state', 40.728, -74.078, 'Jersey City'],
    ['a section beside a foreign town', 43.7415, 7.4275, 'Monaco'],
    ['a town beside a foreign section', 43.7433, 7.4235, 'Beausoleil'],
    ['a town near a metropolis', 48.81, 2.14, 'Versailles'],
    ['a village near a town', 48.71, 2.04, 'Chevreuse'],
    ['an unincorporated area', 36.113, -115.177, 'Las Vegas'],
    ['the other side of the antimeridian', -16.8, 179.98, 'Waiyevo'],
    ['a remote resort', -16.3, -179.8, 'Waiyevo'],
    ['the open sea', 30, -40, null],
  ])('is right in %s', async (_, lat, lng, expectedName) => {
    const locator = await loadCityLocator(getDatabase().db);
    expect(await getCityName(locator.findCityId({ lat, lng }))).toBe(expectedName);
  });

  it.each([
    ['PARIS', 'Paris'],
    ['Jersey City', 'Versailles'],
  ])("follows the file's city %s only if it is near", async (city, expectedName) => {
    await importContent('hotels', ['name,lat,lng,city', `Inn,48.81,2.14,${city}`]);
    expect(await getCityName((await listRows('hotels'))[0].cityId)).toBe(expectedName);
  });

  it("follows a cityId from the same source's city file", async () => {
    await importContent('cities', ['id,name,country,lat,lng', 'c1,Val Resort,France,48.9,2.4']);
    await importContent('hotels', ['name,lat,lng,cityId', 'Inn,48.86,2.35,c1']);
    expect(await getCityName((await listRows('hotels'))[0].cityId)).toBe('Val Resort');
  });
});

describe("an operator's id for a city that GeoNames has", () => {
  const importInn = cityId =>
    importContent('hotels', ['id,name,lat,lng,cityId', `h1,Inn,48.81,2.14,${cityId}`]);
  const getInnCityName = async () => getCityName((await listRows('hotels'))[0].cityId);

  beforeEach(() =>
    importContent('cities', ['id,name,country,lat,lng,population', 'par,Paris,FR,48.86,2.35,']),
  );

  it("keeps the city's population", async () => {
    expect(await listRows('cities', { sourceId: 'par' })).toMatchObject([
      { population: 2_138_551 },
    ]);
  });

  it("names a hotel's city, also after a reload without the column", async () => {
    await importInn('par');
    await importContent('hotels', ['id,name,lat,lng', 'h1,New Inn,48.81,2.14']);
    expect(await getInnCityName()).toBe('Paris');
  });

  it('stops applying to a hotel that a reload without the column moves', async () => {
    await importInn('par');
    await importContent('hotels', ['id,name,lat,lng', 'h1,Inn,48.71,2.04']);
    expect(await getInnCityName()).toBe('Chevreuse');
  });

  it('gets a warning when it is misspelled', async () => {
    expect((await importInn('pra')).warnings.items).toEqual([
      { recordNumber: 2, reason: expect.stringContaining('cityId "pra"') },
    ]);
  });

  it("names a guide's city", async () => {
    await importContent('guides', ['cityId,description', 'par,Lights']);
    expect(await listRows('cities', { description: 'Lights' })).toMatchObject([{ name: 'Paris' }]);
  });

  it('survives a reload of GeoNames, which adds only a new namesake', async () => {
    const lines = ['8|Paris|Paris||48.7|2.3', 'Paris 11|Paris|Paris||48.853|2.349'].map(start =>
      `${start}|P|PPL|FR||11||||900||42|Europe/Paris|2026-01-01`.replaceAll('|', '\t'),
    );
    await importContent('cities', lines);
    expect(await listRows('cities', { name: 'Paris', country: 'FR' })).toMatchObject([
      { sourceId: 'par', lat: 48.86 },
      { sourceId: '8' },
    ]);
  });
});

describe('cities', () => {
  it('are read from a GeoNames dump', async () => {
    const line =
      '7|Köln|Koeln|Cologne,Colonia|50.9|6.9|P|PPLA2|DE||07|053|||963395||58|Europe/Berlin|2026-01-01';
    await importContent('cities', [line.replaceAll('|', '\t')]);
    expect(await listRows('cities', { source: 'geonames', sourceId: '7' })).toMatchObject([
      {
        name: 'Köln',
        alternateNames: ['Koeln', 'Cologne', 'Colonia'],
        regionCode: '07',
        countyCode: '053',
        population: 963_395,
      },
    ]);
  });

  it('are not repeated when another source has them', async () => {
    await importContent('cities', [
      'id,name,country,lat,lng,description',
      'c1,Paris,FR,48.86,2.35,Lights',
    ]);
    expect(await listRows('cities', { name: 'Paris', country: 'FR' })).toMatchObject([
      { description: 'Lights' },
    ]);
  });

  it('cannot be replaced', async () => {
    const lines = ['name,country,lat,lng', 'Lyon,FR,45.76,4.83'];
    await expect(importContent('cities', lines, { replace: true })).rejects.toThrow(
      'does not apply',
    );
  });
});

describe('guides', () => {
  const importGuides = (guides, options?) =>
    importContent(
      'guides',
      JSON.stringify(guides.map(guide => ({ description: 'A guide', ...guide }))),
      options,
    );
  const listGuidedIds = async () =>
    (await listRows('cities', { description: 'A guide' })).map(city => city.sourceId);

  it.each([
    [{ name: 'paris' }, 'Paris 11'],
    [{ name: 'Paris-Ville', country: 'FR' }, 'Paris 11'],
    [{ name: 'Paris', lat: 36.3, lng: -88.3 }, 'Paris TN'],
    [{ id: 'Paris TX' }, 'Paris TX'],
  ])('find their city from %j', async (guide, expectedId) => {
    await importGuides([guide]);
    expect(await listGuidedIds()).toEqual([expectedId]);
  });

  it.each([{ name: 'Paris', country: 'US' }, { name: 'Atlantis' }])(
    'are skipped for %j',
    async guide => {
      const report = await importGuides([guide]);
      expect(report.skipped.items[0].reason).toContain('matches no city or several');
    },
  );

  it('neither rename nor move their city', async () => {
    await importGuides([{ name: 'Paris-Ville', lat: 48.9, lng: 2.3, tips: ['Walk'] }], {
      source: 'wiki',
    });
    expect(await listRows('cities', { guideSource: 'wiki' })).toMatchObject([
      { name: 'Paris', lat: 48.853, tips: ['Walk'] },
    ]);
  });

  it('add a fully described city once', async () => {
    const guide = { name: 'Giverny', country: 'FR', lat: 49.08, lng: 1.53 };
    expect(await importGuides([guide])).toMatchObject({ added: 1 });
    expect(await importGuides([guide])).toMatchObject({ added: 0, unchanged: 1 });
  });

  it('are cleared by --replace when they are missing', async () => {
    await importGuides([{ name: 'Paris' }, { name: 'Versailles' }]);
    await importGuides([{ name: 'Paris' }], { replace: true });
    expect(await listRows('cities', { name: 'Versailles' })).toMatchObject([
      { description: null, guideSource: null },
    ]);
  });
});

describe('places', () => {
  it('are stored with their kind and their city', async () => {
    await importContent('places', ['name,kind,lat,lng', 'Louvre,Sight,48.861,2.336']);
    const [place] = await listRows('places', { name: 'Louvre', kind: 'sight' });
    expect(await getCityName(place.cityId)).toBe('Paris');
  });
});
