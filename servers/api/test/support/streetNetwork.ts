import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@nightpin/core';
import { importRoads } from '../../src/services/roads/roadImport.service';
import { encodeOsmPbf } from './osmPbf';

//  a ------- b ------- c   North Road
//  |         |         |
//  d <------ e <------ f   Market Street, one-way          j --- k   Island Road, unconnected
//  |    .  ' |         |   Garden Path, a footpath from g to e
//  g ------- h ------- i   South Road
//  West      Church    East Street

export const BLOCK_LENGTH_METRES = 300;

/** Blocks east and north of the centre. */
// prettier-ignore
const NODE_OFFSETS = {
  a: [-1, 1],  b: [0, 1],  c: [1, 1],
  d: [-1, 0],  e: [0, 0],  f: [1, 0],  j: [6, 0],  k: [7, 0],
  g: [-1, -1], h: [0, -1], i: [1, -1],
};

const WAY_TAGS = {
  abc: { highway: 'residential', name: 'North Road' },
  fed: { highway: 'residential', name: 'Market Street', oneway: 'yes' },
  ghi: { highway: 'residential', name: 'South Road' },
  gda: { highway: 'residential', name: 'West Street' },
  heb: { highway: 'residential', name: 'Church Street' },
  ifc: { highway: 'residential', name: 'East Street' },
  ge: { highway: 'footway', name: 'Garden Path' },
  jk: { highway: 'residential', name: 'Island Road' },
};

function getNodePosition({ lat, lng }, nodeName) {
  const [east, north] = NODE_OFFSETS[nodeName];
  const blockDegrees = BLOCK_LENGTH_METRES / METRES_PER_DEGREE;
  return {
    lat: lat + north * blockDegrees,
    lng: lng + (east * blockDegrees) / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

export function getStreetNetworkPositions(centre) {
  return {
    southWestCorner: getNodePosition(centre, 'g'),
    marketStreetExit: getNodePosition(centre, 'd'),
    island: getNodePosition(centre, 'j'),
  };
}

export function encodeStreetNetwork(centre) {
  const nodeNames = Object.keys(NODE_OFFSETS);
  return encodeOsmPbf({
    nodes: nodeNames.map(nodeName => getNodePosition(centre, nodeName)),
    ways: Object.entries(WAY_TAGS).map(([path, tags]) => ({
      nodeIndexes: [...path].map(nodeName => nodeNames.indexOf(nodeName)),
      tags,
    })),
  });
}

/** Builds the real engine's graph of the network above, with node `e` at `centre`. */
export async function importStreetNetwork(dataDirectory, centre, { replace = false } = {}) {
  const extractPath = join(dataDirectory, 'streets.osm.pbf');
  await writeFile(extractPath, encodeStreetNetwork(centre));
  return importRoads(extractPath, { dataDirectory, replace, reportProgress: () => {} });
}
