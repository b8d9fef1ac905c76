import { projectLatitude } from '@nightpin/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { movePinsOffUser, shrinkCoveredLabels } from '../../src/components/map/labelLayout';
import { getMarkerSize } from '../../src/constants/marker.constants';

function createPin(lat, lng) {
  return { id: `${lat},${lng}`, kind: 'price', lat, lng, label: '$120', caption: '' };
}

const USER = { ...createPin(0, 0), kind: 'user', label: '' };
const DESTINATION = { ...createPin(0, 0), kind: 'destination', label: 'Tokyo Tower' };

function listKinds(pins, scale) {
  return shrinkCoveredLabels(pins, scale).map(marker => marker.kind);
}

test('no two price labels overlap', () => {
  const degrees = fc.integer({ min: 0, max: 1000 }).map(value => value / 1000);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(degrees, degrees), { size: 'medium' }),
      fc.integer({ min: 50, max: 2000 }),
      (positions, scale) => {
        const pins = positions.map(([lat, lng]) => createPin(lat, lng));
        const labels = shrinkCoveredLabels(pins, scale).filter(marker => marker.kind === 'price');
        const { width, height } = getMarkerSize(createPin(0, 0));
        const overlapping = labels.filter(first =>
          labels.some(
            second =>
              first !== second &&
              Math.abs(first.lng - second.lng) * scale < width &&
              Math.abs(projectLatitude(first.lat) - projectLatitude(second.lat)) * scale < height,
          ),
        );
        expect(overlapping).toEqual([]);
      },
    ),
  );
});

test('the later of two close pins becomes a dot', () => {
  expect(listKinds([createPin(0, 0), createPin(0, 0.01)], 1000)).toEqual(['price', 'dot']);
});

test('a pin beside the user keeps its price', () => {
  expect(listKinds([USER, createPin(0, 0.01)], 1000)).toEqual(['user', 'price']);
});

test("a pin under a destination's label becomes a dot", () => {
  expect(listKinds([DESTINATION, createPin(0.05, 0.06)], 1000)).toEqual(['destination', 'dot']);
});

test("a pin below a destination's tip keeps its price", () => {
  expect(listKinds([DESTINATION, createPin(-0.035, 0)], 1000)).toEqual(['destination', 'price']);
});

test('a dot regains its price on zooming in', () => {
  expect(listKinds([createPin(0, 0), createPin(0, 0.01)], 10_000)).toEqual(['price', 'price']);
});

test('labels collide across the antimeridian', () => {
  expect(listKinds([createPin(0, 179.999), createPin(0, -179.999)], 1000)).toEqual([
    'price',
    'dot',
  ]);
});

test.each([
  ['north', createPin(0, 0), { lat: 0.026, lng: 0 }],
  ['south', createPin(-0.005, 0), { lat: -0.026, lng: 0 }],
  ['north-east', createPin(0.002, 0.005), { lat: 0.015, lng: 0.0375 }],
])("a label under the user's marker moves %s, away from it", (_direction, pin, expected) => {
  const [, marker] = movePinsOffUser([USER, pin], 1000);
  expect(marker.lat).toBeCloseTo(expected.lat, 4);
  expect(marker.lng).toBeCloseTo(expected.lng, 4);
});

test("a label that is clear of the user's marker keeps its position", () => {
  const markers = [USER, createPin(0.03, 0)];
  expect(movePinsOffUser(markers, 1000)).toEqual(markers);
});

test("a label with no room beside the user's marker becomes a dot", () => {
  const pin = createPin(0.005, 0);
  const [, marker] = movePinsOffUser([USER, pin, createPin(0.05, 0)], 1000);
  expect(marker.kind).toBe('dot');
});

test("a dot under the user's marker moves clear of it", () => {
  const dot = { ...createPin(0, 0), kind: 'dot', label: '' };
  const minOffset = (getMarkerSize(USER).height + getMarkerSize(dot).height) / 2;
  const [, marker] = movePinsOffUser([USER, dot], 1000);
  expect(projectLatitude(marker.lat) * 1000).toBeGreaterThan(minOffset);
});
