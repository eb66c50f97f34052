const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The Park-Miller generator. `seed` is a positive integer. */
export class Random {
  constructor(private seed: number) {}

  /** Both bounds are included. */
  drawInteger(min: number, max: number): number {
    this.seed = (this.seed * MULTIPLIER) % MODULUS;
    return min + (this.seed % (max - min + 1));
  }

  drawBoolean(): boolean {
    return this.drawInteger(0, 1) === 1;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)]!;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    const remaining = [...items];
    return items.flatMap(() => remaining.splice(this.drawInteger(0, remaining.length - 1), 1));
  }

  /** A generator whose values do not depend on how many this one draws later. */
  createChild(): Random {
    return new Random(this.drawInteger(1, 1_000_000_000));
  }
}
