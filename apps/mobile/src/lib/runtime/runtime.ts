import type { QueryClient } from "@tanstack/react-query";
import { create } from "zustand";

import type { Failure } from "@companion/core/failure";
import { Sync } from "@companion/sync/sync";
import type { Demo } from "@/lib/demo/open-demo";
import { followPhoneConventions } from "@/lib/device/conventions";
import { devicePorts } from "@/lib/device/ports";

/** What the screens run on: the player's own data, or the demo's. */
export interface Runtime {
  sync: Sync;
  queries: QueryClient;
  demo: Demo | null;
}

interface RuntimeState {
  runtime: Runtime | null;
  /** Why the app could not start. */
  failure: Failure | null;
  realSync: Promise<Sync> | null;
}

export const useRuntimeState = create<RuntimeState>(() => ({
  runtime: null,
  failure: null,
  realSync: null,
}));

/** The player's own `Sync`: one for the screens and the background task alike. */
export function openRealSync(): Promise<Sync> {
  const opened = useRuntimeState.getState().realSync;
  if (opened) return opened;
  followPhoneConventions();
  const realSync = Sync.open(devicePorts("")).catch((error: unknown) => {
    useRuntimeState.setState({ realSync: null });
    throw error;
  });
  useRuntimeState.setState({ realSync });
  return realSync;
}
