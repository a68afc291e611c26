import { acs, adr, headshotRate, kast, kd, type Totals } from "./formulas";
import { firstKill } from "./kills";
import {
  participants,
  type MatchDetail,
  type Participant,
  type Seat,
} from "./match";
import { isRemake, placeOf, pointsOf } from "./outcome";
import { countedRounds, totalsOf } from "./totals";

export interface ScoreLine {
  player: Participant;
  totals: Totals;
  acs: number | null;
  adr: number | null;
  kast: number | null;
  headshotRate: number | null;
  kd: number;
  firstKills: number;
  firstDeaths: number;
  /** Set in a free-for-all. */
  place: number | null;
  mvp: "match" | "team" | null;
  /** From 1, shared by those who queued together; null for a solo player. */
  party: number | null;
}

export interface ScoreTable {
  /** "all" is the one table of a free-for-all. */
  side: "own" | "other" | "all";
  score: number | null;
  lines: ScoreLine[];
}

/** Everyone who played, best first: by combat score, so by ACS, or by points. */
export function ranking(match: MatchDetail): Participant[] {
  const points = (player: Participant): number =>
    match.kind === "free-for-all" ? pointsOf(match, player) : 0;
  return participants(match).sort(
    (a, b) =>
      points(b) - points(a) ||
      b.stats.combatScore - a.stats.combatScore ||
      b.stats.kills - a.stats.kills,
  );
}

/** Riot's choice where it names one, else the top of the ranking. */
function mvpOf(
  match: MatchDetail,
  ranked: Participant[],
  { seat, team }: Participant,
): ScoreLine["mvp"] {
  if (isRemake(match)) return null;
  if (seat === (match.mvp ?? ranked[0]?.seat)) return "match";
  if (match.kind === "free-for-all") return null;
  const mates = ranked.filter((player) => player.team === team);
  if (mates.some((mate) => mate.seat === (match.mvp ?? ranked[0]?.seat)))
    return null;
  return seat === (match.teams[team ?? -1]?.mvp ?? mates[0]?.seat)
    ? "team"
    : null;
}

/** In a custom game the whole lobby is one party, which tells nothing. */
function sharedParties(match: MatchDetail): number[] {
  if (match.isCustom) return [];
  const all = participants(match).map(({ party }) => party);
  return [...new Set(all.filter((id, index) => all.indexOf(id) !== index))];
}

export function scoreLines(match: MatchDetail): ScoreLine[] {
  const ranked = ranking(match);
  const parties = sharedParties(match);
  const openings = countedRounds(match).flatMap(
    (round) => firstKill(match, round) ?? [],
  );
  const opened = (role: "killer" | "victim", seat: Seat): number =>
    openings.filter((kill) => kill[role] === seat).length;

  return ranked.map((player) => {
    const totals = totalsOf(match, player);
    return {
      player,
      totals,
      acs: acs(totals),
      adr: adr(totals),
      kast: kast(totals),
      headshotRate: headshotRate(totals),
      kd: kd(totals),
      firstKills: opened("killer", player.seat),
      firstDeaths: opened("victim", player.seat),
      place: match.kind === "free-for-all" ? placeOf(match, player) : null,
      mvp: mvpOf(match, ranked, player),
      party: parties.indexOf(player.party) + 1 || null,
    };
  });
}

/** One table per team, the viewer's first. */
export function scoreboard(
  match: MatchDetail,
  viewer: Participant,
): ScoreTable[] {
  const lines = scoreLines(match);
  if (match.kind === "free-for-all")
    return [{ side: "all", score: null, lines }];
  const teams = new Set([viewer.team, ...lines.map((l) => l.player.team)]);
  return [...teams].map((team) => ({
    side: team === viewer.team ? "own" : "other",
    score: match.teams[team ?? -1]?.score ?? null,
    lines: lines.filter(({ player }) => player.team === team),
  }));
}
