// Streaks for tests.
import fc from "fast-check";

import { DAY, HOUR } from "../time";
import { countOpen } from "./count";
import { NO_STREAK, type Streak } from "./streak";

export const SEEDED = { seed: 2027, numRuns: 300 };

/** A moment of a sample's day, whose rotation begins at midnight UTC. */
export function at(day: number, sinceReset = 10 * HOUR): number {
  return Date.UTC(2027, 0, 1) + day * DAY + sinceReset;
}

/** One character a day: "x" is an open, and "." a day without one. */
export function opens(days: string): Streak {
  return [...days].reduce(
    (streak, day, index) =>
      day === "x" ? countOpen(streak, at(index)) : streak,
    NO_STREAK,
  );
}

export const anyDays = fc
  .array(fc.tuple(fc.nat(35), fc.nat(5)), { maxLength: 8 })
  .map((spells) =>
    spells.map(([on, off]) => "x".repeat(on) + ".".repeat(off)).join(""),
  );
