import * as v from "valibot";

import { PlayerIdSchema } from "@companion/core/account";
import { PAGE_SIZE, type MatchRow } from "@companion/core/matches/row";

import type { Game } from "../game";
import { Id, parseJson, readEach, readWire, unreadable } from "../wire";
import { Entries, Moment } from "./fields";
import { fetchPageText, type Page } from "./page";

const WHAT = "match history";

const WireHistory = v.object({
  Total: v.nullish(v.number(), Infinity),
  History: Entries,
});

const WireEntry = v.object({
  // It becomes part of an address and of a storage key, as a player's id does.
  MatchID: v.pipe(Id, PlayerIdSchema),
  GameStartTime: Moment,
  QueueID: v.nullish(v.string(), ""),
});

export function parseHistory(text: string, page: number): Page<MatchRow> {
  const { Total, History } = readWire(WireHistory, parseJson(text, WHAT), WHAT);
  const { read } = readEach(WireEntry, History);
  if (read.length === 0 && History.length > 0)
    throw unreadable(WHAT, "none of its entries has the known shape");
  return {
    entries: read.map((entry) => ({
      id: entry.MatchID,
      startedAt: entry.GameStartTime,
      queue: entry.QueueID,
      summary: null,
      problem: null,
    })),
    isLast: History.length === 0 || (page + 1) * PAGE_SIZE >= Total,
  };
}

/** Pages count from 0. */
export async function fetchHistory(
  game: Game,
  page: number,
): Promise<Page<MatchRow>> {
  const path = `/match-history/v1/history/${game.puuid}`;
  const text = await fetchPageText(game, path, page);
  return text === null
    ? { entries: [], isLast: true }
    : parseHistory(text, page);
}
