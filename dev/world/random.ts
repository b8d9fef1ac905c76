type NonEmptyArray<Item> = readonly [Item, ...Item[]];

/** FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash;
}

/** A seeded generator (Mulberry32): equal seeds give equal sequences on every platform. */
export class Random {
  private state: number;

  constructor(seed: string) {
    this.state = hashText(seed);
  }

  /** Uniform in [min, max). */
  nextFloat(min = 0, max = 1): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  /** Uniform in [min, max]. */
  nextInteger(min: number, max: number): number {
    return Math.floor(this.nextFloat(min, max + 1));
  }

  nextBoolean(probability = 0.5): boolean {
    return this.nextFloat() < probability;
  }

  /** Approximately standard normal, bounded to (-3, 3). */
  nextNormal(): number {
    return this.nextFloat(-1, 1) + this.nextFloat(-1, 1) + this.nextFloat(-1, 1);
  }

  pickOne<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  /** Returns up to `count` distinct items in random order. */
  pickMany<Item>(items: readonly Item[], count: number): Item[] {
    const remaining = [...items];
    const picked: Item[] = [];
    while (picked.length < count && remaining.length > 0) {
      picked.push(...remaining.splice(this.nextInteger(0, remaining.length - 1), 1));
    }
    return picked;
  }

  /** `weights[index]` is the relative probability of `items[index]`. */
  pickWeighted<Item>(items: NonEmptyArray<Item>, weights: readonly number[]): Item {
    let remainder = this.nextFloat() * weights.reduce((sum, weight) => sum + weight, 0);
    for (const [index, item] of items.entries()) {
      remainder -= weights[index] ?? 0;
      if (remainder < 0) return item;
    }
    return items[0];
  }
}
