import * as v from "valibot";

const SHARDS = {
  na: "na",
  latam: "na",
  br: "na",
  eu: "eu",
  ap: "ap",
  kr: "kr",
} as const;

export type Region = keyof typeof SHARDS;

export const REGION_NAMES: Record<Region, string> = {
  na: "North America",
  latam: "Latin America",
  br: "Brazil",
  eu: "Europe",
  ap: "Asia Pacific",
  kr: "Korea",
};

export const REGIONS = Object.keys(SHARDS) as Region[];

export function shardOf(region: Region): string {
  return SHARDS[region];
}

/** Any version of uuid. It becomes part of storage keys and of addresses. */
export const PlayerIdSchema = v.pipe(
  v.string(),
  v.regex(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/),
);

export const AccountSchema = v.object({
  /** The player's uuid at Riot. */
  id: PlayerIdSchema,
  gameName: v.string(),
  tag: v.string(),
  /** Null until Riot or the player has named it. */
  region: v.nullable(v.picklist(REGIONS)),
  addedAt: v.number(),
  /** Since when the account has needed a new sign-in. Riot is not asked meanwhile. */
  signedOutAt: v.nullable(v.number()),
  /** Since when the keychain has had nothing for it. It is asked again at each use. */
  secretsMissingAt: v.optional(v.number()),
});

export type Account = v.InferOutput<typeof AccountSchema>;

/** Since when the account has been of no use without a sign-in, for either reason. */
export function stoppedAt(account: Account): number | null {
  return account.signedOutAt ?? account.secretsMissingAt ?? null;
}

export function needsSignIn(account: Account): boolean {
  return stoppedAt(account) !== null;
}

export function accountName({ gameName, tag }: Account): string {
  if (!gameName) return "Your account";
  return tag ? `${gameName}#${tag}` : gameName;
}
