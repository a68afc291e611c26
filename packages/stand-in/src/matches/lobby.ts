import { uuidOf, type Random } from "../random";
import { AGENTS } from "../world/game";
import { isRanked } from "./plan";
import { tierOf } from "./ranked";
import type { Played } from "./schedule";

/** One player of a simulated match, with their running totals. */
export interface Seat {
  subject: string;
  teamId: string;
  partyId: string;
  characterId: string;
  competitiveTier: number;
  /** Weighs who wins a fight. */
  skill: number;
  credits: number;
  weapon: string;
  totals: { score: number; kills: number; deaths: number; assists: number };
}

/** The player sits first, with one regular friend beside them. */
export function seatLobby(
  random: Random,
  match: Played,
  puuid: string,
): Seat[] {
  const isFreeForAll = match.queue.endsWith("deathmatch");
  const teams = random.sample(["Red", "Blue"], 2);
  const others = AGENTS.map(({ id }) => id).filter(
    (id) => id !== match.agentId,
  );
  const agents = [
    match.agentId,
    ...random.sample(others, 4),
    ...random.sample(others, 7),
  ];
  const leaders = [0, random.int(0, 1), 2, 3, 4, 5, 5, random.pick([5, 7])];
  return agents.slice(0, isFreeForAll ? 12 : 10).map((characterId, index) => {
    const subject =
      index === 0
        ? puuid
        : uuidOf(`${index === 1 ? puuid : match.id}/${index}`);
    const offset = index === 0 ? 0 : random.int(-2, 2);
    return {
      subject,
      teamId: isFreeForAll ? subject : (teams[index < 5 ? 0 : 1] as string),
      partyId: uuidOf(`${match.id}/party/${leaders[index] ?? index}`),
      characterId,
      competitiveTier: isRanked(match)
        ? Math.max(3, tierOf(match.pointsBefore) + offset)
        : 0,
      skill: index === 0 ? random.int(4, 7) : random.int(3, 7),
      credits: 0,
      weapon: "",
      totals: { score: 0, kills: 0, deaths: 0, assists: 0 },
    };
  });
}
