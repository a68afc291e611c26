import { DAY, HOUR } from "../time";
import type { MatchRow } from "./row";

/** Riot lists a match a little before it has its details. */
const SETTLES_WITHIN = 3 * HOUR;

/** Whether a problem is of the kind that passes, so that every sync tries again. */
export function isPassing({ problem, startedAt }: MatchRow): boolean {
  if (!problem) return false;
  const wasEarly = problem.at - startedAt < SETTLES_WITHIN;
  return problem.kind === "failed" || (problem.kind === "missing" && wasEarly);
}

/** A lasting problem is tried once a day, for as long as Riot lists the match. */
export function isDue(row: MatchRow, now: number, isListed: boolean): boolean {
  if (row.summary) return false;
  if (!row.problem || isPassing(row)) return true;
  return isListed && Math.abs(now - row.problem.at) >= DAY;
}

/** Why a row has no summary. */
export function waitingText(row: MatchRow): string {
  switch (row.problem?.kind) {
    case "missing":
      return isPassing(row) ? "Not ready yet" : "No longer at Riot";
    case "unreadable":
      return "Could not be read";
    case "failed":
      return "Download failed";
    default:
      return "Waiting for details";
  }
}
