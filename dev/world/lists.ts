/** Parses a comma-separated word list, which is far more compact in source than an array. */
export function splitList(text: string): string[] {
  return text.split(',').map(item => item.trim());
}

export function createArray<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}
