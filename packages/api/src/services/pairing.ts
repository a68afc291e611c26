import { randomInt } from "node:crypto";

import { TRPCError } from "@trpc/server";

import {
  CODE_ALPHABET,
  CODE_LENGTH,
  CodeRule,
} from "@companion/core/relay/code";
import type { Friend, PairingCode } from "@companion/core/relay/friend";
import { CODE_LIFETIME, MAX_FRIENDS } from "@companion/core/relay/limits";
import { checkText } from "@companion/core/relay/text";
import type { Database } from "@companion/db/database";

import type { CallerContext } from "../context";
import { claimCode, findCode, insertCode } from "../repositories/codes";
import { lockIdentities } from "../repositories/identities";
import {
  deletePair,
  findFriendIds,
  findFriends,
  insertPair,
} from "../repositories/pairs";
import { limitRate } from "./rate-limit";

const UNKNOWN = "Code not found. Check it with your friend.";
const USED = "Code not found: it has been used. Ask for a new one.";
const EXPIRED = "Code not found: it has expired. Ask for a new one.";

const notFound = (message: string): TRPCError =>
  new TRPCError({ code: "NOT_FOUND", message });

const conflict = (message: string): TRPCError =>
  new TRPCError({ code: "CONFLICT", message });

function drawCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join("");
}

export async function createCode(context: CallerContext): Promise<PairingCode> {
  const { db, caller, now } = context;
  await limitRate(context, "new codes");
  const expiresAt = new Date(now.getTime() + CODE_LIFETIME);
  for (;;) {
    const code = drawCode();
    if (await insertCode(db, { code, ownerId: caller.id, expiresAt }))
      return { code, expiresAt: expiresAt.getTime() };
  }
}

async function checkRoom(
  db: Database,
  callerId: string,
  ownerId: string,
): Promise<void> {
  const friendIds = await findFriendIds(db, callerId);
  if (friendIds.includes(ownerId))
    throw conflict("You are already paired with this friend.");
  if (friendIds.length >= MAX_FRIENDS)
    throw conflict(`You have ${MAX_FRIENDS} friends. Remove one first.`);
  if ((await findFriendIds(db, ownerId)).length >= MAX_FRIENDS)
    throw conflict(`This player already has ${MAX_FRIENDS} friends.`);
}

export async function joinPair(
  context: CallerContext,
  typed: string,
): Promise<Friend> {
  const { caller, now } = context;
  const { text: code, problem } = checkText(CodeRule, typed);
  if (problem) throw notFound(problem);
  await limitRate(context, "pairing attempts");

  // A refusal rolls back, which leaves the code good for someone else.
  return context.db.transaction(async (db) => {
    const found = await findCode(db, code);
    if (!found) throw notFound(UNKNOWN);
    const { ownerId, expiresAt } = found;
    if (ownerId === caller.id)
      throw conflict("That is your own code. Send it to a friend.");
    const people = await lockIdentities(db, [caller.id, ownerId]);
    if (people.length < 2) throw notFound(UNKNOWN);
    if (people.some(({ isDemo }) => isDemo !== caller.isDemo))
      throw notFound("Code not found: the demo pairs only with the demo.");
    if (!(await claimCode(db, code, now))) throw notFound(USED);
    if (expiresAt <= now) throw notFound(EXPIRED);
    await checkRoom(db, caller.id, ownerId);
    await insertPair(db, caller.id, ownerId, now);
    const friends = await findFriends(db, caller.id);
    return friends.find(({ friendId }) => friendId === ownerId) as Friend;
  });
}

/** Succeeds for a pair that is gone already, since either friend may end it. */
export function removePair(
  { db, caller }: CallerContext,
  friendId: string,
): Promise<void> {
  return deletePair(db, caller.id, friendId);
}
