import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getDistanceMetres } from '@nightpin/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { isValhallaSupported } from '../../src/adapters/router/valhallaGraphBuilder';
import { createValhallaRouter } from '../../src/adapters/router/valhallaRouter';
import { importRoads } from '../../src/services/roads/roadImport.service';

const { REAL_DATA_DIR } = process.env;

const parsePair = ([lat, lng]) => ({ lat, lng });

describe.skipIf(!REAL_DATA_DIR || !isValhallaSupported())('real OpenStreetMap extracts', () => {
  let temporaryDirectory;
  let monacoRouter;

  async function createRouter(extractName) {
    const dataDirectory = join(temporaryDirectory, extractName);
    const extractPath = join(REAL_DATA_DIR, 'osm', `${extractName}.osm.pbf`);
    await importRoads(extractPath, { dataDirectory, replace: false, reportProgress: () => {} });
    return createValhallaRouter({ DATA_DIR: dataDirectory });
  }

  beforeAll(async () => {
    temporaryDirectory = await mkdtemp(join(tmpdir(), 'nightpin-roads-'));
    monacoRouter = await createRouter('monaco');
  });

  afterAll(() => rm(temporaryDirectory, { recursive: true }));

  it.each([
    { mode: 'walking', tolerance: 0.1, minShare: 0.95 },
    { mode: 'driving', tolerance: 0.25, minShare: 0.9 },
  ])("agrees with Routino's $mode distances in Monaco", async ({ mode, tolerance, minShare }) => {
    const text = await readFile(join(REAL_DATA_DIR, 'routes', 'monaco.json'), 'utf8');
    const references = JSON.parse(text).filter(reference => reference.mode === mode);

    const relativeErrors = await Promise.all(
      references.map(async ({ from, to, distance_m: expectedDistance }) => {
        const { distance } = await monacoRouter.findRoute(parsePair(from), parsePair(to), mode);
        return Math.abs(distance / expectedDistance - 1);
      }),
    );

    const matchCount = relativeErrors.filter(error => error <= tolerance).length;
    expect(matchCount / references.length).toBeGreaterThanOrEqual(minShare);
  });

  it.each(['driving', 'walking'])('has no %s route from Antibes, outside the data', async mode => {
    const antibes = { lat: 43.5808, lng: 7.1251 };
    const monteCarlo = { lat: 43.7394, lng: 7.4275 };

    await expect(monacoRouter.findRoute(antibes, monteCarlo, mode)).rejects.toMatchObject({
      code: 'route_no_coverage',
    });
  });

  it.each([
    ['andorra', [42.5063, 1.5218], [42.5562, 1.5332]],
    ['helsinki', [60.1699, 24.9384], [60.1675, 24.9514]],
    ['las-palmas', [28.1007, -15.4154], [28.1412, -15.4306]],
    ['maldives', [4.1755, 73.5093], [4.2117, 73.5401]],
    ['pokhara', [28.2096, 83.9586], [28.2238, 83.9887]],
    ['valletta', [35.8968, 14.5107], [35.9122, 14.5041]],
    ['vancouver', [49.2827, -123.1207], [49.2634, -123.1386]],
    ['washington-dc', [38.8973, -77.0063], [38.9096, -77.0434]],
  ])('builds %s and routes across it in both modes', async (extractName, fromPair, toPair) => {
    const router = await createRouter(extractName);
    const [from, to] = [fromPair, toPair].map(parsePair);

    for (const mode of ['driving', 'walking']) {
      const { distance } = await router.findRoute(from, to, mode);
      const detourFactor = distance / getDistanceMetres(from, to);
      expect(detourFactor).toBeGreaterThan(1);
      expect(detourFactor).toBeLessThan(5);
    }
  });
});
