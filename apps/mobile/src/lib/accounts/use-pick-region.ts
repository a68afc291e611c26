import { useMutation } from "@tanstack/react-query";

import type { Region } from "@companion/core/account";
import { pickRegion } from "@companion/sync/accounts/pick-region";
import { useSync } from "@/lib/runtime/use-runtime";

import { useAccount } from "./use-account";

export function usePickRegion(): (region: Region) => void {
  const sync = useSync();
  const { id } = useAccount();
  return useMutation({
    mutationFn: (region: Region) => pickRegion(sync, id, region),
  }).mutate;
}
