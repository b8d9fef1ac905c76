import { VectorTile } from '@mapbox/vector-tile';
import { createRouteError } from '@nightpin/api/adapters/router/routeErrors';
import { getDistanceMetres, TRAVEL_MODES } from '@nightpin/core';
import fc from 'fast-check';
import { PbfReader } from 'pbf';
import { describe, expect, it } from 'vitest';
import { createSampleBasemap, createSampleRouter } from '../../streets';
import { findTileAddress, projectPosition } from '../../streets/geometry/mercator';
import { findNearestPoint, getDistance } from '../../streets/geometry/segments';

const louvre = { lat: 48.8606, lng: 2.3376 };
const bastille = { lat: 48.8532, lng: 2.3692 };
const midAtlantic = { lat: 30, lng: -40 };

const createFailingRouter = code => ({ findRoute: () => Promise.reject(createRouteError(code)) });
const router = createSampleRouter(createFailingRouter('route_no_coverage'));
const basemap = createSampleBasemap(null);

const parseLngLat = ([lng, lat]) => ({ lat, lng });

function createPositionArbitrary(centre) {
  const offset = fc.integer({ min: -400, max: 400 }).map(value => value / 10_000);
  return fc
    .tuple(offset, offset)
    .map(([north, east]) => ({ lat: centre.lat + north, lng: centre.lng + east }));
}

async function readLayers(position, zoom) {
  const { z, x, y } = findTileAddress(projectPosition(position), zoom);
  const { layers } = new VectorTile(new PbfReader(await basemap.readTile(z, x, y)));
  const readFeatures = layer =>
    Array.from(layer, (_, index) => layer.feature(index).toGeoJSON(x, y, z));
  return Object.fromEntries(Object.values(layers).map(layer => [layer.name, readFeatures(layer)]));
}

function getDistanceToRoad(position, road) {
  const point = projectPosition(position);
  const line = road.geometry.coordinates.map(parseLngLat).map(projectPosition);
  const segments = line.slice(1).map((end, index) => ({ start: line[index], end }));
  return Math.min(...segments.map(segment => getDistance(point, findNearestPoint(segment, point))));
}

describe('createSampleRouter', () => {
  it.each([
    ['a city', louvre],
    ['open country', { lat: -25, lng: 135 }],
  ])('connects any two positions in %s', async (_description, centre) => {
    const position = createPositionArbitrary(centre);
    await fc.assert(
      fc.asyncProperty(
        position,
        position,
        fc.constantFrom(...TRAVEL_MODES),
        async (from, to, mode) => {
          const { line } = await router.findRoute(from, to, mode);

          expect(getDistanceMetres(parseLngLat(line[0]), from)).toBeLessThan(1200);
          expect(getDistanceMetres(parseLngLat(line.at(-1)), to)).toBeLessThan(1200);
        },
      ),
      { numRuns: 15 },
    );
  });

  it.each(TRAVEL_MODES)('names the streets that the map draws under a %s route', async mode => {
    const { line, steps } = await router.findRoute(louvre, bastille, mode);

    for (const { instruction, endIndex } of steps.slice(0, -1)) {
      const position = parseLngLat(line[endIndex]);
      const { roads } = await readLayers(position, 15);
      const namedRoads = roads.filter(road => instruction.includes(road.properties.name));
      expect(namedRoads.some(road => getDistanceToRoad(position, road) < 2)).toBe(true);
    }
  });

  it('divides the whole line into consecutive steps', async () => {
    const { line, steps } = await router.findRoute(louvre, bastille, 'walking');

    expect([...steps.map(step => step.startIndex), line.length - 1]).toEqual([
      0,
      ...steps.map(step => step.endIndex),
    ]);
  });

  it('drives further but arrives sooner than it walks', async () => {
    const driving = await router.findRoute(louvre, bastille, 'driving');
    const walking = await router.findRoute(louvre, bastille, 'walking');

    expect(driving.distance).toBeGreaterThan(walking.distance);
    expect(driving.duration).toBeLessThan(walking.duration);
  });

  it('routes in a town on an island that the atlas omits', async () => {
    const maafushi = { lat: 3.9423, lng: 73.4907 };

    const route = await router.findRoute(maafushi, { ...maafushi, lat: 3.945 }, 'walking');

    expect(route.distance).toBeGreaterThan(0);
  });

  it.each([
    ['route_no_coverage', 'at sea', midAtlantic, { ...midAtlantic, lat: 30.01 }],
    ['route_no_path', 'across the Channel', { lat: 51.13, lng: 1.3 }, { lat: 50.95, lng: 1.86 }],
    ['route_too_far', 'to another country', louvre, { lat: 52.52, lng: 13.4 }],
  ])('fails with %s %s', async (code, _description, from, to) => {
    await expect(router.findRoute(from, to, 'driving')).rejects.toMatchObject({ code });
  });

  it('prefers the real router', async () => {
    const realRoute = { distance: 1 };
    const combinedRouter = createSampleRouter({ findRoute: async () => realRoute });

    expect(await combinedRouter.findRoute(louvre, bastille, 'walking')).toBe(realRoute);
  });

  it('does not hide a failure of the real router', async () => {
    const combinedRouter = createSampleRouter(createFailingRouter('route_engine_failure'));

    await expect(combinedRouter.findRoute(louvre, bastille, 'walking')).rejects.toMatchObject({
      code: 'route_engine_failure',
    });
  });
});

describe('createSampleBasemap', () => {
  it.each([9, 12])('draws roads and the name of a city at zoom %i', async zoom => {
    const { roads, places } = await readLayers(louvre, zoom);

    expect(roads.length).toBeGreaterThan(0);
    expect(places.map(place => place.properties.name)).toContain('Paris');
  });

  it('draws no roads or buildings at sea', async () => {
    const { water, roads, buildings } = await readLayers(midAtlantic, 15);

    expect(water.map(feature => feature.properties.kind)).toContain('ocean');
    expect([roads, buildings]).toEqual([undefined, undefined]);
  });

  it('prefers a tile of the real basemap', async () => {
    const realTile = new Uint8Array([1]);
    const combinedBasemap = createSampleBasemap({ ...basemap, readTile: async () => realTile });

    expect(await combinedBasemap.readTile(12, 2074, 1409)).toBe(realTile);
  });
});
