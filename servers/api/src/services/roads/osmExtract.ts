import { createReadStream } from 'node:fs';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { OperatorError } from '../../operatorError';

type OsmElement =
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; tags?: { highway?: string } }
  | { type?: 'relation' };

const FILE_SIGNATURE = 'OSMHeader';

async function parseExtract(filePath: string, visit: (element: OsmElement) => void): Promise<void> {
  const parser = new OSMTransform({ withTags: { node: false, way: ['highway'], relation: false } });
  parser.on('data', (elements: OsmElement[]) => elements.forEach(visit));
  let isFirstChunk = true;
  // The parser throws from `write` on bad input, which in a pipeline would be an uncaught exception.
  for await (const chunk of createReadStream(filePath)) {
    if (isFirstChunk && !chunk.includes(FILE_SIGNATURE)) throw new Error('Missing file signature');
    isFirstChunk = false;
    parser.write(chunk);
  }
  await finished(parser.end());
}

/** Streams the elements of an `.osm.pbf` file to `visit`. */
export async function readOsmExtract(
  filePath: string,
  visit: (element: OsmElement) => void,
): Promise<void> {
  await parseExtract(filePath, visit).catch((cause: NodeJS.ErrnoException) => {
    const message = cause.syscall
      ? `Cannot read ${filePath} (${cause.code}).`
      : `${filePath} is not a complete OpenStreetMap extract in .osm.pbf format.`;
    throw new OperatorError(message, { cause });
  });
}
