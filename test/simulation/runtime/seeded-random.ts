import { createHash } from "node:crypto";

const UINT32_RANGE = 2 ** 32;

/** A pseudorandom sequence that depends only on `seed`. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  drawBytes(outputLength: number): Buffer {
    this.drawCount += 1;
    return createHash("shake128", { outputLength }).update(`${this.seed}/${this.drawCount}`).digest();
  }

  /** At least 0 and less than 1. */
  drawFraction(): number {
    return this.drawBytes(4).readUInt32BE() / UINT32_RANGE;
  }

  drawBoolean(probability = 0.5): boolean {
    return this.drawFraction() < probability;
  }

  /** From 1 to `maximum`, with each order of magnitude equally likely. */
  drawLogUniform(maximum: number): number {
    return Math.round(maximum ** this.drawFraction());
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(this.drawFraction() * items.length)];
    if (item === undefined) throw new Error("items is empty");
    return item;
  }
}
