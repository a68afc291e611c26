import * as v from "valibot";

import type {
  CatalogParts,
  Pass,
  PassReward,
} from "@companion/core/catalog/catalog";
import type { ItemKind } from "@companion/core/catalog/item";

import { Amount, Id, readEach } from "../wire";
import { Name, type RawLists } from "./fields";

const REWARD_KINDS = new Map<string, ItemKind>([
  ["EquippableSkinLevel", "skin"],
  ["EquippableCharmLevel", "buddy"],
  ["Spray", "spray"],
  ["PlayerCard", "card"],
  ["Title", "title"],
  ["Totem", "flex"],
  ["Currency", "currency"],
  ["Character", "agent"],
]);

const Reward = v.pipe(
  v.object({ type: v.string(), uuid: Id, amount: v.fallback(Amount, 1) }),
  v.transform(({ type, uuid, amount }): PassReward => ({
    itemId: uuid,
    kind: REWARD_KINDS.get(type) ?? "other",
    amount,
  })),
);

const WireContract = v.object({
  uuid: Id,
  displayName: Name,
  content: v.object({
    relationType: v.nullish(v.string()),
    relationUuid: v.nullish(Id),
    chapters: v.array(
      v.object({
        isEpilogue: v.boolean(),
        levels: v.array(v.object({ xp: Amount, reward: Reward })),
        freeRewards: v.nullish(v.array(Reward), []),
      }),
    ),
  }),
});

const WireMission = v.object({
  uuid: Id,
  title: Name,
  type: v.nullish(v.string()),
  xpGrant: Amount,
  progressToComplete: Amount,
  objectives: v.nullish(v.array(v.object({ value: Amount })), []),
});

function toPass({
  uuid,
  displayName,
  content,
}: v.InferOutput<typeof WireContract>): Pass {
  return {
    id: uuid,
    name: displayName,
    actId: content.relationUuid ?? "",
    levels: content.chapters.flatMap(({ isEpilogue, levels, freeRewards }) =>
      levels.map((level, index) => ({
        ...level,
        isEpilogue,
        freeRewards: index === levels.length - 1 ? freeRewards : [],
      })),
    ),
  };
}

/** Everything that any pass or agent contract gives. */
export function rewardIdsOf(contracts: unknown[]): Set<string> {
  return new Set(
    readEach(WireContract, contracts)
      .read.flatMap((contract) => toPass(contract).levels)
      .flatMap((level) => [level.reward, ...level.freeRewards])
      .map((reward) => reward.itemId),
  );
}

export function compactProgress(lists: RawLists): CatalogParts["progress"] {
  return {
    passes: readEach(WireContract, lists.contracts)
      .read.filter((contract) => contract.content.relationType === "Season")
      .map(toPass),
    missions: Object.fromEntries(
      readEach(WireMission, lists.missions).read.map((mission) => [
        mission.uuid,
        {
          title: mission.title,
          isWeekly: mission.type === "EAresMissionType::Weekly",
          xp: mission.xpGrant,
          // A mission with objectives can give 1 here and its real target there.
          target:
            mission.objectives.reduce((sum, { value }) => sum + value, 0) ||
            mission.progressToComplete,
        },
      ]),
    ),
  };
}
