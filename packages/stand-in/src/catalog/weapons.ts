import { artUrl, PREVIEW_VIDEO_URL } from "../art/urls";
import { uuidOf } from "../random";
import type { StandIn } from "../stand-in";
import {
  chromaIdsOf,
  levelIdsOf,
  skinsOf,
  WEAPONS,
  type WorldSkin,
} from "../world/skins";

const DEFAULT_THEME = "5a629df4-4765-0214-bd40-fbb96542941f";
const VARIANTS = ["", "Variant 1 Orchid", "Variant 2 Lagoon", "Variant 3 Lime"];

function wireSkin(skin: WorldSkin, language: string): object {
  const { theme, weapon } = skin;
  // Other languages are not translated, only marked.
  const name = language === "en-US" ? skin.name : `${skin.name} (${language})`;
  const hueOf = (chroma: number): number =>
    [theme.tier.hue, 280, 190, 95][chroma] ?? 0;
  const assetPath = `ShooterGame/Content/Equippables/Guns/${weapon.name}/${theme.id}/PrimaryAsset`;
  return {
    uuid: uuidOf(`skin/${skin.id}`),
    displayName: name,
    themeUuid: theme.id,
    contentTierUuid: theme.tier.id,
    // As in the real catalog, some skins have no icon of their own.
    displayIcon: theme.index % 5 === 0 ? null : artUrl(weapon.name, hueOf(0)),
    wallpaper: null,
    assetPath,
    chromas: chromaIdsOf(skin).map((uuid, index, all) => ({
      uuid,
      displayName: index === 0 ? name : `${name} Level 4\n(${VARIANTS[index]})`,
      displayIcon: null,
      fullRender: artUrl(weapon.name, hueOf(index)),
      swatch: all.length > 1 ? artUrl("swatch", hueOf(index)) : null,
      streamedVideo: null,
      assetPath,
    })),
    levels: levelIdsOf(skin).map((uuid, index, all) => ({
      uuid,
      displayName: index === 0 ? name : `${name} Level ${index + 1}`,
      levelItem: index === 0 ? null : "EEquippableSkinLevelItem::VFX",
      displayIcon: index === 0 ? artUrl(weapon.name, hueOf(0)) : null,
      streamedVideo: all.length > 1 ? PREVIEW_VIDEO_URL : null,
      assetPath,
    })),
  };
}

export function weaponList(standIn: StandIn, language: string): object[] {
  return WEAPONS.map((weapon) => {
    const displayName = `Standard ${weapon.name}`;
    const standard = {
      uuid: uuidOf(displayName),
      displayName,
      themeUuid: DEFAULT_THEME,
      contentTierUuid: null,
      chromas: [],
      levels: [{ uuid: uuidOf(`${displayName}/1`), displayName }],
    };
    const skins = skinsOf(standIn).filter((skin) => skin.weapon === weapon);
    return {
      uuid: weapon.id,
      displayName: weapon.name,
      displayIcon: artUrl(weapon.name, 0),
      skins: [standard, ...skins.map((skin) => wireSkin(skin, language))],
    };
  });
}
