import type { Item, ItemKind } from "./item";

export interface Skin extends Item {
  kind: "skin";
  weaponId: string;
  /** A pass or contract gives it, so it is never in the store. */
  isReward: boolean;
}

export interface SkinLooks {
  chromas: {
    id: string;
    name: string;
    image: string | null;
    swatch: string | null;
    video: string | null;
  }[];
  levels: { id: string; name: string; video: string | null }[];
}

export interface GameMap {
  name: string;
  minimap: string | null;
  xMultiplier: number;
  yMultiplier: number;
  xScalarToAdd: number;
  yScalarToAdd: number;
}

export interface Act {
  id: string;
  name: string;
  startsAt: number;
  endsAt: number;
}

/** The names that match screens need. Ids are in lower case. */
export interface GameData {
  agents: Record<string, { name: string; image: string | null }>;
  /** By the path that Riot calls `mapId`. */
  maps: Record<string, GameMap>;
  weapons: Record<string, { name: string }>;
  /** By competitive tier. */
  ranks: Record<number, { name: string; image: string | null }>;
  queues: Record<string, string>;
  /** Oldest first. */
  acts: Act[];
}

export interface PassReward {
  itemId: string;
  kind: ItemKind;
  amount: number;
}

export interface Pass {
  id: string;
  name: string;
  actId: string;
  levels: {
    xp: number;
    isEpilogue: boolean;
    reward: PassReward;
    /** A chapter's free rewards, listed on its last level. */
    freeRewards: PassReward[];
  }[];
}

export interface MissionInfo {
  title: string;
  isWeekly: boolean;
  xp: number;
  target: number;
}

/** The catalog is kept in parts, so a screen parses only what it shows. */
export interface CatalogParts {
  /** By skin id. */
  skins: Record<string, Skin>;
  /** From a skin's other ids (itself, later levels, chromas) to its id. */
  aliases: Record<string, string>;
  /** Everything but skins, by the id that Riot offers it under. */
  extras: Record<string, Item>;
  game: GameData;
  progress: { passes: Pass[]; missions: Record<string, MissionInfo> };
  /** One part per weapon id, by skin id. */
  [looks: `looks-${string}`]: Record<string, SkinLooks>;
}

export type CatalogPartName = keyof CatalogParts;

export function actAt(acts: Act[], time: number): Act | undefined {
  return acts.find((act) => act.startsAt <= time && time < act.endsAt);
}

/** A variant's own name is in brackets after the skin's: "(Variant 1 Red)". */
export function variantName(
  chromas: SkinLooks["chromas"],
  index: number,
): string {
  if (index === 0) return "Standard";
  return (
    /[(（]([^()（）]+)[)）]$/.exec(chromas[index]?.name ?? "")?.[1] ??
    `Variant ${index}`
  );
}
