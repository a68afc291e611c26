import { sum, type Totals } from "./formulas";
import { earnsKast } from "./kills";
import type { MatchDetail, Participant, Round, Seat } from "./match";

/** The rounds that per-round figures divide by. One-round modes have none. */
export function countedRounds(match: MatchDetail): Round[] {
  return match.kind === "rounds" ? match.rounds : [];
}

export function roundTotals(
  match: MatchDetail,
  rounds: Round[],
  seat: Seat,
): Pick<Totals, "rounds" | "damage" | "kastRounds"> {
  return {
    rounds: rounds.length,
    damage: sum(rounds.map((round) => round.damage[seat] ?? 0)),
    kastRounds: rounds.filter((round) => earnsKast(match, round, seat)).length,
  };
}

export function totalsOf(match: MatchDetail, player: Participant): Totals {
  const { damageTo, combatScore, ...counts } = player.stats;
  const rounds = countedRounds(match);
  return {
    ...counts,
    ...roundTotals(match, rounds, player.seat),
    combatScore: rounds.length > 0 ? combatScore : 0,
  };
}
