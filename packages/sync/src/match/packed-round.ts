import { encode } from "vlq";

import {
  ROUND_ENDINGS,
  type Kill,
  type Round,
} from "@companion/core/match/match";

import { NONE, NumberReader, positionNumbers } from "./numbers";

// Each `unpack` reads its fields in the order in which its `pack` writes them.

/** `words` is the match's list of weapons and sites, which a round indexes. */
export function packRound(round: Round, words: string[]): string {
  const { plant, defuse } = round;
  return encode([
    round.winner ?? NONE,
    round.attacker ?? NONE,
    ROUND_ENDINGS.indexOf(round.ending),
    ...(plant
      ? [
          plant.at,
          plant.by,
          words.indexOf(plant.site),
          ...positionNumbers(plant.position),
        ]
      : [NONE]),
    ...(defuse ? [defuse.at, defuse.by] : [NONE]),
    ...round.damage,
    ...round.buys.flatMap((buy) => (buy ? [buy.spent, buy.loadout] : [NONE])),
    ...round.kills.flatMap((kill, index) => [
      kill.at - (round.kills[index - 1]?.at ?? 0),
      kill.killer,
      kill.victim,
      kill.assistants.length,
      ...kill.assistants,
      words.indexOf(kill.weapon),
      ...positionNumbers(kill.killerPosition),
      ...positionNumbers(kill.victimPosition),
    ]),
  ]);
}

export function unpackRound(
  text: string,
  words: string[],
  seats: number,
): Round {
  const numbers = new NumberReader(text);
  return {
    winner: numbers.nextOrNull(),
    attacker: numbers.nextOrNull(),
    ending: ROUND_ENDINGS[numbers.next()] ?? "other",
    plant: unpackPlant(numbers, words),
    defuse: unpackDefuse(numbers),
    damage: numbers.list(seats),
    buys: unpackBuys(numbers, seats),
    kills: unpackKills(numbers, words),
  };
}

function unpackPlant(numbers: NumberReader, words: string[]): Round["plant"] {
  const at = numbers.nextOrNull();
  if (at === null) return null;
  return {
    at,
    by: numbers.next(),
    site: words[numbers.next()] ?? "",
    position: numbers.position(),
  };
}

function unpackDefuse(numbers: NumberReader): Round["defuse"] {
  const at = numbers.nextOrNull();
  return at === null ? null : { at, by: numbers.next() };
}

function unpackBuys(numbers: NumberReader, seats: number): Round["buys"] {
  const buys: Round["buys"] = [];
  while (buys.length < seats) {
    const spent = numbers.nextOrNull();
    buys.push(spent === null ? null : { spent, loadout: numbers.next() });
  }
  return buys;
}

function unpackKills(numbers: NumberReader, words: string[]): Kill[] {
  const kills: Kill[] = [];
  let at = 0;
  while (numbers.hasMore) {
    at += numbers.next();
    kills.push({
      at,
      killer: numbers.next(),
      victim: numbers.next(),
      assistants: numbers.list(numbers.next()),
      weapon: words[numbers.next()] ?? "other",
      killerPosition: numbers.position(),
      victimPosition: numbers.position(),
    });
  }
  return kills;
}
