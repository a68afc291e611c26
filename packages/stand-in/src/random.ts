import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

function hash(text: string, salt: number): number {
  let value = 0x811c9dc5 ^ salt;
  for (let index = 0; index < text.length; index++) {
    value = Math.imul(value ^ text.charCodeAt(index), 0x01000193);
    value ^= value >>> 15;
  }
  return Math.imul(value ^ (value >>> 13), 0x5bd1e995) >>> 0;
}

/** The same label always gives the same uuid. */
export function uuidOf(label: string): string {
  return [1, 2, 3, 4]
    .map((salt) =>
      hash(label, salt * 0x9e3779b9)
        .toString(16)
        .padStart(8, "0"),
    )
    .join("")
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}

/** The same label always gives the same draws. */
export class Random {
  readonly #generator;

  constructor(label: string) {
    this.#generator = xoroshiro128plus(hash(label, 0) | 0);
    // The generator's first outputs follow its seed too closely.
    for (let skipped = 0; skipped < 4; skipped++) this.#generator.next();
  }

  /** Both ends included. */
  int(min: number, max: number): number {
    return uniformInt(this.#generator, min, max);
  }

  chance(probability: number): boolean {
    return this.int(0, 9999) < probability * 10000;
  }

  pick<T>(choices: readonly T[]): T {
    return choices[this.int(0, choices.length - 1)] as T;
  }

  /** Up to `count` different entries, in random order. */
  sample<T>(choices: readonly T[], count: number): T[] {
    const picked = new Set<number>();
    while (picked.size < Math.min(count, choices.length))
      picked.add(this.int(0, choices.length - 1));
    return [...picked].map((index) => choices[index] as T);
  }
}
