const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park–Miller generator: the same seed always gives the same sequence. */
export class Random {
  constructor(private state: number) {}

  getFloat(min = 0, max = 1): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * this.state) / MODULUS;
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return Math.floor(this.getFloat(min, max + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getFloat() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new Error('items is empty');
    }
    return item;
  }

  /** Samples without replacement. `getBias` is added to each item's random rank, which lies between 0 and 1. */
  pickItems<Item>(items: readonly Item[], count: number, getBias: (item: Item) => number = () => 0): Item[] {
    return items
      .map((item) => ({ item, rank: this.getFloat() + getBias(item) }))
      .toSorted((left, right) => right.rank - left.rank)
      .slice(0, count)
      .map(({ item }) => item);
  }
}
