import { ID_LENGTH, idFromBytes } from "@family-trail/core";
import { createHash } from "node:crypto";

export class Dice {
  private pool = Buffer.alloc(0);
  private refills = 0;

  constructor(private readonly seed: number) {}

  random = (): number => {
    if (this.pool.length === 0) {
      const hash = createHash("shake128", { outputLength: 4096 });
      this.pool = hash.update(`${this.seed} ${this.refills++}`).digest();
    }
    const value = this.pool.readUInt32BE() / 2 ** 32;
    this.pool = this.pool.subarray(4);
    return value;
  };

  chance = (probability: number): boolean => this.random() < probability;

  /** Both ends included. */
  between = (least: number, most: number): number =>
    least + Math.floor(this.random() * (most - least + 1));

  pick<Item>(items: readonly Item[]): Item {
    const item = items[this.between(0, items.length - 1)];
    if (item === undefined) throw new Error("There is nothing to pick from.");
    return item;
  }

  id = (): string => idFromBytes(Uint8Array.from({ length: ID_LENGTH }, () => this.between(0, 35)));
}
