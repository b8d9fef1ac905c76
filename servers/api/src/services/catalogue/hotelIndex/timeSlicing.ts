import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 1;
export const ROWS_PER_RANGE = 8192;

/** Visits every item, yielding to the event loop each millisecond so that requests are served. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let deadline = performance.now() + SLICE_MS;
  for (const item of items) {
    visit(item);
    if (performance.now() < deadline) continue;
    await setImmediate();
    deadline = performance.now() + SLICE_MS;
  }
}

/** Like `forEachInSlices`, over consecutive ranges of the rows from 0 up to `rowCount`. */
export function forEachRowRange(
  rowCount: number,
  visit: (start: number, end: number) => void,
): Promise<void> {
  const length = Math.ceil(rowCount / ROWS_PER_RANGE);
  const starts = Array.from({ length }, (_, index) => index * ROWS_PER_RANGE);
  return forEachInSlices(starts, start => visit(start, Math.min(start + ROWS_PER_RANGE, rowCount)));
}
