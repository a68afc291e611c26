import * as v from "valibot";

import type { Cause, Kill, Position } from "@companion/core/match/match";

import type { Roster } from "./roster";
import { WirePlayerLocation, type WireKill } from "./wire-match";

const CAUSES = new Map<string, Cause>([
  ["Ability", "ability"],
  ["Melee", "melee"],
  ["Bomb", "spike"],
  ["Fall", "fall"],
]);

function weaponOf({ finishingDamage }: WireKill): string {
  const { damageType = "", damageItem = "" } = finishingDamage ?? {};
  if (damageItem === "ultimate") return "ultimate";
  if (damageType === "Weapon" && damageItem) return damageItem;
  return CAUSES.get(damageType) ?? "other";
}

function killerPosition({
  playerLocations,
  killer,
}: WireKill): Position | null {
  const entry = playerLocations.find((entry) => {
    const subject = (entry as { subject?: unknown } | null)?.subject;
    return typeof subject === "string" && subject.toLowerCase() === killer;
  });
  const read = v.safeParse(WirePlayerLocation, entry);
  return read.success ? read.output.location : null;
}

/** A death with no known killer counts as the victim's own doing. */
export function readKills(kills: WireKill[], roster: Roster): Kill[] {
  return kills
    .flatMap((kill): Kill[] => {
      const victim = roster.seatOf(kill.victim);
      if (victim === null) return [];
      const assistants = kill.assistants.flatMap(
        (id) => roster.seatOf(id) ?? [],
      );
      return [
        {
          at: kill.roundTime,
          killer: roster.seatOf(kill.killer) ?? victim,
          victim,
          assistants,
          weapon: weaponOf(kill),
          killerPosition: killerPosition(kill),
          victimPosition: kill.victimLocation,
        },
      ];
    })
    .sort((a, b) => a.at - b.at);
}
