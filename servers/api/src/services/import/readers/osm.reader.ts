import type { Position } from '@nightpin/core';
import { OSMTransform } from 'osm-pbf-parser-node';
import { OperatorError } from '../../../operatorError';
import { createReadError, type InputFile } from './inputFile';
import { setGeometryCells, tabulateObjects } from './objectTable';
import type { Cell, ReaderOptions, SourceTable } from './reader.types';

type OsmObject = { id: number; tags?: Record<string, string> } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number }[] }
);

type MemberType = 'node' | 'way';

/** The parser throws from `write`, where a pipe would turn damaged data into an uncaught error. */
async function* readBlocks(file: InputFile, withTags: boolean): AsyncGenerator<OsmObject[]> {
  const parser = new OSMTransform({ withTags });
  try {
    for await (const chunk of file.readChunks()) {
      parser.write(chunk);
      for (let block = parser.read(); block; block = parser.read()) yield block;
    }
    yield* parser.end();
  } catch (error) {
    throw createReadError('the OpenStreetMap extract, which is damaged or truncated', error);
  }
}

async function filterObjects(
  blocks: AsyncIterable<OsmObject[]>,
  isSelected: (object: OsmObject) => boolean,
): Promise<OsmObject[]> {
  const objects: OsmObject[] = [];
  for await (const block of blocks) objects.push(...block.filter(isSelected));
  return objects;
}

function listMemberIds(object: OsmObject, type: MemberType): number[] {
  if (object.type === 'relation') {
    return object.members.filter(member => member.type === type).map(member => member.ref);
  }
  return object.type === 'way' && type === 'node' ? object.refs : [];
}

/** Reads the members of `parents` in one pass, and returns a lookup of each parent's members. */
async function loadMembers(
  file: InputFile,
  parents: OsmObject[],
  type: MemberType,
): Promise<(parent: OsmObject) => OsmObject[]> {
  const ids = new Set(parents.flatMap(parent => listMemberIds(parent, type)));
  const isMember = (object: OsmObject): boolean => object.type === type && ids.has(object.id);
  const members = ids.size > 0 ? await filterObjects(readBlocks(file, false), isMember) : [];
  const membersById = new Map(members.map(member => [member.id, member]));
  // An extract lacks the members that lie beyond its border.
  return parent => listMemberIds(parent, type).flatMap(id => membersById.get(id) ?? []);
}

function listPositions(objects: OsmObject[]): Position[] {
  return objects
    .filter(object => object.type === 'node')
    .map(({ lat, lon }) => ({ lat, lng: lon }));
}

export function isOsmExtract(file: InputFile): boolean {
  return file.head.subarray(0, 16).includes('OSMHeader');
}

/** Holds only the selected objects and their members in memory, whatever the extract's size. */
export async function readOsmExtract(
  file: InputFile,
  { osmSelector }: ReaderOptions,
): Promise<SourceTable> {
  if (!osmSelector) {
    throw new OperatorError('An OpenStreetMap extract provides only hotels, places and roads.');
  }
  const selectedTags = Object.entries(osmSelector);
  const objects = await filterObjects(
    readBlocks(file, true),
    ({ tags }) => !!tags && selectedTags.some(([key, values]) => values.includes(tags[key] ?? '')),
  );
  if (objects.length === 0) throw new OperatorError('The extract has no objects of this kind.');
  const listWays = await loadMembers(file, objects, 'way');
  const listNodes = await loadMembers(file, [...objects, ...objects.flatMap(listWays)], 'node');

  const records = objects.map((object, index) => {
    const cells = new Map<string, Cell>(Object.entries(object.tags ?? {}));
    cells.set('@id', `${object.type}/${object.id}`);
    const nodes = [object, ...listWays(object)].flatMap(listNodes);
    setGeometryCells(cells, listPositions([object, ...nodes]));
    return { number: index + 1, cells };
  });
  return {
    format: 'an OpenStreetMap extract',
    numberingUnit: 'record',
    ...(await tabulateObjects(() => records)),
  };
}
