import { randomUUID } from 'node:crypto';
import { existsSync, readlinkSync } from 'node:fs';
import { mkdir, readdir, rename, rm, symlink } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { lock } from 'proper-lockfile';
import { OperatorError } from '../../operatorError';

export interface RoadGraphStore {
  /** The directory of the graph in service, or null before the first import. */
  findCurrentGraph: () => string | null;
  /** Calls `writeGraph` with a new directory, and activates that directory only on success. */
  replaceGraph: (writeGraph: (graphDirectory: string) => Promise<void>) => Promise<void>;
}

const GRAPH_PREFIX = 'graph-';
/** The retries last longer than `stale`, so the lock of a killed import does not fail the next one. */
const LOCK_OPTIONS = { stale: 10_000, retries: { retries: 12, factor: 1, minTimeout: 1000 } };

/** Each graph has its own directory, and one symbolic link, swapped atomically, selects it. */
export function createRoadGraphStore(dataDirectory: string): RoadGraphStore {
  const roadsDirectory = resolve(dataDirectory, 'roads');
  const currentLink = join(roadsDirectory, 'current');

  // Synchronous, because it runs for every route and costs less than a thread pool round trip.
  function findCurrentGraph(): string | null {
    return existsSync(currentLink) ? join(roadsDirectory, readlinkSync(currentLink)) : null;
  }

  async function acquireLock(): Promise<() => Promise<void>> {
    await mkdir(roadsDirectory, { recursive: true });
    return lock(roadsDirectory, LOCK_OPTIONS).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ELOCKED' ? new OperatorError('Another road import is running.') : error;
    });
  }

  async function activateGraph(graphDirectory: string): Promise<void> {
    const pendingLink = `${graphDirectory}.link`;
    await symlink(basename(graphDirectory), pendingLink);
    await rename(pendingLink, currentLink);
  }

  async function deleteGraphsExcept(retainedGraphs: (string | null)[]): Promise<void> {
    for (const name of await readdir(roadsDirectory)) {
      const path = join(roadsDirectory, name);
      if (name.startsWith(GRAPH_PREFIX) && !retainedGraphs.includes(path)) {
        await rm(path, { recursive: true, force: true });
      }
    }
  }

  return {
    findCurrentGraph,
    async replaceGraph(writeGraph) {
      const releaseLock = await acquireLock();
      const previousGraph = findCurrentGraph();
      try {
        const graphDirectory = join(roadsDirectory, GRAPH_PREFIX + randomUUID());
        await mkdir(graphDirectory);
        await writeGraph(graphDirectory);
        await activateGraph(graphDirectory);
      } finally {
        // Requests in flight may still read the previous graph, so it stays until the next import.
        await deleteGraphsExcept([previousGraph, findCurrentGraph()]);
        await releaseLock();
      }
    },
  };
}
