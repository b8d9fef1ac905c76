import { beforeEach, describe, expect, it } from 'vitest';
import { insertHotel } from '../../support/catalogueFactories';
import { setUpImportDatabase } from '../../support/importDatabase';

const { getDatabase, importContent, listRows } = setUpImportDatabase();

let hotel;
beforeEach(async () => {
  hotel = await insertHotel(getDatabase().db, {
    source: 'nightpin',
    sourceId: 'h1',
    currency: 'EUR',
  });
});

describe('rates', () => {
  const SUITE = 'h1,Suite,250,EUR,2027-01-01,2027-03-31';
  const importRates = (rows, options?) =>
    importContent(
      'rates',
      ['hotelId,roomType,nightlyRate,currency,validFrom,validTo', ...rows],
      options,
    );

  it('belong to the hotel with that id in the same source', async () => {
    await importRates([SUITE]);
    expect(
      await listRows('roomRates', { validFrom: '2027-01-01', validTo: '2027-03-31' }),
    ).toMatchObject([{ hotelId: hotel.id, roomType: 'Suite', nightlyRate: 250, currency: 'EUR' }]);
  });

  it("are skipped when their hotel is another source's", async () => {
    const report = await importRates([SUITE], { source: 'other' });
    expect(report.skipped.items).toEqual([
      { recordNumber: 2, reason: 'hotelId "h1" is not a hotel of --source other' },
    ]);
  });

  it('are skipped when they end before they start', async () => {
    const report = await importRates(['h1,Suite,250,EUR,2027-03-31,2027-01-01']);
    expect(report.skipped.items[0].reason).toContain('before validFrom');
  });

  it('are updated, not repeated, when the price changes', async () => {
    await importRates([SUITE]);
    await importRates([SUITE.replace('250', '275')]);
    expect(await listRows('roomRates')).toMatchObject([{ nightlyRate: 275 }]);
  });

  it('are deleted by --replace when they are missing', async () => {
    await importRates([SUITE, SUITE.replace('Suite', 'Double')]);
    await importRates([SUITE], { replace: true });
    expect(await listRows('roomRates')).toMatchObject([{ roomType: 'Suite' }]);
  });

  it('are kept by --replace when their row names an unknown hotel', async () => {
    const options = { replace: true, map: [['id', 'roomType']] };
    const double = SUITE.replace('Suite', 'Double');
    await importRates([SUITE, double], options);
    await importRates([SUITE, double.replace('h1', 'typo')], options);
    expect(await listRows('roomRates')).toHaveLength(2);
  });

  describe('dated 03/04/2027', () => {
    const AMBIGUOUS = 'h1,Suite,250,EUR,03/04/2027,05/06/2027';

    it('stop the import with the line, the value and the option', async () => {
      await expect(importRates([SUITE, AMBIGUOUS])).rejects.toThrow(
        /line 3: validFrom "03\/04\/2027".*--date-order/,
      );
      expect(await listRows('roomRates')).toEqual([]);
    });

    it('follow --date-order', async () => {
      await importRates([AMBIGUOUS], { dateOrder: 'mdy' });
      expect(await listRows('roomRates', { validFrom: '2027-03-04' })).toHaveLength(1);
    });

    it('follow an unambiguous date thousands of rows later', async () => {
      await importRates([...Array(4000).fill(AMBIGUOUS), 'h1,Double,90,EUR,01/01/2027,25/12/2027']);
      expect(await listRows('roomRates', { validFrom: '2027-04-03' })).toHaveLength(1);
    });
  });
});

describe('deals', () => {
  const DEAL = {
    hotelId: 'h1',
    title: 'Winter offer',
    discountPct: '20%',
    dealRate: 80,
    interests: 'City|budget',
    startsAt: '2027-01-01',
    endsAt: '2027-02-01T12:00:00+01:00',
  };
  const importDeal = values => importContent('deals', JSON.stringify([{ ...DEAL, ...values }]));

  it('are stored, and active by default', async () => {
    await importDeal({});
    expect(await listRows('deals')).toMatchObject([
      {
        hotelId: hotel.id,
        discountPct: 20,
        dealRate: 80,
        interests: ['city', 'budget'],
        startsAt: new Date('2027-01-01T00:00:00Z'),
        endsAt: new Date('2027-02-01T11:00:00Z'),
        active: true,
      },
    ]);
  });

  it.each([
    ['€80', 1],
    ['$80', 0],
  ])('at %s for a hotel in euros add %i', async (dealRate, added) => {
    expect(await importDeal({ dealRate })).toMatchObject({ added });
  });

  it('are reported when their hotel has no currency', async () => {
    await importContent('hotels', ['id,name,lat,lng', 'h2,Inn,1,2']);
    expect((await importDeal({ hotelId: 'h2' })).advice).toEqual([
      expect.stringContaining('1 of the deals show no price'),
    ]);
  });

  it.each([{ hotelId: 'typo' }, { dealRate: '$80' }])(
    'are kept by --replace when their row is skipped for %j',
    async faultyValues => {
      const [first, second] = [
        { ...DEAL, id: 'd1' },
        { ...DEAL, id: 'd2' },
      ];
      await importContent('deals', JSON.stringify([first, second]));
      const content = JSON.stringify([first, { ...second, ...faultyValues }]);
      await importContent('deals', content, { replace: true });
      expect(await listRows('deals')).toHaveLength(2);
    },
  );

  it('can be inactive', async () => {
    await importDeal({ active: false });
    expect(await listRows('deals')).toMatchObject([{ active: false }]);
  });

  it.each([
    ['discountPct', 95],
    ['interests', 'skiing'],
    ['endsAt', '2027-01-01'],
    ['active', 'perhaps'],
    ['currency', 'USD'],
  ])('are skipped for %s %s', async (field, value) => {
    const report = await importDeal({ [field]: value });
    expect(report.skipped.items).toEqual([
      { recordNumber: 1, reason: expect.stringContaining(field) },
    ]);
  });
});

describe('exchange rates', () => {
  it('are read per US dollar', async () => {
    await importContent('exchange-rates', ['currency,perUsd', 'CAD,1.365', 'JPY,150']);
    expect(await listRows('exchangeRates')).toEqual([
      { currency: 'CAD', perUsd: 1.365 },
      { currency: 'JPY', perUsd: 150 },
    ]);
  });

  it("are converted from the European Central Bank's rates per euro", async () => {
    await importContent('exchange-rates', [
      '<gesmes:Envelope xmlns:gesmes="urn:example"><Cube><Cube time="2027-01-08">',
      '<Cube currency="USD" rate="1.25"/><Cube currency="JPY" rate="200"/>',
      '</Cube></Cube></gesmes:Envelope>',
    ]);
    expect(await listRows('exchangeRates')).toEqual([
      { currency: 'EUR', perUsd: 0.8 },
      { currency: 'JPY', perUsd: 160 },
      { currency: 'USD', perUsd: 1 },
    ]);
  });

  it('are kept by --replace when their row is faulty', async () => {
    await importContent('exchange-rates', ['currency,perUsd', 'EUR,0.8', 'JPY,150']);
    await importContent('exchange-rates', ['currency,perUsd', 'EUR,0.8', 'jpy,n/a'], {
      replace: true,
    });
    expect(await listRows('exchangeRates', { currency: 'JPY' })).toMatchObject([{ perUsd: 150 }]);
  });

  it('are refused when their base is not the dollar', async () => {
    await expect(
      importContent('exchange-rates', ['currency,perUsd', 'EUR,1', 'USD,1.16']),
    ).rejects.toThrow('another base');
  });
});
