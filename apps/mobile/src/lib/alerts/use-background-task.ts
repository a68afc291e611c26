import { useQuery } from "@tanstack/react-query";

import { isStalled } from "@companion/core/alerts/health";
import { backgroundRecord } from "@companion/sync/alerts/records";
import { useRecord } from "@/lib/records/use-record";
import { useRuntime } from "@/lib/runtime/use-runtime";

import { registerTask } from "./background-task";

export interface BackgroundStatus {
  /** The system refuses the task, or has not run it for a day. */
  isOff: boolean;
  ranAt: number | null;
}

/** Registers the task at each open, and tells whether the system is running it. */
export function useBackgroundTask(): BackgroundStatus {
  const { sync, demo } = useRuntime();
  const background = useRecord(backgroundRecord);
  const { data: isRegistered } = useQuery({
    queryKey: ["background-task"],
    async queryFn() {
      if (!(await registerTask().catch(() => false))) return false;
      await sync.records.update(backgroundRecord, (saved) =>
        saved.since === null ? { ...saved, since: sync.now() } : saved,
      );
      return true;
    },
    enabled: !demo,
  });
  return {
    isOff:
      isRegistered === false ||
      (!!background && isStalled(background, sync.now())),
    ranAt: background?.ranAt ?? null,
  };
}
