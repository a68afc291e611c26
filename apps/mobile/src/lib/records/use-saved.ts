import { useEffect } from "react";

import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Sync } from "@companion/sync/sync";
import { useRuntime } from "@/lib/runtime/use-runtime";

/**
 * Something worked out from records. It is read again whenever a record changes
 * whose key starts with one of `watch`, and on each mount.
 */
export function useSaved<T>(
  queryKey: QueryKey,
  watch: string[],
  read: (sync: Sync) => Promise<T>,
): UseQueryResult<T> {
  const { sync } = useRuntime();
  const query = useQuery({
    queryKey: ["saved", ...queryKey],
    queryFn: () => read(sync),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

  const { refetch } = query;
  const prefixes = watch.join("\n");
  useEffect(() => {
    const list = prefixes.split("\n");
    let isStale = false;
    let isReading = false;
    // A read under way may have missed the change, so one more follows it.
    const catchUp = async (): Promise<void> => {
      isReading = true;
      await refetch({ cancelRefetch: false });
      while (isStale) {
        isStale = false;
        await refetch({ cancelRefetch: false });
      }
      isReading = false;
    };
    return sync.records.subscribe((key) => {
      if (!list.some((prefix) => key.startsWith(prefix))) return;
      isStale = true;
      if (!isReading) void catchUp();
    });
  }, [sync, prefixes, refetch]);

  return query;
}
