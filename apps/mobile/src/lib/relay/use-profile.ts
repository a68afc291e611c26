import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { deleteRelayData } from "@companion/sync/relay/identity";
import { saveProfile, type Profile } from "@companion/sync/relay/profile";
import { showMessage } from "@/lib/messages/messages";
import { useRuntime } from "@/lib/runtime/use-runtime";

import { useRelay } from "./use-relay";
import { reshare } from "./use-relay-upkeep";

export function useSaveProfile(): UseMutationResult<void, Error, Profile> {
  const runtime = useRuntime();
  const relay = useRelay();
  return useMutation({
    mutationFn: (profile: Profile) => saveProfile(relay, profile),
    onSuccess: () => void reshare(runtime),
    // The form shows it beside the field.
    onError() {},
  });
}

export function useDeleteRelayData(): UseMutationResult<void, Error, void> {
  const { queries } = useRuntime();
  const relay = useRelay();
  return useMutation({
    async mutationFn() {
      await deleteRelayData(relay);
      queries.removeQueries({ queryKey: ["relay", "friends"] });
      await queries.resetQueries({ queryKey: ["relay"] });
    },
    onSuccess: () => showMessage({ text: "Your relay data is deleted." }),
  });
}
