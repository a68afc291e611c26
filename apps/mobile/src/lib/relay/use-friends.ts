import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from "@tanstack/react-query";

import type { Friend, PairingCode } from "@companion/core/relay/friend";
import { SECOND } from "@companion/core/time";
import {
  createCode,
  joinPair,
  refreshFriends,
  removePair,
} from "@companion/sync/relay/friends";
import { friendsRecord, relayRecord } from "@companion/sync/relay/records";
import { showMessage } from "@/lib/messages/messages";
import { useRecord } from "@/lib/records/use-record";
import { useRuntime } from "@/lib/runtime/use-runtime";
import { useHasPassed } from "@/lib/time/use-clock";

import { useRelay } from "./use-relay";
import { reshare, sharingQuery } from "./use-relay-upkeep";

const FRIENDS_KEY = ["relay", "friends"];
/** While a code is out, so that the friend who enters it appears by themselves. */
const POLL = 5 * SECOND;

/** The newest code made here, while it is unused and valid. */
export function useOpenCode(): PairingCode | null {
  const code = useRecord(relayRecord)?.code ?? null;
  return useHasPassed(code?.expiresAt) ? null : code;
}

export function useFriends(): {
  /** The last list, which stays through a failure. */
  friends: Friend[] | null | undefined;
  error: unknown;
  /** Why the player's own store is waiting to be sent or withdrawn. */
  sharingError: unknown;
  refresh(): Promise<unknown>;
} {
  const runtime = useRuntime();
  const relay = useRelay();
  const hasCode = useOpenCode() !== null;
  const list = useQuery({
    queryKey: FRIENDS_KEY,
    queryFn: () => refreshFriends(relay).then(() => null),
    refetchInterval: ({ state }) => hasCode && !state.error && POLL,
  });
  const sharing = useQuery(sharingQuery(runtime));
  return {
    friends: useRecord(friendsRecord),
    error: list.error,
    sharingError: sharing.error,
    refresh() {
      void reshare(runtime);
      return list.refetch();
    },
  };
}

export function useCreateCode(): UseMutationResult<void, Error, void> {
  const relay = useRelay();
  return useMutation({ mutationFn: () => createCode(relay) });
}

export function useJoinPair(): UseMutationResult<Friend, Error, string> {
  const { queries } = useRuntime();
  const relay = useRelay();
  return useMutation({
    mutationFn: (code: string) => joinPair(relay, code),
    onSuccess: ({ displayName }) =>
      showMessage({ text: `Paired with ${displayName}.` }),
    // The sheet shows the error. If only the reply was lost, the list shows the pair.
    onError: () => void queries.refetchQueries({ queryKey: FRIENDS_KEY }),
  });
}

export function useRemovePair(): UseMutationResult<void, Error, string> {
  const relay = useRelay();
  return useMutation({
    mutationFn: (friendId: string) => removePair(relay, friendId),
  });
}
