import * as v from "valibot";

export const WalletSchema = v.object({
  vp: v.number(),
  radianite: v.number(),
  kingdomCredits: v.number(),
});

export type Wallet = v.InferOutput<typeof WalletSchema>;

/** The VP missing for a price: 0 when affordable, null with no wallet. */
export function shortfall(
  costVP: number,
  wallet: Wallet | null,
): number | null {
  return wallet && Math.max(0, costVP - wallet.vp);
}
