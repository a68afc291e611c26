import { createContext, use } from "react";

import type { Sync } from "@companion/sync/sync";

import type { Runtime } from "./runtime";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("No runtime is provided above this component.");
  return runtime;
}

export function useSync(): Sync {
  return useRuntime().sync;
}
