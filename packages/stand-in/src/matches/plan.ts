import { Random, uuidOf } from "../random";
import { AGENTS, MAPS } from "../world/game";

export type Ending =
  | "played"
  | "overtime"
  | "surrender"
  | "draw"
  | "remake"
  /** Left in agent select: an RR update with no match behind it. */
  | "dodge";

/** What the lists say of a match. Its details are simulated from this. */
export interface Plan {
  id: string;
  startedAt: number;
  /** Empty for a custom game. */
  queue: string;
  mapPath: string;
  agentId: string;
  ending: Ending;
  won: boolean;
  rrEarned: number;
  /** Replaces the player's simulated totals. */
  stats?: Partial<Record<"kills" | "deaths" | "assists" | "score", number>>;
}

export function isRanked({ queue }: Pick<Plan, "queue">): boolean {
  return queue.endsWith("competitive");
}

/** Players favour a few agents, so the first ones come up most. */
const AGENT_POOL = [0, 0, 0, 0, 1, 1, 1, 2, 2, 3, 4, 5];

function rrOf(random: Random, ending: Ending, won: boolean): number {
  if (ending === "remake") return 0;
  if (ending === "draw") return random.int(-5, 5);
  if (ending === "dodge") return -random.int(3, 8);
  return won ? random.int(15, 23) : -random.int(14, 22);
}

/** Draws whatever is not chosen. The same label gives the same match. */
export function planMatch(
  label: string,
  chosen: Partial<Plan> & Pick<Plan, "startedAt">,
): Plan {
  const random = new Random(`plan/${label}`);
  const { ending = "played", won = random.chance(0.52) } = chosen;
  return {
    id: uuidOf(`match/${label}`),
    queue: "competitive",
    mapPath: random.pick(MAPS).path,
    agentId: AGENTS[random.pick(AGENT_POOL)]?.id ?? "",
    rrEarned: rrOf(random, ending, won),
    ...chosen,
    ending,
    won,
  };
}
