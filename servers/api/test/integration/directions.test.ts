import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { isValhallaSupported } from '../../src/adapters/router/valhallaGraphBuilder';
import { createValhallaRouter } from '../../src/adapters/router/valhallaRouter';
import {
  BLOCK_LENGTH_METRES,
  getStreetNetworkPositions,
  importStreetNetwork,
} from '../support/streetNetwork';
import { createTestServer } from '../support/testServer';

const centre = { lat: 48.8566, lng: 2.3522 };
const { southWestCorner, marketStreetExit, island } = getStreetNetworkPositions(centre);

describe.skipIf(!isValhallaSupported())('GET /route', () => {
  let dataDirectory;
  let server;

  beforeAll(async () => {
    dataDirectory = await mkdtemp(join(tmpdir(), 'nightpin-roads-'));
    await importStreetNetwork(dataDirectory, centre);
    server = await createTestServer({ router: createValhallaRouter({ DATA_DIR: dataDirectory }) });
  });

  afterAll(async () => {
    await server.close();
    await rm(dataDirectory, { recursive: true });
  });

  function requestRoute(from, to, mode) {
    return server.app.inject(
      `/route?from=${from.lat},${from.lng}&to=${to.lat},${to.lng}&mode=${mode}`,
    );
  }

  async function getRoute(from, to, mode) {
    const response = await requestRoute(from, to, mode);
    expect(response.statusCode).toBe(200);
    return response.json();
  }

  it('walks along the footpath', async () => {
    const route = await getRoute(southWestCorner, centre, 'walking');

    expect(route.steps[0].instruction).toBe('Walk northeast on Garden Path.');
    expect(route.distance / BLOCK_LENGTH_METRES).toBeCloseTo(Math.SQRT2, 1);
  });

  it('drives around the footpath', async () => {
    const route = await getRoute(southWestCorner, centre, 'driving');

    expect(route.steps).toMatchObject([
      { maneuver: 'depart', instruction: 'Drive east on South Road.' },
      { maneuver: 'left', instruction: 'Turn left onto Church Street.' },
      { maneuver: 'arrive' },
    ]);
  });

  it.each([
    { mode: 'walking', expectedBlockCount: 1 },
    { mode: 'driving', expectedBlockCount: 3 },
  ])(
    'takes $expectedBlockCount blocks $mode against a one-way street',
    async ({ mode, expectedBlockCount }) => {
      const route = await getRoute(marketStreetExit, centre, mode);

      expect(route.distance / BLOCK_LENGTH_METRES).toBeCloseTo(expectedBlockCount, 1);
    },
  );

  it('gives the duration in seconds', async () => {
    const { distance, duration } = await getRoute(southWestCorner, centre, 'walking');

    expect(distance / duration).toBeCloseTo(1.4, 1);
  });

  it('gives the line as longitude and latitude from start to destination', async () => {
    const route = await getRoute(southWestCorner, centre, 'walking');

    expect(route.line).toEqual(
      [southWestCorner, centre].map(({ lng, lat }) => [
        expect.closeTo(lng, 5),
        expect.closeTo(lat, 5),
      ]),
    );
  });

  it('locates each step on the line', async () => {
    const route = await getRoute(southWestCorner, centre, 'driving');

    expect(route.steps).toMatchObject([
      { startIndex: 0, endIndex: 1 },
      { startIndex: 1, endIndex: 2 },
      { startIndex: 2, endIndex: 2 },
    ]);
  });

  it('gives a route of no length when the start is the destination', async () => {
    const route = await getRoute(centre, centre, 'walking');

    expect(route).toMatchObject({ distance: 0, duration: 0 });
  });

  it.each([
    {
      start: '2 km from any road',
      from: { ...centre, lat: centre.lat + 0.02 },
      code: 'route_no_coverage',
    },
    { start: 'on an unconnected road', from: island, code: 'route_no_path' },
    {
      start: 'with swapped coordinates',
      from: { lat: centre.lng, lng: centre.lat },
      code: 'route_too_far',
    },
    { start: 'beyond the pole', from: { lat: 91, lng: 0 }, code: 'invalid_input' },
  ])('refuses a start $start with $code', async ({ from, code }) => {
    const response = await requestRoute(from, centre, 'walking');

    expect(response.statusCode).toBe(422);
    expect(response.json().code).toBe(code);
  });

  it('refuses an unknown mode', async () => {
    const response = await requestRoute(southWestCorner, centre, 'cycling');

    expect(response.json().code).toBe('invalid_input');
  });
});
