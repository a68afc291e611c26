import { uuidOf } from "../random";
import type { StandIn } from "../stand-in";
import { actsOf } from "../world/game";
import { skinsOf } from "../world/skins";
import { MISSIONS } from "./missions";
import { passOf, skinReward } from "./passes";

/** A pass for each act, and an event that gives every skin that is not for sale. */
export function contractList(standIn: StandIn): object[] {
  const skins = skinsOf(standIn).filter((skin) => skin.theme.isReward);
  const levels = skins.map((skin) => ({ xp: 10000, reward: skinReward(skin) }));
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
    ...actsOf(standIn.state).map((act, turn) => passOf(act, turn, skins)),
  ];
}

export function missionList(): object[] {
  return MISSIONS.map(({ id, objectiveId, title, target, xp }) => ({
    uuid: id,
    displayName: null,
    title,
    type: "EAresMissionType::Weekly",
    xpGrant: xp,
    progressToComplete: 1,
    objectives: [{ objectiveUuid: objectiveId, value: target }],
  }));
}
