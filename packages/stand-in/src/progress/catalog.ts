import { uuidOf } from "../random";
import type { StandIn } from "../stand-in";
import { skinsOf } from "../world/skins";

export function contractList(standIn: StandIn): object[] {
  const levels = skinsOf(standIn)
    .filter((skin) => skin.theme.isReward)
    .map(({ id }) => ({
      xp: 10000,
      reward: { type: "EquippableSkinLevel", uuid: id, amount: 1 },
    }));
  return [
    {
      uuid: uuidOf("contract/event"),
      displayName: "Event Pass",
      content: {
        relationType: "Event",
        relationUuid: uuidOf("event"),
        chapters: [{ isEpilogue: false, levels, freeRewards: null }],
      },
    },
  ];
}

export function missionList(): object[] {
  return [];
}
