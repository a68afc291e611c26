import { useSync } from "@/lib/runtime/use-runtime";
import { useOnOpen } from "@/lib/time/use-on-open";

import { publishGlance } from "./publish-glance";

/** The publisher outlives this hook, so it sees the last account's removal. */
export function useGlanceUpkeep(): void {
  const sync = useSync();
  useOnOpen(() => void publishGlance(sync));
}
