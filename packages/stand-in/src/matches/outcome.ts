import { RIFLES } from "./economy";
import { Fight, type Arena } from "./fight";
import type { Seat } from "./lobby";
import { modeOf, roundWinners } from "./modes";
import type { Plan } from "./plan";
import { playSpikeRound, surrenderedRound } from "./spike-round";

export interface Outcome {
  teams: object[];
  roundResults: object[];
  /** What Riot puts in `stats.roundsPlayed`: one too many after a vote. */
  roundsClaimed: number;
}

function sidesOf(
  { seats }: Arena,
  plan: Plan,
): [winner: string, loser: string] {
  const [own = "", other = ""] = [seats[0]?.teamId, seats[5]?.teamId];
  return plan.won ? [own, other] : [other, own];
}

function playRounds(arena: Arena, plan: Plan, half: number): Outcome {
  const [winner, loser] = sidesOf(arena, plan);
  const winners = roundWinners(arena.random, plan);
  const roundResults = winners.map((isWinners, round) =>
    playSpikeRound(arena, round, half, isWinners ? winner : loser),
  );
  const won = winners.filter(Boolean).length;
  const isSurrender = plan.ending === "surrender";
  const padding = isSurrender ? modeOf(plan.queue).target - won : 0;
  for (let count = 0; count < padding; count++)
    roundResults.push(
      surrenderedRound(arena, roundResults.length, half, winner),
    );
  const isDecided = plan.ending !== "draw" && plan.ending !== "remake";
  const team = (teamId: string, numPoints: number): object => ({
    teamId,
    won: isDecided && teamId === winner,
    roundsPlayed: roundResults.length,
    roundsWon: numPoints + (teamId === winner ? padding : 0),
    numPoints,
  });
  return {
    teams: [team(winner, won), team(loser, winners.length - won)],
    roundResults,
    roundsClaimed:
      winners.length + (isSurrender || plan.ending === "draw" ? 1 : 0),
  };
}

/** Players respawn and fight on until one side has its kills. */
function playBrawl(arena: Arena, plan: Plan): Outcome {
  const { random, seats } = arena;
  const { target } = modeOf(plan.queue);
  const isFreeForAll = plan.queue.endsWith("deathmatch");
  const killsPerPoint = plan.queue.endsWith("ggteam") ? 7 : 1;
  const fight = new Fight(arena, 0);
  const kills = new Map(seats.map(({ teamId }) => [teamId, 0]));
  const pointsOf = (teamId: string): number =>
    Math.floor((kills.get(teamId) ?? 0) / killsPerPoint);
  let killer: Seat;
  do {
    killer = fight.pickBySkill(seats);
    const { teamId } = killer;
    const victim = random.pick(seats.filter((seat) => seat.teamId !== teamId));
    killer.weapon = random.pick(RIFLES);
    fight.time += random.int(300, 3500);
    if (!isFreeForAll) fight.hit(killer, victim, random.int(110, 180));
    fight.kill(killer, victim);
    kills.set(teamId, (kills.get(teamId) ?? 0) + 1);
  } while (pointsOf(killer.teamId) < target);

  const winningTeam = killer.teamId;
  return {
    teams: [...kills.keys()].map((teamId) => ({
      teamId,
      won: teamId === winningTeam,
      roundsPlayed: 1,
      roundsWon: teamId === winningTeam ? 1 : 0,
      numPoints: pointsOf(teamId),
    })),
    roundResults: [
      fight.finish({ winningTeam, winningTeamRole: "FreeForAll" }),
    ],
    roundsClaimed: 1,
  };
}

/** The plan decides who wins a spike mode. A one-round mode is left to the fights. */
export function playMatch(arena: Arena, plan: Plan): Outcome {
  const { half } = modeOf(plan.queue);
  return half ? playRounds(arena, plan, half) : playBrawl(arena, plan);
}
