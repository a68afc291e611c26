import type { Player } from "../players";
import { Random } from "../random";
import type { StandIn } from "../stand-in";
import { DAY, HOUR } from "../time";
import { isRanked, planMatch, type Plan } from "./plan";
import { scriptOf } from "./script";

/** A match with the player's RR above Iron 1, before and after it. */
export interface Played extends Plan {
  pointsBefore: number;
  pointsAfter: number;
}

const SLOT = 50 * 60_000;

/** A week's starting times: 28 matches, on evenings from 17:00 UTC. */
const WEEK = [3, 5, 4, 2, 6, 3, 5].flatMap((matches, day) =>
  Array.from(
    { length: matches },
    (_, index) => day * DAY + 17 * HOUR + index * SLOT,
  ),
);

/** Every mode and ending comes up once in 30 matches, the latest first. */
const CYCLE = 30;
const SPECIALS: Record<number, Partial<Plan>> = {
  1: { ending: "overtime" },
  3: { queue: "deathmatch" },
  5: { ending: "draw" },
  6: { queue: "swiftplay" },
  8: { ending: "surrender" },
  10: { queue: "hurm" },
  11: { queue: "unrated" },
  13: { ending: "remake" },
  15: { queue: "spikerush" },
  17: { queue: "ggteam" },
  19: { queue: "" },
  23: { queue: "premier" },
  26: { queue: "unrated" },
};
const DODGE_BEFORE = 9;

/** Where each account stands as the first day begins: Platinum 2, Silver 3. */
const FIRST_POINTS = [1364, 838];
const MOST_POINTS = 2099;

const modulo = (value: number, by: number): number => ((value % by) + by) % by;

const plans = new Map<string, Plan[]>();

/** Slot 0 is the first match of the first day, and earlier slots are negative. */
function plansAt(firstDay: number, puuid: string, slot: number): Plan[] {
  const label = `${puuid}/${slot}`;
  const known = plans.get(`${firstDay}/${label}`);
  if (known) return known;
  const startedAt =
    (firstDay + Math.floor(slot / WEEK.length) * 7) * DAY +
    (WEEK[modulo(slot, WEEK.length)] ?? 0) +
    new Random(label).int(0, SLOT / 10);
  const turn = modulo(-1 - slot, CYCLE);
  const made = [planMatch(label, { startedAt, ...SPECIALS[turn] })];
  if (turn === DODGE_BEFORE) {
    const dodge = {
      startedAt: startedAt - SLOT / 10,
      ending: "dodge",
    } as const;
    made.push(planMatch(`${label}/dodge`, dodge));
  }
  plans.set(`${firstDay}/${label}`, made);
  return made;
}

function seededPlans(standIn: StandIn, { puuid }: Player): Plan[] {
  const { count } = scriptOf(standIn);
  const seeded: Plan[] = [];
  for (let slot = -count; count > 0; slot++) {
    const next = plansAt(standIn.state.firstDay, puuid, slot);
    if (next.some(({ startedAt }) => startedAt + SLOT > standIn.now())) break;
    seeded.push(...next);
  }
  return seeded;
}

/** Everything that the player has played by now, dodges included, newest first. */
export function everPlayed(standIn: StandIn, player: Player): Played[] {
  const all = [
    ...seededPlans(standIn, player),
    ...(scriptOf(standIn).added[player.puuid] ?? []),
  ].sort((a, b) => b.startedAt - a.startedAt);
  const anchor = standIn.state.firstDay * DAY;
  const first = FIRST_POINTS[standIn.players.indexOf(player) % 2] ?? 0;

  const walk = (stretch: Plan[], direction: 1 | -1): Played[] => {
    let points = first;
    return stretch.map((plan) => {
      const from = points;
      const step = isRanked(plan) ? direction * plan.rrEarned : 0;
      points = Math.max(0, Math.min(MOST_POINTS, points + step));
      return direction === 1
        ? { ...plan, pointsBefore: from, pointsAfter: points }
        : { ...plan, pointsBefore: points, pointsAfter: from };
    });
  };
  const later = all.filter(({ startedAt }) => startedAt >= anchor);
  const earlier = all.slice(later.length);
  return [...walk(later.reverse(), 1).reverse(), ...walk(earlier, -1)];
}

/** What Riot still has of it. */
export function stillKept(standIn: StandIn, player: Player): Played[] {
  const { keptSince } = scriptOf(standIn);
  return everPlayed(standIn, player).filter(
    ({ startedAt }) => startedAt >= keptSince,
  );
}

/** The same, without dodges: the match history. */
export function historyOf(standIn: StandIn, player: Player): Played[] {
  return stillKept(standIn, player).filter(({ ending }) => ending !== "dodge");
}
