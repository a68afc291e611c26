import * as v from "valibot";
import { decode } from "vlq";

import type { Position } from "@companion/core/match/match";

/** Whole numbers as base64 VLQ text, in which a small number takes one byte. */
export const NumbersSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9+/]*$/));

/** Stands for null among numbers that are never negative. */
export const NONE = -1;

export function positionNumbers(position: Position | null): number[] {
  return position ? [1, position.x, position.y] : [0];
}

/** Reads numbers back in the order written. Past the end it gives zeros. */
export class NumberReader {
  private readonly numbers: number[];
  private index = 0;

  constructor(text: string) {
    this.numbers = decode(text);
  }

  get hasMore(): boolean {
    return this.index < this.numbers.length;
  }

  next(): number {
    return this.numbers[this.index++] ?? 0;
  }

  nextOrNull(): number | null {
    const value = this.next();
    return value === NONE ? null : value;
  }

  list(length: number): number[] {
    const start = this.index;
    this.index += Math.max(0, length);
    return this.numbers.slice(start, this.index);
  }

  position(): Position | null {
    return this.next() ? { x: this.next(), y: this.next() } : null;
  }
}
