interface Entry {
  key: number;
  id: number;
  row: number;
}

function isBefore(key: number, id: number, entry: Entry): boolean {
  return key < entry.key || (key === entry.key && id < entry.id);
}

const UNFILLED_ENTRY: Entry = { key: Infinity, id: Infinity, row: -1 };

/** Keeps the `limit` rows with the lowest keys. Ties go by id. */
export class TopRows {
  /** A binary heap whose root is the last entry of the order. */
  private readonly heap: Entry[];

  constructor(limit: number) {
    this.heap = new Array<Entry>(limit).fill(UNFILLED_ENTRY);
  }

  /** No row with a higher key can be accepted. */
  getMaxKey(): number {
    return this.getEntry(0).key;
  }

  canAccept(key: number, id: number): boolean {
    return isBefore(key, id, this.getEntry(0));
  }

  /** Replaces the last row. `canAccept` must be true for the new one. */
  addRow(key: number, id: number, row: number): void {
    const { heap } = this;
    let index = 0;
    for (let childIndex = 1; childIndex < heap.length; childIndex = 2 * index + 1) {
      const left = this.getEntry(childIndex);
      const hasRight = childIndex + 1 < heap.length;
      if (hasRight && isBefore(left.key, left.id, this.getEntry(childIndex + 1))) childIndex++;
      const child = this.getEntry(childIndex);
      if (!isBefore(key, id, child)) break;
      heap[index] = child;
      index = childIndex;
    }
    heap[index] = { key, id, row };
  }

  /** In no particular order. */
  listRows(): number[] {
    return this.heap.filter(entry => entry !== UNFILLED_ENTRY).map(entry => entry.row);
  }

  private getEntry(index: number): Entry {
    return this.heap[index] ?? UNFILLED_ENTRY;
  }
}
