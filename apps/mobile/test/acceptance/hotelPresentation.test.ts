import { expect, jest, test } from '@jest/globals';
import { buildDeal, buildHotel, buildPhoto } from '@nightpin/dev/fake/factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchApp } from '../support/launchApp';
import { listMarkerIds, startMap } from '../support/nativeMap';
import { createTestBackend, HOTEL_LINK } from '../support/testBackend';
import { fillField, pressButton } from '../support/userActions';

const HOTEL = buildHotel({ id: '1', photoUrls: [] });

test("the Map credits the catalogue's sources", async () => {
  const api = createTestBackend().createApi();
  const serviceInfo = { ...(await api.getServiceInfo()), credits: ['© OpenStreetMap (ODbL)'] };
  jest.spyOn(api, 'getServiceInfo').mockResolvedValue(serviceInfo);

  await launchApp(api);

  expect(await screen.findByText('Data: © OpenStreetMap')).toBeOnTheScreen();
});

test('a currency chosen in the filter reprices the results', async () => {
  await launchApp(createTestBackend({ hotels: [HOTEL] }).createApi());

  await pressButton(/^Change the currency/);
  await pressButton('GBP');
  await pressButton('List');

  expect(screen.getByTestId('hotel-row')).toHaveTextContent(/≈£\d+/);
});

test('the search bar names a destination while its hotels load', async () => {
  const api = createTestBackend({ hotels: [HOTEL] }).createApi();
  await launchApp(api);
  jest.spyOn(api, 'searchHotels').mockReturnValue(new Promise(() => {}));

  await pressButton(/^Search:/);
  await fillField('City, place or hotel', 'Paris');
  await pressButton(/^Paris/);

  expect(screen.getByRole('button', { name: 'Search: Paris' })).toBeOnTheScreen();
});

test("a row shows its deal's rate", async () => {
  await launchApp(createTestBackend({ deals: [buildDeal({ id: '1' })] }).createApi());

  await pressButton('List');

  expect(screen.getByText('20% off: $80')).toBeOnTheScreen();
});

test('pulling the List down repeats the search', async () => {
  const backend = createTestBackend({ hotels: [HOTEL] });
  await launchApp(backend.createApi());
  await pressButton('List');

  fireEvent(screen.getByTestId('hotel-row'), 'refresh');
  await advanceTime();

  expect(backend.calls.filter(name => name === 'searchHotels')).toHaveLength(2);
});

test("a hotel without catalogue photos has travellers' photos as its cover", async () => {
  const items = [buildPhoto({ id: '1' }), buildPhoto({ id: '2' })];

  await launchApp(createTestBackend({ hotels: [HOTEL], items }).createApi(), { link: HOTEL_LINK });

  expect(await screen.findByText('1 / 2')).toBeOnTheScreen();
});

test("a hotel's small map opens full screen, with the hotel on it", async () => {
  await launchApp(createTestBackend({ hotels: [HOTEL] }).createApi(), { link: HOTEL_LINK });

  await pressButton('Enlarge the map');
  await startMap();

  expect(listMarkerIds()).toEqual(['destination']);
});

test('a comparison shows the available hotels and says that one is missing', async () => {
  await launchApp(createTestBackend().createApi(), { link: 'nightpin://compare?ids=1,2,99' });

  expect(await screen.findByText('1 hotel could not be loaded')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Auberge Nord' })).toBeOnTheScreen();
});
