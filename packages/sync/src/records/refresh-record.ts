import { MINUTE } from "@companion/core/time";

import type { Sync } from "../sync";
import type { RecordRef } from "./record";

const FRESH_FOR = 15 * MINUTE;

/** The saved value while it is fresh, else a fetched one, which is saved. */
export async function refreshRecord<T>(
  sync: Sync,
  ref: RecordRef<(T & { fetchedAt: number }) | null>,
  force: boolean,
  fetchValue: (saved: T | null) => Promise<T>,
): Promise<T> {
  const saved = await sync.records.read(ref);
  if (saved && !force && Math.abs(sync.now() - saved.fetchedAt) < FRESH_FOR)
    return saved;
  return sync.jobs.run(ref.key, async () => {
    const value = await fetchValue(saved);
    await sync.records.write(ref, { ...value, fetchedAt: sync.now() });
    return value;
  });
}
