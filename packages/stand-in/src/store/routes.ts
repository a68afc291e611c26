import { json, riotError, type GameCall, type Route } from "../http";
import { ITEM_TYPES, KINGDOM_CREDITS, RADIANITE, VP } from "../ids";
import { replayFile } from "../replay/recordings";
import { replayStorefront } from "../replay/storefront";
import { levelIdsOf } from "../world/skins";
import { ownedSkinsOf, storefrontOf } from "./storefront";

export const storeRoutes: Route<GameCall>[] = [
  [
    /^POST \/store\/v3\/storefront\/(.+)$/,
    async ({ standIn, player, params, body }) => {
      if (params[0] !== player.puuid || !body)
        return riotError(400, "BAD_PARAMETER");
      const { recordings } = standIn;
      if (recordings) return json(await replayStorefront(standIn, recordings));
      return json(storefrontOf(standIn, player, standIn.now()));
    },
  ],
  [
    /^GET \/store\/v1\/wallet\//,
    ({ standIn, player }) => {
      if (standIn.recordings)
        return replayFile(standIn.recordings, "player/wallet.json");
      const vp = player === standIn.players[0] ? 1425 : 300;
      return json({
        Balances: { [VP]: vp, [RADIANITE]: 60, [KINGDOM_CREDITS]: 8200 },
      });
    },
  ],
  [
    /^GET \/store\/v1\/entitlements\/.+\/(.+)$/,
    ({ standIn, player, params: [typeId] }) => {
      if (standIn.recordings)
        return replayFile(standIn.recordings, "player/owned-items.json");
      const skins =
        typeId === ITEM_TYPES.skin ? ownedSkinsOf(standIn, player) : [];
      return json({
        ItemTypeID: typeId,
        Entitlements: skins
          .flatMap(levelIdsOf)
          .map((ItemID) => ({ TypeID: typeId, ItemID })),
      });
    },
  ],
];
