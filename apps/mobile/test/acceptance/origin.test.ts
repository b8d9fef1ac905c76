import { expect, jest, test } from '@jest/globals';
import { buildDeal } from '@nightpin/dev/fake/factories';
import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { allowLocation, createFix, denyLocation, locationModule } from '../support/deviceLocation';
import { advanceTime, launchApp, USER_POSITION } from '../support/launchApp';
import { createTestBackend } from '../support/testBackend';
import { fillField, openTab, pressButton } from '../support/userActions';

const TOKYO = { lat: 35.68, lng: 139.69 };

async function changeAppState(status: AppStateStatus) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
  act(() => listener?.(status));
  await advanceTime();
}

/** Returns to the app about 100 m away, and waits for the requests that the new fix causes. */
async function moveUser() {
  allowLocation({ ...USER_POSITION, lat: USER_POSITION.lat + 0.001 });
  await changeAppState('active');
  await advanceTime();
}

/** Keeps the next fix pending, and returns the function that delivers it. */
function deferFix() {
  let resolveFix: (fix: ReturnType<typeof createFix>) => void;
  locationModule.getCurrentPositionAsync.mockReturnValue(
    new Promise(resolve => (resolveFix = resolve)),
  );
  return async () => {
    resolveFix(createFix(USER_POSITION));
    await advanceTime();
  };
}

async function openDeals() {
  await launchApp(createTestBackend({ deals: [buildDeal({ id: '1' })] }).createApi());
  await openTab('Deals');
}

async function openDirections(hotelId: string, backend = createTestBackend()) {
  await launchApp(backend.createApi(), {
    link: `nightpin://hotel/${hotelId}/directions`,
  });
}

test('Deals waits for the first fix instead of asking for a city', async () => {
  locationModule.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  await openDeals();

  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  expect(screen.queryByText('Pick a city')).toBeNull();
});

test('Deals notices a permission that was given in the system settings', async () => {
  denyLocation();
  await openDeals();

  allowLocation(USER_POSITION);
  await changeAppState('active');

  expect(await screen.findByTestId('deal-card')).toBeOnTheScreen();
});

test('returning to the Deals tab takes a new fix', async () => {
  await openDeals();
  await openTab('Favourites');

  allowLocation(TOKYO);
  await openTab('Deals');

  expect(screen.queryByTestId('deal-card')).toBeNull();
});

test('returning to the app on Deals takes a new fix', async () => {
  await openDeals();
  await changeAppState('background');

  allowLocation(TOKYO);
  await changeAppState('active');

  expect(screen.queryByTestId('deal-card')).toBeNull();
});

test("declining the system's location dialog does not open it again", async () => {
  locationModule.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are off'));
  await openDeals();

  await changeAppState('active');

  expect(locationModule.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
});

test('a refresh opens no system dialog', async () => {
  await openDeals();

  expect(locationModule.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(locationModule.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('a late fix does not replace a city that was picked meanwhile', async () => {
  await openDeals();
  await pressButton('Change');
  const deliverFix = deferFix();
  await pressButton('Use my location');

  await fillField('Search for a city', 'Paris');
  await pressButton(/^Paris/);
  await deliverFix();

  expect(screen.getByText(/of Paris$/)).toBeOnTheScreen();
});

test('cancelling the city picker returns to the deals', async () => {
  await openDeals();

  await pressButton('Change');
  await pressButton('Cancel');

  expect(screen.getByTestId('deal-card')).toBeOnTheScreen();
});

test('a second fix a few metres away does not load the deals again', async () => {
  const backend = createTestBackend();
  await launchApp(backend.createApi());

  allowLocation({ ...USER_POSITION, lat: USER_POSITION.lat + 0.00005 });
  await openTab('Deals');

  expect(backend.calls.filter(name => name === 'listDeals')).toHaveLength(1);
});

test.each([
  ['Walking', '400 m', '1'],
  ['Driving', '9 km', '4'],
])('Directions opens on %s for a hotel %s away', async (mode, _distance, hotelId) => {
  await openDirections(hotelId);

  expect(await screen.findByRole('button', { name: mode })).toBeSelected();
});

test('Directions asks a user in another country for a start', async () => {
  allowLocation(TOKYO);

  await openDirections('1');

  expect(await screen.findByText('Where do you start?')).toBeOnTheScreen();
});

test('a user in another country can still start from their own position', async () => {
  allowLocation({ lat: 41.9, lng: 12.5 });
  await openDirections('1');

  await pressButton('Use my location');

  expect(screen.getByText('From: Your location')).toBeOnTheScreen();
});

test('Directions keeps its route when the user moves without a signal', async () => {
  const backend = createTestBackend();
  await openDirections('1', backend);

  backend.setModes({ isOffline: true });
  await moveUser();

  expect(screen.getByText('Offline — showing saved results')).toBeOnTheScreen();
  expect(screen.getByTestId('route-summary')).toBeOnTheScreen();
});

test("Directions does not show one mode's route for the other", async () => {
  const backend = createTestBackend();
  await openDirections('1', backend);

  backend.setModes({ isOffline: true });
  await pressButton('Driving');

  expect(screen.getByText('Directions unavailable')).toBeOnTheScreen();
});

test('Directions drops its route when the server has none from the new position', async () => {
  const backend = createTestBackend();
  await openDirections('1', backend);

  backend.setModes({ error: { code: 'route_no_path', message: 'No route.' } });
  await moveUser();

  expect(screen.getByText('Directions unavailable')).toBeOnTheScreen();
});
