import { describe, expect, jest, test } from '@jest/globals';
import { containsPosition, createBBoxAround, type Position } from '@nightpin/core';
import { type ColorScheme, THEMES } from '@nightpin/shared/constants/theme.constants';
import { ThemeContext } from '@nightpin/shared/contexts/ThemeContext';
import type { MapMarker, MapViewport, MapViewProps } from '@nightpin/shared/platform/map.types';
import { render, screen } from '@testing-library/react-native';
import { MapView } from '../../src/platform/map/MapView';
import {
  animateToRegion,
  emitMapEvent,
  layOutMap,
  listMarkerIds,
  listRenderedMarkerIds,
  renderMarker,
  startMap,
} from '../support/nativeMap';

const PARIS = { lat: 48.86, lng: 2.35 };
const ROME = { lat: 41.9, lng: 12.5 };
const ROME_REGION = { latitude: 41.9, longitude: 12.5, latitudeDelta: 0.15, longitudeDelta: 0.1 };
const PARIS_CAMERA = createCamera(PARIS);

const callbacks = {
  onViewportChange: jest.fn<(viewport: MapViewport) => void>(),
  onUserMove: jest.fn(),
  onMarkerPress: jest.fn(),
  onBackgroundPress: jest.fn(),
};

function createCamera(centre: Position) {
  return { bbox: createBBoxAround(centre, 1000), insets: { top: 0, right: 0, bottom: 0, left: 0 } };
}

function createMarker(id: string, overrides: Partial<MapMarker> = {}): MapMarker {
  const text = { label: '$90', caption: '', accessibilityLabel: `Hotel ${id}` };
  return { id, ...PARIS, kind: 'price', tone: 'default', ...text, ...overrides };
}

function TestMap({
  colorScheme = 'light',
  ...props
}: Partial<MapViewProps> & { colorScheme?: ColorScheme }) {
  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <MapView
        accessibilityLabel="Map"
        camera={PARIS_CAMERA}
        markers={[]}
        {...callbacks}
        {...props}
      />
    </ThemeContext>
  );
}

async function renderReadyMap(props: Partial<MapViewProps> = {}) {
  render(<TestMap {...props} />);
  await startMap();
}

function isInViewport(position: Position) {
  const viewport = callbacks.onViewportChange.mock.lastCall?.[0];
  return viewport !== undefined && containsPosition(viewport.bbox, position);
}

describe('camera', () => {
  test('reports the viewport when the map is ready', async () => {
    await renderReadyMap();

    expect(isInViewport(PARIS)).toBe(true);
  });

  test('ignores a region reported before the map is ready', async () => {
    render(<TestMap />);
    await layOutMap();

    emitMapEvent('regionChangeComplete', { region: ROME_REGION });

    expect(callbacks.onViewportChange).not.toHaveBeenCalled();
  });

  test('keeps the viewport when the map reports a region at 0,0', async () => {
    await renderReadyMap();

    emitMapEvent('regionChangeComplete', { region: { ...ROME_REGION, latitude: 0, longitude: 0 } });

    expect(isInViewport(PARIS)).toBe(true);
  });

  test('reports the viewport after a pan', async () => {
    await renderReadyMap();

    emitMapEvent('regionChangeComplete', { region: ROME_REGION });

    expect(isInViewport(ROME)).toBe(true);
  });

  test('animates to a new camera', async () => {
    await renderReadyMap();

    screen.rerender(<TestMap camera={createCamera(ROME)} />);

    expect(animateToRegion.mock.lastCall?.[0].longitude).toBeCloseTo(ROME.lng);
  });

  test('applies a camera that arrived before the map was ready', async () => {
    render(<TestMap />);
    await layOutMap();

    screen.rerender(<TestMap camera={createCamera(ROME)} />);
    emitMapEvent('mapReady');

    expect(animateToRegion).toHaveBeenCalledTimes(1);
    expect(isInViewport(ROME)).toBe(true);
  });

  test('does not move when only the markers change', async () => {
    await renderReadyMap();
    animateToRegion.mockClear();

    screen.rerender(<TestMap markers={[createMarker('a')]} />);

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('returns to the panned region after a theme change recreates the map', async () => {
    await renderReadyMap();
    emitMapEvent('regionChangeComplete', { region: ROME_REGION });

    screen.rerender(<TestMap colorScheme="dark" />);
    emitMapEvent('mapReady');

    expect(animateToRegion).toHaveBeenLastCalledWith(ROME_REGION, 0);
  });
});

describe('gestures', () => {
  test.each([
    ['regionChangeStart', { isGesture: true }, 1],
    ['regionChangeStart', { isGesture: false }, 0],
    ['panDrag', {}, 1],
    ['doublePress', {}, 1],
    ['touchStart', { touches: [{}] }, 0],
    ['touchStart', { touches: [{}, {}] }, 1],
  ])('a burst of %s %j reports %i user moves', async (eventName, nativeEvent, expectedCount) => {
    await renderReadyMap();

    emitMapEvent(eventName, nativeEvent);
    emitMapEvent(eventName, nativeEvent);

    expect(callbacks.onUserMove).toHaveBeenCalledTimes(expectedCount);
  });

  test('reports the id of a pressed marker', async () => {
    await renderReadyMap({ markers: [createMarker('a')] });

    emitMapEvent('markerPress', { action: 'marker-press', id: 'a' });

    expect(callbacks.onMarkerPress).toHaveBeenCalledWith('a');
  });

  test("ignores a press on the user's position", async () => {
    await renderReadyMap({ markers: [createMarker('a', { kind: 'user' })] });

    emitMapEvent('markerPress', { action: 'marker-press', id: 'a' });

    expect(callbacks.onMarkerPress).not.toHaveBeenCalled();
  });

  test('ignores a marker press that bubbles to the map', async () => {
    await renderReadyMap();

    emitMapEvent('press', { action: 'marker-press', id: 'a' });

    expect(callbacks.onBackgroundPress).not.toHaveBeenCalled();
  });

  test.each([
    [350, 0],
    [500, 1],
  ])(
    'a map press %i ms after a marker press is reported %i times',
    async (delayMs, expectedCount) => {
      await renderReadyMap();

      emitMapEvent('markerPress', { action: 'marker-press', id: 'a' });
      jest.advanceTimersByTime(delayMs);
      emitMapEvent('press');

      expect(callbacks.onBackgroundPress).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('overlays', () => {
  test('renders only the markers that changed', async () => {
    await renderReadyMap({ markers: [createMarker('a'), createMarker('b'), createMarker('c')] });
    renderMarker.mockClear();

    const markers = [createMarker('a'), createMarker('c', { tone: 'selected' }), createMarker('d')];
    screen.rerender(<TestMap markers={markers} />);

    expect(listRenderedMarkerIds()).toEqual(['c', 'd']);
  });

  test('keeps the native order of reordered markers', async () => {
    await renderReadyMap({ markers: [createMarker('a'), createMarker('b')] });

    screen.rerender(<TestMap markers={[createMarker('b'), createMarker('a')]} />);

    expect(listMarkerIds()).toEqual(['a', 'b']);
  });

  test.each([
    [{ kind: 'price' }, '$90'],
    [{ kind: 'dot' }, ''],
    [{ kind: 'cluster', label: '12', caption: 'from $40' }, '12from $40'],
    [{ kind: 'destination', label: 'Le Marais' }, 'Le Marais'],
  ] as const)('the marker %j shows "%s"', async (overrides, expectedText) => {
    await renderReadyMap({ markers: [createMarker('a', overrides)] });

    expect(screen.getByLabelText('Hotel a')).toHaveTextContent(expectedText);
  });

  test("draws the user's marker above a selected pin", async () => {
    const markers = [createMarker('a', { tone: 'selected' }), createMarker('b', { kind: 'user' })];
    await renderReadyMap({ markers });

    const [pin, userMarker] = screen.getAllByTestId('map-marker');
    expect(userMarker?.props.zIndex).toBeGreaterThan(pin?.props.zIndex);
  });

  test("keeps a destination's transparent frame below the dots", async () => {
    const markers = [
      createMarker('1', { kind: 'dot' }),
      createMarker('2', { kind: 'destination' }),
    ];
    await renderReadyMap({ markers });

    const [dot, destination] = screen.getAllByTestId('map-marker');
    expect(destination?.props.zIndex).toBeLessThan(dot?.props.zIndex);
  });

  test('draws a route from longitude and latitude pairs', async () => {
    await renderReadyMap({
      routeLine: [
        [2.35, 48.86],
        [2.36, 48.87],
      ],
    });

    expect(screen.getByTestId('route-line')).toHaveProp('coordinates', [
      { latitude: 48.86, longitude: 2.35 },
      { latitude: 48.87, longitude: 2.36 },
    ]);
  });
});
