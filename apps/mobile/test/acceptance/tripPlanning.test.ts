import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { buildDeal, buildReview } from '@nightpin/dev/fake/factories';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { denyLocation } from '../support/deviceLocation';
import { advanceTime, launchApp, PUBLIC_URL, quitApp } from '../support/launchApp';
import {
  animateToRegion,
  emitMapEvent,
  getMapRegion,
  listMarkerIds,
  startMap,
} from '../support/nativeMap';
import { nativeModules } from '../support/nativeModules';
import { createTestBackend, HOTEL_LINK } from '../support/testBackend';
import { openHotel, openTab, pressButton } from '../support/userActions';

test("check 4: a guest's favourite is in Favourites after a restart", async () => {
  const backend = createTestBackend();
  await launchApp(backend.createApi(), { link: HOTEL_LINK });

  await pressButton('Save Le Marais to favourites');
  await quitApp();
  await launchApp(backend.createApi());
  await openTab('Favourites');

  expect(screen.getByTestId('hotel-row')).toHaveTextContent(/Le Marais/);
});

test('saving a favourite gives a haptic tap', async () => {
  await launchApp(createTestBackend().createApi(), { link: HOTEL_LINK });

  await pressButton('Save Le Marais to favourites');

  expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenCalledTimes(1);
});

test('check 7: walking directions show a route line, a duration and a distance', async () => {
  await launchApp(createTestBackend().createApi(), { link: HOTEL_LINK });

  await pressButton('Directions');
  await pressButton('Walking');
  await startMap();

  expect(screen.getByRole('button', { name: 'Walking' })).toBeSelected();
  expect(screen.getByTestId('route-line').props.coordinates.length).toBeGreaterThan(1);
  expect(screen.getByTestId('route-summary')).toHaveTextContent(/^\d+ min[\d.,]+ (m|km|ft|mi)$/);
});

describe('after a resize', () => {
  beforeEach(async () => {
    await launchApp(createTestBackend().createApi(), { link: `${HOTEL_LINK}/directions` });
    await startMap();
    await advanceTime();
    animateToRegion.mockClear();
  });

  function resizeMap() {
    const nativeEvent = { layout: { x: 0, y: 0, width: 200, height: 300 } };
    fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent });
    fireEvent(screen.getByTestId('fitted-map'), 'layout', { nativeEvent });
  }

  test('the route map fits the route again', () => {
    resizeMap();

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  test('a route map that the user has moved stays where it is', () => {
    emitMapEvent('panDrag');

    resizeMap();

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('a moved route map keeps its area in the wide layout', async () => {
    const region = { latitude: 41.9, longitude: 12.5, latitudeDelta: 0.04, longitudeDelta: 0.03 };
    emitMapEvent('panDrag');
    emitMapEvent('regionChangeComplete', { region });

    const dimensions = { width: 844, height: 390, scale: 3, fontScale: 1 };
    act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
    await advanceTime();
    await startMap();

    expect(getMapRegion().longitude).toBeCloseTo(region.longitude);
  });
});

test('a routing failure offers the system maps app', async () => {
  const backend = createTestBackend();
  backend.setModes({
    error: { code: 'unavailable', message: 'No route.', callNames: ['getRoute'] },
  });
  await launchApp(backend.createApi(), { link: HOTEL_LINK });

  await pressButton('Directions');
  await pressButton('Open in maps app');

  expect(screen.getByText('Directions unavailable')).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('daddr=48.853,2.3522'));
});

test('a failed route can be requested again', async () => {
  const backend = createTestBackend();
  backend.setModes({ error: { code: 'unavailable', message: 'Busy.', callNames: ['getRoute'] } });
  await launchApp(backend.createApi(), { link: `${HOTEL_LINK}/directions` });
  await screen.findByText('Directions unavailable');

  backend.setModes({ error: null });
  await pressButton('Try again');

  expect(screen.getByTestId('route-summary')).toBeOnTheScreen();
});

test('check 8: an offline start shows the saved results and disables Write review', async () => {
  const backend = createTestBackend();
  await launchApp(backend.createApi());
  await openHotel('Le Marais');
  await quitApp();

  backend.setModes({ isOffline: true });
  await launchApp(backend.createApi());
  await startMap();

  expect(screen.getByText('Offline — showing saved results')).toBeOnTheScreen();
  expect(listMarkerIds()).toEqual(expect.arrayContaining(['1', '2', '3', '4', '5']));
  await openHotel('Le Marais');
  expect(screen.getByRole('button', { name: 'Write review' })).toBeDisabled();
});

test('a device without a network has the offline banner before any call fails', async () => {
  jest.mocked(NetInfo.fetch).mockResolvedValueOnce({ isConnected: false } as NetInfoState);
  const backend = createTestBackend();
  backend.setModes({ delayMs: 10_000 });

  await launchApp(backend.createApi());

  expect(screen.getByText('Offline — showing saved results')).toBeOnTheScreen();
});

test('closing a toast removes it without running its action', async () => {
  await launchApp(createTestBackend().createApi(), { link: HOTEL_LINK });
  await pressButton('Save Le Marais to favourites');
  await pressButton('Remove Le Marais from favourites');

  await pressButton('Close the message');

  expect(screen.queryByText('Removed from favourites')).toBeNull();
  expect(screen.getByLabelText('Save Le Marais to favourites')).toBeOnTheScreen();
});

test('check 9: with location denied, Deals shows a city picker', async () => {
  denyLocation();
  await launchApp(createTestBackend({ deals: [buildDeal({ id: '1' })] }).createApi());

  await openTab('Deals');

  expect(screen.getByText('Pick a city')).toBeOnTheScreen();
  expect(screen.queryByTestId('deal-card')).toBeNull();
});

test('check 12: a deal that has ended is not listed', async () => {
  const endedDeal = buildDeal({ id: '1', hotelId: '1', endsAt: new Date(Date.now() - 1) });
  const currentDeal = buildDeal({ id: '2', hotelId: '4' });
  await launchApp(createTestBackend({ deals: [endedDeal, currentDeal] }).createApi());

  await openTab('Deals');

  expect(screen.getAllByTestId('deal-card')).toHaveLength(1);
  expect(screen.getByTestId('deal-card')).toHaveTextContent(/Villa Seine/);
});

test('a hotel opened by a universal link shares its name, its rating and that link', async () => {
  const link = `${PUBLIC_URL}/hotel/1`;
  await launchApp(createTestBackend({ items: [buildReview({ id: '1' })] }).createApi(), { link });

  await pressButton('Share');

  expect(nativeModules.RNShare.open).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringMatching(/Le Marais.*4\.0/), urls: [link] }),
  );
});
