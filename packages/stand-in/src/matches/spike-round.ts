import { buy, pay } from "./economy";
import { Fight, type Arena } from "./fight";
import type { Seat } from "./lobby";
import { attackerOf } from "./modes";

const RESULTS = {
  elimination: { roundResult: "Eliminated", roundResultCode: "Elimination" },
  detonation: { roundResult: "Bomb detonated", roundResultCode: "Detonate" },
  defuse: { roundResult: "Bomb defused", roundResultCode: "Defuse" },
  timer: { roundResult: "Round timer expired", roundResultCode: "" },
};

function roleOf(teamId: string, round: number, half: number): string {
  return attackerOf(round, half) === teamId ? "Attacker" : "Defender";
}

function duel(
  arena: Arena,
  fight: Fight,
  isVictim: (seat: Seat) => boolean,
): void {
  const { random } = arena;
  const victim = random.pick(fight.alive.filter(isVictim));
  const enemies = fight.alive.filter((seat) => !isVictim(seat));
  const killer = fight.pickBySkill(enemies);
  const assistants = random.chance(0.45)
    ? random.sample(enemies, 1).filter((seat) => seat !== killer)
    : [];
  fight.time += random.chance(0.5)
    ? random.int(400, 4500)
    : random.int(5500, 12_000);
  for (const seat of assistants) fight.hit(seat, victim, random.int(25, 70));
  if (random.chance(0.45)) fight.hit(victim, killer, random.int(25, 100));
  fight.hit(killer, victim, random.int(110, 180));
  fight.kill(killer, victim, assistants);
  fight.alive = fight.alive.filter((seat) => seat !== victim);
}

/** One round of a spike mode, played out so that `winningTeam` takes it. */
export function playSpikeRound(
  arena: Arena,
  round: number,
  half: number,
  winningTeam: string,
): object {
  const { random, seats } = arena;
  const fight = new Fight(arena, round);
  for (const seat of seats) {
    if (round >= 2 * half) seat.credits = 5000;
    else if (round % half === 0) seat.credits = 800;
    fight.sheet(seat).economy = buy(random, seat);
  }

  const winningTeamRole = roleOf(winningTeam, round, half);
  const isWinner = (seat: Seat): boolean => seat.teamId === winningTeam;
  const isAttacker = (seat: Seat): boolean =>
    seat.teamId === attackerOf(round, half);
  const result = random.chance(0.65)
    ? "elimination"
    : winningTeamRole === "Attacker"
      ? "detonation"
      : random.pick(["defuse", "defuse", "defuse", "timer"] as const);
  const isPlanted =
    result === "elimination"
      ? winningTeamRole === "Attacker" && random.chance(0.6)
      : result !== "timer";

  // Whether each death is a winner's. The last one never is.
  const losers = result === "elimination" || result === "defuse" ? 4 : 2;
  const count = losers + random.pick([0, 1, 2, 2, 3, 3, 4]);
  const early = Array.from({ length: count }, (_, index) => index >= losers);
  const deaths = [...random.sample(early, count), false];
  const plantAt = isPlanted ? Math.max(1, deaths.length - 3) : -1;
  let spike = {};
  let plantedAt = 0;
  fight.time = random.int(4000, 15_000);
  deaths.forEach((isWinners, index) => {
    if (index === plantAt) {
      plantedAt = fight.time += 1000;
      spike = {
        bombPlanter: random.pick(fight.alive.filter(isAttacker)).subject,
        plantRoundTime: plantedAt,
        plantSite: random.pick(["A", "B"]),
        plantLocation: fight.place(),
        plantPlayerLocations: arena.isLean ? [] : fight.positions(fight.alive),
      };
    }
    duel(arena, fight, (seat) => isWinner(seat) === isWinners);
  });

  if (result === "defuse") {
    spike = {
      ...spike,
      bombDefuser: random.pick(fight.alive).subject,
      defuseRoundTime: (fight.time += 7000),
      defuseLocation: fight.place(),
      defusePlayerLocations: arena.isLean ? [] : fight.positions(fight.alive),
    };
  } else if (result === "detonation") {
    fight.time = plantedAt + 45_000;
    if (random.chance(0.5)) fight.dieToSpike(random.pick(fight.alive));
  }
  for (const seat of seats) {
    const { loadoutValue } = fight.sheet(seat).economy;
    pay(seat, isWinner(seat), fight.alive.includes(seat) ? loadoutValue : 0);
  }
  return fight.finish({
    ...RESULTS[result],
    ...spike,
    winningTeam,
    winningTeamRole,
    playerEconomies: seats.map((seat) => ({
      subject: seat.subject,
      ...fight.sheet(seat).economy,
    })),
    playerScores: seats.map((seat) => ({
      subject: seat.subject,
      score: fight.sheet(seat).score,
    })),
  });
}

/** One of the empty rounds with which Riot pads a surrender. */
export function surrenderedRound(
  arena: Arena,
  round: number,
  half: number,
  winningTeam: string,
): object {
  return new Fight(arena, round).finish({
    roundResult: "Surrendered",
    roundResultCode: "Surrendered",
    winningTeam,
    winningTeamRole: roleOf(winningTeam, round, half),
  });
}
