import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { setUpImportDatabase } from '../../support/importDatabase';

const { REAL_DATA_DIR } = process.env;

const HOTEL_FILES = [
  {
    fileName: 'ean-ActivePropertyList.txt',
    usableCount: 176,
    filter: { sourceId: '212057' },
    expected: { lat: 42.95886, stars: 2, currency: 'USD', minRate: 161, maxRate: 189 },
  },
  {
    fileName: 'booking-Africa_1.tsv',
    usableCount: 180,
    filter: { sourceId: '171357' },
    expected: { stars: 5, currency: 'ZAR', minRate: 1850, maxRate: 2400, externalRating: null },
  },
  {
    fileName: 'agoda-hotels.json',
    usableCount: 47,
    filter: { sourceId: '1' },
    expected: { lng: 101.466979, minRate: 166, externalRating: 8.2, externalRatingCount: 3439 },
  },
  {
    fileName: 'tour-operator-world-hotels.csv',
    map: { id: 'MID' },
    usableCount: 41_811,
    filter: { sourceId: '022wje3' },
    expected: { lat: 45.6796, lng: 13.4007, address: expect.stringMatching(/3, 34073/) },
  },
  {
    fileName: 'ile-de-france.csv',
    map: { name: 'nom_commercial', position: 'geo', stars: 'classement' },
    usableCount: 1989,
    filter: { name: 'HÔTEL POUSSIN' },
    expected: { lat: 48.848557, lng: 2.261219, stars: 3 },
  },
  {
    fileName: 'osm-paris.geojson',
    usableCount: 1128,
    filter: { sourceId: 'node/247435032' },
    expected: { lat: 48.8611819, stars: 3, facilities: [] },
  },
  {
    fileName: 'chengdu-hotels.xlsx',
    map: { name: '名称', lat: '纬度_WGS84', lng: '经度_WGS84', avgRating: '评分' },
    usableCount: 225,
    filter: { name: '百辰大酒店' },
    expected: { lat: 30.71710964291006, externalRating: 4.9 },
  },
];

/** The named lodgings that osmium counts, less one in Las Palmas that has no nodes in its extract. */
const EXTRACT_HOTEL_COUNTS = {
  andorra: 160,
  helsinki: 29,
  'las-palmas': 115,
  maldives: 435,
  monaco: 36,
  pokhara: 689,
  valletta: 147,
  vancouver: 74,
  'washington-dc': 154,
};

describe.skipIf(!REAL_DATA_DIR)('real files', () => {
  const { importPath, listRows } = setUpImportDatabase();
  const importRealFile = (kind, path, options?) =>
    importPath(kind, join(REAL_DATA_DIR, path), options);

  it.each(HOTEL_FILES)(
    '$fileName imports',
    async ({ fileName, map = {}, usableCount, filter, expected }) => {
      const report = await importRealFile('hotels', `hotels/${fileName}`, {
        map: Object.entries(map),
      });
      expect(report.added).toBe(usableCount);
      expect(await listRows('hotels', filter)).toMatchObject([expected]);
    },
  );

  it.each(Object.entries(EXTRACT_HOTEL_COUNTS))(
    'the %s extract has %i hotels',
    async (name, added) => {
      expect(await importRealFile('hotels', `osm/${name}.osm.pbf`)).toMatchObject({ added });
    },
  );

  it('a hotel drawn as a multipolygon is positioned on its building', async () => {
    await importRealFile('hotels', 'osm/monaco.osm.pbf');
    expect(await listRows('hotels', { sourceId: 'relation/2093796' })).toMatchObject([
      { lat: expect.closeTo(43.7395, 3), lng: expect.closeTo(7.43, 3) },
    ]);
  });

  it('the monaco extract has 95 places', async () => {
    expect(await importRealFile('places', 'osm/monaco.osm.pbf')).toMatchObject({ added: 95 });
  });

  it("the European Central Bank's file gives its 29 currencies and the euro", async () => {
    expect(await importRealFile('exchange-rates', 'rates/eurofxref-daily.xml')).toMatchObject({
      added: 30,
    });
    expect(await listRows('exchangeRates', { currency: 'JPY' })).toMatchObject([
      { perUsd: 185.24 / 1.1617 },
    ]);
  });
});
