import * as v from "valibot";

import type { Wallet } from "@companion/core/store/wallet";

import type { Game } from "../game";
import { CURRENCY_IDS, SKIN_LEVEL_TYPE } from "../ids";
import { Figure, Id, parseJson, readWire } from "../wire";

const WireWallet = v.object({ Balances: v.record(Id, Figure) });

export async function fetchWallet(game: Game): Promise<Wallet> {
  const { text } = await game.call({ path: `/store/v1/wallet/${game.puuid}` });
  const { Balances } = readWire(
    WireWallet,
    parseJson(text, "wallet"),
    "wallet",
  );
  return {
    vp: Balances[CURRENCY_IDS.vp] ?? 0,
    radianite: Balances[CURRENCY_IDS.radianite] ?? 0,
    kingdomCredits: Balances[CURRENCY_IDS.kingdomCredits] ?? 0,
  };
}

const OwnedOfType = v.object({
  ItemTypeID: Id,
  Entitlements: v.nullable(v.array(v.object({ ItemID: Id })), []),
});

const WireOwned = v.union([
  OwnedOfType,
  v.object({ EntitlementsByTypes: v.array(OwnedOfType) }),
]);

/** Every owned skin level. An owned skin always has its first level here. */
export async function fetchOwnedSkinLevels(game: Game): Promise<string[]> {
  const { text } = await game.call({
    path: `/store/v1/entitlements/${game.puuid}/${SKIN_LEVEL_TYPE}`,
  });
  const what = "owned items";
  const wire = readWire(WireOwned, parseJson(text, what), what);
  return ("EntitlementsByTypes" in wire ? wire.EntitlementsByTypes : [wire])
    .filter((owned) => owned.ItemTypeID === SKIN_LEVEL_TYPE)
    .flatMap((owned) => owned.Entitlements.map(({ ItemID }) => ItemID));
}
