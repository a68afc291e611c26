import { participants, type MatchDetail, type Round, type Seat } from "./match";

export interface LastStand {
  seat: Seat;
  /** How many enemies were alive when it began. */
  against: number;
  /** A last stand that was won is a clutch. */
  won: boolean;
}

/**
 * The moment that a team was down to one living player, with enemies alive.
 * Riot lists no revives, so a player who dies again later in the round is taken
 * to have been alive in between.
 */
export function lastStand(
  match: MatchDetail,
  round: Round,
  team: number | null,
): LastStand | null {
  const players = participants(match);
  const size = players.filter((player) => player.team === team).length;
  if (size < 2) return null;

  for (const [index, kill] of round.kills.entries()) {
    if (match.players[kill.victim]?.team !== team) continue;
    const past = round.kills.slice(0, index + 1);
    const later = round.kills.slice(index + 1);
    const living = players.filter(
      ({ seat }) =>
        !past.some(({ victim }) => victim === seat) ||
        later.some(({ victim }) => victim === seat),
    );
    const [last, ...mates] = living.filter((player) => player.team === team);
    if (!last || mates.length > 0) continue;
    const against = living.length - 1;
    // The spike kills after the round is decided, which starts no last stand.
    if (against === 0 || kill.weapon === "spike") return null;
    if (round.defuse && kill.at > round.defuse.at) return null;
    return { seat: last.seat, against, won: round.winner === team };
  }
  return null;
}
