import { expect, test } from '@jest/globals';
import { buildCity, buildHotel } from '@nightpin/dev/fake/factories';
import { screen } from '@testing-library/react-native';
import { createFix, locationModule } from '../support/deviceLocation';
import { advanceTime, launchApp, openLink, USER_POSITION } from '../support/launchApp';
import {
  emitMapEvent,
  finishMapAnimation,
  getMapRegion,
  listMarkerIds,
  listRenderedMarkerIds,
  renderMarker,
  startMap,
} from '../support/nativeMap';
import { createTestBackend } from '../support/testBackend';
import { adjustSlider, pressButton } from '../support/userActions';

async function launchOnMap(backend = createTestBackend()) {
  await launchApp(backend.createApi());
  await startMap();
  finishMapAnimation();
  await advanceTime();
  return backend;
}

test('check 1: a fresh install centres the map on the user and shows price pins', async () => {
  await launchOnMap();

  const { latitude, longitude, latitudeDelta } = getMapRegion();
  expect(longitude).toBeCloseTo(USER_POSITION.lng);
  // The user is at the centre of what the search bar and the taller filter card leave uncovered.
  expect(Math.abs(latitude - USER_POSITION.lat) / latitudeDelta).toBeLessThan(0.15);
  expect(listMarkerIds()).toEqual(['1', '2', '3', '4', '5', 'user']);
  expect(screen.getByLabelText('Auberge Nord, $25')).toHaveTextContent('$25');
});

test('check 2: the 4 and 5 star chips leave only those pins, without a call', async () => {
  const backend = await launchOnMap();
  const callCount = backend.calls.length;

  await pressButton('4 stars');
  await pressButton('5 stars');

  expect(listMarkerIds()).toEqual(['4', '5', 'user']);
  expect(backend.calls).toHaveLength(callCount);
});

test('check 3: the List holds the hotels that overlap 50–120, cheapest first', async () => {
  await launchOnMap();
  adjustSlider('Lowest price', 5);
  adjustSlider('Highest price', -30);

  await pressButton('List');
  await pressButton('Price');

  expect(screen.getByText(/^\$50 – \$120/)).toBeOnTheScreen();
  const rows = screen.getAllByTestId('hotel-row');
  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveTextContent(/Petit Louvre.*\$35/);
  expect(rows[1]).toHaveTextContent(/Le Marais.*\$90/);
  expect(rows[2]).toHaveTextContent(/Villa Seine.*\$120/);
});

test('a price keeps its label beside a hotel without a rate', async () => {
  const hotels = [
    buildHotel({ id: '1', name: 'Le Marais', minRate: null, maxRate: null }),
    buildHotel({ id: '2', name: 'Villa Seine', minRate: 120, maxRate: 260 }),
  ];

  await launchOnMap(createTestBackend({ hotels }));

  expect(screen.getByLabelText('Villa Seine, $120')).toHaveTextContent('$120');
});

test('a filter change renders only the pins that it adds', async () => {
  await launchOnMap();
  await pressButton('1 star');
  renderMarker.mockClear();

  await pressButton('5 stars');

  expect(listRenderedMarkerIds()).toEqual(['5']);
});

test('a pin opens the preview, and the preview opens the hotel', async () => {
  await launchOnMap();

  emitMapEvent('markerPress', { action: 'marker-press', id: '1' });
  await advanceTime();
  await pressButton('Le Marais');

  expect(screen.getByText('A small hotel on a quiet street.')).toBeOnTheScreen();
});

test('a pan offers "Search this area" and makes no call', async () => {
  const backend = await launchOnMap();
  const callCount = backend.calls.length;
  const region = { latitude: 48.9, longitude: 2.4, latitudeDelta: 0.04, longitudeDelta: 0.03 };

  emitMapEvent('panDrag');
  emitMapEvent('regionChangeComplete', { region, isGesture: false });
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Search this area' })).toBeOnTheScreen();
  expect(backend.calls).toHaveLength(callCount);
});

test('a late location fix does not move the map away from "Hotels here"', async () => {
  const rome = { lat: 41.9, lng: 12.5 };
  const fixDelayMs = 6_000;
  const backend = createTestBackend({
    cities: [buildCity({ id: '1', name: 'Rome', ...rome })],
    hotels: [buildHotel({ id: '1', ...rome })],
  });
  locationModule.getCurrentPositionAsync.mockImplementation(
    () => new Promise(resolve => setTimeout(() => resolve(createFix(USER_POSITION)), fixDelayMs)),
  );
  await launchOnMap(backend);

  await openLink('nightpin://city/1');
  await pressButton('Hotels here');
  await advanceTime(fixDelayMs);

  expect(locationModule.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
  expect(getMapRegion().longitude).toBeCloseTo(rome.lng);
});
