// Matches for tests. Seats 0 to 4 are team 0, and seats 5 to 9 are team 1.
import fc from "fast-check";

import { sum } from "./formulas";
import {
  participants,
  ROUND_ENDINGS,
  type Kill,
  type MatchDetail,
  type Participant,
  type Round,
  type Seat,
} from "./match";

const SEATS = Array.from({ length: 10 }, (_, seat) => seat);
const teamOf = (seat: Seat): number => (seat < 5 ? 0 : 1);

export function sampleKill(
  at: number,
  killer: Seat,
  victim: Seat,
  more: Partial<Kill> = {},
): Kill {
  const positions = { killerPosition: null, victimPosition: null };
  const plain = { assistants: [], weapon: "rifle", ...positions };
  return { at, killer, victim, ...plain, ...more };
}

export function sampleRound(more: Partial<Round> = {}): Round {
  return {
    winner: 0,
    attacker: 0,
    ending: "elimination",
    plant: null,
    defuse: null,
    kills: [],
    damage: SEATS.map(() => 0),
    buys: SEATS.map(() => ({ spent: 800, loadout: 800 })),
    ...more,
  };
}

/** The scores and each player's kills and deaths follow from the rounds. */
export function sampleMatch(
  rounds: Round[],
  more: Partial<MatchDetail> = {},
): MatchDetail {
  const kills = rounds.flatMap((round) => round.kills);
  const scores = [0, 1].map((t) => rounds.filter((r) => r.winner === t).length);
  return {
    id: "match",
    startedAt: Date.UTC(2027, 0, 5),
    duration: 2_000_000,
    mapId: "/Game/Maps/Sample/Sample",
    queue: "competitive",
    actId: "act",
    mode: "standard",
    kind: "rounds",
    isCustom: false,
    completion: "completed",
    mvp: null,
    teams: scores.map((score) => ({
      won: score > Math.min(...scores),
      score,
      mvp: null,
    })),
    players: SEATS.map((seat) => {
      const own = kills.filter(
        (kill) => kill.killer === seat && teamOf(kill.victim) !== teamOf(seat),
      );
      return {
        puuid: `player-${seat}`,
        name: null,
        tag: "",
        team: teamOf(seat),
        party: seat,
        agentId: `agent-${seat}`,
        tier: 12,
        stats: {
          combatScore:
            150 * own.length + sum(rounds.map((r) => r.damage[seat] ?? 0)),
          kills: own.length,
          deaths: kills.filter(({ victim }) => victim === seat).length,
          assists: 0,
          headshots: own.length,
          bodyshots: 2 * own.length,
          legshots: 0,
          damageTo: SEATS.map(() => 0),
        },
      };
    }),
    rounds,
    ...more,
  };
}

export function seated(match: MatchDetail, seat: Seat): Participant {
  const player = participants(match).find((one) => one.seat === seat);
  if (!player) throw new Error(`Nobody played in seat ${seat}.`);
  return player;
}

export const anySeat = fc.nat(9);
const anyTime = fc.nat(140_000);
const anyCoordinate = fc.integer({ min: -16_000, max: 16_000 });
const anyPosition = fc.option(
  fc.record({ x: anyCoordinate, y: anyCoordinate }, { noNullPrototype: true }),
);
const perSeat = <T>(each: fc.Arbitrary<T>): fc.Arbitrary<T[]> =>
  fc.array(each, { minLength: SEATS.length, maxLength: SEATS.length });
const shaped = <T>(model: {
  [K in keyof T]: fc.Arbitrary<T[K]>;
}): fc.Arbitrary<T> => fc.record(model).map((value) => ({ ...value }) as T);

/** Self kills, team kills and second deaths all come up. */
const anyKill = shaped<Kill>({
  at: anyTime,
  killer: anySeat,
  victim: anySeat,
  assistants: fc.uniqueArray(anySeat, { maxLength: 3 }),
  weapon: fc.constantFrom("rifle", "pistol", "ability", "other"),
  killerPosition: anyPosition,
  victimPosition: anyPosition,
});

const anyRound = shaped<Round>({
  winner: fc.nat(1),
  attacker: fc.nat(1),
  ending: fc.constantFrom(...ROUND_ENDINGS),
  plant: fc.option(
    shaped({
      at: anyTime,
      by: anySeat,
      site: fc.constantFrom("A", "B", ""),
      position: anyPosition,
    }),
  ),
  defuse: fc.option(shaped({ at: anyTime, by: anySeat })),
  kills: fc
    .array(anyKill, { maxLength: 11 })
    .map((kills) => kills.sort((a, b) => a.at - b.at)),
  damage: perSeat(fc.nat(700)),
  buys: perSeat(
    fc.option(shaped({ spent: fc.nat(9000), loadout: fc.nat(9000) })),
  ),
});

export const anyMatch = fc
  .array(anyRound, { minLength: 3, maxLength: 30, size: "max" })
  .map((rounds) => sampleMatch(rounds));

export const QUICK = { seed: 2027, numRuns: 60 };
