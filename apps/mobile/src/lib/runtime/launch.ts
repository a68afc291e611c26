import { toFailure } from "@companion/core/failure";
import { finishRemovals } from "@companion/sync/accounts/remove-account";
import { demoIsOpenRecord, readLaunchRecords } from "@companion/sync/launch";
import { createQueryClient } from "@/lib/network/query-client";
import { storeQuery } from "@/lib/store/store-query";

import { openRealSync, useRuntimeState } from "./runtime";

async function enter(isDemo: boolean): Promise<void> {
  const demo = isDemo
    ? await (await import("@/lib/demo/open-demo")).openDemo()
    : null;
  const sync = demo?.sync ?? (await openRealSync());
  const accountId = await readLaunchRecords(sync);
  const queries = createQueryClient();
  // A stale store starts to refresh while the screens are still being built.
  if (accountId) void queries.prefetchQuery(storeQuery(sync, accountId));
  useRuntimeState.getState().runtime?.queries.clear();
  useRuntimeState.setState({ runtime: { sync, queries, demo }, failure: null });
  // If this fails, the removal stays listed and is tried at the next launch.
  finishRemovals(sync).catch(() => {});
}

/** Reads what the first screen needs from the phone. It makes no one wait for a request. */
export async function launch(): Promise<void> {
  // Android builds the screens again when it recreates the activity. They keep their runtime.
  if (useRuntimeState.getState().runtime) return;
  try {
    const sync = await openRealSync();
    const [isDemo] = await Promise.all([
      sync.records.read(demoIsOpenRecord),
      readLaunchRecords(sync),
    ]);
    await enter(isDemo);
  } catch (error) {
    useRuntimeState.setState({ failure: toFailure(error) });
  }
}

export async function enterDemo(): Promise<void> {
  await enter(true);
  await (await openRealSync()).records.write(demoIsOpenRecord, true);
}

export async function leaveDemo(): Promise<void> {
  const demo = useRuntimeState.getState().runtime?.demo;
  await (await openRealSync()).records.write(demoIsOpenRecord, false);
  await enter(false);
  await demo?.erase();
}
