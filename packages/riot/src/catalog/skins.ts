import * as v from "valibot";

import type { CatalogParts, SkinLooks } from "@companion/core/catalog/catalog";

import { Figure, Id, readEach } from "../wire";
import { Link, Name, type RawLists } from "./fields";

/** The default skins and "random favourite" are not skins to a player. */
const HIDDEN_THEMES = [
  "5a629df4-4765-0214-bd40-fbb96542941f",
  "0d7a5bfb-4850-098e-1821-d989bbfd58a8",
];

const WireTier = v.object({ uuid: Id, devName: Name, rank: Figure });
const WireWeapon = v.object({ uuid: Id, skins: v.array(v.unknown()) });
const look = {
  uuid: Id,
  displayName: v.fallback(Name, ""),
  displayIcon: Link,
  streamedVideo: Link,
};
const WireSkin = v.object({
  uuid: Id,
  displayName: Name,
  displayIcon: Link,
  themeUuid: v.nullish(Id),
  contentTierUuid: v.nullish(Id),
  levels: v.array(v.object(look)),
  chromas: v.array(v.object({ ...look, fullRender: Link, swatch: Link })),
});

function looksOf(skin: v.InferOutput<typeof WireSkin>): SkinLooks {
  return {
    chromas: skin.chromas.map((chroma) => ({
      id: chroma.uuid,
      name: chroma.displayName,
      image: chroma.fullRender ?? chroma.displayIcon,
      swatch: chroma.swatch,
      video: chroma.streamedVideo,
    })),
    levels: skin.levels.map((level) => ({
      id: level.uuid,
      name: level.displayName,
      video: level.streamedVideo,
    })),
  };
}

type SkinParts = Pick<CatalogParts, "skins" | "aliases" | `looks-${string}`>;

export function compactSkins(
  lists: RawLists,
  rewardIds: Set<string>,
): SkinParts {
  const tiers = new Map(
    readEach(WireTier, lists.tiers).read.map(({ uuid, rank, devName }) => [
      uuid,
      { rank, name: devName },
    ]),
  );
  const parts: SkinParts = { skins: {}, aliases: {} };
  for (const weapon of readEach(WireWeapon, lists.weapons).read) {
    const looks: Record<string, SkinLooks> = {};
    parts[`looks-${weapon.uuid}`] = looks;
    for (const skin of readEach(WireSkin, weapon.skins).read) {
      const [first, ...laterLevels] = skin.levels;
      if (!first || HIDDEN_THEMES.includes(skin.themeUuid ?? "")) continue;
      const id = first.uuid;
      parts.skins[id] = {
        id,
        kind: "skin",
        name: skin.displayName,
        image:
          first.displayIcon ?? skin.chromas[0]?.fullRender ?? skin.displayIcon,
        tier: tiers.get(skin.contentTierUuid ?? ""),
        weaponId: weapon.uuid,
        isReward: rewardIds.has(id),
      };
      looks[id] = looksOf(skin);
      for (const { uuid } of [skin, ...laterLevels, ...skin.chromas])
        parts.aliases[uuid] = id;
    }
  }
  return parts;
}
