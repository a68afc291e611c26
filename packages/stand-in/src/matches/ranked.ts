import type { Player } from "../players";
import type { StandIn } from "../stand-in";
import { actsOf } from "../world/game";
import { isRanked } from "./plan";
import { everPlayed, type Played } from "./schedule";

export const tierOf = (points: number): number => 3 + Math.floor(points / 100);

export function actIdAt(standIn: StandIn, time: number): string {
  return actsOf(standIn.state).find(({ endsAt }) => time < endsAt)?.id ?? "";
}

/** An unranked match has an update too, with every figure zero. */
export function rrUpdateOf(standIn: StandIn, match: Played): object {
  const ifRanked = (value: number): number => (isRanked(match) ? value : 0);
  return {
    MatchID: match.id,
    MapID: match.ending === "dodge" ? "" : match.mapPath,
    SeasonID: actIdAt(standIn, match.startedAt),
    QueueID: match.queue,
    MatchStartTime: match.startedAt,
    TierBeforeUpdate: ifRanked(tierOf(match.pointsBefore)),
    TierAfterUpdate: ifRanked(tierOf(match.pointsAfter)),
    RankedRatingBeforeUpdate: ifRanked(match.pointsBefore % 100),
    RankedRatingAfterUpdate: ifRanked(match.pointsAfter % 100),
    RankedRatingEarned: ifRanked(match.rrEarned),
    RankedRatingPerformanceBonus: 0,
    CompetitiveMovement: "MOVEMENT_UNKNOWN",
    AFKPenalty: 0,
    IsPlacementMatch: false,
  };
}

function seasonalInfo(SeasonID: string, matches: Played[]): object {
  const games = matches.filter(({ ending }) => ending !== "dodge");
  const wins = games.filter(({ rrEarned, won }) => won && rrEarned > 5);
  const WinsByTier: Record<number, number> = {};
  for (const tier of wins.map(({ pointsAfter }) => tierOf(pointsAfter)))
    WinsByTier[tier] = (WinsByTier[tier] ?? 0) + 1;
  const points = matches[0]?.pointsAfter ?? 0;
  return {
    SeasonID,
    NumberOfWins: wins.length,
    NumberOfGames: games.length,
    LeaderboardRank: 0,
    CompetitiveTier: tierOf(points),
    RankedRating: points % 100,
    WinsByTier: wins.length > 0 ? WinsByTier : null,
    GamesNeededForRating: 0,
  };
}

/** An act without games has no entry, and the latest update may be unranked. */
export function mmrOf(standIn: StandIn, player: Player): object {
  const played = everPlayed(standIn, player);
  const skillsOf = (queue: string): object => {
    const acts = actsOf(standIn.state).flatMap(({ id, startsAt, endsAt }) => {
      const matches = played.filter(
        (match) =>
          match.queue === queue &&
          startsAt <= match.startedAt &&
          match.startedAt < endsAt,
      );
      return matches.length > 0 ? [[id, seasonalInfo(id, matches)]] : [];
    });
    return {
      CurrentSeasonGamesNeededForRating: 0,
      SeasonalInfoBySeasonID: acts.length > 0 ? Object.fromEntries(acts) : null,
    };
  };
  const queues = new Set([
    "competitive",
    ...played.filter(isRanked).map(({ queue }) => queue),
  ]);
  return {
    Subject: player.puuid,
    QueueSkills: Object.fromEntries(
      [...queues].map((queue) => [queue, skillsOf(queue)]),
    ),
    LatestCompetitiveUpdate: played[0] ? rrUpdateOf(standIn, played[0]) : null,
  };
}

export function contentOf(standIn: StandIn): object {
  const now = standIn.now();
  return {
    DisabledIDs: [],
    Seasons: actsOf(standIn.state).map((act) => ({
      ID: act.id,
      Name: act.name.toUpperCase(),
      Type: "act",
      StartTime: new Date(act.startsAt).toISOString(),
      EndTime: new Date(act.endsAt).toISOString(),
      IsActive: act.startsAt <= now && now < act.endsAt,
    })),
  };
}
