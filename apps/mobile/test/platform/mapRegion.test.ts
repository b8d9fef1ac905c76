import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { containsPosition, createBBoxAround, getLongitudeSpan, WORLD_BBOX } from '@nightpin/core';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { convertCameraToRegion, convertRegionToBBox } from '../../src/platform/map/region';

const SIZE = { width: 400, height: 800 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

test('a longitudeDelta of -314 is a box of 46° across the antimeridian', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const region = { latitude: -17, longitude: 179, latitudeDelta: 20, longitudeDelta: -314 };

  const [west, , east] = convertRegionToBBox(region, SIZE);

  expect([west, east]).toEqual([156, -158]);
});

test('an Android region ends at the padding that lifts the Google logo', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const insets = { ...NO_INSETS, bottom: 200 };

  const region = convertCameraToRegion({ bbox: [10, 40, 10.1, 42], insets }, SIZE);

  expect(region.latitude).toBeCloseTo(41);
  expect(region.latitudeDelta).toBeCloseTo(2);
});

describe.each(['ios', 'android'] as const)('on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  test("the viewport contains both corners of the camera's box", () => {
    const inset = fc.integer({ min: 1, max: 140 });
    const camera = fc.record({
      bbox: fc
        .tuple(
          fc.integer({ min: -70, max: 70 }),
          fc.integer({ min: -180, max: 180 }),
          fc.integer({ min: 0, max: 300_000 }),
        )
        .map(([lat, lng, radiusMetres]) => createBBoxAround({ lat, lng }, radiusMetres)),
      insets: fc.record({ top: inset, right: inset, bottom: inset, left: inset }),
    });

    const property = fc.property(camera, ({ bbox, insets }) => {
      const [west, south, east, north] = bbox;
      const viewport = convertRegionToBBox(convertCameraToRegion({ bbox, insets }, SIZE), SIZE);
      expect(containsPosition(viewport, { lat: south, lng: west })).toBe(true);
      expect(containsPosition(viewport, { lat: north, lng: east })).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });

  test('a box across the antimeridian keeps its width', () => {
    const region = convertCameraToRegion({ bbox: [177, -20, -178, -15], insets: NO_INSETS }, SIZE);

    expect(getLongitudeSpan(convertRegionToBBox(region, SIZE))).toBeCloseTo(5);
  });

  test('a left inset of half the width puts the box in the right half', () => {
    const insets = { ...NO_INSETS, left: 200 };
    const region = convertCameraToRegion({ bbox: [10, 40, 12, 41], insets }, SIZE);

    expect(region).toMatchObject({ longitude: 10, longitudeDelta: 4 });
  });

  test('the world stays within the spans that the native maps accept', () => {
    const insets = { top: 120, right: 16, bottom: 200, left: 16 };
    const region = convertCameraToRegion({ bbox: WORLD_BBOX, insets }, SIZE);

    expect(region.latitudeDelta).toBeLessThan(180);
    expect(region.longitudeDelta).toBeLessThan(360);
  });
});
