import { useEffect } from "react";

import {
  queryOptions,
  useQuery,
  type UseQueryOptions,
} from "@tanstack/react-query";

import { affectsSharing, publishStore } from "@companion/sync/relay/publish";
import { relayRecord } from "@companion/sync/relay/records";
import { useRecord } from "@/lib/records/use-record";
import type { Runtime } from "@/lib/runtime/runtime";
import { useRuntime } from "@/lib/runtime/use-runtime";

import { relayOf } from "./use-relay";

/** The state of the last attempt to bring the shared store up to date. */
export function sharingQuery(runtime: Runtime): UseQueryOptions<null> {
  return queryOptions({
    queryKey: ["relay", "sharing"] as readonly unknown[],
    async queryFn() {
      const relay = relayOf(runtime);
      if (relay) await publishStore(relay);
      return null;
    },
  });
}

/** Starts afresh, since an attempt under way has read the records already. */
export async function reshare(runtime: Runtime): Promise<void> {
  const query = sharingQuery(runtime);
  await runtime.queries.cancelQueries(query);
  await runtime.queries.prefetchQuery(query);
}

/** Keeps the shared store current: at each open, on reconnecting, and on each change. */
export function useRelayUpkeep(): void {
  const runtime = useRuntime();
  const hasIdentity = useRecord(relayRecord)?.hasIdentity ?? false;
  useQuery({
    ...sharingQuery(runtime),
    enabled: hasIdentity,
    notifyOnChangeProps: [],
  });
  useEffect(() => {
    if (!hasIdentity) return;
    const { sync } = runtime;
    return sync.records.subscribe((key) => {
      if (affectsSharing(sync, key)) void reshare(runtime);
    });
  }, [runtime, hasIdentity]);
}
