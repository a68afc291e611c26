import { RADIANITE } from "../ids";
import { uuidOf } from "../random";
import { accessoryOf, type AccessoryKind } from "../world/accessories";
import type { WorldAct } from "../world/game";
import { themeAt, type WorldSkin } from "../world/skins";

const CHAPTERS = 11;
const CHAPTER_LEVELS = 5;
export const PASS_LEVELS = CHAPTERS * CHAPTER_LEVELS;

const REWARD_TYPES: Record<AccessoryKind, string> = {
  card: "PlayerCard",
  buddy: "EquippableCharmLevel",
  spray: "Spray",
  title: "Title",
};

export function passIdOf(act: WorldAct): string {
  return uuidOf(`pass/${act.index}`);
}

/** The first level is free, later ones cost more and more, and the epilogue is flat. */
export function levelCost(index: number): number {
  if (index >= PASS_LEVELS - CHAPTER_LEVELS) return 36_500;
  return index === 0 ? 0 : 1250 + 750 * index;
}

export function skinReward({ id }: WorldSkin): object {
  return { type: "EquippableSkinLevel", uuid: id, amount: 1 };
}

/** An act's pass as the catalog lists it. `turn` picks its share of the rewards. */
export function passOf(
  act: WorldAct,
  turn: number,
  skins: WorldSkin[],
): object {
  const chapters = Array.from({ length: CHAPTERS }, (_, chapter) => {
    const step = turn * CHAPTERS + chapter;
    const accessory = (kind: AccessoryKind): object => ({
      type: REWARD_TYPES[kind],
      uuid: accessoryOf(themeAt(step % 70), kind).id,
      amount: 1,
    });
    const radianite = { type: "Currency", uuid: RADIANITE, amount: 1 };
    const skin = skins[(step * 7) % skins.length];
    const isEpilogue = chapter === CHAPTERS - 1;
    const rewards = [
      accessory("buddy"),
      radianite,
      accessory("spray"),
      accessory("card"),
      skin ? skinReward(skin) : radianite,
    ];
    return {
      isEpilogue,
      levels: rewards.map((reward, index) => ({
        reward,
        xp: levelCost(chapter * CHAPTER_LEVELS + index),
      })),
      freeRewards: isEpilogue ? null : [accessory("title")],
    };
  });
  return {
    uuid: passIdOf(act),
    displayName: `${act.name} Pass`,
    content: { relationType: "Season", relationUuid: act.id, chapters },
  };
}
