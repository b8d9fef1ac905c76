import { forEachRowRange } from './timeSlicing';

const END_OF_LIST = -1;

/**
 * Groups the indexes below `indexCount` by a key below `keyCount`, as linked lists in two typed
 * arrays. The returned function lists the indexes of a key in ascending order.
 */
export async function groupIndexes(
  indexCount: number,
  keyCount: number,
  getKey: (index: number) => number,
): Promise<(key: number) => number[]> {
  const lastIndexes = new Int32Array(keyCount).fill(END_OF_LIST);
  const previousIndexes = new Int32Array(indexCount);
  await forEachRowRange(indexCount, (start, end) => {
    for (let index = start; index < end; index++) {
      const key = getKey(index);
      previousIndexes[index] = lastIndexes[key] ?? END_OF_LIST;
      lastIndexes[key] = index;
    }
  });

  return key => {
    const indexes: number[] = [];
    let index = lastIndexes[key] ?? END_OF_LIST;
    while (index !== END_OF_LIST) {
      indexes.push(index);
      index = previousIndexes[index] ?? END_OF_LIST;
    }
    return indexes.reverse();
  };
}
