import {
  areEnemies,
  type Kill,
  type MatchDetail,
  type Round,
  type Seat,
} from "./match";

const TRADE_WINDOW = 5000;

/** False for a self kill and a team kill. */
export function isEnemyKill(match: MatchDetail, kill: Kill): boolean {
  return areEnemies(match, kill.killer, kill.victim);
}

export function enemyKills(match: MatchDetail, round: Round): Kill[] {
  return round.kills.filter((kill) => isEnemyKill(match, kill));
}

export function killsBy(match: MatchDetail, round: Round, seat: Seat): Kill[] {
  return round.kills.filter(
    (kill) => kill.killer === seat && isEnemyKill(match, kill),
  );
}

export function firstKill(match: MatchDetail, round: Round): Kill | undefined {
  return round.kills.find((kill) => isEnemyKill(match, kill));
}

/** Whether `reply` is the victim's team killing the enemy behind `death`, in time. */
export function trades(match: MatchDetail, reply: Kill, death: Kill): boolean {
  return (
    reply.victim === death.killer &&
    reply.at >= death.at &&
    reply.at - death.at <= TRADE_WINDOW &&
    isEnemyKill(match, death) &&
    !areEnemies(match, reply.killer, death.victim)
  );
}

/** A kill, an assist, survival or a traded death. */
export function earnsKast(
  match: MatchDetail,
  round: Round,
  seat: Seat,
): boolean {
  const deaths = round.kills.filter(({ victim }) => victim === seat);
  return (
    deaths.length === 0 ||
    round.kills.some(
      (kill) =>
        tookPart(match, kill, seat) ||
        deaths.some((death) => trades(match, kill, death)),
    )
  );
}

function tookPart(match: MatchDetail, kill: Kill, seat: Seat): boolean {
  return (
    (kill.killer === seat || kill.assistants.includes(seat)) &&
    isEnemyKill(match, kill) &&
    areEnemies(match, seat, kill.victim)
  );
}
