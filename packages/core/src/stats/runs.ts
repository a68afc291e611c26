import type { MatchResult } from "../match/outcome";

export interface Runs {
  /** Null until a match has been won or lost. */
  current: { result: "win" | "loss"; length: number } | null;
  longestWin: number;
  longestLoss: number;
}

/** Takes results newest first. Only a win or a loss breaks or extends a run. */
export function runsOf(results: readonly MatchResult[]): Runs {
  const runs: NonNullable<Runs["current"]>[] = [];
  for (const result of results) {
    if (result !== "win" && result !== "loss") continue;
    const run = runs[runs.length - 1];
    if (run?.result === result) run.length++;
    else runs.push({ result, length: 1 });
  }
  const longest = (wanted: MatchResult): number =>
    Math.max(0, ...runs.map((run) => (run.result === wanted ? run.length : 0)));
  return {
    current: runs[0] ?? null,
    longestWin: longest("win"),
    longestLoss: longest("loss"),
  };
}
