import { formatDate } from "../format";
import { isDodge, netRr, type RrUpdate } from "../rank/rr";
import { localDay } from "../time";
import type { MatchRow } from "./row";
import { tallyOf, type Tally } from "./tally";

type Played =
  | {
      kind: "match";
      key: string;
      at: number;
      row: MatchRow;
      rr: RrUpdate | null;
    }
  | { kind: "dodge"; key: string; at: number; rr: RrUpdate };

export interface DayHeading {
  kind: "day";
  key: string;
  at: number;
  tally: Tally;
  /** Null on a day without ranked play. */
  netRr: number | null;
}

/** A line of the match list: a day's heading, a match or a dodge. */
export type ListEntry = DayHeading | Played;

function headingOf(key: string, day: Played[]): DayHeading {
  const summaries = day.flatMap((entry) =>
    entry.kind === "match" ? (entry.row.summary ?? []) : [],
  );
  return {
    kind: "day",
    key,
    at: day[0]?.at ?? 0,
    tally: tallyOf(summaries),
    netRr: netRr(day.flatMap(({ rr }) => rr ?? [])),
  };
}

/**
 * The first `limit` matches, newest first, under a heading for each local day.
 * A heading sums up its whole day, even where the limit cuts the day short.
 */
export function listByDay(
  rows: readonly MatchRow[],
  updates: readonly RrUpdate[],
  limit: number,
): ListEntry[] {
  const rrOf = new Map(updates.map((update) => [update.matchId, update]));
  const played = [
    ...rows.map((row): Played => {
      const rr = rrOf.get(row.id) ?? null;
      return { kind: "match", key: row.id, at: row.startedAt, row, rr };
    }),
    ...updates.filter(isDodge).map((rr): Played => {
      const at = rr.startedAt;
      return { kind: "dodge", key: `dodge/${at}`, at, rr };
    }),
  ].sort((a, b) => b.at - a.at);

  const days = new Map<string, Played[]>();
  for (const entry of played) {
    const day = localDay(entry.at);
    days.set(day, [...(days.get(day) ?? []), entry]);
  }
  const entries = [...days].flatMap(([key, day]) => [
    headingOf(key, day),
    ...day,
  ]);
  if (rows.length <= limit) return entries;
  const last = entries.filter(({ kind }) => kind === "match")[limit - 1];
  return entries.slice(0, entries.findIndex((entry) => entry === last) + 1);
}

/** "Today", "Yesterday" or the date. */
export function dayName(time: number, now: number): string {
  if (localDay(time) === localDay(now)) return "Today";
  const yesterday = new Date(now).setDate(new Date(now).getDate() - 1);
  return localDay(time) === localDay(yesterday)
    ? "Yesterday"
    : formatDate(time, now);
}
