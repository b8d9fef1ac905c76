import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BBox } from '@nightpin/core';
import { createRoadGraphStore } from '../../adapters/router/roadGraphStore';
import {
  buildValhallaGraph,
  isValhallaSupported,
} from '../../adapters/router/valhallaGraphBuilder';
import { OperatorError } from '../../operatorError';
import {
  addNode,
  type Coverage,
  findCoveredAreas,
  findDroppedAreas,
  formatAreas,
} from './coverage';
import { readOsmExtract } from './osmExtract';

interface RoadImportOptions {
  dataDirectory: string;
  /** Whether the extract may drop areas that the current graph covers. */
  replace: boolean;
  reportProgress: (message: string) => void;
}

const COVERAGE_FILE_NAME = 'coverage.json';

async function measureCoverage(extractPath: string): Promise<Coverage> {
  const coverage: Coverage = new Map();
  let roadCount = 0;
  await readOsmExtract(extractPath, element => {
    if (element.type === 'node') addNode(coverage, { lat: element.lat, lng: element.lon });
    else if (element.type === 'way' && element.tags?.highway) roadCount += 1;
  });
  if (roadCount === 0 || coverage.size === 0) {
    throw new OperatorError(`${extractPath} contains no roads.`);
  }
  return coverage;
}

async function assertNoAreaDropped(currentGraph: string, replacement: Coverage): Promise<void> {
  const coverageText = await readFile(join(currentGraph, COVERAGE_FILE_NAME), 'utf8');
  const droppedAreas = findDroppedAreas(new Map(JSON.parse(coverageText)), replacement);
  if (droppedAreas.length === 0) return;
  throw new OperatorError(
    `This extract would drop roads that are covered now (${formatAreas(droppedAreas)}). ` +
      'Combine the extracts with "osmium merge", or pass --replace to drop them.',
  );
}

/** Builds a road graph from an OpenStreetMap extract, puts it in service and returns its areas. */
export async function importRoads(
  extractPath: string,
  { dataDirectory, replace, reportProgress }: RoadImportOptions,
): Promise<BBox[]> {
  if (!isValhallaSupported()) {
    throw new OperatorError(
      `Valhalla has no build for ${process.platform} on ${process.arch}. Set ROUTER_URL instead.`,
    );
  }
  reportProgress(`Checking ${extractPath}`);
  const coverage = await measureCoverage(extractPath);
  const graphStore = createRoadGraphStore(dataDirectory);
  await graphStore.replaceGraph(async graphDirectory => {
    const currentGraph = graphStore.findCurrentGraph();
    if (currentGraph !== null && !replace) await assertNoAreaDropped(currentGraph, coverage);
    await buildValhallaGraph(extractPath, graphDirectory, reportProgress);
    await writeFile(join(graphDirectory, COVERAGE_FILE_NAME), JSON.stringify([...coverage]));
  });
  return findCoveredAreas(coverage);
}
