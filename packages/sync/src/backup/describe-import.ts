import { plural } from "@companion/core/format";

import type { Imported } from "./import-backup";

/** What an import did, for the player. */
export function describeImport(imported: Imported): string {
  if (Object.keys(imported).length === 0)
    return "This phone already has everything in that backup.";
  const { account, stores, matchRows } = imported;
  const added = [
    account && plural(account, "account"),
    stores && plural(stores, "store"),
    matchRows && plural(matchRows, "match", "matches"),
  ].filter(Boolean);
  const done =
    added.length > 0
      ? `Backup imported: ${added.join(", ")}.`
      : "Backup imported.";
  if (!account) return done;
  return `${done} Sign in to ${account === 1 ? "the new account" : "each new account"} to refresh it.`;
}
