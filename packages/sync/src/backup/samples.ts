// For tests and benchmarks.
import type { StandInOptions } from "@companion/stand-in/stand-in";

import { seedMatches } from "../demo/seed-matches";
import { seedStores } from "../demo/seed-stores";
import { TestPhone } from "../demo/test-phone";
import { refreshStore } from "../store/refresh-store";
import type { Sync } from "../sync";
import { setWished } from "../wishlist/wishlist";
import { exportBackup } from "./export-backup";
import type { BackupFile } from "./lines";

/** Each account has `days` past stores, today's, `matches` matches and one wish. */
export async function phoneWithHistory(
  { accounts = 2, days = 3, matches = 2 } = {},
  options: Partial<StandInOptions> = { skinCount: 40 },
): Promise<TestPhone> {
  const phone = await TestPhone.create({ playerCount: accounts, ...options });
  const { sync, standIn } = phone;
  for (const player of standIn.players) {
    const id = await phone.signIn(player);
    await seedStores(sync, standIn, player, days);
    if (matches > 0) await seedMatches(sync, standIn, player, matches);
    const { offers } = await refreshStore(sync, id);
    await setWished(sync, id, offers[0]?.skinLevelId ?? "", true);
  }
  return phone;
}

export async function backupText(sync: Sync, isDemo = false): Promise<string> {
  let text = "";
  await exportBackup(sync, (piece) => (text += piece), { isDemo });
  return text;
}

export function fileOf(content: string | Uint8Array): BackupFile {
  const bytes =
    typeof content === "string" ? new TextEncoder().encode(content) : content;
  return {
    size: bytes.length,
    readBytes: async (start, length) => bytes.subarray(start, start + length),
  };
}
