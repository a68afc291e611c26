import { useQuery } from "@tanstack/react-query";

import { editionRecord } from "@companion/sync/catalog/edition";
import {
  readMissions,
  type MissionsView,
} from "@companion/sync/progress/read-missions";
import { progressRecord } from "@companion/sync/progress/records";
import { refreshProgress } from "@companion/sync/progress/refresh-progress";
import { useAccount } from "@/lib/accounts/use-account";
import { useSaved } from "@/lib/records/use-saved";
import { useSync } from "@/lib/runtime/use-runtime";

/** The saved missions and pass, and the request that keeps them current. */
export function useMissions(): {
  view: MissionsView | null | undefined;
  error: unknown;
  refresh(): Promise<unknown>;
} {
  const sync = useSync();
  const { id } = useAccount();
  const saved = useSaved(
    ["missions", id],
    [progressRecord(id).key, editionRecord.key],
    () => readMissions(sync, id),
  );
  const request = useQuery({
    queryKey: ["progress", id],
    queryFn: () => refreshProgress(sync, id).then(() => null),
  });
  return {
    view: saved.data,
    error: request.error ?? saved.error,
    refresh: () => Promise.all([request.refetch(), saved.refetch()]),
  };
}
