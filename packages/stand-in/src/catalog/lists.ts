import { artUrl } from "../art/urls";
import { KINGDOM_CREDITS, RADIANITE, VP } from "../ids";
import { contractList, missionList } from "../progress/catalog";
import { uuidOf } from "../random";
import type { StandIn } from "../stand-in";
import {
  ACCESSORY_THEMES,
  accessoryOf,
  bundleIdOf,
  type AccessoryKind,
} from "../world/accessories";
import { actsOf, AGENTS, MAPS, QUEUES, RANK_NAMES } from "../world/game";
import { TIERS } from "../world/skins";
import { weaponList } from "./weapons";

function accessoryList(kind: AccessoryKind, label: string): () => object[] {
  return () =>
    ACCESSORY_THEMES.map((theme) => {
      const { id } = accessoryOf(theme, kind);
      const entry = { uuid: id, displayName: `${theme.name} ${label} ` };
      if (kind === "title") return { ...entry, titleText: theme.name };
      const displayIcon = artUrl(kind, theme.tier.hue);
      return kind === "buddy"
        ? { ...entry, displayIcon, uuid: uuidOf(id), levels: [{ uuid: id }] }
        : { ...entry, displayIcon };
    });
}

/** The `data` of each list, by its path. */
export const LISTS: Record<
  string,
  (standIn: StandIn, language: string) => unknown
> = {
  version: () => ({
    manifestId: "57A2D1200000001",
    riotClientVersion: "release-13.09-shipping-1-0000001",
  }),
  weapons: weaponList,
  contracts: contractList,
  missions: missionList,
  contenttiers: () =>
    TIERS.map(({ id, name, rank }) => ({ uuid: id, devName: name, rank })),
  bundles: () =>
    ACCESSORY_THEMES.map((theme) => ({
      uuid: bundleIdOf(theme),
      displayName: theme.name,
      displayIcon: artUrl("banner", theme.tier.hue),
    })),
  buddies: accessoryList("buddy", "Buddy"),
  playercards: accessoryList("card", "Card"),
  sprays: accessoryList("spray", "Spray"),
  playertitles: accessoryList("title", "Title"),
  flex: () => [],
  currencies: () =>
    [
      [VP, "VALORANT Points"],
      [RADIANITE, "Radianite Points"],
      [KINGDOM_CREDITS, "Kingdom Credits"],
    ].map(([uuid, displayName]) => ({
      uuid,
      displayName,
      displayIcon: artUrl("rank", 160),
    })),
  agents: () =>
    AGENTS.map(({ id, name }, index) => ({
      uuid: id,
      displayName: name,
      displayIcon: artUrl("agent", index * 30),
    })),
  maps: () =>
    MAPS.map(({ name, path }, index) => ({
      uuid: uuidOf(path),
      displayName: name,
      mapUrl: path,
      displayIcon: artUrl("map", index * 50),
      xMultiplier: 0.0001,
      yMultiplier: -0.0001,
      xScalarToAdd: 0.5,
      yScalarToAdd: 0.5,
    })),
  competitivetiers: () => [
    {
      uuid: uuidOf("ranks"),
      tiers: RANK_NAMES.map((tierName, tier) => ({
        tier,
        tierName,
        largeIcon:
          tier === 1 || tier === 2
            ? null
            : artUrl("rank", Math.floor(tier / 3) * 37),
      })),
    },
  ],
  seasons: ({ state }) =>
    actsOf(state).map((act) => ({
      uuid: act.id,
      displayName: act.name.toUpperCase(),
      title: act.name,
      type: "EAresSeasonType::Act",
      startTime: new Date(act.startsAt).toISOString(),
      endTime: new Date(act.endsAt).toISOString(),
    })),
  "gamemodes/queues": () =>
    Object.entries(QUEUES).map(([queueId, displayName]) => ({
      queueId,
      displayName,
    })),
};
