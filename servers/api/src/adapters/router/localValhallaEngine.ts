import type { Actor } from '@valhallajs/valhallajs';
import pLimit from 'p-limit';
import type { RoadGraphStore } from './roadGraphStore';
import { createRouteError } from './routeErrors';
import type { ValhallaEngine, ValhallaResponse } from './valhalla.types';
import { createValhallaConfig } from './valhallaConfig';

/** Routes run on libuv's four threads; one stays free for file access and compression. */
const MAX_CONCURRENT_ROUTES = 3;

/** Runs Valhalla in this process, on whichever graph is current at each request. */
export function createLocalValhallaEngine(
  graphStore: Pick<RoadGraphStore, 'findCurrentGraph'>,
): ValhallaEngine {
  const limitConcurrency = pLimit(MAX_CONCURRENT_ROUTES);
  // Actors are never released: the binding caches graph readers by an actor's memory address,
  // so a new actor at a collected one's address would route on the old graph.
  const actorsByGraph = new Map<string, Promise<Actor>>();

  async function createActor(graphDirectory: string): Promise<Actor> {
    // Imported on first use, because loading throws on platforms without a native build.
    const { Actor } = await import('@valhallajs/valhallajs');
    return new Actor(createValhallaConfig(graphDirectory));
  }

  async function getCurrentActor(): Promise<Actor> {
    const graphDirectory = graphStore.findCurrentGraph();
    if (graphDirectory === null) throw createRouteError('route_no_coverage');
    const actor = actorsByGraph.get(graphDirectory) ?? createActor(graphDirectory);
    actorsByGraph.set(graphDirectory, actor);
    return actor;
  }

  return async request => {
    const actor = await getCurrentActor();
    return limitConcurrency(() => actor.route(request) as Promise<ValhallaResponse>);
  };
}
