import { findFirstIndex } from './binarySearch';

interface Entry {
  key: number;
  id: number;
  row: number;
}

function isBefore(key: number, id: number, entry: Entry | undefined): boolean {
  return entry === undefined || key < entry.key || (key === entry.key && id < entry.id);
}

/** Keeps the `limit` rows with the lowest keys. Ties go by id. */
export class TopRows {
  private readonly limit: number;
  private readonly entries: Entry[] = [];
  /** The last entry, once there are `limit` of them. */
  private cutoff: Entry | undefined;

  constructor(limit: number) {
    this.limit = limit;
  }

  canAccept(key: number, id: number): boolean {
    return isBefore(key, id, this.cutoff);
  }

  addRow(key: number, id: number, row: number): void {
    const { entries, limit } = this;
    const position = findFirstIndex(entries.length, index => isBefore(key, id, entries[index]));
    entries.splice(position, 0, { key, id, row });
    if (entries.length > limit) entries.pop();
    if (entries.length === limit) this.cutoff = entries[limit - 1];
  }

  listRows(): number[] {
    return this.entries.map(entry => entry.row);
  }
}
