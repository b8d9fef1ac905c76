import { expect, it } from 'vitest';
import { setUpImportDatabase } from '../../support/importDatabase';
import { encodeOsmPbf } from '../../support/osmPbf';

const { importContent, listRows } = setUpImportDatabase();

const OSM_EXTRACT = encodeOsmPbf({
  nodes: [
    { lat: 43, lng: 7 },
    { lat: 43, lng: 7.5 },
    { lat: 43.5, lng: 7.5 },
  ],
  ways: [
    {
      tourism: 'guest_house',
      name: 'Villa Rose',
      stars: '3S',
      internet_access: 'wlan',
      bar: 'no',
      'addr:street': 'Rue Haute',
      'contact:housenumber': '4',
    },
    { tourism: 'museum', name: 'Sea Museum' },
    { amenity: 'restaurant', name: 'Chez Paul' },
    { highway: 'residential', name: 'Rue Haute' },
  ].map(tags => ({ nodeIndexes: [0, 1, 2, 0], tags })),
});

it("reads Expedia's feed", async () => {
  await importContent('hotels', [
    'EANHotelID|Name|Address1|Address2|City|Latitude|Longitude|PropertyCurrency|StarRating|HighRate|LowRate|CheckInTime',
    '7|Granite Inn|1 Elm St||Concord|43.2|-71.5|USD|2.5|189|161|3 PM',
  ]);
  expect(await listRows('hotels')).toMatchObject([
    {
      source: 'expedia',
      sourceId: '7',
      address: '1 Elm St, Concord',
      stars: 2,
      minRate: 161,
      maxRate: 189,
      checkIn: '3 PM',
    },
  ]);
});

it("reads Booking.com's feed", async () => {
  await importContent('hotels', [
    'id\tname\tcity_hotel\tcc1\tclass\tcurrencycode\tminrate\tlongitude\tlatitude\treview_score\t',
    '7\tDune Camp\tMerzouga\tma\t0.0\tEUR\t60\t-4\t31\t8.6',
  ]);
  expect(await listRows('hotels')).toMatchObject([
    {
      source: 'booking',
      lat: 31,
      stars: null,
      minRate: 60,
      externalRating: 8.6,
      externalRatingScale: 10,
      externalRatingSource: 'Booking.com',
    },
  ]);
});

it("reads Booking.com's placeholder score as no rating", async () => {
  await importContent('hotels', [
    'id\tname\tcity_hotel\tcc1\tlongitude\tlatitude\treview_score\treview_nr',
    '7\tDune Camp\tMerzouga\tma\t-4\t31\t1\t1',
  ]);
  expect(await listRows('hotels')).toMatchObject([{ externalRating: null }]);
});

it("reads Agoda's feed", async () => {
  const photos = { photo1: 'http://a.example/1.jpg', photo2: '', photo3: 'http://a.example/3.jpg' };
  const hotel = {
    hotel_id: 7,
    hotel_name: 'Palm Bay',
    countryisocode: 'TH',
    latitude: 12,
    longitude: 101,
    rates_from: 66,
    rates_currency: 'USD',
  };
  await importContent('hotels', JSON.stringify([{ ...hotel, ...photos }]));
  expect(await listRows('hotels')).toMatchObject([
    { source: 'agoda', sourceId: '7', minRate: 66, photoUrls: [photos.photo1, photos.photo3] },
  ]);
});

it("reads an extract's lodgings, with a building's centre as its position", async () => {
  await importContent('hotels', OSM_EXTRACT);
  expect(await listRows('hotels')).toMatchObject([
    {
      sourceId: 'way/1',
      name: 'Villa Rose',
      lat: 43.25,
      lng: 7.25,
      stars: 3,
      facilities: ['wifi'],
      address: '4 Rue Haute',
    },
  ]);
});

it("reads an extract's sights and restaurants", async () => {
  await importContent('places', OSM_EXTRACT);
  expect(await listRows('places')).toMatchObject([
    { name: 'Sea Museum', kind: 'sight' },
    { name: 'Chez Paul', kind: 'restaurant' },
  ]);
});

it("skips an Overpass export's features that are not lodgings", async () => {
  const report = await importContent('hotels', [
    '@id,@lat,@lon,name,tourism',
    'node/1,43,7,Sea Museum,museum',
  ]);
  expect(report.skipped.items[0].reason).toContain('does not have tourism=hotel');
});

it("stores a layout's credit under the operator's source name", async () => {
  await importContent('hotels', OSM_EXTRACT, { source: 'riviera' });
  expect(await listRows('sources')).toEqual([
    { name: 'riviera', credit: '© OpenStreetMap contributors (ODbL)' },
  ]);
});

it('keeps a credit through a reload without --credit', async () => {
  const lines = ['name,lat,lng', 'Inn,1,2'];
  await importContent('hotels', lines, { credit: 'Tourist board' });
  await importContent('hotels', lines);
  expect(await listRows('sources')).toEqual([{ name: 'nightpin', credit: 'Tourist board' }]);
});
