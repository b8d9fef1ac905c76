import { describe, expect, it } from 'vitest';
import atlas from 'world-atlas/countries-110m.json';
import { readPlaceLabels } from '../../plugins/placeLabels';
import { createStreetStyle } from '../../src/platform/map/baseLayers/streetStyle';
import { readCountries } from '../../src/platform/map/baseLayers/worldAtlas';

describe('readCountries', () => {
  it.each(['Russia', 'Fiji'])(
    'keeps the rings of %s continuous at the antimeridian',
    countryName => {
      const { polygons } = readCountries(atlas).find(({ name }) => name === countryName);

      const longitudeSteps = polygons
        .flat()
        .flatMap(ring => ring.slice(1).map(([lng], index) => Math.abs(lng - ring[index][0])));

      expect(Math.max(...longitudeSteps)).toBeLessThan(180);
    },
  );
});

describe('readPlaceLabels', () => {
  it('orders a country before its capital, and that before a smaller city', () => {
    const expectedNames = ['France', 'Paris', 'Avignon'];

    const names = readPlaceLabels().map(([, name]) => name);

    expect(names.filter(name => expectedNames.includes(name))).toEqual(expectedNames);
  });
});

describe('createStreetStyle', () => {
  it.each(['light', 'dark'])('replaces the stock font in the %s style', colorScheme => {
    expect(JSON.stringify(createStreetStyle(colorScheme))).not.toMatch(
      /"Noto Sans (Regular|Medium|Italic)"/,
    );
  });

  it('labels named features only', () => {
    const labelLayers = createStreetStyle('light').layers.filter(({ type }) => type === 'symbol');

    expect(labelLayers.length).toBeGreaterThan(0);
    for (const { filter } of labelLayers) {
      expect(filter).toEqual(['all', expect.any(Array), ['has', 'name']]);
    }
  });
});
