import * as v from "valibot";

import type { Position } from "@companion/core/match/match";

/** Whole numbers as base64 VLQ text, in which a small number takes one byte. */
export const NumbersSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9+/]*$/));

/** Stands for null among numbers that are never negative. */
export const NONE = -1;

export function positionNumbers(position: Position | null): number[] {
  return position ? [1, position.x, position.y] : [0];
}

const DIGITS = new Uint8Array(128);
[..."ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/"].forEach(
  (letter, digit) => (DIGITS[letter.charCodeAt(0)] = digit),
);

/**
 * Reads numbers back in the order written. Past the end it gives zeros. It does
 * not use vlq's `decode`, which took a third of the time to open a match.
 */
export class NumberReader {
  private index = 0;

  constructor(private readonly text: string) {}

  get hasMore(): boolean {
    return this.index < this.text.length;
  }

  /** A digit holds five bits, and a sixth if more follow. The lowest bit is the sign. */
  next(): number {
    let bits = 0;
    for (let shift = 0; this.index < this.text.length; shift += 5) {
      const digit = DIGITS[this.text.charCodeAt(this.index++)] ?? 0;
      bits |= (digit & 31) << shift;
      if (digit < 32) break;
    }
    return bits & 1 ? -(bits >>> 1) : bits >>> 1;
  }

  nextOrNull(): number | null {
    const value = this.next();
    return value === NONE ? null : value;
  }

  list(length: number): number[] {
    const numbers: number[] = [];
    while (numbers.length < length && this.hasMore) numbers.push(this.next());
    return numbers;
  }

  position(): Position | null {
    return this.next() ? { x: this.next(), y: this.next() } : null;
  }
}
