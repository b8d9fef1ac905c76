import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { TileType } from 'pmtiles';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { openPmtilesBasemap } from '../../src/adapters/basemap/pmtilesBasemap';
import { encodePmtilesArchive } from '../support/pmtilesArchive';
import { createTestServer } from '../support/testServer';

const { REAL_DATA_DIR } = process.env;
const tile = { z: 12, x: 2074, y: 1409, content: 'tile content '.repeat(1000) };
const TILE_PATH = '/basemap/12/2074/1409.mvt';

let directory;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'nightpin-basemap-'));
});

afterAll(() => rm(directory, { recursive: true }));

async function openContent(content) {
  const filePath = join(directory, `${randomUUID()}.pmtiles`);
  await writeFile(filePath, content);
  return openPmtilesBasemap(filePath);
}

describe('openPmtilesBasemap', () => {
  it.each([
    ['an empty file', ''],
    ['another format', 'SQLite format 3'],
    ['a truncated archive', encodePmtilesArchive(tile).subarray(0, -1)],
    ['raster tiles', encodePmtilesArchive({ ...tile, tileType: TileType.Png })],
  ])('refuses %s, naming the setting', async (_description, content) => {
    await expect(openContent(content)).rejects.toThrow(/^BASEMAP_FILE/);
  });

  it('refuses a missing file, naming the setting', async () => {
    await expect(openPmtilesBasemap(join(directory, 'missing'))).rejects.toThrow(/^BASEMAP_FILE/);
  });

  it.skipIf(!REAL_DATA_DIR)('reads streets from a real archive', async () => {
    const basemap = await openPmtilesBasemap(join(REAL_DATA_DIR, 'basemap', 'monaco.pmtiles'));

    const content = await basemap.readTile(14, 8529, 5974);

    expect(Buffer.from(content).includes('Rue Grimaldi')).toBe(true);
  });
});

describe('/basemap with an archive', () => {
  let server;
  let readTile;

  beforeAll(async () => {
    const basemap = await openContent(encodePmtilesArchive(tile));
    readTile = vi.spyOn(basemap, 'readTile');
    server = await createTestServer({ basemap });
  });

  afterAll(() => server.close());

  it("describes the tiles, with OpenStreetMap's credit", async () => {
    const response = await server.app.inject('/basemap/tiles.json');

    expect(response.json()).toMatchObject({
      tiles: [expect.stringContaining('/basemap/{z}/{x}/{y}.mvt?version=')],
      maxzoom: 12,
      attribution: expect.stringContaining('© OpenStreetMap'),
    });
  });

  it('serves a tile', async () => {
    const response = await server.app.inject(TILE_PATH);

    expect(response.headers['content-type']).toBe('application/vnd.mapbox-vector-tile');
    expect(response.body).toBe(tile.content);
  });

  it('compresses a tile for a client that accepts gzip', async () => {
    const response = await server.app.inject({
      url: TILE_PATH,
      headers: { 'accept-encoding': 'gzip, br' },
    });

    expect(response.headers['content-encoding']).toBe('gzip');
    expect(gunzipSync(response.rawPayload).toString()).toBe(tile.content);
  });

  it('lets browsers cache a tile', async () => {
    const response = await server.app.inject(TILE_PATH);

    expect(response.headers['cache-control']).toBe('public, max-age=604800');
  });

  it('serves a repeated request from memory', async () => {
    await server.app.inject(TILE_PATH);
    readTile.mockClear();

    await server.app.inject(TILE_PATH);

    expect(readTile).not.toHaveBeenCalled();
  });

  it.each([
    ['12/0/0', 204],
    ['13/0/0', 204],
    ['2/4/0', 404],
    ['2/-1/0', 404],
    ['99/0/0', 404],
  ])('answers tile %s with %i', async (address, expectedStatus) => {
    const response = await server.app.inject(`/basemap/${address}.mvt`);

    expect(response.statusCode).toBe(expectedStatus);
  });
});

describe('/basemap without an archive', () => {
  let server;

  beforeAll(async () => {
    server = await createTestServer({ basemap: null });
  });

  afterAll(() => server.close());

  it.each(['/basemap/tiles.json', TILE_PATH])('answers %s with 204', async path => {
    const response = await server.app.inject(path);

    expect(response.statusCode).toBe(204);
  });
});
