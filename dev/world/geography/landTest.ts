import { mesh } from 'topojson-client';
import type { LandTest } from '../world.types';

type Topology = Parameters<typeof mesh>[0];

interface Edge {
  fromLng: number;
  fromLat: number;
  toLng: number;
  toLat: number;
}

const BANDS_PER_DEGREE = 50;

function getBandIndex(lng: number): number {
  return Math.floor((lng + 180) * BANDS_PER_DEGREE);
}

function listCoastEdges(land: Topology): Edge[] {
  return mesh(land).coordinates.flatMap(line =>
    line.slice(1).map(([toLng = 0, toLat = 0], index) => {
      const [fromLng = 0, fromLat = 0] = line[index] ?? [];
      return { fromLng, fromLat, toLng, toLat };
    }),
  );
}

/**
 * Builds a point-in-polygon test on a `world-atlas` land file. The North Pole is at sea, so a
 * position is on land if the meridian from it to the pole crosses the coast an odd number of times.
 */
export function createLandTest(land: Topology): LandTest {
  const bands = Array.from({ length: getBandIndex(180) + 1 }, (): Edge[] => []);
  for (const edge of listCoastEdges(land)) {
    const west = Math.min(edge.fromLng, edge.toLng);
    const east = Math.max(edge.fromLng, edge.toLng);
    const crossesAntimeridian = east - west > 180;
    if (crossesAntimeridian) continue;
    for (let index = getBandIndex(west); index <= getBandIndex(east); index++) {
      bands[index]?.push(edge);
    }
  }

  return ({ lat, lng }) => {
    let isOnLand = false;
    for (const { fromLng, fromLat, toLng, toLat } of bands[getBandIndex(lng)] ?? []) {
      const spansMeridian = Math.min(fromLng, toLng) <= lng && lng < Math.max(fromLng, toLng);
      if (!spansMeridian) continue;
      const crossingLat = fromLat + ((lng - fromLng) / (toLng - fromLng)) * (toLat - fromLat);
      if (crossingLat > lat) isOnLand = !isOnLand;
    }
    return isOnLand;
  };
}
