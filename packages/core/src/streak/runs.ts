import { DAYS_PER_SHIELD, MOST_SHIELDS, type Span } from "./streak";

/** One unbroken streak. `first` and `last` are rotation numbers. */
export interface Run {
  first: number;
  last: number;
  count: number;
  shields: number;
}

export function survives(
  run: Pick<Run, "last" | "shields">,
  nextOpen: number,
): boolean {
  return nextOpen - run.last - 1 <= run.shields;
}

/** The streak after a later span of opens: this run carried on, or a new one. */
export function extend(run: Run | undefined, [first, last]: Span): Run {
  const before =
    run && survives(run, first)
      ? { ...run, shields: run.shields - (first - run.last - 1) }
      : { first, count: 0, shields: 0 };
  const count = before.count + last - first + 1;
  const earned =
    Math.floor(count / DAYS_PER_SHIELD) -
    Math.floor(before.count / DAYS_PER_SHIELD);
  const shields = Math.min(before.shields + earned, MOST_SHIELDS);
  return { first: before.first, last, count, shields };
}

/** Every streak that these opens made, oldest first. */
export function runsOf(opened: Span[]): Run[] {
  const runs: Run[] = [];
  for (const span of opened) {
    const previous = runs.at(-1);
    const run = extend(previous, span);
    if (run.first === previous?.first) runs.pop();
    runs.push(run);
  }
  return runs;
}

/** The same rotations in the fewest spans, oldest first. */
export function joinSpans(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const [first, last] of [...spans].sort((a, b) => a[0] - b[0])) {
    const previous = joined.at(-1);
    if (previous && first <= previous[1] + 1)
      previous[1] = Math.max(previous[1], last);
    else joined.push([first, last]);
  }
  return joined;
}
