import { uuidOf } from "../random";

export const WEAPONS = (
  "Vandal Phantom Operator Sheriff Ghost Classic Spectre Marshal Guardian Bulldog " +
  "Odin Ares Judge Bucky Stinger Frenzy Shorty Outlaw Bandit Melee"
)
  .split(" ")
  .map((name) => ({ name, id: uuidOf(`weapon/${name}`) }));

export const TIERS = [
  { name: "Select", price: 875, hue: 210 },
  { name: "Deluxe", price: 1275, hue: 170 },
  { name: "Premium", price: 1775, hue: 335 },
  { name: "Exclusive", price: 2175, hue: 25 },
  { name: "Ultra", price: 2475, hue: 47 },
].map((tier, rank) => ({ ...tier, rank, id: uuidOf(`tier/${tier.name}`) }));

const FIRST_WORDS =
  "Ember,Frost,Café,Neon,Dusk,Élan,Iron,Coral,Storm,Moss".split(",");
const LAST_WORDS = [
  "fall",
  "wake",
  " Noir",
  "line",
  " Bloom",
  "forge",
  " Drift",
];

export interface Theme {
  index: number;
  id: string;
  name: string;
  tier: (typeof TIERS)[number];
  /** Given by a pass, and so never on sale. */
  isReward: boolean;
}

export interface WorldSkin {
  /** The id of its first level, under which it is sold. */
  id: string;
  name: string;
  theme: Theme;
  weapon: (typeof WEAPONS)[number];
  price: number;
}

export function themeAt(index: number): Theme {
  const base = `${FIRST_WORDS[index % 10]}${LAST_WORDS[index % 7]}`;
  const series = Math.floor(index / 70);
  return {
    index,
    id: uuidOf(`theme/${index}`),
    name: series === 0 ? base : `${base} ${series + 1}.0`,
    tier: TIERS[[2, 1, 0, 4, 2, 3, 1, 2][index % 8] as number] as Theme["tier"],
    isReward: index % 9 === 8,
  };
}

const skinsByCount = new Map<number, WorldSkin[]>();

/** One skin per theme and weapon, theme by theme. */
export function skinsOf({ skinCount }: { skinCount: number }): WorldSkin[] {
  let skins = skinsByCount.get(skinCount);
  if (!skins) {
    const themes = Array.from(
      { length: Math.ceil(skinCount / WEAPONS.length) },
      (_, index) => themeAt(index),
    );
    skins = themes
      .flatMap((theme) =>
        WEAPONS.map((weapon) => ({
          id: uuidOf(`level/${theme.index}/${weapon.name}/1`),
          name: `${theme.name} ${weapon.name === "Melee" ? "Blade" : weapon.name}`,
          theme,
          weapon,
          price: theme.tier.price * (weapon.name === "Melee" ? 2 : 1),
        })),
      )
      .slice(0, skinCount);
    skinsByCount.set(skinCount, skins);
  }
  return skins;
}

/** Select and Deluxe skins have one look; dearer ones have four. */
function lookCount({ theme }: WorldSkin): number {
  return theme.tier.rank >= 2 ? 4 : 1;
}

export function levelIdsOf(skin: WorldSkin): string[] {
  return Array.from({ length: lookCount(skin) }, (_, level) =>
    uuidOf(`level/${skin.theme.index}/${skin.weapon.name}/${level + 1}`),
  );
}

export function chromaIdsOf(skin: WorldSkin): string[] {
  return Array.from({ length: lookCount(skin) }, (_, chroma) =>
    uuidOf(`chroma/${skin.id}/${chroma}`),
  );
}
