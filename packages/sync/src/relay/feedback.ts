import { FeedbackRule } from "@companion/core/relay/text";

import { checked } from "./checked";
import { callRelay } from "./identity";
import { draftRecord, featuresRecord, relayRecord } from "./records";
import type { Relay } from "./relay";

/** Sends nothing for a player who has only looked. */
export async function refreshFeatures(relay: Relay): Promise<void> {
  const { records } = relay.sync;
  if (!(await records.read(relayRecord)).hasIdentity) return;
  const before = await records.read(featuresRecord);
  const { features } = await callRelay(relay, "listFeatures", undefined);
  await records.update(featuresRecord, (current) =>
    current === before ? features : current,
  );
}

export async function vote(
  relay: Relay,
  featureId: string,
  voted: boolean,
): Promise<void> {
  const { features } = await callRelay(relay, "vote", { featureId, voted });
  // Replies to quick taps can cross, so each settles only its own feature.
  await relay.sync.records.update(featuresRecord, (saved) =>
    features.map((feature) =>
      feature.id === featureId
        ? feature
        : (saved?.find(({ id }) => id === feature.id) ?? feature),
    ),
  );
}

/** The draft is cleared only once the relay has the text. */
export async function sendFeedback(
  relay: Relay,
  typed: string,
  appVersion: string,
): Promise<void> {
  const text = checked(FeedbackRule, typed);
  await callRelay(relay, "sendFeedback", { text, appVersion });
  await relay.sync.records.update(draftRecord, (draft) =>
    draft === typed ? "" : draft,
  );
}
