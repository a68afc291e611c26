import * as v from "valibot";

import { isRankedQueue } from "@companion/core/match/labels";
import type { ActStanding, Standings } from "@companion/core/rank/rank";

import type { Game } from "../game";
import { Id, parseJson, readEach, readWire } from "../wire";
import { Count, Tier } from "./fields";
import { WireRrUpdate } from "./rr-updates";

const WireStandings = v.object({
  QueueSkills: v.nullable(
    v.record(
      v.string(),
      v.nullable(
        v.object({
          SeasonalInfoBySeasonID: v.nullish(v.record(v.string(), v.unknown())),
        }),
      ),
    ),
    {},
  ),
  LatestCompetitiveUpdate: v.fallback(v.nullable(WireRrUpdate), null),
});

const WireAct = v.object({
  SeasonID: Id,
  CompetitiveTier: Tier,
  RankedRating: Count,
  NumberOfGames: Count,
  GamesNeededForRating: Count,
  WinsByTier: v.nullish(
    v.record(v.pipe(v.string(), v.digits()), v.number()),
    {},
  ),
});

export function parseStandings(text: string): Standings {
  const wire = readWire(WireStandings, parseJson(text, "rank"), "rank");
  const entries = Object.entries(wire.QueueSkills)
    .filter(([queue]) => isRankedQueue(queue))
    .flatMap(([, skill]) => Object.values(skill?.SeasonalInfoBySeasonID ?? {}));
  const latest = wire.LatestCompetitiveUpdate;
  return {
    acts: readEach(WireAct, entries).read.map((act): ActStanding => ({
      actId: act.SeasonID,
      tier: act.CompetitiveTier,
      rr: act.RankedRating,
      bestTier: Math.max(0, ...Object.keys(act.WinsByTier).map(Number)),
      games: act.NumberOfGames,
      placementsLeft: act.GamesNeededForRating,
    })),
    // The latest update of an unranked match is all zeros.
    latest: latest && latest.tier > 0 ? latest : null,
  };
}

export async function fetchStandings(game: Game): Promise<Standings> {
  const { text } = await game.call({ path: `/mmr/v1/players/${game.puuid}` });
  return parseStandings(text);
}
