import * as v from "valibot";

import { PAGE_SIZE } from "@companion/core/matches/row";
import type { RrUpdate } from "@companion/core/rank/rr";

import type { Game } from "../game";
import { Figure, parseJson, readEach, readWire, unreadable } from "../wire";
import { Count, Entries, Moment, Tier } from "./fields";
import { fetchPageText, type Page } from "./page";

const WHAT = "RR history";

const Text = v.nullish(v.string(), "");

export const WireRrUpdate = v.pipe(
  v.object({
    MatchID: Text,
    MapID: Text,
    SeasonID: Text,
    MatchStartTime: Moment,
    TierBeforeUpdate: Tier,
    TierAfterUpdate: Tier,
    RankedRatingBeforeUpdate: Count,
    RankedRatingAfterUpdate: Count,
    RankedRatingEarned: Figure,
  }),
  v.transform((wire): RrUpdate => ({
    matchId: wire.MatchID.toLowerCase(),
    startedAt: wire.MatchStartTime,
    mapId: wire.MapID || null,
    actId: wire.SeasonID.toLowerCase() || null,
    tierBefore: wire.TierBeforeUpdate,
    rrBefore: wire.RankedRatingBeforeUpdate,
    tier: wire.TierAfterUpdate,
    rr: wire.RankedRatingAfterUpdate,
    earned: wire.RankedRatingEarned,
  })),
);

const WireUpdates = v.object({ Matches: Entries });

export function parseRrUpdates(text: string): Page<RrUpdate> {
  const { Matches } = readWire(WireUpdates, parseJson(text, WHAT), WHAT);
  const { read } = readEach(WireRrUpdate, Matches);
  if (read.length === 0 && Matches.length > 0)
    throw unreadable(WHAT, "none of its entries has the known shape");
  return { entries: read, isLast: Matches.length < PAGE_SIZE };
}

/** Without a queue, Riot would mix in a row of zeros for each unranked match. */
export async function fetchRrUpdates(
  game: Game,
  queue: string,
  page: number,
): Promise<Page<RrUpdate>> {
  const path = `/mmr/v1/players/${game.puuid}/competitiveupdates`;
  const query = `&queue=${encodeURIComponent(queue)}`;
  const text = await fetchPageText(game, path, page, query);
  return text === null ? { entries: [], isLast: true } : parseRrUpdates(text);
}
