import type { Sync } from "@companion/sync/sync";

export async function publishGlance(_sync: Sync): Promise<void> {}
