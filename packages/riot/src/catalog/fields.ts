import * as v from "valibot";

/** Names arrive with line breaks and trailing spaces. */
export const Name = v.pipe(
  v.string(),
  v.transform((name) => name.replace(/\s+/g, " ").trim()),
);

/** The address of a picture or a video, which may be absent. */
export const Link = v.fallback(
  v.nullable(v.pipe(v.string(), v.startsWith("https://"))),
  null,
);

/** The catalog's lists, as downloaded. */
export type RawLists = Record<ListName, unknown[]>;

export const LIST_PATHS = {
  weapons: "/weapons",
  tiers: "/contenttiers",
  bundles: "/bundles",
  buddies: "/buddies",
  cards: "/playercards",
  sprays: "/sprays",
  titles: "/playertitles",
  flex: "/flex",
  currencies: "/currencies",
  agents: "/agents?isPlayableCharacter=true",
  maps: "/maps",
  ranks: "/competitivetiers",
  seasons: "/seasons",
  contracts: "/contracts",
  missions: "/missions",
  queues: "/gamemodes/queues",
} as const;

export type ListName = keyof typeof LIST_PATHS;
