import * as v from "valibot";

import type { Act } from "../catalog/catalog";
import { isDodge, type RrUpdate } from "./rr";

export const LOWEST_TIER = 3;
export const IMMORTAL = 24;

export const RankSchema = v.object({
  /** 0 is unranked. */
  tier: v.number(),
  rr: v.number(),
  /** The highest tier of any act, in today's numbering. */
  peakTier: v.number(),
  placementsLeft: v.number(),
  /** Null where neither Riot nor the catalog names a running act. */
  act: v.nullable(
    v.object({
      id: v.string(),
      name: v.string(),
      startsAt: v.number(),
      endsAt: v.number(),
    }),
  ),
});

export type Rank = v.InferOutput<typeof RankSchema>;

/** Where a player finished, or stands, in one act of one ranked queue. */
export interface ActStanding {
  actId: string;
  tier: number;
  rr: number;
  /** The highest tier at which a match was won. */
  bestTier: number;
  games: number;
  placementsLeft: number;
}

export interface Standings {
  acts: ActStanding[];
  /** The newest ranked update, where it is the newest update of any kind. */
  latest: RrUpdate | null;
}

/** Ascendant was put in at 21, which moved Immortal and Radiant up by three. */
const ASCENDANT_SINCE = Date.UTC(2022, 5, 21);

function inTodaysTiers(tier: number, act: Act | undefined): number {
  return act && act.startsAt < ASCENDANT_SINCE && tier >= 21 ? tier + 3 : tier;
}

export function rankOf(
  standings: Standings,
  acts: readonly Act[],
  act: Act | null,
): Rank {
  // With no act known, the act of the latest ranked match is the best guess.
  const actId = act?.id ?? standings.latest?.actId;
  const [standing] = standings.acts
    .filter((other) => other.actId === actId)
    .sort((a, b) => b.games - a.games);
  // From Immortal, an act's own tier can lag behind the latest update's.
  const { latest } = standings;
  const isCurrent = latest && latest.actId === actId && !isDodge(latest);
  const { tier = 0, rr = 0 } = (isCurrent ? latest : standing) ?? {};
  const peaks = standings.acts.map((past) =>
    inTodaysTiers(
      Math.max(past.tier, past.bestTier),
      acts.find(({ id }) => id === past.actId),
    ),
  );
  return {
    tier,
    rr,
    peakTier: Math.max(tier, ...peaks),
    placementsLeft: tier === 0 ? (standing?.placementsLeft ?? 0) : 0,
    act,
  };
}

/** Whether an update of the rank's own act has left the player somewhere else. */
export function isBehind(rank: Rank, update: RrUpdate): boolean {
  const isSamePlace = update.tier === rank.tier && update.rr === rank.rr;
  return update.actId === rank.act?.id && !isSamePlace;
}
