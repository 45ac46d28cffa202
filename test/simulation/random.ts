import {createHash} from 'node:crypto';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator. The seed is hashed so that consecutive seeds give unrelated sequences. */
export class Random {
  private state: number;

  constructor(seed: number) {
    const digest = createHash('sha256').update(String(seed)).digest();
    this.state = (digest.readUInt32BE() % (MODULUS - 1)) + 1;
  }

  nextFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** Both `min` and `max` are inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability = 0.5): boolean {
    return this.nextFraction() < probability;
  }

  /** Returns undefined when `values` is empty. */
  pickItem<T>(values: readonly T[]): T {
    return values[this.nextInteger(0, values.length - 1)];
  }

  pickWeightedItem<T extends {weight: number}>(values: readonly T[]): T {
    const totalWeight = values.reduce((sum, value) => sum + value.weight, 0);
    let remaining = this.nextFraction() * totalWeight;
    for (const value of values) {
      remaining -= value.weight;
      if (remaining < 0) {
        return value;
      }
    }
    return values[values.length - 1];
  }
}
