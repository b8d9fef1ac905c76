import { createRouteError } from '@nightpin/api/adapters/router/routeErrors';
import type { TravelMode } from '@nightpin/core';
import FlatQueue from 'flatqueue';
import { getDistance, type Point } from '../geometry/segments';
import type { Street } from '../plan/plan.types';
import type { StreetPlan } from '../plan/streetPlan';
import { SPEEDS } from './speeds';
import { createStreetGraph, type Entrance } from './streetGraph';

interface SearchNode {
  entrance: Entrance;
  cost: number;
  previous: SearchNode | null;
}

/** Leaving the streets costs this many times as much as following a residential street. */
const OFF_STREET_FACTOR = 6;
/** A turn costs as much as this distance, which keeps paths from zigzagging through a grid. */
const TURN_PENALTY = 60;
const MAX_VISITED_ENTRANCES = 60_000;

function traceLegs(goal: SearchNode): Street[] {
  const legs: Street[] = [];
  for (let node = goal; node.previous; node = node.previous) {
    const { street, point } = node.previous.entrance;
    legs.unshift({ ...street, start: point, end: node.entrance.point });
  }
  return legs;
}

/** The quickest path by A*, as the part of each street that it follows, in plan coordinates. */
export function findPath(plan: StreetPlan, from: Point, to: Point, mode: TravelMode): Street[] {
  const graph = createStreetGraph(plan, mode, [from, to]);
  const starts = graph.findEntrancesNear(from);
  const goals = new Map(graph.findEntrancesNear(to).map(goal => [goal.street, goal]));
  if (starts.length === 0 || goals.size === 0) throw createRouteError('route_no_coverage');

  const speeds = SPEEDS[mode];
  const offStreetSpeed = speeds.residential / OFF_STREET_FACTOR;
  const visited = new Set<Entrance>();
  const queue = new FlatQueue<SearchNode>();

  function enqueueEntrance(entrance: Entrance, cost: number, previous: SearchNode | null): void {
    if (visited.has(entrance)) return;
    const estimatedTotalCost = cost + getDistance(entrance.point, to) / speeds.highway;
    queue.push({ entrance, cost, previous }, estimatedTotalCost);
  }

  function expandNode(node: SearchNode): void {
    const { street, point } = node.entrance;
    const getCostTo = (next: Entrance): number => {
      const penalty = next.street.name === street.name ? 0 : TURN_PENALTY;
      return node.cost + (getDistance(point, next.point) + penalty) / speeds[street.kind];
    };
    for (const junction of graph.findJunctions(street)) {
      enqueueEntrance(junction, getCostTo(junction), node);
    }
    const goal = goals.get(street);
    if (goal) {
      enqueueEntrance(goal, getCostTo(goal) + getDistance(goal.point, to) / offStreetSpeed, node);
    }
  }

  for (const start of starts) {
    enqueueEntrance(start, getDistance(from, start.point) / offStreetSpeed, null);
  }
  for (let node = queue.pop(); node && visited.size < MAX_VISITED_ENTRANCES; node = queue.pop()) {
    if (node.entrance === goals.get(node.entrance.street)) return traceLegs(node);
    if (visited.has(node.entrance)) continue;
    visited.add(node.entrance);
    expandNode(node);
  }
  throw createRouteError('route_no_path');
}
