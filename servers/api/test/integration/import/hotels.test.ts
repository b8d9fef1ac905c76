import { describe, expect, it } from 'vitest';
import { setUpImportDatabase } from '../../support/importDatabase';

const { importContent, listRows } = setUpImportDatabase();

async function importHotels(content, options?) {
  const report = await importContent('hotels', content, options);
  return { report, hotels: await listRows('hotels') };
}

describe("Nightpin's own columns", () => {
  it('stores every field', async () => {
    const { hotels } = await importHotels([
      'ID,Name,Latitude,Longitude,Stars,Currency,Min rate,max_rate,facilities,photoUrls,tips,avgRating,ratingCount,website',
      'h1,Hôtel Lumière,48.85,2.35,4,eur,120.5,180,Wi-Fi|Sauna,http://a.example/1.jpg,Go early|Ask,4.5,12,lumiere.example',
    ]);
    expect(hotels).toMatchObject([
      {
        source: 'nightpin',
        sourceId: 'h1',
        name: 'Hôtel Lumière',
        lat: 48.85,
        lng: 2.35,
        stars: 4,
        currency: 'EUR',
        minRate: 120.5,
        maxRate: 180,
        facilities: ['wifi', 'Sauna'],
        photoUrls: ['http://a.example/1.jpg'],
        tips: ['Go early', 'Ask'],
        externalRating: 4.5,
        externalRatingScale: 5,
        externalRatingCount: 12,
        website: 'https://lumiere.example',
      },
    ]);
  });

  it('reads a Python list with both kinds of quotes', async () => {
    const { hotels } = await importHotels([
      'name,lat,lng,facilities',
      `Inn,1,2,"['wifi', ""Kid's club""]"`,
    ]);
    expect(hotels).toMatchObject([{ facilities: ['wifi', "Kid's club"] }]);
  });

  it("keeps text that has COPY's and arrays' special characters", async () => {
    const hotel = {
      name: '\\N "Inn"',
      description: 'One\n\\.\nTwo',
      tips: ['a\\b', '"c", {d}', 'e\nf'],
    };
    const { hotels } = await importHotels(JSON.stringify([{ ...hotel, lat: 1, lng: 2 }]));
    expect(hotels).toMatchObject([hotel]);
  });
});

describe('--map', () => {
  const register = [
    'nom;classement;rue;commune;geo',
    'Acadie;3 étoiles;1 rue Haute;Paris;48.85,2.35',
  ];

  it('reads any columns, with the position in one and the address in two', async () => {
    const map = ['name=nom', 'stars=classement', 'position=geo', 'address=rue', 'address=commune'];
    const { hotels } = await importHotels(register, { map: map.map(entry => entry.split('=')) });
    expect(hotels).toMatchObject([
      { name: 'Acadie', stars: 3, lat: 48.85, lng: 2.35, address: '1 rue Haute, Paris' },
    ]);
  });

  it('is advised, with the columns found, when the position is missing', async () => {
    await expect(importHotels(register)).rejects.toThrow(
      /--map position=Column.*\nColumns found: "nom", "classement"/,
    );
  });

  it.each([
    [['title', 'nom'], '"title" is not a field'],
    [['name', 'titre'], 'no column "titre"'],
  ])('refuses %j', async (override, message) => {
    await expect(importHotels(register, { map: [override] })).rejects.toThrow(message);
  });

  it("applies --rating-scale rather than the layout's scale", async () => {
    const { hotels } = await importHotels(
      ['id,name,cc1,city_hotel,latitude,longitude,own_score', '1,Inn,fr,Paris,1,2,4.5'],
      { map: [['avgRating', 'own_score']], ratingScale: 5 },
    );
    expect(hotels).toMatchObject([{ externalRating: 4.5, externalRatingScale: 5 }]);
  });

  it('leaves out a field that is mapped to nothing', async () => {
    const { hotels } = await importHotels(['name,lat,lng,stars', 'Inn,1,2,3'], {
      map: [['stars', '']],
    });
    expect(hotels).toMatchObject([{ stars: null }]);
  });
});

describe('ambiguous files', () => {
  const cases = [
    [
      '--currency',
      ['name,lat,lng,minRate', 'Inn,1,2,90'],
      { currency: 'CHF' },
      { currency: 'CHF' },
    ],
    [
      '--rating-scale',
      ['name,lat,lng,avgRating', 'Inn,1,2,8.4'],
      { ratingScale: 10 },
      { externalRatingScale: 10 },
    ],
    [
      '--decimal-separator',
      ['name;lat;lng;currency;minRate', 'Inn;1;2;EUR;1.250'],
      { decimalSeparator: ',' },
      { minRate: 1250 },
    ],
  ];

  it.each(cases)('stop and name %s', async (option, lines) => {
    await expect(importHotels(lines)).rejects.toThrow(new RegExp(`${option}.*\nColumns found`));
  });

  it.each(cases)('are settled by %s', async (_, lines, options, expected) => {
    expect((await importHotels(lines, options)).hotels).toMatchObject([expected]);
  });

  it('are settled by another amount in the file', async () => {
    const { hotels } = await importHotels([
      'name;lat;lng;currency;minRate',
      'Inn;1;2;EUR;1.250',
      'Lodge;1;2;EUR;89,5',
    ]);
    expect(hotels.map(hotel => hotel.minRate)).toEqual([1250, 89.5]);
  });

  it('include one with two columns for a field', async () => {
    await expect(importHotels(['name,lat,lng,name', 'Inn,1,2,Paris'])).rejects.toThrow(
      'Several columns are named "name"',
    );
  });
});

describe('the report', () => {
  it('lists skipped rows with their line and reason', async () => {
    const { report } = await importHotels([
      'id,name,lat,lng',
      'a,Inn,1,2',
      'b,,1,2',
      'c,Inn,0,0',
      'd,Inn,95,2',
      'e,Inn,1',
      'a,Lodge,3,4',
    ]);
    expect(report.skipped.items).toEqual([
      { recordNumber: 3, reason: 'name is missing (id "b")' },
      { recordNumber: 4, reason: 'position 0,0 is no position (id "c")' },
      { recordNumber: 5, reason: 'lat "95" is not within ±90 degrees (id "d")' },
      { recordNumber: 6, reason: 'expected 4 cells, found 3 (id "e")' },
      { recordNumber: 7, reason: 'duplicate of line 2 (id "a")' },
    ]);
  });

  it('finds a duplicate id early in a long first load', async () => {
    const rows = Array.from({ length: 8000 }, (_, index) => `${index},Inn by the river,1,2`);
    const { report, hotels } = await importHotels(['id,name,lat,lng', '0,Lodge,3,4', ...rows]);
    expect([report.added, report.skipped.count, hotels.length]).toEqual([8000, 1, 8000]);
  });

  it('counts every skipped row but lists a thousand', async () => {
    const { report } = await importHotels(['name,lat,lng', ...Array(1500).fill('Inn,0,0')]);
    expect([report.skipped.count, report.skipped.items.length]).toEqual([1500, 1000]);
  });

  it.each([
    ['9,EUR,90,120', 'stars "9"', { stars: null, minRate: 90 }],
    ['3,,90,120', 'no currency', { stars: 3, minRate: null }],
    ['3,EUR,120,90', 'swapped', { minRate: 90, maxRate: 120 }],
  ])('warns about %s and imports the rest of the row', async (cells, reason, expected) => {
    const { report, hotels } = await importHotels([
      'name,lat,lng,stars,currency,minRate,maxRate',
      `Inn,1,2,${cells}`,
    ]);
    expect(report.warnings.items).toEqual([
      { recordNumber: 2, reason: expect.stringContaining(reason) },
    ]);
    expect(hotels).toMatchObject([expected]);
  });

  it('names the photo hosts that are not allowed yet', async () => {
    const { report } = await importHotels(
      ['name,lat,lng,photoUrls', 'Inn,1,2,http://a.example/1.jpg|https://b.example/2.jpg'],
      { photoHosts: ['a.example'] },
    );
    expect(report.advice).toContainEqual(expect.stringMatching(/PHOTO_HOSTS.*: b\.example$/));
  });

  it('names the currencies that have no exchange rate', async () => {
    await importContent('exchange-rates', ['currency,perUsd', 'EUR,0.9']);
    const { report } = await importHotels([
      'name,lat,lng,currency,minRate',
      'A,1,2,EUR,9',
      'B,1,2,USD,9',
      'C,1,2,ZAR,9',
    ]);
    expect(report.advice).toContainEqual(expect.stringContaining('Prices in ZAR cannot'));
  });

  it('counts a dry run without storing it', async () => {
    const { report, hotels } = await importHotels(['name,lat,lng', 'Inn,1,2'], { dryRun: true });
    expect([report.added, hotels.length]).toEqual([1, 0]);
  });
});
