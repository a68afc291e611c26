import { CodeRule } from "@companion/core/relay/code";
import type { Friend } from "@companion/core/relay/friend";

import { checked } from "./checked";
import { callRelay } from "./identity";
import { friendsRecord, relayRecord } from "./records";
import type { Relay } from "./relay";

const without = (friends: Friend[] | null, id: string): Friend[] =>
  (friends ?? []).filter(({ friendId }) => friendId !== id);

export async function refreshFriends(relay: Relay): Promise<void> {
  const { records } = relay.sync;
  const before = await records.read(friendsRecord);
  const { code } = await records.read(relayRecord);
  const { friends } = await callRelay(relay, "listFriends", undefined);
  // A pair made or removed meanwhile is newer than this reply.
  const saved = await records.update(friendsRecord, (current) =>
    current === before ? friends : current,
  );
  // A friend whom this phone did not add came by its code.
  const known = new Set(before?.map(({ friendId }) => friendId));
  if (saved === friends && friends.some(({ friendId }) => !known.has(friendId)))
    await records.update(relayRecord, (state) =>
      code && state.code === code ? { ...state, code: null } : state,
    );
}

export async function createCode(relay: Relay): Promise<void> {
  const code = await callRelay(relay, "createCode", undefined);
  await relay.sync.records.update(relayRecord, (state) => ({ ...state, code }));
}

export async function joinPair(relay: Relay, typed: string): Promise<Friend> {
  const code = checked(CodeRule, typed);
  const friend = await callRelay(relay, "joinPair", { code });
  await relay.sync.records.update(friendsRecord, (friends) => [
    friend,
    ...without(friends, friend.friendId),
  ]);
  return friend;
}

export async function removePair(
  relay: Relay,
  friendId: string,
): Promise<void> {
  await callRelay(relay, "removePair", { friendId });
  await relay.sync.records.update(friendsRecord, (friends) =>
    without(friends, friendId),
  );
}
