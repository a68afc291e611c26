import { DisplayNameRule } from "@companion/core/relay/text";

import { checked } from "./checked";
import { callRelay } from "./identity";
import { relayRecord } from "./records";
import type { Relay } from "./relay";

export interface Profile {
  displayName: string;
  sharedAccountId: string | null;
}

/** Only a new name needs the relay. `publishStore` acts on the choice of account. */
export async function saveProfile(
  relay: Relay,
  { displayName: typed, sharedAccountId }: Profile,
): Promise<void> {
  const { records } = relay.sync;
  const displayName = checked(DisplayNameRule, typed);
  if (displayName !== (await records.read(relayRecord)).displayName)
    await callRelay(relay, "setName", { displayName });
  await records.update(relayRecord, (state) => ({
    ...state,
    displayName,
    sharedAccountId,
  }));
}
