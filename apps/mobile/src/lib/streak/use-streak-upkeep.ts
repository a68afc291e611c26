import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { nextReset } from "@companion/core/store/rotation";
import { recordOpen } from "@companion/sync/streak/record-open";
import { showFailure } from "@/lib/messages/messages";
import { useSync } from "@/lib/runtime/use-runtime";
import { useStore } from "@/lib/store/use-store";
import { useNow } from "@/lib/time/use-clock";
import { useOnOpen } from "@/lib/time/use-on-open";

/** Counts each open of the app, and each reset that passes while it is in front. */
export function useStreakUpkeep(): void {
  const sync = useSync();
  const store = useStore();
  const resetsAt = nextReset(store?.resetsAt ?? 0, useNow());

  const count = (): void => void recordOpen(sync).catch(showFailure);
  useOnOpen(count);

  // A new store brings Riot's time, which may correct the phone's.
  const countIfInFront = useEffectEvent(() => {
    if (AppState.currentState === "active") count();
  });
  useEffect(() => countIfInFront(), [resetsAt, store?.fetchedAt]);
}
