import * as v from "valibot";

import type { Act, GameData } from "@companion/core/catalog/catalog";

import { Figure, Id, readEach, Time } from "../wire";
import { Link, Name, type RawLists } from "./fields";

const Named = v.object({ uuid: Id, displayName: Name, displayIcon: Link });
const Factor = v.fallback(Figure, 0);
const WireMap = v.object({
  mapUrl: v.string(),
  displayName: Name,
  displayIcon: Link,
  xMultiplier: Factor,
  yMultiplier: Factor,
  xScalarToAdd: Factor,
  yScalarToAdd: Factor,
});
const WireRanks = v.object({
  tiers: v.array(v.object({ tier: Figure, tierName: Name, largeIcon: Link })),
});
const WireQueue = v.object({ queueId: v.string(), displayName: Name });
const WireSeason = v.object({
  uuid: Id,
  displayName: Name,
  title: v.nullish(Name),
  type: v.nullish(v.string()),
  startTime: Time,
  endTime: Time,
});

function indexBy<S extends v.GenericSchema, T>(
  schema: S,
  list: unknown[],
  entry: (wire: v.InferOutput<S>) => [string, T],
): Record<string, T> {
  return Object.fromEntries(readEach(schema, list).read.map(entry));
}

/** "GOLD 1" reads as "Gold 1". */
function inTitleCase(name: string): string {
  return name.charAt(0) + name.slice(1).toLowerCase();
}

function actsOf(seasons: unknown[]): Act[] {
  return readEach(WireSeason, seasons)
    .read.filter((season) => season.type === "EAresSeasonType::Act")
    .map((act) => ({
      id: act.uuid,
      name: act.title ?? act.displayName,
      startsAt: act.startTime,
      endsAt: act.endTime,
    }))
    .sort((a, b) => a.startsAt - b.startsAt);
}

export function compactGameData(lists: RawLists): GameData {
  const currentRanks =
    readEach(WireRanks, lists.ranks).read.at(-1)?.tiers ?? [];
  return {
    agents: indexBy(Named, lists.agents, (agent) => [
      agent.uuid,
      { name: agent.displayName, image: agent.displayIcon },
    ]),
    maps: indexBy(
      WireMap,
      lists.maps,
      ({ mapUrl, displayName, displayIcon, ...scale }) => [
        mapUrl,
        { name: displayName, minimap: displayIcon, ...scale },
      ],
    ),
    weapons: indexBy(Named, lists.weapons, (weapon) => [
      weapon.uuid,
      { name: weapon.displayName },
    ]),
    ranks: Object.fromEntries(
      currentRanks.map(({ tier, tierName, largeIcon }) => [
        tier,
        { name: inTitleCase(tierName), image: largeIcon },
      ]),
    ),
    queues: indexBy(WireQueue, lists.queues, (queue) => [
      queue.queueId,
      queue.displayName,
    ]),
    acts: actsOf(lists.seasons),
  };
}
