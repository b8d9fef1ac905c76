import { describe, expect, it } from 'vitest';
import { setUpImportDatabase } from '../../support/importDatabase';

const { importContent, listRows } = setUpImportDatabase();

const [INN, LODGE, MANOR] = ['1,Inn,10,10', '2,Lodge,20,20', '3,Manor,30,30'];

function importRows(rows, options?) {
  return importContent('hotels', ['id,name,lat,lng', ...rows], options);
}

/** Imports the first hotel with extra columns, and returns it as stored. */
async function importInn(values, options?) {
  const lines = [`id,name,lat,lng,${Object.keys(values)}`, `${INN},${Object.values(values)}`];
  await importContent('hotels', lines, options);
  return (await listRows('hotels'))[0];
}

async function listNames(filter) {
  return (await listRows('hotels', filter)).map(hotel => hotel.name);
}

describe('a reload', () => {
  it('counts added, changed and unchanged rows', async () => {
    await importRows([INN, LODGE]);
    expect(await importRows([INN, '2,New Lodge,20,20', MANOR])).toMatchObject({
      added: 1,
      changed: 1,
      unchanged: 1,
    });
  });

  it('leaves unchanged rows exactly as they were', async () => {
    await importRows([INN, LODGE]);
    const hotels = await listRows('hotels');
    await importRows([LODGE, INN]);
    expect(await listRows('hotels')).toEqual(hotels);
  });

  it('keeps the id of a changed row', async () => {
    const { id } = await importInn({ stars: 3 });
    expect(await importInn({ stars: 4 })).toMatchObject({ id, stars: 4 });
  });

  it('keeps a value whose column the file lacks', async () => {
    await importInn({ stars: 3, tips: 'Go early' });
    expect(await importInn({ phone: '123' })).toMatchObject({
      stars: 3,
      tips: ['Go early'],
      phone: '123',
    });
  });

  it("keeps a rating's scale and source when the file has only the rating", async () => {
    await importInn({ avgRating: 5.2, ratingScale: 10, ratingSource: 'Roamwise' });
    expect(await importInn({ avgRating: 4.8 })).toMatchObject({
      externalRating: 4.8,
      externalRatingScale: 10,
      externalRatingSource: 'Roamwise',
    });
  });

  it("keeps the operator's credit over the layout's", async () => {
    const lines = ['EANHotelID|Name|Latitude|Longitude', '1|Inn|10|10'];
    await importContent('hotels', lines, { credit: 'Expedia Group' });
    await importContent('hotels', lines);
    expect(await listRows('sources')).toEqual([{ name: 'expedia', credit: 'Expedia Group' }]);
  });

  it('does not make servers reload when nothing has changed', async () => {
    await importRows([INN]);
    const version = await listRows('catalogueVersion');
    await importRows([INN]);
    expect(await listRows('catalogueVersion')).toEqual(version);
  });

  it('erases a value whose cell is empty', async () => {
    await importInn({ stars: 3 });
    expect(await importInn({ stars: '' })).toMatchObject({ stars: null });
  });

  it('does not relabel stored rates with --currency', async () => {
    await importInn({ currency: 'JPY', minRate: 9000 });
    expect(await importInn({ stars: 3 }, { currency: 'EUR' })).toMatchObject({
      currency: 'JPY',
      minRate: 9000,
    });
  });

  it.each([
    ['keeps', { currency: 'EUR', minRate: 100 }, 150],
    ['drops', { currency: 'EUR', minRate: 200 }, null],
    ['drops', { currency: 'GBP', minRate: 100 }, null],
    ['keeps', { currency: 'EUR' }, 150],
    ['drops', { currency: 'GBP' }, null],
  ])('%s a stored maxRate of EUR 150 for %j', async (_, values, maxRate) => {
    await importInn({ currency: 'EUR', minRate: 90, maxRate: 150 });
    expect(await importInn(values)).toMatchObject({ ...values, maxRate });
  });
});

describe('rows without ids', () => {
  const importWithoutIds = (...rows) => importContent('hotels', ['name,lat,lng', ...rows]);

  it('keep their identity in any order', async () => {
    await importWithoutIds('Ibis,48.85,2.35', 'Ibis,45.76,4.83');
    expect(await importWithoutIds('Ibis,45.76,4.83', 'Ibis,48.85,2.35')).toMatchObject({
      unchanged: 2,
    });
  });

  it('keep their identity when the position is corrected', async () => {
    await importWithoutIds('Ibis,48.85,2.35');
    await importWithoutIds('Ibis,48.8505,2.35');
    expect(await importWithoutIds('Ibis,48.8505,2.35')).toMatchObject({ unchanged: 1 });
    expect(await listRows('hotels')).toMatchObject([{ lat: 48.8505 }]);
  });

  it('keep their identity when a later file gives them ids', async () => {
    await importWithoutIds('Ibis,48.85,2.35');
    const [{ id }] = await listRows('hotels');
    await importRows(['h1,Ibis,48.85,2.35']);
    expect(await listRows('hotels')).toMatchObject([{ id, sourceId: 'h1' }]);
  });

  it('do not make two namesakes with ids one hotel', async () => {
    await importRows([',Lodge,20,20', 'h1,Ibis,48.85,2.35']);
    expect(await importRows(['h2,Ibis,48.85,2.35'])).toMatchObject({ added: 1 });
  });

  it('do not take over a distant namesake', async () => {
    await importWithoutIds('Ibis,48.85,2.35');
    expect(await importWithoutIds('Ibis,48.86,2.35')).toMatchObject({ added: 1 });
  });
});

describe('sources', () => {
  const otherVendorRows = ['1,Palace,40,40', '2,Resort,50,50'];

  it('have their own ids', async () => {
    await importRows([INN, LODGE]);
    expect(await importRows(otherVendorRows, { source: 'other' })).toMatchObject({ added: 2 });
  });

  it('refuse a file that renames and moves most shared ids', async () => {
    await importRows([INN, LODGE, MANOR]);
    await expect(importRows([...otherVendorRows, MANOR])).rejects.toThrow(/2 of the 3 .* --source/);
    expect(await listNames({})).toEqual(['Inn', 'Lodge', 'Manor']);
  });
});

describe('--replace', () => {
  const replace = true;

  it("retires only its own source's missing hotels", async () => {
    await importRows([INN, LODGE, MANOR]);
    await importRows(['9,Palace,40,40'], { source: 'other' });
    expect(await importRows([INN, LODGE], { replace })).toMatchObject({ removed: 1 });
    expect(await listNames({ retired: true })).toEqual(['Manor']);
  });

  it('brings a returning hotel back with its id', async () => {
    await importRows([INN, LODGE, MANOR]);
    const [{ id }] = await listRows('hotels', { name: 'Manor' });
    await importRows([INN, LODGE], { replace });
    await importRows([MANOR]);
    expect(await listRows('hotels', { name: 'Manor' })).toMatchObject([{ id, retired: false }]);
  });

  it.each(['3', '3.0'])('does not retire a hotel whose faulty row has id %j', async id => {
    await importRows([INN, LODGE, MANOR]);
    await importRows([INN, LODGE, `${id},Manor,0,0`], { replace });
    expect(await listNames({ retired: true })).toEqual([]);
  });

  it.each([
    ['has under half of the rows', [INN]],
    ['ends within a row', [INN, LODGE, '3,Man']],
    ['has only its header', []],
  ])('refuses a file that %s', async (_, rows) => {
    await importRows([INN, LODGE, MANOR]);
    await expect(importRows(rows, { replace })).rejects.toThrow('looks truncated');
  });

  it('refuses to lose over a fifth of a large source', async () => {
    const rows = Array.from({ length: 600 }, (_, index) => `${index},Inn,10,10`);
    await importRows(rows);
    await expect(importRows(rows.slice(0, 479), { replace })).rejects.toThrow('looks truncated');
  });

  it('accepts a much shorter file with --force', async () => {
    await importRows([INN, LODGE, MANOR]);
    await importRows([INN], { replace, force: true });
    expect(await listNames({ retired: false })).toEqual(['Inn']);
  });
});

describe('a reload finds the city', () => {
  async function importCity() {
    await importContent('cities', ['id,name,country,lat,lng', '7,Oasis,TD,20,20']);
    return (await listRows('cities', { name: 'Oasis' }))[0];
  }

  it('of a new row', async () => {
    const city = await importCity();
    await importRows([INN]);
    await importRows([INN, LODGE]);
    expect(await listNames({ cityId: city.id })).toEqual(['Lodge']);
  });

  it('of a moved row', async () => {
    const city = await importCity();
    await importRows([INN]);
    await importRows(['1,Inn,20,20']);
    expect(await listNames({ cityId: city.id })).toEqual(['Inn']);
  });

  it('of a row that was stored before its city', async () => {
    await importRows([LODGE]);
    const city = await importCity();
    await importRows([LODGE]);
    expect(await listNames({ cityId: city.id })).toEqual(['Lodge']);
  });

  it('of an unmoved row unchanged', async () => {
    await importCity();
    await importRows([LODGE]);
    expect(await importRows([LODGE])).toMatchObject({ unchanged: 1, advice: [] });
  });
});
