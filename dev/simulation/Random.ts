/** A seeded generator (a Weyl sequence with an integer hash), so that a seed replays exactly. */
export class Random {
  constructor(private state: number) {}

  /** Returns a number in [0, 1). */
  getFraction(): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    let hash = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97);
    return ((hash ^ (hash >>> 15)) >>> 0) / 2 ** 32;
  }

  /** Returns an integer in [0, `limit`). */
  getInteger(limit: number): number {
    return Math.floor(this.getFraction() * limit);
  }

  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  getBytes(byteCount: number): Uint8Array {
    return Uint8Array.from({ length: byteCount }, () => this.getInteger(256));
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(items.length)];
  }

  shuffleItems<Item>(items: Item[]): Item[] {
    return items
      .map((item) => ({ item, rank: this.getFraction() }))
      .sort((first, second) => first.rank - second.rank)
      .map(({ item }) => item);
  }
}
