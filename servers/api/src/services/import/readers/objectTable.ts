import { createEnclosingBBox, getBBoxCentre, type Position } from '@nightpin/core';
import type { Cell, SourceTable } from './reader.types';

/** A record of a format in which each record names its own columns. */
export interface ObjectRecord {
  number: number;
  cells: Map<string, Cell>;
  defect?: string;
}

/** The columns that hold a geometry's centre, named as in Overpass's CSV output. */
export const GEOMETRY_COLUMNS = { lat: '@lat', lng: '@lon' };

const BATCH_SIZE = 500;

/** Adds the centre of `vertices`, so that a building becomes a point. */
export function setGeometryCells(cells: Map<string, Cell>, vertices: Position[]): void {
  const [first, ...others] = vertices;
  if (!first) return;
  const centre = others.length === 0 ? first : getBBoxCentre(createEnclosingBBox(first, others));
  cells.set(GEOMETRY_COLUMNS.lat, centre.lat).set(GEOMETRY_COLUMNS.lng, centre.lng);
}

/** Reads every record once to collect the columns, because any record may introduce one. */
export async function tabulateObjects(
  readRecords: () => Iterable<ObjectRecord> | AsyncIterable<ObjectRecord>,
): Promise<Pick<SourceTable, 'columns' | 'readBatches'>> {
  const columnSet = new Set<string>();
  for await (const { cells } of readRecords()) {
    for (const column of cells.keys()) columnSet.add(column);
  }
  const columns = [...columnSet];

  return {
    columns,
    async *readBatches() {
      let batch = [];
      for await (const record of readRecords()) {
        batch.push({ ...record, cells: columns.map(column => record.cells.get(column)) });
        if (batch.length < BATCH_SIZE) continue;
        yield batch;
        batch = [];
      }
      yield batch;
    },
  };
}
