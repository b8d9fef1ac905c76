import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { containsPosition } from '@nightpin/core';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { isValhallaSupported } from '../../src/adapters/router/valhallaGraphBuilder';
import { createValhallaRouter } from '../../src/adapters/router/valhallaRouter';
import { importRoads } from '../../src/services/roads/roadImport.service';
import { encodeOsmPbf } from '../support/osmPbf';
import {
  encodeStreetNetwork,
  getStreetNetworkPositions,
  importStreetNetwork,
} from '../support/streetNetwork';

const paris = { lat: 48.8566, lng: 2.3522 };
const sydney = { lat: -33.8688, lng: 151.2093 };

describe.skipIf(!isValhallaSupported())('importRoads', () => {
  let dataDirectory;
  let router;

  beforeEach(async () => {
    dataDirectory = await mkdtemp(join(tmpdir(), 'nightpin-roads-'));
    router = createValhallaRouter({ DATA_DIR: dataDirectory });
  });

  afterEach(() => rm(dataDirectory, { recursive: true }));

  async function importContent(content, { fileName = 'extract.osm.pbf', messages = [] } = {}) {
    const extractPath = join(dataDirectory, fileName);
    await writeFile(extractPath, content);
    const reportProgress = message => messages.push(message);
    return importRoads(extractPath, { dataDirectory, replace: true, reportProgress });
  }

  function getRoutingOutcome(centre) {
    const { southWestCorner } = getStreetNetworkPositions(centre);
    return router.findRoute(southWestCorner, centre, 'walking').then(
      () => 'routed',
      error => error.code,
    );
  }

  it('reports each stage once', async () => {
    const messages = [];

    await importContent(encodeStreetNetwork(paris), { messages });

    expect(messages.map(message => message.split(' ')[0]).join(' ')).toBe(
      'Checking [1/6] [2/6] [3/6] [4/6] [5/6] [6/6]',
    );
  });

  it('returns the covered area', async () => {
    const areas = await importStreetNetwork(dataDirectory, sydney);

    expect(areas.map(area => containsPosition(area, sydney))).toEqual([true]);
  });

  it('gives a running router its first graph', async () => {
    expect(await getRoutingOutcome(paris)).toBe('route_no_coverage');

    await importStreetNetwork(dataDirectory, paris);

    expect(await getRoutingOutcome(paris)).toBe('routed');
  });

  it('swaps the whole graph of a running router with replace', async () => {
    await importStreetNetwork(dataDirectory, paris);
    await getRoutingOutcome(paris);

    await importStreetNetwork(dataDirectory, sydney, { replace: true });

    expect(await getRoutingOutcome(sydney)).toBe('routed');
    expect(await getRoutingOutcome(paris)).toBe('route_no_coverage');
  });

  it('refuses to drop a covered area without replace', async () => {
    await importStreetNetwork(dataDirectory, paris);

    await expect(importStreetNetwork(dataDirectory, sydney)).rejects.toThrow(
      /latitude 48\.84 to 48\.86.*osmium merge.*--replace/,
    );
    expect(await getRoutingOutcome(paris)).toBe('routed');
  });

  it('keeps the old graph when the builder is terminated by a signal', async () => {
    await importStreetNetwork(dataDirectory, paris);

    // The builder aborts on a file name whose extension it does not know.
    const failedImport = importContent(encodeStreetNetwork(sydney), { fileName: 'extract' });

    await expect(failedImport).rejects.toThrow('SIGABRT');
    expect(await getRoutingOutcome(paris)).toBe('routed');
  });

  it('deletes the remains of an interrupted import', async () => {
    await mkdir(join(dataDirectory, 'roads', 'graph-interrupted'), { recursive: true });

    await importStreetNetwork(dataDirectory, paris);

    expect(await readdir(join(dataDirectory, 'roads'))).not.toContain('graph-interrupted');
  });

  it.each([
    ['an empty file', ''],
    ['an XML file', '<?xml version="1.0"?><osm version="0.6"></osm>'],
    ['a truncated file', encodeStreetNetwork(paris).subarray(0, -20)],
    ['a corrupt file', encodeStreetNetwork(paris).fill(0xff, 120, 160)],
  ])('refuses %s', async (_description, content) => {
    await expect(importContent(content)).rejects.toThrow('is not a complete OpenStreetMap extract');
  });

  it('refuses an extract without roads', async () => {
    const extract = encodeOsmPbf({ nodes: [paris], ways: [] });

    await expect(importContent(extract)).rejects.toThrow('contains no roads');
  });

  it('refuses an extract whose roads are all unroutable', async () => {
    const extract = encodeOsmPbf({
      nodes: [paris, getStreetNetworkPositions(paris).southWestCorner],
      ways: [{ nodeIndexes: [0, 1], tags: { highway: 'proposed' } }],
    });

    await expect(importContent(extract)).rejects.toMatchObject({ name: 'OperatorError' });
  });
});
